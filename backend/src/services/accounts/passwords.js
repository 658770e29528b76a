import { availableParallelism } from 'node:os';
import { invalidField } from '../../http/errors.js';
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

/** Runs `work(trx, account)` with the user's row locked, if `body.password` is their password and still is by then. */
export async function withPasswordConfirmed({ server, db, user, body }, work) {
  const wrongPassword = () => invalidField('password', phrase('wrongPassword'));
  const account = await findUser(db, user.id);
  if (!(await isPasswordOf(server, account, body.password))) throw wrongPassword();
  return db.transaction().execute(async (trx) => {
    if (!(await lockIfPasswordUnchanged(trx, account))) throw wrongPassword();
    return work(trx, account);
  });
}

/** Signs the account out everywhere, ends its links, and gives its row. Call it in a transaction. */
export async function replacePassword(db, userId, passwordHash) {
  const user = await updateUser(db, userId, { passwordHash, pushToken: null });
  await deleteSessionsOf(db, userId);
  await deleteLinksOf(db, userId);
  return user;
}
