import { setImmediate as nextTurn } from 'node:timers/promises';
import { distanceM } from '../../../../domain/geo/points.js';
import { foldText } from '../../../../domain/text.js';
import { cityCandidates, entryCandidates, placeCandidates } from './candidates.js';
import { parseQuery } from './query.js';
import { distanceCost, matchOf } from './ranking.js';
import { hasDigit } from '../../../../domain/places/words.js';
import { areaAt, areasHolding } from './gazetteer.js';

// About a day trip, or the way to the airport.
const NEAR_M = 100_000;

/** `isNear(point)` and `isAbroad(point)`, seen from `near`. On an island or in a region, all of it is near. */
function nearnessTo(near) {
  if (!near) return { isNear: () => false, isAbroad: () => false };
  let areas;
  const isNear = (point) =>
    distanceM(point, near) <= NEAR_M ||
    (areas ??= areasHolding(near)).some((area) => distanceM(point, area) <= area.radiusKm * 1000);
  const isAtHome = (point) => [...areaAt(point).countryCodes].some((code) => areaAt(near).countryCodes.has(code));
  return { isNear, isAbroad: (point) => !isNear(point) && !isAtHome(point) };
}

// With a complete match of this score, the wider search would find nothing better.
const SCORE_TO_SKIP = { typos: 0.8, thinning: 0.55 };
// A loose match is worth showing only when it is near.
const LOOSE = { matchBelow: 0.68, minScore: 0.35 };
const MOST_OF_A_NAME = 0.5;
const SAME_VENUE_WITHIN_M = 80;
// A park or a palace is large, and each source puts its point somewhere else in it.
const SAME_SIGHT_WITHIN_M = 1000;
// From another country, little-known things are shown only for about their whole name.
const NAME_COVER_ABROAD = 0.85;
const MAX_TERMS_TO_THIN = 6;
const LARGE_TOWN = 50_000;
const TRIP_REACH_M = 50_000;

/** Ways to leave words out: the tail of a pasted address, or one word that the map does not have. */
function thinnedSets(terms) {
  const heads = terms.slice(2).map((_, i) => terms.slice(0, i + 2));
  const lessOne = terms.length <= MAX_TERMS_TO_THIN ? terms.map((_, i) => terms.toSpliced(i, 1)) : [];
  const oneWordName = terms.some(({ word }) => hasDigit(word)) && terms.length > 3 ? [terms.slice(0, 1)] : [];
  return [...oneWordName, ...heads, ...(terms.length > 2 ? lessOne.slice(0, -1) : lessOne)].filter(
    (set) => set.length > 0,
  );
}

/** "pizza rome" means Rome, wherever the trip is. */
function focusOf(terms, near) {
  const towns = terms.slice(1).flatMap((term) => term.towns());
  if (near && towns.some((town) => distanceM(town, near) < TRIP_REACH_M)) return near;
  return (
    towns
      .filter((town) => town.population > LARGE_TOWN || town.radiusKm > 0)
      .sort((a, b) => b.population - a.population)[0] ?? near
  );
}

const shareName = (a, b) => a.names.some((name) => b.names.some((other) => foldText(name) === foldText(other)));

// A café may be named after the sight beside it, and its listing must not pass to the sight.
const isSameSight = (a, b) =>
  a.isSight !== b.isSight && !a.isPlace && !b.isPlace && distanceM(a, b) < SAME_SIGHT_WITHIN_M && shareName(a, b);

const isSameVenue = (a, b) =>
  isSameSight(a, b) ||
  (a.osmId && a.osmId === b.osmId) ||
  (distanceM(a, b) < SAME_VENUE_WITHIN_M && foldText(a.names[0]) === foldText(b.names[0]));

/** A venue that is both a listed place and on the map is shown once, as the place. */
function withoutRepeats(ranked, limit) {
  const places = ranked.filter(({ isPlace }) => isPlace);
  const kept = [];
  for (const found of ranked) {
    const shown = found.isPlace ? found : { ...found, ...places.find((place) => isSameVenue(place, found)) };
    if (!kept.some((other) => isSameVenue(other, shown))) kept.push(shown);
    if (kept.length === limit) break;
  }
  return kept;
}

