import { z } from 'zod';
import { HOUR_MS, toInstant } from '../../../domain/dates.js';
import { LIMITS } from '../../../domain/limits.js';
import { dateRange } from '../../../domain/schemas/trips.js';
import { codePointCount } from '../../../domain/text.js';
import { withMovedNote, withoutMovedNote } from '../../../domain/trips/days.js';
import { changeDetails, dayEdits, nextVersion, pick, withMealsSwitched } from '../../../domain/trips/merging.js';
import { compareTripsOn } from '../../../domain/trips/today.js';
import { phrase } from '../../../domain/messages.js';
import { limitReached, parseInput, staleWrite } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { Serialized } from '../http/respond.js';
import { requireTripAction } from '../middleware/tripAccess.js';
import { changeKey, listChanges, recordChange } from '../models/changes.js';
import { deleteCollision } from '../models/collisions.js';
import { findDay, findLandingDay, updateDay } from '../models/days.js';
import { enqueueJob } from '../models/jobs.js';
import { deleteTrip, findTrip, listMemberships, updateTrip } from '../models/trips.js';
import { decideEdit } from '../services/trips/collisions.js';
import { askForStreets } from '../services/trips/coverage.js';
import { createTrip, destinationFields, requireCity } from '../services/trips/creation.js';
import { changeTripDates, undoDateChange } from '../services/trips/dates.js';
import { renderChanges } from '../views/tripChanges.view.js';
import { loadTripView, presentChange, presentDay, renderTrip, renderTripSummary } from '../views/trips.view.js';

const listKey = z.object({ id: z.string(), startDate: z.string(), endDate: z.string() });

// A trip is past once its last day has ended in every time zone.
const earliestDateOnEarth = (nowMs) => toInstant(nowMs - 12 * HOUR_MS).slice(0, 10);

export async function list({ server, db, user, query, now }) {
  const compare = compareTripsOn(earliestDateOnEarth(now));
  const after = readCursor(query.cursor, listKey);
  const memberships = (await listMemberships(db, { userId: user.id }))
    .filter((trip) => !after || compare(trip, after) > 0)
    .sort(compare);
  const { items, next } = toPage(memberships, query.limit, ({ id, startDate, endDate }) => ({
    id,
    startDate,
    endDate,
  }));
  const cards = [];
  for (const membership of items) cards.push((await renderTripSummary(server, membership)).json);
  return new Serialized(`{"items":[${cards.join()}],"next":${JSON.stringify(next)}}`);
}

export async function create(context) {
  const { id } = await createTrip(context, context.body);
  return loadTripView(context.db, id, 'owner');
}

export const show = ({ server, trip, query: { since } }) =>
  since === undefined ? renderTrip(server, trip) : renderChanges(server, trip, since);

// Any editor may change these, and they share the note's version.
const QUEUED_FIELDS = ['note', 'notePrivate', 'travelMode'];

/** Gives what the reply should say about how the edit fared. */
async function changeNote(context, stored, given, basis) {
  const { db, trip, user } = context;
  const { id, noteUpdatedAt: updatedAt, noteUpdatedBy: updatedBy } = stored;
  const decided = await decideEdit(context, { id, ...pick(stored, QUEUED_FIELDS), updatedAt, updatedBy }, given, basis);
  if (!decided) throw staleWrite({ ...(await loadTripView(db, trip.id, trip.role)), revision: trip.revision - 1 });
  const { changes, version, outcome } = decided;
  if (Object.keys(changes).length === 0) return outcome;
  await updateTrip(db, trip.id, { ...changes, noteUpdatedAt: version, noteUpdatedBy: user.id });
  const kind = 'note' in changes || 'notePrivate' in changes ? 'trip_note' : 'trip_changed';
  await recordChange(context, kind, trip.id, { version, ...changeDetails(stored, changes) });
  return outcome;
}

async function changeOutline(context, stored, { cityId, ...fields }, choices) {
  const { db, trip } = context;
  requireTripAction(trip, 'manage');
  const range = parseInput(dateRange, { ...stored, ...fields });
  if (range.startDate !== stored.startDate || range.endDate !== stored.endDate)
    await changeTripDates(context, stored, range, choices);

  // A destination that is typed anew loses the old city's id and position.
  const retyped = 'destinationCity' in fields && fields.destinationCity !== stored.destinationCity;
  const moved = retyped || (cityId !== undefined && cityId !== stored.cityId);
  const changes = { ...fields, ...(moved && destinationFields({ ...fields, cityId })) };
  if (Object.keys(changes).length > 0) await updateTrip(db, trip.id, changes);
  if (moved) await askForStreets(context, trip.id, { isNew: true });
  const recorded = { ...fields, ...(moved && pick(changes, ['destinationCity', 'cityId'])) };
  await recordChange(context, 'trip_changed', trip.id, changeDetails(stored, recorded));
}

