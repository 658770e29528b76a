import { readdir } from 'node:fs/promises';
import { HOUR_MS } from '../../../../domain/dates.js';
import { enqueueJob } from '../../models/jobs.js';
import { deletePhotosOfUser, listOwnedTripIds, listPhotos } from '../../models/photos.js';
import { deleteReelsOfUser, listReels } from '../../models/reels.js';
import { findTrip, reviseTrips } from '../../models/trips.js';
import { mediaPath, newMediaKey, removeFolder } from './files.js';

/** Call this in the transaction that deletes the photo's or reel's row. */
export const enqueueRemoval = (db, tripId, key, options) => enqueueJob(db, 'remove-media', { tripId, key }, options);

async function keysInUse(db, tripId) {
  const [photos, reels] = [await listPhotos(db, tripId), await listReels(db, tripId)];
  return new Set([...photos.map((photo) => photo.remoteKey), ...reels.map((reel) => reel.mediaKey)]);
}

export async function removeUnusedMedia(server, { tripId, key }) {
  if (!(await keysInUse(server.db, tripId)).has(key)) await removeFolder(mediaPath(server, tripId, key));
}

export async function removeTripMedia(server, { tripId }) {
  const folder = mediaPath(server, tripId);
  if (!(await findTrip(server.db, tripId))) return removeFolder(folder);
  // Clients choose trip ids, so a new trip can have taken this one since.
  const keys = await readdir(folder).catch((error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)));
  const inUse = await keysInUse(server.db, tripId);
  for (const key of keys) if (!inUse.has(key)) await removeFolder(mediaPath(server, tripId, key));
}

/**
 * Gives `store(key)` a new key to write files and then a row under. Files that end up with no row are removed:
 * at once after a refusal, and by a job after a crash.
 */
export async function withMediaKey(server, tripId, store) {
  const key = newMediaKey();
  await enqueueRemoval(server.db, tripId, key, { runAtMs: server.now() + HOUR_MS });
  try {
    return await store(key);
  } finally {
    await removeUnusedMedia(server, { tripId, key });
  }
}

/** Call this in the transaction that deletes an account, before its row and its trips go. */
export async function forgetMediaOfUser(db, userId) {
  const photos = await deletePhotosOfUser(db, userId);
  if (photos.length > 0) await reviseTrips(db, [...new Set(photos.map((photo) => photo.tripId))]);

  const ownTripIds = await listOwnedTripIds(db, userId);
  for (const tripId of ownTripIds) await enqueueJob(db, 'remove-trip-media', { tripId });
  for (const { tripId, remoteKey, mediaKey } of [...photos, ...(await deleteReelsOfUser(db, userId))])
    if (!ownTripIds.includes(tripId)) await enqueueRemoval(db, tripId, remoteKey ?? mediaKey);
}
