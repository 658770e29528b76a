import { tileKey } from '../../../domain/geo/tiles.js';

// A tile's name holds all that is known about it, so that listing the store is enough to rebuild the index.
const NAME = /^tile\.([\d-]+)\.(\w+)\.(\d+)\.(\d+)$/;
const nameOf = ({ key, version, size, savedAt }) => `tile.${key}.${version}.${size}.${savedAt}`;
// Even an empty tile takes a block on disk.
const LEAST_BYTES = 4096;
const roomFor = (size) => Math.max(size, LEAST_BYTES);

/** Tiles in a store, under a size cap. The oldest go first, and reserved ones never. */
export async function openTileStorage(store, maxBytes) {
  const entries = new Map();
  let reserved = new Set();
  let usedBytes = 0;

  function add(entry) {
    entries.set(entry.key, entry);
    usedBytes += roomFor(entry.size);
  }

  async function remove(key) {
    const entry = entries.get(key);
    if (!entry) return;
    entries.delete(key);
    usedBytes -= roomFor(entry.size);
    await store.remove(nameOf(entry));
  }

  async function put(tile, version, bytes) {
    const entry = { key: tileKey(tile), version, size: bytes.length, savedAt: Date.now() };
    const old = entries.get(entry.key);
    const fits = () => usedBytes - (old ? roomFor(old.size) : 0) + roomFor(entry.size) <= maxBytes;
    for (const key of entries.keys()) {
      if (fits()) break;
      if (key !== entry.key && !reserved.has(key)) await remove(key);
    }
    if (!fits()) return false;
    await remove(entry.key);
    await store.write(nameOf(entry), bytes);
    add(entry);
    return true;
  }

  const stored = (await store.list())
    .map((name) => NAME.exec(name))
    .filter(Boolean)
    .map(([, key, version, size, savedAt]) => ({ key, version, size: Number(size), savedAt: Number(savedAt) }));
  for (const entry of stored.sort((a, b) => a.savedAt - b.savedAt)) {
    await remove(entry.key);
    add(entry);
  }

  let lastPut = Promise.resolve();
  return {
    versionOf: (tile) => entries.get(tileKey(tile))?.version,
    reserve(tiles) {
      reserved = new Set(tiles.map(tileKey));
    },
    async read(tile) {
      const entry = entries.get(tileKey(tile));
      const bytes = entry && (await store.read(nameOf(entry)));
      if (bytes?.length === entry?.size) return bytes;
      // Lost, or cut short when the app was killed.
      if (entries.get(entry.key) === entry) await remove(entry.key);
      return undefined;
    },
    /** Gives whether the tile was saved: not when the cap is reached or the device is full. One runs at a time. */
    put(tile, version, bytes) {
      lastPut = lastPut.then(() => put(tile, version, bytes)).catch(() => false);
      return lastPut;
    },
  };
}
