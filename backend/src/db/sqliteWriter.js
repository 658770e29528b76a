import { setImmediate as otherRequests, setTimeout as pause } from 'node:timers/promises';

const WAIT_FOR_OTHER_PROCESS_MS = 10_000;
const RETRY_MS = 5;
const STUCK_MS = 500;
const LONGEST_HOLD_MS = 40;

const stuckError = () =>
  Object.assign(
    new Error(
      'A write is waiting for a transaction that has stopped. Inside a transaction, write through its own `db`, never `server.db`, and wait for nothing else.',
    ),
    { code: 'SQLITE_BUSY' },
  );

/**
 * Transactions take turns, each as a savepoint inside one shared SQLite transaction that is committed
 * at the end of the event loop's turn. `commit` resolves only after that, so nothing is acknowledged
 * before it is on disk.
 */
export function groupCommitter(handle, afterCommit) {
  const run = (sql) => handle.execute({ sql });
  const waiting = [];
  let taken = false;
  let batch = null;
  let statementCount = 0;
  // When the current transaction last took the thread, or null while it lets other requests run.
  let holdingSince = 0;

  // SQLite's own wait for a lock would block the event loop.
  handle.database.pragma('busy_timeout = 0');

  async function takeTurn({ patient = false } = {}) {
    if (taken) await new Promise((resolve, reject) => waiting.push({ resolve, reject, patient }));
    taken = true;
  }

  function endTurn() {
    if (waiting.length > 0) waiting.shift().resolve();
    else taken = false;
  }

  function failBatch(error) {
    const members = batch;
    batch = null;
    for (const member of members ?? []) member.reject(error);
    if (handle.database.inTransaction) run('rollback');
  }

  /**
   * A transaction that waits only for the database ends before the flush comes round. One that stands still may be
   * waiting for a write that is queued behind it, which would stop every writer for good. Failing the queue frees it.
   */
  function watchForDeadlock() {
    let seenCount = statementCount;
    return setInterval(() => {
      if (batch && holdingSince !== null && statementCount === seenCount)
        for (const waiter of waiting.splice(0)) {
          if (waiter.patient) waiting.push(waiter);
          else waiter.reject(stuckError());
        }
      seenCount = statementCount;
    }, STUCK_MS);
  }

  async function flush() {
    const watch = taken ? watchForDeadlock() : undefined;
    await takeTurn({ patient: true });
    clearInterval(watch);
    try {
      if (!batch) return;
      run('commit');
      for (const member of batch) member.resolve();
      batch = null;
      afterCommit();
    } catch (error) {
      failBatch(error);
    } finally {
      endTurn();
    }
  }

  async function openBatch() {
    const giveUpAt = performance.now() + WAIT_FOR_OTHER_PROCESS_MS;
    while (!batch) {
      try {
        run('begin immediate');
        batch = [];
        setImmediate(flush);
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > giveUpAt) throw error;
        await pause(RETRY_MS);
      }
    }
  }

  function execute(query) {
    if (!batch) throw Object.assign(new Error('The transaction was rolled back.'), { code: 'SQLITE_IOERR' });
    statementCount += 1;
    try {
      return handle.execute(query);
    } catch (error) {
      // A full disk rolls back the shared transaction, and every member with it.
      if (!handle.database.inTransaction) failBatch(error);
      throw error;
    }
  }

  /** SQLite answers without ever yielding, so a long transaction would hold up even the requests that only read. */
  async function executeAfterOthers(query) {
    holdingSince = null;
    await otherRequests();
    holdingSince = performance.now();
    return execute(query);
  }

  const isOverdue = () => holdingSince !== null && performance.now() - holdingSince > LONGEST_HOLD_MS;

  return {
    execute,
    executeInTransaction: (query) => (isOverdue() ? executeAfterOthers(query) : execute(query)),
    finish: flush,
    async begin() {
      await takeTurn();
      try {
        if (!batch) await openBatch();
        execute({ sql: 'savepoint turn' });
        holdingSince = performance.now();
      } catch (error) {
        endTurn();
        throw error;
      }
    },
    commit: () =>
      new Promise((resolve, reject) => {
        try {
          execute({ sql: 'release turn' });
          batch.push({ resolve, reject });
        } catch (error) {
          failBatch(error);
          reject(error);
        } finally {
          endTurn();
        }
      }),
    rollback() {
      try {
        if (!batch) return;
        run('rollback to turn');
        run('release turn');
      } catch (error) {
        failBatch(error);
      } finally {
        endTurn();
      }
    },
  };
}
