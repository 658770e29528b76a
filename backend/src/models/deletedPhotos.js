import { PHOTO_LIMITS } from '../../../domain/media/photos.js';
import { prepared } from '../db/prepared.js';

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
