import { isQuietAt } from '../../../domain/events/alerts.js';
import { timeOfWall, wallAt } from '../../../domain/localTime.js';
import { bearerToken } from '../middleware/authenticate.js';
import { findAlerts } from '../models/alerts.js';
import { findQuietHours } from '../models/alertSettings.js';
import { deleteFromOutbox, deviceIdOf, listOutbox, saveDevice } from '../models/push.js';
import { sessionIdOf } from '../models/sessions.js';
import { updateUser } from '../models/users.js';
import { presentAlerts } from '../views/alerts.view.js';

const signInOf = ({ req, user }) => ({ userId: user.id, sessionId: sessionIdOf(bearerToken(req)) });

export async function register({ db, req, user, body }) {
  await updateUser(db, user.id, { pushToken: body.token });
  await saveDevice(db, { ...signInOf({ req, user }), token: body.token });
}

async function isQuietNow({ db, user, now }) {
  const hours = await findQuietHours(db, user.id);
  return Boolean(hours) && isQuietAt(hours, timeOfWall(wallAt(now, hours.timeZone)));
}

const isStillNews = ({ read, status }) => !read && (status === 'current' || status === 'changed');

export async function outbox(context) {
  const { db, user, now } = context;
  const deviceId = deviceIdOf(signInOf(context));
  const refIds = await listOutbox(db, deviceId);
  const reply = { registered: refIds !== null, items: [], next: null };
  if (!refIds?.length || (await isQuietNow(context))) return reply;

  const alerts = await presentAlerts(db, await findAlerts(db, user.id, refIds), now);
  const items = alerts.filter(isStillNews);
  const stale = refIds.filter((refId) => !items.some((alert) => alert.refId === refId));
  if (stale.length > 0) await deleteFromOutbox(db, deviceId, stale);
  return { ...reply, items };
}

export async function acknowledge({ db, req, user, body }) {
  if (body.ids.length > 0) await deleteFromOutbox(db, deviceIdOf(signInOf({ req, user })), body.ids);
}
