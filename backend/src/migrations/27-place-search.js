/** Holds all that a nearby search reads. Filters lead, so a rare type or level never walks the common ones. */
export async function up(db) {
  await db.schema
    .createIndex('places_search')
    .on('places')
    .columns(['type', 'gfLevel', 'band', 'lng', 'lat', 'hidden', 'source', 'createdBy', 'id'])
    .execute();
}
