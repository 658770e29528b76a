import { columnTypes, defaulting } from '../db/columns.js';

export async function up(db) {
  // Set with `cancelledAt` when a calendar dropped the event without saying that it is cancelled.
  await db.schema.alterTable('events').addColumn('unlisted', columnTypes(db).boolean, defaulting(false)).execute();
}
