// A day in a draft is a list of steps, and this file gives the steps their times, as minutes after midnight.
//
// A step has `minutes`, the `earliest` and `latest` that it may start, and a `point` if its position is known.
// One that is already in the trip has its `stop`, and the draft never moves it. A meal may list its only `starts`.
import { distanceM } from '../geo/points.js';

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeOf = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

// Speeds are along the straight line, so they allow for the bends of real streets.
const WALK_M_PER_MIN = 62;
const TOWN_M_PER_MIN = 330;
const ROAD_M_PER_MIN = 1000;
const TOWN_M = 10_000;
const BOARDING_MIN = 12;
const LONGEST_WALK_M = { walk: 2550, drive: 900 };
const USUAL_LONGEST_WALK_M = 1500;
const UNKNOWN_LEG_MIN = 15;

/** An allowance for a leg. It only spaces the times out, and is never shown as a travel time. */
export function travelMinutes(metres, travelMode) {
  if (metres <= (LONGEST_WALK_M[travelMode] ?? USUAL_LONGEST_WALK_M)) return metres / WALK_M_PER_MIN;
  const inTownM = Math.min(metres, TOWN_M);
  return BOARDING_MIN + inTownM / TOWN_M_PER_MIN + (metres - inTownM) / ROAD_M_PER_MIN;
}

// What a flaw in a day is worth in metres of extra walking.
const COST_M = { minuteWaitingForLunch: 6, minuteOffMealtime: 4, eveningSightInMorning: 500 };
const NOON = 12 * 60;

function startOf(step, arrival, { roundTo }) {
  if (step.starts) return step.starts.find((start) => start >= arrival) ?? Infinity;
  return Math.max(step.earliest, step.stop ? arrival : Math.ceil(arrival / roundTo) * roundTo);
}

function flawsOf(step, start, arrival) {
  if (step.isForEvening) return start < NOON ? COST_M.eveningSightInMorning : 0;
  if (!step.meal) return 0;
  const waiting = step.meal === 'lunch' ? (start - arrival) * COST_M.minuteWaitingForLunch : 0;
  return waiting + Math.abs(start - step.usual) * COST_M.minuteOffMealtime;
}

/**
 * `{ steps, starts, arrivals, cost }` for the steps in this order, or null if a drafted step misses its hours or makes
 * the traveller late for a planned one. A lower `cost` is a better day. `day` is an outline from outline.js.
 */
export function timetable(steps, day) {
  const [starts, arrivals] = [[], []];
  let [clock, here, cost, hasDrafted] = [day.setsOutAt, day.from, 0, false];
  let draftedUntil = -Infinity;
  for (const [i, step] of steps.entries()) {
    // A meal with no place yet is taken to be at the likeliest one.
    const point = step.point ?? step.likelyPlace?.(here, steps[i + 1]?.point);
    const legM = here && point ? distanceM(here, point) : null;
    // Nothing is drafted into the hours that are over.
    const leaves = step.stop ? clock : Math.max(clock, day.minutesGone);
    const arrival = leaves + (legM === null ? UNKNOWN_LEG_MIN : travelMinutes(legM, day.travelMode));
    const start = startOf(step, arrival, day.pace);
    hasDrafted ||= !step.stop;
    // A plan that was already too tight is the traveller's own affair.
    if (start > step.latest && hasDrafted) return null;
    // Planned times may be out of order, so each is checked, and not only the next.
    if (step.isTimed && draftedUntil > step.latest) return null;

    starts.push(start);
    arrivals.push(arrival);
    cost += (legM ?? 0) + flawsOf(step, start, arrival);
    clock = Math.max(clock, Math.min(start, step.isTimed ? step.latest : Infinity) + step.minutes);
    if (step.isTimed) hasDrafted = false;
    if (!step.stop) draftedUntil = clock;
    here = step.journey ? step.journey.to : (point ?? here);
  }
  return { steps, starts, arrivals, cost: cost + (here && day.to ? distanceM(here, day.to) : 0) };
}

/** The area that the traveller is in before the step at `position`, or null when that is outside the trip. */
export const areaAt = (steps, position, day) =>
  (steps.slice(0, position).findLast((step) => step.journey)?.journey ?? day).area;

export const isInArea = (area, point) => Boolean(area) && (!point || distanceM(area, point) <= area.reachM);

/** The best timetable with one more step, or null if there is no room for it. */
export function withStep(steps, step, day) {
  let best = null;
  for (let position = 0; position <= steps.length; position += 1) {
    if (steps[position]?.followsAtOnce || !isInArea(areaAt(steps, position, day), step.point)) continue;
    const plan = timetable([...steps.slice(0, position), step, ...steps.slice(position)], day);
    if (plan && (!best || plan.cost < best.cost)) best = plan;
  }
  return best;
}

function* nearbyPlans({ steps }, day) {
  for (const [i, step] of steps.entries()) {
    if (step.stop) continue;
    const others = steps.filter((other) => other !== step);
    yield withStep(others, step, day);

    const firstPlanned = steps.findIndex((other, j) => j > i && other.stop);
    const run = steps.slice(i, firstPlanned === -1 ? undefined : firstPlanned);
    for (let length = 2; length <= run.length; length += 1) {
      const around = (middle) => timetable([...steps.slice(0, i), ...middle, ...steps.slice(i + length)], day);
      yield around(run.slice(0, length).reverse());
      yield around([run[length - 1], ...run.slice(1, length - 1), step]);
    }
  }
}

/** Makes small changes to the order for as long as they help. */
function polished(plan, day) {
  for (const rival of nearbyPlans(plan, day)) if (rival && rival.cost < plan.cost - 1) return polished(rival, day);
  return plan;
}

/**
 * The best order found for the same steps. No small change moves a long visit to the other side of lunch, so the day
 * is also built again from each visit in turn, with the longest ones next.
 */
export function improved(plan, day) {
  const isFrame = (step) => step.stop || step.meal;
  const visits = plan.steps.filter((step) => !isFrame(step)).sort((a, b) => b.minutes - a.minutes);
  const rebuilt = visits.map((first) =>
    [first, ...visits.filter((visit) => visit !== first)].reduce(
      (built, visit) => built && withStep(built.steps, visit, day),
      { steps: plan.steps.filter(isFrame) },
    ),
  );
  return polished([plan, ...rebuilt.filter(Boolean)].sort((a, b) => a.cost - b.cost)[0], day);
}
