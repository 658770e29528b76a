import { LRUCache } from 'lru-cache';
import { distanceM } from '../../../../domain/geo/points.js';
import { areaAt } from './gazetteer.js';
import { compact, hasDigit, isUnspaced, placeWordsOf } from '../../../../domain/places/words.js';

const FIT = { same: 1, synonym: 0.97, unfinishedNumber: 0.45, inContext: 0.75 };
const WHOLE_NAME_FIT = 1.04;
// A match is this much about how many typed words were found, and the rest about how much of the name they cover.
const QUERY_SHARE = 0.6;
const MIN_QUERY_COVER = 0.45;
const COST_OF_DOUBLING_DISTANCE = 0.035;
const TOWN_REACH_M = 30_000;

// A short word is one letter away from many others, so a typo in it proves less.
const typoFit = (word) => Math.min(0.9, 0.45 + 0.05 * word.length);

// The same names come up with each key that is typed, and in each pass of one search.
const splitTexts = new LRUCache({
  max: 5000,
  memoMethod(text) {
    const words = placeWordsOf(text);
    return { words, whole: compact(words) };
  },
});

function fitOf(term, word, withTypos) {
  if (word === term.word) return FIT.same;
  if (term.synonyms.includes(word)) return FIT.synonym;
  if (term.isUnfinished && word.startsWith(term.word))
    return hasDigit(term.word) ? FIT.unfinishedNumber : 0.6 + (0.3 * term.word.length) / word.length;
  if (term.isUnfinished && isUnspaced(term.word) && word.includes(term.word))
    return 0.55 + (0.3 * term.word.length) / word.length;
  return withTypos && term.typos().has(word) ? typoFit(word) : 0;
}

function bestFit(term, words, withTypos) {
  const fits = words.map((word) => fitOf(term, word, withTypos));
  const fit = Math.max(0, ...fits);
  return { fit, at: fits.indexOf(fit) };
}

const namesTheArea = (term, point) =>
  areaAt(point).words.has(term.word) ||
  term.towns().some((town) => distanceM(town, point) < Math.max(TOWN_REACH_M, town.radiusKm * 1000));

function matchName(query, name, candidate, withTypos) {
  const { words: nameWords, whole } = splitTexts.memo(name);
  if (whole === query.whole) return { match: WHOLE_NAME_FIT, nameCover: 1, isComplete: true };

  const unused = [...nameWords];
  let [inName, inContext, counted, missed, namesArea] = [0, 0, 0, 0, false];
  for (const [i, term] of query.terms.entries()) {
    const { fit, at } = bestFit(term, unused, withTypos);
    if (fit > 0) {
      inName += fit;
      if (!isUnspaced(term.word)) unused.splice(at, 1);
    } else {
      if (term.isOptional) continue;
      // Naming the town or country neither helps nor harms, unless it is the wrong one.
      if (i > 0 && inName + inContext > 0 && namesTheArea(term, candidate)) {
        namesArea = true;
        continue;
      }
      const contextFit = bestFit(term, splitTexts.memo(candidate.context).words, withTypos).fit;
      inContext += contextFit * FIT.inContext;
      if (contextFit === 0) missed += 1;
    }
    counted += 1;
  }
  const [queryCover, nameCover] = [
    (inName + inContext) / (counted || 1),
    Math.min(1, inName / (nameWords.length || 1)),
  ];
  // A shared place is its name and then an address, which only a region's streets could match.
  const leadsAddress =
    query.isAddress && nameWords.length > 0 && nameWords.every((word, i) => word === query.terms[i]?.word);
  const cover = leadsAddress ? Math.max(queryCover, MIN_QUERY_COVER) : queryCover;
  const match = cover < MIN_QUERY_COVER ? 0 : QUERY_SHARE * cover + (1 - QUERY_SHARE) * nameCover;
  if (withTypos && match < typoFit(whole) && query.wholeTypos().has(whole))
    return { match: typoFit(whole), nameCover: typoFit(whole), isComplete: true };
  return { match, nameCover, namesArea, isComplete: missed === 0 };
}

/**
 * How well a candidate, `{ names, context, lat, lng }`, answers the query: `match` from 0 to about 1,
 * the share of its name that was typed, whether its town or country was, and whether every typed word is accounted for.
 */
export const matchOf = (query, candidate, withTypos) =>
  candidate.names
    .map((name) => matchName(query, name, candidate, withTypos))
    .reduce((best, other) => (other.match > best.match ? other : best));

export const distanceCost = (point, near) =>
  near ? COST_OF_DOUBLING_DISTANCE * Math.log2(1 + distanceM(point, near) / 1000) : 0;
