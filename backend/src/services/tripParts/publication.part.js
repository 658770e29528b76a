import { isDeepStrictEqual } from 'node:util';
import { homeOf } from '../../../../domain/community/masking.js';
import { buildSnapshot, withdrawFromSnapshot } from '../../../../domain/community/publishing.js';
import { findPublicationOfTrip, listMasks } from '../../models/publications.js';
import { findUser } from '../../models/users.js';

/** Tells the owner of a published trip whether the public sees an older version. Other trips cost no read. */
export default async function publication(db, trip) {
  const published = trip.role === 'owner' && trip.status !== 'private' && (await findPublicationOfTrip(db, trip.id));
  if (!published?.snapshot) return { hasUnpublishedChanges: false };
  const masking = { masks: await listMasks(db, trip.id), home: homeOf(await findUser(db, trip.ownerId)) };
  const draft = buildSnapshot(trip, { summary: published.summary, tags: published.tags, ...masking });
  const differsFrom = ({ snapshot }) => !isDeepStrictEqual(snapshot, draft.snapshot);
  // A write's own reply is made just before that write withdraws anything from the published trip.
  return {
    hasUnpublishedChanges: differsFrom(published) && differsFrom(withdrawFromSnapshot(published, trip, masking)),
  };
}
