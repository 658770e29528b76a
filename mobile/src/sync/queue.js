import { replaceEqualDeep } from '@tanstack/react-query';
import { conflictLeftBy, isAlreadySo, noticeOfLoss, noticeOfRefusal } from './notices.js';
import { OPERATIONS } from './operations.js';

export const isPassing = ({ status }) => !status || status === 401 || status === 408 || status === 429 || status >= 500;

/**
 * The serial queue of edits. One is on the phone's disk before it shows, and leaves it only once the server
 * has it or a notice holds it. `exclusively(work)` keeps two browser tabs from sending at once.
 */
export function createQueue({ store, shelf, cache, send, isOpen, exclusively }) {
  const { getState, setState } = store;
  let turn = Promise.resolve();
  let sending = null;

  /** Changes to the queue and the notices take turns, so that none works from a list that another is rewriting. */
  const inTurn =
    (work) =>
    (...args) => {
      const done = turn.then(() => work(...args));
      turn = done.catch(() => null);
      return done;
    };

  const enqueue = inTurn(async (draft) => {
    const { ops, notices } = getState();
    const sequence = Math.max(ops.at(-1)?.sequence ?? 0, ...notices.map((notice) => notice.queuedUpTo ?? 0)) + 1;
    const op = { ...draft(), sequence };
    await shelf.saveOp(op);
    setState({ ops: [...ops, op] });
  });

  const reload = inTurn(async () => {
    const saved = await shelf.loadQueue();
    setState(({ ops, notices }) => replaceEqualDeep({ ops, notices }, saved));
  });

  async function dropOps(gone) {
    for (const op of gone) await shelf.dropOp(op);
    setState(({ ops }) => ({ ops: ops.filter((op) => !gone.some(({ key }) => key === op.key)) }));
  }

  async function post(notice) {
    await shelf.saveNotice(notice);
    setState(({ notices }) => ({ notices: [...notices.filter(({ id }) => id !== notice.id), notice] }));
  }

  async function dropNotice(noticeId) {
    await shelf.dropNotice(noticeId);
    setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
  }

  /** Turns whatever waits for a trip into one notice. Leaving or deleting a trip needs none unless edits go with it. */
  const abandonTrip = inTurn(async (tripId, { byChoice } = {}) => {
    const state = getState();
    const tripTitle = (state.snapshots[tripId]?.trip ?? state.cards?.find((card) => card.id === tripId))?.title;
    const notice = noticeOfLoss(state, tripId, tripTitle);
    const worthTelling = notice.edits.length > 0 || (tripTitle && !byChoice);
    if (worthTelling) await post(notice);
    for (const other of state.notices)
      if (other.tripId === tripId && !(worthTelling && other.id === notice.id)) await dropNotice(other.id);
    await dropOps(state.ops.filter((op) => op.tripId === tripId));
  });

  async function takeRecord(op, record) {
    const trip = getState().snapshots[op.tripId]?.trip;
    if (trip || op.kind === 'createTrip') await cache.take(OPERATIONS[op.kind].take(trip, record, op));
  }

  /** Later edits of the same record build on the version that this one made, so one device never conflicts with itself. */
  async function rebaseAfter(op, record) {
    const { keepsVersion, versionOf = () => record.updatedAt } = OPERATIONS[op.kind];
    if (keepsVersion) return;
    const versions = new Map([
      [op.targetId, versionOf(record)],
      ...(op.kind === 'createTrip' ? record.days.map((day) => [day.id, day.updatedAt]) : []),
    ]);
    const rebased = getState()
      .ops.filter((later) => later.key !== op.key && versions.has(later.targetId))
      .map((later) => ({ ...later, baseUpdatedAt: versions.get(later.targetId) }));
    for (const later of rebased) await shelf.saveOp(later);
    setState(({ ops }) => ({ ops: ops.map((other) => rebased.find(({ key }) => key === other.key) ?? other) }));
  }

  const settle = inTurn(async (op, { data, error }) => {
    if (!getState().ops.some(({ key }) => key === op.key)) return;
    const newer = error?.code === 'stale_write' ? error.data : null;
    if (error && !(newer && isAlreadySo(op, newer))) await post(noticeOfRefusal(getState(), op, error));
    if (newer || !error) await takeRecord(op, newer ?? data);
    if (!error) await rebaseAfter(op, data);
    const conflict = !error && conflictLeftBy(getState(), op);
    if (conflict) await (conflict.edits.length > 0 ? post(conflict) : dropNotice(conflict.id));
    await dropOps([op]);
  });

  /** False when the edit must wait for another try. */
  async function deliver(op) {
    const outcome = await send({ ...OPERATIONS[op.kind].request(op), headers: { 'Idempotency-Key': op.key } }).catch(
      (error) => ({ error }),
    );
    const { error } = outcome;
    if (!isOpen() || (error && isPassing(error))) return false;

    // The role may have changed or the trip be gone, and the phone should show that together with the refusal.
    if (error?.status === 403 || error?.status === 404) await cache.refreshTrip(op.tripId).catch(() => null);
    if (isOpen()) await settle(op, outcome);
    return true;
  }

  async function sendAll() {
    while (isOpen() && getState().ops.length > 0) if (!(await deliver(getState().ops[0]))) return false;
    return getState().ops.length === 0;
  }

  /** Another tab may have sent some of the queue while this one waited, so it is read again. */
  const sendAlone = () => exclusively(() => reload().then(sendAll));

  return {
    enqueue,
    reload,
    abandonTrip,
    dismissNotice: inTurn(dropNotice),
    /** Sends what waits, in order. Resolves to whether the queue emptied. */
    async flush() {
      if (getState().ops.length === 0) return true;
      return (sending ??= (exclusively ? sendAlone() : sendAll()).finally(() => (sending = null)));
    },
  };
}
