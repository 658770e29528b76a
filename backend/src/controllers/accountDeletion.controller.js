import { invalidField } from '../http/errors.js';
import { signInRequired } from '../middleware/authenticate.js';
import { listOwnTrips } from '../models/accountDeletion.js';
import { findUser } from '../models/users.js';
import { deleteAccount } from '../services/accounts/deletion.js';
import { isPasswordOf } from '../services/accounts/passwords.js';
import { presentUser } from '../views/users.view.js';

export async function preview({ db, user }) {
  const trips = await listOwnTrips(db, user.id);
  return {
    tripCount: trips.length,
    publishedCount: trips.filter((trip) => trip.status === 'published').length,
    sharedTrips: trips.filter((trip) => trip.otherMembers > 0),
  };
}

export async function remove({ server, db, user, body, now }) {
  const account = await findUser(db, user.id);
  if (!account) throw signInRequired();
  if (!(await isPasswordOf(server, account, body.password)))
    throw invalidField('password', 'That is not your password.');
  await db.transaction().execute((trx) => deleteAccount(trx, user.id));
  return presentUser(account, now);
}
