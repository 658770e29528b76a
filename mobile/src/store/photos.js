import { create } from 'zustand';
import { PHOTO_LIMITS } from '../../../domain/media/photos.js';
import { mediaStore } from '../services/mediaStore';
import { newId } from '../services/newId';
import { storage } from '../services/storage';
import { accountKey } from './session';

/** The photos that the signed-in user attached on this device. They outlive sign-out and the loss of their trip. */
export const useOwnPhotos = create(() => ({ userId: null, photos: [] }));

const keyOf = ({ ownerId, id }) => accountKey(ownerId, `photo:${id}`);

export const ownFileName = ({ ownerId, id }) => `${ownerId}.${id}.jpg`;

export const findOwnPhoto = (id) => useOwnPhotos.getState().photos.find((photo) => photo.id === id);

const without = (photos, id) => photos.filter((photo) => photo.id !== id);

export const closeOwnPhotos = () => useOwnPhotos.setState({ userId: null, photos: [] });

export async function openOwnPhotos(userId) {
  useOwnPhotos.setState({ userId, photos: [] });
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(accountKey(userId, 'photo:')));
  const photos = (await storage.multiGet(keys))
    .map(([, json]) => JSON.parse(json))
    // An upload does not outlive the app, and may no longer be allowed.
    .map((photo) => (photo.backupState === 'uploading' ? { ...photo, backupState: 'local' } : photo));
  if (useOwnPhotos.getState().userId === userId) useOwnPhotos.setState({ photos });
}

async function save(photo) {
  await storage.setItem(keyOf(photo), JSON.stringify(photo));
  const { userId, photos } = useOwnPhotos.getState();
  if (userId === photo.ownerId) useOwnPhotos.setState({ photos: [...without(photos, photo.id), photo] });
}

export async function addOwnPhoto({ tripId, stopId, asset }) {
  const ownerId = useOwnPhotos.getState().userId;
  const photo = { id: newId(), ownerId, tripId, stopId, backupState: 'local', takenAt: new Date().toISOString() };
  await mediaStore.importPhoto(ownFileName(photo), asset, PHOTO_LIMITS.storedSide);
  await save(photo);
}

export async function changeOwnPhoto(id, changes) {
  const photo = findOwnPhoto(id);
  if (photo) await save({ ...photo, ...changes });
}

export async function removeFiles(isUnwanted) {
  for (const name of (await mediaStore.list()).filter(isUnwanted)) await mediaStore.remove(name);
}

export async function removeOwnPhoto(photo) {
  await storage.removeItem(keyOf(photo));
  useOwnPhotos.setState(({ photos }) => ({ photos: without(photos, photo.id) }));
  await removeFiles((name) => name === ownFileName(photo));
}

/** For a deleted account. */
export const forgetPhotosOf = (userId) => removeFiles((name) => name.startsWith(`${userId}.`));
