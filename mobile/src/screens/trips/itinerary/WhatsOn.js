import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { offersOn, visitOfDay } from '../../../../../domain/events/whatsOn.js';
import { truckAsPlace } from '../../../../../domain/places/truckStops.js';
import { useWhatsOn } from '../../../api/whatsOn';
import {
  Button,
  GlutenLevel,
  ListRow,
  RoundButton,
  Stack,
  StopMarker,
  Text,
  toastError,
  toastWithUndo,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { timesText } from '../../../i18n/format';
import { serverNow } from '../../../store/connection';
import { tripActions } from '../../../sync';
import { radius, space, themedStyles } from '../../../theme';
import { Plus } from '../../../theme/icons';
import { useShownTrip } from '../shownTrip';

const SHOWN_AT_FIRST = 2;

function Offer({ offer: { subject, fields, records }, tripId, day, number, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, type, eventId, truckStopId } = fields;
  const add = useMutation({
    async mutationFn() {
      const stopId = await tripActions.addStop(tripId, { ...fields, dayId: day.id }, records);
      toastWithUndo(t('trips.addStop.added', { title, number }), () => tripActions.deleteStop(tripId, stopId));
    },
    onError: toastError,
  });
  const label = t('feeds.whatsOn.add', { title, number });
  return (
    <ListRow
      start={<StopMarker type={type} />}
      title={title}
      detail={[timesText(subject), subject.venueName || subject.address].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate(...(eventId ? ['Event', { eventId }] : ['TruckStop', { truckStopId }]))}
      end={
        editable && (
          <RoundButton icon={Plus} kind="soft" label={label} disabled={add.isPending} onPress={() => add.mutate()} />
        )
      }
    >
      {truckStopId && <GlutenLevel place={truckAsPlace(subject)} />}
    </ListRow>
  );
}

function Offers({ trip, visit, ...ofDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const { data } = useWhatsOn(trip.id, visit);
  const offers = data ? offersOn(ofDay.day.date, data, trip.stops, serverNow()) : [];
  if (offers.length === 0) return null;
  return (
    <Stack gap="xs" testID="whats-on" style={styles.box}>
      <Text variant="kicker">{t('feeds.whatsOn.thisDay', { city: visit.city.name })}</Text>
      {offers.slice(0, most).map((offer) => (
        <Offer key={offer.subject.id} offer={offer} tripId={trip.id} {...ofDay} />
      ))}
      {offers.length > most && (
        <Button
          small
          kind="plain"
          title={t('feeds.showAll', { total: offers.length })}
          onPress={() => setMost(Infinity)}
        />
      )}
    </Stack>
  );
}

/** The events and food trucks in a day's city on its date, until they are in the trip. */
export function WhatsOn({ day, number, editable }) {
  const trip = useShownTrip();
  const visit = visitOfDay(trip, day.id);
  return visit && <Offers {...{ trip, visit, day, number, editable }} />;
}

// An outline, not a card, so that an offer is not taken for a stop.
const useStyles = themedStyles(({ colors }) => ({
  box: {
    marginBottom: space.md,
    padding: 12,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldLine,
  },
}));
