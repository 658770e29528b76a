import { useCallback, useEffect } from 'react';
import { deviceDate } from '../../../../domain/dates.js';
import { sharedText } from '../../../../domain/geo/sharedText.js';
import { can } from '../../../../domain/trips/members.js';
import { hasEnded } from '../../../../domain/trips/today.js';
import { Card, ListRow, Loaded, Page, Placeholder, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { readTrip, useTripCards } from '../../sync';
import { Luggage, Plus } from '../../theme/icons';

/** Where another app's Share lands. It opens Add stop with what was shared, and asks only if the trip is not obvious. */
export default function SharedLinkScreen({ route, navigation }) {
  const { t } = useTranslation();
  const text = sharedText(route.params ?? {});
  const today = deviceDate(new Date());
  const cards = useTripCards();
  const editable = cards.data?.filter((card) => can(card.role, 'edit'));
  const ahead = editable?.filter((card) => !hasEnded(card, today));
  const onlyId = ahead?.length === 1 ? ahead[0].id : undefined;

  const open = useCallback(
    (tripId) => {
      const dayId = readTrip(tripId)?.days.find(({ date }) => date === today)?.id;
      navigation.replace('AddStop', { tripId, text, ...(dayId && { dayId }) });
    },
    [navigation, text, today],
  );
  useEffect(() => {
    if (onlyId) open(onlyId);
  }, [onlyId, open]);

  const newTrip = { title: t('trips.list.emptyAction'), icon: Plus, onPress: () => navigation.replace('TripEditor') };
  return (
    <Page title={t('webApp.share.title')}>
      <Text tone="muted" numberOfLines={3}>
        {text}
      </Text>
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
    </Page>
  );
}
