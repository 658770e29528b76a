// The server works out a stop's zone from its position. The phone has no table of zones, so it shows a queued stop
// with the best one at hand until the server answers.
import { distanceM, hasLocation } from '../geo/points.js';
import { citiesOfDays, cityOfDay } from './dayCity.js';

const SAME_ZONE_M = 20_000;

/** The zone of the trip's nearest stop, arrival or city, if one is close by. */
function zoneNear(trip, point) {
  const [nearest] = [...trip.stops.flatMap((stop) => [stop, stop.arrival]), ...citiesOfDays(trip)]
    .filter((known) => hasLocation(known) && known.timeZone)
    .map((known) => ({ timeZone: known.timeZone, awayM: distanceM(known, point) }))
    .sort((a, b) => a.awayM - b.awayM);
  return nearest?.awayM <= SAME_ZONE_M ? nearest.timeZone : null;
}

/** A new or edited stop with its zones. `timeZone` and `arrivalTimeZone` are any that came with the places picked. */
export function withZones(trip, stop, { timeZone, arrivalTimeZone } = {}) {
  const zoneOf = (point, given) => (hasLocation(point) ? (given ?? zoneNear(trip, point)) : null);
  return {
    ...stop,
    timeZone: hasLocation(stop) ? zoneOf(stop, timeZone) : cityOfDay(trip, stop.dayId).timeZone,
    arrival: stop.arrival && { ...stop.arrival, timeZone: zoneOf(stop.arrival, arrivalTimeZone) },
  };
}

/** The trip with each stop that has no position on the clock of its day's city. */
export function withCityZones(trip) {
  const zones = new Map(citiesOfDays(trip).map((city, i) => [trip.days[i].id, city.timeZone]));
  const isRight = (stop) => hasLocation(stop) || stop.timeZone === zones.get(stop.dayId);
  if (trip.stops.every(isRight)) return trip;
  const stops = trip.stops.map((stop) => (isRight(stop) ? stop : { ...stop, timeZone: zones.get(stop.dayId) }));
  return { ...trip, stops };
}
