import { MEALS } from './days.js';
import { hasLocation } from './geo.js';
import { isClosedFor } from './openingHours.js';
import { stopsByDay } from './ordering.js';
import { hasGlutenListing, isFoodType } from './places.js';

// An ice cream at 16:30 is neither lunch nor dinner.
const MEAL_HOURS = {
  breakfast: { from: '05:00', to: '10:59' },
  lunch: { from: '11:00', to: '15:59' },
  dinner: { from: '17:00', to: '23:59' },
};

const MEAL_WORDS = { breakfast: /\bbreakfast\b/i, lunch: /\b(lunch|brunch)\b/i, dinner: /\b(dinner|supper)\b/i };
// "Tour after lunch" is not lunch.
const ANOTHER_TIME = /\b(after|before|then|until|till|pre|post)[ -]\w+/gi;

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

const mealAtTime = (time) => MEALS.find((meal) => MEAL_HOURS[meal].from <= time && time <= MEAL_HOURS[meal].to);

export const namedMeal = ({ activity }) =>
  activity ? MEALS.find((meal) => MEAL_WORDS[meal].test(activity.replace(ANOTHER_TIME, ''))) : undefined;

/** The meal that a stop names in its activity, or else the one at its time. */
export const statedMeal = (stop) => namedMeal(stop) ?? (stop.time ? mealAtTime(stop.time) : undefined);

/** "Breakfast" at a hotel is eaten there. "Buy breakfast" at a grocery is not. */
export const isFoodStop = (stop) =>
  isFoodType(stop.type) || (stop.type !== 'grocery' && stop.type !== 'parking' && Boolean(namedMeal(stop)));

/** The food stops of each meal. One that says nothing takes an empty meal that fits between its timed neighbours. */
function stopsByMeal(day, dayStops) {
  const byMeal = { breakfast: [], lunch: [], dinner: [] };
  const unstated = [];
  for (const stop of dayStops.filter(isFoodStop)) {
    const meal = statedMeal(stop);
    if (meal) byMeal[meal].push(stop);
    else if (!stop.time) unstated.push(stop);
  }

  unstated.forEach((stop, i) => {
    const at = dayStops.indexOf(stop);
    const after = dayStops.slice(0, at).findLast(({ time }) => time)?.time ?? '00:00';
    const before = dayStops.slice(at).find(({ time }) => time)?.time ?? '23:59';
    const empty = MEALS.filter((meal) => byMeal[meal].length === 0 && !day.selfCatered.includes(meal));
    const fitting = empty.filter((meal) => MEAL_HOURS[meal].to >= after && MEAL_HOURS[meal].from <= before);
    // With too few stops to go round, breakfast is the meal least likely to be eaten out.
    const meal = fitting[0] === 'breakfast' && fitting.length > unstated.length - i ? fitting[1] : fitting[0];
    if (meal) byMeal[meal].push(stop);
  });
  return byMeal;
}

const MOST_CAUTIOUS_FIRST = ['unlisted', 'closed', 'listed'];

/**
 * `{ meal, state, stop }` for each meal of a day. `state` is listed, closed, unlisted, selfCatered or gap. Of a meal's
 * stops, those that name it count before the others, and the least promising one decides. `hours` is by place id.
 */
export function checkMeals(day, dayStops, places, hours = {}) {
  function stateOf(stop) {
    if (!hasGlutenListing(places[stop.placeId])) return 'unlisted';
    return isClosedFor(stop, day.date, hours[stop.placeId]) ? 'closed' : 'listed';
  }
  const caution = (stop) => MOST_CAUTIOUS_FIRST.indexOf(stateOf(stop));

  const byMeal = stopsByMeal(day, dayStops);
  return MEALS.map((meal) => {
    const named = byMeal[meal].filter(namedMeal);
    const [stop] = (named.length > 0 ? named : byMeal[meal]).sort((a, b) => caution(a) - caution(b));
    const state = stop ? stateOf(stop) : 'gap';
    return { meal, stop, state: state !== 'listed' && day.selfCatered.includes(meal) ? 'selfCatered' : state };
  });
}

export function countMeals({ days, stops, places = {} }) {
  const grouped = stopsByDay(days, stops);
  const meals = days.flatMap((day) => checkMeals(day, grouped.get(day.id), places));
  return { planned: meals.filter(({ state }) => state !== 'gap').length, total: meals.length };
}

/** Among the untimed stops around that hour, breakfast goes first, lunch halfway and dinner last. */
function positionOfMeal(day, dayStops, meal, time) {
  const byMeal = stopsByMeal(day, dayStops);
  const rankOf = (stop) => MEALS.findIndex((each) => byMeal[each].includes(stop));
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
  const position = positionOfMeal(day, dayStops, meal, time);

  const earlier = trip.days.flatMap(({ id, date }) => (date < day.date ? grouped.get(id) : [])).filter(hasLocation);
  const slept = earlier.findLast(({ type }) => type === 'lodging');
  const before = dayStops.slice(0, position).findLast(hasLocation);
  const after = dayStops.slice(position).find(hasLocation);
  const base = slept ?? earlier.at(-1) ?? [trip, ...trip.stops].find(hasLocation);
  const from = before ?? (meal === 'breakfast' ? slept : undefined) ?? after ?? base;
  return { meal, date: day.date, time, position, from: pointOf(from), to: pointOf(after ?? from) };
}
