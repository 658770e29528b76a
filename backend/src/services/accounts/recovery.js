// The two ways back into an account: its owner's recovery code, and a link from the operator.
import { hash, randomInt } from 'node:crypto';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  formatRecoveryCode,
  readRecoveryCode,
} from '../../../../domain/accounts/recoveryCode.js';
import { HOUR_MS } from '../../../../domain/dates.js';
import { publicOrigin } from '../../http/respond.js';
import { replaceLink } from '../../models/accountLinks.js';
import { updateUser } from '../../models/users.js';
import { replacePassword } from './passwords.js';

export const RESET_LINK_HOURS = 24;

/** A code is too random to be guessed from its hash, so it needs no slow one. */
export const hashOfCode = (typed) => hash('sha256', readRecoveryCode(typed));

export const newRecoveryCode = () =>
  formatRecoveryCode(
    Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(''),
  );

export async function makeResetLink(server, userId) {
  const expiresAtMs = server.now() + RESET_LINK_HOURS * HOUR_MS;
  const token = await replaceLink(server.db, { userId, purpose: 'reset', expiresAtMs });
  return `${publicOrigin({ server })}/reset-password/${token}`;
}

/**
 * Sets a password for someone who did not know the old one. The recovery code ends too: it has been used, or lost, or
 * was made by whoever took the account. Call it in a transaction.
 */
export async function resetPassword(db, userId, passwordHash) {
  await updateUser(db, userId, { recoveryCodeHash: null, recoveryCodeAt: null, recoveryOfferDismissed: false });
  return replacePassword(db, userId, passwordHash);
}
