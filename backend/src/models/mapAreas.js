// The areas whose streets trips have asked for, and what imports need to know of trips.
import { prepared } from '../db/prepared.js';
import { countRows, findById, hasRows, updateById } from './queries.js';

export const PENDING = ['queued', 'working'];

export const findArea = (db, id) => findById(db, 'mapAreas', id);

export const listAreasBetween = prepared((db, $) =>
  db.selectFrom('mapAreas').selectAll().where('lat', '>=', $.south).where('lat', '<=', $.north).orderBy('askedAt'),
);

/** Gives false if the area is already waiting or being imported. */
export async function queueArea(db, { id, lat, lng, ...request }) {
  const start = { ...request, state: 'queued', reason: null, step: null, progress: 0, failures: 0 };
  const queued = await db
    .insertInto('mapAreas')
    .values({ id, lat, lng, ...start })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(start).where('mapAreas.state', 'not in', PENDING))
    .returning('id')
    .executeTakeFirst();
  return Boolean(queued);
}

/** Marks a pending area as being imported and gives it, unless another one is. */
export const startArea = (db, id) =>
  updateById(db, 'mapAreas', id, { state: 'working' })
    .where('state', 'in', PENDING)
    .where(({ not, exists }) =>
      not(exists(db.selectFrom('mapAreas as other').select('id').where('state', '=', 'working').where('id', '!=', id))),
    )
    .returningAll()
    .executeTakeFirst();

export const updateArea = (db, id, changes) => updateById(db, 'mapAreas', id, changes).execute();

export const deleteArea = (db, id) => db.deleteFrom('mapAreas').where('id', '=', id).execute();

export const deleteUnavailableAreas = (db, askedBefore) =>
  db.deleteFrom('mapAreas').where('state', '=', 'unavailable').where('askedAt', '<', askedBefore).execute();

/** Areas that the source turned out to lack cost next to nothing, and are not counted. */
export const countAreasAskedBy = (db, userId, since) =>
  countRows(
    db
      .selectFrom('mapAreas')
      .where('askedBy', '=', userId)
      .where('askedAt', '>', since)
      .where('state', '!=', 'unavailable'),
  );

const locatedStops = (db) =>
  db
    .selectFrom('stops')
    .where('deletedAt', 'is', null)
    .where('dayId', 'is not', null)
    .where('stops.lat', 'is not', null);

export const listStopPoints = prepared((db, $) =>
  locatedStops(db)
    .innerJoin('tripDays', 'tripDays.id', 'stops.dayId')
    .select(['lat', 'lng'])
    .where('stops.tripId', '=', $.tripId)
    .orderBy('tripDays.date')
    .orderBy('orderIndex'),
);

/** Whether a trip that ends on or after `date` has its destination or a stop in a box. */
export function hasTripIn(db, { south, north, west, east }, date) {
  const isInBox = (table) => (eb) =>
    eb.and([eb.between(`${table}.lat`, south, north), eb.between(`${table}.lng`, west, east)]);
  const stopsInBox = locatedStops(db).select('stops.id').whereRef('tripId', '=', 'trips.id').where(isInBox('stops'));
  const trips = db.selectFrom('trips').where('endDate', '>=', date);
  return hasRows(trips.where((eb) => eb.or([isInBox('trips')(eb), eb.exists(stopsInBox)])));
}
