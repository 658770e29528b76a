import { columnTypes } from '../db/columns.js';

export async function up(db) {
  await db.schema.alterTable('users').addColumn('dinersJson', columnTypes(db).text).execute();
}
