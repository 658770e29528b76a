import { distanceM } from './geo.js';
import { GF_LEVELS } from './places.js';
import { foldText } from './text.js';

export const SAME_NAME_WITHIN_M = 100;
const SAME_DOOR_WITHIN_M = 15;

const houseNumber = (place) => /\d+/.exec(place.address ?? '')?.[0];

/** Mappers often enter one venue twice, as a point and as a building, and seldom spell it the same. */
export function isSameVenue(a, b) {
  const apartM = distanceM(a, b);
  if (apartM > SAME_NAME_WITHIN_M) return false;
  const [shorter, longer] = [foldText(a.name), foldText(b.name)].sort((x, y) => x.length - y.length);
  if (!shorter) return false;
  if (`${longer} `.startsWith(`${shorter} `)) return true;
  const sameDoor = apartM <= SAME_DOOR_WITHIN_M && houseNumber(a) !== undefined && houseNumber(a) === houseNumber(b);
  return sameDoor && shorter.split(' ')[0] === longer.split(' ')[0];
}

const strength = (place) => GF_LEVELS.length - 1 - GF_LEVELS.indexOf(place.gfLevel);

/** Of two listings that disagree, the more cautious claim is the one to show. "Unknown" is no claim at all. */
const replaces = (place, kept) => strength(place) > 0 && (strength(kept) === 0 || strength(place) < strength(kept));

/** One listing for each venue, in the order given. */
export function distinctVenues(places) {
  const kept = [];
  for (const place of places) {
    const twin = kept.findIndex((other) => isSameVenue(other, place));
    if (twin === -1) kept.push(place);
    else if (replaces(place, kept[twin])) kept[twin] = place;
  }
  return kept;
}

/** Strongest claim first, then nearest. */
export const compareSuggestions = (a, b) => strength(b) - strength(a) || a.distanceM - b.distanceM;
