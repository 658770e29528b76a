// "Draft my days": proposes sights, lunches and dinners around what a trip already has. The same input always gives
// the same draft. docs/contributor/drafts.md describes the rule.
import { LIMITS } from '../limits.js';
import { checkMeals } from '../meals/meals.js';
import { pick } from '../trips/merging.js';
import { stopFieldsFromPlace } from '../trips/stops.js';
import { detourOfMeal, openMeal, seatMeal } from './meals.js';
import { emptyDays, isActivity } from './emptyDays.js';
import { DAY_MIN, mealWindow, outlinesOf } from './outline.js';
import { isVisit, LONGEST_VISIT_MIN, visitsOnOffer, withVisits } from './sights.js';
import { improved, isInArea, timeOf, timetable, withStep } from './timetable.js';

const PACES = {
  relaxed: { startsAt: '09:30', visits: 5, visitMinutes: 390, roundTo: 15 },
  full: { startsAt: '09:00', visits: 8, visitMinutes: 510, roundTo: 5 },
};

const DRAFTED_MEALS = ['lunch', 'dinner'];
const LONGEST_LIE_IN_MIN = 90;
const FULL_DAY_STOPS = 25;

/**
 * The outlines of the days asked for, or else of the empty ones that are not over. Their `areas` say where sights and
 * food are needed.
 */
export function daysToDraft(trip, { dayIds, pace = 'relaxed' }, nowMs) {
  const days = dayIds ? trip.days.filter(({ id }) => dayIds.includes(id)) : emptyDays(trip);
  return outlinesOf(trip, days, { pace: PACES[pace], nowMs }).filter((day) => dayIds || day.minutesGone < DAY_MIN);
}

const venueOf = (trip, { placeId }) => trip.places[placeId]?.venueId;

const countUse = (counts, venueId) => counts.set(venueId, (counts.get(venueId) ?? 0) + 1);

/** A short morning starts later, so that it leads up to lunch. */
function withoutIdleMorning(plan, day) {
  const lunch = plan.steps.findIndex(({ meal }) => meal === 'lunch');
  if (lunch < 1 || plan.steps.slice(0, lunch).some(({ stop }) => stop)) return plan;
  const idleMin = Math.min(LONGEST_LIE_IN_MIN, Math.floor((plan.starts[lunch] - plan.arrivals[lunch]) / 15) * 15);
  const [first, ...rest] = plan.steps;
  return timetable([{ ...first, earliest: plan.starts[0] + idleMin }, ...rest], day) ?? plan;
}

function fieldsOf({ place, sight }, idea) {
  if (idea) return { ideaId: idea.id, ...pick(idea, ['type', 'title', 'placeId', 'lat', 'lng', 'address']) };
  if (place) return stopFieldsFromPlace(place);
  return { type: 'activity', title: sight.name, ...pick(sight, ['lat', 'lng', 'address']) };
}

function stopsOf({ steps, starts }, day, mealIdeas) {
  const rows = steps.filter((step) => !step.meal || step.place);
  return rows.flatMap((step, orderIndex) => {
    if (step.stop) return [];
    return {
      dayId: day.day.id,
      ...fieldsOf(step, step.idea ?? mealIdeas[step.meal]),
      time: timeOf(starts[steps.indexOf(step)]),
      durationMin: step.minutes,
      meal: step.meal ?? null,
      orderIndex,
    };
  });
}

function reasonFor(place, { usedCounts, ideaByVenue }) {
  if (usedCounts.has(place.venueId)) return 'repeat';
  if (ideaByVenue.has(place.venueId)) return 'idea';
  return place.gfLevel === 'dedicated' ? 'dedicated' : 'nearby';
}

/** The plan with a step for each meal that the day lacks. `reasons` gets why any of them has no room. */
function withOpenMeals(start, day, { trip, reasons, ...food }) {
  const stops = day.steps.map(({ stop }) => stop);
  const isTravelling = day.steps.some(({ journey }) => journey) || day.from?.isArrival;
  let plan = start;
  for (const { meal, state } of checkMeals(trip, day.day, stops).filter((each) => DRAFTED_MEALS.includes(each.meal))) {
    const window = mealWindow(trip, day.day, meal);
    if (window.latest < day.minutesGone) continue;
    if (state === 'packFood') reasons[meal] = 'journey';
    if (state !== 'gap' && state !== 'off') continue;
    const next = withStep(plan.steps, openMeal(meal, window, day, food), day);
    if (next) plan = next;
    else reasons[meal] = !day.hasCity ? 'no_location' : isTravelling ? 'travel_day' : 'no_time';
  }
  return plan;
}

