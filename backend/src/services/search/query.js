import { citiesNamed } from './gazetteer.js';
import { compact, hasDigit, isUnspaced, synonymsOf, typosOf, placeWordsOf } from '../../../../domain/places/words.js';

const MAX_TERMS = 14;
const MAX_TOWN_WORDS = 3;

function once(compute) {
  let value;
  return () => (value ??= compute());
}

/** Many addresses are mapped without a postcode, so one that is not found counts against nothing. */
function looksLikePostcode(word, earlierWords) {
  if (!hasDigit(word) || earlierWords.length === 0) return false;
  const followsHouseNumber = earlierWords.length > 1 && earlierWords.some(hasDigit);
  return /^\d{5,6}$/.test(word) || (followsHouseNumber && /^(\d{4}|[a-z]{1,2}\d+|\d[a-z]{2})$/.test(word));
}

/** "RM" in "00153 Roma RM" is a province, which the map does not name either. */
const looksLikeProvince = (word, earlierWords) =>
  /^[a-z]{2}$/.test(word) && earlierWords.slice(1, -1).some((earlier) => /^\d{5}$/.test(earlier));

const isOptional = (word, i, words) =>
  looksLikePostcode(word, words.slice(0, i)) ||
  looksLikeProvince(word, words.slice(0, i)) ||
  (word === 'the' && i < words.length - 1);

/** The towns named by any run of words that includes word `at`. The first word is never read as a town. */
function townsNamedAt(words, at) {
  const towns = [];
  for (let start = Math.max(1, at - MAX_TOWN_WORDS + 1); start <= at; start += 1)
    for (let end = at + 1; end <= Math.min(words.length, start + MAX_TOWN_WORDS); end += 1)
      towns.push(...citiesNamed(words.slice(start, end).join(' ')));
  return towns;
}

/** Splits text into terms. While `typing`, the last word may be unfinished, and a Japanese one may be part of a name. */
export function parseQuery(text, { typing }) {
  const words = placeWordsOf(text).slice(0, MAX_TERMS);
  const whole = compact(words);
  // A listing gives "7" where a pasted address has "7/9".
  const secondDoors = text.match(/(?<=\d\/)\d+/g) ?? [];
  const terms = words.map((word, i) => ({
    word,
    synonyms: synonymsOf(word),
    isUnfinished: typing && (i === words.length - 1 || isUnspaced(word)),
    isOptional: isOptional(word, i, words) || (i > 1 && secondDoors.includes(word) && words[i - 1] !== word),
    typos: once(() => new Set(typosOf(word))),
    towns: once(() => (hasDigit(word) ? [] : townsNamedAt(words, i))),
  }));
  return {
    terms,
    whole,
    isAddress: words.length > 3 && words.some(hasDigit),
    wholeTypos: once(() => new Set(typosOf(whole))),
  };
}
