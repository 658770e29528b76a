// The four things that can happen to a stop. A swap is two of them in one transaction.
import { toInstant } from '../../../../domain/dates.js';
import { hasLocation } from '../../../../domain/geo/points.js';
import { isIdea } from '../../../../domain/trips/ideas.js';
import { datedChanges, holdsDates, movedDates } from '../../../../domain/trips/schedule.js';
import { clearedByType, isMove, moveTarget, newStop, stopEdits } from '../../../../domain/trips/stops.js';
import { changeDetails } from '../../../../domain/trips/merging.js';
import { phrase } from '../../../../domain/messages.js';
import { ApiError } from '../../http/errors.js';
import { recordChange } from '../../models/changes.js';
import { listMasks, saveMasks } from '../../models/publications.js';
import { findCalendarStop, insertStops, updateStop } from '../../models/stops.js';
import { requireUsablePlace } from '../places/access.js';
import { closeGapOf, makeRoomFor } from './stopPlacement.js';
import { reportUnseenRemoval } from './collisions.js';
import { askForStreets } from './coverage.js';
import { guessMeal, newStopDetails, sourceDetails } from './stopDetails.js';
import { findDateOf, requireSchedule } from './stopSchedule.js';

const SCHEDULE_FIELDS = ['checkOutDate', 'arrival', 'time', 'lat', 'placeId'];

/** A stop at a place takes the place's position and address unless it gives its own. */
async function placeDefaults(context, placeId) {
  if (!placeId) return {};
  const place = await requireUsablePlace(context, placeId);
  return { lat: place.lat, lng: place.lng, address: place.address };
}

async function requireNotImported(db, { tripId, calendarEventId }) {
  const other = calendarEventId && (await findCalendarStop(db, tripId, calendarEventId));
  if (other) throw new ApiError(409, 'already_imported', phrase('importedAgain', { title: other.title }));
}

/** A new stop or idea, not stored yet. */
export const stopFromInput = async (context, { updatedAt = context.at, ...fields }) =>
  newStop(
    { ...(await placeDefaults(context, fields.placeId)), ...fields, tripId: context.trip.id },
    { userId: context.user.id, at: toInstant(Math.min(Date.parse(updatedAt), context.now)) },
  );

/** What the history says of it. */
const named = (stop) => ({ title: stop.title, ...(isIdea(stop) && { isIdea: true }) });

export async function addStop(context, { dayId, dayDate, copyOf, orderIndex, ideaId: _ideaId, ...fields }) {
  const { db, trip } = context;
  const details = await newStopDetails(db, trip.id, { ...fields, dayId, orderIndex });
  const stop = await stopFromInput(context, { ...fields, ...details });
  Object.assign(stop, await makeRoomFor(db, stop, { dayId, position: orderIndex }));
  if (holdsDates(stop)) {
    const date = await findDateOf(db, stop);
    Object.assign(stop, movedDates(stop, dayDate, date));
    requireSchedule(stop, date);
  }
  await insertStops(db, [stop]);
  if (copyOf && (await listMasks(db, trip.id))[copyOf]) await saveMasks(db, trip.id, { [stop.id]: true });
  if (hasLocation(stop)) await askForStreets(context, trip.id);
  await recordChange(context, 'stop_added', stop.id, named(stop));
  return { ...stop, deletedAt: null };
}

/** The check-out or arrival to store with these edits, which must leave the stop's times in order. */
async function scheduleEdits(db, stop, edits, dayDate) {
  const edited = { ...stop, ...edits };
  if (!holdsDates(edited)) return {};
  const [from, to] = [await findDateOf(db, stop), await findDateOf(db, edited)];
  const dated = datedChanges(stop, edits, { from, to, dayDate });
  if (SCHEDULE_FIELDS.some((field) => field in edits)) requireSchedule({ ...stop, ...dated }, to);
  return dated;
}

/** What a stop remembers on becoming an idea, and what an idea gets on becoming a stop. */
async function crossingEdits(db, stop, changes) {
  if (changes.dayId === null && !isIdea(stop)) return { lastDate: await findDateOf(db, stop) };
  if (!changes.dayId || !isIdea(stop) || stop.meal || 'meal' in changes) return {};
  return { meal: await guessMeal(db, stop.tripId, { ...stop, meal: undefined, orderIndex: undefined, ...changes }) };
}

export async function changeStop(context, stop, { dayDate, ...changes }, version) {
  const { db, user } = context;
  const isNew = (field) => Boolean(changes[field]) && changes[field] !== stop[field];
  if (isNew('calendarEventId')) await requireNotImported(db, { ...stop, ...changes });

  const defaults = isNew('placeId') ? await placeDefaults(context, changes.placeId) : {};
  const edits = stopEdits(stop, { ...defaults, ...changes }, { userId: user.id, at: version });
  if (isNew('truckStopId')) Object.assign(edits, await sourceDetails(db, changes));
  Object.assign(edits, await crossingEdits(db, stop, changes));
  if (isMove(changes))
    Object.assign(
      edits,
      await makeRoomFor(db, { ...stop, ...edits }, { ...moveTarget(stop, changes), fromDayId: stop.dayId }),
    );
  Object.assign(edits, await scheduleEdits(db, stop, edits, dayDate));
  await updateStop(db, stop.id, edits);

  const changed = { ...stop, ...edits };
  const isNewOnMap = isIdea(stop) || changed.lat !== stop.lat || changed.lng !== stop.lng;
  if (isNewOnMap && !isIdea(changed)) await askForStreets(context, stop.tripId);
  await recordChange(context, isMove(changes) ? 'stop_moved' : 'stop_changed', stop.id, {
    ...named(changed),
    dayId: changed.dayId,
    version,
    ...changeDetails(stop, { ...changes, ...clearedByType(stop, changes) }),
  });
  return changed;
}

/** Deleting beats any edit. The row stays as a tombstone, so a replayed create cannot revive it and Undo can. */
export async function removeStop(context, stop, seen) {
  const { db, at } = context;
  if (stop.deletedAt) return stop;
  const outcome = await reportUnseenRemoval(context, stop, seen);
  await closeGapOf(db, stop);
  await updateStop(db, stop.id, { deletedAt: at });
  await recordChange(context, 'stop_removed', stop.id, named(stop));
  return { ...stop, deletedAt: at, ...outcome };
}

export async function restoreStop(context, stop) {
  const { db } = context;
  if (!stop.deletedAt) return stop;
  await requireNotImported(db, stop);
  const edits = { deletedAt: null, ...(await makeRoomFor(db, stop, { dayId: stop.dayId, position: stop.orderIndex })) };
  Object.assign(edits, await scheduleEdits(db, stop, edits));
  await updateStop(db, stop.id, edits);
  await recordChange(context, 'stop_restored', stop.id, named(stop));
  return { ...stop, ...edits };
}
