// Nothing here touches React Native, so the simulation runs this very code in Node.
import { createStore } from 'zustand/vanilla';
import { toInstant } from '../../../domain/dates.js';
import { stopLimitProblem } from '../../../domain/stops.js';
import { withOperations } from './operations.js';
import { createQueue } from './queue.js';
import { openShelf } from './shelf.js';
import { createTripCache } from './tripCache.js';

/** One account's trips on one device. `send` makes an axios-style request as that account and no other. */
export async function openEngine({ userId, storage, send, now, newId }) {
  const shelf = openShelf(storage, userId);
  const store = createStore(() => ({}));
  store.setState(await shelf.load());
  let open = true;
  const parts = { store, shelf, send, isOpen: () => open };
  const cache = createTripCache(parts);
  const queue = createQueue({ ...parts, cache });

  const views = new Map();

  /** The trip with waiting edits applied and `pendingIds` naming their records. The same object until either changes. */
  function viewOf(tripId) {
    const { snapshots, ops: allOps } = store.getState();
    const [base, ops] = [snapshots[tripId]?.trip, allOps.filter((op) => op.tripId === tripId)];
    const last = views.get(tripId);
    if (last && last.base === base && last.ops.length === ops.length && last.ops.every((op, i) => op === ops[i]))
      return last.view;
    const trip = withOperations(base, ops);
    views.set(tripId, { base, ops, view: trip && { ...trip, pendingIds: new Set(ops.map((op) => op.targetId)) } });
    return views.get(tripId).view;
  }

  async function edit(kind, tripId, targetId, details) {
    await queue.enqueue(() => ({
      key: newId(),
      kind,
      userId,
      tripId,
      targetId,
      madeAt: toInstant(now()),
      ...details(viewOf(tripId)),
    }));
    return targetId;
  }

  const stopIn = (trip, stopId) => trip?.stops.find((stop) => stop.id === stopId);

  function requireRoom(trip, dayId, { adding }) {
    const problem = stopLimitProblem({
      dayCount: trip.stops.filter((stop) => stop.dayId === dayId).length,
      tripCount: adding ? trip.stops.length : 0,
    });
    if (problem) throw new Error(problem);
  }

  const actions = {
    createTrip(fields, { dayCount, destination, displayName }) {
      const id = newId();
      return edit('createTrip', id, id, () => ({
        changes: { ...fields, id, dayIds: Array.from({ length: dayCount }, () => newId()) },
        destination,
        displayName,
      }));
    },
    editTripNote: (tripId, changes, { baseUpdatedAt } = {}) =>
      edit('editTripNote', tripId, tripId, (trip) => ({
        changes,
        baseUpdatedAt: baseUpdatedAt ?? trip?.noteUpdatedAt,
      })),
    editDay: (tripId, dayId, changes, { baseUpdatedAt } = {}) =>
      edit('editDay', tripId, dayId, (trip) => ({
        changes,
        baseUpdatedAt: baseUpdatedAt ?? trip?.days.find((day) => day.id === dayId)?.updatedAt,
      })),
    addStop: (tripId, changes, { place } = {}) =>
      edit('addStop', tripId, newId(), (trip) => {
        if (trip) requireRoom(trip, changes.dayId, { adding: true });
        return { changes, place, title: changes.title };
      }),
    editStop: (tripId, stopId, changes, { place, baseUpdatedAt } = {}) =>
      edit('editStop', tripId, stopId, (trip) => {
        const stop = stopIn(trip, stopId);
        if (stop && changes.dayId && changes.dayId !== stop.dayId) requireRoom(trip, changes.dayId, { adding: false });
        return { changes, place, title: stop?.title, baseUpdatedAt: baseUpdatedAt ?? stop?.updatedAt };
      }),
    deleteStop: (tripId, stopId) =>
      edit('deleteStop', tripId, stopId, (trip) => ({ title: stopIn(trip, stopId)?.title })),
    restoreStop: (tripId, stop, { place } = {}) =>
      edit('restoreStop', tripId, stop.id, () => ({ stop, place, title: stop.title })),
    async dismissNotice(noticeId) {
      await shelf.dropNotice(noticeId);
      store.setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
    },
    refreshTrip: cache.refreshTrip,
    refreshCards: cache.refreshCards,
    takeTrip: cache.take,
    forgetTrip: cache.forget,
  };

  return { store, viewOf, actions, flush: queue.flush, close: () => (open = false) };
}
