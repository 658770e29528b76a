import { listChanges } from '../../models/changes.js';

/** Lets a phone name who made a change that leaves no row to carry a name, such as removing a stop. */
export default async function lastChange(db, trip) {
  const [change] = await listChanges(db, trip.id, { limit: 1 });
  if (!change) return { lastChange: null };
  const { revision, userId, kind, targetId } = change;
  return { lastChange: { revision, userId, kind, targetId } };
}
