import { MEALS, mergeNotes } from '../../../domain/days.js';
import { nextVersion } from '../../../domain/lastWriteWins.js';
import { LIMITS } from '../../../domain/limits.js';
import { codePointCount } from '../../../domain/text.js';
import { limitReached, staleWrite } from '../http/errors.js';
import { recordChange } from '../models/changes.js';
import { findDay, findLandingDay, updateDay } from '../models/days.js';
import { changeDetails } from '../services/changeDetails.js';

/** A note written for a day that has since been removed joins the last day's, and replaces nothing. */
function joinedNote(lastDay, { note = '', notePrivate }) {
  const joined = mergeNotes([lastDay, { note, notePrivate: notePrivate ?? true }]);
  if (note && codePointCount(joined.note) > LIMITS.note) {
    throw limitReached(
      `That day was removed, and its note does not fit in the last day’s: a note holds at most ${LIMITS.note.toLocaleString('en')} characters.`,
    );
  }
  // The removed day's old note is already part of the last day's, so making it private covers the whole.
  return notePrivate ? { ...joined, notePrivate } : joined;
}

/** Only the meals that this edit marks or unmarks carry over, so the removed day goes on recording its own. */
async function joinedMeals(db, lastDay, removedId, selfCatered) {
  const { selfCatered: before } = await findDay(db, lastDay.tripId, removedId);
  await updateDay(db, removedId, { selfCatered });
  const isSwitched = (meal) => before.includes(meal) !== selfCatered.includes(meal);
  return MEALS.filter((meal) => (isSwitched(meal) ? selfCatered : lastDay.selfCatered).includes(meal));
}

async function redirectedChanges(db, lastDay, removedId, { selfCatered, ...noteFields }) {
  return {
    ...(Object.keys(noteFields).length > 0 && joinedNote(lastDay, noteFields)),
    ...(selfCatered && { selfCatered: await joinedMeals(db, lastDay, removedId, selfCatered) }),
  };
}

export async function update(context) {
  const { db, trip, user, params, body, now } = context;
  const { updatedAt, baseUpdatedAt, ...given } = body;
  const day = await findLandingDay(db, trip.id, params.id);

  const redirected = day.id !== params.id;
  const changes = redirected ? await redirectedChanges(db, day, params.id, given) : given;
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
