import { isJourney } from '../trips/journeys.js';

/** A stay or a journey is how a day starts or ends, and leaves the day still to be planned. */
export const isActivity = (stop) => stop.type !== 'lodging' && !isJourney(stop);

export function emptyDays(trip) {
  const taken = new Set(trip.stops.filter(isActivity).map(({ dayId }) => dayId));
  return trip.days.filter(({ id }) => !taken.has(id));
}
