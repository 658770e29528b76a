import { replaceEqualDeep } from '@tanstack/react-query';
import { summarizeTrip } from '../../../domain/tripSummary.js';

/** Keeps the objects of whatever did not change, so that their rows do not draw again. */
function shareUnchanged(before, trip) {
  if (!before) return trip;
  const known = new Map(before.stops.map((stop) => [stop.id, stop]));
  const { stops, ...rest } = trip;
  return { ...replaceEqualDeep(before, rest), stops: stops.map((stop) => replaceEqualDeep(known.get(stop.id), stop)) };
}

/** The server's copy of each trip, and of the list of their cards. */
export function createTripCache({ store, shelf, send, isOpen }) {
  const { getState, setState } = store;
  // A reply that was asked for before a later write may be older than that write.
  let writeCount = 0;

  async function put(trip, etag = null) {
    const { snapshots, cards } = getState();
    const snapshot = { trip: shareUnchanged(snapshots[trip.id]?.trip, trip), etag };
    const newCards = cards && [...cards.filter((card) => card.id !== trip.id), summarizeTrip(trip)];
    setState({ snapshots: { ...snapshots, [trip.id]: snapshot }, cards: newCards });
    await Promise.all([shelf.saveSnapshot(snapshot), newCards && shelf.saveCards(newCards)]);
  }

  async function forget(tripId) {
    writeCount += 1;
    const { [tripId]: _gone, ...snapshots } = getState().snapshots;
    const cards = getState().cards?.filter((card) => card.id !== tripId) ?? null;
    setState({ snapshots, cards });
    await Promise.all([shelf.dropSnapshot(tripId), cards && shelf.saveCards(cards)]);
  }

  const awaitsCreation = (tripId) => getState().ops.some((op) => op.kind === 'createTrip' && op.tripId === tripId);

  async function refreshTrip(tripId) {
    if (awaitsCreation(tripId)) return;
    const writesBefore = writeCount;
    const etag = getState().snapshots[tripId]?.etag;
    try {
      const reply = await send({
        method: 'get',
        url: `/trips/${tripId}`,
        headers: etag ? { 'If-None-Match': etag } : {},
      });
      const overtaken = writeCount !== writesBefore && getState().snapshots[tripId];
      if (isOpen() && reply.status !== 304 && !overtaken) await put(reply.data, reply.etag);
    } catch (error) {
      if (isOpen() && error.status === 404) await forget(tripId);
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

  /** Refreshes the list, then every trip that ends on or after `keepFrom` and has changed. */
  async function refreshCards(keepFrom) {
    const writesBefore = writeCount;
    const cards = await fetchCards();
    if (!isOpen()) return;
    if (writeCount !== writesBefore) return refreshCards(keepFrom);
    setState({ cards: replaceEqualDeep(getState().cards, cards) });
    await shelf.saveCards(cards);

    const { snapshots } = getState();
    const outdated = cards
      .filter((card) => card.endDate >= keepFrom && snapshots[card.id]?.trip.revision !== card.revision)
      .map((card) => card.id);
    const unlisted = Object.keys(snapshots).filter((id) => !cards.some((card) => card.id === id));
    // One that fails is tried again with the next refresh; one that is gone is forgotten by its 404.
    for (const tripId of [...unlisted, ...outdated]) await refreshTrip(tripId).catch(() => null);
  }

  return {
    refreshTrip,
    refreshCards,
    forget,
    /** Takes in a trip that a write changed. It has no ETag, so the next poll fetches it whole. */
    take(trip) {
      writeCount += 1;
      return put(trip);
    },
  };
}
