import { sql } from './kysely.js';

class Slot {
  constructor(name) {
    this.name = name;
  }

  /** A missing value would be sent as null, and the query would quietly match nothing. */
  valueIn(values) {
    const value = values[this.name];
    if (value === undefined && !(this.name in values))
      throw new Error(`A prepared query needs the value "${this.name}", and was given: ${Object.keys(values)}.`);
    return value;
  }
}

const slots = new Proxy({}, { get: (_target, name) => sql.val(new Slot(name)) });

// Each PostgreSQL connection holds a plan for every name that it has seen.
const MOST_NAMES = 200;
const names = new Map();

export const statementName = (text) => names.get(text);

function named(compiled) {
  if (!names.has(compiled.sql) && names.size < MOST_NAMES) names.set(compiled.sql, `prepared${names.size}`);
  return compiled;
}

/**
 * A query that is built and compiled once, for calls that run on every request.
 * `build(db, $)` writes `$.name` where a value goes; the result is `(db, values) => rows`.
 */
export function prepared(build) {
  const compiledByDialect = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    let compiled = compiledByDialect.get(executor.adapter);
    if (!compiled) compiledByDialect.set(executor.adapter, (compiled = named(build(db, slots).compile(db))));
    const parameters = compiled.parameters.map((value) => (value instanceof Slot ? value.valueIn(values) : value));
    return (await executor.executeQuery({ ...compiled, parameters }, compiled.queryId)).rows;
  };
}

/** Like `prepared`, giving the first row or undefined. */
export function preparedOne(build) {
  const query = prepared(build);
  return async (db, values) => (await query(db, values))[0];
}

/** Like `prepared`, for a query whose text depends on a small JSON `shape`. The result is `(db, shape, values) => rows`. */
export function preparedByShape(build) {
  const queries = new Map();
  return (db, shape, values) => {
    const key = JSON.stringify(shape);
    const buildShape = (on, $) => build(on, $, shape);
    if (!queries.has(key)) queries.set(key, prepared(buildShape));
    return queries.get(key)(db, values);
  };
}

/** `{ column: $.column }` for each column, for an insert or update. */
export const slotsFor = ($, columns) => Object.fromEntries(columns.map((column) => [column, $[column]]));
