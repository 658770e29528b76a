// A stop's meal is guessed once, when the stop is made. From then on only its `meal` field counts.
import { MEALS } from '../trips/days.js';
import { naturalPosition, stopsOfDay } from '../trips/ordering.js';
import { isFoodType } from '../places/places.js';
import { foldText } from '../text.js';

/** What a stop's `meal` can be, besides null. A snack fills none of the day's three meals. */
export const STOP_MEALS = [...MEALS, 'snack'];

const MEAL_HOURS = {
  breakfast: { from: '05:00', to: '10:59' },
  lunch: { from: '11:00', to: '15:59' },
  dinner: { from: '17:00', to: '23:59' },
};

// A place serves a meal if it is open for some of this stretch. One that opens at 10:00 does not do breakfast.
const SERVING_HOURS = {
  breakfast: { from: '07:00', to: '09:30' },
  lunch: { from: '12:00', to: '14:30' },
  dinner: { from: '18:30', to: '21:30' },
};

const CAFE_LUNCH_ENDS = '15:00';

// These are matched against folded text, in this order: "petit déjeuner" also contains the French for lunch.
const MEAL_WORDS = {
  breakfast: 'breakfast|petit dejeuner|colazione|desayuno|fruhstuck|ontbijt|pequeno almoco|cafe da manha|aamiainen',
  lunch: 'lunch|brunch|dejeuner|pranzo|almuerzo|almoco|mittagessen|lounas',
  dinner: 'dinner|supper|souper|cena|abendessen|avondeten|jantar|illallinen',
  snack: 'snacks?|gelat(?:o|i|eria)|ice ?cream|helad(?:o|eria)|glaces?|glacier|eis(?:cafe|diele)|dessert|merenda',
};

const patternsOf = (toSource) => STOP_MEALS.map((meal) => [meal, new RegExp(toSource(`(?:${MEAL_WORDS[meal]})`))]);
const ANYWHERE = patternsOf((word) => `\\b${word}\\b`);
const ALONE = patternsOf((word) => `^${word}$`);
// "Lunch at Myto" and "Team dinner" are meals. "The Breakfast Club" is only a name.
const AS_SUBJECT = patternsOf((word) => `^(?:\\S+ )?${word}(?: (?:at|in|with|chez|da|al|en|bei|im) .*)?$`);

// "Tour after lunch" is not lunch, and nor is a visit to The Last Supper.
const NOT_A_MEAL = /\b(after|before|then|until|till|pre|post)[ -]\w+|\b(last supper|ultima cena)\b/gi;

function mealIn(text, patterns) {
  if (!text) return undefined;
  // Without its accent, the French for dinner is an American kind of restaurant.
  const folded = foldText(text.replace(NOT_A_MEAL, '').replace(/dîner/gi, 'dinner').replace(/[@:]/g, ' at '));
  return patterns.find(([, pattern]) => pattern.test(folded))?.[0];
}

/** "Breakfast and check out" becomes "Check out". Words that are more than a meal's name are never dropped. */
export function withoutMealName(activity) {
  const parts = activity.split(/\s*(?:[,&+/]|\band\b|\bthen\b)\s*/i).filter(Boolean);
  const kept = parts.filter((part) => !ALONE.some(([, pattern]) => pattern.test(foldText(part))));
  return kept.length === parts.length ? activity : kept.join(', ').replace(/^./, (first) => first.toUpperCase());
}

/** "Breakfast" at a hotel is eaten there. "Buy breakfast" at a grocery is not, and nor is the "Dinner train". */
function namedMeal(stop, place) {
  if (['grocery', 'parking', 'transport'].includes(stop.type)) return undefined;
  const isOwnTitle = stop.type !== 'lodging' && stop.title !== place?.name;
  return mealIn(stop.activity, ANYWHERE) ?? (isOwnTitle ? mealIn(stop.title, AS_SUBJECT) : undefined);
}

const mealAtTime = (time) => MEALS.find((meal) => MEAL_HOURS[meal].from <= time && time <= MEAL_HOURS[meal].to);

/** Ice cream shops are listed as cafés. */
export const isCafeOrBakery = (place) => place?.category === 'cafe' || place?.category === 'bakery';

export const isNamedForSnacks = (name) => mealIn(name, ANYWHERE) === 'snack';

