import { addIndex, columnTypes, isPostgres, ownedBy, required } from '../db/columns.js';
import { sql } from '../db/kysely.js';

/** Each word repeats its trip's length and tags, so that the index of words answers a filtered search alone. */
export async function up(db) {
  const { text, integer } = columnTypes(db);
  await db.schema
    .createTable('filteredWords')
    .addColumn('listingId', text, ownedBy('listings'))
    .addColumn('word', text, required)
    .addColumn('dayCount', integer, required)
    .addColumn('tags', text, required)
    .addPrimaryKeyConstraint('listingWords_pair', ['listingId', 'word'])
    .$call((table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`)))
    .execute();
  await sql`insert into "filteredWords"
    select id, word, "dayCount", tags from "listingWords" join listings on id = "listingId"`.execute(db);
  await db.schema.dropTable('listingWords').execute();
  await db.schema.alterTable('filteredWords').renameTo('listingWords').execute();
  await addIndex(db, 'listingWords', ['word', 'listingId', 'dayCount', 'tags']);
}
