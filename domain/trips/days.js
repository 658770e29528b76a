import { datesOf } from '../dates.js';
import { stopsByDay } from './ordering.js';

export const MEALS = ['breakfast', 'lunch', 'dinner'];

export const newDay = ({ id, tripId, date }, { userId, at }) => ({
  id,
  tripId,
  date,
  note: '',
  notePrivate: true,
  selfCatered: [],
  cityId: null,
  updatedBy: userId,
  updatedAt: at,
});

export const dateOfDay = (trip, dayId) => trip.days.find(({ id }) => id === dayId)?.date;

const BETWEEN_NOTES = '\n\n';

/** Joins notes into one, which stays private if any part was. */
export function mergeNotes(days) {
  const written = days.filter((day) => day.note);
  return {
    note: written.map((day) => day.note).join(BETWEEN_NOTES),
    notePrivate: written.length === 0 || written.some((day) => day.notePrivate),
  };
}

// No words, since every member reads the same note and `withoutMovedNote` must find it again.
const labelled = ({ date, note }) => `(${date}) ${note}`;

/**
 * A day's note with that of a removed day added. A note from an earlier date says so, since "We land at 9" would
 * mislead on a later day.
 */
export const withMovedNote = (day, removed) =>
  mergeNotes([day, removed.note && removed.date < day.date ? { ...removed, note: labelled(removed) } : removed]);

/** A note without the part that came from a removed day, if that part is still as it was. */
export function withoutMovedNote(note, removed) {
  const padded = BETWEEN_NOTES + note + BETWEEN_NOTES;
  for (const part of removed.note ? [labelled(removed), removed.note] : []) {
    const at = padded.lastIndexOf(BETWEEN_NOTES + part + BETWEEN_NOTES);
    if (at === -1) continue;
    const rest = padded.slice(0, at) + padded.slice(at + BETWEEN_NOTES.length + part.length);
    return rest.slice(BETWEEN_NOTES.length, -BETWEEN_NOTES.length);
  }
  return note;
}

/** When days are cut from the start, the day that is now first must name the city that it had from them. */
function carriedCity(firstDay, daysCutFromStart) {
  const cityId = daysCutFromStart.findLast((day) => day.cityId)?.cityId;
  return cityId && !firstDay.cityId ? { dayId: firstDay.id, cityId } : null;
}

/**
 * What new dates do to a trip's days. With the same length, or no overlap, days keep their numbers;
 * otherwise they keep their dates. `slots` pairs each new date with the day that takes it, if any.
 * The counts take the stops and notes of removed days to go to the last slot.
 */
export function planDateChange({ days, stops }, range) {
  const dates = datesOf(range);
  const keepNumbers = dates.length === days.length || !days.some((day) => dates.includes(day.date));
  const slots = dates.map((date, i) => ({ date, day: keepNumbers ? days[i] : days.find((day) => day.date === date) }));
  const newDates = new Map(slots.filter((slot) => slot.day).map((slot) => [slot.day.id, slot.date]));
  const removedDays = days.filter((day) => !newDates.has(day.id));

  const grouped = stopsByDay(days, stops);
  const stopsOf = (someDays) => someDays.flatMap((day) => grouped.get(day.id));
  const redatedDays = days.filter((day) => (newDates.get(day.id) ?? dates.at(-1)) !== day.date);
  const daysCutFromStart = keepNumbers ? [] : removedDays.filter((day) => day.date < dates[0]);
  return {
    slots,
    removedDays,
    daysCutFromStart,
    carriedCity: carriedCity(slots[0].day, daysCutFromStart),
    redatedNoteCount: redatedDays.filter((day) => day.note).length,
    displacedStops: stopsOf(removedDays),
    redatedStopCount: stopsOf(redatedDays).length,
  };
}
