import { addIndex, columnTypes, ownedBy } from '../db/columns.js';
import { sql } from '../db/kysely.js';

export async function up(db) {
  const { text } = columnTypes(db);
  const stops = () => db.schema.alterTable('stops');

  // An idea is a stop with no day. SQLite cannot make a column optional, so an optional one takes its place.
  await stops()
    .addColumn('optionalDayId', text, (column) => column.references('tripDays.id').onDelete('cascade'))
    .execute();
  await db
    .updateTable('stops')
    .set({ optionalDayId: sql.ref('dayId') })
    .execute();
  await db.schema.dropIndex('stops_dayId').execute();
  await stops().dropColumn('dayId').execute();
  await stops().renameColumn('optionalDayId', 'dayId').execute();
  await addIndex(db, 'stops', ['dayId']);

  // The date that an idea had as a stop, from which its check-out or arrival is counted.
  await stops().addColumn('lastDate', text).execute();

  await db.schema
    .createTable('hearts')
    .addColumn('stopId', text, ownedBy('stops'))
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('tripId', text, ownedBy('trips'))
    .addPrimaryKeyConstraint('hearts_key', ['stopId', 'userId'])
    .execute();
  for (const column of ['userId', 'tripId']) await addIndex(db, 'hearts', [column]);
}
