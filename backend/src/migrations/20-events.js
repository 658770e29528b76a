import { addIndex, columnTypes, defaulting, linkedTo, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, real, integer, boolean } = columnTypes(db);

  await db.schema
    .createTable('events')
    .addColumn('id', text, primaryKey)
    .addColumn('title', text, required)
    .addColumn('description', text, defaulting(''))
    .addColumn('link', text)
    .addColumn('placeId', text, linkedTo('places'))
    .addColumn('venueName', text, defaulting(''))
    .addColumn('address', text, defaulting(''))
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('band', integer, required)
    .addColumn('cityId', text)
    .addColumn('cityName', text)
    .addColumn('timeZone', text, required)
    .addColumn('startsAt', text, required)
    .addColumn('endsAt', text, required)
    .addColumn('localStart', text, required)
    .addColumn('localEnd', text, required)
    .addColumn('allDay', boolean, defaulting(false))
    .addColumn('source', text, required)
    .addColumn('sourceName', text)
    .addColumn('importKey', text, (column) => column.unique())
    // Rises with each change of time or venue, and on cancelling. Alerts compare it with the one they last showed.
    .addColumn('revision', integer, defaulting(0))
    .addColumn('changedAt', text)
    .addColumn('cancelledAt', text)
    .addColumn('createdBy', text, linkedTo('users'))
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('reportCount', integer, defaulting(0))
    .addColumn('hidden', boolean, defaulting(false))
    .execute();
  for (const columns of [['band', 'lng'], ['cityId'], ['startsAt', 'id'], ['createdBy'], ['placeId']])
    await addIndex(db, 'events', columns);

  await db.schema
    .createTable('wishlistCities')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('cityId', text, required)
    .addColumn('cityName', text, required)
    .addColumn('region', text)
    .addColumn('countryCode', text, required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('createdAt', text, required)
    .execute();
  await addIndex(db, 'wishlistCities', ['cityId', 'userId'], { unique: true });
  await addIndex(db, 'wishlistCities', ['userId']);
}
