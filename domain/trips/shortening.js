import { MEALS } from './days.js';
import { hasLocation } from '../geo/points.js';

export const MAX_STOPS_TO_SHORTEN = 40;
export const MIN_SAVING_S = 60;

// Up to this many free stops, every order is tried.
const TRY_ALL_UP_TO = 7;

/** A day's located stops. Where it starts, where one sleeps, the three meals and what is timed or done stay put. */
export const shorteningPlan = (dayStops) =>
  dayStops.filter(hasLocation).map((stop, i) => ({
    stop,
    fixed: i === 0 || Boolean(stop.time || stop.visited || MEALS.includes(stop.meal)) || stop.type === 'lodging',
  }));

export function canShorten(dayStops) {
  const plan = shorteningPlan(dayStops);
  return plan.length <= MAX_STOPS_TO_SHORTEN && plan.filter(({ fixed }) => !fixed).length >= 2;
}

/** The whole day in a new order, given as indexes into its plan. Stops with no location keep their rows. */
export function reorderedDay(dayStops, order) {
  const located = dayStops.filter(hasLocation);
  return dayStops.map((stop) => (hasLocation(stop) ? located[order[located.indexOf(stop)]] : stop));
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
