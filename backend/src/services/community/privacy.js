import { isDeepStrictEqual } from 'node:util';
import { withdrawFromSnapshot } from '../../../../domain/community/publishing.js';
import { findPublicationOfTrip } from '../../models/publications.js';
import { revisePublishedTripsOf, reviseTrips } from '../../models/trips.js';
import { loadForPublishing, storeSnapshot } from './publishing.js';

/**
 * Runs in the transaction of every write to a published trip, so that what was deleted, masked or
 * made private leaves the public view and search together with that write.
 */
export async function withdrawFromPublication(db, tripId) {
  const publication = await findPublicationOfTrip(db, tripId);
  if (!publication?.snapshot) return;
  const { trip, masking } = await loadForPublishing(db, tripId);
  const kept = { ...publication, ...withdrawFromSnapshot(publication, trip, masking) };
  if (!isDeepStrictEqual(kept.snapshot, publication.snapshot))
    await storeSnapshot(db, trip, kept, Date.parse(trip.updatedAt));
}

/** Withdraws what today's rules mask, and writes the card and search words again even if that is nothing. */
export async function recheckPublication(db, tripId) {
  await reviseTrips(db, [tripId]);
  const publication = await findPublicationOfTrip(db, tripId);
  if (!publication?.snapshot) return;
  const { trip, masking } = await loadForPublishing(db, tripId);
  const kept = { ...publication, ...withdrawFromSnapshot(publication, trip, masking) };
  await storeSnapshot(db, trip, kept, Date.parse(trip.updatedAt));
}

/** Stops near the owner's home are masked, so a new home can mask stops in any of their published trips. */
export async function withdrawFromPublicationsOf(db, ownerId) {
  for (const { id } of await revisePublishedTripsOf(db, ownerId)) await withdrawFromPublication(db, id);
}
