import { toast, toastError } from '../../components';
import { t } from '../../i18n';
import { readTrip, tripActions } from '../../sync';

export async function deleteWithUndo(tripId, stopId) {
  const { stops, places } = readTrip(tripId);
  const stop = stops.find(({ id }) => id === stopId);
  await tripActions.deleteStop(tripId, stopId);
  const undo = () => tripActions.restoreStop(tripId, stop, { place: places[stop.placeId] }).catch(toastError);
  toast(t('trips.stop.deleted', { title: stop.title }), { title: t('common.undo'), onPress: undo });
}
