import { DAY_MS, toInstant } from '../../../../domain/dates.js';
import { PLUS_TERM_DAYS } from '../../../../domain/accounts/plans.js';
import { updateUser } from '../../models/users.js';

// The only two writers of a plan. A store's receipt check would call them too.

export const grantPlus = (db, userId, nowMs) =>
  updateUser(db, userId, { plan: 'plus', plusExpiresAt: toInstant(nowMs + PLUS_TERM_DAYS * DAY_MS) });

export const endPlus = (db, userId) => updateUser(db, userId, { plan: 'free', plusExpiresAt: null });
