// Listings that name only weekdays and times, as more than nine in ten do.
const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const DAY = '(?:Su|Mo|Tu|We|Th|Fr|Sa|PH)';
const RANGE = '\\d\\d?:\\d\\d *- *\\d\\d?:\\d\\d';
const RANGES = new RegExp(RANGE, 'g');
const DAYS_AND_HOURS = new RegExp(`(${DAY}(?: *[-,] *${DAY})*)? *(off|closed|${RANGE}(?: *, *${RANGE})*)`, 'g');

function weekdaysIn(text = 'Su-Sa') {
  return text.split(',').flatMap((part) => {
    const [first, last = first] = part.split('-').map((name) => WEEKDAYS.indexOf(name.trim()));
    return first === -1 ? [] : Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, i) => (first + i) % 7);
  });
}

/** A rule as a Map from weekday to spans, or null if it says more than weekdays and times. */
export function weeklyRule(text) {
  if (/[^\s,]/.test(text.replace(DAYS_AND_HOURS, ''))) return null;
  const rule = new Map();
  for (const [, days, hours] of text.matchAll(DAYS_AND_HOURS)) {
    // In "12:00-13:00 off", the word belongs to the times before it.
    if (!days && rule.size > 0) return null;
    const spans = (hours.match(RANGES) ?? [])
      .map((range) => range.split('-').map((time) => time.trim().padStart(5, '0')))
      .map(([opens, closes]) => [opens, closes === '00:00' ? '24:00' : closes]);
    for (const weekday of weekdaysIn(days)) rule.set(weekday, [...(rule.get(weekday) ?? []), ...spans]);
  }
  return rule;
}

const listOf = (item, separator = ', ?') => `${item}(?:${separator}${item})*`;

// Only what is written exactly by the format's rules, where there is one way to read it.
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const CLOCK = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const PLAIN_DAYS = listOf(`${WEEKDAY}(?:-${WEEKDAY})?`);
const PLAIN_TIMES = listOf(`${CLOCK}-(?:${CLOCK}|24:00)`);
const PLAIN_RULE = `(?:${PLAIN_DAYS} off|${listOf(`${PLAIN_DAYS} ${PLAIN_TIMES}`)})`;
const PLAIN_WEEK = new RegExp(`^(?:${PLAIN_TIMES}|${listOf(PLAIN_RULE, '; ?')})$`);

/** The spans in order, with those that touch or overlap made one. */
function joined(spans) {
  const whole = [];
  for (const [opens, closes] of spans.toSorted(([a], [b]) => (a < b ? -1 : 1))) {
    const last = whole.at(-1);
    if (!last || last[1] < opens) whole.push([opens, closes]);
    else if (last[1] < closes) last[1] = closes;
  }
  return whole;
}

/**
 * The spans of each weekday from Sunday, for a listing with no range past midnight. It is null for all but plainly
 * written weekly hours, and for those it gives what opening_hours.js works out far more slowly.
 */
export function plainWeek(text) {
  if (!PLAIN_WEEK.test(text)) return null;
  const week = WEEKDAYS.map(() => []);
  for (const rule of text.split(';'))
    // A rule replaces the hours of its days, but days that follow a comma only gain hours.
    for (const [i, part] of rule.split(/(?<=\d), ?(?=[A-Z])/).entries())
      for (const [weekday, spans] of weeklyRule(part)) week[weekday] = i === 0 ? spans : [...week[weekday], ...spans];
  return week.map(joined);
}
