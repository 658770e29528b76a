import { addIndex, columnTypes, defaulting, ownedBy, primaryKey, required } from '../db/columns.js';
import { sql } from '../db/kysely.js';

/** `placeId` is the listing that a report or mark was made on, and `venueId` the one that stands for its venue now. */
export async function up(db) {
  const { text, boolean } = columnTypes(db);

  // A report keeps no time of writing, so nothing can be ordered by it.
  await db.schema
    .createTable('visitReports')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('placeId', text, ownedBy('places'))
    .addColumn('venueId', text, required)
    .addColumn('visitedOn', text, required)
    .addColumn('outcome', text, required)
    .addColumn('separateFryer', boolean)
    .addColumn('separatePrep', boolean)
    .addColumn('staffKnew', boolean)
    .addColumn('comment', text, defaulting(''))
    .addColumn('hidden', boolean, defaulting(false))
    .addColumn('removed', boolean, defaulting(false))
    .execute();
  await addIndex(db, 'visitReports', ['userId', 'id']);
  await addIndex(db, 'visitReports', ['placeId']);
  await addIndex(db, 'visitReports', ['venueId', 'userId']);

  await db.schema
    .createTable('placeMarks')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('placeId', text, ownedBy('places'))
    .addColumn('venueId', text, required)
    .addColumn('mark', text, required)
    .addPrimaryKeyConstraint('placeMarks_key', ['userId', 'placeId'])
    .execute();
  await addIndex(db, 'placeMarks', ['placeId']);

  await db.schema.alterTable('places').addColumn('visitsJson', text).execute();
  await db.schema
    .createIndex('places_duplicateOf')
    .on('places')
    .column('duplicateOf')
    .where(sql.ref('duplicateOf'), 'is not', null)
    .execute();
}
