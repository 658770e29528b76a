import { coarsePosition } from '../../../domain/events/alerts.js';
import { instantAndId } from '../../../domain/schemas/cursors.js';
import { readCursor, toPage } from '../http/paging.js';
import { countAlerts, listAlerts, markAlertsRead } from '../models/alerts.js';
import * as settings from '../models/alertSettings.js';
import { presentAlerts } from '../views/alerts.view.js';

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

export const showQuietHours = ({ db, user }) => settings.findQuietHours(db, user.id);

export async function setQuietHours({ db, user, body }) {
  await settings.saveQuietHours(db, user.id, body);
  return body;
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
