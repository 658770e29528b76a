import { planInForce } from '../../../domain/plans.js';

/** A user as they see themselves. */
export const presentUser = ({ passwordHash: _passwordHash, ...user }, nowMs) => ({
  ...user,
  plan: planInForce(user, nowMs),
});
