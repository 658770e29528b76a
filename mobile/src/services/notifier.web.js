import { newId } from './newId';

const handlers = new Set();
const showing = new Set();

// Chrome on Android has the API but refuses to construct a notification outside a service worker.
const supported = () => 'Notification' in globalThis && !/Android/.test(navigator.userAgent);

export const mayNotify = async () => supported() && Notification.permission === 'granted';

export const askToNotify = async () => supported() && (await Notification.requestPermission()) === 'granted';

export const deviceToken = async () => newId();

export async function showNotification({ id, title, body, data }) {
  const notification = new Notification(title, { body, tag: id });
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    globalThis.focus();
    for (const handler of handlers) handler(data);
  };
}

export function onNotificationOpened(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

export async function clearNotifications() {
  for (const notification of showing) notification.close();
}
