import { PostgresAdapter, sql } from './kysely.js';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Column types that behave alike on both databases. Text compares byte by byte, so ranges and ISO instants sort. */
export const columnTypes = (db) => ({
  text: isPostgres(db) ? sql`text collate "C"` : 'text',
  real: 'double precision',
  integer: 'integer',
  bigint: 'bigint',
  boolean: 'boolean',
});

export const primaryKey = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const defaulting = (value) => (column) => column.notNull().defaultTo(value);

/** The row goes when its parent goes. */
export const ownedBy = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row stays, without the link, when its parent goes. */
export const linkedTo = (table) => (column) => column.references(`${table}.id`).onDelete('set null');

export const addIndex = (db, table, columns, { unique = false } = {}) => {
  const index = db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns);
  return (unique ? index.unique() : index).execute();
};

/** A column is among a subquery's few results. Left to join them, PostgreSQL may read the whole table. */
export const isAmong = (db, column, subquery) =>
  isPostgres(db) ? sql`${sql.ref(column)} = any(array${subquery})` : sql`${sql.ref(column)} in ${subquery}`;

/** A JSON list of strings as a table with one column, `value`. */
export const textsIn = (db, json) =>
  isPostgres(db) ? sql`jsonb_array_elements_text(${json}::jsonb)` : sql`json_each(${json})`;

/** A JSON list is one parameter, so that a statement's text and plan do not change with the list's length. */
export const isOneOf = (db, column, json) => isAmong(db, column, sql`(select value from ${textsIn(db, json)})`);

/** Sorts after every text that starts with `prefix`. */
export const pastPrefix = (prefix) => `${prefix}\u{10ffff}`;

/** Splits rows so that one statement stays under both databases' limits on parameters. */
export function* inChunks(items, size = 500) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
