import { addIndex, columnTypes, linkedTo, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, integer } = columnTypes(db);

  // The calendars that the operator follows. `text` is the last good copy, which `etag` and `lastModified` describe.
  await db.schema
    .createTable('eventFeeds')
    .addColumn('id', text, primaryKey)
    .addColumn('url', text, (column) => required(column).unique())
    .addColumn('name', text, (column) => required(column).unique())
    .addColumn('cityId', text)
    .addColumn('text', text, required)
    .addColumn('etag', text)
    .addColumn('lastModified', text)
    .addColumn('checkedAt', text, required)
    .addColumn('loadedAt', text)
    .addColumn('problem', text)
    .addColumn('skippedCount', integer)
    .execute();

  await db.schema.alterTable('events').addColumn('feedId', text, linkedTo('eventFeeds')).execute();
  for (const column of ['seriesId', 'repeats']) await db.schema.alterTable('events').addColumn(column, text).execute();
  await addIndex(db, 'events', ['feedId', 'startsAt']);
  await addIndex(db, 'events', ['seriesId', 'startsAt']);

  await db.schema
    .createTable('eventInterests')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('eventId', text, ownedBy('events'))
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('eventInterests_key', ['userId', 'eventId'])
    .execute();

  // A user's secret calendar address, stored as a hash so that a copy of the database opens none.
  await db.schema
    .createTable('calendarAddresses')
    .addColumn('userId', text, (column) => ownedBy('users')(column.primaryKey()))
    .addColumn('tokenHash', text, (column) => required(column).unique())
    .addColumn('createdAt', text, required)
    .execute();
}
