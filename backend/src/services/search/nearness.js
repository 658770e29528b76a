// Where a result lies from the trip decides how sure a match must be, and what it comes after.
import { distanceM } from '../../../../domain/geo/points.js';
import { areaAt, areasHolding } from './gazetteer.js';

// About a day trip, or the way to the airport.
const NEAR_M = 100_000;

/** `isNear(point)` and `isAbroad(point)`, seen from `near`. On an island or in a region, all of it is near. */
export function nearnessTo(near) {
  if (!near) return { isNear: () => false, isAbroad: () => false };
  const areas = areasHolding(near);
  const isNear = (point) =>
    distanceM(point, near) <= NEAR_M || areas.some((area) => distanceM(point, area) <= area.radiusKm * 1000);
  const isAtHome = (point) => [...areaAt(point).countryCodes].some((code) => areaAt(near).countryCodes.has(code));
  return { isNear, isAbroad: (point) => !isNear(point) && !isAtHome(point) };
}
