import { prepared, slotsFor } from '../db/prepared.js';

const insertChange = prepared((db, $) =>
  db
    .insertInto('tripChanges')
    .values(slotsFor($, ['tripId', 'revision', 'userId', 'kind', 'targetId', 'details', 'createdAt'])),
);

const KEPT_REVISIONS = 1000;
const TRIM_EVERY = 50;

/** Adds to the trip's history. `details.before` holds the text that the change overwrote. */
export async function recordChange({ db, trip, user, at }, kind, targetId, details) {
  await insertChange(db, {
    tripId: trip.id,
    revision: trip.revision,
    userId: user.id,
    kind,
    targetId,
    details: JSON.stringify(details),
    createdAt: at,
  });
  if (trip.revision > KEPT_REVISIONS && trip.revision % TRIM_EVERY === 0) {
    await db
      .deleteFrom('tripChanges')
      .where('tripId', '=', trip.id)
      .where('revision', '<=', trip.revision - KEPT_REVISIONS)
      .execute();
  }
}

/**
 * The latest changes, newest first, from before the change whose key is `after`.
 * Names are looked up and never stored, so a deleted account leaves none behind.
 */
export async function listChanges(db, tripId, { after, limit }) {
  const rows = await db
    .selectFrom('tripChanges as changes')
    .leftJoin('users as authors', 'authors.id', 'changes.userId')
    .leftJoin('tripMembers', 'tripMembers.id', 'changes.targetId')
    .leftJoin('users as subjects', 'subjects.id', 'tripMembers.userId')
    .select(['changes.revision', 'changes.userId', 'changes.kind', 'changes.targetId', 'changes.details'])
    .select(['changes.createdAt', 'authors.displayName', 'subjects.displayName as memberName'])
    .where('changes.tripId', '=', tripId)
    .$if(Boolean(after), (query) =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('changes.revision', 'changes.kind', 'changes.targetId'), '<', tuple(...after)),
      ),
    )
    .orderBy('changes.revision', 'desc')
    .orderBy('changes.kind', 'desc')
    .orderBy('changes.targetId', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
}

export const changeKey = ({ revision, kind, targetId }) => [revision, kind, targetId];
