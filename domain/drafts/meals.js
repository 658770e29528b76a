// Finds a listed place for a drafted lunch or dinner. The order among places is `suggestMeals`'s, as everywhere else.
import { distanceM } from '../geo/points.js';
import { isCafeOrBakery } from '../meals/guess.js';
import { isUnfitFor, suggestMeals } from '../meals/suggestions.js';
import { hoursState } from '../places/openingHours.js';
import { hasGlutenClaim, isFoodType } from '../places/places.js';
import { illMonthFor, isRuledOut, markOf } from '../places/visits.js';
import { isVisit } from './sights.js';
import { areaAt, isInArea, timeOf, timetable, withStep } from './timetable.js';
import { isCanteen } from './unsuited.js';
import { luckOf } from './variety.js';

const SITTINGS_EVERY_MIN = 15;
// A place that closes sooner than this after the meal starts counts as closed.
const SHORTEST_MEAL_MIN = 44;
// The search widens through these detours, so that a far place never wins over a near one for its hours alone.
const DETOURS_M = [1200, 3000, 7000, 14_000];
const LAST_RESORT_M = 30_000;
// A dedicated restaurant, a favourite or one of the trip's ideas is worth going this many times as far.
const WORTH_THE_WALK = 3;
const FARTHEST_FOOD_M = 5000;
const OUT_OF_TOWN_M = 10_000;

const remembered = (work) => {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, work(key)).get(key);
};

/**
 * The step of a meal whose place is still to be chosen. `usedCounts` has how often each venue is in the trip, and
 * `window` is from `mealWindow`.
 */
export function openMeal(meal, window, day, { eateries, usedCounts, ideaByVenue, traveller }) {
  const { date } = day.day;
  const places = eateries.filter(
    (place) =>
      hasGlutenClaim(place) &&
      isFoodType(place.type) &&
      day.areas.some((area) => isInArea(area, place)) &&
      !isUnfitFor(meal, place) &&
      (!isCanteen(place) || ideaByVenue.has(place.venueId)) &&
      !isRuledOut(place, traveller),
  );
  const isOpenAt = (place, start) =>
    [start, start + SHORTEST_MEAL_MIN].every((at) => hoursState(place.hours, date, timeOf(at)) !== 'closed');
  const sittings = Array.from(
    { length: (window.latest - window.earliest) / SITTINGS_EVERY_MIN + 1 },
    (_, i) => window.earliest + i * SITTINGS_EVERY_MIN,
  );
  const startsAt = remembered((place) => sittings.filter((start) => isOpenAt(place, start)));

  const likely = places.filter(
    (place) => !usedCounts.has(place.venueId) && !illMonthFor(place, traveller) && isOpenAt(place, window.usual),
  );
  const nearestTo = remembered((point) => {
    const apartM = likely.map((place) => distanceM(point, place));
    return likely[apartM.indexOf(Math.min(...apartM))];
  });
  const foodM = (point) => (likely.length > 0 ? Math.min(FARTHEST_FOOD_M, distanceM(point, nearestTo(point))) : 0);
  function likelyPlace(before, after) {
    const [from, to] = [before ?? after, after ?? before];
    if (!from || likely.length === 0) return null;
    const wayM = (place) => distanceM(from, place) + distanceM(place, to);
    const [first, second] = [nearestTo(from), nearestTo(to)];
    return first === second || wayM(first) <= wayM(second) ? first : second;
  }
  return { ...window, meal, places, startsAt, foodM, likelyPlace };
}

/** The points that the traveller is between at a meal. A journey's far end is never one of them. */
function endsOf({ steps }, position, day) {
  const area = areaAt(steps, position, day);
  const isHere = (point) => point && isInArea(area, point);
  const left = steps.slice(0, position).map((step) => (step.journey ? step.journey.to : step.point));
  const from = [day.from, ...left].findLast(isHere);
  const to = [...steps.slice(position + 1).map(({ point }) => point), day.to].find(isHere);
  // With no stay entered, a day out of town is taken to end back in it.
  const goesBack = steps[position].meal === 'dinner' && from && !area.isRegion && distanceM(from, area) > OUT_OF_TOWN_M;
  return { from: from ?? to ?? area, to: to ?? (goesBack ? area : from) ?? area };
}

