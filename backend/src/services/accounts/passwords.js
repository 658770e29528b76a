import { availableParallelism } from 'node:os';
import { invalidField } from '../../http/errors.js';
import { signInRequired } from '../../middleware/authenticate.js';
import { deleteLinksOf } from '../../models/accountLinks.js';
import { deleteSessionsOf } from '../../models/sessions.js';
import { findUser, lockIfPasswordUnchanged, updateUser } from '../../models/users.js';
import { perServer } from '../../runtime.js';
import { phrase } from '../../../../domain/messages.js';

const IDLE_MS = 10_000;

// bcryptjs is plain JavaScript, and would stall every other request while it runs.
const hashers = perServer(async (server) => {
  const { Piscina } = await import('piscina');
  const pool = new Piscina({
    filename: new URL('passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.min(2, availableParallelism()),
    idleTimeout: IDLE_MS,
  });
  server.onClose(() => pool.destroy());
  return pool;
});

export const hashPassword = async (server, password) => (await hashers(server)).run(password, { name: 'hash' });

/** Takes as long with no user as with one, so timing does not tell which emails have accounts. */
export async function isPasswordOf(server, user, password) {
  if (user) return (await hashers(server)).run({ password, passwordHash: user.passwordHash }, { name: 'matches' });
  await hashPassword(server, password);
  return false;
}

/** The signed-in user's row. Throws `refusal` unless this is their password. */
export async function requirePassword({ server, db, user }, password, refusal) {
  const account = await findUser(db, user.id);
  if (!account) throw signInRequired();
  if (!(await isPasswordOf(server, account, password))) throw refusal;
  return account;
}

/**
 * Runs `work(trx, account)` with the account's row locked. Checking a password is slow, and whoever has changed it
 * meanwhile has also ended the caller's session, so the old one must then count for nothing.
 */
export const whilePasswordStands = (db, account, work) =>
  db.transaction().execute(async (trx) => {
    if (!(await lockIfPasswordUnchanged(trx, account))) throw signInRequired();
    return work(trx, account);
  });

/** The two together, for a call whose `body.password` confirms it. */
export async function withPasswordConfirmed(context, work) {
  const refusal = invalidField('password', phrase('wrongPassword'));
  return whilePasswordStands(context.db, await requirePassword(context, context.body.password, refusal), work);
}

/** Signs the account out everywhere, ends its links, and gives its row. Call it in a transaction. */
export async function replacePassword(db, userId, passwordHash) {
  const user = await updateUser(db, userId, { passwordHash, pushToken: null });
  await deleteSessionsOf(db, userId);
  await deleteLinksOf(db, userId);
  return user;
}