/** Ten streets called Via Roma come before Rome, but the best match of all is not pushed off the list by them. */
function inOrder(matches, limit) {
  const [best] = matches.sort((a, b) => b.isComplete - a.isComplete || b.score - a.score);
  const ranked = matches.toSorted((a, b) => b.isComplete - a.isComplete || b.comesFirst - a.comesFirst);
  return limit > 1 && ranked.indexOf(best) >= limit ? ranked.toSpliced(limit - 1, 0, best) : ranked;
}

/**
 * The best answers to a text. It looks for the words as typed, then for typos, then for fewer words.
 * `asTyped` stops after the first of these, and leaves towns out, which is much quicker.
 * Only the candidates that `accepts` are weighed.
 */
export async function rankedMatches(server, text, options) {
  const { near, userId, typing, limit, asTyped = false, accepts = () => true } = options;
  const query = parseQuery(text, { typing });
  const terms = query.terms.filter(({ isOptional }) => !isOptional);
  if (terms.length === 0) return [];
  const found = new Map();
  const { isNear, isAbroad } = nearnessTo(near);

  function rank(candidates, withTypos) {
    for (const candidate of new Map(candidates.map((one) => [one.key, one])).values()) {
      if (!accepts(candidate)) continue;
      const fit = matchOf(query, candidate, withTypos);
      const score = fit.match + candidate.boost - distanceCost(candidate, near);
      if (fit.match < LOOSE.matchBelow && (fit.match === 0 || score < LOOSE.minScore)) continue;
      const isSure = fit.isComplete && (candidate.isWellKnown || fit.namesArea || fit.nameCover >= NAME_COVER_ABROAD);
      const isNamedWithAddress = query.isAddress && fit.namesArea;
      if (!isSure && !isNamedWithAddress && isAbroad(candidate)) continue;
      // What is near comes first, unless it takes a typo to match. An airport's code in capitals, or the whole
      // name of a large city, is meant as that wherever it is.
      const isAsTyped = !withTypos || matchOf(query, candidate, false).match === fit.match;
      const isUnmistakable =
        candidate.code === text || (candidate.isCity && candidate.isWellKnown && fit.nameCover === 1);
      const comesFirst = isUnmistakable || (isAsTyped && isNear(candidate));
      found.set(candidate.key, Object.assign(candidate, fit, { score, comesFirst }));
    }
  }

  // A shop can match every word of a pasted address through its own address, which is not yet the address itself.
  const isShopAtAddress = ({ nameCover }) => nameCover < MOST_OF_A_NAME && hasDigit(text);
  const hasAnswer = (minScore) =>
    [...found.values()].some((one) => one.isComplete && one.score >= minScore && !isShopAtAddress(one));

  async function look(wholeNames, withTypos) {
    const sources = await Promise.all([
      placeCandidates(server.db, { terms, near, userId, withTypos }),
      // Reading a region's file holds this thread, so PostgreSQL is sent its question first and works meanwhile.
      nextTurn().then(() => entryCandidates(server, { termSets: [terms], wholeNames, near, withTypos })),
    ]);
    rank(sources.flat(), withTypos);
  }

  if (!asTyped) rank(cityCandidates(text), false);
  await look([query.whole], false);
  if (!asTyped && !hasAnswer(SCORE_TO_SKIP.typos)) await look([...query.wholeTypos()], true);
  if (!asTyped && !hasAnswer(SCORE_TO_SKIP.thinning) && terms.length > 1) {
    const focus = focusOf(terms, near);
    if (focus !== near) rank(await placeCandidates(server.db, { terms, near: focus, userId }), true);
    rank(await entryCandidates(server, { termSets: thinnedSets(terms), near: focus, withTypos: true }), true);
  }
  return withoutRepeats(inOrder([...found.values()], limit), limit);
}
