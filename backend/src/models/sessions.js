import { hash, randomBytes } from 'node:crypto';
import { preparedOne } from '../db/prepared.js';
import { keepLatest, upsert } from './queries.js';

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

// The network addresses that an account has been used from, so that strangers' wrong guesses cannot lock it out there.

const KEPT_FOR_EACH_USER = 20;

const digestOf = (userId, address) => hash('sha256', `${userId} ${address}`);

export async function rememberAddress(db, userId, address, lastUsedMs) {
  const digest = digestOf(userId, address);
  await upsert(db, 'knownAddresses', { userId, digest, lastUsedMs }, ['userId', 'digest'], { lastUsedMs }).execute();
  await keepLatest(db, 'knownAddresses', { userId }, { by: 'lastUsedMs', count: KEPT_FOR_EACH_USER, key: 'digest' });
}

export async function isKnownAddress(db, email, address) {
  const known = await db
    .selectFrom('knownAddresses')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'digest'])
    .where('email', '=', email)
    .execute();
  return known.some(({ userId, digest }) => digest === digestOf(userId, address));
}

export const forgetAddressesUnusedSince = (db, ms) =>
  db.deleteFrom('knownAddresses').where('lastUsedMs', '<=', ms).execute();
