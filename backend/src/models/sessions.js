import { hash, randomBytes } from 'node:crypto';
import { preparedOne } from '../db/prepared.js';

/** A session is stored under its token's hash, so a copy of the database signs nobody in. */
export const sessionIdOf = (token) => hash('sha256', token);

export async function createSession(db, userId, createdAt) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, createdAt })
    .execute();
  return token;
}

const selectCaller = preparedOne((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.isModerator', 'users.plusExpiresAt'])
    .where('sessions.id', '=', $.id),
);

/** Only what every request needs. `findUser` has the rest. */
export const findUserByToken = (db, token) => selectCaller(db, { id: sessionIdOf(token) });

export const deleteSession = (db, token) => db.deleteFrom('sessions').where('id', '=', sessionIdOf(token)).execute();

export const deleteSessionsOf = (db, userId) => db.deleteFrom('sessions').where('userId', '=', userId).execute();
