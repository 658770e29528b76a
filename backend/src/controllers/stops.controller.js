import { randomUUID } from 'node:crypto';
import { toInstant } from '../../../domain/dates.js';
import { nextVersion } from '../../../domain/lastWriteWins.js';
import { checksOtherVenue, isMove, moveTarget, newStop, stopEdits } from '../../../domain/stops.js';
import { ApiError, idTaken, staleWrite } from '../http/errors.js';
import { recordChange } from '../models/changes.js';
import { findCalendarStop, findStop, insertStops, updateStop } from '../models/stops.js';
import { changeDetails } from '../services/changeDetails.js';
import { requireUsablePlace } from '../services/placeAccess.js';
import { closeGapOf, makeRoomFor } from '../services/stopPlacement.js';

/** A stop at a place takes the place's position and address unless it gives its own. */
async function placeDefaults(context, placeId) {
  if (!placeId) return {};
  const place = await requireUsablePlace(context, placeId);
  return { lat: place.lat, lng: place.lng, address: place.address };
}

export async function create(context) {
  const { db, trip, user, body, now, at } = context;
  const { id = randomUUID(), dayId, orderIndex, updatedAt = at, ...fields } = body;

  const existing =
    (await findStop(db, { id })) ??
    (fields.calendarEventId && (await findCalendarStop(db, trip.id, fields.calendarEventId)));
  if (existing?.tripId === trip.id) return existing;
  if (existing) throw idTaken();

  const madeAt = toInstant(Math.min(Date.parse(updatedAt), now));
  const stop = newStop(
    { ...(await placeDefaults(context, fields.placeId)), ...fields, id, tripId: trip.id },
    { userId: user.id, at: madeAt },
  );
  Object.assign(stop, await makeRoomFor(db, stop, { dayId, position: orderIndex }));
  await insertStops(db, [stop]);
  await recordChange(context, 'stop_added', id, { title: stop.title });
  return { ...stop, deletedAt: null };
}

export async function update(context) {
  const { db, user, params, body, now } = context;
  const { updatedAt, baseUpdatedAt, ...changes } = body;
  const stop = await findStop(db, params);
  if (stop.deletedAt) throw new ApiError(404, 'stop_deleted', `“${stop.title}” has been deleted.`);
  if (Object.keys(changes).length === 0) return stop;
  if (checksOtherVenue(stop, changes))
    throw new ApiError(409, 'venue_changed', `The stop has moved to another venue, “${stop.title}”. Ask there too.`);

  const version = nextVersion(stop.updatedAt, { updatedAt, baseUpdatedAt }, now);
  if (!version) throw staleWrite(stop);

  const defaults = changes.placeId === stop.placeId ? {} : await placeDefaults(context, changes.placeId);
  const edits = stopEdits(stop, { ...defaults, ...changes }, { userId: user.id, at: version });
  if (isMove(changes))
    Object.assign(
      edits,
      await makeRoomFor(db, { ...stop, ...edits }, { ...moveTarget(stop, changes), fromDayId: stop.dayId }),
    );
  await updateStop(db, stop.id, edits);

  const changed = { ...stop, ...edits };
  await recordChange(context, isMove(changes) ? 'stop_moved' : 'stop_changed', stop.id, {
    title: changed.title,
    dayId: changed.dayId,
    ...changeDetails(stop, changes),
  });
  return changed;
}

/** Deleting beats any edit. The row stays as a tombstone, so a replayed create cannot revive it and Undo can. */
export async function remove(context) {
  const { db, params, at } = context;
  const stop = await findStop(db, params);
  if (stop.deletedAt) return stop;
  await closeGapOf(db, stop);
  await updateStop(db, stop.id, { deletedAt: at });
  await recordChange(context, 'stop_removed', stop.id, { title: stop.title });
  return { ...stop, deletedAt: at };
}

export async function restore(context) {
  const { db, params } = context;
  const stop = await findStop(db, params);
  if (!stop.deletedAt) return stop;
  if (stop.calendarEventId && (await findCalendarStop(db, stop.tripId, stop.calendarEventId)))
    throw new ApiError(409, 'already_imported', `“${stop.title}” has been imported from the calendar again.`);
  const edits = { deletedAt: null, ...(await makeRoomFor(db, stop, { dayId: stop.dayId, position: stop.orderIndex })) };
  await updateStop(db, stop.id, edits);
  await recordChange(context, 'stop_restored', stop.id, { title: stop.title });
  return { ...stop, ...edits };
}
