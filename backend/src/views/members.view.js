import { can, invitePath } from '../../../domain/trips/members.js';
import { pick, publicOrigin } from '../http/respond.js';

const FIELDS = ['id', 'tripId', 'userId', 'displayName', 'role', 'state', 'invitedAt', 'inviteExpiresAt'];

/** Only the owner sees an invite's code, and the label that they gave it. */
export function presentMember(row, viewerRole) {
  const member = pick(row, FIELDS);
  if (!can(viewerRole, 'manage')) return { ...member, label: '' };
  return { ...member, label: row.label, ...(row.state === 'pending' && { inviteCode: row.inviteCode }) };
}

/** The same, with the link to share. */
export function presentMemberWithLink(context, row) {
  const member = presentMember({ displayName: null, ...row }, context.trip.role);
  if (!member.inviteCode) return member;
  return { ...member, url: publicOrigin(context) + invitePath(member.inviteCode) };
}

/** What the holder of a code learns before joining. Only someone who is already on the trip gets its id. */
export const presentInvitePreview = (invite, membership) => ({
  ...pick(invite, ['title', 'destinationCity', 'startDate', 'endDate']),
  invitedBy: invite.ownerName,
  role: membership?.role ?? invite.role,
  expiresAt: invite.inviteExpiresAt,
  tripId: membership?.id ?? null,
});
