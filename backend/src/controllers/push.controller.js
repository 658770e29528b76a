import { isQuietAt } from '../../../domain/alerts.js';
import { timeOfWall, wallAt } from '../../../domain/wallClock.js';
import { bearerToken } from '../middleware/authenticate.js';
import { findAlerts } from '../models/alerts.js';
import { findQuietHours } from '../models/alertSettings.js';
import { deleteFromOutbox, listOutbox, saveDevice } from '../models/push.js';
import { sessionIdOf } from '../models/sessions.js';
import { updateUser } from '../models/users.js';
import { presentAlerts } from '../services/alerts/alertView.js';

const deviceIdOf = (req) => sessionIdOf(bearerToken(req));

export async function register({ db, req, user, body }) {
  await updateUser(db, user.id, { pushToken: body.token });
  await saveDevice(db, { id: deviceIdOf(req), userId: user.id, token: body.token });
}

async function isQuietNow({ db, user, now }) {
  const hours = await findQuietHours(db, user.id);
  return Boolean(hours) && isQuietAt(hours, timeOfWall(wallAt(now, hours.timeZone)));
}

const isStillNews = ({ read, status }) => !read && (status === 'current' || status === 'changed');

export async function outbox(context) {
  const { db, req, user, now } = context;
  const refIds = await listOutbox(db, deviceIdOf(req));
  const reply = { registered: refIds !== null, items: [], next: null };
  if (!refIds?.length || (await isQuietNow(context))) return reply;

  const alerts = await presentAlerts(db, await findAlerts(db, user.id, refIds), now);
  const stale = alerts.filter((alert) => !isStillNews(alert)).map((alert) => alert.refId);
  if (stale.length > 0) await deleteFromOutbox(db, deviceIdOf(req), stale);
  return { ...reply, items: alerts.filter(isStillNews) };
}

export async function acknowledge({ db, req, body }) {
  if (body.ids.length > 0) await deleteFromOutbox(db, deviceIdOf(req), body.ids);
}
