import { randomUUID } from 'node:crypto';
import { isExpiredInvite } from '../../../domain/accounts/plans.js';
import { DAY_MS, toInstant } from '../../../domain/dates.js';
import { INVITE_DAYS, readInviteCode } from '../../../domain/trips/members.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, idTaken, invalidField } from '../http/errors.js';
import { recordChange } from '../models/changes.js';
import { listDays } from '../models/days.js';
import { findInvite, findMember, insertInvite, updateMember } from '../models/members.js';
import { findMembership, reviseTrip } from '../models/trips.js';
import { guestColumns, loadSeats, randomInviteCode, requireFreeSeat } from '../services/trips/seats.js';
import { presentInvitePreview, presentMemberWithLink } from '../views/members.view.js';
import { loadTripView, presentDay } from '../views/trips.view.js';

const expiryFrom = (nowMs) => toInstant(nowMs + INVITE_DAYS * DAY_MS);

export async function create(context) {
  const { db, trip, body, now, at } = context;
  const { id = randomUUID(), guest, role = guest ? 'viewer' : 'editor', label } = body;
  if (guest && role !== 'viewer') throw invalidField('role', phrase('guestIsViewer'));
  const existing = await findMember(db, id);
  if (existing?.tripId === trip.id) return presentMemberWithLink(context, existing);
  if (existing) throw idTaken();

  await requireFreeSeat(context);
  const seat = { id, tripId: trip.id, role, label, state: 'pending', invitedAt: at };
  const entry = guest ? guestColumns({}, body) : { inviteCode: randomInviteCode(), inviteExpiresAt: expiryFrom(now) };
  const invite = await insertInvite(db, { ...seat, ...entry });
  // Nothing was inserted: the code was taken, or a request for another trip has just taken the id.
  return invite ? presentMemberWithLink(context, invite) : create(context);
}

/** The code stays the same, so a link that was already sent works again. A guest link never expires. */
export async function resend(context) {
  const { db, params, now } = context;
  const invite = await findMember(db, params.id);
  if (invite?.state !== 'pending') throw new ApiError(409, 'not_pending', phrase('inviteNotPending'));
  if (invite.guestToken) return presentMemberWithLink(context, invite);
  if (isExpiredInvite(invite, now)) await requireFreeSeat(context);
  const changes = { inviteExpiresAt: expiryFrom(now) };
  await updateMember(db, invite.id, changes);
  return presentMemberWithLink(context, { ...invite, ...changes });
}

/** The invite in the path, and the caller's place on its trip if they already have one. */
async function lookUp({ db, user, params }) {
  const code = readInviteCode(params.code);
  const invite = code && (await findInvite(db, code));
  if (!invite) {
    throw new ApiError(404, 'invite_unknown', phrase('inviteUnknown'));
  }
  return { invite, membership: user && (await findMembership(db, { tripId: invite.tripId, userId: user.id })) };
}

// These messages leave out the trip and its owner, so that a used, revoked or expired code reveals nothing.
function requireOpen(invite, nowMs) {
  if (invite.userId) {
    throw new ApiError(409, 'invite_used', phrase('inviteUsed'));
  }
  if (invite.state === 'removed') throw new ApiError(404, 'invite_revoked', phrase('inviteRevoked'));
  if (isExpiredInvite(invite, nowMs)) {
    throw new ApiError(404, 'invite_expired', phrase('inviteExpired', { days: INVITE_DAYS }));
  }
}

export async function preview(context) {
  const { invite, membership } = await lookUp(context);
  if (!membership) requireOpen(invite, context.now);
  const days = (await listDays(context.db, invite.tripId)).map(presentDay);
  return presentInvitePreview(invite, days, membership);
}

/** After the owner's Plus has lapsed, an invite past the free seats waits until one is free. */
async function requireRoomToJoin(context, ownerName) {
  const { members, seats } = await loadSeats(context);
  if (members.filter((member) => member.state === 'active').length >= seats.limit) {
    throw new ApiError(409, 'trip_full', phrase('noSeatNow', { name: ownerName }));
  }
}

export async function accept(context) {
  const { db, user, now, at } = context;
  const unlocked = await lookUp(context);
  if (unlocked.membership) return loadTripView(db, unlocked.membership.id, unlocked.membership.role);

  // Read again once the trip's row is locked: someone else may have been accepting the same code.
  await reviseTrip(db, { tripId: unlocked.invite.tripId, at });
  const { invite, membership } = await lookUp(context);
  if (membership) return loadTripView(db, membership.id, membership.role);
  requireOpen(invite, now);
  await requireRoomToJoin({ db, now, trip: { id: invite.tripId, ownerId: invite.ownerId } }, invite.ownerName);

  // The label was the owner's reminder of whom they had asked; the account's name replaces it.
  // A guest's link ends here, or its other holders would go on reading with no seat.
  await updateMember(db, invite.id, { userId: user.id, state: 'active', label: '', guestToken: null });
  const trip = await findMembership(db, { tripId: invite.tripId, userId: user.id });
  await recordChange({ ...context, trip }, 'member_joined', invite.id, { role: invite.role });
  return loadTripView(db, trip.id, trip.role);
}
