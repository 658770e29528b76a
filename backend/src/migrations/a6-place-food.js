import { columnTypes } from '../db/columns.js';

// Places that are already stored get these at their next import.
export async function up(db) {
  for (const column of ['cuisine', 'dietsJson', 'brand', 'latinName'])
    await db.schema.alterTable('places').addColumn(column, columnTypes(db).text).execute();
}
