import { backupObstacle, retryDelayMs } from '../../../domain/photos.js';
import { api } from '../api/client';
import { postPhotos } from '../api/media';
import { useConnection } from '../store/connection';
import { changeOwnPhoto, findOwnPhoto, useOwnPhotos } from '../store/photos';
import { readTrip, tripActions } from '../sync';

function isDue({ tripId, stopId, backupState, retryAtMs = 0 }, plan) {
  const trip = readTrip(tripId);
  if (!trip || !['local', 'uploading'].includes(backupState) || retryAtMs > Date.now()) return false;
  return !trip.pendingIds.has(stopId) && !backupObstacle({ plan, role: trip.role, members: trip.members });
}

function afterFailure(photo, error) {
  // Time offline, or signed out, uses no tries.
  if (error.offline || error.status === 401) return { backupState: 'local' };
  const failures = (photo.failures ?? 0) + 1;
  const delayMs = retryDelayMs(failures);
  return delayMs ? { failures, retryAtMs: Date.now() + delayMs } : { backupState: 'failed', error: error.message };
}

async function upload(photo) {
  const { id, tripId, stopId, takenAt } = photo;
  try {
    await changeOwnPhoto(id, { backupState: 'uploading' });
    await postPhotos('/photos', { id, stopId, takenAt }, [['photo', photo]]);
    if (useOwnPhotos.getState().userId !== photo.ownerId) return;
    const current = findOwnPhoto(id);
    if (!current) await api.delete(`/photos/${id}`);
    else if (current.isCover) await api.put(`/trips/${tripId}/cover`, { photoId: id });
    await tripActions.refreshTrip(tripId);
    await changeOwnPhoto(id, { backupState: 'backed_up', isCover: false });
  } catch (error) {
    await changeOwnPhoto(id, afterFailure(photo, error));
  }
}

/** Uploads the photos that are due, one at a time. */
export async function backUpDuePhotos(plan) {
  for (const { id } of useOwnPhotos.getState().photos) {
    const photo = findOwnPhoto(id);
    if (photo && !useConnection.getState().offline && isDue(photo, plan)) await upload(photo);
  }
}

export const retryBackup = (photo) => changeOwnPhoto(photo.id, { backupState: 'local', failures: 0, retryAtMs: 0 });
