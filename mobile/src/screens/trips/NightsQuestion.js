import { useNavigation } from '@react-navigation/native';
import { addDays } from '../../../../domain/dates.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { likelyNights } from '../../../../domain/trips/likelyNights.js';
import { stayOn } from '../../../../domain/trips/stays.js';
import { Button, Notice, Row, toast, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { tripActions, useCachedTrip } from '../../sync';

/** Whether a lodging is on the trip, on a night that has no stay yet. */
export function lacksNights(trip, stopId) {
  const stop = stopId && trip?.stops.find(({ id }) => id === stopId);
  return stop?.type === 'lodging' && !stayOn(trip, dateOfDay(trip, stop.dayId));
}

/** Asks for the nights of a lodging that was just added. */
export function NightsQuestion({ tripId, stopId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useCachedTrip(tripId);
  const stop = trip?.stops.find(({ id }) => id === stopId);
  const checkIn = stop && dateOfDay(trip, stop.dayId);
  if (!checkIn) return null;

  const count = likelyNights(trip, stop.dayId);
  const nights = t('stopForm.stay.nights', { count });
  const accept = () =>
    tripActions
      .editStop(tripId, stopId, { checkOutDate: addDays(checkIn, count) })
      .then(() => toast(t('stopForm.stay.saved', { nights, title: stop.title })), toastError);
  const edit = () => navigation.navigate('StopEditor', { tripId, stopId, justAdded: 'yes' });
  return (
    <Notice message={t('stopForm.stay.howLong', { title: stop.title })}>
      <Row wrap gap="xs">
        <Button small title={nights} onPress={accept} />
        <Button small kind="card" title={t('stopForm.stay.setNights')} onPress={edit} />
      </Row>
    </Notice>
  );
}
