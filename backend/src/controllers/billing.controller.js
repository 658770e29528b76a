import { planInForce } from '../../../domain/accounts/plans.js';
import { ApiError } from '../http/errors.js';
import { findUser } from '../models/users.js';
import { grantPlus } from '../services/accounts/billing.js';
import { presentUser } from '../views/users.view.js';

export const offer = ({ server, user, now }) => ({ mode: server.settings.billing, plan: planInForce(user, now) });

/** The local version records a purchase on the account itself, so restoring it is reading it. */
export const restore = async ({ db, user, now }) => presentUser(await findUser(db, user.id), now);

export async function purchase(context) {
  const { server, db, user, now } = context;
  if (server.settings.billing !== 'local')
    throw new ApiError(403, 'billing_off', 'Plus is not on sale on this server. Ask the person who runs it.');
  if (planInForce(user, now) === 'free') await grantPlus(db, user.id, now);
  return restore(context);
}
