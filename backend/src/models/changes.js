import { prepared, slotsFor } from '../db/prepared.js';

const insertChange = prepared((db, $) =>
  db
    .insertInto('tripChanges')
    .values(slotsFor($, ['tripId', 'revision', 'userId', 'kind', 'targetId', 'details', 'createdAt'])),
);

/** Adds to the trip's history. `details.before` holds the text that the change overwrote. */
export const recordChange = ({ db, trip, user, at }, kind, targetId, details) =>
  insertChange(db, {
    tripId: trip.id,
    revision: trip.revision,
    userId: user.id,
    kind,
    targetId,
    details: JSON.stringify(details),
    createdAt: at,
  });
