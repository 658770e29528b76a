import { OPERATIONS } from './operations.js';

const isPassing = ({ status }) => !status || status === 401 || status === 408 || status === 429 || status >= 500;

/** The serial queue of edits. One is on the phone's disk before it shows, and stays there until the server answers. */
export function createQueue({ store, shelf, cache, send, isOpen }) {
  const { getState, setState } = store;
  let lastSequence = 0;
  let saving = Promise.resolve();
  let sending = null;

  function enqueue(draft) {
    const saved = saving.then(async () => {
      lastSequence = Math.max(lastSequence, getState().ops.at(-1)?.sequence ?? 0) + 1;
      const op = { ...draft(), sequence: lastSequence };
      await shelf.saveOp(op);
      setState(({ ops }) => ({ ops: [...ops, op] }));
      return op;
    });
    saving = saved.catch(() => null);
    return saved;
  }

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
    await saving;
    const rebased = getState()
      .ops.filter((later) => later.key !== op.key && versions.has(later.targetId))
      .map((later) => ({ ...later, baseUpdatedAt: versions.get(later.targetId) }));
    setState(({ ops }) => ({ ops: ops.map((other) => rebased.find(({ key }) => key === other.key) ?? other) }));
    await Promise.all(rebased.map(shelf.saveOp));
  }

  async function refuse(op, { code, message, data }) {
    const stale = code === 'stale_write';
    const notice = {
      id: op.key,
      kind: stale ? 'conflict' : 'refused',
      tripId: op.tripId,
      op,
      message,
      newer: stale ? data : null,
    };
    await shelf.saveNotice(notice);
    setState(({ notices }) => ({ notices: [...notices.filter(({ id }) => id !== notice.id), notice] }));
    if (stale) await takeRecord(op, data);
  }

  /** False when the edit must wait for another try. */
  async function deliver(op) {
    const { data, error } = await send({
      ...OPERATIONS[op.kind].request(op),
      headers: { 'Idempotency-Key': op.key },
    }).catch((failure) => ({ error: failure }));
    if (!isOpen() || (error && isPassing(error))) return false;
    if (error) await refuse(op, error);
    else {
      await takeRecord(op, data);
      await rebaseAfter(op, data);
    }
    await shelf.dropOp(op);
    setState(({ ops }) => ({ ops: ops.filter(({ key }) => key !== op.key) }));
    return true;
  }

  async function sendAll() {
    while (isOpen() && getState().ops.length > 0) if (!(await deliver(getState().ops[0]))) return false;
    return true;
  }

  return {
    enqueue,
    /** Sends what waits, in order. Resolves to whether the queue emptied. */
    flush: () => (sending ??= sendAll().finally(() => (sending = null))),
  };
}
