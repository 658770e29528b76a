import { MINUTE_MS } from './dates.js';
import { dateOfWall, wallToMs } from './wallClock.js';

// A table booked for 13:00 is still the next stop at 13:20.
const LATE_MS = 30 * MINUTE_MS;

/** The first stop of today that is not visited and that the clock has not left behind. */
export function nextStop(dayStops, wall) {
  const hasPassed = ({ time }) => time && wallToMs(`${dateOfWall(wall)}T${time}`) + LATE_MS < wallToMs(wall);
  // An untimed stop is left behind once a later one has passed.
  const lastPassed = dayStops.findLastIndex(hasPassed);
  return dayStops.find((stop, i) => !stop.visited && (stop.time ? !hasPassed(stop) : i > lastPassed));
}
