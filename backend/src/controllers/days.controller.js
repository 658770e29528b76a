import { withMovedNote, withoutMovedNote } from '../../../domain/trips/days.js';
import { nextVersion } from '../../../domain/trips/lastWriteWins.js';
import { LIMITS } from '../../../domain/limits.js';
import { codePointCount } from '../../../domain/text.js';
import { dayEdits, withMealsSwitched } from '../../../domain/trips/merging.js';
import { limitReached, staleWrite } from '../http/errors.js';
import { recordChange } from '../models/changes.js';
import { findDay, findLandingDay, updateDay } from '../models/days.js';
import { changeDetails } from '../services/trips/changeDetails.js';
import { decideEdit } from '../services/trips/collisions.js';

/**
 * A note written for a day that has since been removed joins that of the day where its stops went. It takes the
 * place of the removed day's earlier text only if it repeats it or its author had read it.
 */
function joinedNote(day, removed, { note = '', notePrivate }, hasRead) {
  const supersedes = note && (note.includes(removed.note) || hasRead);
  const rest = supersedes ? { ...day, note: withoutMovedNote(day.note, removed) } : day;
  const joined = withMovedNote(rest, { ...removed, note, notePrivate: notePrivate ?? true });
  if (note && codePointCount(joined.note) > LIMITS.note) {
    throw limitReached(
      `That day was removed, and its note does not fit in the day that took its stops: a note holds at most ${LIMITS.note.toLocaleString('en')} characters.`,
    );
  }
  // The removed day's old note is already part of this one, so making it private covers the whole.
  return notePrivate ? { ...joined, notePrivate } : joined;
}

/** The removed day goes on recording its own note and meals, for the next edit of it and for Undo. */
async function redirectedEdit({ db, user, params, now }, day, given, seen) {
  const { selfCatered, ...noteFields } = given;
  const removed = await findDay(db, day.tripId, params.id);
  const hasRead = seen?.note === undefined ? removed.updatedBy === user.id : seen.note === removed.note;
  if (given.note) await updateDay(db, removed.id, { note: given.note, updatedBy: user.id });
  if (given.notePrivate) await updateDay(db, removed.id, { notePrivate: true });
  if (selfCatered) await updateDay(db, removed.id, dayEdits(removed, { selfCatered }, seen));
  const mealsBefore = seen?.selfCatered ?? removed.selfCatered;
  const changes = {
    ...(Object.keys(noteFields).length > 0 && joinedNote(day, removed, noteFields, hasRead)),
    ...(selfCatered && { selfCatered: withMealsSwitched(day.selfCatered, mealsBefore, selfCatered) }),
  };
  return { changes, version: nextVersion(day.updatedAt, {}, now), joined: [] };
}

export async function update(context) {
  const { db, trip, user, params, body } = context;
  const { updatedAt, baseUpdatedAt, seen, merge, ...given } = body;
  const day = await findLandingDay(db, trip.id, params.id);

  const decided =
    day.id === params.id
      ? await decideEdit(context, day, dayEdits(day, given, seen), { updatedAt, baseUpdatedAt, seen, merge })
      : await redirectedEdit(context, day, given, seen);
  if (!decided) throw staleWrite(day);
  const { changes, version, outcome, joined } = decided;
  if (Object.keys(changes).length === 0) return { ...day, ...outcome };

  const edits = { ...changes, updatedBy: user.id, updatedAt: version };
  await updateDay(db, day.id, edits);
  await recordChange(context, 'day_changed', day.id, {
    date: day.date,
    version,
    joined,
    ...changeDetails(day, changes),
  });
  return { ...day, ...edits, ...outcome };
}
