// There is no push vendor. The server keeps an outbox for each device, and this channel drains it.
import { sendAs } from '../api/client';
import { alertDetail, alertReason } from '../i18n/alertText';
import { accountKey } from '../store/session';
import { deviceToken, mayNotify, onNotificationOpened, showNotification } from './notifier';
import { storage } from './storage';

const REMEMBERED = 200;

/** A `PushChannel` for one session: `register()`, `onReceive(handler)`, `onOpen(handler)`, and `drain()` to fetch now. */
export function createPushChannel({ token, userId }) {
  const call = async (method, url, data) => (await sendAs(token, { method, url, data })).data;
  const shownKey = accountKey(userId, 'cache:shown-alerts');
  const receivers = new Set();
  let draining = null;

  async function register() {
    const device = await deviceToken();
    await call('put', '/push/device', { token: device });
    return device;
  }

  // What was shown is written down before the server is told, so a lost reply cannot show an alert twice.
  async function showOnce(alert) {
    const shown = JSON.parse(await storage.getItem(shownKey)) ?? [];
    if (shown.includes(alert.id)) return;
    if (await mayNotify()) {
      const body = `${alertDetail(alert)}\n${alertReason(alert)}`;
      await showNotification({
        id: alert.id,
        title: alert.title,
        body,
        data: { id: alert.id, kind: alert.kind, refId: alert.refId, eventId: alert.eventId },
      });
    }
    await storage.setItem(shownKey, JSON.stringify([...shown, alert.id].slice(-REMEMBERED)));
    for (const receiver of receivers) receiver(alert);
  }

  async function drainOutbox() {
    const { registered, items } = await call('get', '/push/outbox');
    if (!registered) await register();
    for (const alert of items) await showOnce(alert);
    if (items.length > 0) await call('post', '/push/outbox/shown', { ids: items.map((alert) => alert.id) });
  }

  return {
    register,
    drain: () => (draining ??= drainOutbox().finally(() => (draining = null))),
    onReceive(handler) {
      receivers.add(handler);
      return () => receivers.delete(handler);
    },
    onOpen: onNotificationOpened,
  };
}
