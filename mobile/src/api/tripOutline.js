import { flushQueue, tripActions } from '../sync';
import { api } from './client';

/** A trip's title, destination and dates, which are not queued. */
export const saveOutline = (tripId, changes) => api.patch(`/trips/${tripId}`, changes);

export async function undoDateChange(tripId) {
  await flushQueue(tripId);
  await tripActions.takeTrip(await api.post(`/trips/${tripId}/dates/undo`, undefined, { repeatable: true }));
}
