import { localTimeAt } from '../../../domain/localTime.js';
import { addIndex, columnTypes, defaulting } from '../db/columns.js';

export async function up(db) {
  const { text } = columnTypes(db);
  for (const column of ['localStart', 'localEnd'])
    await db.schema.alterTable('truckStops').addColumn(column, text, defaulting('')).execute();
  const stored = await db.selectFrom('truckStops').select(['id', 'startsAt', 'endsAt', 'timeZone']).execute();
  for (const { id, startsAt, endsAt, timeZone } of stored) {
    const [localStart, localEnd] = [startsAt, endsAt].map((instant) => localTimeAt(Date.parse(instant), timeZone));
    await db.updateTable('truckStops').set({ localStart, localEnd }).where('id', '=', id).execute();
  }

  // What has ended piles up for ever, so each search skips it in the index.
  for (const name of ['events_band_lng', 'events_cityId', 'truckStops_band_lng'])
    await db.schema.dropIndex(name).execute();
  for (const table of ['events', 'truckStops']) await addIndex(db, table, ['band', 'endsAt', 'lng', 'lat']);
  await addIndex(db, 'events', ['cityId', 'endsAt']);
}
