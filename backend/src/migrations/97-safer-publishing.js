import { addIndex, columnTypes, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text } = columnTypes(db);

  // Photos that their author deleted, so that the author's other phones delete their copies too.
  await db.schema
    .createTable('deletedPhotos')
    .addColumn('id', text, primaryKey)
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('deletedAt', text, required)
    .execute();
  await addIndex(db, 'deletedPhotos', ['tripId', 'deletedAt']);

  // More stops are masked than before, and trips are found by their month.
  if (await db.selectFrom('publications').select('id').limit(1).executeTakeFirst())
    await db
      .insertInto('jobs')
      .values({ id: 'recheck-publications', kind: 'recheck-publications', payload: '{}', runAtMs: 0 })
      .execute();
}
