export const listWishlist = (db, userId) =>
  db
    .selectFrom('wishlistCities')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('cityName')
    .orderBy('cityId')
    .execute();

/** Undefined when the id is taken. */
export const insertWishlistCity = (db, city) =>
  db
    .insertInto('wishlistCities')
    .values(city)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const deleteWishlistCity = (db, userId, id) =>
  db.deleteFrom('wishlistCities').where('userId', '=', userId).where('id', '=', id).returning('id').executeTakeFirst();
