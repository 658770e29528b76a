import { citiesOfDays, cityOfDay } from '../trips/dayCity.js';
import { dateOfDay, MEALS } from '../trips/days.js';
import { isJourney, journeyDuring } from '../trips/journeys.js';
import { arrivalOf, endsOfDay } from '../trips/legs.js';
import { hasLocation } from '../geo/points.js';
import { stopsByDay } from '../trips/ordering.js';
import { LISTED_LEVELS } from '../places/places.js';
import { isStay } from '../trips/stays.js';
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

export const timeOfMeal = (trip, day, meal) =>
  LOCAL_TIMES[cityOfDay(trip, day.id).countryCode]?.[meal] ?? USUAL_TIMES[meal];

const UNPLANNED = ['gap', 'off', 'packFood'];

const MOST_CAUTIOUS_FIRST = ['off', 'illness', 'unlisted', 'closed', ...[...LISTED_LEVELS].reverse()];

/** Whether a state from `checkMeals` is a gluten level. */
export const isListedMeal = (state) => LISTED_LEVELS.includes(state);

/** The journey under way at a meal's usual time, or null. */
function journeyAt(trip, day, meal) {
  const touchesDay = (stop) =>
    stop.dayId === day.id || (dateOfDay(trip, stop.dayId) < day.date && stop.arrival?.date >= day.date);
  const stops = trip.stops.filter((stop) => isJourney(stop) && touchesDay(stop));
  return stops.length > 0 ? journeyDuring({ ...trip, stops }, day.date, timeOfMeal(trip, day, meal)) : null;
}

/** Last night's stay, if it serves breakfast and no journey leaves before then. */
function stayWithBreakfast(trip, day, dayStops) {
  const { start } = endsOfDay(trip, day);
  const leavesEarly = (stop) => isJourney(stop) && stop.time && stop.time <= timeOfMeal(trip, day, 'breakfast');
  return start?.hasBreakfast && !dayStops.some(leavesEarly) ? start : null;
}

/** What becomes of a meal that has no stop. */
function withoutStop(trip, day, dayStops, meal) {
  const journey = journeyAt(trip, day, meal);
  if (journey) return { state: 'packFood', journey };
  const stay = meal === 'breakfast' && stayWithBreakfast(trip, day, dayStops);
  return stay ? { state: stay.checkedAt ? 'checkedAtStay' : 'atStay', stay } : { state: 'gap' };
}

/**
 * `{ meal, state, stop }` for each meal of a day. `state` is its stop's `mealState`, or selfCatered. When a meal has
 * several stops, the least promising one decides, but one that is off gives way to its replacement.
 *
 * A meal with no stop is packFood, with the `journey` that it falls in; atStay or checkedAtStay, with the `stay` that
 * serves it, neither of which is a gluten claim; or else a gap.
 */
export function checkMeals(trip, day, dayStops, hoursByPlace) {
  const caution = ({ state }) => MOST_CAUTIOUS_FIRST.indexOf(state);
  return MEALS.map((meal) => {
    const planned = dayStops
      .filter((stop) => stop.meal === meal)
      .map((stop) => ({ stop, state: stopState(trip, stop, hoursByPlace).mealState }))
      .sort((a, b) => caution(a) - caution(b));
    const found = planned.find((each) => each.state !== 'off') ?? planned[0] ?? withoutStop(trip, day, dayStops, meal);
    const isOwnFood = !isListedMeal(found.state) && day.selfCatered.includes(meal);
    return { meal, ...found, state: isOwnFood ? 'selfCatered' : found.state };
  });
}

export function countMeals(trip) {
  const grouped = stopsByDay(trip.days, trip.stops);
  const meals = trip.days.flatMap((day) => checkMeals(trip, day, grouped.get(day.id)));
  return { planned: meals.filter(({ state }) => !UNPLANNED.includes(state)).length, total: meals.length };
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
  // A day goes back to a stay by itself, so dinner can follow the check-in.
  const endsAtLodging = isBookend(dayStops.at(-1)) && !isStay(dayStops.at(-1));
  const last = latest === dayStops.length && latest > first && endsAtLodging ? latest - 1 : latest;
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
  const time = timeOfMeal(trip, day, meal);
  const position = positionOfMeal(dayStops, meal, time);

  // A journey leaves the traveller at its arrival.
  const leftAt = (stops) => stops.map((stop) => (isJourney(stop) ? arrivalOf(stop) : stop)).filter(hasLocation);
  const city = cityOfDay(trip, day.id);
  const cities = citiesOfDays(trip);
  const isEarlierHere = ({ date }, i) => date < day.date && cities[i].id === city.id;
  const earlier = leftAt(trip.days.filter(isEarlierHere).flatMap(({ id }) => grouped.get(id)));
  const { start, end } = endsOfDay(trip, day);
  const slept = hasLocation(start) ? start : earlier.findLast(({ type }) => type === 'lodging');
  const before = leftAt(dayStops.slice(0, position)).at(-1);
  const after = [...dayStops.slice(position), meal === 'dinner' && end].find(hasLocation);
  const base = slept ?? earlier.at(-1) ?? [end, city, ...trip.stops].find(hasLocation);
  const from = before ?? (meal === 'breakfast' ? slept : undefined) ?? after ?? base;
  return { meal, date: day.date, time, position, from: pointOf(from), to: pointOf(after ?? from) };
}
