import { randomUUID } from 'node:crypto';
import { isIdea, plannedFields } from '../../../domain/trips/ideas.js';
import { nextVersion } from '../../../domain/trips/merging.js';
import { checksOtherVenue, editsOtherType } from '../../../domain/trips/stops.js';
import { isSwappedOut, leftAfterSwap, replacementOf, takenBySwap, untouchedSince } from '../../../domain/trips/swap.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, idTaken, notFound, staleWrite } from '../http/errors.js';
import { deleteSwap, findCalendarStop, findStop, findSwap, insertSwap, listSwapsOf } from '../models/stops.js';
import { decideEdit, reportEditOfDeleted } from '../services/trips/collisions.js';
import { addStop, changeStop, removeStop, restoreStop } from '../services/trips/stopWriting.js';
import { loadStopView } from '../views/trips.view.js';

/** A stop, with how the caller's edit of it fared. */
const present = async ({ db, trip }, { unsaved, collided, ...stop }) => ({
  ...(await loadStopView(db, trip, stop)),
  unsaved,
  collided,
});

const stopDeleted = (stop) => new ApiError(404, 'stop_deleted', phrase('stopDeleted', { title: stop.title }));

const changeNow = (context, stop, changes) =>
  changeStop(context, stop, changes, nextVersion(stop.updatedAt, {}, context.now));

/** The stop that the idea `ideaId` becomes or has already become. Undefined if it is gone. */
async function planIdea(context, { ideaId, ...fields }) {
  const idea = ideaId && (await findStop(context.db, { id: ideaId }));
  if (idea?.tripId !== context.trip.id || idea.deletedAt) return undefined;
  return isIdea(idea) ? changeNow(context, idea, plannedFields(idea, fields)) : idea;
}

export async function create(context) {
  const { db, trip, body } = context;
  const { id = randomUUID(), calendarEventId } = body;
  const existing =
    (await findStop(db, { id })) ?? (calendarEventId && (await findCalendarStop(db, trip.id, calendarEventId)));
  if (existing && existing.tripId !== trip.id) throw idTaken();
  return present(context, existing || (await planIdea(context, body)) || (await addStop(context, { ...body, id })));
}

export async function update(context) {
  const { db, params, body } = context;
  const { updatedAt, baseUpdatedAt, seen, merge, dayDate, ...given } = body;
  const basis = { updatedAt, baseUpdatedAt, seen, merge };
  const stop = await findStop(db, params);
  if (stop.deletedAt && !merge) throw stopDeleted(stop);
  if (stop.deletedAt) return present(context, { ...stop, ...(await reportEditOfDeleted(context, stop, given, basis)) });
  if (Object.keys(given).length === 0) return present(context, stop);
  if (checksOtherVenue(stop, given))
    throw new ApiError(409, 'venue_changed', phrase('venueChanged', { title: stop.title }));
  if (editsOtherType(stop, given, seen))
    throw new ApiError(409, 'type_changed', phrase('typeChanged', { title: stop.title }));

  const decided = await decideEdit(context, stop, given, basis);
  if (!decided) throw staleWrite(await present(context, stop));
  const { changes, version, outcome } = decided;
  const changed =
    Object.keys(changes).length > 0 ? await changeStop(context, stop, { ...changes, dayDate }, version) : stop;
  return present(context, { ...changed, ...outcome });
}

export const remove = async (context) =>
  present(context, await removeStop(context, await findStop(context.db, context.params), context.body.seen));

export const restore = async (context) =>
  present(context, await restoreStop(context, await findStop(context.db, context.params)));

const presentSwap = async (context, { collided, ...original }, { collided: alsoCollided, ...replacement }) => ({
  original: await present(context, original),
  replacement: await present(context, replacement),
  collided: Boolean(collided || alsoCollided),
});

/**
 * The new venue gets a new stop, so that the old one's check, visit and photos do not carry over.
 * If two people swap the same meal, the first wins.
 */
export async function swap(context) {
  const { db, params, body } = context;
  const { id = randomUUID(), seen, ...fields } = body;
  const stop = await findStop(db, params);
  const existing = await findStop(db, { id });
  if (existing && existing.tripId !== stop.tripId) throw idTaken();
  if (existing) return presentSwap(context, stop, existing);

  const earlier = (await listSwapsOf(db, stop.id)).find((other) => !other.deletedAt && isSwappedOut(stop));
  if (earlier)
    throw new ApiError(409, 'already_swapped', phrase('alreadySwapped', { title: stop.title, earlier: earlier.title }));
  if (stop.deletedAt) throw stopDeleted(stop);

  // The old stop goes first, so that a full day still has room, and the new one then takes its position.
  const left = leftAfterSwap(stop);
  const original = left ? await changeNow(context, stop, left) : await removeStop(context, stop, seen);
  const replacement = await addStop(context, { ...replacementOf(stop, fields), id });
  await insertSwap(db, { id, stopId: stop.id, taken: takenBySwap(stop) });
  return presentSwap(context, original, replacement);
}

export async function unswap(context) {
  const { db, params, body } = context;
  const made = await findSwap(db, params.id);
  if (!made) throw notFound('swap');
  const added = await findStop(db, params);
  if ((await listSwapsOf(db, added.id)).some((later) => !later.deletedAt))
    throw new ApiError(409, 'already_swapped', phrase('swappedSince', { title: added.title }));

  const replacement = await removeStop(context, added, body.seen);
  const stop = await findStop(db, { id: made.stopId });
  const changes = made.taken && !stop.deletedAt ? untouchedSince(stop, made.taken) : {};
  let original = made.taken ? stop : await restoreStop(context, stop);
  if (Object.keys(changes).length > 0) original = await changeNow(context, stop, changes);
  await deleteSwap(db, made.id);
  return presentSwap(context, original, replacement);
}
