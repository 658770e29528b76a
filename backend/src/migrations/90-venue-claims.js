import { settleClaims } from '../../../domain/places/claims.js';
import { firstWordOf } from '../../../domain/places/venues.js';
import { addIndex, columnTypes, defaulting } from '../db/columns.js';
import { sql } from '../db/kysely.js';

async function settleStoredPlaces(db) {
  await db
    .updateTable('places')
    .set((eb) => ({ ownLevel: eb.ref('gfLevel') }))
    .execute();
  const listings = await db.selectFrom('places').selectAll().where('source', '!=', 'user').execute();
  const claims = settleClaims(listings);
  for (const { id, name } of listings) {
    const { gfSources, ...claim } = claims.get(id);
    await db
      .updateTable('places')
      .set({ ...claim, sourcesJson: gfSources && JSON.stringify(gfSources), firstWord: firstWordOf(name) })
      .where('id', '=', id)
      .execute();
  }
  // Phones learn of a trip's new claims by its revision.
  await db
    .updateTable('trips')
    .set({ revision: sql`revision + 1` })
    .execute();
}

/** From here on `gfLevel` is the claim of the whole venue, and `ownLevel` what the one listing says. */
export async function up(db) {
  const { text, boolean } = columnTypes(db);
  const addColumn = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  for (const column of ['sourceName', 'firstWord', 'duplicateOf', 'sourcesJson'])
    await addColumn('places', column, text);
  await addColumn('places', 'ownLevel', text, defaulting('unknown'));
  await addColumn('places', 'unconfirmed', boolean, defaulting(false));
  await addColumn('truckStops', 'changedAt', text);
  for (const [table, targetType] of Object.entries({ places: 'place', truckStops: 'truck_stop' })) {
    for (const column of ['removed', 'withdrawn']) await addColumn(table, column, boolean, defaulting(false));
    const keptHidden = db.selectFrom('moderationCases').select('targetId').where('state', '=', 'hidden');
    await db
      .updateTable(table)
      .set({ removed: true })
      .where('id', 'in', keptHidden.where('targetType', '=', targetType))
      .execute();
  }

  await db.schema.dropIndex('places_search').execute();
  await settleStoredPlaces(db);
  await addIndex(db, 'places', ['firstWord', 'lat', 'lng']);
  await db.schema
    .createIndex('places_search')
    .on('places')
    .columns([
      ...['type', 'gfLevel', 'band', 'lng', 'lat'],
      ...['hidden', 'source', 'duplicateOf', 'unconfirmed', 'createdBy', 'id'],
    ])
    .execute();
}
