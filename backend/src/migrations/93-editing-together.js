import { addIndex, columnTypes, linkedTo, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, integer } = columnTypes(db);

  // One row for each person who has yet to look at two texts that collided.
  await db.schema
    .createTable('collisions')
    .addColumn('id', text, primaryKey)
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('revision', integer, required)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('targetId', text, required)
    .addColumn('title', text)
    .addColumn('field', text, required)
    .addColumn('keptText', text, required)
    .addColumn('keptBy', text, linkedTo('users'))
    .addColumn('lostText', text, required)
    .addColumn('lostBy', text, linkedTo('users'))
    .execute();
  for (const column of ['tripId', 'userId', 'keptBy', 'lostBy']) await addIndex(db, 'collisions', [column]);

  // Swaps that have not been undone. `id` is the new stop, and `taken` what the old one gave up.
  await db.schema
    .createTable('swaps')
    .addColumn('id', text, (column) => ownedBy('stops')(column.primaryKey()))
    .addColumn('stopId', text, ownedBy('stops'))
    .addColumn('taken', text, required)
    .execute();
  await addIndex(db, 'swaps', ['stopId']);

  // What Undo needs to take back a trip's latest change of dates.
  await db.schema
    .createTable('dateChanges')
    .addColumn('tripId', text, (column) => ownedBy('trips')(column.primaryKey()))
    .addColumn('earlier', text, required)
    .execute();

  // The day that took a removed day's stops. Null for one that was removed before this column: the last day.
  await db.schema.alterTable('tripDays').addColumn('movedTo', text).execute();
}
