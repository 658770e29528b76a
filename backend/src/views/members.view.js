import { invitePath } from '../../../domain/trips/invites.js';
import { can } from '../../../domain/trips/permissions.js';
import { publicOrigin } from '../http/publicOrigin.js';

/** Only the owner sees an invite's code, and the label that they gave it. */
export function presentMember({ inviteCode, ...member }, viewerRole) {
  if (!can(viewerRole, 'manage')) return { ...member, label: '' };
  return member.state === 'pending' ? { ...member, inviteCode } : member;
}

/** The same, with the link to share. */
export function presentMemberWithLink(context, row) {
  const member = presentMember({ displayName: null, ...row }, context.trip.role);
  if (!member.inviteCode) return member;
  return { ...member, url: publicOrigin(context) + invitePath(member.inviteCode) };
}
