import { distanceM } from '../../../domain/geo.js';
import { notMutedBy } from './mutes.js';
import { bandOf, inBoxAround } from './nearby.js';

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

/** Stops that have not ended, soonest first, each with `distanceM`. */
export async function listTruckStopsAround(db, { near, radiusM, gfLevels, userId, at }) {
  const rows = await db
    .selectFrom('truckStops')
    .selectAll()
    .where(inBoxAround(near, radiusM))
    .where('endsAt', '>', at)
    .where('hidden', '=', false)
    .where(notMutedBy(userId, 'truckStops.createdBy'))
    .$if(Boolean(gfLevels), (query) => query.where('gfLevel', 'in', gfLevels))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, distanceM: distanceM(near, row) })).filter((row) => row.distanceM <= radiusM);
}
