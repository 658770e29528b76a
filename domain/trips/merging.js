// How an edit is combined with what others did while it was on its way. An edit carries `seen`, the values that
// its author had in front of them, so any other stored value is news to that author.
import { MEALS } from './days.js';
import { holdsText, TEXT_FIELDS } from '../typedText.js';

const VENUE_FIELDS = ['placeId', 'truckStopId', 'lat', 'lng', 'address'];

export const sameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The stored fields that must be as the author saw them for their change of `field` to still make sense. */
function fieldsBehind(field, changes) {
  if (VENUE_FIELDS.includes(field)) return VENUE_FIELDS;
  // The name that came with one venue must not end up on another.
  if (field === 'title' && VENUE_FIELDS.some((name) => name in changes)) return ['title', ...VENUE_FIELDS];
  // Making a note private is always safe. Making it public was a decision about the text that was there.
  if (field === 'notePrivate') return changes.notePrivate && !('note' in changes) ? [] : ['note'];
  // Positions shift whenever a neighbour moves, so only the day tells whether someone moved this stop.
  if (field === 'orderIndex') return ['dayId'];
  // Meals are combined one by one, in `withMealsSwitched`.
  return field === 'selfCatered' ? [] : [field];
}

const pick = (record, fields) =>
  Object.fromEntries(fields.filter((field) => field in record).map((field) => [field, record[field]]));

/** The `seen` to send with these changes of a record. */
export const seenFor = (record, changes) =>
  pick(
    record,
    Object.keys(changes)
      .flatMap((field) => [field, ...fieldsBehind(field, changes)])
      .filter((field) => field !== 'orderIndex'),
  );

/** The `seen` to send when a record is removed. */
export const textsOf = (record) => pick(record, TEXT_FIELDS);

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
