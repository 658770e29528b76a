import { maskReason } from '../../../domain/community/masking.js';
import { fingerprintOf } from '../../../domain/community/publishing.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, invalidField, needsPlus } from '../http/errors.js';
import { dropMasks, saveMasks, savePublication } from '../models/publications.js';
import { updateTrip } from '../models/trips.js';
import { withdrawFromPublication } from '../services/community/privacy.js';
import { clearSnapshot, loadForPublishing, storeSnapshot } from '../services/community/publishing.js';
import { presentPublication } from '../views/community.view.js';
import { loadDraft, presentPreview } from '../views/publish.view.js';

const REFUSALS = {
  needs_plus: () => needsPlus(phrase('publishingNeedsPlus')),
  no_stops: () => new ApiError(400, 'no_stops', phrase('nothingToPublish')),
};

/** Forgets "show this stop" where no rule masks it, so that the stop is still masked if it later becomes a hotel. */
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

async function storeChoices({ db, trip }, { masks, showReports, ...fields }) {
  if (masks && !(await saveMasks(db, trip.id, masks)))
    throw invalidField('masks', 'One of those stops is not on this trip.');
  if (masks) await forgetNeedlessChoices(db, trip.id);
  const consent = showReports !== undefined && { reportsBy: showReports ? trip.ownerId : null };
  await savePublication(db, trip, { ...fields, ...consent });
}

export const preview = presentPreview;

/** Needs no plan, so that an owner whose Plus has lapsed can still mask a stop. */
export async function choose(context) {
  await storeChoices(context, context.body);
  await withdrawFromPublication(context.db, context.trip.id);
  return presentPreview(context);
}

export async function publish(context) {
  const { db, body, now } = context;
  const { fingerprint, ...choices } = body;
  await storeChoices(context, choices);
  const { trip, draft, blocker } = await loadDraft(context);
  if (blocker) throw REFUSALS[blocker]();
  if (fingerprint && fingerprint !== fingerprintOf(draft.snapshot))
    throw new ApiError(409, 'preview_changed', phrase('previewChanged'));

  await updateTrip(db, trip.id, { status: 'published' });
  return presentPublication(context, await storeSnapshot(db, trip, draft, now));
}

export async function unpublish({ db, trip }) {
  await updateTrip(db, trip.id, { status: 'private' });
  await clearSnapshot(db, trip);
}
