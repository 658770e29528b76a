import { bandOf } from './nearby.js';
import { reviseTrips } from './trips.js';
import { soonestFirst, upcoming } from './upcoming.js';

/** Undefined when the id or import key is taken. */
export const insertEvent = (db, event) =>
  db
    .insertInto('events')
    .values({ ...event, band: bandOf(event.lat) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateEvent = (db, id, changes) =>
  db
    .updateTable('events')
    .set(changes.lat === undefined ? changes : { ...changes, band: bandOf(changes.lat) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const findEvent = (db, id) => db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();

/** Reads an event and holds its row until the transaction ends. */
export const lockEvent = (db, id) =>
  db
    .updateTable('events')
    .set((eb) => ({ revision: eb.ref('revision') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const findEvents = async (db, ids) =>
  ids.length === 0
    ? []
    : db.selectFrom('events').selectAll().where('id', 'in', ids).orderBy('startsAt').orderBy('id').execute();

/** Imported events whose key starts with the prefix, which ends in a space. */
export const listImportedEvents = (db, prefix) =>
  db
    .selectFrom('events')
    .selectAll()
    .where('importKey', '>=', prefix)
    .where('importKey', '<', `${prefix.slice(0, -1)}!`)
    .execute();

export const reviseTripsAtEvent = (db, eventId) =>
  reviseTrips(db, db.selectFrom('stops').select('tripId').where('eventId', '=', eventId));

const eventsBy = (db, userId) => db.selectFrom('events').where('createdBy', '=', userId);

export const countEventsBy = async (db, userId) =>
  (await eventsBy(db, userId).select(db.fn.countAll().as('count')).executeTakeFirstOrThrow()).count;

export async function removeEventsBy(db, userId) {
  await db.updateTable('events').set({ hidden: true, removed: true }).where('createdBy', '=', userId).execute();
  await reviseTrips(
    db,
    db.selectFrom('stops').select('tripId').where('eventId', 'in', eventsBy(db, userId).select('id')),
  );
}

const upcomingEvents = (db, search) => upcoming(db, 'events', search).where('cancelledAt', 'is', null);

export const listUpcomingEvents = (db, search) => soonestFirst(upcomingEvents(db, search), search);

export const countUpcomingEvents = async (db, search) =>
  (await upcomingEvents(db, search).select(db.fn.countAll().as('count')).executeTakeFirstOrThrow()).count;
