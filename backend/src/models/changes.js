import { sql } from '../db/kysely.js';
import { prepared, preparedOne, slotsFor } from '../db/prepared.js';

const insertChange = prepared((db, $) =>
  db
    .insertInto('tripChanges')
    .values(slotsFor($, ['tripId', 'revision', 'userId', 'kind', 'targetId', 'details', 'createdAt'])),
);

// These are never shown. They say whose an imported idea's texts are, and which records a poll must send again.
const UNLISTED_KINDS = ['idea_imported', 'hearts_changed', 'photo_added', 'collision_seen'];

export const isListed = ({ kind }) => !UNLISTED_KINDS.includes(kind);

const listedOnly = (query) => query.where('kind', 'not in', UNLISTED_KINDS);

// Both authors of a collision have a notice of their own, and the edit that caused it is listed too.
const newsFor = (userId) => (query) =>
  listedOnly(query).where('kind', '!=', 'collision').where('changes.userId', 'is distinct from', userId);

const KEPT_REVISIONS = 1000;
const TRIM_EVERY = 50;

/** Adds to the trip's history. `details.before` holds the text that the change overwrote. */
export async function recordChange({ db, trip, user, at }, kind, targetId, details = {}) {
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
 * The history shows a list of ideas as one change. Each also gets an `idea_imported` that is never shown, which
 * tells whose its texts are if they collide.
 */
export async function recordImport(context, ideas) {
  const { db, trip, user, at } = context;
  const row = { tripId: trip.id, revision: trip.revision, userId: user.id, details: '{}', createdAt: at };
  await db
    .insertInto('tripChanges')
    .values(ideas.map(({ id }) => ({ ...row, kind: 'idea_imported', targetId: id })))
    .execute();
  await recordChange(context, 'ideas_added', ideas[0].id, { count: ideas.length });
}

const newestFirst = (query) =>
  query.orderBy('changes.revision', 'desc').orderBy('changes.kind', 'desc').orderBy('changes.targetId', 'desc');

/**
 * The latest changes, newest first, from before the change whose key is `after`.
 * `unseenBy`, as `{ userId, revision }`, keeps only what others did after that revision.
 * Names are looked up and never stored, so a deleted account leaves none behind.
 */
export async function listChanges(db, tripId, { after, unseenBy, limit }) {
  const rows = await db
    .selectFrom('tripChanges as changes')
    .leftJoin('users as authors', 'authors.id', 'changes.userId')
    .leftJoin('tripMembers', 'tripMembers.id', 'changes.targetId')
    .leftJoin('users as subjects', 'subjects.id', 'tripMembers.userId')
    .select(['changes.revision', 'changes.userId', 'changes.kind', 'changes.targetId', 'changes.details'])
    .select(['changes.createdAt', 'authors.displayName', 'subjects.displayName as memberName'])
    .where('changes.tripId', '=', tripId)
    .$call(listedOnly)
    .$if(Boolean(unseenBy), (query) =>
      query.where('changes.revision', '>', unseenBy.revision ?? 0).$call(newsFor(unseenBy.userId)),
    )
    .$if(Boolean(after), (query) =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('changes.revision', 'changes.kind', 'changes.targetId'), '<', tuple(...after)),
      ),
    )
    .$call(newestFirst)
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
}

/** How many changes others have made since the user's last visit, for each trip that has any, or only for `tripId`. */
export async function countUnseenChanges(db, userId, tripId) {
  const rows = await db
    .selectFrom('tripMembers as seats')
    .innerJoin('tripChanges as changes', 'changes.tripId', 'seats.tripId')
    .select(['seats.tripId', (eb) => eb.fn.countAll().as('count')])
    .where('seats.userId', '=', userId)
    .where('seats.state', '=', 'active')
    .whereRef('changes.revision', '>', 'seats.seenRevision')
    .$if(Boolean(tripId), (query) => query.where('seats.tripId', '=', tripId))
    .$call(newsFor(userId))
    .groupBy('seats.tripId')
    .execute();
  return rows.map((row) => ({ ...row, count: Number(row.count) }));
}

/** What happened to one stop, day or trip, newest first. */
export async function listChangesOf(db, tripId, targetId) {
  const rows = await newestFirst(db.selectFrom('tripChanges as changes'))
    .select(['userId', 'kind', 'details', 'createdAt'])
    .where('tripId', '=', tripId)
    .where('targetId', '=', targetId)
    .where('kind', 'not in', ['collision', 'trip_changed'])
    .execute();
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
}

const LAST_CHANGE_COLUMNS = ['revision', 'userId', 'kind', 'targetId', 'createdAt'];

export const findLastChange = preparedOne((db, $) =>
  newestFirst(db.selectFrom('tripChanges as changes').select(LAST_CHANGE_COLUMNS))
    .where('tripId', '=', $.tripId)
    .$call(listedOnly)
    .limit(1),
);

const selectChangesAround = prepared((db, $) => {
  const ofTrip = db.selectFrom('tripChanges as changes').where('tripId', '=', $.tripId);
  const lastSeen = listedOnly(ofTrip).select('revision').where('revision', '<=', $.since).orderBy('revision', 'desc');
  return newestFirst(ofTrip.select([...LAST_CHANGE_COLUMNS, 'details']))
    .where((eb) => eb('revision', '>=', eb.fn.coalesce(lastSeen.limit(1), sql.lit(0))))
    .limit($.limit);
});

/** The changes after revision `since`, newest first, and on back to the last listed one before them. */
export const listChangesAround = async (db, values) =>
  (await selectChangesAround(db, values)).map((row) => ({ ...row, details: JSON.parse(row.details) }));

export const changeKey = ({ revision, kind, targetId }) => [revision, kind, targetId];
