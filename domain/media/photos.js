import { can } from '../trips/members.js';
import { publicTitle } from '../community/masking.js';
import { routeNames } from '../trips/dayCity.js';

export const PHOTO_LIMITS = {
  perTrip: 1000,
  perAccount: 10_000,
  reelsPerTrip: 5,
  reelsPerAccount: 50,
  perReel: 15,
  perPoster: 4,
  megapixels: 64,
  longestSide: 20_000,
  // Photos are scaled down to this, on the phone and again on the server.
  storedSide: 2560,
};

const RETRY_DELAYS_MS = [2000, 6000, 18_000];

export const isSharedTrip = (members) => members.filter((member) => member.state === 'active').length > 1;

/** Why this person's photos of this trip stay on their phone: `role`, `not_shared`, `plan`, or null when they are backed up. */
export function backupObstacle({ plan, role, members }) {
  if (!can(role, 'edit')) return 'role';
  if (!isSharedTrip(members)) return 'not_shared';
  return plan === 'plus' ? null : 'plan';
}

/** The wait after this many failed uploads, or null once the first try and 3 retries are used. */
export const retryDelayMs = (failures) => RETRY_DELAYS_MS[failures - 1] ?? null;

/** Deleting a photo cannot be undone, so an editor cannot delete another member's. */
export const canDeletePhoto = (photo, { userId, role }) => photo.ownerId === userId || can(role, 'manage');

/** The words of a reel: an opening card, then a slide for each `{ id, stop }`. Notes never appear. */
export const reelStoryboard = (trip, photos, { t, dateRangeText }) => ({
  opening: { kicker: [...new Set(routeNames(trip))].join(' · '), title: trip.title, footer: dateRangeText(trip) },
  slides: photos.map(({ id, stop }) => ({
    photoId: id,
    kicker: t('trips.day', { number: trip.days.findIndex((day) => day.id === stop.dayId) + 1 }),
    title: publicTitle(stop, t),
  })),
});
