// The network addresses that an account has been used from, so that strangers' wrong guesses cannot lock it out there.
import { hash } from 'node:crypto';
import { keepLatest, upsert } from './queries.js';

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
