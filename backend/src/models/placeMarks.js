import { prepared } from '../db/prepared.js';
import { countRows, deleteMatching } from './queries.js';

const selectMarks = prepared((db, $) =>
  db.selectFrom('placeMarks').select(['placeId', 'venueId', 'mark']).where('userId', '=', $.userId),
);

export const listMarks = (db, userId) => selectMarks(db, { userId });

export const countMarks = (db, userId) => countRows(db.selectFrom('placeMarks').where('userId', '=', userId));

export const deleteMark = (db, userId, venueId) => deleteMatching(db, 'placeMarks', { userId, venueId });

export const insertMark = (db, mark) => db.insertInto('placeMarks').values(mark).execute();

export const listMarkedPlaces = (db, userId, limit) =>
  db
    .selectFrom('places')
    .selectAll()
    .where('id', 'in', db.selectFrom('placeMarks').select('venueId').where('userId', '=', userId))
    .where('hidden', '=', false)
    .orderBy('name')
    .orderBy('id')
    .limit(limit)
    .execute();