/** The places for a meal, best first: those not yet in the trip, then the least used, and last unconfirmed ones. */
function* optionsFor(step, slot, { usedCounts, usedNames, ideaByVenue, today, variant, traveller }) {
  const direct = distanceM(slot.from, slot.to);
  const isFavoured = (place) =>
    (place.gfLevel === 'dedicated' && !isCafeOrBakery(place)) ||
    ideaByVenue.has(place.venueId) ||
    markOf(place, traveller) === 'favourite';
  const detourOf = remembered((place) => distanceM(slot.from, place) + distanceM(place, slot.to) - direct);
  const effortOf = (place) => detourOf(place) / (isFavoured(place) ? WORTH_THE_WALK : 1);
  // Passed over at first: another branch of a chain that the trip has, and in another draft half of the ordinary places.
  const isPassedOver = (place) =>
    !isFavoured(place) && (usedNames.has(place.name) || (variant > 0 && luckOf(place.name, variant) < 0.5));
  const usesOf = (place) => (usedCounts.get(place.venueId) ?? 0) + (today.has(place.venueId) ? 1000 : 0);
  const heartsOf = ({ place }) => ideaByVenue.get(place.venueId).hearts.length;

  function* ranked(places) {
    const open = places.filter((place) => step.startsAt(place).length > 0);
    const [ideas, others] = [true, false].map((isIdea) =>
      suggestMeals(
        open.filter(({ venueId }) => ideaByVenue.has(venueId) === isIdea),
        slot,
        [],
        traveller,
      ),
    );
    for (const { place } of [...ideas.sort((a, b) => heartsOf(b) - heartsOf(a)), ...others]) yield place;
  }

  const trusted = step.places.filter((place) => !place.unconfirmed);
  for (const uses of [...new Set(trusted.map(usesOf))].sort((a, b) => a - b)) {
    let rest = trusted.filter((place) => usesOf(place) === uses && detourOf(place) <= DETOURS_M.at(-1));
    for (const withinM of DETOURS_M) {
      const near = rest.filter((place) => effortOf(place) <= withinM);
      yield* ranked(near.filter((place) => !isPassedOver(place)));
      yield* ranked(near.filter(isPassedOver));
      rest = rest.filter((place) => !near.includes(place));
    }
  }
  const far = trusted.filter((place) => detourOf(place) > DETOURS_M.at(-1) && detourOf(place) <= LAST_RESORT_M);
  yield* ranked(far.filter((place) => usesOf(place) === 0));
  yield* ranked(far.filter((place) => usesOf(place) > 0));
  yield* ranked(step.places.filter((place) => place.unconfirmed));
}

/** The plan with the meal at `place`, giving up as few of its least valued visits as that takes, or null. */
function withPlace(plan, step, place, day, mostDropped) {
  const { meal, usual, earliest, latest, minutes } = step;
  const seated = { meal, usual, earliest, latest, minutes, place, point: place, starts: step.startsAt(place) };
  const visits = plan.steps.filter(isVisit).sort((a, b) => b.tier - a.tier || b.worth - a.worth);
  for (let dropped = 0; dropped <= Math.min(mostDropped, Math.max(0, visits.length - 1)); dropped += 1) {
    const leftOut = [step, ...visits.slice(visits.length - dropped)];
    const others = plan.steps.filter((other) => !leftOut.includes(other));
    const next = withStep(others, seated, day);
    if (next) return next;
  }
  return null;
}

/** `{ plan }` with the open meal `step` at a place. If none will do, it stays open, and `reason` says why. */
export function seatMeal(plan, step, day, choices) {
  const position = plan.steps.indexOf(step);
  const start = plan.starts[position];
  const slot = {
    meal: step.meal,
    date: day.day.date,
    time: timeOf(Math.max(start, step.usual)),
    ...endsOf(plan, position, day),
  };
  // A recent illness puts a place after every other, whatever sights must give way to those.
  for (const hadIllness of [false, true]) {
    const places = step.places.filter((place) => Boolean(illMonthFor(place, choices.traveller)) === hadIllness);
    // A sight gives way sooner than the meal goes to a worse place. Giving up several is a last resort.
    for (const mostDropped of [1, Infinity]) {
      for (const place of optionsFor({ ...step, places }, slot, choices)) {
        const next = withPlace(plan, step, place, day, mostDropped);
        if (next) return { plan: next };
      }
    }
  }

  const nearby = step.places.filter((place) => distanceM(slot.from, place) <= LAST_RESORT_M / 2);
  const isAnyOpen = nearby.some((place) => step.startsAt(place).length > 0);
  // Its time stays free, for food that the travellers bring or find.
  const steps = plan.steps.map((other) => (other === step ? { ...step, likelyPlace: (here) => here } : other));
  return {
    plan: timetable(steps, day) ?? plan,
    reason: nearby.length === 0 ? 'none_listed' : isAnyOpen ? 'no_time' : 'all_closed',
  };
}

/** How much further the day is for going to a seated meal. */
export function detourOfMeal(plan, step, day) {
  const { from, to } = endsOf(plan, plan.steps.indexOf(step), day);
  const [there, onward] = [distanceM(from, step.place), distanceM(step.place, to)];
  return Math.round(from === to ? there : Math.max(0, there + onward - distanceM(from, to)));
}
