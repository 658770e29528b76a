import { MEALS } from './days.js';
import { distanceM, hasLocation } from '../geo/points.js';
import { isJourney } from './journeys.js';
import { LONGEST_WALK_M } from './travel.js';

export const MAX_STOPS_TO_SHORTEN = 40;
export const MIN_SAVING_S = 60;

// Up to this many free stops, every order is tried.
const TRY_ALL_UP_TO = 7;

/** A day's legs in unbroken runs. A journey ends one, so that no stop is moved to its other side. */
function runsOf(legs) {
  const runs = [];
  for (const leg of legs) {
    const last = runs.at(-1)?.at(-1);
    if (last?.to.id === leg.from.id && !isJourney(last.to)) runs.at(-1).push(leg);
    else runs.push([leg]);
  }
  return runs;
}

/** The one mode in which a run can be compared with another order, if there is one. */
function modeOf(run, travelMode) {
  if (!run.every(({ available }) => available)) return undefined;
  const isWalkable = run.every(({ straightLineM }) => straightLineM <= LONGEST_WALK_M);
  if (isWalkable && (travelMode === 'walk' || run.every(({ mode }) => mode === 'walk'))) return 'walk';
  return run.every(({ drive }) => drive) ? 'drive' : undefined;
}

const keepsItsPlace = (stop) =>
  Boolean(stop.time || stop.visited || MEALS.includes(stop.meal)) || stop.type === 'lodging' || isJourney(stop);

/**
 * The parts of a day that another order could shorten, each a `mode` and its `points` of `{ stop, fixed }`.
 * `legs` are the day's, with their `waysOf`, and `end` is tonight's stay. Where a part starts, what is at that stay,
 * lodging, journeys, the three meals and what is timed or done stay put.
 */
export const shorteningPlans = (legs, { travelMode, end }) =>
  runsOf(legs).flatMap((run) => {
    const stops = [run[0].from, ...run.map(({ to }) => to)];
    const isAtEnd = (stop) => hasLocation(end) && distanceM(stop, end) === 0;
    const points = stops.map((stop, i) => ({ stop, fixed: i === 0 || keepsItsPlace(stop) || isAtEnd(stop) }));
    const mode = modeOf(run, travelMode);
    const hasChoice = points.filter(({ fixed }) => !fixed).length >= 2;
    return mode && hasChoice && points.length <= MAX_STOPS_TO_SHORTEN ? [{ mode, points }] : [];
  });

/** The whole day with each plan's free stops in its `order`, given as indexes into its points. The rest keep their rows. */
export function reorderedDay(dayStops, plans) {
  const replacedBy = new Map(
    plans.flatMap(({ points, order }) =>
      points.flatMap(({ stop, fixed }, i) => (fixed ? [] : [[stop.id, points[order[i]].stop.id]])),
    ),
  );
  return dayStops.map((stop) => dayStops.find(({ id }) => id === replacedBy.get(stop.id)) ?? stop);
}

/** The single moves, `{ id, orderIndex }`, that turn one order of ids into another. Ids in only one list are left alone. */
export function movesBetween(currentIds, wantedIds) {
  const ids = [...currentIds];
  const queue = wantedIds.filter((id) => ids.includes(id));
  const target = ids.map((id) => (wantedIds.includes(id) ? queue.shift() : id));
  return target.flatMap((id, orderIndex) => {
    if (ids[orderIndex] === id) return [];
    ids.splice(orderIndex, 0, ...ids.splice(ids.indexOf(id), 1));
    return [{ id, orderIndex }];
  });
}

const without = (items, at) => items.filter((_, i) => i !== at);

const everyOrder = (items) =>
  items.length < 2 ? [items] : items.flatMap((item, i) => everyOrder(without(items, i)).map((rest) => [item, ...rest]));

/** Orders one step away: a stretch reversed, two items swapped, or one item moved. */
function* nearbyOrders(items) {
  for (let i = 0; i < items.length; i += 1) {
    for (let j = i + 1; j < items.length; j += 1) {
      const [head, between, tail] = [items.slice(0, i), items.slice(i + 1, j), items.slice(j + 1)];
      yield [...head, items[j], ...[...between].reverse(), items[i], ...tail];
      yield [...head, items[j], ...between, items[i], ...tail];
      yield [...head, ...between, items[j], items[i], ...tail];
      yield [...head, items[j], items[i], ...between, ...tail];
    }
  }
}

/** The quickest order found, as indexes. `durations[a][b]` is null where there is no road; fixed indexes keep their place. */
export function shorterOrder(durations, isFixed) {
  function wholeOrder(freeOrder) {
    let next = 0;
    return isFixed.map((fixed, i) => (fixed ? i : freeOrder[next++]));
  }
  const costOf = (freeOrder) =>
    wholeOrder(freeOrder).reduce((sum, to, i, all) => (i === 0 ? 0 : sum + (durations[all[i - 1]][to] ?? Infinity)), 0);

  let best = [...isFixed.keys()].filter((i) => !isFixed[i]);
  let bestCost = costOf(best);
  const rivalsOf = best.length <= TRY_ALL_UP_TO ? everyOrder : nearbyOrders;
  for (let start; start !== best;) {
    start = best;
    for (const rival of rivalsOf(start)) {
      const cost = costOf(rival);
      if (cost < bestCost) [best, bestCost] = [rival, cost];
    }
  }
  return wholeOrder(best);
}
