import { ApiError } from '../http/errors.js';
import { findLink, spendLink } from '../models/accountLinks.js';
import { findUser, findUserByEmail, lockUser, updateUser } from '../models/users.js';
import { hashPassword, withPasswordConfirmed } from '../services/accounts/passwords.js';
import { hashOfCode, newRecoveryCode, resetPassword } from '../services/accounts/recovery.js';
import { startSession } from '../services/accounts/sessions.js';
import { phrase } from '../../../domain/messages.js';

const wrongCode = () => new ApiError(401, 'wrong_recovery_code', phrase('wrongRecoveryCode'));

const linkEnded = () => new ApiError(404, 'link_ended', phrase('resetLinkEnded'));

export const help = ({ server }) => ({ operatorContact: server.settings.operatorContact ?? null });

export const renewCode = (context) =>
  withPasswordConfirmed(context, async (trx, account) => {
    // A slow request that its sender gave up on must not replace the code that they have been shown since.
    if ((await findUser(trx, account.id)).recoveryCodeHash !== account.recoveryCodeHash)
      throw new ApiError(409, 'code_changed', phrase('recoveryCodeChanged'));
    const code = newRecoveryCode();
    await updateUser(trx, account.id, { recoveryCodeHash: hashOfCode(code), recoveryCodeAt: context.at });
    return { code, createdAt: context.at };
  });

/** Signs in with a new password. `requireProof(trx, user)` runs with the user's row locked, so a proof works once. */
async function enterWithNewPassword(context, userId, requireProof) {
  const passwordHash = await hashPassword(context.server, context.body.password);
  return context.db.transaction().execute(async (trx) => {
    await requireProof(trx, await lockUser(trx, userId));
    return startSession({ ...context, db: trx }, await resetPassword(trx, userId, passwordHash));
  });
}

export async function recover(context) {
  const { db, body } = context;
  const codeHash = hashOfCode(body.code);
  function requireCode(user) {
    if (user?.recoveryCodeHash !== codeHash) throw wrongCode();
  }
  // An unknown email and a wrong code are refused alike, before any slow work.
  const user = await findUserByEmail(db, body.email);
  requireCode(user);
  return enterWithNewPassword(context, user.id, (_trx, locked) => requireCode(locked));
}

async function requireResetLink(read, db, { body, now }) {
  const link = await read(db, { purpose: 'reset', token: body.token, now });
  if (!link) throw linkEnded();
  return link;
}

export async function previewReset(context) {
  const { userId } = await requireResetLink(findLink, context.db, context);
  return { email: (await findUser(context.db, userId)).email };
}

export async function reset(context) {
  const { userId } = await requireResetLink(findLink, context.db, context);
  return enterWithNewPassword(context, userId, (trx) => requireResetLink(spendLink, trx, context));
}
