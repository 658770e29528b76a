export const planInForce = (user, nowMs) =>
  user.plusExpiresAt && Date.parse(user.plusExpiresAt) > nowMs ? 'plus' : 'free';

export const PLUS_TERM_DAYS = 365;

export const SEAT_LIMITS = { free: 4, plus: 20 };

export const isExpiredInvite = (member, nowMs) =>
  member.state === 'pending' && Date.parse(member.inviteExpiresAt) <= nowMs;

/** The owner, the members and every invite that can still be accepted hold a seat each. */
export function countSeats(members, ownerPlan, nowMs) {
  const used = members.filter((member) => member.state !== 'removed' && !isExpiredInvite(member, nowMs)).length;
  return { used, limit: SEAT_LIMITS[ownerPlan] };
}

/** What stops one more invite: `upgrade` when Plus would make room, `full` when nothing would, or null. */
export function seatProblem({ used, limit }) {
  if (used < limit) return null;
  return used < SEAT_LIMITS.plus ? 'upgrade' : 'full';
}
