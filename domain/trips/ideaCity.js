import { distanceM, hasLocation } from '../geo/points.js';
import { reachKmFrom } from '../places/explore.js';
import { hasCityDays, nearestCity, routeOf } from './dayCity.js';

/** Which of a trip's several cities an idea is in. Null when it is in none, or the trip has only one. */
export function cityOfIdea(trip, idea) {
  if (!hasCityDays(trip) || !hasLocation(idea)) return null;
  const city = nearestCity(routeOf(trip), idea);
  return hasLocation(city) && distanceM(city, idea) <= reachKmFrom(idea, city) * 1000 ? city : null;
}
