/**
 * Lets callers share a query. While one is on its way, the keys that others ask for are gathered into the next, so a
 * busy server makes fewer round trips and an idle one waits for nothing. Nobody is given rows that were read before
 * they asked. `loadMany(db, keys)` gives rows that each have their `key`; the result is `(db, key) => row`.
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
      drain(db, waitingByDb.get(db));
    });
}
