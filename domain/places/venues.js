import { distanceM } from '../geo/points.js';
import { GF_LEVELS } from './places.js';
import { foldText } from '../text.js';

export const SAME_NAME_WITHIN_M = 100;
const SAME_DOOR_WITHIN_M = 15;

/** What is compared of a listing. Make it once for a listing that is compared with many. */
export function venueKeyOf({ name, address, lat, lng }) {
  const folded = foldText(name);
  return { name: `${folded} `, firstWord: folded.split(' ')[0], houseNumber: /\d+/.exec(address ?? '')?.[0], lat, lng };
}

/** Listings of one venue always share this, so it is how the database finds those worth comparing. */
export const firstWordOf = (name) => venueKeyOf({ name }).firstWord;

/** Mappers often enter one venue twice, as a point and as a building, and seldom spell it the same. */
export function isSameVenueKey(a, b) {
  if (!a.firstWord || a.firstWord !== b.firstWord) return false;
  if (a.name.startsWith(b.name) || b.name.startsWith(a.name)) return distanceM(a, b) <= SAME_NAME_WITHIN_M;
  return a.houseNumber !== undefined && a.houseNumber === b.houseNumber && distanceM(a, b) <= SAME_DOOR_WITHIN_M;
}

// Reading a name is far slower than measuring a distance, and most pairs are far apart.
export const isSameVenue = (a, b) =>
  distanceM(a, b) <= SAME_NAME_WITHIN_M && isSameVenueKey(venueKeyOf(a), venueKeyOf(b));

const strength = (place) => GF_LEVELS.length - 1 - GF_LEVELS.indexOf(place.gfLevel);

/** Unconfirmed submissions last, and otherwise the strongest claim first, then the nearest. */
export const compareSuggestions = (a, b) =>
  Boolean(a.unconfirmed) - Boolean(b.unconfirmed) || strength(b) - strength(a) || a.distanceM - b.distanceM;
