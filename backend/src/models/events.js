import { sql } from '../db/kysely.js';
import { bandOf } from './nearby.js';
import { reviseTrips } from './trips.js';
import { isOnOrAfter, soonestFirst, upcoming } from './upcoming.js';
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

export const raiseRevision = (db, id) => updateById(db, 'events', id, { revision: sql`revision + 1` }).execute();

const inSeries = (db, seriesId) => db.selectFrom('events').selectAll().where('seriesId', '=', seriesId);

export const listDatesOfSeries = (db, seriesId) => inSeries(db, seriesId).orderBy('startsAt').orderBy('id').execute();

/** The first date that has not ended and is still on. If all of those are cancelled, the first of them. */
export const findNextDate = (db, seriesId, at) =>
  inSeries(db, seriesId)
    .where('endsAt', '>=', at)
    .where('hidden', '=', false)
    .orderBy(sql`"cancelledAt" is not null`)
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();

/** A `where` condition for an event and, if it is the first of a series, the other dates. */
export const withItsSeries = (id) => (eb) => eb('id', '=', id).or('seriesId', '=', id);

export function reviseTripsAtSeries(db, id) {
  const eventIds = db.selectFrom('events').select('id').where(withItsSeries(id));
  return reviseTrips(db, db.selectFrom('stops').select('tripId').where('eventId', 'in', eventIds));
}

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

/** Leaves out a date when the search would find an earlier one of its series, in the same city. */
const isNextDate =
  ({ at, from }) =>
  (eb) => {
    const earlier = eb
      .selectFrom('events as earlier')
      .select('earlier.id')
      .whereRef('earlier.seriesId', '=', 'events.seriesId')
      .whereRef('earlier.startsAt', '<', 'events.startsAt')
      .where(sql`coalesce(earlier."cityId", '') = coalesce(events."cityId", '')`)
      .where('earlier.endsAt', '>=', at)
      .where('earlier.cancelledAt', 'is', null)
      .where('earlier.hidden', '=', false)
      .$if(Boolean(from), (query) => query.where(isOnOrAfter('earlier', from)));
    return eb.or([eb('seriesId', 'is', null), eb.not(eb.exists(earlier))]);
  };

const upcomingEvents = (db, search) =>
  upcoming(db, 'events', search)
    .where('cancelledAt', 'is', null)
    .$if(search.dates === 'next', (query) => query.where(isNextDate(search)));

export const listEventsAndCancellations = (db, search) => soonestFirst(upcoming(db, 'events', search), search);

export const listUpcomingEvents = (db, search) => soonestFirst(upcomingEvents(db, search), search);

export const countUpcomingEvents = (db, search) => countRows(upcomingEvents(db, search));
