import { bandOf } from './nearby.js';
import { reviseTrips } from './trips.js';
import { soonestFirst, upcoming } from './upcoming.js';
import { countRows, findById, insertUnlessTaken, updateById } from './queries.js';

/** Undefined when the id or import key is taken. */
export const insertEvent = (db, event) => insertUnlessTaken(db, 'events', { ...event, band: bandOf(event.lat) });

export const updateEvent = (db, id, changes) =>
  updateById(db, 'events', id, changes.lat === undefined ? changes : { ...changes, band: bandOf(changes.lat) })
    .returningAll()
    .executeTakeFirstOrThrow();

export const findEvent = (db, id) => findById(db, 'events', id);

/** Reads an event and holds its row until the transaction ends. */
export const lockEvent = (db, id) =>
  updateById(db, 'events', id, (eb) => ({ revision: eb.ref('revision') }))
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

export const countEventsBy = (db, userId) => countRows(eventsBy(db, userId));

export async function removeEventsBy(db, userId) {
  await db.updateTable('events').set({ hidden: true, removed: true }).where('createdBy', '=', userId).execute();
  await reviseTrips(
    db,
    db.selectFrom('stops').select('tripId').where('eventId', 'in', eventsBy(db, userId).select('id')),
  );
}

const upcomingEvents = (db, search) => upcoming(db, 'events', search).where('cancelledAt', 'is', null);

export const listUpcomingEvents = (db, search) => soonestFirst(upcomingEvents(db, search), search);

export const countUpcomingEvents = (db, search) => countRows(upcomingEvents(db, search));
