import { columnTypes } from '../db/columns.js';

export async function up(db) {
  const { text } = columnTypes(db);
  await db.schema.alterTable('replies').addColumn('digest', text).execute();
  await db.schema.alterTable('replies').addColumn('reloadAs', text).execute();
}
