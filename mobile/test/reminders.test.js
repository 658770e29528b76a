// expo-notifications' own code runs here, above a stand-in for the phone's scheduler and tray.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sendAs } from '../src/api/client';
import { clearNotifications } from '../src/services/notifier';
import { syncReminders } from '../src/services/reminders';

const mockPhone = { waiting: new Map(), tray: new Map(), shown: [], granted: true };

jest.mock('../src/api/client', () => ({ sendAs: jest.fn() }));
jest.mock('expo-notifications', () => {
  const actual = (file) => jest.requireActual(`expo-notifications/build/${file}`);
  return {
    ...actual('scheduleNotificationAsync'),
    ...actual('getAllScheduledNotificationsAsync'),
    ...actual('cancelScheduledNotificationAsync'),
    ...actual('cancelAllScheduledNotificationsAsync'),
    ...actual('Notifications.types'),
    AndroidImportance: {},
    setNotificationHandler() {},
    setNotificationChannelAsync() {},
    getPermissionsAsync: async () => ({ granted: mockPhone.granted }),
    dismissNotificationAsync: (id) => mockPhone.tray.delete(id),
    dismissAllNotificationsAsync: () => mockPhone.tray.clear(),
  };
});
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: {
    scheduleNotificationAsync(identifier, content, trigger) {
      if (trigger?.type !== 'date') mockPhone.shown.push(content.title);
      mockPhone[trigger?.type === 'date' ? 'waiting' : 'tray'].set(identifier, { identifier, content, trigger });
    },
    getAllScheduledNotificationsAsync: () => [...mockPhone.waiting.values()],
    cancelScheduledNotificationAsync: (id) => mockPhone.waiting.delete(id),
    cancelAllScheduledNotificationsAsync: () => mockPhone.waiting.clear(),
  },
}));

const FAIR = {
  id: 'fair',
  title: 'Fair',
  venueName: 'The hall',
  status: 'scheduled',
  changedAt: null,
  localStart: '2099-06-02T18:00',
  localEnd: '2099-06-02T20:00',
  remindAt: '2099-06-01T08:00:00.000Z',
};
const MOVED = { ...FAIR, changedAt: '2099-05-01T00:00:00.000Z', remindAt: '2099-06-04T08:00:00.000Z' };
const CANCELLED = { ...FAIR, status: 'cancelled', remindAt: null };

function serverLists(items, { isQuiet = false } = {}) {
  sendAs.mockResolvedValue({ data: { items, isQuiet } });
  return syncReminders({ token: 'token', userId: 'user' });
}

const waitingTimes = () => [...mockPhone.waiting.values()].map(({ trigger }) => new Date(trigger.timestamp).toJSON());

beforeEach(async () => {
  Object.assign(mockPhone, { shown: [], granted: true });
  await Promise.all([clearNotifications(), AsyncStorage.clear()]);
});

test('a reminder is scheduled once, corrected by a move and taken back by a cancellation, each said once', async () => {
  await serverLists([FAIR]);
  const [reminder] = mockPhone.waiting.values();
  expect(reminder).toMatchObject({
    content: {
      title: 'Tomorrow: Fair',
      body: expect.stringContaining('The hall'),
      data: { kind: 'event', refId: 'fair' },
    },
    trigger: { type: 'date', timestamp: Date.parse(FAIR.remindAt), channelId: 'alerts' },
  });
  await serverLists([FAIR]);
  expect([...mockPhone.waiting.values()][0]).toBe(reminder);

  await Promise.all([serverLists([MOVED]), serverLists([MOVED])]);
  expect(waitingTimes()).toEqual([MOVED.remindAt]);
  await serverLists([CANCELLED]);
  await serverLists([CANCELLED]);
  expect([waitingTimes(), mockPhone.shown]).toEqual([[], ['New time or venue: Fair', 'Cancelled: Fair']]);
});

test('a reminder that has gone off is not repeated, and leaves the tray when its event is cancelled', async () => {
  mockPhone.tray.set('reminder fair', {});
  await serverLists([{ ...FAIR, remindAt: '2020-01-01T08:00:00.000Z' }]);
  expect([waitingTimes(), [...mockPhone.tray.keys()]]).toEqual([[], ['reminder fair']]);
  await serverLists([CANCELLED]);
  expect([...mockPhone.tray.keys()]).toEqual(['change fair']);
});

test('during quiet hours a reminder is put right at once, and the news waits', async () => {
  await serverLists([FAIR]);
  await serverLists([CANCELLED], { isQuiet: true });
  expect([waitingTimes(), mockPhone.shown]).toEqual([[], []]);
  await serverLists([CANCELLED]);
  expect(mockPhone.shown).toEqual(['Cancelled: Fair']);
});

test('reminders outlast a failed call, and go with the interest, the permission or the sign-in', async () => {
  const endings = [
    () => serverLists([]),
    () => Object.assign(mockPhone, { granted: false }) && serverLists([FAIR]),
    clearNotifications,
  ];
  for (const end of endings) {
    mockPhone.granted = true;
    await serverLists([FAIR]);
    sendAs.mockRejectedValue(new Error('No signal'));
    await expect(syncReminders({ token: 'token', userId: 'user' })).rejects.toThrow('No signal');
    expect(waitingTimes()).toEqual([FAIR.remindAt]);
    await end();
    expect(waitingTimes()).toEqual([]);
  }
});

test('only the soonest 50 wait on the phone', async () => {
  await serverLists(Array.from({ length: 70 }, (_, i) => ({ ...FAIR, id: String(i) })));
  expect([...mockPhone.waiting.keys()]).toEqual(Array.from({ length: 50 }, (_, i) => `reminder ${i}`));
});
