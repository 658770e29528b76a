// One limit on everything that an account stores in the database: trips, stops and their tombstones, history,
// invites, reports and whatever is added later. It counts bytes written, so deleting and writing again is no way round.
import { LRUCache } from 'lru-cache';
import { DAY_MS, MINUTE_MS } from '../../../domain/dates.js';
import { LIMITS } from '../../../domain/limits.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError } from '../http/errors.js';
import { countAttempt } from '../models/attempts.js';
import { perServer } from '../runtime.js';

const PERIOD_MS = { minute: MINUTE_MS, day: DAY_MS, year: 365 * DAY_MS };

// The counts live in the database, to hold across servers and restarts. Saving them in steps keeps that off most edits.
const SAVED_EVERY_BYTES = 256_000;

// Deleting, unpublishing and signing out must still work at the limit, but they write too.
const REMOVAL_ALLOWANCE = 1.5;

const meters = perServer(() => new LRUCache({ max: 20_000, memoMethod: () => ({ bytes: 0, periods: [] }) }));

async function saveCounts({ db, user, now }, meter) {
  const kb = Math.floor(meter.bytes / 1000);
  meter.bytes -= kb * 1000;
  meter.periods = await db.transaction().execute(async (trx) => {
    const periods = [];
    for (const [name, ms] of Object.entries(PERIOD_MS))
      periods.push({ name, ...(await countAttempt(trx, `written-${name}:${user.id}`, now, ms, kb)) });
    return periods;
  });
}

function budgetSpent(name, waitMs) {
  const message = phrase(`budgetSpent_${name}`, { max: LIMITS.writtenMb[name] });
  return new ApiError(429, 'too_fast', message, { retryAfterS: Math.ceil(waitMs / 1000) });
}

/** Refuses a write from an account that has spent a budget. Otherwise gives the meter to count that write on. */
export async function requireStorageBudget(context, { removes }) {
  const meter = meters(context.server).memo(context.user.id);
  if (meter.bytes >= SAVED_EVERY_BYTES) await saveCounts(context, meter);
  for (const { name, count, resetAtMs } of meter.periods) {
    const waitMs = resetAtMs - context.now;
    // A wait much longer than the period began while the clock was ahead.
    const isCurrent = waitMs > 0 && waitMs <= 2 * PERIOD_MS[name];
    if (isCurrent && count >= LIMITS.writtenMb[name] * 1000 * (removes ? REMOVAL_ALLOWANCE : 1))
      throw budgetSpent(name, waitMs);
  }
  return meter;
}
