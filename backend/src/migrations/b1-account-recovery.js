import { addIndex, columnTypes, defaulting, ownedBy, required } from '../db/columns.js';

export async function up(db) {
  const { text, bigint, boolean } = columnTypes(db);

  for (const column of ['recoveryCodeHash', 'recoveryCodeAt'])
    await db.schema.alterTable('users').addColumn(column, text).execute();
  await db.schema.alterTable('users').addColumn('recoveryOfferDismissed', boolean, defaulting(false)).execute();
  await db.schema.alterTable('sessions').addColumn('userAgent', text).execute();

  // Links that work once: to set a password, or to download the account's data. One made by a session ends with it.
  await db.schema
    .createTable('accountLinks')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('purpose', text, required)
    .addColumn('tokenHash', text, (column) => required(column).unique())
    .addColumn('sessionId', text, (column) => column.references('sessions.id').onDelete('cascade'))
    .addColumn('expiresAtMs', bigint, required)
    .addPrimaryKeyConstraint('accountLinks_key', ['userId', 'purpose'])
    .execute();
  await addIndex(db, 'accountLinks', ['sessionId']);
}
