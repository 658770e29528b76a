import { prepared, preparedOne, slotsFor } from '../db/prepared.js';

export const findReply = preparedOne((db, $) =>
  db.selectFrom('replies').select(['request', 'json']).where('userId', '=', $.userId).where('key', '=', $.key),
);

export const saveReply = prepared((db, $) =>
  db.insertInto('replies').values(slotsFor($, ['userId', 'key', 'request', 'json', 'createdAt'])),
);

export const deleteRepliesBefore = (db, instant) => db.deleteFrom('replies').where('createdAt', '<', instant).execute();
