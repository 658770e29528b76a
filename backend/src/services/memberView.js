import { invitePath } from '../../../domain/invites.js';
import { can } from '../../../domain/permissions.js';
import { publicOrigin } from '../http/publicOrigin.js';

/** Only the owner sees an invite's code. */
export const presentMember = ({ inviteCode, ...member }, viewerRole) =>
  can(viewerRole, 'manage') && member.state === 'pending' ? { ...member, inviteCode } : member;

/** The same, with the link to share. */
export function presentMemberWithLink(context, row) {
  const member = presentMember({ displayName: null, ...row }, context.trip.role);
  if (!member.inviteCode) return member;
  return { ...member, url: publicOrigin(context) + invitePath(member.inviteCode) };
}
