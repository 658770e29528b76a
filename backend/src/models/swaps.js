export const insertSwap = (db, { id, stopId, taken }) =>
  db
    .insertInto('swaps')
    .values({ id, stopId, taken: JSON.stringify(taken) })
    .execute();

export async function findSwap(db, id) {
  const swap = await db.selectFrom('swaps').selectAll().where('id', '=', id).executeTakeFirst();
  return swap && { ...swap, taken: JSON.parse(swap.taken) };
}

/** The swaps of a stop, each with its new stop's `title` and `deletedAt`. */
export const listSwapsOf = (db, stopId) =>
  db
    .selectFrom('swaps')
    .innerJoin('stops', 'stops.id', 'swaps.id')
    .select(['stops.title', 'stops.deletedAt'])
    .where('swaps.stopId', '=', stopId)
    .execute();

export const deleteSwap = (db, id) => db.deleteFrom('swaps').where('id', '=', id).execute();
