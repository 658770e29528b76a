import { hash } from 'node:crypto';
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import { HOUR_MS } from '../../../domain/dates.js';
import { tooFast } from '../http/errors.js';
import { countAttempt, refundAttempt } from '../models/attempts.js';
import { perServer } from '../runtime.js';

/** A limit for each account, or else each address. It lives in memory so that a read never costs a write. */
function perMinuteLimit(points) {
  const limiter = perServer(() => new RateLimiterMemory({ points, duration: 60 }));
  return (server, caller, count = 1) =>
    server.settings.rateLimits &&
    limiter(server)
      .consume(caller, count)
      .catch((state) => Promise.reject(tooFast(state.msBeforeNext)));
}

export const limitRequests = perMinuteLimit(3000);

/** A batch of driving routes is one request but the work of many, so its legs are counted too. */
export const limitRouteLegs = perMinuteLimit(4000);

/** Likewise each row of an imported list is a search. */
export const limitListRows = perMinuteLimit(6000);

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

/** Submissions are public at once and send alerts, so one account cannot add them without end. A private pin is neither. */
export const submissionLimit = {
  name: 'submit',
  max: 60,
  windowMs: HOUR_MS,
  by: byUser,
  applies: ({ body }) => body.source !== 'user',
};

/** Moving a submission alerts the people around its new position. */
export const correctionLimit = { name: 'correct', max: 120, windowMs: HOUR_MS, by: byUser };

/**
 * Lets signed-out requests in one at each turn of the event loop. Node otherwise works through a whole burst in one
 * turn, and even refusing 600 requests takes long enough to hold up everyone else's.
 */
export function signedOutTakeTurns() {
  const waiting = [];
  function admitNext() {
    const next = waiting.shift();
    if (waiting.length > 0) setImmediate(admitNext);
    next();
  }
  return (req, _res, next) => {
    if (req.headers.authorization) next();
    else if (waiting.push(next) === 1) setImmediate(admitNext);
  };
}
