import { addIndex, columnTypes, defaulting, linkedTo, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, real, integer, boolean } = columnTypes(db);

  await db.schema
    .createTable('places')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('type', text, required)
    .addColumn('category', text)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('band', integer, required)
    .addColumn('address', text, defaulting(''))
    .addColumn('gfLevel', text, defaulting('unknown'))
    .addColumn('gfNote', text, defaulting(''))
    .addColumn('gfCheckedOn', text)
    .addColumn('source', text, required)
    .addColumn('sourceDate', text, required)
    .addColumn('osmId', text, (column) => column.unique())
    .addColumn('phone', text)
    .addColumn('website', text)
    .addColumn('openingHours', text)
    .addColumn('createdBy', text, linkedTo('users'))
    .addColumn('createdAt', text, required)
    .addColumn('reportCount', integer, defaulting(0))
    .addColumn('hidden', boolean, defaulting(false))
    .execute();
  await addIndex(db, 'places', ['band', 'lng']);
  await addIndex(db, 'places', ['createdBy']);

  await db.schema
    .createTable('savedPlaces')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('placeId', text, ownedBy('places'))
    .addColumn('createdAt', text, required)
    .execute();
  await addIndex(db, 'savedPlaces', ['userId', 'placeId'], { unique: true });
  await addIndex(db, 'savedPlaces', ['placeId']);
}
