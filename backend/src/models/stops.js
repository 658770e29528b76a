import { inChunks, isOneOf } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared, preparedByShape, preparedOne, slotsFor } from '../db/prepared.js';
import { countRows, findById } from './queries.js';

const liveStops = (db) => db.selectFrom('stops').where('deletedAt', 'is', null);

const plannedStops = (db) => liveStops(db).where('dayId', 'is not', null);

const toRow = (stop) => (stop.arrival ? { ...stop, arrival: JSON.stringify(stop.arrival) } : stop);

const fromRow = (row) => (row?.arrival ? { ...row, arrival: JSON.parse(row.arrival) } : row);

const selectStop = preparedOne((db, $) => db.selectFrom('stops').selectAll().where('id', '=', $.id));

/** Finds deleted stops too: their `deletedAt` is set. */
export const findStop = async (db, { id }) => fromRow(await selectStop(db, { id }));

const selectByIds = prepared((db, $) =>
  db
    .selectFrom('stops')
    .selectAll()
    .where(isOneOf(db, 'id', $.ids)),
);

export const findStops = async (db, ids) => (await selectByIds(db, { ids: JSON.stringify(ids) })).map(fromRow);

/** Ideas and deleted stops too, since either can come back onto a day. */
export const listStopPositions = (db, tripId) =>
  db.selectFrom('stops').select(['id', 'lat', 'lng']).where('tripId', '=', tripId).execute();

const selectStops = prepared((db, $) =>
  plannedStops(db).selectAll().where('tripId', '=', $.tripId).orderBy('orderIndex'),
);

/** Those that are on a day. Ideas are in the same table, and are listed only by `listIdeas`. */
export const listStops = async (db, tripId) => (await selectStops(db, { tripId })).map(fromRow);

// Without statistics SQLite would go by the index of days, through the ideas of every trip.
const ideasOfTrip = (db, tripId) =>
  liveStops(db)
    .where('tripId', '=', tripId)
    .where((eb) => eb(eb.fn.coalesce('dayId', sql.lit('')), '=', sql.lit('')));

const selectIdeas = prepared((db, $) => ideasOfTrip(db, $.tripId).selectAll().orderBy('orderIndex').orderBy('id'));

export const listIdeas = async (db, tripId) => (await selectIdeas(db, { tripId })).map(fromRow);

export const listIdeaPositions = (db, tripId) => ideasOfTrip(db, tripId).select(['id', 'orderIndex']).execute();

export const listPositions = (db, dayIds) =>
  liveStops(db).select(['id', 'dayId', 'orderIndex', 'time', 'checkOutDate']).where('dayId', 'in', dayIds).execute();

/** The stays and journeys, deleted ones too, each with the `date` of its day. */
export async function listDatedStops(db, tripId) {
  const rows = await db
    .selectFrom('stops')
    .innerJoin('tripDays', 'tripDays.id', 'stops.dayId')
    .select(['stops.id', 'stops.checkOutDate', 'stops.arrival', 'tripDays.date'])
    .where('stops.tripId', '=', tripId)
    .where((eb) => eb('stops.checkOutDate', 'is not', null).or('stops.arrival', 'is not', null))
    .execute();
  return rows.map(fromRow);
}

export const countStops = (db, tripId) => countRows(plannedStops(db).where('tripId', '=', tripId));

export const findCalendarStop = (db, tripId, calendarEventId) =>
  liveStops(db)
    .selectAll()
    .where('tripId', '=', tripId)
    .where('calendarEventId', '=', calendarEventId)
    .executeTakeFirst()
    .then(fromRow);

export async function insertStops(db, stops) {
  for (const chunk of inChunks(stops)) await db.insertInto('stops').values(chunk.map(toRow)).execute();
}

// Setting only the changed columns leaves the other columns' indexes alone.
const updateColumns = preparedByShape((db, $, columns) =>
  db.updateTable('stops').set(slotsFor($, columns)).where('id', '=', $.id),
);

export const updateStop = (db, id, changes) =>
  updateColumns(db, Object.keys(changes).sort(), { ...toRow(changes), id });

/** Stores the day and position of each stop that ordering.js replaced. Versions stay, so neighbours' edits are not made stale. */
export async function savePositions(db, before, after) {
  const unchanged = new Set(before);
  for (const stop of after) {
    if (!unchanged.has(stop)) await updateStop(db, stop.id, { dayId: stop.dayId, orderIndex: stop.orderIndex });
  }
}

export const insertSwap = (db, { id, stopId, taken }) =>
  db
    .insertInto('swaps')
    .values({ id, stopId, taken: JSON.stringify(taken) })
    .execute();

export async function findSwap(db, id) {
  const swap = await findById(db, 'swaps', id);
  return swap && { ...swap, taken: JSON.parse(swap.taken) };
}

/** The swaps of a stop, each with its new stop's `title` and `deletedAt`. */
export const listSwapsOf = (db, stopId) =>
  db
    .selectFrom('swaps')
    .innerJoin('stops', 'stops.id', 'swaps.id')
    .select(['stops.title', 'stops.deletedAt'])
    .where('swaps.stopId', '=', stopId)
    .execute();

export const deleteSwap = (db, id) => db.deleteFrom('swaps').where('id', '=', id).execute();
