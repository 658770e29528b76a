import { insertUnlessTaken, upsert } from './queries.js';

const saveForUser = (table) => (db, userId, fields) =>
  upsert(db, table, { userId, ...fields }, ['userId'], fields).execute();

const deleteForUser = (table) => (db, userId) => db.deleteFrom(table).where('userId', '=', userId).execute();

export const saveQuietHours = saveForUser('quietHours');
export const deleteQuietHours = deleteForUser('quietHours');

export const findQuietHours = (db, userId) =>
  db.selectFrom('quietHours').selectAll().where('userId', '=', userId).executeTakeFirst();

export const saveLocation = saveForUser('userLocations');
export const deleteLocation = deleteForUser('userLocations');

/** A location later than `latest` was stored while the server's clock was ahead, so it is deleted too. */
export const deleteLocationsOutside = (db, earliest, latest) =>
  db
    .deleteFrom('userLocations')
    .where((eb) => eb.or([eb('seenAt', '<', earliest), eb('seenAt', '>', latest)]))
    .execute();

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
