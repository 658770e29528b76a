// A notice holds news for the user, and any edits of theirs that did not land, until they dismiss it. `conflict` and
// `refused` are about one record, `role` about what they may now do, and `lost` about a trip that they can no longer
// see. Texts that collide are not notices of this kind: the server keeps those, as the trip's `collisions`.

import { TEXT_FIELDS } from '../../../domain/trips/merging.js';
import { isEdit } from './operations.js';

// Only what the author did. The rest of an operation is the trip's, and goes when the trip does.
export const editOf = ({ key, kind, targetId, title, date, changes = {}, ideas }) => ({
  keys: [key],
  kind,
  targetId,
  title,
  date,
  changes,
  ...(ideas && { ideas: ideas.map(({ fields }) => fields) }),
});

/** What a merged edit lost besides its texts, which the server reports. A note's privacy goes with the note. */
export function unreportedChanges({ changes }, unsaved) {
  const isReported = (field) =>
    TEXT_FIELDS.includes(field) ? Boolean(changes[field]) : field === 'notePrivate' && Boolean(changes.note);
  const fields = unsaved.filter((field) => !isReported(field));
  return fields.length > 0 ? Object.fromEntries(fields.map((field) => [field, changes[field]])) : null;
}

const joinEdits = (first, later) => ({
  ...first,
  keys: [...new Set([...first.keys, ...later.keys])],
  changes: { ...first.changes, ...later.changes },
});

const queuedWith = (notices, op, kind) =>
  notices.find(
    (notice) => notice.kind === kind && notice.edits[0].targetId === op.targetId && op.sequence <= notice.queuedUpTo,
  );

/** The notice for a refusal. Edits of one record that waited in the queue together share one. */
export function noticeOfRefusal({ notices, ops }, op, { code, message, data }) {
  const kind = code === 'stale_write' ? 'conflict' : 'refused';
  const earlier = queuedWith(notices, op, kind);
  if (earlier) return { ...earlier, edits: [joinEdits(earlier.edits[0], editOf(op))] };
  return {
    id: op.key,
    kind,
    tripId: op.tripId,
    edits: [editOf(op)],
    queuedUpTo: ops.at(-1).sequence,
    code,
    message,
    byUserId: data?.noteUpdatedBy ?? data?.updatedBy ?? null,
  };
}

/**
 * The conflict that an edit settles by landing, without the fields that it wrote. When a phone changes a time twice
 * offline, the first may lose and the second win, and "Use mine" must not then bring the first back.
 */
export function conflictLeftBy({ notices }, op, unsaved = []) {
  const notice = queuedWith(notices, op, 'conflict');
  if (!notice || !op.changes) return undefined;
  const [edit] = notice.edits;
  const isStillLost = ([field]) => !(field in op.changes) || unsaved.includes(field);
  const changes = Object.fromEntries(Object.entries(edit.changes).filter(isStillLost));
  return { ...notice, edits: Object.keys(changes).length > 0 ? [{ ...edit, changes }] : [] };
}

/** One notice with everything that the author had not got onto a trip. */
export function noticeOfLoss({ notices, ops }, tripId, tripTitle) {
  const earlier = notices.filter((notice) => notice.tripId === tripId);
  const edits = earlier.flatMap((notice) => notice.edits);
  const waiting = new Map();
  for (const op of ops.filter((other) => other.tripId === tripId && isEdit(other))) {
    const first = waiting.get(op.targetId);
    waiting.set(op.targetId, first ? joinEdits(first, editOf(op)) : editOf(op));
  }
  return {
    id: `lost-${tripId}`,
    kind: 'lost',
    tripId,
    tripTitle: tripTitle ?? earlier.find((notice) => notice.tripTitle)?.tripTitle,
    edits: [...edits, ...waiting.values()],
  };
}

export const noticeOfRole = ({ id: tripId, title: tripTitle, role }, earlierRole) => ({
  id: `role-${tripId}`,
  kind: 'role',
  tripId,
  tripTitle,
  role,
  wasOwner: earlierRole === 'owner',
  edits: [],
});

/** What the author typed, as plain text to show or copy. Empty when the edits hold none. */
export const typedTextOf = (notice) =>
  notice.edits
    .flatMap((edit) => edit.ideas?.map((changes) => ({ changes })) ?? edit)
    .filter(({ changes }) => TEXT_FIELDS.some((field) => changes[field]))
    .map(({ title, changes }) => {
      const heading = changes.title ?? (notice.kind === 'lost' && title);
      return [heading, ...TEXT_FIELDS.filter((field) => field !== 'title').map((field) => changes[field])]
        .filter(Boolean)
        .join('\n');
    })
    .join('\n\n');

const STUCK_AFTER_FAILURES = 3;

/** The edits that the server has failed on again and again. With no signal or no session, an edit only waits. */
export const stuckEdits = ({ ops, retries }) =>
  ops.filter(({ tripId, key }) => {
    const retry = retries[tripId];
    return retry?.key === key && retry.failures >= STUCK_AFTER_FAILURES && retry.status > 401;
  });

/** The texts that collided in any cached trip and that this user has not answered yet. An older copy has no list. */
export const unreadCollisions = ({ snapshots, ops }, userId) =>
  Object.values(snapshots)
    .flatMap(({ trip }) => trip.collisions ?? [])
    .filter((collision) => collision.userId === userId && !ops.some((op) => op.targetId === collision.id));
