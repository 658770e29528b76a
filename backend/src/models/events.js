import { distanceM } from '../../../domain/geo.js';
import { notMutedBy } from './mutes.js';
import { bandOf, inBoxAround } from './nearby.js';
import { reviseTrips } from './trips.js';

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

/**
 * The `id` and `startsAt` of public events that have not ended, soonest first. `area` is `{ lat, lng, radiusM, cityId? }`,
 * `from` and `to` are dates at the venue, and `after` is the `[startsAt, id]` of the last one seen.
 * Without an area, `limit` bounds the read.
 */
export async function listUpcomingEvents(db, { userId, at, area, from, to, after, limit }) {
  const inArea = (eb) =>
    eb.or([inBoxAround(area, area.radiusM)(eb), ...(area.cityId ? [eb('cityId', '=', area.cityId)] : [])]);
  const rows = await db
    .selectFrom('events')
    .select(['id', 'startsAt', 'lat', 'lng', 'cityId'])
    .where('endsAt', '>=', at)
    .where('hidden', '=', false)
    .where('cancelledAt', 'is', null)
    .where(notMutedBy(userId, 'events.createdBy'))
    .$call((query) => (area ? query.where(inArea) : query.limit(limit)))
    .$if(Boolean(from), (query) =>
      query.where((eb) => eb.or([eb('localEnd', '>', `${from}T00:00`), eb('localStart', '>=', from)])),
    )
    .$if(Boolean(to), (query) => query.where('localStart', '<=', `${to}T23:59`))
    .$if(Boolean(after), (query) => query.where((eb) => eb(eb.refTuple('startsAt', 'id'), '>', eb.tuple(...after))))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return area ? rows.filter((row) => row.cityId === area.cityId || distanceM(area, row) <= area.radiusM) : rows;
}
