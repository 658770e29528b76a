export const insertUser = (db, user) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export const findUser = (db, id) => db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const hasModerator = async (db) =>
  Boolean(await db.selectFrom('users').select('id').where('isModerator', '=', true).limit(1).executeTakeFirst());

/** The author of the demo content is not a person. */
export const hasPeople = async (db) =>
  Boolean(
    await db
      .selectFrom('users')
      .select('id')
      .where('email', 'not like', '%@sample.invalid')
      .limit(1)
      .executeTakeFirst(),
  );

/** Reads a user and holds their row until the transaction ends. */
export const lockUser = (db, id) => updateUser(db, id, (eb) => ({ createdAt: eb.ref('createdAt') }));

/** Locks the user's row, and gives undefined if the account or the password that `user` was read with is gone. */
export const lockIfPasswordUnchanged = (db, { id, passwordHash }) =>
  db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .returning('id')
    .executeTakeFirst();
