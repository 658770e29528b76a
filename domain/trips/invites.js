export {
  INVITE_DAYS,
  INVITE_ROLES,
  INVITE_LABEL_LENGTH,
  CODE_LENGTH,
  CODE_ALPHABET,
  readInviteCode,
  formatInviteCode,
  invitePath,
} from './members.js';
