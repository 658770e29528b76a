import { maskReason } from '../../../domain/community/masking.js';
import { planInForce } from '../../../domain/accounts/plans.js';
import { buildSnapshot, fingerprintOf, publishBlocker } from '../../../domain/community/publishing.js';
import { heldBack, publishWarnings } from '../../../domain/community/publishWarnings.js';
import { ApiError, invalidField, needsPlus } from '../http/errors.js';
import { listMembers } from '../models/members.js';
import { dropMasks, findPublicationOfTrip, saveMasks, savePublication } from '../models/publications.js';
import { updateTrip } from '../models/trips.js';
import { presentPublication, presentSnapshot, publicLink } from '../views/community.view.js';
import { withdrawFromPublication } from '../services/community/privacy.js';
import { clearSnapshot, loadForPublishing, storeSnapshot } from '../services/community/publishing.js';

const REFUSALS = {
  needs_plus: () => needsPlus('Publishing a trip to the community needs Plus.'),
  no_stops: () => new ApiError(400, 'no_stops', 'Add at least one stop before you publish.'),
};

async function loadDraft({ db, trip: { id }, now }) {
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

/** Showing a stop that shows anyway is no choice to keep: the stop may become a hotel later. */
async function forgetNeedlessChoices(db, tripId) {
  const {
    trip,
    masking: { masks, home },
  } = await loadForPublishing(db, tripId);
  const needless = trip.stops.filter(
    (stop) => masks[stop.id] === false && !maskReason(stop, { home, places: trip.places }),
  );
  await dropMasks(
    db,
    needless.map(({ id }) => id),
  );
}

async function storeChoices({ db, trip }, { masks, ...fields }) {
  if (masks && !(await saveMasks(db, trip.id, masks)))
    throw invalidField('masks', 'One of those stops is not on this trip.');
  if (masks) await forgetNeedlessChoices(db, trip.id);
  await savePublication(db, trip, fields);
}

export async function preview(context) {
  const { db } = context;
  const { trip, publication, choices, draft, blocker } = await loadDraft(context);
  const fingerprint = fingerprintOf(draft.snapshot);
  const published = publication?.snapshot && {
    id: publication.id,
    url: publicLink(context, publication.id),
    fingerprint: fingerprintOf(publication.snapshot),
  };
  return {
    ...(await presentSnapshot(db, draft.snapshot)),
    fingerprint,
    choices,
    blocker,
    warnings: publishWarnings(draft, { ...trip, members: await listMembers(db, trip.id) }),
    heldBack: heldBack(draft.snapshot, trip),
    published: published ?? null,
    hasUnpublishedChanges: Boolean(published) && published.fingerprint !== fingerprint,
    copyCount: publication?.copyCount ?? 0,
  };
}

/** Needs no plan, so that an owner whose Plus has lapsed can still mask a stop. */
export async function choose(context) {
  await storeChoices(context, context.body);
  await withdrawFromPublication(context.db, context.trip.id);
  return preview(context);
}

export async function publish(context) {
  const { db, body, now } = context;
  const { fingerprint, ...choices } = body;
  await storeChoices(context, choices);
  const { trip, draft, blocker } = await loadDraft(context);
  if (blocker) throw REFUSALS[blocker]();
  if (fingerprint && fingerprint !== fingerprintOf(draft.snapshot))
    throw new ApiError(409, 'preview_changed', 'The trip has just changed. Check the preview, then publish again.');

  await updateTrip(db, trip.id, { status: 'published' });
  return presentPublication(context, await storeSnapshot(db, trip, draft, now));
}

export async function unpublish({ db, trip }) {
  await updateTrip(db, trip.id, { status: 'private' });
  await clearSnapshot(db, trip);
}
