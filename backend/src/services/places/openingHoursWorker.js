import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../../../../domain/dates.js';
import { packHours } from '../../../../domain/places/openingHours.js';
import { splitAtMidnight, withSmallHours } from './lateHours.js';
import { unclearMarker, withTimelessRulesUnknown } from './unclearHours.js';
import { plainWeek } from './weeklyHours.js';

// opening_hours counts in the process's own zone, where summer time skips or repeats an hour. Listed hours are
// wall-clock text, so in this thread local time is UTC.
class UtcDate extends Date {
  constructor(...fields) {
    super(...(fields.length > 1 ? [Date.UTC(...fields)] : fields));
  }
  getTimezoneOffset() {
    return 0;
  }
}
for (const field of ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes', 'Seconds', 'Milliseconds']) {
  UtcDate.prototype[`get${field}`] = Date.prototype[`getUTC${field}`];
  UtcDate.prototype[`set${field}`] = Date.prototype[`setUTC${field}`];
}
globalThis.Date = UtcDate;

const { default: OpeningHours } = await import('opening_hours');

// These depend on local sunrise or school holidays, which the library would only guess.
const NOT_BY_THE_CLOCK = /\b(sunrise|sunset|dawn|dusk|SH)\b/;

const NAMES_HOURS = /\d|^(closed|off)$/;

// The United Kingdom's holidays are only defined nation by nation.
const STATES = { gb: 'England' };

const parse = (text, country) =>
  new OpeningHours(text, { address: { country_code: country, state: STATES[country] ?? '' } });

// The library prints each failure before it throws it.
console.error = () => {};

const hasHolidays = new LRUCache({
  max: 300,
  memoMethod(country) {
    try {
      return typeof parse('PH', country).getState() === 'boolean';
    } catch {
      return false;
    }
  },
});

/** Where holidays are not known, the ordinary week still is. */
const withoutHolidays = (text) =>
  text.replace(/(?<=Mo|Tu|We|Th|Fr|Sa|Su),\s*PH\b|\bPH\s*,/g, '').replace(/(^|[;,])\s*PH\b[^;]*/g, '');

const parsed = new LRUCache({
  max: 400,
  memoMethod: (_key, _stale, { context: { text, country } }) =>
    parse(hasHolidays.memo(country) ? text : withoutHolidays(text), country),
});

function spansOfDay(schedule, dayMs) {
  const clock = (moment) => (moment.getTime() === dayMs + DAY_MS ? '24:00' : moment.toISOString().slice(11, 16));
  return schedule
    .getOpenIntervals(new Date(dayMs), new Date(dayMs + DAY_MS))
    .map(([opens, closes, unsure]) => [clock(opens), clock(closes), ...(unsure ? [true] : [])]);
}

const weekdayOf = (dayMs) => new Date(dayMs).getUTCDay();

/** A function that gives a listing's spans on the day that starts at `dayMs`. */
function readerOf(text, country) {
  const week = plainWeek(text);
  if (week) return (dayMs) => week[weekdayOf(dayMs)];
  const schedule = parsed.memo(country + text, { context: { text, country } });
  return (dayMs) => spansOfDay(schedule, dayMs);
}

function readHours(text, { from, dayCount, countryCode }) {
  if (NOT_BY_THE_CLOCK.test(text) || !NAMES_HOURS.test(text)) return null;
  try {
    const country = (countryCode ?? 'ZZ').toLowerCase();
    const { untilMidnight, afterMidnight } = splitAtMidnight(withTimelessRulesUnknown(text));
    const spansOn = readerOf(untilMidnight, country);
    const smallHoursAfter = afterMidnight ? readerOf(afterMidnight, country) : () => [];
    const markUnclear = unclearMarker(untilMidnight);
    const spansByDay = Array.from({ length: dayCount }, (_, day) => {
      const dayMs = Date.parse(from) + day * DAY_MS;
      return withSmallHours(markUnclear(spansOn(dayMs), weekdayOf(dayMs)), smallHoursAfter(dayMs - DAY_MS));
    });
    return packHours(from, spansByDay);
  } catch {
    // Mappers' typing mistakes are common, and are shown as "hours unknown".
    return null;
  }
}

export default ({ texts, ...range }) => texts.map((text) => readHours(text, range));
