import { newId } from './newId';

const handlers = new Set();
const showing = new Set();
const scheduled = new Map();

// A longer timer would go off at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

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

/** A browser cannot schedule a notification, so it waits on a timer for as long as the page stays open. */
export const remindsWhileClosed = false;

export async function scheduleNotification(notification) {
  const inMs = notification.atMs - Date.now();
  if (inMs > LONGEST_TIMER_MS) return;
  const show = () => scheduled.delete(notification.id) && showNotification(notification);
  scheduled.set(notification.id, { ...notification, timer: setTimeout(show, inMs) });
}

export const listScheduled = async () => [...scheduled.values()];

export async function takeBackNotification(id) {
  clearTimeout(scheduled.get(id)?.timer);
  scheduled.delete(id);
  for (const notification of showing) if (notification.tag === id) notification.close();
}

export function onNotificationOpened(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

export async function clearNotifications() {
  for (const id of scheduled.keys()) await takeBackNotification(id);
  for (const notification of showing) notification.close();
}
