import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import * as Library from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { api } from '../src/api/client';
import { photoUri, startReel } from '../src/api/media';
import { backUpDuePhotos, catchUpOwnPhotos, retryBackup } from '../src/sync/photoBackup';
import { AttachPhotos } from '../src/components/photos/AttachPhotos';
import { deletePhoto, savePhoto } from '../src/components/photos/tripPhotos';
import { mediaStore } from '../src/services/mediaStore';
import { shareFile } from '../src/services/share';
import { storage } from '../src/services/storage';
import { useConnection } from '../src/store/connection';
import {
  addOwnPhoto,
  changeOwnPhoto,
  forgetPhotosOf,
  openOwnPhotos,
  removeFiles,
  useOwnPhotos,
} from '../src/store/photos';
import { readTrip } from '../src/sync';
import { renderInApp } from './support/render';

// Files are real expo-file-system objects, on the in-memory disk that the package ships for tests.
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-media-library/legacy', () => ({ requestPermissionsAsync: jest.fn(), saveToLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../src/api/client', () => ({ api: { get: jest.fn(), send: jest.fn(), delete: jest.fn() } }));
jest.mock('../src/services/newId', () => ({ newId: () => require('node:crypto').randomUUID() }));
jest.mock('../src/sync', () => ({ readTrip: jest.fn(), tripActions: { refreshTrip: jest.fn() } }));

const ASSET = { uri: 'file:///mock/cache/IMG_1.heic', width: 3000, height: 4000 };
const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const ACTIVE = { state: 'active' };
const TRIP = { role: 'owner', members: [ACTIVE, ACTIVE], stops: [{ id: 'stop' }], ideas: [], pendingIds: new Set() };
const LOST = { offline: true, status: 0 };
const resize = jest.fn();

const photo = () => useOwnPhotos.getState().photos[0];
const attach = () => addOwnPhoto({ tripId: 'trip', stopId: 'stop', asset: ASSET });
const showButton = () => renderInApp(<AttachPhotos tripId="trip" stop={{ id: 'stop', title: 'Forno' }} />);
const attachButton = () => screen.getByLabelText('Attach photos to Forno');

async function saveAsync() {
  const file = new File(Paths.cache, 'converted.jpg');
  file.create({ overwrite: true });
  file.write('jpeg bytes');
  return { uri: file.uri };
}

beforeEach(async () => {
  // The phone's FormData, which takes `{ uri, name, type }` for a file.
  global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  jest.clearAllMocks();
  api.send.mockReset();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    release() {},
    renderAsync: async () => ({ saveAsync, release() {} }),
  });
  api.delete.mockResolvedValue();
  readTrip.mockReturnValue(TRIP);
  useConnection.setState({ offline: false });
  await storage.multiRemove(await storage.getAllKeys());
  await removeFiles(() => true);
  await openOwnPhotos('maria');
});

