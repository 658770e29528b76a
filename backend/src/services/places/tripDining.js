import { tripLength } from '../../../../domain/dates.js';
import { DEDICATED_DETOUR_M, DINING_REACH_M } from '../../../../domain/meals/suggestions.js';
import { nearestCity, routeOf } from '../../../../domain/trips/dayCity.js';
import { findDedicatedEateries, findEateries } from '../../models/dining.js';
import { withHours } from './openingHours.js';

/** The last evening's closing time may fall on the day after it. */
export const MORNING_AFTER = 1;

/** The `limit` nearest listed places to eat, and the dedicated kitchens that are worth going further for. */
export async function eateriesAround({ db, user }, near, limit) {
  const search = { near, userId: user.id };
  const nearest = await findEateries(db, { ...search, radiusM: DINING_REACH_M, limit });
  if (nearest.length < limit) return nearest;
  // A detour is there and back, and a dedicated kitchen's is counted beyond the least one.
  const radiusM = nearest[0].distanceM + DEDICATED_DETOUR_M / 2;
  return [...nearest, ...(await findDedicatedEateries(db, { ...search, radiusM, limit: Math.floor(limit / 3) }))];
}

/** Each place closes on the public holidays of the country of the trip's city nearest to it. */
export async function withHoursInTrip(server, trip, places) {
  const range = { from: trip.startDate, dayCount: tripLength(trip) + MORNING_AFTER };
  const route = routeOf(trip);
  const countries = places.map((place) => nearestCity(route, place).countryCode);
  const read = [];
  for (const countryCode of new Set(countries)) {
    const inCountry = places.filter((_place, i) => countries[i] === countryCode);
    read.push(...(await withHours(server, inCountry, { ...range, countryCode })));
  }
  return read;
}
