import { findById, insertUnlessTaken, updateById } from './queries.js';

export const findReel = (db, id) => findById(db, 'reels', id);

/** Newest first. */
export const listReels = (db, tripId) =>
  db.selectFrom('reels').selectAll().where('tripId', '=', tripId).orderBy('createdAt', 'desc').orderBy('id').execute();

/** Newest first. */
export const listReelsOfUser = (db, userId) =>
  db
    .selectFrom('reels')
    .select(['id', 'tripId', 'mediaKey'])
    .where('ownerId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

/** Undefined when the id is taken. */
export const insertReel = (db, reel) => insertUnlessTaken(db, 'reels', reel, 'id');

/** Changes a reel that is still being made, and gives undefined for one that is finished or gone. */
export const advanceReel = (db, id, changes) =>
  updateById(db, 'reels', id, changes).where('state', 'in', ['queued', 'rendering']).returningAll().executeTakeFirst();

export const deleteReel = (db, id) => db.deleteFrom('reels').where('id', '=', id).execute();

export const deleteReelsOfUser = (db, userId) =>
  db.deleteFrom('reels').where('ownerId', '=', userId).returningAll().execute();
