import { addIndex, columnTypes, defaulting, isPostgres, linkedTo, ownedBy, required } from '../db/columns.js';
import { sql } from '../db/kysely.js';

export async function up(db) {
  const { text, integer } = columnTypes(db);

  // Who agreed to show their visit reports on the published trip.
  await db.schema.alterTable('publications').addColumn('reportsBy', text, linkedTo('users')).execute();
  await addIndex(db, 'publications', ['reportsBy']);

  // Gluten levels by place id as they were at publication, which a copy compares with today's.
  await db.schema.alterTable('publications').addColumn('levels', text).execute();
  await db.schema.alterTable('trips').addColumn('copiedLevels', text).execute();

  await db.schema
    .createTable('savedTrips')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('publicationId', text, ownedBy('publications'))
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('savedTrips_key', ['userId', 'publicationId'])
    .execute();
  await addIndex(db, 'savedTrips', ['publicationId']);

  await db.schema.alterTable('listings').addColumn('mealScore', integer, defaulting(0)).execute();
  await addIndex(db, 'listings', ['mealScore', 'publishedMs', 'id', 'dayCount', 'tags']);
  await addIndex(db, 'listings', ['cityId', 'mealScore', 'publishedMs', 'id', 'dayCount', 'tags']);

  // Few trips eat only at dedicated kitchens, so each order of the feed has a small index of just those.
  for (const order of [[], ['mealScore'], ['copyCount'], ['z', 'x', 'y']])
    await db.schema
      .createIndex(['listings_dedicated', ...order].join('_'))
      .on('listings')
      .columns([...order, 'publishedMs', 'id', 'dayCount', 'tags'])
      .where(sql`tags like '% @dedicated %'`)
      .execute();

  // Finds the feed entries to score again when a place's claim changes.
  await db.schema
    .createTable('listingPlaces')
    .addColumn('listingId', text, ownedBy('listings'))
    .addColumn('placeId', text, required)
    .addPrimaryKeyConstraint('listingPlaces_key', ['listingId', 'placeId'])
    .$call((table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`)))
    .execute();
  await addIndex(db, 'listingPlaces', ['placeId', 'listingId']);

  // Trips that are already published get their score and levels from this job.
  if (await db.selectFrom('publications').select('id').limit(1).executeTakeFirst())
    await db
      .insertInto('jobs')
      .values({ id: 'recheck-publications:meals', kind: 'recheck-publications', payload: '{}', runAtMs: 0 })
      .execute();
}
