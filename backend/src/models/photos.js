import { PHOTO_LIMITS } from '../../../domain/media/photos.js';
import { prepared } from '../db/prepared.js';

export const findPhoto = (db, id) => db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();

const selectPhotos = prepared((db, $) =>
  db.selectFrom('photos').selectAll().where('tripId', '=', $.tripId).orderBy('takenAt').orderBy('id'),
);

export const listPhotos = (db, tripId) => selectPhotos(db, { tripId });

const countBy = (column) => async (db, id) =>
  (await db.selectFrom('photos').select(db.fn.countAll().as('count')).where(column, '=', id).executeTakeFirst()).count;

export const countPhotos = countBy('tripId');

export const countPhotosOfUser = countBy('ownerId');

/** Undefined when the id is taken. */
export const insertPhoto = (db, photo) =>
  db
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

export async function deletePhoto(db, { id, tripId }) {
  await db
    .updateTable('trips')
    .set({ coverPhotoId: null })
    .where('id', '=', tripId)
    .where('coverPhotoId', '=', id)
    .execute();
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
  return db.deleteFrom('photos').where('ownerId', '=', userId).returningAll().execute();
}

export const listOwnedTripIds = async (db, userId) =>
  (await db.selectFrom('trips').select('id').where('ownerId', '=', userId).execute()).map((trip) => trip.id);

const selectIds = prepared((db, $) => db.selectFrom('deletedPhotos').select('id').where('tripId', '=', $.tripId));

export const listDeletedPhotoIds = async (db, tripId) => (await selectIds(db, { tripId })).map(({ id }) => id);

export const wasPhotoDeleted = async (db, id) =>
  Boolean(await db.selectFrom('deletedPhotos').select('id').where('id', '=', id).executeTakeFirst());

/** A trip remembers as many deleted photos as it can hold photos, and forgets the oldest. */
export async function rememberDeletedPhoto(db, { id, tripId }, deletedAt) {
  await db.insertInto('deletedPhotos').values({ id, tripId, deletedAt }).execute();
  const newest = db
    .selectFrom('deletedPhotos')
    .select('id')
    .where('tripId', '=', tripId)
    .orderBy('deletedAt', 'desc')
    .limit(PHOTO_LIMITS.perTrip);
  await db.deleteFrom('deletedPhotos').where('tripId', '=', tripId).where('id', 'not in', newest).execute();
}
