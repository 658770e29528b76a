// The network addresses that an account has been used from, so that strangers' wrong guesses cannot lock it out there.
import { hash } from 'node:crypto';

const KEPT_FOR_EACH_USER = 20;

const digestOf = (userId, address) => hash('sha256', `${userId} ${address}`);

export async function rememberAddress(db, userId, address, lastUsedMs) {
  const digest = digestOf(userId, address);
  await db
    .insertInto('knownAddresses')
    .values({ userId, digest, lastUsedMs })
    .onConflict((conflict) => conflict.columns(['userId', 'digest']).doUpdateSet({ lastUsedMs }))
    .execute();
  const latest = db
    .selectFrom('knownAddresses')
    .select('digest')
    .where('userId', '=', userId)
    .orderBy('lastUsedMs', 'desc')
    .limit(KEPT_FOR_EACH_USER);
  await db.deleteFrom('knownAddresses').where('userId', '=', userId).where('digest', 'not in', latest).execute();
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