function isSnack(stop, place) {
  if (isCafeOrBakery(place) && stop.time >= CAFE_LUNCH_ENDS) return true;
  return isNamedForSnacks(place?.name ?? stop.title);
}

/** The meals that a place is open for on any day, read from the times in its listing. All three when it gives none. */
function mealsServedAt(place) {
  const spans = [...(place?.openingHours ?? '').matchAll(/(\d\d?:\d\d)\s*(?:[-–]\s*(\d\d?:\d\d)|\+)/g)].map(
    ([, opens, closes = '24:00']) => [opens.padStart(5, '0'), closes.padStart(5, '0')],
  );
  const isOpenFor = ({ from, to }) =>
    spans.length === 0 || spans.some(([opens, closes]) => opens < to && (closes > from || closes <= opens));
  return MEALS.filter((meal) => isOpenFor(SERVING_HOURS[meal]) && !(meal === 'dinner' && isCafeOrBakery(place)));
}

/** The meal of a food stop that has neither a time nor words: an empty one that fits between its timed neighbours. */
function emptyMealFor(stop, { dayStops, place, taken, stopsLeft }) {
  const at = dayStops.indexOf(stop);
  const after = dayStops.slice(0, at).findLast(({ time }) => time)?.time ?? '00:00';
  const before = dayStops.slice(at).find(({ time }) => time)?.time ?? '23:59';
  const served = mealsServedAt(place);
  const fitting = served.filter(
    (meal) => !taken.has(meal) && MEAL_HOURS[meal].to >= after && MEAL_HOURS[meal].from <= before,
  );
  if (fitting.length === 0) return isCafeOrBakery(place) ? 'snack' : null;
  // With too few stops to go round, breakfast is the meal least likely to be eaten out.
  return fitting[0] === 'breakfast' && fitting.length > stopsLeft ? fitting[1] : fitting[0];
}

/** A Map from each of a day's stops whose `meal` is undefined to its guessed meal. `places` is by id. */
export function guessMeals(day, dayStops, places) {
  const open = dayStops.filter((stop) => stop.meal === undefined);
  const guesses = new Map(open.map((stop) => [stop, namedMeal(stop, places[stop.placeId]) ?? null]));
  const named = new Set(guesses.values());

  const untimed = [];
  for (const stop of open.filter((each) => !guesses.get(each) && isFoodType(each.type))) {
    if (isSnack(stop, places[stop.placeId])) guesses.set(stop, 'snack');
    else if (!stop.time) untimed.push(stop);
    // Where another stop is called "Lunch", one that is merely at lunchtime is not the lunch.
    else if (!mealAtTime(stop.time) || !named.has(mealAtTime(stop.time)))
      guesses.set(stop, mealAtTime(stop.time) ?? 'snack');
  }

  const taken = new Set([...(day?.selfCatered ?? []), ...dayStops.map(({ meal }) => meal), ...guesses.values()]);
  untimed.forEach((stop, i) => {
    const meal = emptyMealFor(stop, { dayStops, place: places[stop.placeId], taken, stopsLeft: untimed.length - i });
    guesses.set(stop, meal);
    taken.add(meal);
  });
  return guesses;
}

/** The meal of a stop that is about to join a day: the one that its `fields` give, or else a guess. */
export function mealOfNewStop(fields, { day, dayStops = [], place } = {}) {
  if (fields.meal !== undefined) return fields.meal;
  const stops = dayStops.map((other) => ({ time: other.time, meal: other.meal ?? null }));
  stops.splice(fields.orderIndex ?? naturalPosition(dayStops, fields.time), 0, fields);
  return guessMeals(day, stops, { [fields.placeId]: place }).get(fields);
}

/** `mealOfNewStop` for a whole trip as a phone holds it. */
export const mealInTrip = (trip, fields, place = trip.places[fields.placeId]) =>
  mealOfNewStop(fields, {
    day: trip.days.find(({ id }) => id === fields.dayId),
    dayStops: stopsOfDay(trip.stops, fields.dayId),
    place,
  });

/** Whether a meal's usual hours and a time disagree, as lunch at 20:00 does. */
export const isOddTimeFor = (meal, time) =>
  MEALS.includes(meal) && Boolean(time && mealAtTime(time)) && mealAtTime(time) !== meal;
