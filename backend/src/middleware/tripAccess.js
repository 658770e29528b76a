import { phrase } from '../../../domain/messages.js';
import { can } from '../../../domain/trips/members.js';
import { ApiError, forbidden } from '../http/errors.js';
import { findMembership, findTripIdOf, reviseTrip } from '../models/trips.js';
import { withdrawFromPublication } from '../services/community/privacy.js';

const REFUSALS = { edit: phrase('viewOnly'), manage: phrase('ownerOnly') };

const tripNotFound = () => new ApiError(404, 'not_found', phrase('tripGone'));

export function requireTripAction(trip, action) {
  if (!can(trip.role, action)) throw forbidden(REFUSALS[action]);
}

/**
 * The one access check for trips. `rule.action` is what the caller must be allowed to do. The trip is
 * `:id`, or the trip of the `rule.via` table's row `:id`, or `rule.id(context)`.
 * Sets `context.trip` to `{ id, ownerId, status, revision, role }`.
 *
 * A write first raises the revision. That locks the trip's row, so writes to one trip take turns,
 * and a refusal rolls it back.
 */
export async function authorizeTrip(context, rule, { lock }) {
  const { db, user, params, at } = context;
  const givenId = rule.id ? rule.id(context) : params.id;
  const tripId = rule.via ? await findTripIdOf(db, rule.via, givenId) : givenId;
  if (!tripId) throw tripNotFound();

  if (lock) await reviseTrip(db, { tripId, at });
  const trip = await findMembership(db, { tripId, userId: user.id });
  if (!trip) throw tripNotFound();
  requireTripAction(trip, rule.action);
  context.trip = trip;
}

/**
 * The privacy step. It follows the handler of every write to a trip, in the same transaction, so that whatever the
 * write deleted, masked or made private leaves the published copy at once. No route has to ask for it.
 */
export async function withdrawPrivateContent({ db, trip }) {
  if (trip?.status === 'published') await withdrawFromPublication(db, trip.id);
}
