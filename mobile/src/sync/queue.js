import { replaceEqualDeep } from '@tanstack/react-query';
import { redirected } from './doubles.js';
import { conflictLeftBy, noticeOfLoss, noticeOfRefusal, noticeOfRole, unreportedChanges } from './notices.js';
import { isEdit, OPERATIONS } from './operations.js';

export const isPassing = ({ status }) => !status || status === 401 || status === 408 || status === 429 || status >= 500;

const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 60_000;

const waitAfter = (failures, error) =>
  Math.max(Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS), (error.data?.retryAfterS ?? 0) * 1000);

/** An edit that someone else's change got in the way of. Asked to merge it, the server saves what it still can. */
const canBeMerged = (op, error) =>
  error?.code === 'stale_write' || (error?.code === 'stop_deleted' && op.kind === 'editStop');

/**
 * The queue of edits, which are sent in order within each trip. One is on the phone's disk before it shows, and
 * leaves it only once the server has it, a notice holds it or the user discards it.
 * `exclusively(work, tripId)` keeps two browser tabs from sending a trip's edits at once.
 */
export function createQueue({ store, accountStorage, cache, send, isOpen, exclusively, deviceNow }) {
  const { getState, setState } = store;
  let turn = Promise.resolve();
  const sending = new Map();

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
    const drafted = draft();
    if (!drafted) return;
    const op = { ...drafted, sequence };
    await accountStorage.saveOp(op);
    setState({ ops: [...ops, op] });
  });

  const reload = inTurn(async () => {
    const saved = await accountStorage.loadQueue();
    setState(({ ops, notices }) => replaceEqualDeep({ ops, notices }, saved));
  });

  async function dropOps(gone) {
    for (const op of gone) await accountStorage.dropOp(op);
    const remains = ({ key }) => !gone.some((op) => op.key === key);
    setState(({ ops, retries }) => ({
      ops: ops.filter(remains),
      retries: Object.fromEntries(Object.entries(retries).filter(([, retry]) => remains(retry))),
    }));
  }

  async function rewriteOps(changed) {
    for (const op of changed) await accountStorage.saveOp(op);
    setState(({ ops }) => ({ ops: ops.map((other) => changed.find(({ key }) => key === other.key) ?? other) }));
  }

  async function post(notice) {
    await accountStorage.saveNotice(notice);
    setState(({ notices }) => ({ notices: [...notices.filter(({ id }) => id !== notice.id), notice] }));
  }

  async function dropNotice(noticeId) {
    await accountStorage.dropNotice(noticeId);
    setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
  }

  /** Turns whatever waits for a trip into one notice. Leaving or deleting a trip needs none unless edits go with it. */
  const abandonTrip = inTurn(async (tripId, { byChoice } = {}) => {
    const state = getState();
    const tripTitle = (state.snapshots[tripId]?.trip ?? state.cards?.find((card) => card.id === tripId))?.title;
    const notice = noticeOfLoss(state, tripId, tripTitle);
    const worthTelling = notice.edits.length > 0 || (notice.tripTitle && !byChoice);
    if (worthTelling) await post(notice);
    for (const other of state.notices)
      if (other.tripId === tripId && !(worthTelling && other.id === notice.id)) await dropNotice(other.id);
    await dropOps(state.ops.filter((op) => op.tripId === tripId));
  });

  async function takeRecord(op, record) {
    const trip = getState().snapshots[op.tripId]?.trip;
    if (trip || op.kind === 'createTrip') await cache.take(OPERATIONS[op.kind].take(trip, record, op), op.base);
  }

  /** Later edits of the same record build on the version that this one made, so one device never conflicts with itself. */
  async function rebaseAfter(op, record) {
    const { keepsVersion, alsoMade, versionOf = () => record.updatedAt } = OPERATIONS[op.kind];
    if (keepsVersion) return;
    const versions = new Map([
      [op.targetId, versionOf(record)],
      ...(alsoMade?.(record, op) ?? []).map(({ id, updatedAt }) => [id, updatedAt]),
    ]);
    const rebased = getState()
      .ops.filter((later) => later.key !== op.key && versions.has(later.targetId))
      .map((later) => ({ ...later, baseUpdatedAt: versions.get(later.targetId) }));
    await rewriteOps(rebased);
  }

  async function redirectOps(sameAs) {
    const { changed, moot } = redirected(getState().ops, sameAs);
    await rewriteOps(changed);
    await dropOps(moot);
  }

  const isWaiting = (op) => getState().ops.some(({ key }) => key === op.key);

  /** Takes in a reply. `unsaved` is there only when the edit was merged, and names the fields that lost. */
  async function accept(op, reply) {
    const { unsaved, collided: _collided, ...record } = reply ?? {};
    const lost = unsaved && unreportedChanges(op, unsaved);
    const code = record.deletedAt ? 'stop_deleted' : 'stale_write';
    if (lost) await post(noticeOfRefusal(getState(), { ...op, changes: lost }, { code, data: record }));
    await takeRecord(op, record);
    // A merged record holds changes that this phone's later edits were made without, so those stay on their own base.
    if (!unsaved) await rebaseAfter(op, record);
    if (record.sameAs) await redirectOps(record.sameAs);
    const conflict = conflictLeftBy(getState(), op, unsaved);
    if (conflict) await (conflict.edits.length > 0 ? post(conflict) : dropNotice(conflict.id));
  }

  const settle = inTurn(async (op, { data, error }) => {
    if (!isWaiting(op)) return;
    if (!error) await accept(op, data);
    else if (isEdit(op)) await post(noticeOfRefusal(getState(), op, error));
    await dropOps([op]);
  });

  /** Remembers that a trip's first edit has failed, and when to try it again. */
  function postpone(op, error) {
    const { retries } = getState();
    const failures = retries[op.tripId]?.key === op.key ? retries[op.tripId].failures + 1 : 1;
    const retry = {
      key: op.key,
      failures,
      status: error.status ?? 0,
      at: deviceNow(),
      waitMs: waitAfter(failures, error),
    };
    if (isWaiting(op)) setState({ retries: { ...retries, [op.tripId]: retry } });
  }

  // A refused request stores no reply, so the merge can use the same key, and the two can never both be applied.
  function attempt(op, extra) {
    const { data, ...call } = OPERATIONS[op.kind].request(op);
    const headers = { 'Idempotency-Key': op.key };
    return send({ ...call, data: data && { ...data, ...extra }, headers }).catch((error) => ({ error }));
  }

  /** False when the edit must wait for another try. */
  async function deliver(op) {
    const first = await attempt(op);
    const outcome = isOpen() && canBeMerged(op, first.error) ? await attempt(op, { merge: true }) : first;
    const { error } = outcome;
    if (!isOpen()) return false;
    if (error && isPassing(error)) {
      postpone(op, error);
      return !isWaiting(op);
    }

    // The role may have changed or the trip be gone, and the phone should show that together with the refusal.
    const refresh = () => isOpen() && cache.refreshTrip(op.tripId).catch(() => null);
    if ([403, 404, 409].includes(error?.status)) await refresh();
    if (isOpen()) await settle(op, outcome);
    if (outcome.data?.collided) await refresh();
    return true;
  }

  const firstOf = (tripId) => getState().ops.find((op) => op.tripId === tripId);

  async function sendAll(tripId) {
    while (isOpen() && firstOf(tripId)) if (!(await deliver(firstOf(tripId)))) return false;
    return !firstOf(tripId);
  }

  /** Another tab may have sent some of the queue while this one waited, so it is read again. */
  const sendAlone = (tripId) => exclusively(() => reload().then(() => sendAll(tripId)), tripId);

  function flushTrip(tripId) {
    if (!sending.has(tripId))
      sending.set(
        tripId,
        (exclusively ? sendAlone(tripId) : sendAll(tripId)).finally(() => sending.delete(tripId)),
      );
    return sending.get(tripId);
  }

  /** Trips are sent side by side, so that one which fails or hangs holds up no other. */
  async function flushTrips(isChosen) {
    const tripIds = [...new Set(getState().ops.map((op) => op.tripId))].filter(isChosen);
    return (await Promise.all(tripIds.map(flushTrip))).every(Boolean);
  }

  function isDue(tripId) {
    const retry = getState().retries[tripId];
    // The distance counts either way, so that setting the phone's clock back does not hold the queue up.
    return retry?.key !== firstOf(tripId).key || Math.abs(deviceNow() - retry.at) >= retry.waitMs;
  }

  /** Gives up an edit that the server keeps failing on. A new trip's other edits then go into one notice. */
  async function discardEdit(key) {
    const op = getState().ops.find((other) => other.key === key);
    if (!op) return;
    await inTurn(dropOps)([op]);
    if (op.kind === 'createTrip') await abandonTrip(op.tripId, { byChoice: true });
  }

  return {
    enqueue,
    reload,
    abandonTrip,
    discardEdit,
    dismissNotice: inTurn(dropNotice),
    noteNewRole: inTurn((trip, earlierRole) => post(noticeOfRole(trip, earlierRole))),
    /** Sends now what waits for one trip, or for all. Resolves to whether all of that was sent. */
    flush: (tripId) => flushTrips((id) => !tripId || id === tripId),
    /** The same for each trip that is not waiting out a failure. */
    flushDue: () => flushTrips(isDue),
  };
}
