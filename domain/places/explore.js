import { addDays } from '../dates.js';
import { eventDates } from '../events/events.js';
import { distanceM, hasLocation } from '../geo/points.js';
import { clocksAt } from '../localTime.js';
import { openStatus } from './openNow.js';
import { GF_LEVELS } from './places.js';
import { truckPhase } from './truckStops.js';
import { searchWordsOf, soughtWordsOf } from './words.js';

export const MAX_SEARCH_RADIUS_KM = 200;
export const DEFAULT_SEARCH_RADIUS_KM = 25;

export const NO_FILTERS = { type: null, level: null, from: null, to: null, q: '', openNow: false };

export const isFiltered = ({ type, level, q, openNow }) => Boolean(type || level || q || openNow);

/** A level filter also lets stronger claims through: whoever can eat at "options" can eat at "dedicated". */
export const levelsFrom = (level) => GF_LEVELS.slice(0, GF_LEVELS.indexOf(level) + 1);

export const nextDays = (today, count) => ({ from: today, to: addDays(today, count - 1) });

/** Whether an event or truck stop is on any of these dates, by the clocks where it is. Either end may be open. */
export function touchesDates(item, { from, to }) {
  const { startDate, endDate } = eventDates(item);
  return (!from || endDate >= from) && (!to || startDate <= to);
}

const FEWEST_TO_TRIM = 10;
const OUTLYING_MEDIANS = 2;

/** Marks the few results that lie far beyond the rest, so that the map opens on where most of them are. */
export function markOutliers(results) {
  if (results.length < FEWEST_TO_TRIM) return results;
  const medianM = results.map((result) => result.distanceM).sort((a, b) => a - b)[results.length >> 1];
  return results.map((result) => ({ ...result, outlier: result.distanceM > OUTLYING_MEDIANS * medianM }));
}

/** Events make no gluten claim and keep no opening hours, so a filter on either leaves them out. */
export const wantsEvents = ({ type, level, openNow }) => (!type || type === 'event') && !level && !openNow;

export const wantsTrucks = ({ type }) => !type || type === 'food_truck';

const hasLevel = (item, { level }) => !level || levelsFrom(level).includes(item.gfLevel);

function hasWords(named, { q }) {
  if (!q) return true;
  const words = searchWordsOf(named);
  return soughtWordsOf(q).every((sought) => words.some((word) => word.startsWith(sought)));
}

const fitsPlace = (place, filters) =>
  hasLevel(place, filters) && (!filters.type || place.type === filters.type) && hasWords(place, filters);

// Android stores about 2 MB under one key.
const MOST_KEPT = 500;

/**
 * All that has been seen of an area under any filter, for use offline. What the `fresh` search should have found again
 * and did not is dropped, since it has been hidden or changed.
 */
export function mergeResults(earlier, fresh, filters) {
  const reachM = fresh.hasMore ? distanceM(fresh.area, fresh.places.at(-1)) : Infinity;
  const wasSought = {
    // A place that "Open now" did not find may only be shut.
    places: (place) => !filters.openNow && fitsPlace(place, filters) && distanceM(fresh.area, place) < reachM,
    events: (event) => wantsEvents(filters) && touchesDates(event, filters),
    truckStops: (truckStop) => wantsTrucks(filters) && hasLevel(truckStop, filters),
  };
  const merged = Object.entries(wasSought).map(([list, isSought]) => {
    const freshIds = new Set(fresh[list].map(({ id }) => id));
    const others = earlier[list].filter((item) => !freshIds.has(item.id) && !isSought(item));
    return [list, [...fresh[list], ...others].slice(0, MOST_KEPT)];
  });
  return { area: fresh.area, hasMore: fresh.hasMore || earlier.hasMore, ...Object.fromEntries(merged) };
}

/**
 * What Explore shows of a search's results. The server has filtered them already, but results kept for offline use
 * may be from other filters or another day, and must never show a weaker claim than was asked for.
 */
export function narrowResults({ area, places, events, truckStops }, filters, nowMs) {
  const isComing = (item) => Date.parse(item.endsAt) > nowMs && touchesDates(item, filters);
  const clockIn = clocksAt(nowMs);
  const isOpen = ({ hours, timeZone }) => openStatus(hours, clockIn(timeZone)).state === 'open';
  const fitsTruck = (truckStop) =>
    hasLevel(truckStop, filters) &&
    hasWords({ name: truckStop.truckName }, filters) &&
    (!filters.openNow || truckPhase(truckStop, nowMs) === 'serving');
  const isSoughtEvent = (event) => isComing(event) && hasWords({ name: event.title }, filters);
  const measured = (item) => ({ ...item, distanceM: distanceM(area, item) });
  return {
    places: places
      .filter((place) => fitsPlace(place, filters) && (!filters.openNow || isOpen(place)))
      .map(measured)
      .sort((a, b) => a.distanceM - b.distanceM),
    events: wantsEvents(filters) ? events.filter(isSoughtEvent).map(measured) : [],
    truckStops: wantsTrucks(filters) ? truckStops.filter(isComing).filter(fitsTruck).map(measured) : [],
  };
}

/** A sight says how many listed places are within this walk of it. */
export const LISTED_WITHIN_M = 1000;

/** How far from `point` to look for a day's sights and food: across the whole of a `city` that is an island or region. */
export function reachKmFrom(point, city) {
  if (!city.radiusKm || !hasLocation(city)) return DEFAULT_SEARCH_RADIUS_KM;
  const offCentreKm = distanceM(point, city) / 1000;
  if (offCentreKm > city.radiusKm) return DEFAULT_SEARCH_RADIUS_KM;
  const acrossKm = Math.ceil(offCentreKm + city.radiusKm);
  return Math.min(MAX_SEARCH_RADIUS_KM, Math.max(DEFAULT_SEARCH_RADIUS_KM, acrossKm));
}
