import { useQuery } from '@tanstack/react-query';
import { mediaStore } from '../services/mediaStore';
import { findOwnPhoto, ownFileName, removeFiles } from '../store/photos';
import { api } from './client';

const TRANSFER_MS = 180_000;
const COPY = 'copy.';

/** Posts `fields`, and each `[field name, own photo]` as a file. */
export async function postPhotos(url, fields, files) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const [name, photo] of files) form.append(name, await mediaStore.formPart(ownFileName(photo)));
  return api.send('post', url, form, { timeout: TRANSFER_MS, headers: { 'Content-Type': 'multipart/form-data' } });
}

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

export const useLatestReel = (tripId) =>
  useQuery({
    queryKey: ['reel', tripId],
    queryFn: async () => (await api.get(`/trips/${tripId}/reels`)).items[0] ?? null,
    refetchInterval: (query) => isBeingMade(query.state.data) && 700,
  });

export function startReel(tripId, photos) {
  const lent = photos.filter((photo) => photo.backupState !== 'backed_up');
  const fields = {
    tripId,
    photoIds: JSON.stringify(photos.map((photo) => photo.id)),
    stopIds: JSON.stringify(Object.fromEntries(lent.map((photo) => [photo.id, photo.stopId]))),
  };
  return postPhotos(
    '/reels',
    fields,
    lent.map((photo) => [photo.id, photo]),
  );
}
