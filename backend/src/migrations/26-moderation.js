import { addIndex, columnTypes, defaulting, linkedTo, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, integer, boolean } = columnTypes(db);

  // One case for each reported target. Its row is what concurrent reports and decisions lock.
  await db.schema
    .createTable('moderationCases')
    .addColumn('id', text, primaryKey)
    .addColumn('targetType', text, required)
    .addColumn('targetId', text, required)
    .addColumn('tripId', text, (column) => column.references('trips.id').onDelete('cascade'))
    .addColumn('state', text, required)
    .addColumn('updatedAt', text, required)
    .execute();
  await addIndex(db, 'moderationCases', ['targetType', 'targetId'], { unique: true });
  await addIndex(db, 'moderationCases', ['state', 'updatedAt', 'id']);
  await addIndex(db, 'moderationCases', ['tripId']);

  await db.schema
    .createTable('reports')
    .addColumn('id', text, primaryKey)
    .addColumn('caseId', text, ownedBy('moderationCases'))
    .addColumn('reporterId', text, linkedTo('users'))
    .addColumn('reason', text, required)
    .addColumn('note', text, defaulting(''))
    .addColumn('byAuthor', boolean, required)
    .addColumn('dismissed', boolean, defaulting(false))
    .addColumn('createdAt', text, required)
    .execute();
  await addIndex(db, 'reports', ['caseId', 'reporterId'], { unique: true });
  await addIndex(db, 'reports', ['reporterId']);

  await db.schema
    .createTable('moderationDecisions')
    .addColumn('caseId', text, ownedBy('moderationCases'))
    .addColumn('number', integer, required)
    .addColumn('moderatorId', text, linkedTo('users'))
    .addColumn('action', text, required)
    .addColumn('note', text, defaulting(''))
    .addColumn('reportCount', integer, required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('moderationDecisions_key', ['caseId', 'number'])
    .execute();
  await addIndex(db, 'moderationDecisions', ['moderatorId']);

  // A mute is known to its user by a random id and by the title that it was made from, never by the contributor.
  for (const column of ['id', 'targetType', 'title'])
    await db.schema.alterTable('mutedContributors').addColumn(column, text, defaulting('')).execute();
}
