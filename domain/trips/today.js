// Where a trip and its stops are in time: past, current or still to come.
import { addDays, MINUTE_MS } from '../dates.js';
import { localTimeToMs } from '../localTime.js';
import { compareText } from '../text.js';

export const hasEnded = (trip, today) => trip.endDate < today;

/** The phone keeps a trip ready for offline use one day past its end, since it may be in another time zone. */
export const isNeededOffline = (trip, today) => !hasEnded(trip, addDays(today, -1));

export function tripPhase(trip, today) {
  if (hasEnded(trip, today)) return 'past';
  return trip.startDate <= today ? 'current' : 'upcoming';
}

/** Trips that have not ended come first, soonest first; then past ones, latest first. */
export const compareTripsOn = (today) => (a, b) => {
  const [aPast, bPast] = [hasEnded(a, today), hasEnded(b, today)];
  if (aPast !== bPast) return aPast ? 1 : -1;
  return compareText(a.startDate, b.startDate) * (aPast ? -1 : 1) || compareText(a.id, b.id);
};

// A table booked for 13:00 is the next stop from 12:00, and still is at 13:20.
const DUE_MS = 60 * MINUTE_MS;
const LATE_MS = 30 * MINUTE_MS;

/**
 * A stop of `date` that is nearly due, or else the first that is not visited and that the clock has not left behind.
 * `localTimeAtStop(stop)` is what clocks show where that stop is.
 */
export function nextStop(dayStops, date, localTimeAtStop) {
  const msUntil = (stop) => localTimeToMs(`${date}T${stop.time}`) - localTimeToMs(localTimeAtStop(stop));
  const hasPassed = (stop) => stop.time && msUntil(stop) < -LATE_MS;
  // An untimed stop is left behind once a later one has passed, and the lodging that a day sets out from always is.
  const setsOutAt = dayStops.length > 1 && dayStops[0].type === 'lodging' ? 0 : -1;
  const lastPassed = Math.max(dayStops.findLastIndex(hasPassed), setsOutAt);
  const ahead = dayStops.filter((stop, i) => !stop.visited && (stop.time ? !hasPassed(stop) : i > lastPassed));
  return ahead.find((stop) => stop.time && msUntil(stop) <= DUE_MS) ?? ahead[0];
}
