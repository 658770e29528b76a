// The statements that many tables need in the same form.
import { sql } from '../db/kysely.js';

// Kysely's own `eb.and(object)` skips a value that is undefined, which would make a delete reach too far.
const matches = (values) => (eb) => eb.and(Object.entries(values).map(([column, value]) => eb(column, '=', value)));

export const findById = (db, table, id) => db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

/** Gives the stored row, or undefined when `column` is taken. With no `column`, any unique column counts. */
export const insertUnlessTaken = (db, table, row, column) =>
  db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => (column ? conflict.column(column) : conflict).doNothing())
    .returningAll()
    .executeTakeFirst();

/** An insert that makes the `changes` instead when a row with the same `key` columns exists. The caller executes it. */
export const upsert = (db, table, row, key, changes) =>
  db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.columns(key).doUpdateSet(changes));

export const countRows = async (query) =>
  Number((await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow()).count);

export const hasRows = async (query) =>
  Boolean(
    await query
      .select(sql`1`.as('found'))
      .limit(1)
      .executeTakeFirst(),
  );

export const valuesOf = async (column, query) => (await query.select(column).execute()).map((row) => row[column]);

/** Of the rows that match `owner`, such as `{ tripId }`, deletes all but the `count` that are highest `by` a column. */
export function keepLatest(db, table, owner, { by, count, key = 'id' }) {
  const latest = db.selectFrom(table).select(key).where(matches(owner)).orderBy(by, 'desc').limit(count);
  return db.deleteFrom(table).where(matches(owner)).where(key, 'not in', latest).execute();
}

/** An update of one row, for the caller to narrow further and execute. */
export const updateById = (db, table, id, changes) => db.updateTable(table).set(changes).where('id', '=', id);

/** `match` gives a value for each column, as `{ tripId, userId }` does. */
export const deleteMatching = (db, table, match) => db.deleteFrom(table).where(matches(match)).execute();
