/** Only a trip's latest change of dates can be undone, so each takes the place of the one before. */
export function saveDateChange(db, tripId, earlier) {
  const json = JSON.stringify(earlier);
  return db
    .insertInto('dateChanges')
    .values({ tripId, earlier: json })
    .onConflict((conflict) => conflict.column('tripId').doUpdateSet({ earlier: json }))
    .execute();
}

/** Gives what was saved, and forgets it. */
export async function takeDateChange(db, tripId) {
  const row = await db.deleteFrom('dateChanges').where('tripId', '=', tripId).returning('earlier').executeTakeFirst();
  return row && JSON.parse(row.earlier);
}
