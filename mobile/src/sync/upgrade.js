// Brings what release 0.1.0 stored on a phone up to today's form.
import { upgradeCachedTrip, upgradeQueuedOperation } from '../../../domain/meals/upgrade.js';
import { seenFor } from '../../../domain/trips/merging.js';
import { findRecord } from './actions.js';
import { withOperations } from './operations.js';

export const QUEUE_FORMAT = 2;

export const upgradeSnapshot = (snapshot) => ({
  ...snapshot,
  trip: { ideas: [], ...upgradeCachedTrip(snapshot.trip) },
});

/** The cached record is what the author saw only if it is still the version that the edit names. */
function withSeen(op, trip) {
  const record = op.baseUpdatedAt && findRecord(trip, op.targetId);
  return record?.updatedAt && record.updatedAt === op.baseUpdatedAt ? { ...op, seen: seenFor(record, op.changes) } : op;
}

/** Gives the queue with each older operation upgraded, and saved so. */
export async function upgradeQueue(accountStorage, ops, snapshots) {
  if (ops.every((op) => op.format)) return ops;
  const trips = new Map(Object.entries(snapshots).map(([id, { trip }]) => [id, trip]));
  const upgraded = [];
  for (const stored of ops) {
    const before = trips.get(stored.tripId);
    const op = stored.format
      ? stored
      : { ...withSeen(upgradeQueuedOperation(stored, withOperations(before, [stored])), before), format: QUEUE_FORMAT };
    if (op !== stored) await accountStorage.saveOp(op);
    trips.set(op.tripId, withOperations(before, [op]));
    upgraded.push(op);
  }
  return upgraded;
}
