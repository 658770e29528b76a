// An event that repeats is stored once for each date. Its dates share a `seriesId`, which is the first one's id.
import { addDays, daysBetween } from '../dates.js';
import { datePart, timePart } from '../localTime.js';

/** `monthly` keeps the day of the month, and `monthly_weekday` keeps "the second Saturday". */
export const REPEATS = ['weekly', 'monthly', 'monthly_weekday'];

export const SERIES_DAYS = 365;

// A yearly festival is news each time, so repeats further apart than this are not a series.
const WIDEST_GAP_DAYS = 92;

const dayOfMonth = (date) => Number(date.slice(8));
const monthOf = (date) => date.slice(0, 7);

/** Which of its month's Mondays, say, a date is: 1 to 4, or `last` for a fifth, which most months lack. */
export const weekOfMonth = (date) => (dayOfMonth(date) > 28 ? 'last' : Math.ceil(dayOfMonth(date) / 7));

const isInWeek = (date, week) =>
  week === 'last' ? monthOf(addDays(date, 7)) !== monthOf(date) : weekOfMonth(date) === week;

const RULES = {
  weekly: { stepDays: 7, fits: () => true },
  monthly: { stepDays: 1, fits: (date, first) => dayOfMonth(date) === dayOfMonth(first) },
  monthly_weekday: { stepDays: 7, fits: (date, first) => isInWeek(date, weekOfMonth(first)) },
};

/** The `{ localStart, localEnd }` of each later date, without end. The venue's clock reads the same on all of them. */
export function* laterTimes({ localStart, localEnd }, repeats) {
  const { stepDays, fits } = RULES[repeats];
  const first = datePart(localStart);
  const extraDays = daysBetween(first, datePart(localEnd));
  for (let date = addDays(first, stepDays); ; date = addDays(date, stepDays))
    if (fits(date, first))
      yield {
        localStart: `${date}T${timePart(localStart)}`,
        localEnd: `${addDays(date, extraDays)}T${timePart(localEnd)}`,
      };
}

export const lastAllowedDate = (localStart) => addDays(datePart(localStart), SERIES_DAYS);

/** The later dates that start on or before `until`. */
export function repeatsUntil(first, repeats, until) {
  const times = [];
  for (const time of laterTimes(first, repeats)) {
    if (datePart(time.localStart) > until) break;
    times.push(time);
  }
  return times;
}

/** How a calendar's repeats on these dates are described: `weekly`, `monthly`, `other`, or null if they are no series. */
export function rhythmOf(dates) {
  const sorted = [...new Set(dates)].sort();
  const gapDays = Math.min(...sorted.slice(1).map((date, i) => daysBetween(sorted[i], date)));
  if (gapDays > WIDEST_GAP_DAYS) return null;
  if (gapDays === 7) return 'weekly';
  const isOncePerMonth = new Set(sorted.map(monthOf)).size === sorted.length;
  return gapDays >= 28 && gapDays <= 35 && isOncePerMonth ? 'monthly' : 'other';
}
