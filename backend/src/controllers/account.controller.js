import { planInForce } from '../../../domain/accounts/plans.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, besideField, invalidField } from '../http/errors.js';
import { bearerToken } from '../middleware/authenticate.js';
import { listOwnTrips } from '../models/accountDeletion.js';
import { listMembers } from '../models/members.js';
import { refreshPushToken } from '../models/push.js';
import { deleteOtherSessions, sessionIdOf } from '../models/sessions.js';
import { reviseTripsOfUser } from '../models/trips.js';
import { findUser, findUserByEmail, updateUser } from '../models/users.js';
import { grantPlus } from '../services/accounts/billing.js';
import { deleteAccount } from '../services/accounts/deletion.js';
import { devicesOf } from '../services/accounts/devices.js';
import {
  hashPassword,
  replacePassword,
  requirePassword,
  whilePasswordStands,
  withPasswordConfirmed,
} from '../services/accounts/passwords.js';
import { startSession } from '../services/accounts/sessions.js';
import { withdrawFromPublicationsOf } from '../services/community/privacy.js';
import { presentDeletionPreview, presentUser } from '../views/users.view.js';

const UNIQUE_VIOLATION = '23505';

export const show = async ({ db, user, now }) => presentUser(await findUser(db, user.id), now);

export async function update(context) {
  const { db, user } = context;
  const { disclaimerAcceptedAt, diners, ...body } = context.body;
  if (diners) body.dinersJson = JSON.stringify(diners);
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
  const { server, db, body } = context;
  const refusal = invalidField('currentPassword', phrase('wrongCurrentPassword'));
  const account = await requirePassword(context, body.currentPassword, refusal);
  const passwordHash = await hashPassword(server, body.newPassword);
  return whilePasswordStands(db, account, async (trx) =>
    startSession({ ...context, db: trx }, await replacePassword(trx, account.id, passwordHash)),
  );
}

function emailTaken() {
  const message = phrase('emailInUse');
  return new ApiError(409, 'email_taken', message, besideField('email', message));
}

export const changeEmail = (context) =>
  withPasswordConfirmed(context, async (trx, { id }) => {
    const { email } = context.body;
    const holder = await findUserByEmail(trx, email);
    if (holder && holder.id !== id) throw emailTaken();
    return presentUser(await updateUser(trx, id, { email }), context.now);
  }).catch((error) => {
    // On PostgreSQL, someone can register the email between the check and the write.
    throw error.code === UNIQUE_VIOLATION ? emailTaken() : error;
  });

export const listDevices = async (context) => ({
  items: await devicesOf(context, sessionIdOf(bearerToken(context.req))),
  next: null,
});

export async function signOutOthers(context) {
  const { db, req, user } = context;
  await deleteOtherSessions(db, user.id, bearerToken(req));
  await refreshPushToken(db, user.id);
  return listDevices(context);
}

export async function previewDeletion({ db, user }) {
  const trips = await listOwnTrips(db, user.id);
  for (const trip of trips) if (trip.otherMembers > 0) trip.members = await listMembers(db, trip.id);
  return presentDeletionPreview(trips);
}

export const remove = (context) =>
  withPasswordConfirmed(context, async (trx, account) => {
    await deleteAccount(trx, account.id);
    return presentUser(account, context.now);
  });

export const showBilling = ({ server, user, now }) => ({ mode: server.settings.billing, plan: planInForce(user, now) });

export async function purchasePlus(context) {
  const { server, db, user, now } = context;
  if (server.settings.billing !== 'local') throw new ApiError(403, 'billing_off', phrase('billingOff'));
  if (planInForce(user, now) === 'free') await grantPlus(db, user.id, now);
  return show(context);
}
