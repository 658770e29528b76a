import { prepared } from '../db/prepared.js';
import { deleteMatching, keepLatest } from './queries.js';

// Past this many unread notices in a trip the oldest go. Their texts are still in the history.
const KEPT_PER_TRIP = 200;

export const listCollisions = prepared((db, $) =>
  db
    .selectFrom('collisions')
    .select(['id', 'tripId', 'userId', 'targetId', 'title', 'field', 'keptText', 'keptBy', 'lostText', 'lostBy'])
    .where('tripId', '=', $.tripId)
    .orderBy('revision')
    .orderBy('id'),
);

export async function insertCollisions(db, tripId, rows) {
  await db.insertInto('collisions').values(rows).execute();
  await keepLatest(db, 'collisions', { tripId }, { by: 'revision', count: KEPT_PER_TRIP });
}

/** Removes the notices that these users have about one lost text. */
export const deleteCollisionsOver = (db, { tripId, targetId, field, lostBy, lostText }, userIds) =>
  db
    .deleteFrom('collisions')
    .where((eb) => eb.and({ tripId, targetId, field, lostBy, lostText }))
    .where('userId', 'in', userIds)
    .execute();

export const deleteCollision = (db, { id, tripId, userId }) => deleteMatching(db, 'collisions', { id, tripId, userId });

export const deleteCollisionsFor = (db, { tripId, userId }) => deleteMatching(db, 'collisions', { tripId, userId });
