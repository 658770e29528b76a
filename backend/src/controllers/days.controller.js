import { MEALS, mergeNotes, withoutMergedNote } from '../../../domain/days.js';
import { nextVersion } from '../../../domain/lastWriteWins.js';
import { LIMITS } from '../../../domain/limits.js';
import { codePointCount } from '../../../domain/text.js';
import { limitReached, staleWrite } from '../http/errors.js';
import { recordChange } from '../models/changes.js';
import { findDay, findLandingDay, updateDay } from '../models/days.js';
import { changeDetails } from '../services/changeDetails.js';

/**
 * A note written for a day that has since been removed joins the last day's. It takes the place of that day's
 * earlier text only if it repeats it or has the same author.
 */
function joinedNote(lastDay, removed, { note = '', notePrivate }, userId) {
  const supersedes = note && (note.includes(removed.note) || removed.updatedBy === userId);
  const rest = supersedes ? { ...lastDay, note: withoutMergedNote(lastDay.note, removed.note) } : lastDay;
  const joined = mergeNotes([rest, { note, notePrivate: notePrivate ?? true }]);
  if (note && codePointCount(joined.note) > LIMITS.note) {
    throw limitReached(
      `That day was removed, and its note does not fit in the last day’s: a note holds at most ${LIMITS.note.toLocaleString('en')} characters.`,
    );
  }
  // The removed day's old note is already part of the last day's, so making it private covers the whole.
  return notePrivate ? { ...joined, notePrivate } : joined;
}

/** Only the meals that this edit marks or unmarks carry over. */
function joinedMeals(lastDay, removed, selfCatered) {
  const isSwitched = (meal) => removed.selfCatered.includes(meal) !== selfCatered.includes(meal);
  return MEALS.filter((meal) => (isSwitched(meal) ? selfCatered : lastDay.selfCatered).includes(meal));
}

/** The removed day goes on recording its own note and meals, so that the next edit for it can tell what it changes. */
async function redirectedChanges({ db, user, params }, lastDay, given) {
  const { selfCatered, ...noteFields } = given;
  const removed = await findDay(db, lastDay.tripId, params.id);
  if (given.note) await updateDay(db, removed.id, { note: given.note, updatedBy: user.id });
  if (selfCatered) await updateDay(db, removed.id, { selfCatered });
  return {
    ...(Object.keys(noteFields).length > 0 && joinedNote(lastDay, removed, noteFields, user.id)),
    ...(selfCatered && { selfCatered: joinedMeals(lastDay, removed, selfCatered) }),
  };
}

export async function update(context) {
  const { db, trip, user, params, body, now } = context;
  const { updatedAt, baseUpdatedAt, ...given } = body;
  const day = await findLandingDay(db, trip.id, params.id);

  const redirected = day.id !== params.id;
  const changes = redirected ? await redirectedChanges(context, day, given) : given;
  const version = nextVersion(day.updatedAt, redirected ? {} : { updatedAt, baseUpdatedAt }, now);
  if (!version) throw staleWrite(day);

  const edits = { ...changes, updatedBy: user.id, updatedAt: version };
  await updateDay(db, day.id, edits);
  await recordChange(context, 'day_changed', day.id, {
    date: day.date,
    ...changeDetails(day, changes),
  });
  return { ...day, ...edits };
}
