import { sql } from './kysely.js';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_target, name) => sql.val(new Slot(name)) });

/**
 * A query that is built and compiled once, for calls that run on every request.
 * `build(db, $)` writes `$.name` where a value goes; the result is `(db, values) => rows`.
 */
export function prepared(build) {
  const compiledByDialect = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    let compiled = compiledByDialect.get(executor.adapter);
    if (!compiled) compiledByDialect.set(executor.adapter, (compiled = build(db, slots).compile()));
    const parameters = compiled.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return (await executor.executeQuery({ ...compiled, parameters }, compiled.queryId)).rows;
  };
}

/** Like `prepared`, giving the first row or undefined. */
export function preparedOne(build) {
  const query = prepared(build);
  return async (db, values) => (await query(db, values))[0];
}

/** `{ column: $.column }` for each column, for an insert or update. */
export const slotsFor = ($, columns) => Object.fromEntries(columns.map((column) => [column, $[column]]));
