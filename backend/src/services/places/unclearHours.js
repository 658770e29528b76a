// By the letter of the format, a later rule replaces an earlier one for the days that they share. Mappers often mean
// both, as in "Su-Fr 12:00-15:30; Mo-Sa 19:00-22:00". Where the two readings differ, the hours are unclear.
import { weeklyRule } from './weeklyHours.js';

/** The parts of `spans` that none of `others` covers. */
const without = (spans, others) =>
  others.reduce(
    (left, [from, to]) =>
      left.flatMap(([opens, closes, ...rest]) =>
        [
          [opens, closes < from ? closes : from, ...rest],
          [opens > to ? opens : to, closes, ...rest],
        ].filter(([start, end]) => start < end),
      ),
    spans,
  );

const overlap = (a, b) => a.some(([opens, closes]) => b.some(([from, to]) => opens < to && from < closes));

const isNarrower = (rule, other) => rule.size < other.size && [...rule.keys()].every((weekday) => other.has(weekday));

function disputedSpans(earlier, later, weekday) {
  const [first, second] = [earlier.get(weekday), later.get(weekday)];
  // "Mo-Su 12:00-22:00; Su 12:00-15:00" and "Mo-Su 12:00-22:00; Su off" are ordinary exceptions.
  if (isNarrower(later, earlier) && (second.length === 0 || overlap(first, second))) return [];
  // In "Su off; Mo-Su 12:00-22:00" the exception was written first, so the hours that it rules out are in doubt too.
  const wasException = first.length === 0 || (isNarrower(earlier, later) && overlap(first, second));
  return [...without(first, second), ...(wasException ? without(second, first) : [])];
}

/** For a listing with no range past midnight, a function that marks the unclear parts of one weekday's spans. */
export function unclearMarker(text) {
  const rules = text.split(';').map(weeklyRule).filter(Boolean);
  const weeks = Array.from({ length: 7 }, (_, weekday) => {
    const ofDay = rules.filter((rule) => rule.has(weekday));
    const last = ofDay.at(-1);
    const disputed = ofDay.slice(0, -1).flatMap((earlier) => disputedSpans(earlier, last, weekday));
    return {
      usual: last?.get(weekday),
      disputed: disputed.flatMap((span, i) => without([span], disputed.slice(0, i))),
    };
  });

  return (spans, weekday) => {
    const { usual, disputed } = weeks[weekday];
    // On a holiday or a date with a rule of its own, that rule decides.
    if (disputed.length === 0 || without(spans, usual).length + without(usual, spans).length > 0) return spans;
    const marked = [...without(spans, disputed), ...disputed.map((span) => [...span, 'unclear'])];
    return marked.sort(([a], [b]) => (a < b ? -1 : 1));
  };
}

/** The library reads a rule that names days and no times, such as "Mo-Sa", as open around the clock. */
export const withTimelessRulesUnknown = (text) =>
  text
    .split(';')
    .map((rule) =>
      /\d|"|\b(off|closed|unknown)\b|^\s*$/i.test(rule) ? rule : `${rule.replace(/\bopen\b/, '')} unknown`,
    )
    .join(';');
