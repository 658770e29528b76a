export const isSeeded = async (db, name) =>
  Boolean(await db.selectFrom('seeds').select('name').where('name', '=', name).executeTakeFirst());

export const listSeeds = async (db) => (await db.selectFrom('seeds').select('name').execute()).map(({ name }) => name);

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
