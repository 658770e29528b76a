export const findReportable = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

/** An imported event loses its key when its calendar makes it private, and no report or moderator brings that back. */
export const flagEvent = (db, id, flags) =>
  db
    .updateTable('events')
    .set(flags)
    .where('id', '=', id)
    .where((eb) => eb.or([eb('source', '!=', 'calendar'), eb('importKey', 'is not', null)]))
    .execute();

/** `{ targetType, targetId }` for everything public that an account added. */
export async function listTargetsBy(db, userId) {
  const addedIn = (table) => db.selectFrom(table).where('createdBy', '=', userId);
  const queries = {
    place: addedIn('places').where('source', '=', 'community'),
    event: addedIn('events'),
    truck_stop: addedIn('truckStops'),
    trip: db.selectFrom('publications').where('ownerId', '=', userId).where('snapshot', 'is not', null),
  };
  const targets = [];
  for (const [targetType, query] of Object.entries(queries))
    for (const { id } of await query.select('id').orderBy('id').execute()) targets.push({ targetType, targetId: id });
  return targets;
}
