import { hasRows, upsert } from './queries.js';

export const isSuspended = async (db, userId) =>
  Boolean(userId) && hasRows(db.selectFrom('suspensions').where('userId', '=', userId));

/** Suspending an account again keeps the first record, and gives it. */
export const insertSuspension = (db, suspension) =>
  upsert(db, 'suspensions', suspension, ['userId'], { userId: suspension.userId })
    .returningAll()
    .executeTakeFirstOrThrow();

export const deleteSuspensionOf = (db, userId) => db.deleteFrom('suspensions').where('userId', '=', userId).execute();

/** The operator's own suspensions are not the moderators' to see or lift. */
const byModerators = (db) =>
  db
    .selectFrom('suspensions')
    .leftJoin('users', 'users.id', 'moderatorId')
    .selectAll('suspensions')
    .select('users.displayName as moderatorName')
    .where('cause', '!=', 'operator');

export const findSuspension = (db, id) => byModerators(db).where('suspensions.id', '=', id).executeTakeFirst();

export const listSuspensions = (db, limit) =>
  byModerators(db).orderBy('suspensions.createdAt', 'desc').orderBy('suspensions.id').limit(limit).execute();
