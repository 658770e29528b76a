import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n';
import { serverClock } from '../store/connection';
import { newId } from './newId';

const CHANNEL_ID = 'alerts';
const TOKEN_WAIT_MS = 3000;
// iOS refuses a moment that is not at least a whole second ahead.
const SOONEST_MS = 2000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
// Expo Go refuses to make one, and shows the notification on the library's own channel.
const ensureChannel = async () =>
  isRunningInExpoGo() ||
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const mayNotify = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify() {
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** The token only names this device's outbox. With no push vendor, Android has none to give, and a random one serves. */
export function deviceToken() {
  const given = Notifications.getDevicePushTokenAsync().then(({ data }) => String(data), newId);
  let timer;
  const gaveUp = new Promise((resolve) => {
    timer = setTimeout(() => resolve(newId()), TOKEN_WAIT_MS);
  });
  return Promise.race([given, gaveUp]).finally(() => clearTimeout(timer));
}

/** A failed display is only logged: what it tells of is in the app too, and callers would try it again without end. */
export const showNotification = (notification) => display(notification).catch(console.warn);

async function display({ id, title, body, data }) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger: { channelId: CHANNEL_ID },
  });
}

export const remindsWhileClosed = true;

/** The system shows it at `atMs` on the server's clock, even with the app closed or after a restart. */
export async function scheduleNotification({ id, title, body, data, atMs }) {
  await ensureChannel();
  const date = Math.max(atMs - serverClock.offsetMs(), Date.now() + SOONEST_MS);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS gives a date trigger back as an interval, so the moment is kept in the data too.
    content: { title, body, data: { ...data, atMs } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

/** What is still to be shown, as `{ id, title, body, atMs }`. */
export const listScheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content: { title, body, data } }) => ({
    id: identifier,
    title,
    body,
    atMs: data?.atMs,
  }));

/** Whether it is still to be shown or already in the tray. */
export async function takeBackNotification(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

/** Also reports the notification that started the app, once. */
export function onNotificationOpened(handler) {
  function open(response) {
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  }
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) open(launchedBy);
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

export async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
