import { prepared, preparedOne, slotsFor } from '../db/prepared.js';
import { insertUnlessTaken } from './queries.js';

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
  insertUnlessTaken(db, 'replies', { userId, key, request: ABANDONED, json: 'null', createdAt });

export const deleteRepliesBefore = (db, instant) => db.deleteFrom('replies').where('createdAt', '<', instant).execute();
