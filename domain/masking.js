import { distanceM, hasLocation } from './geo.js';
import { foldText } from './text.js';

const HOME_MASK_RADIUS_M = 300;

// Written against folded text. A false match only masks a stop that its owner can show again.
const STREET_ADDRESSES = [
  /\b\d+[a-z]? (\S+ ){1,4}(street|st|road|rd|avenue|ave|lane|ln|drive|dr|boulevard|blvd|court|ct|way|place|pl|terrace|close|crescent)\b/,
  /^(\d+[a-z]? )(rue|avenue|boulevard|chemin|allee|impasse|quai|place) /,
  /^(via|viale|vicolo|corso|piazza|rue|calle|carrer|avenida|rua|ulica|ul) \D+ \d/,
  /(strasse|str|gasse|weg|platz|allee|straat|laan|gracht|gatan|vagen|gade|vej|veien|gata|katu|tie|kuja|utca|street|road) \d/,
];
const COORDINATES = /-?\d{1,2}\.\d{3,}\s*,\s*-?\d{1,3}\.\d{3,}/;

function isTitledByAddress({ title, address }) {
  const folded = foldText(title);
  if (folded && ` ${foldText(address ?? '')} `.includes(` ${folded} `)) return true;
  return COORDINATES.test(title) || STREET_ADDRESSES.some((pattern) => pattern.test(folded));
}

/** Whether the stop is at a place that everyone can look up, rather than at somebody's own pin. */
export const isAtPublicPlace = (stop, places) => Boolean(stop.placeId) && places?.[stop.placeId]?.source !== 'user';

const isNearHome = (stop, home) =>
  hasLocation(home) && hasLocation(stop) && distanceM(home, stop) <= HOME_MASK_RADIUS_M;

/** Why a stop is masked unless its owner says otherwise, or null. `places` is the trip's places by id. */
export function maskReason(stop, { home, places } = {}) {
  if (stop.type === 'lodging' || stop.type === 'parking') return stop.type;
  if (stop.calendarEventId) return 'calendar';
  if (isNearHome(stop, home)) return 'home';
  if (isAtPublicPlace(stop, places)) return null;
  if (stop.placeId) return 'pin';
  if (stop.type === 'other' && (hasLocation(stop) || stop.address)) return 'pin';
  return isTitledByAddress(stop) ? 'address' : null;
}

/** `masks` holds the owner's own choices by stop id, which beat the default either way. */
export const isMasked = (stop, { masks, ...surroundings }) => masks[stop.id] ?? maskReason(stop, surroundings) !== null;

/** Masked only because nobody has said that it is harmless, as a dropped pin or a calendar entry is. */
export const isMaskedInCase = (stop, { masks, home, places }) =>
  !(stop.id in masks) &&
  !isNearHome(stop, home) &&
  !isTitledByAddress(stop) &&
  ['calendar', 'pin'].includes(maskReason(stop, { places }));

export const homeOf = (user) => ({ lat: user.homeLat, lng: user.homeLng });
