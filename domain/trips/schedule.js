// The dates that a stop holds besides its day's: a stay's check-out and a journey's arrival.
import { addDays, daysBetween, HOUR_MS } from '../dates.js';
import { hasLocation } from '../geo/points.js';
import { localTimeToMs, momentOfLocalTime } from '../localTime.js';
import { message } from '../messages.js';
import { dateOfDay } from './days.js';
import { isJourney } from './journeys.js';
import { isStay } from './stays.js';

export const holdsDates = (fields) => Boolean(fields.checkOutDate || fields.arrival);

/** The fields that change when a stop goes from one date to another. A stay keeps its nights, and a journey its length. */
export function movedDates({ checkOutDate, arrival }, from, to) {
  if (!from || !to || from === to) return {};
  const moved = (date) => addDays(date, daysBetween(from, to));
  return {
    ...(checkOutDate && { checkOutDate: moved(checkOutDate) }),
    ...(arrival?.date && { arrival: { ...arrival, date: moved(arrival.date) } }),
  };
}

/**
 * An edit's changes for a stop that was on the date `from` and ends up on `to`. The dates that it leaves alone move
 * with the stop. Those that it gives were written for a day dated `dayDate`, which may have changed while it waited.
 */
export const datedChanges = (stop, changes, { from, to, dayDate }) => ({
  ...movedDates(stop, from, to),
  ...changes,
  ...movedDates(changes, dayDate, to),
});

// The world's clocks run from 14 hours ahead of UTC to 12 behind.
const EARLIEST_MS = -14 * HOUR_MS;
const LATEST_MS = 12 * HOUR_MS;

/** Only a position settles an end's zone: on a day of travel, the day's city may be at either end. */
const momentAt = (end, localTime, offsetIfUnknown) =>
  hasLocation(end) && end.timeZone
    ? momentOfLocalTime(localTime, end.timeZone)
    : localTimeToMs(localTime) + offsetIfUnknown;

/**
 * `{ field: message }` for `checkOutDate`, `arrival.date` or `arrival.time`, and empty when all is well. An arrival is
 * refused only if no missing time or zone could put it right. Leave out a `timeZone` that may not be its position's.
 */
export function scheduleProblems(trip, stop) {
  const date = dateOfDay(trip, stop.dayId);
  if (!date) return {};
  if (isStay(stop) && stop.checkOutDate < date) return { checkOutDate: message('checkOutEarly') };
  if (!isJourney(stop) || !stop.arrival) return {};

  const arrivalDate = stop.arrival.date ?? date;
  const departs = momentAt(stop, `${date}T${stop.time ?? '00:00'}`, EARLIEST_MS);
  const arrives = momentAt(stop.arrival, `${arrivalDate}T${stop.arrival.time ?? '23:59'}`, LATEST_MS);
  if (arrives >= departs) return {};
  return { [arrivalDate < date || !stop.arrival.time ? 'arrival.date' : 'arrival.time']: message('arrivesEarly') };
}
