const COMMITS_BETWEEN = 40;
const PAUSE_MS = 400;
const IDLE_MS = 5000;

/**
 * SQLite copies its log into the database on the thread that commits, which stalls every request meanwhile.
 * Under load a worker does that copying as it goes, and leaves SQLite's own checkpoint only the last few pages.
 */
export function backgroundCheckpoints(file) {
  let pool;
  let running = null;
  let commits = 0;
  let dueAt = 0;

  async function checkpoint() {
    const { Piscina } = await import('piscina');
    const filename = new URL('sqliteCheckpointWorker.js', import.meta.url).href;
    pool ??= new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS });
    await pool.run(file);
  }

  return {
    afterCommit() {
      commits += 1;
      if (running || commits < COMMITS_BETWEEN || performance.now() < dueAt) return;
      commits = 0;
      dueAt = performance.now() + PAUSE_MS;
      // After a failure the pages are still in the log, and SQLite's own checkpoint copies them.
      running = checkpoint()
        .catch(() => null)
        .finally(() => (running = null));
    },
    async stop() {
      dueAt = Infinity;
      await running;
      await pool?.destroy();
    },
  };
}
