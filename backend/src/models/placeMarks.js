import { prepared } from '../db/prepared.js';
import { countRows, deleteMatching } from './queries.js';

const selectMarks = prepared((db, $) =>
  db.selectFrom('placeMarks').select(['placeId', 'venueId', 'mark']).where('userId', '=', $.userId),
);

export const listMarks = (db, userId) => selectMarks(db, { userId });

export const countMarks = (db, userId) => countRows(db.selectFrom('placeMarks').where('userId', '=', userId));

export const deleteMark = (db, userId, venueId) => deleteMatching(db, 'placeMarks', { userId, venueId });

export const insertMark = (db, mark) => db.insertInto('placeMarks').values(mark).execute();
