import { cardOf, presentCard } from '../../../domain/community/card.js';
import { diningPlaceIds } from '../../../domain/community/mealCover.js';
import { mealReportsOf } from '../../../domain/community/mealReports.js';
import { itineraryOf, placeIdsOfSnapshot } from '../../../domain/community/publishing.js';
import { NO_VISITS, reportTotal } from '../../../domain/places/visits.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, unavailable } from '../http/errors.js';
import { publicOrigin } from '../http/respond.js';
import { findPlaceLevels, findPublicPlaces, findPublished, listCards } from '../models/publications.js';
import { findCaseOfTrip } from '../models/reports.js';
import { isTripSaved } from '../models/savedTrips.js';
import { isSuspended } from '../models/suspensions.js';
import { findTrip } from '../models/trips.js';
import { listOwnVisitReportsAt } from '../models/visitReports.js';
import { presentPlace } from './places.view.js';

/** The one check for public reads. Moderators can open a hidden trip, to review it. */
export async function findVisiblePublication(db, id, viewer) {
  const publication = await findPublished(db, id, viewer?.isModerator ? undefined : viewer?.id);
  return publication && (!publication.hidden || viewer?.isModerator) ? publication : undefined;
}

export const notPublished = () => new ApiError(404, 'not_found', phrase('notPublished'));

/** The refusal for a publication that is not visible. One that reports or a moderator took down says so. */
export async function whyNotVisible(db, id) {
  const publication = await findPublished(db, id);
  if (!publication?.hidden) return notPublished();
  const reviewed = (await findCaseOfTrip(db, publication.tripId))?.state === 'hidden';
  return unavailable('trip', { removed: reviewed || (await isSuspended(db, publication.ownerId)) });
}

export async function requirePublication({ db, params, user }) {
  const publication = await findVisiblePublication(db, params.id, user);
  if (!publication) throw await whyNotVisible(db, params.id);
  return publication;
}

export const publicLink = (context, id) => `${publicOrigin(context)}/community/${id}`;

// A place under review shows nothing of its own, least of all its gluten claim.
const publicPlace = (place) =>
  place.hidden ? { id: place.id, hidden: true, removed: place.removed, gfLevel: 'unknown' } : presentPlace(place);

/** Reports are read on each request and stored nowhere else, so a changed or deleted one is never out of date here. */
async function presentMealReports(db, { tripId, reportsBy }, places) {
  const trip = reportsBy && (await findTrip(db, tripId));
  if (!trip || trip.ownerId !== reportsBy) return {};
  const reports = await listOwnVisitReportsAt(
    db,
    reportsBy,
    places.flatMap((place) => place.venueId ?? []),
  );
  return mealReportsOf(places, Object.fromEntries(reports.map((report) => [report.venueId, report])), trip);
}

/** A snapshot with its places and reports as they are today. The preview and the public view both come from here. */
export async function presentSnapshot(db, { snapshot, ...publication }) {
  const places = await findPublicPlaces(db, placeIdsOfSnapshot(snapshot));
  const shownPlaces = Object.values(places).map(publicPlace);
  const mealReports = await presentMealReports(db, publication, shownPlaces);
  // Where the author's report is the only one, the venue's counts would add nothing but its month and year.
  for (const place of shownPlaces)
    if (mealReports[place.id] && reportTotal(place.visits) === 1) place.visits = NO_VISITS;
  return {
    ...presentCard(cardOf(snapshot), places),
    ...itineraryOf(snapshot),
    places: Object.fromEntries(shownPlaces.map((place) => [place.id, place])),
    mealReports,
  };
}

export async function presentPublication(context, publication) {
  const { db, user } = context;
  const { id, ownerId, copyCount } = publication;
  return {
    id,
    url: publicLink(context, id),
    copyCount,
    isOwn: ownerId === user?.id,
    isSaved: Boolean(user) && (await isTripSaved(db, user.id, id)),
    ...(await presentSnapshot(db, publication)),
  };
}

export async function presentCards(db, ids) {
  const rows = await listCards(db, ids);
  const placeIds = rows.flatMap(({ card }) => [...card.foodPlaceIds, ...diningPlaceIds(card)]);
  const places = await findPlaceLevels(db, placeIds);
  return rows.map(({ id, copyCount, card }) => ({ id, copyCount, ...presentCard(card, places) }));
}
