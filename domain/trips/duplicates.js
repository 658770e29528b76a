// What a copy of a stop keeps, for duplicating a trip or a day.
import { pick } from './merging.js';
import { stopsOfDay } from './ordering.js';
import { movedDates } from './schedule.js';
import { isStay } from './stays.js';
import { stopLimitProblem } from './stops.js';

// A visit, a venue check, a booking reference and a seat belong to one occasion. A new field is left out until listed.
const COPIED_FIELDS = [
  ...['type', 'title', 'time', 'activity', 'meal', 'durationMin', 'note', 'notePrivate', 'link', 'phone'],
  ...['placeId', 'eventId', 'truckStopId', 'sourceSeen', 'lat', 'lng', 'address'],
  ...['checkOutDate', 'hasBreakfast', 'mode', 'serviceNumber', 'arrival'],
];

/** The fields of a stop's copy when the plan moves from one date to another. */
export function duplicateOf(stop, from, to, newId) {
  return {
    ...pick(stop, COPIED_FIELDS),
    ...movedDates(stop, from, to),
    // The copy is not that calendar entry, but it has the entry's words, so publishing must still mask it.
    calendarEventId: stop.calendarEventId ? `copy ${newId()}` : null,
  };
}

/** What is done on a day. A stay is booked for its nights, so it is neither copied nor swapped with its day. */
export const planOfDay = (trip, dayId) => stopsOfDay(trip.stops, dayId).filter((stop) => !isStay(stop));

/** The new stops that repeat one day after whatever another holds. Throws if they would not all fit. */
export function duplicatesOfDay(trip, from, to, newId) {
  const stops = planOfDay(trip, from.id);
  const taken = stopsOfDay(trip.stops, to.id).length;
  const beforeLast = stops.length - 1;
  const problem = stopLimitProblem({ dayCount: taken + beforeLast, tripCount: trip.stops.length + beforeLast });
  if (problem) throw new Error(problem);
  return stops.map((stop, i) => ({
    ...duplicateOf(stop, from.date, to.date, newId),
    copyOf: stop.id,
    dayId: to.id,
    orderIndex: taken + i,
  }));
}
