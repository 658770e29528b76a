import { prepared } from '../db/prepared.js';
import { deleteMatching, insertUnlessTaken } from './queries.js';

// Someone who has left the trip no longer has a say in it.
const heartsOfMembers = (db) =>
  db
    .selectFrom('hearts')
    .select(['hearts.stopId', 'hearts.userId'])
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('tripMembers')
          .select('tripMembers.id')
          .whereRef('tripMembers.tripId', '=', 'hearts.tripId')
          .whereRef('tripMembers.userId', '=', 'hearts.userId')
          .where('tripMembers.state', '=', 'active'),
      ),
    )
    .orderBy('hearts.userId');

const selectOfTrip = prepared((db, $) => heartsOfMembers(db).where('hearts.tripId', '=', $.tripId));

const selectOfIdea = prepared((db, $) => heartsOfMembers(db).where('hearts.stopId', '=', $.id));

/** A Map from each hearted idea's id to its members' user ids. */
export async function listHearts(db, tripId) {
  const hearts = new Map();
  for (const { stopId, userId } of await selectOfTrip(db, { tripId }))
    hearts.set(stopId, [...(hearts.get(stopId) ?? []), userId]);
  return hearts;
}

export const listHeartsOf = async (db, id) => (await selectOfIdea(db, { id })).map(({ userId }) => userId);

export const insertHeart = (db, heart) => insertUnlessTaken(db, 'hearts', heart);

export const deleteHeart = (db, { stopId, userId }) => deleteMatching(db, 'hearts', { stopId, userId });
