// One thread answers everyone, and a call on a very large trip holds it for a tenth of a second or more. Counting
// requests cannot see that, so each caller's calls take turns, and the time that the slow ones take is limited.
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../../domain/dates.js';
import { clamp } from '../../../domain/geo/points.js';
import { tooFast } from '../http/errors.js';
import { perServer } from '../runtime.js';

// A call that waits on something else, such as the routing engine, lets the caller's next one start after this.
const LONGEST_TURN_MS = 250;
// After a call that takes longer than this, the caller rests for as long again, and others' calls get through.
const QUICK_MS = 10;
// Only what a call takes beyond this is counted against the minute's allowance.
const SLOW_MS = 50;
const SLOW_MS_A_MINUTE = 2100;
// Others notice a call as long as this, so three of them use up the allowance, or two that are much longer.
// One alone, such as a first load, never does.
const VERY_SLOW_MS = 150;

const costOf = (ms) =>
  ms > VERY_SLOW_MS ? clamp(3 * ms, SLOW_MS_A_MINUTE / 3, (2 * SLOW_MS_A_MINUTE) / 3) : Math.max(0, ms - SLOW_MS);

/** A clock that runs only while the thread is working. */
const threadBusyMs = () => performance.now() - performance.nodeTiming.idleTime;

export class FairShare {
  #lastTurn;
  #restMs = 0;
  #slowMs = 0;
  #minuteEndsAt = 0;
  #busyMs;

  constructor(busyMs = threadBusyMs) {
    this.#busyMs = busyMs;
  }

  /**
   * Runs `work` once the caller's earlier calls are done, or refuses it when their allowance is spent. A write keeps
   * its turn to the end. Otherwise the caller's next ones would line up for the database before it had been charged.
   */
  async takeTurn(work, { isWrite } = {}) {
    const earlier = this.#lastTurn;
    let endTurn;
    this.#lastTurn = new Promise((resolve) => (endTurn = resolve)).then(() => this.#rest());
    await earlier;
    const cutOff = isWrite ? undefined : setTimeout(endTurn, LONGEST_TURN_MS);
    try {
      this.#requireAllowance();
      return await work();
    } finally {
      clearTimeout(cutOff);
      endTurn();
    }
  }

  #rest() {
    const ms = this.#restMs;
    this.#restMs = 0;
    return ms > QUICK_MS && new Promise((resolve) => setTimeout(resolve, ms));
  }

  /** Charges the caller for `work`. It is kept apart from the turn, so that waiting for others' writes is free. */
  async charge(work) {
    const startedAt = this.#busyMs();
    try {
      return await work();
    } finally {
      const ms = this.#busyMs() - startedAt;
      this.#restMs += ms;
      this.#slowMs += costOf(ms);
    }
  }

  #requireAllowance() {
    const now = performance.now();
    if (now >= this.#minuteEndsAt) {
      this.#minuteEndsAt = now + MINUTE_MS;
      this.#slowMs = 0;
    }
    if (this.#slowMs >= SLOW_MS_A_MINUTE) throw tooFast(this.#minuteEndsAt - now);
  }
}

const shares = perServer(({ busyMs }) => new LRUCache({ max: 20_000, memoMethod: () => new FairShare(busyMs) }));

export const fairShareOf = (server, caller) => shares(server).memo(caller);
