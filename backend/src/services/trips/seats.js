import { countSeats, planInForce, SEAT_LIMITS, seatProblem } from '../../../../domain/accounts/plans.js';
import { ApiError, needsPlus } from '../../http/errors.js';
import { listMembers } from '../../models/members.js';
import { findUser } from '../../models/users.js';

/** A trip's members and its seats, under the owner's plan as it is now. */
export async function loadSeats({ db, trip, now }) {
  const members = await listMembers(db, trip.id);
  const ownerPlan = planInForce(await findUser(db, trip.ownerId), now);
  return { members, seats: countSeats(members, ownerPlan, now) };
}

/** The trip's row must be locked, so that two invites cannot both take the last seat. */
export async function requireFreeSeat(context) {
  const problem = seatProblem((await loadSeats(context)).seats);
  if (problem === 'upgrade') {
    throw needsPlus(
      `A free trip holds ${SEAT_LIMITS.free} people, counting you and pending invites. Upgrade to Plus for up to ${SEAT_LIMITS.plus}.`,
    );
  }
  if (problem === 'full') {
    throw new ApiError(
      409,
      'trip_full',
      `This trip is full: it holds ${SEAT_LIMITS.plus} people. Remove someone or revoke an invite first.`,
    );
  }
}
