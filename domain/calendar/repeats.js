import ICAL from 'ical.js';
import { DAY_MS, HOUR_MS } from '../dates.js';
import { datePart, msToLocalTime, localTimeToMs } from '../localTime.js';
import { CalendarError, dayNamedBy, momentOf, parseTime, toIcalTime } from './times.js';
import { tooMuchWork } from './workLimit.js';
import { message } from '../messages.js';

const MAX_INTERVAL = 1000;
const PERIOD_MS = { HOURLY: HOUR_MS, DAILY: DAY_MS, WEEKLY: 7 * DAY_MS };
const PERIOD_MONTHS = { MONTHLY: 1, YEARLY: 12 };
// To find weekdays, ical.js looks at every day of the month or year. These are steps of workLimit.js.
const stepsForMonths = ({ parts }, months) => (parts.BYDAY ? 30 * months : 1);

const monthsOf = (localTime) => Number(localTime.slice(0, 4)) * 12 + Number(localTime.slice(5, 7)) - 1;

/** The same day and time in a later month, or null when that month has no such day. */
function monthsLater(localTime, months) {
  const date = new Date(localTimeToMs(localTime));
  date.setUTCMonth(date.getUTCMonth() + months);
  const later = msToLocalTime(date.getTime());
  return later.slice(8) === localTime.slice(8) ? later : null;
}

/** With no COUNT to keep, whole periods before the range can be skipped. */
function firstWorthWalking({ localTime }, { freq, interval, count }, fromMs) {
  if (count) return localTime;
  if (PERIOD_MS[freq]) {
    const stepMs = PERIOD_MS[freq] * interval;
    return msToLocalTime(
      localTimeToMs(localTime) + Math.max(0, Math.floor((fromMs - localTimeToMs(localTime)) / stepMs) - 1) * stepMs,
    );
  }
  const step = PERIOD_MONTHS[freq] * interval;
  for (
    let skipped = Math.floor((monthsOf(msToLocalTime(fromMs)) - monthsOf(localTime)) / step) - 1;
    skipped > 0;
    skipped -= 1
  ) {
    const later = monthsLater(localTime, skipped * step);
    if (later) return later;
  }
  return localTime;
}

function isPast(until, time) {
  if (until.allDay || time.allDay) return datePart(time.localTime) > dayNamedBy(until);
  return until.toMoment && time.toMoment ? momentOf(time) > momentOf(until) : time.localTime > until.localTime;
}

// ical.js searches for ever, inside one call, for a day such as February 30th. Its constructor already searches, so
// `spend` comes with the rule.
class BoundedIterator extends ICAL.RecurIterator {
  check_contracting_rules() {
    this.rule.spend();
    return super.check_contracting_rules();
  }
  increment_month() {
    this.rule.spend(stepsForMonths(this.rule, 1));
    return super.increment_month();
  }
  expand_year_days(year) {
    this.rule.spend(stepsForMonths(this.rule, this.rule.parts.BYMONTH?.length ?? 12));
    return super.expand_year_days(year);
  }
}

/** For these rare rules ical.js gives dates that the event is not on. */
function isMisread({ freq, interval, parts }) {
  const { BYWEEKNO, BYSETPOS, BYDAY, BYMONTH = [], BYMONTHDAY = [], BYHOUR = [] } = parts;
  const isInOneMonth = freq === 'MONTHLY' || (freq === 'YEARLY' && BYMONTH.length === 1);
  if (BYWEEKNO || (BYSETPOS && !(isInOneMonth && BYDAY))) return true;
  if (freq === 'MONTHLY') return interval > 1 && BYMONTH.length > 0;
  const countsFromMonthEnd = BYMONTHDAY.some((day) => day < 0) && !isInOneMonth;
  const isInEveryMonth = BYMONTHDAY.length > 0 && BYMONTH.length === 0;
  return (
    freq === 'YEARLY' &&
    (countsFromMonthEnd || isInEveryMonth || BYHOUR.length > 1 || BYDAY?.some((day) => /\d\d/.test(day)))
  );
}

/** ical.js turns a yearly February 29th into March 1st, where the standard leaves that year out. */
const spillsOver = ({ freq, parts }, start, next) =>
  freq === 'YEARLY' &&
  !parts.BYDAY &&
  !parts.BYMONTHDAY &&
  !parts.BYYEARDAY &&
  next.day !== Number(start.localTime.slice(8, 10));

/** The starts that a rule gives from `fromMs` to `toMs`. */
export function walkRule(given, start, { fromMs, toMs }, spend) {
  const until = given.until && parseTime(given.until.toString());
  if (localTimeToMs(start.localTime) > toMs || (until && localTimeToMs(until.localTime) + 2 * DAY_MS < fromMs))
    return [];
  if (!(PERIOD_MS[given.freq] || PERIOD_MONTHS[given.freq]) || given.interval > MAX_INTERVAL) throw tooMuchWork();
  if (isMisread(given)) throw new CalendarError(message('calendar.unknownRule'));

  // The rule is walked on the event's own clock, so that 09:00 stays 09:00 when summer time begins.
  const rule = Object.assign(given.clone(), { until: toIcalTime(msToLocalTime(toMs)), spend });
  const iterator = new BoundedIterator({ rule, dtstart: toIcalTime(firstWorthWalking(start, rule, fromMs)) });
  const starts = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    const localMs = next.toUnixTime() * 1000;
    if (localMs < fromMs || spillsOver(given, start, next)) continue;
    const time = { ...start, localTime: msToLocalTime(localMs) };
    if (until && isPast(until, time)) break;
    starts.push(time);
  }
  return starts;
}
