export const INVITE_DAYS = 14;
export const INVITE_ROLES = ['editor', 'viewer'];
export const INVITE_LABEL_LENGTH = 40;

export const CODE_LENGTH = 8;
// No 0, O, 1, I or L: people read these codes aloud and copy them by hand.
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const WHOLE_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/join\/([a-z0-9-]+)/i;
const SEPARATORS = /[\s\u2010-\u2015-]/g;

/** The code in whatever was typed or pasted (a code in any case, a link, a whole message), or null. */
export function readInviteCode(text) {
  const code = (CODE_IN_LINK.exec(text)?.[1] ?? text).replace(SEPARATORS, '').toUpperCase();
  return WHOLE_CODE.test(code) ? code : null;
}

export const formatInviteCode = (code) => `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;

export const invitePath = (code) => `/join/${code}`;
