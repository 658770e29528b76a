import { MEALS } from '../trips/days.js';
import { hasLocation } from '../geo/points.js';
import { stopsByDay } from '../trips/ordering.js';
import { LISTED_LEVELS } from '../places/places.js';
import { stopState } from '../trips/stopState.js';

const USUAL_TIMES = { breakfast: '08:30', lunch: '13:00', dinner: '19:00' };

// Where kitchens open too late for the usual times.
const LOCAL_TIMES = {
  ES: { lunch: '14:00', dinner: '21:00' },
  AR: { dinner: '21:00' },
  GR: { lunch: '14:00', dinner: '20:30' },
  IT: { dinner: '20:00' },
  FR: { dinner: '20:00' },
  PT: { dinner: '20:00' },
};

const MOST_CAUTIOUS_FIRST = ['off', 'unlisted', 'closed', ...[...LISTED_LEVELS].reverse()];

/** Whether a state from `checkMeals` is a gluten level. */
export const isListedMeal = (state) => LISTED_LEVELS.includes(state);

/**
 * `{ meal, state, stop }` for each meal of a day. `state` is its stop's `mealState`, or selfCatered or gap. When a
 * meal has several stops, the least promising one decides, but one that is off gives way to its replacement.
 */
export function checkMeals(trip, day, dayStops, hoursByPlace) {
  const caution = ({ state }) => MOST_CAUTIOUS_FIRST.indexOf(state);
  return MEALS.map((meal) => {
    const planned = dayStops
      .filter((stop) => stop.meal === meal)
      .map((stop) => ({ stop, state: stopState(trip, stop, hoursByPlace).mealState }))
      .sort((a, b) => caution(a) - caution(b));
    const { stop, state = 'gap' } = planned.find((each) => each.state !== 'off') ?? planned[0] ?? {};
    return { meal, stop, state: !isListedMeal(state) && day.selfCatered.includes(meal) ? 'selfCatered' : state };
  });
}

export function countMeals(trip) {
  const grouped = stopsByDay(trip.days, trip.stops);
  const meals = trip.days.flatMap((day) => checkMeals(trip, day, grouped.get(day.id)));
  return { planned: meals.filter(({ state }) => state !== 'gap' && state !== 'off').length, total: meals.length };
}

/** Among the untimed stops around that hour, breakfast goes first, lunch halfway and dinner last. */
function positionOfMeal(dayStops, meal, time) {
  const rankOf = (stop) => MEALS.indexOf(stop.meal);
  const isLater = (stop) => (stop.time ? stop.time > time : rankOf(stop) > MEALS.indexOf(meal));
  const firstLater = dayStops.findIndex(isLater);
  const latest = firstLater === -1 ? dayStops.length : firstLater;
  const earliest = dayStops.slice(0, latest).findLastIndex((stop) => stop.time || rankOf(stop) !== -1) + 1;

  // An untimed lodging at either end of the day is where it starts or ends.
  const isBookend = (stop) => stop?.type === 'lodging' && !stop.time;
  const first = earliest === 0 && latest > 0 && isBookend(dayStops[0]) ? 1 : earliest;
  const last = latest === dayStops.length && latest > first && isBookend(dayStops.at(-1)) ? latest - 1 : latest;
  return { breakfast: first, lunch: Math.ceil((first + last) / 2), dinner: last }[meal];
}

const pointOf = (located) => located && { lat: located.lat, lng: located.lng };

/**
 * When and where a missing meal goes: its `time` and `position` in the day, and the points that the traveller
 * is then between, `from` and `to`. Both are undefined when nothing in the trip has a location.
 */
export function mealSlot(trip, day, meal) {
  const grouped = stopsByDay(trip.days, trip.stops);
  const dayStops = grouped.get(day.id);
  const time = LOCAL_TIMES[trip.countryCode]?.[meal] ?? USUAL_TIMES[meal];
  const position = positionOfMeal(dayStops, meal, time);

  const earlier = trip.days.flatMap(({ id, date }) => (date < day.date ? grouped.get(id) : [])).filter(hasLocation);
  const slept = earlier.findLast(({ type }) => type === 'lodging');
  const before = dayStops.slice(0, position).findLast(hasLocation);
  const after = dayStops.slice(position).find(hasLocation);
  const base = slept ?? earlier.at(-1) ?? [trip, ...trip.stops].find(hasLocation);
  const from = before ?? (meal === 'breakfast' ? slept : undefined) ?? after ?? base;
  return { meal, date: day.date, time, position, from: pointOf(from), to: pointOf(after ?? from) };
}
