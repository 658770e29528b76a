// Nothing here touches React Native, so the simulation runs this very code in Node.
import { createStore } from 'zustand/vanilla';
import { toInstant } from '../../../domain/dates.js';
import { can } from '../../../domain/trips/members.js';
import { editActions, editKindFor, refusal } from './actions.js';
import { createClock } from './clock.js';
import { ideaActions } from './ideas.js';
import { isEdit, withOperations } from './operations.js';
import { createQueue, isPassing } from './queue.js';
import { openAccountStorage } from './storage.js';
import { createTripCache } from './tripCache.js';
import { QUEUE_FORMAT, upgradeQueue } from './upgrade.js';
import { wholeDayActions } from './wholeDays.js';

/**
 * `stall` is the status that polls fail with (0 for no reply), `retries` the edit that each trip's queue is
 * stuck on, and `updates` what others changed in each trip.
 */
export const EMPTY_STATE = { cards: null, snapshots: {}, ops: [], notices: [], stall: null, retries: {}, updates: {} };

const CLOCK_DRIFT_TO_SAVE_MS = 2000;

/**
 * One account's trips on one device. `request` makes an axios-style call as that account and no other,
 * and gives `{ status, data, etag, serverTime }`. The app passes in the `clock` that its screens read.
 */
export async function openEngine({
  userId,
  storage,
  request,
  deviceNow,
  newId,
  exclusively,
  clock = createClock(deviceNow),
}) {
  const accountStorage = openAccountStorage(storage, userId);
  const [copies, waiting] = await Promise.all([accountStorage.loadCopies(), accountStorage.loadQueue()]);
  let savedOffsetMs = await accountStorage.loadClockOffset();
  clock.restore(savedOffsetMs);
  const ops = await upgradeQueue(accountStorage, waiting.ops, copies.snapshots);
  const store = createStore(() => ({ ...EMPTY_STATE, ...copies, ...waiting, ops }));
  let open = true;

  function setStall(stall) {
    if (stall !== store.getState().stall) store.setState({ stall });
  }

  async function send(call) {
    const reply = await request(call).catch((error) => {
      // An edit that fails says little about the server as a whole, and the queue keeps track of it.
      if (call.method === 'get') setStall(isPassing(error) ? (error.status ?? 0) : null);
      throw error;
    });
    setStall(null);
    clock.learn(reply.serverTime);
    if (open && Math.abs(clock.offsetMs() - savedOffsetMs) >= CLOCK_DRIFT_TO_SAVE_MS) {
      savedOffsetMs = clock.offsetMs();
      await accountStorage.saveClockOffset(savedOffsetMs);
    }
    return reply;
  }

  const parts = { store, accountStorage, send, userId, isOpen: () => open };
  const cache = createTripCache({
    ...parts,
    onGone: (tripId) => queue.abandonTrip(tripId),
    onNewRole: (trip, earlierRole) => queue.noteNewRole(trip, earlierRole),
  });
  const queue = createQueue({ ...parts, cache, exclusively, deviceNow });

  const views = new Map();

  /**
   * The trip with waiting edits applied. `pendingIds` names their records, and `updatedIds` those that
   * others have just changed. It is the same object until any of that changes.
   */
  function viewOf(tripId) {
    const { snapshots, ops: allOps, updates } = store.getState();
    const ops = allOps.filter((op) => op.tripId === tripId);
    const sources = [snapshots[tripId]?.trip, updates[tripId], ...ops];
    const last = views.get(tripId);
    if (last?.sources.length === sources.length && last.sources.every((source, i) => source === sources[i]))
      return last.view;
    const trip = withOperations(snapshots[tripId]?.trip, ops);
    const view = trip && {
      ...trip,
      pendingIds: new Set(ops.filter(isEdit).flatMap((op) => op.ideas?.map(({ fields }) => fields.id) ?? op.targetId)),
      updatedIds: new Set(updates[tripId]?.ids),
    };
    views.set(tripId, { sources, view });
    return view;
  }

  /** `details` gives null when there proves to be nothing to do. */
  async function enqueue(kind, tripId, targetId, details) {
    const madeAt = toInstant(clock.now());
    const op = {
      format: QUEUE_FORMAT,
      kind,
      userId,
      tripId,
      targetId,
      madeAt,
      base: store.getState().snapshots[tripId]?.base,
    };
    await queue.enqueue(() => {
      const own = details(viewOf(tripId));
      return own && { ...op, key: newId(), ...own };
    });
    return targetId;
  }

  /** An edit that the phone knows would be refused is refused here, while its form is still open. */
  const edit = (kind, tripId, targetId, details) =>
    enqueue(kind, tripId, targetId, (trip) => {
      if (trip && !can(trip.role, 'edit')) throw refusal('view_only');
      if (!trip && cache.isGone(tripId)) throw refusal('trip_gone');
      return details(trip);
    });

  const dismissCollision = (tripId, id) => enqueue('dismissCollision', tripId, id, () => ({}));

  const edits = editActions({ edit, newId, userId });

  /** Puts earlier changes back. A note returns private unless they say otherwise: the one that it replaces may be public. */
  function rewrite(tripId, { kind, targetId, changes: earlier }) {
    const changes = { ...('note' in earlier && { notePrivate: true }), ...earlier };
    return kind === 'editTripNote' ? edits.editTripNote(tripId, changes) : edits[kind](tripId, targetId, changes);
  }

  const actions = {
    ...edits,
    ...wholeDayActions({ edits, viewOf, newId }),
    ...ideaActions({ edit, enqueue, edits, viewOf, newId }),
    rewrite,
    dismissNotice: queue.dismissNotice,
    discardEdit: queue.discardEdit,
    dismissCollision,
    /** Settles two texts that collided by writing `text` in their field. */
    async settleCollision(tripId, { id, targetId, field }, text) {
      const kind = editKindFor(viewOf(tripId), targetId);
      await rewrite(tripId, { kind, targetId, changes: { [field]: text } });
      await dismissCollision(tripId, id);
    },
    /** Makes the edit that lost a conflict again, now. */
    async insistOn(notice) {
      await rewrite(notice.tripId, notice.edits[0]);
      await queue.dismissNotice(notice.id);
    },
    markUpdatesSeen: (tripId) => store.setState(({ updates }) => ({ updates: { ...updates, [tripId]: undefined } })),
    refreshTrip: cache.refreshTrip,
    refreshCards: cache.refreshCards,
    async takeTrip(trip) {
      await cache.take(trip);
      // Someone who is invited back no longer needs telling that the trip is gone, unless that notice holds their edits.
      const loss = store.getState().notices.find(({ kind, tripId }) => kind === 'lost' && tripId === trip.id);
      if (loss?.edits.length === 0) await queue.dismissNotice(loss.id);
    },
    async forgetTrip(tripId) {
      await queue.abandonTrip(tripId, { byChoice: true });
      await cache.forget(tripId);
    },
  };

  return {
    store,
    viewOf,
    actions,
    flush: queue.flush,
    flushDue: queue.flushDue,
    /** Takes in what another tab has saved. */
    reload: () => cache.reload().then(queue.reload),
    close: () => (open = false),
  };
}
