// Work can pile up in two places: waiting for the database, and unread in the sockets while the thread is behind.
// Refusing a call costs far less than answering it, so a server that is past either limit refuses until it catches up.
import { ApiError } from '../http/errors.js';
import { perServer } from '../runtime.js';

const MOST_WAITING = 1000;
const LONGEST_DELAY_MS = 500;
const CHECK_EVERY_MS = 100;
// One long call makes one late check. Only a run of them shows that the thread cannot keep up.
const LATE_CHECKS = 3;

export class Backlog {
  #waiting = 0;
  #lateChecks = 0;

  /** Takes how much later than it was due a timer ran. */
  noteDelay(ms) {
    this.#lateChecks = ms > LONGEST_DELAY_MS ? this.#lateChecks + 1 : 0;
  }

  requireRoom() {
    if (this.#waiting < MOST_WAITING && this.#lateChecks < LATE_CHECKS) return;
    // The waits differ, so that the refused do not all come back together.
    const retryAfterS = 5 + Math.floor(Math.random() * 10);
    throw new ApiError(503, 'overloaded', 'The server is very busy. Try again shortly.', { retryAfterS });
  }

  /** Counts a caller as waiting for the database until `work` is done. */
  async waitFor(work) {
    this.#waiting += 1;
    try {
      return await work;
    } finally {
      this.#waiting -= 1;
    }
  }
}

export const backlogOf = perServer((server) => {
  const backlog = new Backlog();
  if (!server.settings.rateLimits) return backlog;
  let checkedAt = performance.now();
  const timer = setInterval(() => {
    backlog.noteDelay(performance.now() - checkedAt - CHECK_EVERY_MS);
    checkedAt = performance.now();
  }, CHECK_EVERY_MS).unref();
  server.onClose(() => clearInterval(timer));
  return backlog;
});
