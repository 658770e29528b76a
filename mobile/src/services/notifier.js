import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n';
import { newId } from './newId';

const CHANNEL_ID = 'alerts';
const TOKEN_WAIT_MS = 3000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
const ensureChannel = () =>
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

export async function showNotification({ id, title, body, data }) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger: { channelId: CHANNEL_ID },
  });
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

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();
