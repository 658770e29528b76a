import { addIndex, columnTypes, defaulting, linkedTo, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, real, integer, boolean } = columnTypes(db);

  await db.schema
    .createTable('truckStops')
    .addColumn('id', text, primaryKey)
    .addColumn('truckName', text, required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('band', integer, required)
    .addColumn('address', text, defaulting(''))
    .addColumn('gfLevel', text, defaulting('unknown'))
    .addColumn('gfNote', text, defaulting(''))
    .addColumn('startsAt', text, required)
    .addColumn('endsAt', text, required)
    .addColumn('timeZone', text, required)
    .addColumn('createdBy', text, linkedTo('users'))
    .addColumn('createdAt', text, required)
    .addColumn('reportCount', integer, defaulting(0))
    .addColumn('hidden', boolean, defaulting(false))
    .execute();
  await addIndex(db, 'truckStops', ['band', 'lng']);
  await addIndex(db, 'truckStops', ['createdBy']);
}
