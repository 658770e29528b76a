import { phrase } from '../../../domain/messages.js';
import { ApiError, invalidField, notFound } from '../http/errors.js';
import { requireTripAction } from '../middleware/tripAccess.js';
import { recordChange } from '../models/changes.js';
import { deleteCollisionsFor } from '../models/collisions.js';
import { findMember, updateMember } from '../models/members.js';
import { isSuspended } from '../models/suspensions.js';
import { handOver } from '../services/trips/handOver.js';
import { loadSeats } from '../services/trips/seats.js';
import { presentMemberWithLink } from '../views/members.view.js';
import { loadTripView } from '../views/trips.view.js';

const ownerStays = (message) => new ApiError(400, 'owner_stays', message);

export async function list(context) {
  const { members, seats } = await loadSeats(context);
  return { items: members.map((member) => presentMemberWithLink(context, member)), next: null, seats };
}

export async function update(context) {
  const { db, params, body } = context;
  const member = await findMember(db, params.id);
  if (!member || member.state === 'removed') throw notFound('member');
  if (member.role === 'owner') throw ownerStays(phrase('ownerKeepsRole'));
  if (member.guestToken && body.role !== 'viewer') throw invalidField('role', phrase('guestIsViewer'));

  await updateMember(db, member.id, body);
  if (member.state === 'active' && member.role !== body.role)
    await recordChange(context, 'role_changed', member.id, body);
  return presentMemberWithLink(context, { ...member, ...body });
}

export async function changeOwner(context) {
  const { db, trip, body } = context;
  const member = await findMember(db, body.memberId);
  if (member?.tripId !== trip.id || member.state !== 'active' || member.role === 'owner')
    throw invalidField('memberId', phrase('ownerNotMember'));
  if (await isSuspended(db, member.userId)) throw invalidField('memberId', phrase('ownerSuspended'));

  await handOver(db, trip, member);
  await recordChange(context, 'owner_changed', member.id);
  return loadTripView(db, trip.id, 'editor');
}

/** Revokes an invite or a guest link, removes a member, or lets the caller leave. The row stays, so its code can say what became of it. */
export async function remove(context) {
  const { db, trip, user, params } = context;
  const member = await findMember(db, params.id);
  if (!member) throw notFound('member');
  const leaving = member.userId === user.id;
  if (!leaving) requireTripAction(trip, 'manage');
  if (member.role === 'owner') throw ownerStays(phrase('ownerCannotLeave'));

  await updateMember(db, member.id, { state: 'removed', label: '' });
  if (member.userId) await deleteCollisionsFor(db, { tripId: trip.id, userId: member.userId });
  if (member.state === 'active') await recordChange(context, leaving ? 'member_left' : 'member_removed', member.id, {});
  return presentMemberWithLink(context, { ...member, state: 'removed', label: '' });
}
