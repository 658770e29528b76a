import { planInForce } from '../../../domain/accounts/plans.js';

/** Who has celiac disease and what else they avoid. It is health data, for its owner alone. */
export const dinersOf = (user) => JSON.parse(user.dinersJson ?? '[]');

/** A user as they see themselves. A column is private until it is listed here. */
export const presentUser = (user, nowMs) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  plan: planInForce(user, nowMs),
  plusExpiresAt: user.plusExpiresAt,
  isModerator: user.isModerator,
  disclaimerAcceptedAt: user.disclaimerAcceptedAt,
  homeLat: user.homeLat,
  homeLng: user.homeLng,
  homeRadiusKm: user.homeRadiusKm,
  alertEvents: user.alertEvents,
  alertFoodTrucks: user.alertFoodTrucks,
  alertNewSpots: user.alertNewSpots,
  diners: dinersOf(user),
  recoveryCodeAt: user.recoveryCodeAt,
  recoveryOfferDismissed: user.recoveryOfferDismissed,
  pushToken: user.pushToken,
  createdAt: user.createdAt,
});

/** Those to whom a trip could be handed over. */
const otherMembersOf = (members) =>
  members
    .filter(({ state, role }) => state === 'active' && role !== 'owner')
    .map(({ id, displayName }) => ({ id, displayName }));

export const presentDeletionPreview = (trips) => ({
  tripCount: trips.length,
  publishedCount: trips.filter((trip) => trip.status === 'published').length,
  sharedTrips: trips
    .filter((trip) => trip.otherMembers > 0)
    .map(({ id, title, status, otherMembers, members }) => ({
      id,
      title,
      status,
      otherMembers,
      members: otherMembersOf(members),
    })),
});
