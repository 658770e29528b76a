import { z } from 'zod';
import { compareTripsOn, HOUR_MS, toInstant } from '../../../domain/dates.js';
import { dateRange } from '../../../domain/schemas/trips.js';
import { parseInput, staleWrite } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { clientHas, Serialized } from '../http/respond.js';
import { requireTripAction } from '../middleware/tripAccess.js';
import { recordChange } from '../models/changes.js';
import { enqueueJob } from '../models/jobs.js';
import { deleteTrip, findTrip, listMemberships, updateTrip } from '../models/trips.js';
import { changeDetails } from '../services/trips/changeDetails.js';
import { createTrip, destinationFields } from '../services/trips/creation.js';
import { changeTripDates, undoDateChange } from '../services/trips/dates.js';
import { decideEdit } from '../services/trips/collisions.js';
import { askForStreets } from '../services/trips/coverage.js';
import { loadTripView, renderTrip, renderTripSummary, tripTag } from '../views/trips.view.js';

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

export function show({ server, req, trip }) {
  const etag = tripTag(trip);
  return clientHas(req, etag) ? new Serialized('', etag) : renderTrip(server, trip);
}

/** Gives what the reply should say about how the edit fared. */
async function changeNote(context, stored, given, basis) {
  const { db, trip, user } = context;
  const { id, note, notePrivate, noteUpdatedAt: updatedAt, noteUpdatedBy: updatedBy } = stored;
  const decided = await decideEdit(context, { id, note, notePrivate, updatedAt, updatedBy }, given, basis);
  if (!decided) throw staleWrite({ ...(await loadTripView(db, trip.id, trip.role)), revision: trip.revision - 1 });
  const { changes, version, outcome } = decided;
  if (Object.keys(changes).length === 0) return outcome;
  await updateTrip(db, trip.id, { ...changes, noteUpdatedAt: version, noteUpdatedBy: user.id });
  await recordChange(context, 'trip_note', trip.id, { version, ...changeDetails(stored, changes) });
  return outcome;
}

async function changeOutline(context, stored, { cityId, ...fields }, choices) {
  const { db, trip } = context;
  requireTripAction(trip, 'manage');
  const range = parseInput(dateRange, { ...stored, ...fields });
  if (range.startDate !== stored.startDate || range.endDate !== stored.endDate)
    await changeTripDates(context, stored, range, choices);

  // A destination that is retyped no longer lies where the old city does.
  const retyped = 'destinationCity' in fields && fields.destinationCity !== stored.destinationCity;
  const moved = retyped || (cityId !== undefined && cityId !== stored.cityId);
  const changes = { ...fields, ...(moved && destinationFields({ ...fields, cityId })) };
  if (Object.keys(changes).length > 0) await updateTrip(db, trip.id, changes);
  if (moved) await askForStreets(context, trip.id, { isNew: true });
  await recordChange(context, 'trip_changed', trip.id, changeDetails(stored, fields));
}

export async function update(context) {
  const { db, trip, body } = context;
  const { note, notePrivate, updatedAt, baseUpdatedAt, seen, merge, confirm, moveTo, ...outline } = body;
  const noteChanges = { ...(note !== undefined && { note }), ...(notePrivate !== undefined && { notePrivate }) };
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
