import {
  deleteReply,
  deleteUser,
  listBelongings,
  listEverSharedTripIds,
  listRepliesMentioning,
  maskStopsAtPinsOf,
  rewriteReply,
  tripsShowing,
} from '../../models/accountDeletion.js';
import { reviseTrips } from '../../models/trips.js';
import { lockVenues } from '../../models/venues.js';
import { deleteVisitReportsOf } from '../../models/visitReports.js';
import { forgetMediaOfUser } from '../media/storage.js';

/** A reply as it reads without the records whose ids are `gone`: they drop out, and references to them become null. */
function without(gone, json) {
  const stays = (record) => !gone.has(record?.id) && !gone.has(record?.userId);
  const scrub = (value) => {
    if (gone.has(value) || !stays(value)) return null;
    if (Array.isArray(value)) return value.filter(stays).map(scrub);
    if (value === null || typeof value !== 'object') return value;
    const entries = Object.entries(value).filter(([key]) => !gone.has(key));
    return Object.fromEntries(entries.map(([key, inner]) => [key, scrub(inner)]));
  };
  return JSON.stringify(scrub(JSON.parse(json)));
}

/**
 * Replies kept for other people's Idempotency-Keys hold whole trips, names included. Those about a trip that is
 * going are dropped. The rest are rewritten, because dropping one would let its request run a second time.
 */
async function scrubReplies(db, userId) {
  const tripIds = await listEverSharedTripIds(db, userId);
  const { pinIds, photoIds } = await listBelongings(db, userId);
  const gone = new Set([userId, ...pinIds, ...photoIds]);
  // A photo is never listed without its owner's id, so photos need no search of their own.
  for (const reply of await listRepliesMentioning(db, [userId, ...pinIds, ...tripIds], userId)) {
    if (tripIds.some((tripId) => reply.json.includes(tripId))) await deleteReply(db, reply);
    else await rewriteReply(db, reply, without(gone, reply.json));
  }
}

/** Call this in a transaction. Raising the trips' revisions is what makes phones and caches drop the name. */
export async function deleteAccount(db, userId) {
  await lockVenues(db);
  await deleteVisitReportsOf(db, userId);
  await reviseTrips(db, tripsShowing(db, userId));
  await scrubReplies(db, userId);
  await forgetMediaOfUser(db, userId);
  await maskStopsAtPinsOf(db, userId);
  await deleteUser(db, userId);
}
