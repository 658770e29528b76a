import { prepared, preparedOne, slotsFor } from '../db/prepared.js';

export const findReply = preparedOne((db, $) =>
  db
    .selectFrom('replies')
    .select(['request', 'digest', 'json', 'reloadAs'])
    .where('userId', '=', $.userId)
    .where('key', '=', $.key),
);

export const saveReply = prepared((db, $) =>
  db.insertInto('replies').values(slotsFor($, ['userId', 'key', 'request', 'digest', 'json', 'reloadAs', 'createdAt'])),
);

/** The value of the `request` column for a key that its sender gave up on. */
export const ABANDONED = 'abandoned';

/** Takes the key unless a write has it. On PostgreSQL this waits for a write that is storing its reply right now. */
export const abandonKey = (db, { userId, key, createdAt }) =>
  db
    .insertInto('replies')
    .values({ userId, key, request: ABANDONED, json: 'null', createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteRepliesBefore = (db, instant) => db.deleteFrom('replies').where('createdAt', '<', instant).execute();
