import { randomBytes, randomInt } from 'node:crypto';
import { countSeats, planInForce, SEAT_LIMITS, seatProblem } from '../../../../domain/accounts/plans.js';
import { CODE_ALPHABET, CODE_LENGTH } from '../../../../domain/trips/members.js';
import { phrase } from '../../../../domain/messages.js';
import { ApiError, needsPlus } from '../../http/errors.js';
import { listMembers } from '../../models/members.js';
import { findUser } from '../../models/users.js';

export const randomInviteCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/**
 * The columns of a guest's `seat` after the owner's choices. A member sees more than a guest, so the seat has an
 * invite code only while the owner lets its guest join.
 */
export const guestColumns = (seat, { privateNotes, bookings, mayJoin = Boolean(seat.inviteCode) }) => ({
  guestToken: seat.guestToken ?? randomBytes(24).toString('base64url'),
  privateNotes: privateNotes ?? seat.privateNotes ?? false,
  bookings: bookings ?? seat.bookings ?? false,
  inviteCode: mayJoin ? (seat.inviteCode ?? randomInviteCode()) : null,
});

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
    throw needsPlus(phrase('seatsNeedPlus', { free: SEAT_LIMITS.free, plus: SEAT_LIMITS.plus }));
  }
  if (problem === 'full') {
    throw new ApiError(409, 'trip_full', phrase('tripFull', { max: SEAT_LIMITS.plus }));
  }
}
