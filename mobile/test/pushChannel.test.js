import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import * as Notifications from 'expo-notifications';

let mockServerUrl;
jest.mock('../src/services/serverAddress', () => ({ serverUrl: mockServerUrl }));
// The phone's XMLHttpRequest is not here, so axios talks through Node.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const HOUR_MS = 3_600_000;
const dataDir = mkdtempSync(path.join(os.tmpdir(), 'planner-push-'));
let server;

beforeAll(async () => {
  const env = { ...process.env, PORT: '0', DATA_DIR: dataDir, DATABASE_URL: '', LOG_LEVEL: 'error' };
  server = spawn(process.execPath, ['../backend/cli.js', 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  mockServerUrl = await new Promise((resolve) => {
    server.stdout.on('data', (text) => /ready at/.test(text) && resolve(/ready at (\S+)/.exec(text)[1]));
  });
}, 120_000);

afterAll(async () => {
  server.kill();
  await once(server, 'exit');
  rmSync(dataDir, { recursive: true });
});

async function signUp(name) {
  const { sendAs } = require('../src/api/client');
  const call = (token) => async (method, url, data) => (await sendAs(token, { method, url, data })).data;
  const { token, user } = await call()('post', '/auth/register', {
    email: `${name}@example.com`,
    password: 'polenta and risotto',
    displayName: name,
  });
  return {
    call: call(token),
    channel: require('../src/services/pushChannel').createPushChannel({ token, userId: user.id }),
  };
}

/** Someone whose home area is 5 km wide, once another user's truck 2 km away and due in an hour has been alerted. */
async function alertedNeighbour(name, homeLat) {
  const [neighbour, poster] = [await signUp(name), await signUp(`${name}-poster`)];
  await neighbour.call('patch', '/me', { homeLat, homeLng: 12.5, homeRadiusKm: 5 });
  const deviceToken = await neighbour.channel.register();
  const [startsAt, endsAt] = [1, 3].map((hours) => new Date(Date.now() + hours * HOUR_MS).toISOString());
  const truck = await poster.call('post', '/truck-stops', {
    truckName: 'Arepa van',
    lat: homeLat + 0.018,
    lng: 12.5,
    startsAt,
    endsAt,
  });
  while ((await neighbour.call('get', '/alerts')).items.length === 0)
    await new Promise((resolve) => setTimeout(resolve, 100));
  return { ...neighbour, truck, deviceToken };
}

beforeEach(() => Notifications.scheduleNotificationAsync.mockClear());

test('acceptance 9: a truck near home is pushed once and stored as an alert', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  const { call, channel, truck, deviceToken } = await alertedNeighbour('allowed', 41.9);
  const received = jest.fn();
  channel.onReceive(received);
  await channel.drain();
  await channel.drain();

  expect(deviceToken).toBe('device-token');
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: { title: 'Arepa van', body: expect.stringContaining('In your home area'), data: { refId: truck.id } },
      },
    ],
  ]);
  expect(received).toHaveBeenCalledTimes(1);
  expect((await call('get', '/alerts')).items).toMatchObject([{ kind: 'food_truck', refId: truck.id, read: false }]);
});

test('without permission the alert reaches only the app', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  const { channel } = await alertedNeighbour('refused', 45);
  const received = jest.fn();
  channel.onReceive(received);
  await channel.drain();
  expect(received).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('signing out stops notifications', async () => {
  const { call, channel } = await alertedNeighbour('leaver', 48);
  await call('post', '/auth/logout');
  await expect(channel.drain()).rejects.toMatchObject({ status: 401 });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the notification that started the app is reported', async () => {
  const data = { kind: 'event', refId: 'festival' };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  const opened = jest.fn();
  (await signUp('opener')).channel.onOpen(opened);
  expect(opened).toHaveBeenCalledWith(data);
});
