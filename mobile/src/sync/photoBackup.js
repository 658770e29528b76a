import { backupObstacle, retryDelayMs } from '../../../domain/media/photos.js';
import { api } from '../api/client';
import { isReplyLost } from '../api/lostReplies';
import { deleteBackup, postPhotos } from '../api/media';
import { useConnection } from '../store/connection';
import { changeOwnPhoto, findOwnPhoto, removeOwnPhoto, useOwnPhotos } from '../store/photos';
import { readTrip, tripActions } from '.';
import { stopIn } from './actions';

const PUT_OFF_MS = 60_000;

function isDue({ tripId, stopId, backupState, retryAtMs = 0 }, plan) {
  const trip = readTrip(tripId);
  if (!trip || !['local', 'uploading'].includes(backupState) || retryAtMs > Date.now()) return false;
  // A photo of a deleted stop waits on the phone, in case the stop is brought back.
  const hasStop = Boolean(stopIn(trip, stopId)) && !trip.pendingIds.has(stopId);
  return hasStop && !backupObstacle({ plan, role: trip.role, members: trip.members });
}

function afterFailure(photo, error) {
  // Time offline, or signed out, uses no tries.
  if (error.offline || error.status === 401) return { backupState: 'local' };
  // Nor does being asked to slow down, or a deletion that the phone has yet to hear of and that can be undone.
  if (error.status === 429 || error.code === 'stop_deleted')
    return { backupState: 'local', retryAtMs: Date.now() + PUT_OFF_MS };
  const failures = (photo.failures ?? 0) + 1;
  const delayMs = retryDelayMs(failures);
  return delayMs ? { failures, retryAtMs: Date.now() + delayMs } : { backupState: 'failed', error: error.message };
}

async function upload(photo) {
  const { id, tripId, stopId, takenAt } = photo;
  let hasArrived = false;
  try {
    // Until a reply says otherwise, deleting the photo must delete it on the server too.
    await changeOwnPhoto(id, { backupState: 'uploading', mayBeStored: true });
    await postPhotos('/photos', { id, stopId, takenAt }, [['photo', photo]]);
    hasArrived = true;
    if (useOwnPhotos.getState().userId !== photo.ownerId) return;
    const current = findOwnPhoto(id);
    if (!current) await deleteBackup(id);
    else if (current.isCover) await api.put(`/trips/${tripId}/cover`, { photoId: id });
    await tripActions.refreshTrip(tripId);
    await changeOwnPhoto(id, { backupState: 'backed_up', isCover: false, mayBeStored: false });
  } catch (error) {
    if (error.code === 'photo_deleted') await removeOwnPhoto(photo);
    else
      await changeOwnPhoto(id, {
        mayBeStored: hasArrived || photo.mayBeStored || isReplyLost(error),
        ...afterFailure(photo, error),
      });
  }
}

/** Uploads the photos that are due, one at a time. */
export async function backUpDuePhotos(plan) {
  for (const { id } of useOwnPhotos.getState().photos) {
    const photo = findOwnPhoto(id);
    if (photo && !useConnection.getState().offline && isDue(photo, plan)) await upload(photo);
  }
}

/** Deletes the photos that the user deleted on another phone, and confirms uploads whose reply was lost. */
export async function catchUpOwnPhotos() {
  for (const photo of useOwnPhotos.getState().photos) {
    const trip = readTrip(photo.tripId);
    if (trip?.deletedPhotoIds?.includes(photo.id)) await removeOwnPhoto(photo);
    // A cover is set on the server by the upload's next try.
    else if (photo.mayBeStored && !photo.isCover && trip?.photos?.some(({ id }) => id === photo.id))
      await changeOwnPhoto(photo.id, { backupState: 'backed_up', mayBeStored: false });
  }
}

export const retryBackup = (photo) => changeOwnPhoto(photo.id, { backupState: 'local', failures: 0, retryAtMs: 0 });
