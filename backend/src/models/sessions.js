import { hash, randomBytes } from 'node:crypto';
import { preparedOne } from '../db/prepared.js';

/** A session is stored under its token's hash, so a copy of the database signs nobody in. */
export const sessionIdOf = (token) => hash('sha256', token);

export async function createSession(db, userId, createdAt) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, createdAt, lastUsedMs: Date.parse(createdAt) })
    .execute();
  return token;
}

const selectCaller = preparedOne((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.isModerator', 'users.plusExpiresAt', 'sessions.lastUsedMs'])
    .where('sessions.id', '=', $.id),
);

/** Only what every request needs. `findUser` has the rest. */
export const findUserByToken = (db, token) => selectCaller(db, { id: sessionIdOf(token) });

export const deleteSession = (db, token) => db.deleteFrom('sessions').where('id', '=', sessionIdOf(token)).execute();

export const deleteSessionsOf = (db, userId) => db.deleteFrom('sessions').where('userId', '=', userId).execute();

export const markSessionUsed = (db, token, lastUsedMs) =>
  db.updateTable('sessions').set({ lastUsedMs }).where('id', '=', sessionIdOf(token)).execute();

/** Sessions that were stored without a time of last use count as used now. */
export const markUndatedSessionsUsed = (db, lastUsedMs) =>
  db.updateTable('sessions').set({ lastUsedMs }).where('lastUsedMs', 'is', null).execute();

/** Keeps the `count` most recently used, and gives whether any went. */
export async function trimSessionsOf(db, userId, count) {
  const latest = db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastUsedMs', (order) => order.desc().nullsLast())
    .limit(count);
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'not in', latest)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Gives the ids of the users whose sessions went. */
export async function deleteSessionsUnusedSince(db, ms) {
  const rows = await db.deleteFrom('sessions').where('lastUsedMs', '<=', ms).returning('userId').execute();
  return [...new Set(rows.map(({ userId }) => userId))];
}
