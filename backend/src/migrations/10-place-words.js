import { addIndex, columnTypes, ownedBy, required } from '../db/columns.js';

export async function up(db) {
  const { text, real } = columnTypes(db);

  // The position is repeated here so that the index alone can rank a word's places by nearness.
  await db.schema
    .createTable('placeWords')
    .addColumn('word', text, required)
    .addColumn('placeId', text, ownedBy('places'))
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .execute();
  await addIndex(db, 'placeWords', ['word', 'lat', 'lng', 'placeId']);
  await addIndex(db, 'placeWords', ['placeId']);
}
