import { bandOf } from './nearby.js';
import { reviseTrips } from './trips.js';
import { soonestFirst, upcoming } from './upcoming.js';
import { findById, insertUnlessTaken, updateById } from './queries.js';

/** Undefined when the id is taken. */
export const insertTruckStop = (db, truckStop) =>
  insertUnlessTaken(db, 'truckStops', { ...truckStop, band: bandOf(truckStop.lat) }, 'id');

export const findTruckStop = (db, id) => findById(db, 'truckStops', id);

export const findTruckStops = async (db, ids) =>
  ids.length === 0 ? [] : db.selectFrom('truckStops').selectAll().where('id', 'in', ids).execute();

export const updateTruckStop = (db, id, changes) =>
  updateById(db, 'truckStops', id, { ...changes, ...('lat' in changes && { band: bandOf(changes.lat) }) })
    .where('withdrawn', '=', false)
    .returningAll()
    .executeTakeFirst();

export function listUpcomingTruckStops(db, { gfLevels, ...search }) {
  const stops = upcoming(db, 'truckStops', search).where('endsAt', '!=', search.at);
  return soonestFirst(gfLevels ? stops.where('gfLevel', 'in', gfLevels) : stops, search);
}

export const reviseTripsAtTruckStop = (db, id) =>
  reviseTrips(db, db.selectFrom('stops').select('tripId').where('truckStopId', '=', id));
