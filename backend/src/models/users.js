import { findById, hasRows, insertUnlessTaken, updateById } from './queries.js';

export const insertUser = (db, user) => insertUnlessTaken(db, 'users', user, 'email');

export const findUser = (db, id) => findById(db, 'users', id);

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const updateUser = (db, id, changes) =>
  updateById(db, 'users', id, changes).returningAll().executeTakeFirstOrThrow();

export const hasModerator = (db) => hasRows(db.selectFrom('users').where('isModerator', '=', true));

/** The author of the demo content is not a person. */
export const hasPeople = (db) => hasRows(db.selectFrom('users').where('email', 'not like', '%@sample.invalid'));

/** Reads a user and holds their row until the transaction ends. */
export const lockUser = (db, id) => updateUser(db, id, (eb) => ({ createdAt: eb.ref('createdAt') }));

/** Locks the user's row, and gives undefined if the account or the password that `user` was read with is gone. */
export const lockIfPasswordUnchanged = (db, { id, passwordHash }) =>
  updateById(db, 'users', id, { passwordHash })
    .where('passwordHash', '=', passwordHash)
    .returning('id')
    .executeTakeFirst();
