import { shallow } from 'zustand/shallow';
import { daysBetween } from '../../../../../domain/dates.js';
import { checkMeals } from '../../../../../domain/meals/meals.js';
import { endsOfDay } from '../../../../../domain/trips/legs.js';
import { nightsWithoutLodging } from '../../../../../domain/trips/stays.js';
import { outOfOrderIds, stopsByDay } from '../../../../../domain/trips/ordering.js';
import { can } from '../../../../../domain/trips/members.js';
import { stopState } from '../../../../../domain/trips/stopState.js';

/** Which of a stay's nights follows a day, as `{ number, count }`. */
const nightOf = ({ date: checkIn, nights }, day) => ({ number: daysBetween(checkIn, day.date) + 1, count: nights });

/**
 * The itinerary as one flat list, so that it can be virtualised: each day is a head, its stops and a foot.
 * A row holds all that it shows. `position` is where a stop dropped on the row's upper half goes.
 */
export function itineraryRows(trip, { dayId, selectedId, hours }) {
  const editable = can(trip.role, 'edit');
  const grouped = stopsByDay(trip.days, trip.stops);
  const bedless = nightsWithoutLodging(trip);
  return trip.days.flatMap((day, dayIndex) => {
    if (dayId && day.id !== dayId) return [];
    const stops = grouped.get(day.id);
    const outOfOrder = outOfOrderIds(stops);
    const mealStates = checkMeals(trip, day, stops, hours).map(({ state }) => state);
    const { start, end } = endsOfDay(trip, day);
    // A check-in that ends the day is already its last row.
    const stay = end?.id === stops.at(-1)?.id ? null : end;
    const ofDay = { tripId: trip.id, day, number: dayIndex + 1, editable };
    return [
      { key: `head ${day.id}`, kind: 'head', ...ofDay, stopCount: stops.length, mealStates, start, position: 0 },
      ...stops.map((stop, position) => ({
        key: stop.id,
        kind: 'stop',
        day,
        stop,
        position,
        editable,
        state: stopState(trip, stop, hours),
        outOfOrder: outOfOrder.has(stop.id),
        pending: trip.pendingIds.has(stop.id),
        updated: trip.updatedIds.has(stop.id),
        highlighted: stop.id === selectedId,
      })),
      {
        key: `foot ${day.id}`,
        kind: 'foot',
        ...ofDay,
        stay,
        night: stay && nightOf(stopState(trip, stay, hours), day),
        lacksLodging: bedless.includes(day.date),
        position: stops.length,
      },
    ];
  });
}

/** Whether two rows show the same. Fields are compared by content, because an edit copies stops that it does not change. */
export const looksSame = (a, b) => Object.keys(a).every((field) => shallow(a[field], b[field]));

/** The gap nearest to a finger at `y`, among measured rows. `lineY` is where to draw it. */
export function gapAt(measured, y) {
  const distance = ({ top, height }) => Math.max(top - y, y - top - height, 0);
  const { row, top, height } = measured.reduce((nearest, other) =>
    distance(other) < distance(nearest) ? other : nearest,
  );
  const below = row.kind === 'head' || (row.kind === 'stop' && y > top + height / 2);
  return {
    dayId: row.day.id,
    position: row.position + Number(below && row.kind === 'stop'),
    lineY: below ? top + height : top,
  };
}

/** The edit that puts a stop in a gap, or null if it is there already. */
export function moveInto(stop, { dayId, position }) {
  const sameDay = dayId === stop.dayId;
  const orderIndex = sameDay && position > stop.orderIndex ? position - 1 : position;
  return sameDay && orderIndex === stop.orderIndex ? null : { dayId, orderIndex };
}
