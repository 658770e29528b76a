import { upgradeSnapshot } from './upgrade.js';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function parseOrNull(json) {
  try {
    return JSON.parse(json);
  } catch {
    // One damaged entry must not keep the app, or the other entries, from opening.
    return null;
  }
}

const inQueueOrder = (a, b) => a.sequence - b.sequence || a.key.localeCompare(b.key);

export const storagePrefix = (userId) => `account:${userId}:`;

/**
 * An account's trips, queue and notices in AsyncStorage. Each has its own key, since Android
 * limits a value to about 2 MB, a write should cost only what changed, and browser tabs share the storage.
 */
export function openAccountStorage(storage, userId) {
  const prefix = storagePrefix(userId);
  const put = (name, value) => storage.setItem(prefix + name, JSON.stringify(value));
  const drop = (name) => storage.removeItem(prefix + name);
  const keysOf = async (kind) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix + kind));

  // A copy of what the server has can be fetched again, so failing to save or read one stops nothing.
  const putCopy = (name, value) => put(name, value).catch(() => drop(name).catch(() => null));
  const readCopies = async (kind) =>
    (await Promise.all((await keysOf(kind)).map((key) => storage.getItem(key).then(parseOrNull, () => null)))).filter(
      Boolean,
    );

  const readOriginals = async (kind) =>
    (await storage.multiGet(await keysOf(kind))).map(([, json]) => parseOrNull(json)).filter(Boolean);

  // Android writes a value over its limit, and then refuses to read it.
  const sizeOf = (key) =>
    storage.getItem(key).then(
      (json) => json?.length ?? 0,
      () => Number.MAX_SAFE_INTEGER,
    );

  /** An edit exists nowhere else, so on a full phone the copies make way for it, largest first. */
  async function putOriginal(name, value) {
    try {
      return await put(name, value);
    } catch (cause) {
      const copies = await Promise.all((await keysOf('cache:')).map(async (key) => ({ key, size: await sizeOf(key) })));
      const [largest] = copies.sort((a, b) => b.size - a.size);
      if (!largest) throw Object.assign(new Error('Storage is full.', { cause }), { code: 'storage_full' });
      await storage.removeItem(largest.key);
      return putOriginal(name, value);
    }
  }

  return {
    async loadCopies() {
      const [[cards = null], snapshots] = await Promise.all([readCopies('cache:cards'), readCopies('cache:trip:')]);
      return {
        cards,
        snapshots: Object.fromEntries(snapshots.map((snapshot) => [snapshot.trip.id, upgradeSnapshot(snapshot)])),
      };
    },
    async loadQueue() {
      const [ops, notices] = await Promise.all([readOriginals('op:'), readOriginals('notice:')]);
      return { ops: ops.sort(inQueueOrder), notices };
    },
    loadClockOffset: async () => (await readCopies('clock'))[0] ?? 0,
    saveClockOffset: (offsetMs) => putCopy('clock', offsetMs),
    saveCards: (cards) => putCopy('cache:cards', cards),
    saveSnapshot: (snapshot) => putCopy(`cache:trip:${snapshot.trip.id}`, snapshot),
    /** The trip, and whatever else the app has cached under its id. */
    dropTrip: async (tripId) =>
      storage.multiRemove(
        (await keysOf('cache:')).filter((key) => key.slice(prefix.length).match(UUIDS)?.includes(tripId)),
      ),
    saveOp: (op) => putOriginal(`op:${op.key}`, op),
    dropOp: (op) => drop(`op:${op.key}`),
    saveNotice: (notice) => putOriginal(`notice:${notice.id}`, notice),
    dropNotice: (id) => drop(`notice:${id}`),
  };
}
