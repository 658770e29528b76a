import { addIndex, columnTypes, defaulting, linkedTo, ownedBy, primaryKey, required } from '../db/columns.js';

export async function up(db) {
  const { text, real, integer, boolean } = columnTypes(db);
  const withNote = (table) =>
    table.addColumn('note', text, defaulting('')).addColumn('notePrivate', boolean, defaulting(true));

  await db.schema
    .createTable('trips')
    .addColumn('id', text, primaryKey)
    .addColumn('ownerId', text, ownedBy('users'))
    .addColumn('title', text, required)
    .addColumn('destinationCity', text, required)
    .addColumn('cityId', text)
    .addColumn('countryCode', text)
    .addColumn('timeZone', text)
    .addColumn('lat', real)
    .addColumn('lng', real)
    .addColumn('startDate', text, required)
    .addColumn('endDate', text, required)
    .$call(withNote)
    .addColumn('noteUpdatedAt', text, required)
    .addColumn('noteUpdatedBy', text, linkedTo('users'))
    .addColumn('status', text, defaulting('private'))
    .addColumn('hidden', boolean, defaulting(false))
    .addColumn('coverPhotoId', text)
    .addColumn('revision', integer, defaulting(1))
    .addColumn('updatedAt', text, required)
    .execute();
  await addIndex(db, 'trips', ['ownerId']);
  await addIndex(db, 'trips', ['noteUpdatedBy']);

  await db.schema
    .createTable('tripMembers')
    .addColumn('id', text, primaryKey)
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('userId', text, (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('role', text, required)
    .addColumn('state', text, required)
    .addColumn('label', text, defaulting(''))
    .addColumn('inviteCode', text, (column) => column.unique())
    .addColumn('invitedAt', text, required)
    .addColumn('inviteExpiresAt', text)
    .execute();
  await addIndex(db, 'tripMembers', ['tripId', 'userId']);
  await addIndex(db, 'tripMembers', ['userId', 'state', 'tripId', 'role']);

  await db.schema
    .createTable('tripDays')
    .addColumn('id', text, primaryKey)
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('date', text, required)
    .$call(withNote)
    .addColumn('selfCatered', text, defaulting('[]'))
    .addColumn('updatedBy', text, linkedTo('users'))
    .addColumn('updatedAt', text, required)
    // A removed day is kept so that an edit queued for it can be sent on to the last day.
    .addColumn('removed', boolean, defaulting(false))
    .execute();
  await addIndex(db, 'tripDays', ['tripId']);
  await addIndex(db, 'tripDays', ['updatedBy']);

  await db.schema
    .createTable('stops')
    .addColumn('id', text, primaryKey)
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('dayId', text, ownedBy('tripDays'))
    .addColumn('placeId', text, linkedTo('places'))
    .addColumn('eventId', text)
    .addColumn('calendarEventId', text)
    .addColumn('type', text, required)
    .addColumn('title', text, required)
    .addColumn('lat', real)
    .addColumn('lng', real)
    .addColumn('address', text, defaulting(''))
    .addColumn('time', text)
    .addColumn('activity', text, defaulting(''))
    .$call(withNote)
    .addColumn('orderIndex', integer, required)
    .addColumn('visited', boolean, defaulting(false))
    .addColumn('checkedBy', text, linkedTo('users'))
    .addColumn('checkedAt', text)
    .addColumn('updatedBy', text, linkedTo('users'))
    .addColumn('updatedAt', text, required)
    .addColumn('deletedAt', text)
    .execute();
  for (const column of ['tripId', 'dayId', 'placeId', 'eventId', 'updatedBy', 'checkedBy'])
    await addIndex(db, 'stops', [column]);

  await db.schema
    .createTable('tripChanges')
    .addColumn('tripId', text, ownedBy('trips'))
    .addColumn('revision', integer, required)
    .addColumn('userId', text, linkedTo('users'))
    .addColumn('kind', text, required)
    .addColumn('targetId', text, required)
    .addColumn('details', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await addIndex(db, 'tripChanges', ['tripId', 'revision']);
  await addIndex(db, 'tripChanges', ['userId']);
}
