import { addIndex, columnTypes, defaulting, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, real, integer, bigint, boolean } = columnTypes(db);

  await db.schema
    .createTable('users')
    .addColumn('id', text, primaryKey)
    .addColumn('email', text, (column) => column.notNull().unique())
    .addColumn('passwordHash', text, required)
    .addColumn('displayName', text, required)
    .addColumn('isModerator', boolean, defaulting(false))
    .addColumn('plan', text, defaulting('free'))
    .addColumn('plusExpiresAt', text)
    .addColumn('disclaimerAcceptedAt', text)
    .addColumn('homeLat', real)
    .addColumn('homeLng', real)
    .addColumn('homeRadiusKm', real, defaulting(10))
    .addColumn('alertEvents', boolean, defaulting(true))
    .addColumn('alertFoodTrucks', boolean, defaulting(true))
    .addColumn('alertNewSpots', boolean, defaulting(true))
    .addColumn('pushToken', text)
    .addColumn('createdAt', text, required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('createdAt', text, required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('mutedContributors')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('contributorId', text, ownedBy('users'))
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('mutedContributors_key', ['userId', 'contributorId'])
    .execute();
  await addIndex(db, 'mutedContributors', ['contributorId']);

  await db.schema
    .createTable('attempts')
    .addColumn('key', text, primaryKey)
    .addColumn('count', integer, required)
    .addColumn('resetAtMs', bigint, required)
    .execute();

  await db.schema
    .createTable('replies')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('key', text, required)
    .addColumn('request', text, required)
    .addColumn('json', text, required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('replies_key', ['userId', 'key'])
    .execute();
  await addIndex(db, 'replies', ['createdAt']);
}
