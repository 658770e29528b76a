import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../../../domain/dates.js';
import { packHours } from '../../../domain/openingHours.js';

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

// These need the place's own sky or school, and the library would guess.
const NOT_BY_THE_CLOCK = /\b(sunrise|sunset|dawn|dusk|SH)\b/;

const parsed = new LRUCache({
  max: 400,
  memoMethod: (key) => new OpeningHours(key.slice(2), { address: { country_code: key.slice(0, 2), state: '' } }),
});

function spansOfDay(schedule, dayMs) {
  const clock = (moment) => (moment.getTime() === dayMs + DAY_MS ? '24:00' : moment.toISOString().slice(11, 16));
  return schedule
    .getOpenIntervals(new Date(dayMs), new Date(dayMs + DAY_MS))
    .map(([opens, closes, unsure]) => [clock(opens), clock(closes), ...(unsure ? [true] : [])]);
}

function readHours(text, { from, dayCount, countryCode }) {
  if (NOT_BY_THE_CLOCK.test(text)) return null;
  try {
    const schedule = parsed.memo((countryCode ?? 'zz').toLowerCase() + text);
    const spansByDay = Array.from({ length: dayCount }, (_, i) => spansOfDay(schedule, Date.parse(from) + i * DAY_MS));
    return packHours(from, spansByDay);
  } catch {
    // Malformed, or about public holidays that the library does not have for this country.
    return null;
  }
}

export default ({ texts, ...range }) => texts.map((text) => readHours(text, range));
