import { invitePath } from '../../../domain/invites.js';
import { can } from '../../../domain/permissions.js';

/** Only the owner sees an invite's code. */
export const presentMember = ({ inviteCode, ...member }, viewerRole) =>
  can(viewerRole, 'manage') && member.state === 'pending' ? { ...member, inviteCode } : member;

/** The same, with the link to share. Without PUBLIC_URL, that is the address which the owner's own device uses. */
export function presentMemberWithLink({ server, req, trip }, row) {
  const member = presentMember({ displayName: null, ...row }, trip.role);
  if (!member.inviteCode) return member;
  const origin = server.settings.publicUrl ?? `${req.protocol}://${req.host}`;
  return { ...member, url: origin + invitePath(member.inviteCode) };
}
