import { columnTypes, defaulting } from '../db/columns.js';

export async function up(db) {
  const { text, boolean } = columnTypes(db);
  const addColumn = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  // When each part of an event last changed, so that an alert can say which it was.
  for (const column of ['rescheduledAt', 'relocatedAt', 'renamedAt', 'formerTitle'])
    await addColumn('events', column, text);
  // A hidden event is removed once a moderator has kept it hidden, or has suspended its author.
  await addColumn('events', 'removed', boolean, defaulting(false));
  await db
    .updateTable('events')
    .set({ removed: true })
    .where('id', 'in', db.selectFrom('moderationCases').select('targetId').where('state', '=', 'hidden'))
    .execute();

  // An alert that waits only because its author has had their share of the day does not hold up other authors'.
  await addColumn('alerts', 'overShare', boolean, defaulting(false));
}
