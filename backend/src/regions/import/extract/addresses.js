import { areaAt } from '../../../services/search/gazetteer.js';

const NUMBER_FIRST = new Set('US CA GB IE AU NZ FR MC LU ZA IN SG MY PH VI PR'.split(' '));
const MAX_NUMBERS_PER_BUILDING = 40;

export const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** A line for each of an element's house numbers, written as its country does. */
export function streetLines(tags, point) {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street || !tags['addr:housenumber']) return [];
  const numberFirst = NUMBER_FIRST.has(areaAt(point).countryCode);
  return tags['addr:housenumber']
    .split(/\s*[;,]\s*/, MAX_NUMBERS_PER_BUILDING)
    .filter(Boolean)
    .map((number) => (numberFirst ? `${number} ${street}` : `${street} ${number}`));
}

export const addressOf = (tags, point) =>
  joined([streetLines(tags, point)[0] ?? tags['addr:street'], tags['addr:city']], ', ');
