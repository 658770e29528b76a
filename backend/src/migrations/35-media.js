import { addIndex, columnTypes, defaulting, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, real, integer } = columnTypes(db);

  await db.schema
    .createTable('photos')
    .addColumn('id', text, primaryKey)
    .addColumn('ownerId', text, ownedBy('users'))
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('stopId', text, ownedBy('stops'))
    .addColumn('remoteKey', text, required)
    .addColumn('width', integer, required)
    .addColumn('height', integer, required)
    .addColumn('takenAt', text, required)
    .execute();
  for (const column of ['ownerId', 'tripId', 'stopId']) await addIndex(db, 'photos', [column]);

  await db.schema
    .createTable('reels')
    .addColumn('id', text, primaryKey)
    .addColumn('ownerId', text, ownedBy('users'))
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('mediaKey', text, required)
    // JSON: the titles and photo order as they were when the reel was asked for.
    .addColumn('storyboard', text, required)
    .addColumn('state', text, defaulting('queued'))
    .addColumn('progress', real, defaulting(0))
    .addColumn('error', text)
    .addColumn('createdAt', text, required)
    .execute();
  for (const column of ['ownerId', 'tripId']) await addIndex(db, 'reels', [column]);
}
