import { addIndex, columnTypes, defaulting, linkedTo, primaryKey, required } from '../db/columns.js';
import { sql } from '../db/kysely.js';

export async function up(db) {
  const { text, real, integer, boolean } = columnTypes(db);

  await db.schema
    .createTable('mapAreas')
    .addColumn('id', text, primaryKey)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('state', text, required)
    .addColumn('reason', text)
    .addColumn('step', text)
    .addColumn('progress', real, defaulting(0))
    .addColumn('failures', integer, defaulting(0))
    .addColumn('isRefresh', boolean, defaulting(false))
    .addColumn('askedBy', text, linkedTo('users'))
    .addColumn('askedAt', text, required)
    .addColumn('usedAt', text, required)
    .execute();
  await addIndex(db, 'mapAreas', ['lat']);
  await addIndex(db, 'mapAreas', ['askedBy', 'askedAt']);
  // One import runs at a time, however many servers there are.
  await db.schema
    .createIndex('mapAreas_working')
    .on('mapAreas')
    .column('state')
    .where(sql.ref('state'), '=', sql.lit('working'))
    .unique()
    .execute();
}
