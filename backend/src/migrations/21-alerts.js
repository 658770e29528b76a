import { addIndex, columnTypes, defaulting, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, real, integer, boolean } = columnTypes(db);

  await db.schema
    .createTable('alerts')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('refId', text, required)
    .addColumn('kind', text, required)
    .addColumn('reason', text, required)
    .addColumn('reasonName', text)
    // While an alert waits it has no `sentAt`, and `waitsBehind` is when the oldest alert in its way was sent.
    .addColumn('sentAt', text)
    .addColumn('waitsBehind', text)
    .addColumn('waited', boolean, defaulting(false))
    .addColumn('sentRevision', integer, defaulting(0))
    .addColumn('readRevision', integer, defaulting(-1))
    .addPrimaryKeyConstraint('alerts_key', ['userId', 'refId'])
    .execute();
  await db.schema
    .createIndex('alerts_waiting')
    .on('alerts')
    .column('waitsBehind')
    .where('waitsBehind', 'is not', null)
    .execute();

  // A device belongs to its session, so signing out takes it and its outbox away.
  await db.schema
    .createTable('pushDevices')
    .addColumn('id', text, primaryKey)
    .addColumn('sessionId', text, ownedBy('sessions'))
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('token', text, required)
    .execute();
  await addIndex(db, 'pushDevices', ['userId', 'id']);
  await addIndex(db, 'pushDevices', ['sessionId']);

  await db.schema
    .createTable('pushOutbox')
    .addColumn('deviceId', text, ownedBy('pushDevices'))
    .addColumn('refId', text, required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('pushOutbox_key', ['deviceId', 'refId'])
    .execute();
  await addIndex(db, 'pushOutbox', ['createdAt']);

  await db.schema
    .createTable('quietHours')
    .addColumn('userId', text, (column) => ownedBy('users')(column.primaryKey()))
    .addColumn('start', text, required)
    .addColumn('end', text, required)
    .addColumn('timeZone', text, required)
    .execute();

  await db.schema
    .createTable('userLocations')
    .addColumn('userId', text, (column) => ownedBy('users')(column.primaryKey()))
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('seenAt', text, required)
    .execute();
  await addIndex(db, 'userLocations', ['seenAt']);

  // Audiences are read a page at a time in the order of these.
  await addIndex(db, 'userLocations', ['lat', 'userId', 'lng']);
  await addIndex(db, 'users', ['homeLat', 'id', 'homeLng']);
  await addIndex(db, 'trips', ['cityId', 'id']);
  await addIndex(db, 'stops', ['lat', 'tripId', 'lng']);
}
