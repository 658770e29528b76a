/** Runs in the transaction of every write to a published trip. */
export async function withdrawFromPublication(_db, _tripId) {}
