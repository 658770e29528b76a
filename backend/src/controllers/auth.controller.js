import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/errors.js';
import { bearerToken } from '../middleware/authenticate.js';
import { refreshPushToken } from '../models/push.js';
import { createSession, deleteSession } from '../models/sessions.js';
import { findUserByEmail, insertUser, lockIfPasswordUnchanged } from '../models/users.js';
import { hashPassword, isPasswordOf } from '../services/passwords.js';
import { presentUser } from '../services/userView.js';

const wrongCredentials = () => new ApiError(401, 'wrong_credentials', 'That email and password do not match.');

const signIn = async (db, user, { at, now }) => ({
  token: await createSession(db, user.id, at),
  user: presentUser(user, now),
});

export async function register(context) {
  const { server, db, body, at } = context;
  const passwordHash = await hashPassword(server, body.password);
  return db.transaction().execute(async (trx) => {
    const user = await insertUser(trx, {
      id: randomUUID(),
      email: body.email,
      displayName: body.displayName,
      passwordHash,
      createdAt: at,
    });
    if (user) return signIn(trx, user, context);
    const message = 'That email already has an account. Sign in instead.';
    throw new ApiError(409, 'email_taken', message, { fields: { email: message } });
  });
}

export async function logIn(context) {
  const { server, db, body } = context;
  const user = await findUserByEmail(db, body.email);
  if (!(await isPasswordOf(server, user, body.password))) throw wrongCredentials();
  // The check is slow. A password changed meanwhile must not leave the old one with a session.
  return db.transaction().execute(async (trx) => {
    if (!(await lockIfPasswordUnchanged(trx, user))) throw wrongCredentials();
    return signIn(trx, user, context);
  });
}

export async function logOut({ db, req, user }) {
  await deleteSession(db, bearerToken(req));
  await refreshPushToken(db, user.id);
}
