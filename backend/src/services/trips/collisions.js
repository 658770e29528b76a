import { randomUUID } from 'node:crypto';
import { toInstant } from '../../../../domain/dates.js';
import {
  collidingFields,
  nextVersion,
  pick,
  sharesUnreadNote,
  splitStaleEdit,
  unseenFields,
} from '../../../../domain/trips/merging.js';
import { clearedByType } from '../../../../domain/trips/stops.js';
import { listChangesOf, recordChange } from '../../models/changes.js';
import { deleteCollisionsOver, insertCollisions } from '../../models/collisions.js';

const writes = ({ kind, details }, field) =>
  kind === 'stop_added' || kind === 'idea_imported' || details.fields?.includes(field);

/** The fields that others have changed behind the author's back. An edit without `seen` is judged by the history. */
async function findUnseen({ db, trip, user }, record, { seen, updatedAt, baseUpdatedAt = updatedAt }) {
  if (seen) return unseenFields(record, seen);
  if (!baseUpdatedAt || baseUpdatedAt >= record.updatedAt) return [];
  return (await listChangesOf(db, trip.id, record.id))
    .filter((change) => change.userId !== user.id && (change.details.version ?? change.createdAt) > baseUpdatedAt)
    .flatMap((change) => change.details.fields ?? []);
}

/**
 * Who wrote a field's present text, the latest first. A day's note has several authors when the notes of removed
 * days were added to it, which the history marks with `joined`.
 */
async function authorsOf(db, tripId, targetId, field, visited = new Set()) {
  if (visited.has(targetId)) return [];
  visited.add(targetId);
  const authors = [];
  for (const change of await listChangesOf(db, tripId, targetId)) {
    if (!writes(change, field)) continue;
    authors.push(change.userId);
    if (!change.details.joined) break;
    for (const dayId of change.details.joined) authors.push(...(await authorsOf(db, tripId, dayId, field, visited)));
  }
  return authors;
}

/**
 * Keeps both sides of each colliding text in the history, and leaves a notice for every author.
 * `callerWon` says whether `kept` or `lost` holds the caller's texts. Gives whether anything collided.
 */
async function reportCollisions(context, record, { kept, lost, callerWon, seen, otherUserId }) {
  const { db, trip, user } = context;
  const fields = collidingFields(kept, lost);
  if (fields.length === 0) return false;

  const about = { tripId: trip.id, targetId: record.id };
  for (const field of fields) {
    const authors = otherUserId === undefined ? await authorsOf(db, trip.id, record.id, field) : [otherUserId];
    const [other = record.updatedBy] = authors;
    const [keptBy, lostBy] = callerWon ? [user.id, other] : [other, user.id];
    const userIds = [...new Set([user.id, other, ...authors])].filter(Boolean);
    // The caller has rewritten a text of theirs that lost earlier, so this notice takes the place of that one.
    if (typeof seen?.[field] === 'string')
      await deleteCollisionsOver(db, { ...about, field, lostBy: user.id, lostText: seen[field] }, userIds);
    const texts = { field, keptText: kept[field] ?? '', keptBy, lostText: lost[field], lostBy };
    const row = { ...about, ...texts, title: record.title ?? null, revision: trip.revision };
    await insertCollisions(
      db,
      trip.id,
      userIds.map((userId) => ({ ...row, id: randomUUID(), userId })),
    );
  }

  await recordChange(context, 'collision', record.id, {
    title: record.title,
    date: record.date,
    before: pick(lost, fields),
    kept: pick(kept, fields),
  });
  return true;
}

const blanked = (values) => Object.fromEntries(Object.keys(values).map((field) => [field, '']));

/**
 * Decides an edit of a stop, day or trip note by last write wins, and reports any texts that collide.
 * Gives null for a stale edit, unless it asks to be merged. Otherwise gives the `changes` to store, their `version`,
 * and the `outcome` to add to the reply. Call it before the edit is entered in the history.
 */
export async function decideEdit(context, record, changes, basis) {
  const version = nextVersion(record.updatedAt, basis, context.now);
  const staysPrivate = sharesUnreadNote(record, changes, basis.seen);
  if ((!version || staysPrivate) && !basis.merge) return null;
  const unseen = await findUnseen(context, record, basis);
  const report = async (sides) =>
    (await reportCollisions(context, record, { ...sides, seen: basis.seen })) && { collided: true };

  if (version) {
    const written = { ...changes, ...clearedByType(record, changes) };
    const outcome = await report({ kept: pick(written, unseen), lost: record, callerWon: true });
    if (!staysPrivate) return { changes, version, outcome: { ...outcome } };
    const { notePrivate: _notePrivate, ...rest } = changes;
    return { changes: rest, version, outcome: { unsaved: ['notePrivate'], ...outcome } };
  }
  const { landing, losing } = splitStaleEdit(record, changes, unseen);
  return {
    changes: landing,
    // The edit was made before the stored one, so it must not count as later than anything made since.
    version: toInstant(Date.parse(record.updatedAt) + 1),
    outcome: { unsaved: Object.keys(losing), ...(await report({ kept: record, lost: losing })) },
  };
}

/** Deleting beats editing, so an edit of a deleted stop loses all of its text to whoever deleted it. */
export async function reportEditOfDeleted(context, stop, changes, { seen }) {
  const removal = (await listChangesOf(context.db, stop.tripId, stop.id)).find(({ kind }) => kind === 'stop_removed');
  const sides = { kept: blanked(changes), lost: changes, seen, otherUserId: removal?.userId ?? null };
  return { unsaved: Object.keys(changes), ...((await reportCollisions(context, stop, sides)) && { collided: true }) };
}

/** Tells both sides when a stop is deleted together with text that the caller had not seen. */
export async function reportUnseenRemoval(context, stop, seen = {}) {
  const lost = pick(stop, unseenFields(stop, seen));
  const collided = await reportCollisions(context, stop, { kept: blanked(lost), lost, callerWon: true, seen });
  return collided ? { collided } : {};
}
