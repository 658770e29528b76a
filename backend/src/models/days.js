import { prepared } from '../db/prepared.js';
import { updateById, upsert } from './queries.js';

const toRow = (day) => (day.selfCatered ? { ...day, selfCatered: JSON.stringify(day.selfCatered) } : day);

const fromRow = (row) => ({ ...row, selfCatered: JSON.parse(row.selfCatered) });

const DAY_COLUMNS = ['id', 'tripId', 'date', 'note', 'notePrivate', 'selfCatered', 'cityId', 'updatedBy', 'updatedAt'];

/** False when an id is taken. */
export async function insertDays(db, days) {
  const inserted = await db
    .insertInto('tripDays')
    .values(days.map(toRow))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length === days.length;
}

const selectDays = prepared((db, $) =>
  db
    .selectFrom('tripDays')
    .select(DAY_COLUMNS)
    .where('tripId', '=', $.tripId)
    .where('removed', '=', false)
    .orderBy('date'),
);

export const listDays = async (db, tripId) => (await selectDays(db, { tripId })).map(fromRow);

/** A day of the trip, with `removed` and the day that its stops were `movedTo`. */
export async function findDay(db, tripId, dayId) {
  const row = await db
    .selectFrom('tripDays')
    .select([...DAY_COLUMNS, 'removed', 'movedTo'])
    .where('id', '=', dayId)
    .where('tripId', '=', tripId)
    .executeTakeFirst();
  return row && fromRow(row);
}

/** The day where an edit for `dayId` lands: that day, or if it was removed the one where its stops went. */
export async function findLandingDay(db, tripId, dayId) {
  const found = await findDay(db, tripId, dayId);
  if (!found) return undefined;
  const { removed, movedTo, ...day } = found;
  if (!removed) return day;
  return movedTo ? findLandingDay(db, tripId, movedTo) : (await listDays(db, tripId)).at(-1);
}

export const updateDay = (db, id, changes) => updateById(db, 'tripDays', id, toRow(changes)).execute();

/** Only a trip's latest change of dates can be undone, so each takes the place of the one before. */
export function saveDateChange(db, tripId, earlier) {
  const json = JSON.stringify(earlier);
  return upsert(db, 'dateChanges', { tripId, earlier: json }, ['tripId'], { earlier: json }).execute();
}

/** Gives what was saved, and forgets it. */
export async function takeDateChange(db, tripId) {
  const row = await db.deleteFrom('dateChanges').where('tripId', '=', tripId).returning('earlier').executeTakeFirst();
  return row && JSON.parse(row.earlier);
}
