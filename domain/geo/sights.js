import { DEFAULT_SEARCH_RADIUS_KM, MAX_SEARCH_RADIUS_KM } from '../places/explore.js';
import { distanceM, hasLocation } from './points.js';

/** A sight says how many listed places are within this walk of it. */
export const LISTED_WITHIN_M = 1000;

/** How far from `point` to look for a trip's sights and food: across the whole of an island or region. */
export function reachKmFrom(point, trip) {
  if (!trip.destinationRadiusKm || !hasLocation(trip)) return DEFAULT_SEARCH_RADIUS_KM;
  const offCentreKm = distanceM(point, trip) / 1000;
  if (offCentreKm > trip.destinationRadiusKm) return DEFAULT_SEARCH_RADIUS_KM;
  const acrossKm = Math.ceil(offCentreKm + trip.destinationRadiusKm);
  return Math.min(MAX_SEARCH_RADIUS_KM, Math.max(DEFAULT_SEARCH_RADIUS_KM, acrossKm));
}
