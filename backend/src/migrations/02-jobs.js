import { addIndex, columnTypes, defaulting, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, integer, bigint } = columnTypes(db);

  await db.schema
    .createTable('jobs')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('payload', text, required)
    .addColumn('runAtMs', bigint, required)
    .addColumn('claim', text)
    .addColumn('attempts', integer, defaulting(0))
    .execute();
  await addIndex(db, 'jobs', ['kind', 'runAtMs']);

  await db.schema.createTable('seeds').addColumn('name', text, primaryKey).execute();
}
