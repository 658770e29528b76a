import { cardOf, presentCard } from '../../../domain/community/card.js';
import { itineraryOf, stopsOfSnapshot } from '../../../domain/community/publishing.js';
import { ApiError, unavailable } from '../http/errors.js';
import { publicOrigin } from '../http/respond.js';
import { findPublicPlaces, findPublished, listCards } from '../models/publications.js';
import { findCaseOfTrip } from '../models/reports.js';
import { isSuspended } from '../models/suspensions.js';
import { presentPlace } from './places.view.js';

/** The one check for public reads. Moderators can open a hidden trip, to review it. */
export async function findVisiblePublication(db, id, viewer) {
  const publication = await findPublished(db, id, viewer?.isModerator ? undefined : viewer?.id);
  return publication && (!publication.hidden || viewer?.isModerator) ? publication : undefined;
}

export const notPublished = () => new ApiError(404, 'not_found', 'This trip is not published, or no longer is.');

/** The refusal for a publication that is not visible. One that reports or a moderator took down says so. */
export async function whyNotVisible(db, id) {
  const publication = await findPublished(db, id);
  if (!publication?.hidden) return notPublished();
  const reviewed = (await findCaseOfTrip(db, publication.tripId))?.state === 'hidden';
  return unavailable('trip', { removed: reviewed || (await isSuspended(db, publication.ownerId)) });
}

export const publicLink = (context, id) => `${publicOrigin(context)}/community/${id}`;

// A place under review shows nothing of its own, least of all its gluten claim.
const publicPlace = (place) =>
  place.hidden ? { id: place.id, hidden: true, removed: place.removed, gfLevel: 'unknown' } : presentPlace(place);

/** A snapshot with its places as they are today. The preview and the public view both come from here. */
export async function presentSnapshot(db, snapshot) {
  const placeIds = stopsOfSnapshot(snapshot).flatMap((stop) => stop.placeId ?? []);
  const places = await findPublicPlaces(db, placeIds);
  return {
    ...presentCard(cardOf(snapshot), places),
    ...itineraryOf(snapshot),
    places: Object.fromEntries(Object.values(places).map((place) => [place.id, publicPlace(place)])),
  };
}

export const presentPublication = async (context, { id, ownerId, copyCount, snapshot }) => ({
  id,
  url: publicLink(context, id),
  copyCount,
  isOwn: ownerId === context.user?.id,
  ...(await presentSnapshot(context.db, snapshot)),
});

export async function presentCards(db, ids) {
  const rows = await listCards(db, ids);
  const placeIds = rows.flatMap(({ card }) => card.foodPlaceIds);
  const places = await findPublicPlaces(db, placeIds, ['id', 'gfLevel', 'hidden']);
  return rows.map(({ id, copyCount, card }) => ({ id, copyCount, ...presentCard(card, places) }));
}
