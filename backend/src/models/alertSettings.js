const saveForUser = (table) => (db, userId, fields) =>
  db
    .insertInto(table)
    .values({ userId, ...fields })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
    .execute();

const deleteForUser = (table) => (db, userId) => db.deleteFrom(table).where('userId', '=', userId).execute();

export const saveQuietHours = saveForUser('quietHours');
export const deleteQuietHours = deleteForUser('quietHours');

export const findQuietHours = (db, userId) =>
  db.selectFrom('quietHours').select(['start', 'end', 'timeZone']).where('userId', '=', userId).executeTakeFirst();

export const saveLocation = saveForUser('userLocations');
export const deleteLocation = deleteForUser('userLocations');

export const deleteLocationsBefore = (db, instant) =>
  db.deleteFrom('userLocations').where('seenAt', '<', instant).execute();
