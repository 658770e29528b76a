import { addIndex, columnTypes, defaulting } from '../db/columns.js';

export async function up(db) {
  const { text, integer, boolean } = columnTypes(db);
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  for (const column of ['phone', 'bookingRef', 'checkOutDate', 'mode', 'serviceNumber', 'seat', 'arrival'])
    await add('stops', column, text);
  await add('stops', 'durationMin', integer);
  await add('stops', 'hasBreakfast', boolean, defaulting(false));
  await add('tripDays', 'cityId', text);
  await addIndex(db, 'tripDays', ['cityId']);
  await add('trips', 'travelMode', text);
}
