import { setTimeout as pause } from 'node:timers/promises';

const WAIT_FOR_OTHER_PROCESS_MS = 10_000;
const RETRY_MS = 5;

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

  // SQLite's own wait for a lock would block the event loop.
  handle.database.pragma('busy_timeout = 0');

  async function takeTurn() {
    if (taken) await new Promise((resolve) => waiting.push(resolve));
    taken = true;
  }

  function endTurn() {
    if (waiting.length > 0) waiting.shift()();
    else taken = false;
  }

  function failBatch(error) {
    const members = batch;
    batch = null;
    for (const member of members ?? []) member.reject(error);
    if (handle.database.inTransaction) run('rollback');
  }

  async function flush() {
    await takeTurn();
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
    const giveUpAt = Date.now() + WAIT_FOR_OTHER_PROCESS_MS;
    while (!batch) {
      try {
        run('begin immediate');
        batch = [];
        setImmediate(flush);
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || Date.now() > giveUpAt) throw error;
        await pause(RETRY_MS);
      }
    }
  }

  function execute(query) {
    if (!batch) throw Object.assign(new Error('The transaction was rolled back.'), { code: 'SQLITE_IOERR' });
    try {
      return handle.execute(query);
    } catch (error) {
      // A full disk rolls back the shared transaction, and every member with it.
      if (!handle.database.inTransaction) failBatch(error);
      throw error;
    }
  }

  return {
    execute,
    finish: flush,
    async begin() {
      await takeTurn();
      try {
        if (!batch) await openBatch();
        execute({ sql: 'savepoint turn' });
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