export async function update(context) {
  const { db, trip, body } = context;
  const { updatedAt, baseUpdatedAt, seen, merge, confirm, moveTo, ...fields } = body;
  const noteChanges = pick(fields, QUEUED_FIELDS);
  const outline = Object.fromEntries(Object.entries(fields).filter(([name]) => !QUEUED_FIELDS.includes(name)));
  const stored = await findTrip(db, trip.id);
  if (Object.keys(outline).length > 0) await changeOutline(context, stored, outline, { confirm, moveTo });
  const outcome =
    Object.keys(noteChanges).length > 0 &&
    (await changeNote(context, stored, noteChanges, { updatedAt, baseUpdatedAt, seen, merge }));
  return { ...(await loadTripView(db, trip.id, trip.role)), ...outcome };
}

export async function undoDates(context) {
  const { db, trip } = context;
  const stored = await findTrip(db, trip.id);
  const changes = await undoDateChange(context, stored);
  await updateTrip(db, trip.id, changes);
  await recordChange(context, 'trip_changed', trip.id, changeDetails(stored, changes));
  return loadTripView(db, trip.id, trip.role);
}

export async function remove({ db, trip }) {
  await deleteTrip(db, trip.id);
  await enqueueJob(db, 'remove-trip-media', { tripId: trip.id });
}

/**
 * A note written for a day that has since been removed joins that of the day where its stops went. It takes the
 * place of the removed day's earlier text only if it repeats it or its author had read it.
 */
function joinedNote(day, removed, { note = '', notePrivate }, hasRead) {
  const supersedes = note && (note.includes(removed.note) || hasRead);
  const rest = supersedes ? { ...day, note: withoutMovedNote(day.note, removed) } : day;
  const joined = withMovedNote(rest, { ...removed, note, notePrivate: notePrivate ?? true });
  if (note && codePointCount(joined.note) > LIMITS.note) {
    throw limitReached(phrase('movedNoteTooLong', { max: LIMITS.note }));
  }
  // The removed day's old note is already part of this one, so making it private covers the whole.
  return notePrivate ? { ...joined, notePrivate } : joined;
}

/**
 * The removed day goes on recording its own note, meals and city, for the next edit of it and for Undo. Its city is
 * not passed on, since the day that took its stops may be spent somewhere else.
 */
async function redirectedEdit({ db, user, params, now }, day, given, seen) {
  const { selfCatered, cityId, ...noteFields } = given;
  const removed = await findDay(db, day.tripId, params.id);
  const hasRead = seen?.note === undefined ? removed.updatedBy === user.id : seen.note === removed.note;
  if (given.note) await updateDay(db, removed.id, { note: given.note, updatedBy: user.id });
  if (given.notePrivate) await updateDay(db, removed.id, { notePrivate: true });
  if (cityId !== undefined) await updateDay(db, removed.id, { cityId });
  if (selfCatered) await updateDay(db, removed.id, dayEdits(removed, { selfCatered }, seen));
  const mealsBefore = seen?.selfCatered ?? removed.selfCatered;
  const changes = {
    ...(Object.keys(noteFields).length > 0 && joinedNote(day, removed, noteFields, hasRead)),
    ...(selfCatered && { selfCatered: withMealsSwitched(day.selfCatered, mealsBefore, selfCatered) }),
  };
  return { changes, version: nextVersion(day.updatedAt, {}, now), joined: [] };
}

export async function editDay(context) {
  const { db, trip, user, params, body } = context;
  const { updatedAt, baseUpdatedAt, seen, merge, ...given } = body;
  if (given.cityId) requireCity(given.cityId);
  const day = await findLandingDay(db, trip.id, params.id);

  const decided =
    day.id === params.id
      ? await decideEdit(context, day, dayEdits(day, given, seen), { updatedAt, baseUpdatedAt, seen, merge })
      : await redirectedEdit(context, day, given, seen);
  if (!decided) throw staleWrite(presentDay(day));
  const { changes, version, outcome, joined } = decided;
  if (Object.keys(changes).length === 0) return { ...presentDay(day), ...outcome };

  const edits = { ...changes, updatedBy: user.id, updatedAt: version };
  await updateDay(db, day.id, edits);
  if (changes.cityId) await askForStreets(context, trip.id);
  await recordChange(context, 'day_changed', day.id, {
    date: day.date,
    version,
    joined,
    ...changeDetails(day, changes),
  });
  return { ...presentDay({ ...day, ...edits }), ...outcome };
}

const historyKey = z.tuple([z.int32(), z.string(), z.string()]);

export async function history({ db, trip, query: { cursor, limit } }) {
  const changes = await listChanges(db, trip.id, { after: readCursor(cursor, historyKey), limit: limit + 1 });
  return toPage(changes.map(presentChange), limit, changeKey);
}

export async function dismissCollision(context) {
  const { db, trip, user, params } = context;
  await deleteCollision(db, { id: params.collisionId, tripId: trip.id, userId: user.id });
  await recordChange(context, 'collision_seen', trip.id);
}
