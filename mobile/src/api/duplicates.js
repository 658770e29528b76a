import { i18n } from '../i18n';
import { flushQueue, tripActions } from '../sync';
import { api } from './client';

/** Gives the new trip, which is then on the phone too. */
export async function duplicateTrip(tripId, startDate) {
  if (!(await flushQueue(tripId))) throw new Error(i18n.t('duplicates.trip.unsent'));
  const copy = await api.post(`/trips/${tripId}/duplicate`, { startDate });
  await tripActions.takeTrip(copy);
  return copy;
}
