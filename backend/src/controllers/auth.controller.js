import { randomUUID } from 'node:crypto';
import { ApiError, besideField } from '../http/errors.js';
import { bearerToken } from '../middleware/authenticate.js';
import { refreshPushToken } from '../models/push.js';
import { deleteSession } from '../models/sessions.js';
import { findUserByEmail, hasPeople, insertUser, lockIfPasswordUnchanged } from '../models/users.js';
import { startSession } from '../services/accounts/sessions.js';
import { hashPassword, isPasswordOf } from '../services/accounts/passwords.js';
import * as invites from './invites.controller.js';
import { phrase } from '../../../domain/messages.js';

const wrongCredentials = () => new ApiError(401, 'wrong_credentials', phrase('wrongCredentials'));

const inviteNeeded = (message) => new ApiError(403, 'invite_needed', message, besideField('inviteCode', message));

const needsInvite = async ({ settings }, db) => settings.registration === 'invite' && (await hasPeople(db));

/** Makes an invite call with the registration's code, and puts a refusal beside that field. */
async function withInvite(context, call) {
  const { body } = context;
  if (!body.inviteCode) throw inviteNeeded(phrase('inviteNeeded'));
  await call({ ...context, params: { code: body.inviteCode } }).catch((error) => {
    throw error instanceof ApiError ? inviteNeeded(error.phrase ?? error.message) : error;
  });
}

export async function register(context) {
  const { server, db, body, at } = context;
  // First, so that a stranger costs no hashing and cannot learn which emails have accounts.
  if (await needsInvite(server, db)) await withInvite(context, invites.preview);
  const passwordHash = await hashPassword(server, body.password);
  return db.transaction().execute(async (trx) => {
    const invited = await needsInvite(server, trx);
    const user = await insertUser(trx, {
      id: randomUUID(),
      email: body.email,
      displayName: body.displayName,
      passwordHash,
      createdAt: at,
    });
    if (!user) {
      const message = phrase('emailTaken');
      throw new ApiError(409, 'email_taken', message, besideField('email', message));
    }
    // Joining uses the invite up, so one code makes one account.
    if (invited) await withInvite({ ...context, db: trx, user }, invites.accept);
    return startSession({ ...context, db: trx }, user);
  });
}

export async function logIn(context) {
  const { server, db, body } = context;
  const user = await findUserByEmail(db, body.email);
  if (!(await isPasswordOf(server, user, body.password))) throw wrongCredentials();
  // The check is slow. A password changed meanwhile must not leave the old one with a session.
  return db.transaction().execute(async (trx) => {
    if (!(await lockIfPasswordUnchanged(trx, user))) throw wrongCredentials();
    return startSession({ ...context, db: trx }, user);
  });
}

export async function logOut({ db, req, user }) {
  await deleteSession(db, bearerToken(req));
  await refreshPushToken(db, user.id);
}
