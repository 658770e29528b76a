import { isDeepStrictEqual } from 'node:util';
import { planInForce } from '../../../domain/accounts/plans.js';
import { homeOf } from '../../../domain/community/masking.js';
import {
  buildSnapshot,
  fingerprintOf,
  publishBlocker,
  withdrawFromSnapshot,
} from '../../../domain/community/publishing.js';
import { heldBack, publishWarnings } from '../../../domain/community/publishWarnings.js';
import { listMembers } from '../models/members.js';
import { findPublicationOfTrip, listMasks } from '../models/publications.js';
import { findUser } from '../models/users.js';
import { loadForPublishing } from '../services/community/publishing.js';
import { isKnownSight } from '../services/search/sights.js';
import { presentSnapshot, publicLink } from './community.view.js';

/** What would be published now, with the owner's choices and anything that blocks it. */
export async function loadDraft({ db, trip: { id }, now }) {
  const { trip, owner, masking } = await loadForPublishing(db, id);
  const publication = await findPublicationOfTrip(db, id);
  const choices = { summary: publication?.summary ?? '', tags: publication?.tags ?? [], masks: masking.masks };
  return {
    trip,
    publication,
    choices,
    draft: buildSnapshot(trip, { ...choices, home: masking.home }),
    blocker: publishBlocker({ plan: planInForce(owner, now), stopCount: trip.stops.length }),
  };
}

export async function presentPreview(context) {
  const { db } = context;
  const { trip, publication, choices, draft, blocker } = await loadDraft(context);
  const fingerprint = fingerprintOf(draft.snapshot);
  const sightStopIds = trip.stops.filter(isKnownSight).map(({ id }) => id);
  const published = publication?.snapshot && {
    id: publication.id,
    url: publicLink(context, publication.id),
    fingerprint: fingerprintOf(publication.snapshot),
  };
  return {
    ...(await presentSnapshot(db, { ...publication, snapshot: draft.snapshot })),
    fingerprint,
    choices,
    showsReports: publication?.reportsBy === trip.ownerId,
    blocker,
    warnings: publishWarnings(draft, { ...trip, members: await listMembers(db, trip.id) }, sightStopIds),
    sightStopIds,
    heldBack: heldBack(draft.snapshot, trip),
    published: published ?? null,
    hasUnpublishedChanges: Boolean(published) && published.fingerprint !== fingerprint,
    copyCount: publication?.copyCount ?? 0,
  };
}

/** Tells the owner of a published trip whether the public sees an older version. Other trips cost no read. */
export async function hasUnpublishedChanges(db, trip) {
  const published = trip.role === 'owner' && trip.status !== 'private' && (await findPublicationOfTrip(db, trip.id));
  if (!published?.snapshot) return false;
  const masking = { masks: await listMasks(db, trip.id), home: homeOf(await findUser(db, trip.ownerId)) };
  const draft = buildSnapshot(trip, { summary: published.summary, tags: published.tags, ...masking });
  const differsFrom = ({ snapshot }) => !isDeepStrictEqual(snapshot, draft.snapshot);
  // A write's reply is made before withdrawPrivateContent runs, so what that will withdraw does not count as a change.
  return differsFrom(published) && differsFrom(withdrawFromSnapshot(published, trip, masking));
}
