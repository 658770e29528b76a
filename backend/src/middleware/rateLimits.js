import { hash } from 'node:crypto';
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import { tooFast } from '../http/errors.js';
import { countAttempt, refundAttempt } from '../models/attempts.js';
import { perServer } from '../runtime.js';

const REQUESTS_PER_MINUTE = 3000;

const requestLimiter = perServer(() => new RateLimiterMemory({ points: REQUESTS_PER_MINUTE, duration: 60 }));

/** The general limit, for each account or else each address. It lives in memory so that a read never costs a write. */
export function limitRequests(server, caller) {
  if (!server.settings.rateLimits) return undefined;
  return requestLimiter(server)
    .consume(caller)
    .catch((state) => Promise.reject(tooFast(state.msBeforeNext)));
}

/**
 * Limits kept in the database, so that they hold across servers and restarts.
 * Each is `{ name, max, windowMs, by(context), applies?(context), failuresOnly? }`. A try is counted before it runs,
 * so that a burst cannot slip past.
 */
export async function withAttemptLimits(context, limits, work) {
  const { server, now } = context;
  if (!server.settings.rateLimits) return work();

  const refundable = [];
  for (const { name, max, windowMs, by, applies, failuresOnly } of limits) {
    if (applies && !(await applies(context))) continue;
    const key = `${name}:${hash('sha256', by(context))}`;
    const { count, resetAtMs } = await countAttempt(server.db, key, now, windowMs);
    if (count > max) throw tooFast(resetAtMs - now);
    if (failuresOnly) refundable.push(key);
  }
  const data = await work();
  for (const key of refundable) await refundAttempt(server.db, key);
  return data;
}

export const byAddress = ({ req }) => req.ip;

export const byUser = ({ user }) => user.id;
