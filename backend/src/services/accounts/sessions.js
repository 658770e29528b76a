import { DAY_MS } from '../../../../domain/dates.js';
import { LIMITS } from '../../../../domain/limits.js';
import { phrase } from '../../../../domain/messages.js';
import { isStorageOutage } from '../../db/outages.js';
import { ApiError } from '../../http/errors.js';
import {
  createSession,
  deleteSessionsUnusedSince,
  findUserByToken,
  forgetAddressesUnusedSince,
  markSessionUsed,
  markUndatedSessionsUsed,
  rememberAddress,
  trimSessionsOf,
} from '../../models/sessions.js';
import { refreshPushToken } from '../../models/push.js';
import { isSuspended } from '../../models/suspensions.js';
import { presentUser } from '../../views/users.view.js';

const IDLE_MS = LIMITS.sessionIdleDays * DAY_MS;
const USER_AGENT_LENGTH = 300;

const userAgentOf = (req) => req.headers['user-agent']?.slice(0, USER_AGENT_LENGTH) ?? null;

/** Gives `{ token, user }`. Call it in a transaction that holds the user's row, which a suspension also takes. */
export async function startSession({ db, req, now, at }, user) {
  if (await isSuspended(db, user.id)) throw new ApiError(403, 'suspended', phrase('suspended'));
  if (await trimSessionsOf(db, user.id, LIMITS.sessions - 1)) await refreshPushToken(db, user.id);
  await rememberAddress(db, user.id, req.ip, now);
  return { token: await createSession(db, user.id, at, userAgentOf(req)), user: presentUser(user, now) };
}

const recordUse = ({ db, req, now }, token, userId) =>
  db
    .transaction()
    .execute(async (trx) => {
      await markSessionUsed(trx, token, now, userAgentOf(req));
      await rememberAddress(trx, userId, req.ip, now);
    })
    // Reads go on while the disk is full.
    .catch((error) => isStorageOutage(error) || Promise.reject(error));

/** The token's user, unless it has gone unused too long. Use is written once a day, so other reads cost no write. */
export async function resumeSession(context, token, polledTripId) {
  const user = await findUserByToken(context.db, token, polledTripId);
  if (!user) return undefined;
  const idleMs = context.now - (user.lastUsedMs ?? context.now);
  if (idleMs >= IDLE_MS) return undefined;
  // The last use is in the future after a clock that was ahead has been put right.
  if (user.lastUsedMs === null || Math.abs(idleMs) >= DAY_MS) await recordUse(context, token, user.id);
  return user;
}

export const endIdleSessions = (db, nowMs) =>
  db.transaction().execute(async (trx) => {
    await markUndatedSessionsUsed(trx, nowMs);
    for (const userId of await deleteSessionsUnusedSince(trx, nowMs - IDLE_MS)) await refreshPushToken(trx, userId);
    await forgetAddressesUnusedSince(trx, nowMs - IDLE_MS);
  });
