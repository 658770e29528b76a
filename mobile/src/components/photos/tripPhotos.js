import { deleteBackup, photoUri, removeCopiesOf, saveCover } from '../../api/media';
import { saveImage } from '../../services/saveImage';
import { changeOwnPhoto, findOwnPhoto, removeOwnPhoto, useOwnPhotos } from '../../store/photos';
import { tripActions } from '../../sync';

/** Everyone's backed-up photos and the user's own, oldest first. */
export function useTripPhotos(trip) {
  const stored = trip.photos ?? [];
  const own = useOwnPhotos((state) => state.photos)
    .filter((photo) => photo.tripId === trip.id && !stored.some(({ id }) => id === photo.id))
    .filter((photo) => !trip.deletedPhotoIds?.includes(photo.id))
    // The trip's owner can delete a backup. This device's copy stays, and is not sent again.
    .map((photo) => (photo.backupState === 'backed_up' ? { ...photo, backupState: 'local' } : photo));
  return [...stored, ...own].sort((a, b) => a.takenAt.localeCompare(b.takenAt));
}

/** The photos of these stops in their order, each with its `stop`. */
export const photosAt = (stops, photos) =>
  stops.flatMap((stop) => photos.filter((photo) => photo.stopId === stop.id).map((photo) => ({ ...photo, stop })));

/** A cover that is not backed up shows on this device only. */
export const useCoverId = (trip) =>
  useOwnPhotos(({ photos }) => photos.find((photo) => photo.tripId === trip.id && photo.isCover)?.id) ??
  trip.coverPhotoId;

export async function setCover(photo, isCover) {
  const isStored = photo.backupState === 'backed_up';
  if (isStored) await saveCover(photo.tripId, isCover ? photo.id : null);
  for (const own of useOwnPhotos.getState().photos)
    if (own.tripId === photo.tripId && own.isCover) await changeOwnPhoto(own.id, { isCover: false });
  await (isStored ? tripActions.refreshTrip(photo.tripId) : changeOwnPhoto(photo.id, { isCover }));
}

export async function deletePhoto(photo) {
  const isStored = photo.backupState === 'backed_up' || Boolean(findOwnPhoto(photo.id)?.mayBeStored);
  if (isStored) await deleteBackup(photo.id);
  if (findOwnPhoto(photo.id)) await removeOwnPhoto(photo);
  if (isStored) await Promise.all([removeCopiesOf(photo), tripActions.refreshTrip(photo.tripId)]);
}

export const savePhoto = async (photo) =>
  saveImage({ uri: await photoUri(photo, 'full'), name: `photo-${photo.id.slice(0, 8)}.jpg`, mimeType: 'image/jpeg' });
