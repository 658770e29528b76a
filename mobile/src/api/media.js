import { useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { useCachedQuery } from '../offline/useCachedQuery';
import { mediaStore } from '../services/mediaStore';
import { newId } from '../services/newId';
import { findOwnPhoto, ownFileName, removeFiles } from '../store/photos';
import { api } from './client';
import { isReplyLost } from './lostReplies';
import { queryClient } from './queryClient';

const TRANSFER_MS = 180_000;
const COPY = 'copy.';

/** Posts `fields`, and each `[field name, own photo]` as a file. */
export async function postPhotos(url, fields, files) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const [name, photo] of files) form.append(name, await mediaStore.formPart(ownFileName(photo)));
  return api.send('post', url, form, { timeout: TRANSFER_MS, headers: { 'Content-Type': 'multipart/form-data' } });
}

/** Succeeds too when there is no such backup. */
export const deleteBackup = (photoId) =>
  api.delete(`/photos/${photoId}`).catch((error) => (error.status === 404 ? undefined : Promise.reject(error)));

export const saveCover = (tripId, photoId) => api.put(`/trips/${tripId}/cover`, { photoId });

/** A server's file, downloaded once so that it also shows offline. */
async function copyOf(tripId, file, url) {
  const name = `${COPY}${tripId}.${file}`;
  if (!(await mediaStore.uriOf(name)))
    await mediaStore.write(name, await api.get(url, undefined, { responseType: 'arraybuffer', timeout: TRANSFER_MS }));
  return mediaStore.uriOf(name);
}

export const removeCopiesExcept = (tripIds) =>
  removeFiles((name) => name.startsWith(COPY) && !tripIds.includes(name.split('.')[1]));

export const removeCopiesOf = ({ id, tripId }) => removeFiles((name) => name.startsWith(`${COPY}${tripId}.${id}.`));

export async function photoUri({ id, tripId }, size) {
  const own = findOwnPhoto(id);
  const ownUri = own && (await mediaStore.uriOf(ownFileName(own)));
  return ownUri ?? copyOf(tripId, `${id}.${size}.jpg`, `/photos/${id}/file?size=${size}`);
}

export const photoQuery = (photo, size) => ({
  queryKey: ['photo', photo.id, size],
  queryFn: () => photoUri(photo, size),
  staleTime: Infinity,
});

export const useReelVideo = ({ id, tripId }) =>
  useQuery({ queryKey: ['reel-video', id], queryFn: () => copyOf(tripId, `${id}.mp4`, `/reels/${id}/video`) });

export const isBeingMade = (reel) => reel?.state === 'queued' || reel?.state === 'rendering';

const reelsKey = (tripId) => ['reels', tripId];

/** Every member's reels, newest first. The list is kept, so that a video that was downloaded plays offline. */
export const useReels = (tripId) =>
  useCachedQuery({
    cacheAs: `reels:${tripId}`,
    queryKey: reelsKey(tripId),
    queryFn: async () => (await api.get(`/trips/${tripId}/reels`, { by: 'anyone' })).items,
    refetchInterval: (query) => Boolean(query.state.data?.some(isBeingMade)) && 700,
  });

// The ids of reels that may or may not have started, by their photos. The server starts one reel for one id.
const unconfirmedReels = new Map();

/** After a lost reply the reel is looked up, and a reel of the same photos is sent under the same id. */
async function sendReel(fields, files) {
  const id = unconfirmedReels.get(fields.photoIds) ?? newId();
  unconfirmedReels.delete(fields.photoIds);
  try {
    return await postPhotos('/reels', { id, ...fields }, files);
  } catch (error) {
    if (!isReplyLost(error)) throw error;
    const reel = await api.get(`/reels/${id}`).catch(() => null);
    if (reel) return reel;
    unconfirmedReels.set(fields.photoIds, id);
    throw Object.assign(new Error(i18n.t('media.reel.unconfirmed')), { reelId: id });
  }
}

/** An error with a `reelId` means that it is not known whether that reel has started. */
export async function startReel(tripId, photos) {
  const phoneOnly = photos.filter((photo) => photo.backupState !== 'backed_up');
  const fields = {
    tripId,
    photoIds: JSON.stringify(photos.map((photo) => photo.id)),
    stopIds: JSON.stringify(Object.fromEntries(phoneOnly.map((photo) => [photo.id, photo.stopId]))),
  };
  const files = phoneOnly.map((photo) => [photo.id, photo]);
  const started = await sendReel(fields, files);
  queryClient.setQueryData(reelsKey(tripId), (reels = []) => [started, ...reels.filter(({ id }) => id !== started.id)]);
  // The list is kept on the phone only when it is fetched.
  queryClient.invalidateQueries({ queryKey: reelsKey(tripId) });
}
