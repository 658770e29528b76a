import { columnTypes, required } from '../db/columns.js';
import { sql } from '../db/kysely.js';

/** The few thousand city centres that published trips share, so that "nearest" sorts those and not the trips. */
export async function up(db) {
  const { real, integer } = columnTypes(db);
  await db.schema
    .createTable('listingSpots')
    .addColumn('z', real, required)
    .addColumn('x', real, required)
    .addColumn('y', real, required)
    .addColumn('count', integer, required)
    .addPrimaryKeyConstraint('listingSpots_key', ['z', 'x', 'y'])
    .execute();
  await sql`insert into "listingSpots" select z, x, y, count(*) from listings group by z, x, y`.execute(db);
}
