/**
 * Lets callers share a query. Keys that are asked for in one turn of the event loop, or while a query is on its way, go
 * into one. So the busier a server is, the less each caller costs. Nobody is given rows that were read before they
 * asked. `loadMany(db, keys)` gives rows that each have their `key`; the result is `(db, key) => row`.
 */
export function batched(loadMany) {
  const waitingByDb = new WeakMap();

  async function drain(db, waiting) {
    while (waiting.length > 0) {
      const asks = waiting.splice(0);
      try {
        const rows = await loadMany(db, [...new Set(asks.map(({ key }) => key))]);
        const byKey = new Map(rows.map((row) => [row.key, row]));
        for (const { key, resolve } of asks) resolve(byKey.get(key));
      } catch (error) {
        for (const { reject } of asks) reject(error);
      }
    }
    waitingByDb.delete(db);
  }

  return (db, key) =>
    new Promise((resolve, reject) => {
      const ask = { key, resolve, reject };
      if (waitingByDb.has(db)) return void waitingByDb.get(db).push(ask);
      waitingByDb.set(db, [ask]);
      setImmediate(drain, db, waitingByDb.get(db));
    });
}
