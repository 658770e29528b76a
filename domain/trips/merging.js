// How an edit is combined with what others did while it was on its way. An edit carries `seen`, the values that
// its author had in front of them, so a stored value that differs is one that the author has not seen.
import { LIMITS } from '../limits.js';
import { codePointCount } from '../text.js';
import { toInstant } from '../dates.js';
import { MEALS } from './days.js';
import { TYPE_OF_FIELD } from './stops.js';

const RULES = {
  title: { between: ' / ', max: LIMITS.stopTitle },
  activity: { between: ' / ', max: LIMITS.activity },
  note: { between: '\n\n', max: LIMITS.note },
  bookingRef: { between: ' / ', max: LIMITS.bookingDetail },
  serviceNumber: { between: ' / ', max: LIMITS.bookingDetail },
  seat: { between: ' / ', max: LIMITS.bookingDetail },
  // Two of these joined could not be dialled or opened.
  phone: {},
  link: {},
};

/** The fields of a stop, day or trip that hold someone's own words, which a conflict must never lose. */
export const TEXT_FIELDS = Object.keys(RULES);

/** True when `part` is the whole text or one of the texts that were joined to make it. */
export function holdsText(field, whole, part) {
  const { between } = RULES[field];
  if (!part || part === whole) return true;
  return Boolean(whole && between) && (between + whole + between).includes(between + part + between);
}

/** One text that holds both, or null when the field cannot take that. */
export function bothTexts(field, first, second) {
  if (holdsText(field, first, second)) return first;
  if (!RULES[field].between) return null;
  const joined = holdsText(field, second, first) ? second : first + RULES[field].between + second;
  return codePointCount(joined) <= RULES[field].max ? joined : null;
}

const VENUE_FIELDS = ['placeId', 'truckStopId', 'lat', 'lng', 'address'];

// The one object among the values is an arrival. A phone's copy also has its `timeZone`, which is not stored.
const comparable = (value) => JSON.stringify(value ?? null, ['title', 'lat', 'lng', 'date', 'time']);

const sameValue = (a, b) => comparable(a) === comparable(b);

/** The stored fields that must be as the author saw them for their change of `field` to still make sense. */
function fieldsBehind(field, changes) {
  if (VENUE_FIELDS.includes(field)) return VENUE_FIELDS;
  // The name that came with one venue must not end up on another.
  if (field === 'title' && VENUE_FIELDS.some((name) => name in changes)) return ['title', ...VENUE_FIELDS];
  // Making a note private is always safe. Making it public was a decision about the text that was there.
  if (field === 'notePrivate') return changes.notePrivate && !('note' in changes) ? [] : ['note'];
  if (field in TYPE_OF_FIELD) return [field, 'type'];
  // A change of type empties these texts.
  if (field === 'type') return ['type', 'serviceNumber', 'seat'];
  // Positions shift whenever a neighbour moves, so only the day tells whether someone moved this stop.
  if (field === 'orderIndex') return ['dayId'];
  // Meals are combined one by one, in `withMealsSwitched`.
  return field === 'selfCatered' ? [] : [field];
}

export const pick = (record, fields) =>
  Object.fromEntries(fields.filter((field) => field in record).map((field) => [field, record[field]]));

// A stop that an earlier release cached lacks these, which means that its reader saw them empty.
const NEWER_TEXTS = { bookingRef: null, serviceNumber: null, seat: null, phone: null };

/** The `seen` to send with these changes of a record. */
export const seenFor = (record, changes) =>
  pick(
    { ...NEWER_TEXTS, ...record },
    Object.keys(changes)
      .flatMap((field) => [field, ...fieldsBehind(field, changes)])
      .filter((field) => field !== 'orderIndex'),
  );

/** The `seen` to send when a record is removed. */
export const textsOf = (record) => pick({ ...NEWER_TEXTS, ...record }, TEXT_FIELDS);

export const unseenFields = (stored, seen) =>
  Object.keys(seen).filter((field) => field in stored && !sameValue(stored[field], seen[field]));

/** Whether these changes would make public a private text that their author has not read, however late they were made. */
export const sharesUnreadNote = (stored, changes, seen = {}) =>
  changes.notePrivate === false &&
  !('note' in changes) &&
  stored.notePrivate &&
  unseenFields(stored, seen).includes('note');

/** Splits a stale edit into the changes that can still land and those that lose to someone's later change. */
export function splitStaleEdit(stored, changes, unseen) {
  const differs = (field) => field in changes && !sameValue(stored[field], changes[field]);
  const clashes = (field) => unseen.includes(field) && (differs(field) || !(field in changes));
  const fields = Object.keys(changes);
  const loses = (field) => fieldsBehind(field, changes).some(clashes);
  const landing = fields.filter((field) => !loses(field));
  return {
    // Two people may well make the same change, which leaves nothing to do.
    landing: landing.some(differs) ? pick(changes, landing) : {},
    losing: pick(changes, fields.filter(loses).filter(differs)),
  };
}

/** The text fields in which `kept` leaves out something that `lost` says. */
export const collidingFields = (kept, lost) =>
  TEXT_FIELDS.filter((field) => field in kept && !holdsText(field, kept[field], lost[field]));

/** The stored self-catered meals, with only those switched that the author marked or unmarked. */
export function withMealsSwitched(stored, seen, wanted) {
  const isSwitched = (meal) => seen.includes(meal) !== wanted.includes(meal);
  return MEALS.filter((meal) => (isSwitched(meal) ? wanted : stored).includes(meal));
}

/** A day's changes as they apply to the day as it now stands. */
export const dayEdits = (day, changes, seen) =>
  changes.selfCatered && seen?.selfCatered
    ? { ...changes, selfCatered: withMealsSwitched(day.selfCatered, seen.selfCatered, changes.selfCatered) }
    : changes;

/**
 * Decides an edit against the stored version.
 * Returns the version to store, which always rises, or null when the edit is stale.
 * An edit with no base may send back the version that it saw as its `updatedAt`.
 */
export function nextVersion(storedAt, { updatedAt, baseUpdatedAt = updatedAt }, nowMs) {
  const stored = Date.parse(storedAt);
  const madeAt = updatedAt ? Math.min(Date.parse(updatedAt), nowMs) : nowMs;
  const sawCurrent = Boolean(baseUpdatedAt) && Date.parse(baseUpdatedAt) === stored;
  // Rising versions can run a few milliseconds ahead of the clock; an edit made right now still beats them.
  if (!sawCurrent && madeAt <= stored && madeAt < nowMs) return null;
  return toInstant(Math.max(madeAt, stored + 1));
}

/** For a trip's history: the `fields` that an edit alters, and the text that they held `before`, to restore. */
export function changeDetails(stored, changes) {
  const fields = Object.keys(changes).filter((field) => !sameValue(changes[field], stored[field]));
  const overwritten = TEXT_FIELDS.filter((field) => fields.includes(field) && stored[field]);
  return { fields, before: Object.fromEntries(overwritten.map((field) => [field, stored[field]])) };
}
