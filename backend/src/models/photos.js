import { PHOTO_LIMITS } from '../../../domain/media/photos.js';
import { prepared } from '../db/prepared.js';
import { countRows, findById, hasRows, insertUnlessTaken, keepLatest, updateById, valuesOf } from './queries.js';

export const findPhoto = (db, id) => findById(db, 'photos', id);

const selectPhotos = prepared((db, $) =>
  db.selectFrom('photos').selectAll().where('tripId', '=', $.tripId).orderBy('takenAt').orderBy('id'),
);

export const listPhotos = (db, tripId) => selectPhotos(db, { tripId });

export const countPhotos = (db, tripId) => countRows(db.selectFrom('photos').where('tripId', '=', tripId));

export const countPhotosOfUser = (db, userId) => countRows(db.selectFrom('photos').where('ownerId', '=', userId));

/** Undefined when the id is taken. */
export const insertPhoto = (db, photo) => insertUnlessTaken(db, 'photos', photo, 'id');

export async function deletePhoto(db, { id, tripId }) {
  await updateById(db, 'trips', tripId, { coverPhotoId: null }).where('coverPhotoId', '=', id).execute();
  await db.deleteFrom('photos').where('id', '=', id).execute();
}

export async function deletePhotosOfUser(db, userId) {
  const own = db.selectFrom('photos').where('ownerId', '=', userId);
  await db
    .updateTable('trips')
    .set({ coverPhotoId: null })
    .where('id', 'in', own.select('tripId'))
    .where('coverPhotoId', 'in', own.select('id'))
    .execute();
  await db.deleteFrom('tripChanges').where('userId', '=', userId).where('kind', '=', 'photo_added').execute();
  return db.deleteFrom('photos').where('ownerId', '=', userId).returningAll().execute();
}

export const listOwnedTripIds = (db, userId) => valuesOf('id', db.selectFrom('trips').where('ownerId', '=', userId));

const selectIds = prepared((db, $) => db.selectFrom('deletedPhotos').select('id').where('tripId', '=', $.tripId));

export const listDeletedPhotoIds = async (db, tripId) => (await selectIds(db, { tripId })).map(({ id }) => id);

export const wasPhotoDeleted = (db, id) => hasRows(db.selectFrom('deletedPhotos').where('id', '=', id));

/** A trip remembers as many deleted photos as it can hold photos, and forgets the oldest. */
export async function rememberDeletedPhoto(db, { id, tripId }, deletedAt) {
  await db.insertInto('deletedPhotos').values({ id, tripId, deletedAt }).execute();
  await keepLatest(db, 'deletedPhotos', { tripId }, { by: 'deletedAt', count: PHOTO_LIMITS.perTrip });
}
