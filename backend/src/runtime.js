import { mkdirSync } from 'node:fs';
import pino from 'pino';
import { openDatabase } from './db/open.js';

/** What every request, job and command is given: settings, the migrated database, a clock and a log. */
export async function openServer(
  settings,
  { now = Date.now, busyMs, log = pino({ level: settings.logLevel }), longQueries, servedOnly } = {},
) {
  if (!servedOnly) mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(settings, log, { longQueries, servedOnly });
  const closers = [() => db.destroy()];
  return {
    settings,
    db,
    now,
    // The clock that times callers' work, if not the thread's own.
    busyMs,
    log,
    onClose: (closer) => closers.push(closer),
    async close() {
      while (closers.length > 0) await closers.pop()();
    },
  };
}

/** A resource made on first use, once for each server. Release it with `server.onClose`. */
export function perServer(create) {
  const made = new WeakMap();
  return (server) => {
    if (!made.has(server)) made.set(server, create(server));
    return made.get(server);
  };
}