/** An idea that takes all day goes on a free day before its meals do, since lunch would leave it no room. */
function firstPlan(day, visits) {
  const isFree = day.steps.every(({ stop }) => stop.type === 'lodging');
  const allDay = visits.filter(({ idea, minutes }) => isFree && idea && minutes > LONGEST_VISIT_MIN);
  return allDay.map((visit) => withStep(day.steps, visit, day)).find(Boolean) ?? timetable(day.steps, day);
}

function draftDay(day, { visits, daysLeft, ...shared }) {
  const { usedCounts, usedNames, ideaByVenue } = shared;
  const reasons = {};
  let plan = withOpenMeals(firstPlan(day, visits), day, { ...shared, reasons });
  const open = plan.steps.filter(({ foodM }) => foodM);
  const foodM = (point) => open.reduce((sum, step) => sum + step.foodM(point) / open.length, 0);
  plan = improved(withVisits(plan, day, { visits, foodM, daysLeft }), day);

  const today = new Set(day.steps.map(({ stop }) => venueOf(shared.trip, stop)));
  const mealIdeas = {};
  for (const step of open) {
    const seating = seatMeal(plan, step, day, { ...shared, today });
    // The place may suit another order, and that order decides where the next meal is looked for.
    plan = improved(seating.plan, day);
    const place = plan.steps.find(({ meal }) => meal === step.meal)?.place;
    reasons[step.meal] = seating.reason ?? reasonFor(place, shared);
    if (!place) continue;
    countUse(usedCounts, place.venueId);
    usedNames.add(place.name);
    today.add(place.venueId);
    mealIdeas[step.meal] = ideaByVenue.get(place.venueId);
    ideaByVenue.delete(place.venueId);
  }

  const meals = DRAFTED_MEALS.filter((meal) => reasons[meal]).map((meal) => {
    const step = plan.steps.find((each) => each.meal === meal);
    const seat = step?.place && { placeId: step.place.id, detourM: detourOfMeal(plan, step, day) };
    return { meal, reason: reasons[meal], placeId: null, detourM: null, ...seat };
  });
  const stops = stopsOf(withoutIdleMorning(plan, day), day, mealIdeas);
  return { used: plan.steps.filter(isVisit), drafted: { dayId: day.day.id, stops, meals } };
}

/**
 * Yields `{ dayId, stops, meals }` for each of `days`, which are from `daysToDraft`, though not in order of date.
 * `stops` are new stops' fields, to be added in order.
 * `meals` has the `reason` for each lunch and dinner that the day lacked, whether it was filled or not.
 *
 * `sightLists` has each area's sights, best known first, and `eateries` are places with their `hours`.
 * `traveller` is as in places/visits.js. Each `variant` is another draft.
 */
export function* draftDays(trip, days, { sightLists, variant = 0, ...food }) {
  if (days.length === 0) return;
  let visits = visitsOnOffer(trip, sightLists, { pace: days[0].pace, variant });
  const usedCounts = new Map();
  for (const stop of trip.stops) countUse(usedCounts, venueOf(trip, stop));
  const usedNames = new Set(trip.stops.map(({ title }) => title));
  const ideaByVenue = new Map(trip.ideas.filter(({ placeId }) => placeId).map((idea) => [venueOf(trip, idea), idea]));

  // A day with a booking gets the sights around it before another day takes them, and a day of travel gets what is left.
  const turnOf = ({ steps }) => {
    if (steps.some(({ stop, point }) => point && isActivity(stop))) return 0;
    return steps.some(({ journey }) => journey) ? 2 : 1;
  };
  const queue = [...days].sort((a, b) => turnOf(a) - turnOf(b));
  let room = LIMITS.stopsPerTrip - trip.stops.length;
  for (const [i, day] of queue.entries()) {
    if (day.steps.length > FULL_DAY_STOPS || room < day.pace.visits + DRAFTED_MEALS.length) {
      yield { dayId: day.day.id, stops: [], meals: [] };
      continue;
    }
    const sharesArea = (other) => other.areas.some((area) => day.areas.some((own) => isInArea(own, area)));
    const daysLeft = Math.max(1, queue.slice(i).filter(sharesArea).length);
    const { used, drafted } = draftDay(day, {
      ...food,
      trip,
      visits,
      daysLeft,
      usedCounts,
      usedNames,
      ideaByVenue,
      variant,
    });
    room -= drafted.stops.length;
    visits = visits.filter((visit) => !used.includes(visit));
    yield drafted;
  }
}
