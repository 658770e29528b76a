import { mergeNotes } from '../../../domain/days.js';
import { nextVersion } from '../../../domain/lastWriteWins.js';
import { staleWrite } from '../http/errors.js';
import { recordChange } from '../models/changes.js';
import { findLandingDay, updateDay } from '../models/days.js';
import { overwrittenText } from '../services/overwrittenText.js';

export async function update(context) {
  const { db, trip, user, params, body, now } = context;
  const { updatedAt, baseUpdatedAt, ...given } = body;
  const day = await findLandingDay(db, trip.id, params.id);

  // A note written for a day that has since been removed joins the last day's, and replaces nothing.
  const redirected = day.id !== params.id;
  const changes = redirected ? mergeNotes([day, { notePrivate: true, ...given }]) : given;
  const version = nextVersion(day.updatedAt, redirected ? {} : { updatedAt, baseUpdatedAt }, now);
  if (!version) throw staleWrite(day);

  const edits = { ...changes, updatedBy: user.id, updatedAt: version };
  await updateDay(db, day.id, edits);
  await recordChange(context, 'day_changed', day.id, {
    date: day.date,
    fields: Object.keys(changes),
    before: overwrittenText(day, changes),
  });
  return { ...day, ...edits };
}
