import { useCallback, useEffect } from 'react';
import { deviceDate } from '../../../../domain/dates.js';
import { sharedText } from '../../../../domain/geo/sharedText.js';
import { whereAt } from '../../../../domain/trips/dayCity.js';
import { can } from '../../../../domain/trips/members.js';
import { hasEnded } from '../../../../domain/trips/today.js';
import { Button, Card, ListRow, Loaded, Page, Placeholder, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { useUser } from '../../store/session';
import { readTrip, useTripCards } from '../../sync';
import { Luggage, Plus } from '../../theme/icons';

// Someone who signed in on the way has no screen behind this one.
const openOverTrips = (navigation, name, params) =>
  navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name, params }] });

function TripChoice({ text, navigation }) {
  const { t } = useTranslation();
  const today = deviceDate(new Date());
  const cards = useTripCards();
  const editable = cards.data?.filter((card) => can(card.role, 'edit'));
  const ahead = editable?.filter((card) => !hasEnded(card, today));
  const onlyId = ahead?.length === 1 ? ahead[0].id : undefined;

  const open = useCallback(
    (tripId) => {
      const trip = readTrip(tripId);
      const dayId = trip && whereAt(trip, Date.now()).day?.id;
      openOverTrips(navigation, 'AddStop', { tripId, text, ...(dayId && { dayId }) });
    },
    [navigation, text],
  );
  useEffect(() => {
    if (onlyId) open(onlyId);
  }, [onlyId, open]);

  const newTrip = {
    title: t('trips.list.emptyAction'),
    icon: Plus,
    onPress: () => openOverTrips(navigation, 'TripEditor'),
  };
  return (
    <Loaded query={{ ...cards, data: editable }}>
      {(trips) =>
        trips.length > 0 ? (
          <Card>
            {trips.map((trip) => (
              <ListRow
                key={trip.id}
                icon={Luggage}
                title={trip.title}
                detail={dateRangeText(trip)}
                onPress={() => open(trip.id)}
              />
            ))}
          </Card>
        ) : (
          <Placeholder
            icon={Luggage}
            title={t('trips.addTo.noTrips')}
            message={t('webApp.share.noTripsMessage')}
            action={newTrip}
          />
        )
      }
    </Loaded>
  );
}

/** Where another app's Share lands. It opens Add stop with what was shared, and asks only if the trip is not obvious. */
export default function SharedLinkScreen({ route, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const text = sharedText(route.params ?? {});
  return (
    <Page title={t('webApp.share.title')}>
      <Text tone="muted" numberOfLines={3}>
        {text}
      </Text>
      {user ? (
        <TripChoice text={text} navigation={navigation} />
      ) : (
        <Button title={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </Page>
  );
}
