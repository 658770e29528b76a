import { addIndex, columnTypes, defaulting, isPostgres, ownedBy, primaryKey, required } from '../db/columns.js';
import { sql } from '../db/kysely.js';

export async function up(db) {
  const { text, real, integer, bigint, boolean } = columnTypes(db);

  // The row outlives unpublishing, so that the link, the copy count and reports carry over to the next time.
  await db.schema
    .createTable('publications')
    .addColumn('id', text, primaryKey)
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('ownerId', text, ownedBy('users'))
    .addColumn('summary', text, defaulting(''))
    .addColumn('tags', text, defaulting('[]'))
    .addColumn('copyCount', integer, defaulting(0))
    // These three are null while the trip is not published.
    .addColumn('card', text)
    .addColumn('snapshot', text)
    .addColumn('sources', text)
    .execute();
  await addIndex(db, 'publications', ['tripId'], { unique: true });
  await addIndex(db, 'publications', ['ownerId']);

  await db.schema
    .createTable('stopMasks')
    .addColumn('stopId', text, (column) => ownedBy('stops')(column).primaryKey())
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('masked', boolean, required)
    .execute();
  await addIndex(db, 'stopMasks', ['tripId']);

  await db.schema
    .createTable('publicationCopiers')
    .addColumn('publicationId', text, ownedBy('publications'))
    .addColumn('userId', text, ownedBy('users'))
    .addPrimaryKeyConstraint('publicationCopiers_key', ['publicationId', 'userId'])
    .execute();
  await addIndex(db, 'publicationCopiers', ['userId']);

  // What the feed filters and sorts by, kept apart from the large snapshots so that walking it is cheap.
  await db.schema
    .createTable('listings')
    .addColumn('id', text, (column) => ownedBy('publications')(column).primaryKey())
    .addColumn('tripId', text, required)
    .addColumn('ownerId', text, required)
    .addColumn('cityId', text)
    .addColumn('dayCount', integer, required)
    .addColumn('tags', text, required)
    .addColumn('publishedMs', bigint, required)
    .addColumn('copyCount', integer, required)
    .addColumn('x', real, required)
    .addColumn('y', real, required)
    .addColumn('z', real, required)
    .addColumn('words', text, required)
    .execute();
  await addIndex(db, 'listings', ['publishedMs', 'id', 'dayCount', 'tags']);
  await addIndex(db, 'listings', ['copyCount', 'publishedMs', 'id', 'dayCount', 'tags']);
  await addIndex(db, 'listings', ['cityId', 'publishedMs', 'id', 'dayCount', 'tags']);
  await addIndex(db, 'listings', ['cityId', 'copyCount', 'publishedMs', 'id', 'dayCount', 'tags']);
  await addIndex(db, 'listings', ['z', 'x', 'y', 'publishedMs', 'id', 'dayCount', 'tags']);

  await db.schema
    .createTable('listingWords')
    .addColumn('listingId', text, ownedBy('listings'))
    .addColumn('word', text, required)
    .addPrimaryKeyConstraint('listingWords_key', ['listingId', 'word'])
    .$call((table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`)))
    .execute();
  await addIndex(db, 'listingWords', ['word', 'listingId']);

  await db.schema
    .createIndex('trips_hiddenOnly')
    .on('trips')
    .column('id')
    .where(sql`hidden`)
    .execute();
}
