import { bandOf } from './nearby.js';
import { soonestFirst, upcoming } from './upcoming.js';

/** Undefined when the id is taken. */
export const insertTruckStop = (db, truckStop) =>
  db
    .insertInto('truckStops')
    .values({ ...truckStop, band: bandOf(truckStop.lat) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

export const findTruckStop = (db, id) =>
  db.selectFrom('truckStops').selectAll().where('id', '=', id).executeTakeFirst();

export function listUpcomingTruckStops(db, { gfLevels, ...search }) {
  const stops = upcoming(db, 'truckStops', search).where('endsAt', '!=', search.at);
  return soonestFirst(gfLevels ? stops.where('gfLevel', 'in', gfLevels) : stops, search);
}
