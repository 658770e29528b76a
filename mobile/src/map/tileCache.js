import { ancestorAt, tileVersion, WORLD_MAX_ZOOM } from '../../../domain/geo/tiles.js';
import { userWaitsFor } from '../api/linkTurns';
import { fetchCoverage, fetchTile } from '../api/tiles';
import { mapStore } from '../services/mapStore';
import { openTileStorage } from './tileStorage';

const MAX_BYTES = 150_000_000;
const COVERAGE_FRESH_MS = 30_000;
// After a failure the server is left alone for a moment, so that panning with no signal does not wait on each tile.
const QUIET_MS = 5_000;
const COVERAGE_NAME = 'coverage';

const NO_STORE = {
  list: async () => [],
  write: () => Promise.reject(new Error('This device has no storage for maps.')),
};

/** Tiles from the device when they are current or the server is out of reach, and otherwise from the server. */
export function createTileCache({ store, fetchCoverage, fetchTile, maxBytes = MAX_BYTES }) {
  let opening;
  let check = { until: 0 };
  const savedTiles = () =>
    (opening ??= openTileStorage(store, maxBytes).catch(() => openTileStorage(NO_STORE, maxBytes)));

  function goQuiet() {
    check = { until: Date.now() + QUIET_MS, coverage: Promise.resolve(undefined) };
  }

  /** The server's coverage, or undefined while it cannot be reached. */
  function liveCoverage() {
    if (Date.now() >= check.until)
      check = { until: Date.now() + COVERAGE_FRESH_MS, coverage: fetchCoverage().catch(goQuiet) };
    return check.coverage;
  }

  async function lastCoverage() {
    try {
      return JSON.parse(new TextDecoder().decode(await store.read(COVERAGE_NAME)));
    } catch {
      return undefined;
    }
  }

  return {
    /** `{ tile, bytes }` of the wanted tile, or of the closest wider one on the device, or undefined. */
    async best(wanted) {
      const [tiles, coverage] = await Promise.all([savedTiles(), liveCoverage()]);
      if (coverage) {
        const version = tileVersion(coverage, wanted);
        const saved = tiles.versionOf(wanted) === version && (await tiles.read(wanted));
        const bytes = saved || (await userWaitsFor(fetchTile(wanted)).catch(goQuiet));
        if (bytes && !saved) tiles.put(wanted, version, bytes);
        if (bytes) return { tile: wanted, bytes };
      }
      for (let z = wanted.z; z > WORLD_MAX_ZOOM; z--) {
        const tile = ancestorAt(wanted, z);
        const bytes = await tiles.read(tile);
        if (bytes) return { tile, bytes };
      }
      return undefined;
    },

    /** Where there are streets: as the server says now (`isLive`), or else as it last said. */
    async coverage() {
      const live = await liveCoverage();
      if (!live) return lastCoverage();
      // With no storage there are no tiles to account for later either.
      await store.write(COVERAGE_NAME, new TextEncoder().encode(JSON.stringify(live))).catch(console.warn);
      return { ...live, isLive: true };
    },

    /** Asks the server afresh, and gives whether its tiles differ from those that were being drawn. */
    async hasChanged() {
      const before = await check.coverage;
      check = { until: 0 };
      const now = await liveCoverage();
      return Boolean(before) && before.version !== now?.version;
    },

    savedTiles,
    fetchTile,
  };
}

export const deviceTiles = createTileCache({ store: mapStore, fetchCoverage, fetchTile });
