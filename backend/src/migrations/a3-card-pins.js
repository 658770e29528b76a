/** A published trip's card now holds the pins of its map, so every card is written again. */
export async function up(db) {
  if (await db.selectFrom('publications').select('id').limit(1).executeTakeFirst())
    await db
      .insertInto('jobs')
      .values({ id: 'recheck-publications:card-pins', kind: 'recheck-publications', payload: '{}', runAtMs: 0 })
      .execute();
}
