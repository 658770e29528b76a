import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { deviceDate } from '../../../domain/dates.js';
import { summarizeTrip } from '../../../domain/trips/summary.js';
import { compareTripsOn } from '../../../domain/trips/today.js';
import { sendAs } from '../api/client';
import { i18n } from '../i18n';
import { newId } from '../services/newId';
import { tabLock, watchOtherTabs } from '../services/otherTabs';
import { storage } from '../services/storage';
import { serverClock, useConnection } from '../store/connection';
import { EMPTY_STATE, openEngine } from './engine';
import { storagePrefix } from './storage';

const POLL_MS = 5000;
const CHECK_QUEUE_MS = 1000;

/** The signed-in account's `{ cards, snapshots, ops, notices, stall, retries, updates }`. */
export const useSync = create(() => EMPTY_STATE);

let engine = null;
let stopWatching = [];

export function closeSync() {
  for (const stop of stopWatching) stop();
  engine?.close();
  [engine, stopWatching] = [null, []];
  useSync.setState(EMPTY_STATE, true);
}

/** Undefined on a phone, which has no other tabs to take turns with. */
const lockFor = (userId) => tabLock(userId) && ((work, tripId) => tabLock(`queue:${userId}:${tripId}`)(work));

export async function openSync({ token, userId }) {
  engine?.close();
  const opened = await openEngine({
    userId,
    storage,
    request: (call) => sendAs(token, call),
    clock: serverClock,
    deviceNow: Date.now,
    newId,
    exclusively: lockFor(userId),
  });
  closeSync();
  engine = opened;
  useSync.setState(opened.store.getState());

  const flush = () => opened.flush().catch(console.warn);
  const flushDue = () => opened.flushDue().catch(console.warn);
  const retry = setInterval(flushDue, CHECK_QUEUE_MS);
  stopWatching = [
    () => clearInterval(retry),
    opened.store.subscribe((state, before) => {
      useSync.setState(state);
      // The edit is on the phone's disk by now, so drawing it goes before sending it.
      if (state.ops.length > before.ops.length) setTimeout(flushDue);
    }),
    useConnection.subscribe(({ offline }) => offline || flush()),
    watchOtherTabs(storagePrefix(userId), () => opened.reload().catch(console.warn)),
  ];
  flush();
}

const REFUSALS = {
  storage_full: 'common.storageFailed',
  stop_gone: 'trips.stop.gone',
  idea_gone: 'ideas.gone',
  ideas_too_long: 'ideas.tooLong',
  day_gone: 'duplicates.day.gone',
  view_only: 'members.access.cannotSave.viewer',
  trip_gone: 'members.access.cannotSave.gone',
};

const action =
  (name) =>
  async (...args) => {
    try {
      return await engine.actions[name](...args);
    } catch (error) {
      throw REFUSALS[error.code] ? new Error(i18n.t(REFUSALS[error.code])) : error;
    }
  };

/** What the signed-in user can do to a trip. The edits are written in actions.js, ideas.js and wholeDays.js, and the rest in engine.js. */
export const tripActions = {
  createTrip: action('createTrip'),
  editTripNote: action('editTripNote'),
  editDay: action('editDay'),
  addStop: action('addStop'),
  editStop: action('editStop'),
  deleteStop: action('deleteStop'),
  restoreStop: action('restoreStop'),
  swapStop: action('swapStop'),
  addIdeas: action('addIdeas'),
  addToDay: action('addToDay'),
  planIdea: action('planIdea'),
  moveToIdeas: action('moveToIdeas'),
  heartIdea: action('heartIdea'),
  duplicateDay: action('duplicateDay'),
  swapDays: action('swapDays'),
  rewrite: action('rewrite'),
  insistOn: action('insistOn'),
  discardEdit: action('discardEdit'),
  dismissNotice: action('dismissNotice'),
  settleCollision: action('settleCollision'),
  dismissCollision: action('dismissCollision'),
  markUpdatesSeen: action('markUpdatesSeen'),
  refreshTrip: action('refreshTrip'),
  refreshCards: action('refreshCards'),
  takeTrip: action('takeTrip'),
  forgetTrip: action('forgetTrip'),
};

/** Sends a trip's waiting edits, for an action that needs the server to be up to date. Resolves to whether all were sent. */
export const flushQueue = (tripId) => engine.flush(tripId);

/** A trip as it stands on this phone, outside React. */
export const readTrip = (tripId) => engine?.viewOf(tripId);

/** A trip as it stands on this phone, with no request. */
export const useCachedTrip = (tripId) => useSync(() => readTrip(tripId));

/** Polls a trip while the screen is in view. However many parts of a screen ask, they share one poll. */
export function useTripPoll(tripId) {
  const focused = useIsFocused();
  const { error, refetch } = useQuery({
    queryKey: ['trip', tripId],
    queryFn: () => tripActions.refreshTrip(tripId).then(() => null),
    enabled: focused && Boolean(tripId),
    refetchInterval: POLL_MS,
    staleTime: 0,
  });
  return { error, refetch };
}

/** A polled trip as a query result. `data` is there offline too. */
export const useTrip = (tripId) => ({ ...useTripPoll(tripId), data: useCachedTrip(tripId) });

/** The waiting edits, for parts of the app that should let the screen where one is made draw it first. */
function useOpsWhenDrawn() {
  const [ops, setOps] = useState(useSync.getState().ops);
  useEffect(() => {
    const catchUp = () => startTransition(() => setOps(useSync.getState().ops));
    catchUp();
    return useSync.subscribe(catchUp);
  }, []);
  return ops;
}

// Several parts of the app read the cards after each edit, and counting a long trip's meals is slow.
const cardsByView = new WeakMap();

function cardOf(trip) {
  if (!cardsByView.has(trip)) cardsByView.set(trip, summarizeTrip(trip));
  return cardsByView.get(trip);
}

/**
 * The cards on this phone in list order, with no request. Undefined until they have loaded once. Someone who came by
 * an invite link has a trip before that, and `withUnlisted` gives its card meanwhile.
 */
export function useCachedTripCards({ withUnlisted = false } = {}) {
  const cards = useSync((state) => state.cards);
  const unlisted = useSync((state) => withUnlisted && !state.cards && state.snapshots);
  const ops = useOpsWhenDrawn();
  return useMemo(() => {
    const tripIds = new Set([...Object.keys(unlisted || {}), ...ops.map((op) => op.tripId)]);
    const edited = [...tripIds].map(readTrip).filter(Boolean).map(cardOf);
    if (!cards && edited.length === 0) return undefined;
    const untouched = (cards ?? []).filter((card) => !edited.some(({ id }) => id === card.id));
    return [...untouched, ...edited].sort(compareTripsOn(deviceDate(new Date())));
  }, [cards, unlisted, ops]);
}

/** The cards as a query result. Loading them also stores every current and upcoming trip for offline use. */
export function useTripCards() {
  const { error, refetch, isRefetching } = useQuery({
    queryKey: ['trips'],
    queryFn: () => tripActions.refreshCards(deviceDate(new Date())).then(() => null),
    enabled: useIsFocused(),
    refetchInterval: 6 * POLL_MS,
    staleTime: 0,
  });
  return { data: useCachedTripCards({ withUnlisted: true }), error, refetch, isRefetching };
}
