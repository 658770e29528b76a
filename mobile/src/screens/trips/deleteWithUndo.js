import { toast, toastError } from '../../components';
import { i18n } from '../../i18n';
import { readTrip, tripActions } from '../../sync';

export async function deleteWithUndo(tripId, stopId) {
  const { stops, places } = readTrip(tripId);
  const stop = stops.find(({ id }) => id === stopId);
  await tripActions.deleteStop(tripId, stopId);
  const undo = () => tripActions.restoreStop(tripId, stop, { place: places[stop.placeId] }).catch(toastError);
  toast(i18n.t('trips.stop.deleted', { title: stop.title }), { title: i18n.t('common.undo'), onPress: undo });
}
