// Who may do what on a trip, and the invites that add people to it.
const ROLES_BY_ACTION = {
  read: ['owner', 'editor', 'viewer'],
  edit: ['owner', 'editor'],
  manage: ['owner'],
};

/** `edit` covers stops, days, notes and photos; `manage` covers people, title, dates, publishing and deletion. */
export const can = (role, action) => ROLES_BY_ACTION[action].includes(role);

export const INVITE_DAYS = 14;
export const INVITE_ROLES = ['editor', 'viewer'];
export const INVITE_LABEL_LENGTH = 40;

export const CODE_LENGTH = 8;
// No 0, O, 1, I or L: people read these codes aloud and copy them by hand.
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const WHOLE_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/join\/([a-z0-9-]+)/i;
const HALF = `[${CODE_ALPHABET}]{${CODE_LENGTH / 2}}`;
// In capitals only, as the app writes it. In small letters, many ordinary words would look like a code.
const CODE_IN_TEXT = new RegExp(`\\b${HALF}[\u2010-\u2015-]?${HALF}\\b`, 'g');
const SEPARATORS = /[^\p{L}\p{N}]/gu;

/** The code in whatever was typed or pasted (a code in any case, a link, a whole message), or null. */
export function readInviteCode(text) {
  const inText = text.match(CODE_IN_TEXT);
  const written = CODE_IN_LINK.exec(text)?.[1] ?? (inText?.length === 1 ? inText[0] : text);
  const code = written.replace(SEPARATORS, '').toUpperCase();
  return WHOLE_CODE.test(code) ? code : null;
}

export const formatInviteCode = (code) => `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;

export const invitePath = (code) => `/join/${code}`;

export const guestPath = (token) => `/guest/${token}`;
