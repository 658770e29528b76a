import { invalidField } from '../http/errors.js';
import { reviseTripsOfUser } from '../models/trips.js';
import { findUser, updateUser } from '../models/users.js';
import { startSession } from '../services/accounts/sessions.js';
import { hashPassword, isPasswordOf, replacePassword } from '../services/accounts/passwords.js';
import { withdrawFromPublicationsOf } from '../services/community/privacy.js';
import { presentUser } from '../views/users.view.js';

export const show = async ({ db, user, now }) => presentUser(await findUser(db, user.id), now);

export async function update(context) {
  const { db, user } = context;
  const { disclaimerAcceptedAt, ...body } = context.body;
  if (Object.keys(body).length > 0) await updateUser(db, user.id, body);
  if (body.displayName) await reviseTripsOfUser(db, user.id);
  if (body.homeLat !== undefined) await withdrawFromPublicationsOf(db, user.id);
  return disclaimerAcceptedAt ? acceptDisclaimer(context) : show(context);
}

export async function acceptDisclaimer(context) {
  const { db, user, at } = context;
  if (!(await findUser(db, user.id)).disclaimerAcceptedAt) await updateUser(db, user.id, { disclaimerAcceptedAt: at });
  return show(context);
}

export async function changePassword(context) {
  const { server, db, user, body } = context;
  if (!(await isPasswordOf(server, await findUser(db, user.id), body.currentPassword))) {
    throw invalidField('currentPassword', 'That is not your current password.');
  }
  const passwordHash = await hashPassword(server, body.newPassword);
  return db
    .transaction()
    .execute(async (trx) => startSession({ ...context, db: trx }, await replacePassword(trx, user.id, passwordHash)));
}
