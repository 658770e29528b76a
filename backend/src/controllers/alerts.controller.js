import { coarsePosition, isQuietNow } from '../../../domain/events/alerts.js';
import { instantAndId } from '../../../domain/schemas/common.js';
import { readCursor, toPage } from '../http/paging.js';
import { bearerToken } from '../middleware/authenticate.js';
import { countAlerts, findAlerts, listAlerts, markAlertsRead } from '../models/alerts.js';
import * as settings from '../models/alertSettings.js';
import { findQuietHours } from '../models/alertSettings.js';
import { deleteFromOutbox, deviceIdOf, listOutbox, saveDevice } from '../models/push.js';
import { sessionIdOf } from '../models/sessions.js';
import { updateUser } from '../models/users.js';
import { presentAlerts, presentQuietHours } from '../views/alerts.view.js';

export async function list({ db, user, query, now }) {
  const before = readCursor(query.cursor, instantAndId);
  const rows = await listAlerts(db, user.id, { before, limit: query.limit + 1 });
  const { items, next } = toPage(rows, query.limit, (alert) => [alert.sentAt, alert.refId]);
  return { items: await presentAlerts(db, items, now), next };
}

export const counts = ({ db, user }) => countAlerts(db, user.id);

export async function markRead(context) {
  const { db, user, body } = context;
  if (body.ids?.length !== 0) await markAlertsRead(db, user.id, body.ids);
  return counts(context);
}

export const showQuietHours = async ({ db, user }) => presentQuietHours(await findQuietHours(db, user.id));

export async function setQuietHours({ db, user, body }) {
  await settings.saveQuietHours(db, user.id, body);
  return presentQuietHours(body);
}

export async function clearQuietHours({ db, user }) {
  await settings.deleteQuietHours(db, user.id);
}

export async function setLocation({ db, user, body, at }) {
  await settings.saveLocation(db, user.id, { ...coarsePosition(body), seenAt: at });
}

export async function clearLocation({ db, user }) {
  await settings.deleteLocation(db, user.id);
}

const signInOf = ({ req, user }) => ({ userId: user.id, sessionId: sessionIdOf(bearerToken(req)) });

export async function registerDevice({ db, req, user, body }) {
  await updateUser(db, user.id, { pushToken: body.token });
  await saveDevice(db, { ...signInOf({ req, user }), token: body.token });
}

const isStillNews = ({ read, status }) => !read && (status === 'current' || status === 'changed');

export async function outbox(context) {
  const { db, user, now } = context;
  const deviceId = deviceIdOf(signInOf(context));
  const refIds = await listOutbox(db, deviceId);
  const reply = { registered: refIds !== null, items: [], next: null };
  if (!refIds?.length || isQuietNow(await findQuietHours(db, user.id), now)) return reply;

  const alerts = await presentAlerts(db, await findAlerts(db, user.id, refIds), now);
  const items = alerts.filter(isStillNews);
  const stale = refIds.filter((refId) => !items.some((alert) => alert.refId === refId));
  if (stale.length > 0) await deleteFromOutbox(db, deviceId, stale);
  return { ...reply, items };
}

export async function acknowledge({ db, req, user, body }) {
  if (body.ids.length > 0) await deleteFromOutbox(db, deviceIdOf(signInOf({ req, user })), body.ids);
}
