// Listed hours as the server hands them over, worked out for a range of dates so that a phone needs no parser:
// `{ from, to, week, exceptions }`. `week[n]` has the spans of every seventh day from `from` + n, and `exceptions`
// those of dates that differ. A span is `[opens, closes]` in HH:mm, cut at midnight. A third item is `true` if
// the listing is unsure of it, or 'unclear' if the listing contradicts itself.
import { addDays, daysBetween } from '../dates.js';

/** `spansByDay` has one list of spans for each date from `from`. */
export function packHours(from, spansByDay) {
  const week = spansByDay.slice(0, 7);
  const exceptions = {};
  spansByDay.forEach((spans, i) => {
    if (JSON.stringify(spans) !== JSON.stringify(week[i % 7])) exceptions[addDays(from, i)] = spans;
  });
  return { from, to: addDays(from, spansByDay.length - 1), week, exceptions };
}

/** Null when the hours of that date are unknown. */
export function spansOn(hours, date) {
  if (!hours || date < hours.from || date > hours.to) return null;
  return hours.exceptions[date] ?? hours.week[daysBetween(hours.from, date) % 7];
}

const isSmallHours = (span) => span?.[0] === '00:00' && span[1] <= '06:00';

/** open, closed, unclear or unknown. With no time, whether it opens at all that day. */
export function hoursState(hours, date, time) {
  const spans = spansOn(hours, date);
  if (!spans) return 'unknown';
  const matching = spans.filter((span) => (time ? span[0] <= time && time < span[1] : !isSmallHours(span)));
  if (matching.length === 0) return 'closed';
  if (matching.some(([, , doubt]) => !doubt)) return 'open';
  return matching.some(([, , doubt]) => doubt === 'unclear') ? 'unclear' : 'unknown';
}

/** A date's spans as a sign on the door gives them: a late night belongs to the evening that it began on. */
export function spansAsPosted(hours, date, time) {
  const spans = spansOn(hours, date);
  const [nextMorning] = spansOn(hours, addDays(date, 1)) ?? [];
  return spans
    .filter(([, , doubt]) => doubt !== 'unclear')
    .filter((span) => !isSmallHours(span) || spans.length === 1 || time < span[1])
    .map(([opens, closes, ...unsure]) => {
      const runsLate = opens !== '00:00' && closes === '24:00' && isSmallHours(nextMorning) && !nextMorning[2];
      return [opens, runsLate ? nextMorning[1] : closes, ...unsure];
    });
}
