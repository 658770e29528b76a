import { inChunks } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { valuesOf } from './queries.js';

/** The user's own trips, each with how many other people are on it. */
export const listOwnTrips = (db, userId) =>
  db
    .selectFrom('trips')
    .select(['id', 'title', 'status'])
    .select((eb) =>
      eb
        .selectFrom('tripMembers')
        .select(eb.fn.countAll().as('count'))
        .whereRef('tripId', '=', 'trips.id')
        .where('state', '=', 'active')
        .where('userId', '!=', userId)
        .as('otherMembers'),
    )
    .where('ownerId', '=', userId)
    .orderBy('startDate')
    .orderBy('id')
    .execute();

const privatePinsOf = (query, userId) => query.where('createdBy', '=', userId).where('source', '=', 'user');

/** A subquery for every trip that can show something of the user's, including those that they have left. */
export function tripsShowing(db, userId) {
  const tripsIn = (table, column) => db.selectFrom(table).select('tripId').where(column, '=', userId);
  const pins = privatePinsOf(db.selectFrom('places').select('id'), userId);
  return tripsIn('tripMembers', 'userId')
    .union(tripsIn('tripChanges', 'userId'))
    .union(tripsIn('tripDays', 'updatedBy'))
    .union(tripsIn('stops', 'updatedBy'))
    .union(tripsIn('stops', 'checkedBy'))
    .union(db.selectFrom('trips').select('id as tripId').where('noteUpdatedBy', '=', userId))
    .union(db.selectFrom('stops').select('tripId').where('placeId', 'in', pins));
}

/** What the user owns that shows in other people's trips. */
export const listBelongings = async (db, userId) => ({
  pinIds: await valuesOf('id', privatePinsOf(db.selectFrom('places'), userId)),
  photoIds: await valuesOf('id', db.selectFrom('photos').where('ownerId', '=', userId)),
});

/** Other people's stored replies that hold any of these ids. */
export async function listRepliesMentioning(db, ids, exceptUserId) {
  // Only people who have shared a trip with the user can have received a reply that holds the user's data.
  const companions = db
    .selectFrom('tripMembers as theirs')
    .innerJoin('tripMembers as others', 'others.tripId', 'theirs.tripId')
    .select('others.userId')
    .where('theirs.userId', '=', exceptUserId);
  const found = new Map();
  for (const chunk of inChunks(ids, 100)) {
    const replies = await db
      .selectFrom('replies')
      .select(['userId', 'key', 'json'])
      .where('userId', '!=', exceptUserId)
      .where('userId', 'in', companions)
      .where((eb) => eb.or(chunk.map((id) => eb('json', 'like', `%${id}%`))))
      .execute();
    for (const reply of replies) found.set(reply.userId + reply.key, reply);
  }
  return [...found.values()];
}

const oneReply = (query, { userId, key }) => query.where('userId', '=', userId).where('key', '=', key);

export const rewriteReply = (db, reply, json) => oneReply(db.updateTable('replies').set({ json }), reply).execute();

export const deleteReply = (db, reply) => oneReply(db.deleteFrom('replies'), reply).execute();

/** The trips that anyone else has ever been on, out of the user's own. */
export const listEverSharedTripIds = (db, userId) =>
  valuesOf(
    'tripId',
    db
      .selectFrom('trips')
      .innerJoin('tripMembers', 'tripMembers.tripId', 'trips.id')
      .distinct()
      .where('ownerId', '=', userId)
      .where('userId', '!=', userId),
  );

/** A stop is masked for being at a private pin, and has to stay so when the pin goes. */
export const maskStopsAtPinsOf = (db, userId) =>
  db
    .insertInto('stopMasks')
    .columns(['stopId', 'tripId', 'masked'])
    .expression(
      db
        .selectFrom('stops')
        .select(['id', 'tripId', sql`true`.as('masked')])
        .where('placeId', 'in', privatePinsOf(db.selectFrom('places').select('id'), userId)),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Foreign keys remove the rest of what the user owns, and take their id off what stays. */
export async function deleteUser(db, userId) {
  await privatePinsOf(db.deleteFrom('places'), userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
