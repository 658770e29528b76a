import { routeNames } from '../../../domain/trips/dayCity.js';
import { can, guestPath, invitePath } from '../../../domain/trips/members.js';
import { pick, publicOrigin } from '../http/respond.js';

const FIELDS = ['id', 'tripId', 'userId', 'displayName', 'role', 'state', 'invitedAt', 'inviteExpiresAt'];

const guestLinkOf = (row) => ({
  ...pick(row, ['guestToken', 'privateNotes', 'bookings']),
  mayJoin: Boolean(row.inviteCode),
});

/** Only the owner sees an invite's code, a guest's link, and the label that either was given. */
export function presentMember(row, viewerRole) {
  const member = { ...pick(row, FIELDS), guest: Boolean(row.guestToken) };
  if (!can(viewerRole, 'manage')) return { ...member, label: '' };
  if (row.state !== 'pending') return { ...member, label: row.label };
  return { ...member, label: row.label, inviteCode: row.inviteCode, ...(member.guest && guestLinkOf(row)) };
}

/** The same, with the link to share. */
export function presentMemberWithLink(context, row) {
  const member = presentMember({ displayName: null, ...row }, context.trip.role);
  if (member.guestToken) return { ...member, url: publicOrigin(context) + guestPath(member.guestToken) };
  if (!member.inviteCode) return member;
  return { ...member, url: publicOrigin(context) + invitePath(member.inviteCode) };
}

/** What the holder of a code learns before joining. Only someone who is already on the trip gets its id. */
export const presentInvitePreview = (invite, days, membership) => ({
  ...pick(invite, ['title', 'destinationCity', 'startDate', 'endDate']),
  route: routeNames({ ...invite, days }),
  invitedBy: invite.ownerName,
  role: membership?.role ?? invite.role,
  expiresAt: invite.inviteExpiresAt,
  tripId: membership?.id ?? null,
});