describe('attaching', () => {
  test('a picked photo is scaled down, leaves the cache, and is there after a restart', async () => {
    Picker.getMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
    Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
    Picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
    showButton();
    fireEvent.press(attachButton());
    await waitFor(() => expect(Picker.getMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(2));
    screen.unmount();
    expect(resize).toHaveBeenCalledWith({ height: 2560 });

    await openOwnPhotos('maria');
    const uri = await photoUri(photo(), 'full');
    expect(uri.startsWith(Paths.document.uri)).toBe(true);
    expect(await new File(uri).text()).toBe('jpeg bytes');
  });

  test('a refused permission disables attaching, explains why and links to Settings', async () => {
    Picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
    Picker.requestMediaLibraryPermissionsAsync.mockImplementation(async () => {
      Picker.getMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);
      return DENIED;
    });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    showButton();
    fireEvent.press(attachButton());
    await screen.findByText(/may not read your photo library/);
    expect(attachButton()).toBeDisabled();
    expect(Picker.launchImageLibraryAsync).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText(/^Open settings$/i));
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('backing up', () => {
  beforeEach(attach);

  test('sends the stored file, for Plus only', async () => {
    await backUpDuePhotos('free');
    expect(api.send).not.toHaveBeenCalled();
    await backUpDuePhotos('plus');
    expect(api.send.mock.calls[0][2].getParts()).toContainEqual(
      expect.objectContaining({ fieldName: 'photo', uri: await photoUri(photo()), type: 'image/jpeg' }),
    );
    expect(photo().backupState).toBe('backed_up');
  });

  test('retries after 2, 6 and 18 seconds, then waits for the retry button', async () => {
    const now = jest.spyOn(Date, 'now');
    const triedAt = [];
    api.send.mockImplementation(async () => {
      triedAt.push(Date.now() / 1000);
      throw Object.assign(new Error('Busy'), { status: 503 });
    });
    for (let second = 0; second < 120; second += 1) {
      now.mockReturnValue(second * 1000);
      await backUpDuePhotos('plus');
    }
    now.mockRestore();
    expect(triedAt).toEqual([0, 2, 8, 26]);
    expect(photo()).toMatchObject({ backupState: 'failed', error: 'Busy' });

    api.send.mockReset();
    await retryBackup(photo());
    await backUpDuePhotos('plus');
    expect(photo().backupState).toBe('backed_up');
  });

  test('time offline uses no tries', async () => {
    api.send.mockRejectedValue({ offline: true, status: 0 });
    for (let i = 0; i < 6; i += 1) await backUpDuePhotos('plus');
    useConnection.setState({ offline: true });
    await backUpDuePhotos('plus');
    expect(api.send).toHaveBeenCalledTimes(6);
    expect(photo().backupState).toBe('local');
    expect(photo().failures).toBeUndefined();
  });

  test('a server that asks the phone to slow down uses no tries, and is left alone for a while', async () => {
    api.send.mockRejectedValue({ status: 429, code: 'too_fast' });
    for (let i = 0; i < 2; i += 1) await backUpDuePhotos('plus');
    expect(api.send).toHaveBeenCalledTimes(1);
    expect(photo().backupState).toBe('local');
    expect(photo().failures).toBeUndefined();
  });

  test('a photo deleted during its upload is deleted on the server too', async () => {
    const { id } = photo();
    api.send.mockImplementation(() => deletePhoto(photo()));
    await backUpDuePhotos('plus');
    expect(api.delete).toHaveBeenCalledWith(`/photos/${id}`);
    expect(await mediaStore.list()).toEqual([]);
  });

  test('a photo of a deleted stop is not sent until the stop is back', async () => {
    readTrip.mockReturnValue({ ...TRIP, stops: [] });
    await backUpDuePhotos('plus');
    expect(api.send).not.toHaveBeenCalled();
    readTrip.mockReturnValue(TRIP);
    await backUpDuePhotos('plus');
    expect(photo().backupState).toBe('backed_up');
  });

  test('a photo that the user deleted on another phone is deleted here', async () => {
    await backUpDuePhotos('plus');
    readTrip.mockReturnValue({ ...TRIP, photos: [], deletedPhotoIds: [] });
    await catchUpOwnPhotos();
    expect(await mediaStore.list()).toHaveLength(1);
    readTrip.mockReturnValue({ ...TRIP, photos: [], deletedPhotoIds: [photo().id] });
    await catchUpOwnPhotos();
    expect([photo(), await mediaStore.list()]).toEqual([undefined, []]);
  });

  test('after a lost reply, a photo that the trip lists counts as backed up', async () => {
    api.send.mockRejectedValue(LOST);
    await backUpDuePhotos('plus');
    readTrip.mockReturnValue({ ...TRIP, photos: [{ id: photo().id }] });
    await catchUpOwnPhotos();
    expect(photo().backupState).toBe('backed_up');
  });

  test('after a lost reply, deleting the photo deletes it on the server, whether or not it is there', async () => {
    const { id } = photo();
    api.send.mockRejectedValue(LOST);
    await backUpDuePhotos('plus');
    api.delete.mockRejectedValue({ status: 404 });
    await deletePhoto(photo());
    expect(api.delete).toHaveBeenCalledWith(`/photos/${id}`);
    expect(photo()).toBeUndefined();
  });

  test('a reel that got no reply is sent again under the same id', async () => {
    api.send.mockRejectedValue(LOST);
    api.get.mockRejectedValue(LOST);
    const start = () => startReel('trip', [photo()]).catch((error) => error);
    const { reelId, message } = await start();
    await start();
    expect(message).toMatch(/may have started/);
    expect(api.send.mock.calls.map(([, , form]) => form.getAll('id'))).toEqual([[reelId], [reelId]]);
  });

  test('an upload cut short by closing the app no longer shows as running', async () => {
    await changeOwnPhoto(photo().id, { backupState: 'uploading' });
    await openOwnPhotos('maria');
    expect(photo().backupState).toBe('local');
  });
});

describe('files', () => {
  const members = { id: 'theirs', tripId: 'trip', backupState: 'backed_up' };
  beforeEach(() => api.get.mockResolvedValue(new ArrayBuffer(4)));

  test('a member’s photo is downloaded once, and deleting it removes the download', async () => {
    expect(await photoUri(members, 'small')).toBe(await photoUri(members, 'small'));
    expect(api.get).toHaveBeenCalledTimes(1);
    await deletePhoto(members);
    expect(await mediaStore.list()).toEqual([]);
  });

  test('a download that does not fit leaves no broken file', async () => {
    const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left');
    });
    await expect(photoUri(members, 'small')).rejects.toThrow('No space left');
    write.mockRestore();
    expect(await mediaStore.list()).toEqual([]);
  });

  test('saving to the library needs permission to add, and says so when refused', async () => {
    await attach();
    Library.requestPermissionsAsync.mockResolvedValueOnce(DENIED).mockResolvedValueOnce(GRANTED);
    await expect(savePhoto(photo())).rejects.toThrow(/Settings/);
    await savePhoto(photo());
    expect(Library.saveToLibraryAsync.mock.calls).toEqual([[await photoUri(photo())]]);
  });

  test('a file can be shared twice under one name', async () => {
    await attach();
    const file = { name: 'Rome.jpg', mimeType: 'image/jpeg', uri: await photoUri(photo()) };
    await shareFile(file);
    await shareFile(file);
    expect(await new File(shareAsync.mock.calls[1][0]).text()).toBe('jpeg bytes');
  });

  test('deleting an account removes its files and no one else’s', async () => {
    await attach();
    await openOwnPhotos('tom');
    await attach();
    await forgetPhotosOf('maria');
    expect(await mediaStore.list()).toEqual([`tom.${photo().id}.jpg`]);
  });
});
