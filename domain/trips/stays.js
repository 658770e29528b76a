// A stay is a lodging stop on its check-in day, with a `checkOutDate`. A night is named by the date of its evening.
import { addDays, daysBetween } from '../dates.js';
import { dateOfDay } from './days.js';

export const isStay = (stop) => stop.type === 'lodging' && Boolean(stop.checkOutDate);

/** How many nights a stay lasts. Any other stop has none. */
export function nightsOf(trip, stop) {
  const checkIn = isStay(stop) && dateOfDay(trip, stop.dayId);
  return checkIn ? Math.max(0, daysBetween(checkIn, stop.checkOutDate)) : 0;
}

/** The stay slept in on the night of `date`, or null. Of two, it is the later check-in, as for a night away. */
export function stayOn(trip, date) {
  const covering = trip.stops
    .filter((stop) => isStay(stop) && date < stop.checkOutDate)
    .map((stop) => ({ stop, checkIn: dateOfDay(trip, stop.dayId) }))
    .filter(({ checkIn }) => checkIn <= date)
    .sort((a, b) => a.checkIn.localeCompare(b.checkIn) || a.stop.orderIndex - b.stop.orderIndex);
  return covering.at(-1)?.stop ?? null;
}

/** The stay that the morning of `date` starts in, or null. */
export const stayBefore = (trip, date) => stayOn(trip, addDays(date, -1));

/**
 * The dates of the nights with nowhere to sleep, once the trip has any stay. The last day has no night. One spent on
 * a journey needs no bed, and a lodging with no check-out date counts for its own day.
 */
export function nightsWithoutLodging(trip) {
  if (!trip.stops.some(isStay)) return [];
  const isSpentAt = (day, stop) =>
    stop.type === 'lodging'
      ? !stop.checkOutDate && stop.dayId === day.id
      : stop.type === 'transport' && stop.arrival?.date > day.date && dateOfDay(trip, stop.dayId) <= day.date;
  return trip.days
    .slice(0, -1)
    .filter((day) => !stayOn(trip, day.date) && !trip.stops.some((stop) => isSpentAt(day, stop)))
    .map((day) => day.date);
}
