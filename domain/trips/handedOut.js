// What of a plan is shown outside the app, on paper or to a guest. `options` has `privateNotes` and `bookings`.
import { hasLocation } from '../geo/points.js';
import { isJourney } from './journeys.js';
import { stayOn } from './stays.js';

/** The note of a trip, day or stop, unless it is private and those were not asked for. */
export const shownNote = (options, { note, notePrivate }) => (options.privateNotes || !notePrivate ? note : '');

/** The stop without its booking details, unless they were asked for. */
export const shownStop = (options, stop) =>
  options.bookings ? stop : { ...stop, phone: null, link: null, bookingRef: null, seat: null, serviceNumber: null };

export const pinOf = ({ lat, lng, type }, label) => ({ lat, lng, type, label });

// A journey's pin is in the city that it leaves, and would shrink the day's own city to a dot.
export const isOnMap = (stop) => hasLocation(stop) && !isJourney(stop);

export function pinsOfDay(trip, day, stops) {
  const stay = stayOn(trip, day.date);
  const pins = stops.filter(isOnMap).map((stop) => pinOf(stop, stop.orderIndex + 1));
  return hasLocation(stay) && stay.dayId !== day.id ? [...pins, pinOf(stay)] : pins;
}
