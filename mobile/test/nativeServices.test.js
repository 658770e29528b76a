// Runs as iOS and as Android, each as a release build and as Expo Go. The stand-ins must load first.
import { resetPhone } from './support/phone';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { sendAs } from '../src/api/client';
import { captureImage } from '../src/services/captureImage';
import { mapStore } from '../src/services/mapStore';
import { mediaStore } from '../src/services/mediaStore';
import { askToNotify, deviceToken } from '../src/services/notifier';
import { createPushChannel } from '../src/services/pushChannel';
import { syncReminders } from '../src/services/reminders';
import { saveImage } from '../src/services/saveImage';
import { shareFile } from '../src/services/share';
import { storage } from '../src/services/storage';
import { restoreSession } from '../src/store/account';
import { serverClock } from '../src/store/connection';
import { useSession } from '../src/store/session';

jest.mock('../src/api/client', () => ({ sendAs: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('../src/services/newId', () => ({ newId: () => 'random-id' }));

const SESSION = { token: 'token', userId: 'user' };
const WHEN = { localStart: '2099-06-02T18:00', localEnd: '2099-06-02T20:00' };
const ALERT = { id: 'alert', kind: 'event', reason: 'wishlist', title: 'Fair', where: 'Rome', ...WHEN };
const FAIR = {
  id: 'fair',
  title: 'Fair',
  venueName: 'Hall',
  status: 'scheduled',
  remindAt: '2099-06-01T08:00Z',
  ...WHEN,
};

/** An outbox that holds its alert until it is told that it was shown. */
function serveOutbox() {
  const outbox = { registered: true, items: [ALERT] };
  sendAs.mockImplementation(async (_token, { url }) => {
    if (url.endsWith('/shown')) outbox.items = [];
    return { data: { ...outbox } };
  });
  return outbox;
}

function serveInterests(items) {
  sendAs.mockResolvedValue({ data: { items } });
  return syncReminders(SESSION);
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a release build', false],
  ['Expo Go', true],
])('in %s', (_name, isExpoGo) => {
  let phone;
  beforeEach(async () => {
    phone = resetPhone({ isExpoGo });
    for (const level of ['warn', 'debug']) jest.spyOn(console, level).mockImplementation(() => {});
    serverClock.learn(Date.now());
    await storage.clear();
  });

  test('the permission is asked for, and an alert is shown and acknowledged', async () => {
    expect(await askToNotify()).toBe(true);
    const outbox = serveOutbox();
    await createPushChannel(SESSION).drain();
    expect([[...phone.tray.keys()], outbox.items]).toEqual([['alert'], []]);
    expect([...phone.channels]).toEqual(Platform.OS === 'android' && !isExpoGo ? ['alerts'] : []);
  });

  test('an alert that cannot be shown still reaches the app, and does not come again', async () => {
    Object.assign(phone, { permission: 'granted', displayFails: true });
    const [outbox, channel, received] = [serveOutbox(), createPushChannel(SESSION), jest.fn()];
    channel.onReceive(received);
    await channel.drain();
    expect([received.mock.calls, outbox.items]).toEqual([[[ALERT]], []]);
  });

  test('the device gets a token, with or without a push vendor', async () => {
    expect(await deviceToken()).toBe(Platform.OS === 'ios' ? 'apple-token' : 'random-id');
  });

  test('a change that cannot be shown still moves the reminder', async () => {
    Object.assign(phone, { permission: 'granted', displayFails: true });
    await serveInterests([FAIR]);
    await serveInterests([{ ...FAIR, changedAt: '2099-05-01T00:00Z', remindAt: '2099-06-04T08:00Z' }]);
    expect(phone.waiting.get('reminder fair').trigger.timestamp).toBeCloseTo(Date.parse('2099-06-04T08:00Z'), -4);
  });

  test('on a phone whose clock is an hour ahead, a reminder goes off at the true time', async () => {
    phone.permission = 'granted';
    const trueNow = Date.now() - 3_600_000;
    serverClock.learn(trueNow);
    await serveInterests([{ ...FAIR, remindAt: new Date(trueNow + 600_000).toJSON() }]);
    expect(Math.round((phone.waiting.get('reminder fair').trigger.timestamp - Date.now()) / 60_000)).toBe(10);
  });

  test('a poster can be shared and saved, whatever its trip is called', async () => {
    for (const name of ['Kraków: 100% #1.png', 'captured_view.png']) {
      const image = { uri: await captureImage({}), name, mimeType: 'image/png' };
      await shareFile(image);
      await saveImage(image);
    }
    expect(phone.shared).toEqual([
      ['Kraków-100-1.png', 'pixels'],
      ['captured-view.png', 'pixels'],
    ]);
    expect(phone.library).toEqual(['pixels', 'pixels']);
  });

  test('a recovery code that was saved as a file leaves the phone at the next start, or with the session', async () => {
    const namesIn = (folder) => folder.list().flatMap((entry) => (entry.list ? namesIn(entry) : entry.name));
    const signOut = () => useSession.setState({ token: null });
    for (const forget of [restoreSession, signOut]) {
      useSession.setState({ token: 'token' });
      await shareFile({ name: 'code.txt', mimeType: 'text/plain', text: 'ABCD-EFGH' });
      expect(namesIn(Paths.cache)).toContain('code.txt');
      await forget();
      expect(namesIn(Paths.cache)).not.toContain('code.txt');
    }
  });
});

test('a full phone keeps no part of a tile or a photo', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function fillUp() {
    this.create({ overwrite: true });
    throw new Error('No space left on device');
  });
  for (const store of [mapStore, mediaStore]) {
    await expect(store.write('piece', new Uint8Array(4))).rejects.toThrow('No space');
    expect(await store.list()).toEqual([]);
  }
});

test('removing a file twice is harmless, as it is in a browser', async () => {
  for (const store of [mapStore, mediaStore]) {
    await store.write('piece', new Uint8Array(4));
    await Promise.all([store.remove('piece'), store.remove('piece')]);
    expect(await store.list()).toEqual([]);
  }
});

test('under `npm run phone` the server is on the computer that the QR code named', () => {
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_SERVER_PORT: '4100' });
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ ...Constants, expoConfig: { hostUri: '192.168.1.20:8081' } }));
    expect(require('../src/services/serverAddress').serverUrl).toBe('http://192.168.1.20:4100');
  });
});
