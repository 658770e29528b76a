import { LIMITS } from './limits.js';
import { codePointCount } from './text.js';

const RULES = {
  title: { between: ' / ', max: LIMITS.stopTitle },
  activity: { between: ' / ', max: LIMITS.activity },
  note: { between: '\n\n', max: LIMITS.note },
};

/** The fields of a stop, day or trip that hold someone's own words, which a conflict must never lose. */
export const TEXT_FIELDS = Object.keys(RULES);

/** True when `part` is the whole text or one of the texts that were joined to make it. */
export function holdsText(field, whole, part) {
  const { between } = RULES[field];
  return !part || (between + whole + between).includes(between + part + between);
}

/** One text that holds both, or null when it would be too long for the field. */
export function bothTexts(field, first, second) {
  if (holdsText(field, first, second)) return first;
  const joined = holdsText(field, second, first) ? second : first + RULES[field].between + second;
  return codePointCount(joined) <= RULES[field].max ? joined : null;
}
