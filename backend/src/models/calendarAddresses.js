import { hash, randomBytes } from 'node:crypto';
import { deleteMatching, upsert } from './queries.js';

const hashOf = (token) => hash('sha256', token);

const findBy = (db, column, value) =>
  db.selectFrom('calendarAddresses').select(['userId', 'createdAt']).where(column, '=', value).executeTakeFirst();

/** Gives the new address's token. The user's earlier one stops working. */
export async function replaceCalendarAddress(db, userId, createdAt) {
  const token = randomBytes(32).toString('base64url');
  const address = { tokenHash: hashOf(token), createdAt };
  await upsert(db, 'calendarAddresses', { userId, ...address }, ['userId'], address).execute();
  return token;
}

export const findCalendarAddressOf = (db, userId) => findBy(db, 'userId', userId);

export const findCalendarAddress = (db, token) => findBy(db, 'tokenHash', hashOf(token));

export const deleteCalendarAddress = (db, userId) => deleteMatching(db, 'calendarAddresses', { userId });
