// Whether the address that a row gives speaks for or against something that a search found.
import { distanceM } from '../../../../domain/geo/points.js';
import { hasDigit, placeWordsOf, synonymsOf } from '../../../../domain/places/words.js';
import { wordsOf } from '../../../../domain/text.js';
import { areaAt, citiesNamed } from '../search/gazetteer.js';

const TOWN_REACH_M = 30_000;
const MOST_PARTS = 8;
const ONLY_A_NUMBER = /^\s*\d{1,4}(\s?[a-z]|[/-]\w+)?\s*$/i;
const STARTS_WITH_POSTCODE = /^\s*\d{4,6}\s+\S+(\s+[A-Z]{2})?\s*$/;

/** The part of an address that has the house number, which may stand apart as in "Via Giulia, 7". */
function doorIn(parts) {
  const at = parts.findIndex((part) => hasDigit(part) && !STARTS_WITH_POSTCODE.test(part));
  if (at < 0 || at > 1) return undefined;
  return ONLY_A_NUMBER.test(parts[at]) ? parts.slice(0, 2).join(' ') : parts[at];
}

// Postcodes and the two letters of a province or state are no part of a town's name.
const townName = (part) => part.replace(/\S*\d\S*|(?<=\p{L} )[A-Z]{2}\b/gu, '');

export function readAddress(text) {
  const parts = text.split(',', MOST_PARTS);
  const door = doorIn(parts);
  const words = new Set(placeWordsOf(text).flatMap(synonymsOf));
  const areas = parts
    .filter((part) => part !== door)
    .map((part) => ({ words: wordsOf(townName(part)), towns: citiesNamed(townName(part)) }))
    .filter(({ towns }) => towns.length > 0);

  const namesTownAt = (point) =>
    areas.some(({ towns }) =>
      towns.some((town) => distanceM(town, point) <= Math.max(TOWN_REACH_M, town.radiusKm * 1000)),
    );

  // "Italy" is also a town in Texas, so a part that names the point's own region or country counts against nothing.
  const namesOtherTown = (point) =>
    !namesTownAt(point) && areas.some((area) => !area.words.every((word) => areaAt(point).words.has(word)));

  /** True or false, or undefined when either address has no house number to compare. */
  function hasDoorOf(address = '') {
    const other = doorIn(address.split(',', MOST_PARTS));
    if (!door || !other) return undefined;
    const otherWords = placeWordsOf(other);
    // Street names are shortened in many ways, but seldom their longest word.
    const [longest] = otherWords.filter((word) => !hasDigit(word)).sort((a, b) => b.length - a.length);
    return words.has(otherWords.find(hasDigit)) && (!longest || words.has(longest));
  }

  return { door, namesTownAt, namesOtherTown, hasDoorOf };
}
