import { addIndex, columnTypes, defaulting } from '../db/columns.js';

export async function up(db) {
  const { text, integer, boolean } = columnTypes(db);
  const add = (...column) =>
    db.schema
      .alterTable('tripMembers')
      .addColumn(...column)
      .execute();

  // A guest link is a pending seat with a token and no expiry.
  await add('guestToken', text);
  await add('privateNotes', boolean, defaulting(false));
  await add('bookings', boolean, defaulting(false));
  await addIndex(db, 'tripMembers', ['guestToken'], { unique: true });

  // The trip's revision at this member's last visit, or null before their first.
  await add('seenRevision', integer);
}
