import { hash, randomBytes } from 'node:crypto';
import { batched } from '../db/batched.js';
import { textsIn } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared } from '../db/prepared.js';
import { keepLatest, upsert } from './queries.js';

/** A session is stored under its token's hash, so a copy of the database signs nobody in. */
export const sessionIdOf = (token) => hash('sha256', token);

export async function createSession(db, userId, createdAt, userAgent = null) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, createdAt, userAgent, lastUsedMs: Date.parse(createdAt) })
    .execute();
  return token;
}

const SESSION_ID_LENGTH = sessionIdOf('').length;

// Each key is a session's id, followed by the id of the trip that it is polling, if any.
const selectCallers = prepared((db, $) =>
  db
    .selectFrom(textsIn(db, $.keys).as('asked'))
    .innerJoin('sessions', (join) =>
      join.on('sessions.id', '=', sql`substr(asked.value, 1, ${sql.lit(SESSION_ID_LENGTH)})`),
    )
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('tripMembers', (join) =>
      join
        .onRef('tripMembers.userId', '=', 'users.id')
        .on('tripMembers.state', '=', sql.lit('active'))
        .on('tripMembers.tripId', '=', sql`substr(asked.value, ${sql.lit(SESSION_ID_LENGTH + 1)})`),
    )
    .leftJoin('trips', 'trips.id', 'tripMembers.tripId')
    .select(['asked.value as key', 'users.id', 'users.isModerator', 'users.plusExpiresAt', 'sessions.lastUsedMs'])
    .select(['tripMembers.role', 'trips.revision', 'trips.updatedAt']),
);

const findCaller = batched((db, keys) => selectCallers(db, { keys: JSON.stringify(keys) }));

/**
 * Only what every request needs. `findUser` has the rest. `polled` is the user's role in that trip and its version,
 * so that a poll of an unchanged trip needs no other read.
 */
export async function findUserByToken(db, token, polledTripId = '') {
  const row = await findCaller(db, sessionIdOf(token) + polledTripId);
  if (!row) return undefined;
  const { id, isModerator, plusExpiresAt, lastUsedMs, role, revision, updatedAt } = row;
  return { id, isModerator, plusExpiresAt, lastUsedMs, polled: role && { role, revision, updatedAt } };
}

export const deleteSession = (db, token) => db.deleteFrom('sessions').where('id', '=', sessionIdOf(token)).execute();

export const deleteSessionsOf = (db, userId) => db.deleteFrom('sessions').where('userId', '=', userId).execute();

export const deleteOtherSessions = (db, userId, token) =>
  db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', sessionIdOf(token)).execute();

export const listSessionsUsedSince = (db, userId, ms) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where((eb) => eb('lastUsedMs', '>', ms).or('lastUsedMs', 'is', null))
    .execute();

export const markSessionUsed = (db, token, lastUsedMs, userAgent) =>
  db.updateTable('sessions').set({ lastUsedMs, userAgent }).where('id', '=', sessionIdOf(token)).execute();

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
