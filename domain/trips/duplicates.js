// What a copy of a stop keeps, for duplicating a trip or a day.
import { addDays, daysBetween } from '../dates.js';
import { pick } from './merging.js';
import { stopsOfDay } from './ordering.js';
import { isStay } from './stays.js';
import { stopLimitProblem } from './stops.js';

// A visit, a venue check, a booking reference and a seat belong to one occasion. A new field is left out until listed.
const COPIED_FIELDS = [
  ...['type', 'title', 'time', 'activity', 'meal', 'durationMin', 'note', 'notePrivate', 'link', 'phone'],
  ...['placeId', 'eventId', 'truckStopId', 'sourceSeen', 'lat', 'lng', 'address'],
  ...['hasBreakfast', 'mode', 'serviceNumber'],
];

/** The fields of a stop's copy that falls `dayShift` days later. */
export function duplicateOf(stop, dayShift, newId) {
  const shifted = (date) => (date ? addDays(date, dayShift) : null);
  const { arrival } = stop;
  return {
    ...pick(stop, COPIED_FIELDS),
    checkOutDate: shifted(stop.checkOutDate),
    arrival: arrival ? { ...pick(arrival, ['title', 'lat', 'lng', 'time']), date: shifted(arrival.date) } : null,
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
  const dayShift = daysBetween(from.date, to.date);
  return stops.map((stop, i) => ({ ...duplicateOf(stop, dayShift, newId), dayId: to.id, orderIndex: taken + i }));
}
