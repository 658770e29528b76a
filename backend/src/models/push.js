import { ALERT_RULES } from '../../../domain/events/alerts.js';
import { sql } from '../db/kysely.js';
import { prepared } from '../db/prepared.js';
import { updateById, upsert } from './queries.js';

/** The user's id leads, so that a fan-out, which goes in user order, writes to neighbouring pages of the outbox. */
export const deviceIdOf = ({ userId, sessionId }) => `${userId} ${sessionId.slice(0, 16)}`;

/**
 * A token names one device, so an earlier session that registered it stops getting its alerts. Past the limit on
 * devices, the one that signed in longest ago makes room.
 */
export async function saveDevice(db, { userId, sessionId, token }) {
  const id = deviceIdOf({ userId, sessionId });
  const newestOthers = db
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .select('pushDevices.id')
    .where('pushDevices.userId', '=', userId)
    .where('token', '!=', token)
    .where('pushDevices.id', '!=', id)
    .orderBy('sessions.createdAt', 'desc')
    .limit(ALERT_RULES.pushDevices - 1);
  await db
    .deleteFrom('pushDevices')
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('token', '=', token), eb('id', 'not in', newestOthers)]))
    .where('id', '!=', id)
    .execute();
  await upsert(db, 'pushDevices', { id, userId, sessionId, token }, ['id'], { token }).execute();
}

const selectOutbox = prepared((db, $) =>
  db
    .selectFrom('pushDevices')
    .leftJoin('pushOutbox', 'pushOutbox.deviceId', 'pushDevices.id')
    .select('refId')
    .where('pushDevices.id', '=', $.deviceId),
);

/** The ids of the alerts that a device has yet to show, or null when it is not registered. */
export async function listOutbox(db, deviceId) {
  const rows = await selectOutbox(db, { deviceId });
  return rows.length === 0 ? null : rows.map((row) => row.refId).filter(Boolean);
}

export const addToOutboxes = (db, userIds, refId, at) =>
  db
    .insertInto('pushOutbox')
    .columns(['deviceId', 'refId', 'createdAt'])
    .expression(
      db
        .selectFrom('pushDevices')
        .select(['id', sql.val(refId).as('refId'), sql.val(at).as('createdAt')])
        .where('userId', 'in', userIds),
    )
    .execute();

export const deleteFromOutbox = (db, deviceId, refIds) =>
  db.deleteFrom('pushOutbox').where('deviceId', '=', deviceId).where('refId', 'in', refIds).execute();

/** Gives how many went, which is at most `limit`. */
export async function deleteOutboxBefore(db, instant, limit) {
  const old = db.selectFrom('pushOutbox').select(['deviceId', 'refId']).where('createdAt', '<', instant).limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom('pushOutbox')
    .where((eb) => eb(eb.refTuple('deviceId', 'refId'), 'in', old))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

/** Call after ending sessions: the user's `pushToken` becomes that of a device that is still signed in, or null. */
export const refreshPushToken = (db, userId) =>
  updateById(db, 'users', userId, {
    pushToken: db.selectFrom('pushDevices').select('token').where('userId', '=', userId).limit(1),
  }).execute();
