import { replaceEqualDeep } from '@tanstack/react-query';
import { baseOf, earlierBase, followsOn, isPartial, withChanges } from '../../../domain/trips/changes.js';
import { summarizeTrip } from '../../../domain/trips/summary.js';
import { isNeededOffline } from '../../../domain/trips/today.js';
import { withOthersChanges } from './updates.js';

/** Keeps the objects of whatever did not change, so that their rows do not draw again. */
function shareUnchanged(before, trip) {
  if (!before) return trip;
  const known = new Map([...before.stops, ...before.ideas].map((stop) => [stop.id, stop]));
  const shared = (list) => list.map((stop) => replaceEqualDeep(known.get(stop.id), stop));
  const { stops, ideas, ...rest } = trip;
  return {
    ...replaceEqualDeep(before, rest),
    stops: shared(stops),
    ideas: replaceEqualDeep(before.ideas, shared(ideas)),
  };
}

/**
 * The server's copy of each trip, and of the list of their cards. `onGone(tripId)` runs before a trip that the
 * server denies is purged, and `onNewRole(trip, earlierRole)` when the user's role in one has changed.
 */
export function createTripCache({ store, accountStorage, send, isOpen, userId, onGone, onNewRole }) {
  const { getState, setState } = store;
  // Replies can cross. One that was asked for before a trip's last change here may be older than that change.
  let tick = 0;
  const changedAt = new Map();
  const changedSince = (tripId, askedAt) => changedAt.get(tripId) > askedAt;

  const goneIds = new Set();

  /** `base` is how far the copy is known to be complete. Without one, the next poll fetches the trip whole. */
  async function put(trip, { etag = null, base }, at) {
    changedAt.set(trip.id, at);
    goneIds.delete(trip.id);
    const { snapshots, cards } = getState();
    const snapshot = { trip: shareUnchanged(snapshots[trip.id]?.trip, trip), etag, base };
    const newCards = cards && [...cards.filter((card) => card.id !== trip.id), summarizeTrip(trip)];
    setState({ snapshots: { ...snapshots, [trip.id]: snapshot }, cards: newCards });
    await Promise.all([accountStorage.saveSnapshot(snapshot), newCards && accountStorage.saveCards(newCards)]);
  }

  async function forget(tripId) {
    changedAt.set(tripId, ++tick);
    goneIds.add(tripId);
    const { [tripId]: _gone, ...snapshots } = getState().snapshots;
    const cards = getState().cards?.filter((card) => card.id !== tripId) ?? null;
    setState({ snapshots, cards });
    await Promise.all([accountStorage.dropTrip(tripId), cards && accountStorage.saveCards(cards)]);
  }

  function noteOthersChanges(trip) {
    const { snapshots, updates } = getState();
    const before = snapshots[trip.id]?.trip;
    const unseen = before && withOthersChanges(updates[trip.id], before, trip, userId);
    if (unseen && unseen !== updates[trip.id]) setState({ updates: { ...updates, [trip.id]: unseen } });
  }

  const awaitsCreation = (tripId) => getState().ops.some((op) => op.kind === 'createTrip' && op.tripId === tripId);

  /** Asks only for what the copy here lacks. Gives null if that is nothing. */
  async function fetchTrip(tripId, { trip, etag: knownEtag, base } = {}) {
    const { status, data, etag } = await send({
      method: 'get',
      url: `/trips/${encodeURIComponent(tripId)}`,
      params: { since: base?.revision },
      headers: knownEtag ? { 'If-None-Match': knownEtag } : {},
    });
    if (status === 304) return null;
    if (!isPartial(data)) return { trip: data, etag };
    return followsOn(base, data) ? { trip: withChanges(trip, data), etag } : fetchTrip(tripId);
  }

  async function refreshTrip(tripId) {
    if (awaitsCreation(tripId)) return;
    const askedAt = ++tick;
    const isWanted = () => isOpen() && !changedSince(tripId, askedAt);
    try {
      const fetched = await fetchTrip(tripId, getState().snapshots[tripId]);
      if (!fetched || !isWanted()) return;
      const { trip, etag } = fetched;
      noteOthersChanges(trip);
      const role = getState().snapshots[tripId]?.trip.role;
      await put(trip, { etag, base: baseOf(trip) }, askedAt);
      if (role && role !== trip.role) await onNewRole(trip, role);
    } catch (error) {
      if (error.status === 404 && isWanted()) {
        await onGone(tripId);
        await forget(tripId);
      }
      throw error;
    }
  }

  async function fetchCards() {
    const cards = [];
    let cursor;
    do {
      const { data } = await send({ method: 'get', url: '/trips', params: { limit: 100, cursor } });
      cards.push(...data.items);
      cursor = data.next;
    } while (cursor);
    return cards;
  }

  /** Refreshes the list, then each changed trip that is already cached or is needed offline `today`. */
  async function refreshCards(today) {
    const askedAt = ++tick;
    const fetched = await fetchCards();
    if (!isOpen()) return;
    const { snapshots } = getState();
    const newerHere = Object.values(snapshots).filter(({ trip }) => changedSince(trip.id, askedAt));
    const cards = [
      ...fetched.filter((card) => !changedSince(card.id, askedAt)),
      ...newerHere.map(({ trip }) => summarizeTrip(trip)),
    ];
    setState({ cards: replaceEqualDeep(getState().cards, cards) });
    await accountStorage.saveCards(cards);

    function isOutdated(card) {
      const snapshot = snapshots[card.id];
      return snapshot ? !snapshot.etag || snapshot.trip.revision !== card.revision : isNeededOffline(card, today);
    }
    const unlisted = Object.keys(snapshots).filter((id) => !cards.some((card) => card.id === id));
    // One that fails is tried again with the next refresh; one that is gone is forgotten by its 404.
    for (const tripId of [...unlisted, ...cards.filter(isOutdated).map((card) => card.id)])
      if (isOpen()) await refreshTrip(tripId).catch(() => null);
  }

  /** Takes in what another tab has saved. A trip that storage had no room for stays in memory. */
  async function reload() {
    const askedAt = ++tick;
    const saved = await accountStorage.loadCopies();
    const snapshots = { ...getState().snapshots };
    for (const [id, { trip, etag, base }] of Object.entries(saved.snapshots)) {
      const isNews = !changedSince(id, askedAt) && !(etag && etag === snapshots[id]?.etag);
      if (isNews) snapshots[id] = { trip: shareUnchanged(snapshots[id]?.trip, trip), etag, base };
    }
    setState(({ cards }) => ({ snapshots, cards: replaceEqualDeep(cards, saved.cards ?? cards) }));
  }

  return {
    refreshTrip,
    refreshCards,
    reload,
    forget,
    isGone: (tripId) => goneIds.has(tripId),
    /**
     * Takes in a trip that a write changed. Its reply can be older than the last poll's, so the next poll asks for
     * everything since `base`, the copy on which the edit was made.
     */
    take: (trip, base) => put(trip, { base: earlierBase(base, getState().snapshots[trip.id]?.base) }, ++tick),
  };
}
