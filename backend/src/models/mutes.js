import { countRows, deleteMatching, upsert } from './queries.js';

/** A `where` condition that leaves out rows whose author, in `column` (a name or an expression), this user chose not to see. */
export const notMutedBy = (userId, column) => (eb) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom('mutedContributors')
        .select('contributorId')
        .where('mutedContributors.userId', '=', userId)
        .whereRef('contributorId', '=', column),
    ),
  );

/** Muting a contributor again keeps the first record. */
export const insertMute = (db, mute) =>
  upsert(db, 'mutedContributors', mute, ['userId', 'contributorId'], { userId: mute.userId })
    .returningAll()
    .executeTakeFirstOrThrow();

export const listMutes = (db, userId, limit) =>
  db
    .selectFrom('mutedContributors')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();

export const deleteMute = (db, userId, id) => deleteMatching(db, 'mutedContributors', { userId, id });

export const countMutes = (db, userId) => countRows(db.selectFrom('mutedContributors').where('userId', '=', userId));
