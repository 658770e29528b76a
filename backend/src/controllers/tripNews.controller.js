import { countUnseenChanges, listChanges } from '../models/changes.js';
import { findSeenRevision, raiseSeenRevision } from '../models/members.js';
import { presentChange } from '../views/trips.view.js';

const MOST_ITEMS = 20;

export const list = async ({ db, user }) => ({ items: await countUnseenChanges(db, user.id), next: null });

export async function show({ db, trip, user }) {
  const [unseen] = await countUnseenChanges(db, user.id, trip.id);
  if (!unseen) return { count: 0, items: [] };
  const unseenBy = { userId: user.id, revision: await findSeenRevision(db, trip.id, user.id) };
  const changes = await listChanges(db, trip.id, { unseenBy, limit: MOST_ITEMS });
  return { count: unseen.count, items: changes.map(presentChange) };
}

export async function markSeen({ db, trip, user, body }) {
  await raiseSeenRevision(db, trip.id, user.id, Math.min(body.revision, trip.revision));
}
