import { can } from '../../../domain/permissions.js';

/** Only the owner sees an invite's code. */
export const presentMember = ({ inviteCode, ...member }, viewerRole) =>
  can(viewerRole, 'manage') && member.state === 'pending' ? { ...member, inviteCode } : member;
