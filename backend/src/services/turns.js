import { setImmediate as otherRequests } from 'node:timers/promises';
import { perServer } from '../runtime.js';

const lastTurns = perServer(() => new Map());

/**
 * Runs `work` once the earlier work with this key is done. Slow work lets other requests in between its steps, but
 * that only helps while it runs alone: the steps of twenty at once would all come before anyone else's turn.
 */
export function inTurn(server, key, work) {
  const turns = lastTurns(server);
  const done = Promise.resolve(turns.get(key)).then(work);
  // A failure is its own caller's to report.
  const turn = Promise.allSettled([done])
    .then(() => otherRequests())
    .then(() => turns.get(key) === turn && turns.delete(key));
  turns.set(key, turn);
  return done;
}
