import { hasRows, insertUnlessTaken, valuesOf } from './queries.js';

export const isSeeded = (db, name) => hasRows(db.selectFrom('seeds').where('name', '=', name));

export const listSeeds = (db) => valuesOf('name', db.selectFrom('seeds'));

/** False when another server got there first. */
export const markSeeded = async (db, name) => Boolean(await insertUnlessTaken(db, 'seeds', { name }));
