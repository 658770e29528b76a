import { insertUnlessTaken } from './queries.js';

export const listWishlist = (db, userId) =>
  db
    .selectFrom('wishlistCities')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('cityName')
    .orderBy('cityId')
    .execute();

/** Undefined when the id is taken. */
export const insertWishlistCity = (db, city) => insertUnlessTaken(db, 'wishlistCities', city);

export const deleteWishlistCity = (db, userId, id) =>
  db.deleteFrom('wishlistCities').where('userId', '=', userId).where('id', '=', id).returning('id').executeTakeFirst();
