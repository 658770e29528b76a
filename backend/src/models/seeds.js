export const isSeeded = async (db, name) =>
  Boolean(await db.selectFrom('seeds').select('name').where('name', '=', name).executeTakeFirst());

/** False when another server got there first. */
export const markSeeded = async (db, name) =>
  Boolean(
    await db
      .insertInto('seeds')
      .values({ name })
      .onConflict((conflict) => conflict.doNothing())
      .returning('name')
      .executeTakeFirst(),
  );
