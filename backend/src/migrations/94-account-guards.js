import { addIndex, columnTypes, defaulting, linkedTo, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, bigint, boolean } = columnTypes(db);

  // Null for a session from before this column. Its idle time starts when a server first sees it.
  await db.schema.alterTable('sessions').addColumn('lastUsedMs', bigint).execute();
  await addIndex(db, 'sessions', ['lastUsedMs']);

  await db.schema
    .createTable('knownAddresses')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('digest', text, required)
    .addColumn('lastUsedMs', bigint, required)
    .addPrimaryKeyConstraint('knownAddresses_key', ['userId', 'digest'])
    .execute();
  await addIndex(db, 'knownAddresses', ['lastUsedMs']);

  await db.schema.alterTable('reports').addColumn('uncounted', boolean, defaulting(false)).execute();

  // Moderators know a suspension by its own id and by the title that led to it, never by its account.
  await db.schema
    .createTable('suspensions')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('cause', text, required)
    .addColumn('title', text, defaulting(''))
    .addColumn('moderatorId', text, linkedTo('users'))
    .addColumn('createdAt', text, required)
    .execute();
  await addIndex(db, 'suspensions', ['userId'], { unique: true });
  await addIndex(db, 'suspensions', ['moderatorId']);
}
