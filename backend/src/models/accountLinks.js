// One-time links, stored as hashes. An account has at most one for each `purpose`: `reset` or `export`.
import { hash, randomBytes } from 'node:crypto';
import { deleteMatching, upsert } from './queries.js';

const hashOf = (token) => hash('sha256', token);

/** Gives the new link's token. The earlier one stops working. */
export async function replaceLink(db, { userId, purpose, sessionId = null, expiresAtMs }) {
  const token = randomBytes(32).toString('base64url');
  const link = { tokenHash: hashOf(token), sessionId, expiresAtMs };
  await upsert(db, 'accountLinks', { userId, purpose, ...link }, ['userId', 'purpose'], link).execute();
  return token;
}

const working = (query, { purpose, token, now }) =>
  query.where('tokenHash', '=', hashOf(token)).where('purpose', '=', purpose).where('expiresAtMs', '>', now);

export const findLink = (db, link) => working(db.selectFrom('accountLinks'), link).select('userId').executeTakeFirst();

/** Uses a link up. Of two callers at once, one gets `{ userId }` and the other undefined. */
export const spendLink = (db, link) =>
  working(db.deleteFrom('accountLinks'), link).returning('userId').executeTakeFirst();

export const deleteLinksOf = (db, userId) => deleteMatching(db, 'accountLinks', { userId });
