import { DAY_MS } from '../dates.js';
import { phrase } from '../messages.js';

export const LONGEST_STAY_DAYS = 7;

/** What is wrong with a truck stop's end, or null. */
export function truckEndProblem({ startsAt, endsAt }, nowMs) {
  const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)];
  if (end <= start) return phrase('endsAtStart');
  if (end - start > LONGEST_STAY_DAYS * DAY_MS) return phrase('longTruckStop', { max: LONGEST_STAY_DAYS });
  return end <= nowMs ? phrase('truckStopEnded') : null;
}

export function truckPhase({ startsAt, endsAt }, nowMs) {
  if (Date.parse(endsAt) <= nowMs) return 'ended';
  return Date.parse(startsAt) <= nowMs ? 'serving' : 'upcoming';
}

/** A truck stop in the shape of a place, for the parts that show a name and a claim. */
export const truckAsPlace = (truckStop) => ({
  ...truckStop,
  name: truckStop.truckName,
  type: 'food_truck',
  sourceDate: truckStop.sourceDate ?? truckStop.createdAt.slice(0, 10),
});
