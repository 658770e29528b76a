/**
 * An account's trips, queue and notices in AsyncStorage. Each has its own key, since Android
 * limits a value to about 2 MB and a write should cost only what changed.
 */
export function openShelf(storage, userId) {
  const prefix = `account:${userId}:`;
  const put = (name, value) => storage.setItem(prefix + name, JSON.stringify(value));
  const drop = (name) => storage.removeItem(prefix + name);

  async function readAll(keys, kind) {
    const entries = await storage.multiGet(keys.filter((key) => key.startsWith(prefix + kind)));
    return entries.map(([, json]) => JSON.parse(json)).filter(Boolean);
  }

  return {
    async load() {
      const keys = await storage.getAllKeys();
      const [[cards = null], snapshots, ops, notices] = await Promise.all(
        ['cache:cards', 'cache:trip:', 'op:', 'notice:'].map((kind) => readAll(keys, kind)),
      );
      return {
        cards,
        snapshots: Object.fromEntries(snapshots.map((snapshot) => [snapshot.trip.id, snapshot])),
        ops: ops.sort((a, b) => a.sequence - b.sequence),
        notices,
      };
    },
    saveCards: (cards) => put('cache:cards', cards),
    saveSnapshot: (snapshot) => put(`cache:trip:${snapshot.trip.id}`, snapshot),
    dropSnapshot: (tripId) => drop(`cache:trip:${tripId}`),
    saveOp: (op) => put(`op:${op.key}`, op),
    dropOp: (op) => drop(`op:${op.key}`),
    saveNotice: (notice) => put(`notice:${notice.id}`, notice),
    dropNotice: (id) => drop(`notice:${id}`),
  };
}
