// Swapping two days, as ordinary edits of stops and days. Each names where its record ends up, so it merges with a
// companion's edits like any other, and two people who make the same swap do not cancel each other out.
import { LIMITS } from '../limits.js';
import { message } from '../messages.js';
import { citiesOfDays, cityEdits } from './dayCity.js';
import { planOfDay } from './duplicates.js';
import { naturalPosition, stopsOfDay, withStopPlaced } from './ordering.js';
import { isStay } from './stays.js';

/** The `{ stopId, changes }` that put each day's `stopIds` first on it, in an order that never overfills a day. */
function movesTo(trip, layout) {
  let stops = trip.stops.filter((stop) => layout.some(({ dayId }) => dayId === stop.dayId));
  const stopOf = (id) => stops.find((stop) => stop.id === id);
  const days = layout.map(({ dayId, stopIds }) => ({ dayId, waiting: stopIds.filter(stopOf), placed: 0 }));
  const canTakeNext = ({ dayId, waiting: [id] }) =>
    id && (stopOf(id).dayId === dayId || stopsOfDay(stops, dayId).length < LIMITS.stopsPerDay);

  const moves = [];
  while (days.some(({ waiting }) => waiting.length > 0)) {
    const day = days.find(canTakeNext);
    if (!day) throw new Error(message('fullDay', { max: LIMITS.stopsPerDay }));
    const [{ dayId, placed: orderIndex }, stop] = [day, stopOf(day.waiting.shift())];
    day.placed += 1;
    if (stop.dayId === dayId && stop.orderIndex === orderIndex) continue;
    moves.push({ stopId: stop.id, changes: stop.dayId === dayId ? { orderIndex } : { dayId, orderIndex } });
    stops = withStopPlaced(stops, { ...stop, dayId }, orderIndex);
  }
  return moves;
}

/** The `{ dayId, changes, seen, city }` that exchange two days' notes, self-catered meals and cities. */
function dayChanges(trip, dayIds) {
  const [a, b] = dayIds.map((dayId) => trip.days.findIndex(({ id }) => id === dayId));
  const swapped = (list) => list.map((item, i) => (i === a ? list[b] : i === b ? list[a] : item));
  const [cities, sources] = [citiesOfDays(trip), swapped(trip.days)];
  // No day can name a free-text destination, so moving it would take it from the days between as well.
  const swapsCities = cities[a].id && cities[b].id && cities[a].id !== cities[b].id;
  const turns = swapsCities ? cityEdits(trip, swapped(cities)) : [];
  return trip.days.flatMap((day, i) => {
    const { note, notePrivate, selfCatered } = sources[i];
    const turn = turns.find(({ dayId }) => dayId === day.id);
    const changes = {
      ...((note !== day.note || notePrivate !== day.notePrivate) && { note, notePrivate }),
      ...(String(selfCatered) !== String(day.selfCatered) && { selfCatered }),
      ...(turn && { cityId: turn.city?.id ?? null }),
    };
    if (Object.keys(changes).length === 0) return [];
    const edit = { dayId: day.id, changes, seen: day, city: turn?.city };
    if (day.notePrivate || changes.notePrivate !== false) return [edit];
    // A published note is tied to its day. Unless it is withdrawn now, making it private on its new day would miss it.
    const withdrawal = { dayId: day.id, changes: { notePrivate: true }, seen: day };
    return [withdrawal, { ...edit, seen: { ...day, notePrivate: true } }];
  });
}

const idsOf = (stops) => stops.map(({ id }) => id);

/** The `moves` and `dayEdits` that swap two days. Throws if a day would be too full. */
export function swapOfDays(trip, dayIds) {
  const layout = dayIds.map((dayId, i) => {
    const stops = planOfDay(trip, dayIds[1 - i]);
    for (const stay of stopsOfDay(trip.stops, dayId).filter(isStay))
      stops.splice(naturalPosition(stops, stay.time), 0, stay);
    return { dayId, stopIds: idsOf(stops) };
  });
  return { moves: movesTo(trip, layout), dayEdits: dayChanges(trip, dayIds) };
}

/** The same for Undo, given the trip `before` the swap. Stops added, deleted or moved elsewhere since are left alone. */
export function unswapOfDays(trip, dayIds, before) {
  const layout = dayIds.map((dayId) => ({ dayId, stopIds: idsOf(stopsOfDay(before.stops, dayId)) }));
  return { moves: movesTo(trip, layout), dayEdits: dayChanges(trip, dayIds) };
}
