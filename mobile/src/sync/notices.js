// A notice tells an author of edits that did not land, and holds what they wrote until they dismiss it.
// `conflict` and `refused` are about one record; `lost` is about a trip that is no longer theirs to see.

import { TEXT_FIELDS } from '../../../domain/typedText.js';

const sameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** True when the server already has what a stale edit wanted, as when two people tick the same stop. */
export const isAlreadySo = (op, newer) =>
  Object.entries(op.changes).every(([field, value]) => sameValue(newer[field], value));

// Only what the author did. The rest of an operation is the trip's, and goes when the trip does.
const editOf = ({ key, kind, targetId, title, changes = {} }) => ({ keys: [key], kind, targetId, title, changes });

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
    message,
    byUserId: data?.noteUpdatedBy ?? data?.updatedBy ?? null,
  };
}

/**
 * The conflict that an edit settles by landing, without the fields that it wrote. When a phone rewrites a note twice
 * offline, the first may lose and the second win, and "Use mine" must not then bring the first back.
 */
export function conflictLeftBy({ notices }, op) {
  const notice = queuedWith(notices, op, 'conflict');
  if (!notice || !op.changes) return undefined;
  const [edit] = notice.edits;
  const changes = Object.fromEntries(Object.entries(edit.changes).filter(([field]) => !(field in op.changes)));
  return { ...notice, edits: Object.keys(changes).length > 0 ? [{ ...edit, changes }] : [] };
}

/** One notice with everything that the author had not got onto a trip. */
export function noticeOfLoss({ notices, ops }, tripId, tripTitle) {
  const earlier = notices.filter((notice) => notice.tripId === tripId);
  const edits = earlier.flatMap((notice) => notice.edits);
  const waiting = new Map();
  for (const op of ops.filter((other) => other.tripId === tripId)) {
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

/** What the author typed, as plain text to show or copy. Empty when the edits hold none. */
export const typedTextOf = (notice) =>
  notice.edits
    .filter(({ changes }) => TEXT_FIELDS.some((field) => changes[field]))
    .map(({ title, changes }) => {
      const heading = changes.title ?? (notice.kind === 'lost' && title);
      return [heading, changes.activity, changes.note].filter(Boolean).join('\n');
    })
    .join('\n\n');
