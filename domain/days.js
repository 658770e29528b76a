import { datesOf } from './dates.js';
import { stopsByDay } from './ordering.js';

export const MEALS = ['breakfast', 'lunch', 'dinner'];

export const newDay = ({ id, tripId, date }, { userId, at }) => ({
  id,
  tripId,
  date,
  note: '',
  notePrivate: true,
  selfCatered: [],
  updatedBy: userId,
  updatedAt: at,
});

const BETWEEN_NOTES = '\n\n';

/** Joins notes into one, which stays private if any part was. */
export function mergeNotes(days) {
  const written = days.filter((day) => day.note);
  return {
    note: written.map((day) => day.note).join(BETWEEN_NOTES),
    notePrivate: written.length === 0 || written.some((day) => day.notePrivate),
  };
}

/** A merged note without its last part, if that is still `note`. */
export function withoutMergedNote(merged, note) {
  if (merged === note) return '';
  return note && merged.endsWith(BETWEEN_NOTES + note) ? merged.slice(0, -(BETWEEN_NOTES + note).length) : merged;
}

/**
 * What new dates do to a trip's days. With the same length, or no overlap, days keep their numbers;
 * otherwise they keep their dates. `slots` pairs each new date with the day that takes it, if any.
 * The stops of removed days go to the last slot.
 */
export function planDateChange({ days, stops }, range) {
  const dates = datesOf(range);
  const keepNumbers = dates.length === days.length || !days.some((day) => dates.includes(day.date));
  const slots = dates.map((date, i) => ({ date, day: keepNumbers ? days[i] : days.find((day) => day.date === date) }));
  const newDates = new Map(slots.filter((slot) => slot.day).map((slot) => [slot.day.id, slot.date]));
  const removedDays = days.filter((day) => !newDates.has(day.id));

  const grouped = stopsByDay(days, stops);
  const stopsOf = (someDays) => someDays.flatMap((day) => grouped.get(day.id));
  return {
    slots,
    removedDays,
    displacedStops: stopsOf(removedDays),
    redatedStopCount: stopsOf(days.filter((day) => (newDates.get(day.id) ?? dates.at(-1)) !== day.date)).length,
  };
}
