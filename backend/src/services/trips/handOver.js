import { homeOf, isMaskedForOwner } from '../../../../domain/community/masking.js';
import { updateMember, updateOwnerSeat } from '../../models/members.js';
import { dropMasks, findPublicationOfTrip, listMasks, saveMasks } from '../../models/publications.js';
import { listStopPositions } from '../../models/stops.js';
import { updateTrip } from '../../models/trips.js';
import { findUser } from '../../models/users.js';
import { clearSnapshot } from '../community/publishing.js';

/**
 * What was masked for the old owner's sake stays masked. Their choices to show a stop are dropped, since one of
 * those may be at the new owner's home.
 */
async function pinMasks(db, trip) {
  const masking = { masks: await listMasks(db, trip.id), home: homeOf(await findUser(db, trip.ownerId)) };
  const masked = (await listStopPositions(db, trip.id)).filter((stop) => isMaskedForOwner(stop, masking));
  await dropMasks(db, Object.keys(masking.masks));
  await saveMasks(db, trip.id, Object.fromEntries(masked.map(({ id }) => [id, true])));
}

/**
 * Makes an active member the owner, and the owner an editor. The trip's row must be locked. A published trip is
 * unpublished, since its owner answers for it and the new one has not chosen to.
 */
export async function handOver(db, trip, member) {
  await pinMasks(db, trip);
  await updateOwnerSeat(db, trip.id, { role: 'editor' });
  await updateMember(db, member.id, { role: 'owner' });
  await updateTrip(db, trip.id, { ownerId: member.userId, status: 'private' });
  if (await findPublicationOfTrip(db, trip.id)) await clearSnapshot(db, { id: trip.id, ownerId: member.userId });
}
