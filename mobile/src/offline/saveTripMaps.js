import { hasStreetMap, tilesToKeep } from '../../../domain/geo/offlineTiles.js';
import { tileVersion } from '../../../domain/geo/tiles.js';
import { linkIsFree } from '../api/linkTurns';

// A browser opens six connections to a server, and the rest are left for the user.
const AT_ONCE = 3;
// Keeps a long trip's download well inside the server's rate limit.
const PAUSE_MS = 100;

const pause = () => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

function streetsOf(points, boxes) {
  const covered = points.filter((point) => hasStreetMap(point, boxes)).length;
  if (covered === 0) return 'noStreets';
  return covered === points.length ? 'allStreets' : 'someStreets';
}

/**
 * Saves the map around each trip's `points`, in the order given. `report(tripId, { state, percent })` hears
 * `saving`, `savingWorld`, `waiting` (for a connection), `full`, or once ready `allStreets`, `someStreets` or `noStreets`.
 */
export async function saveTripMaps({ trips, cache, saveWorldMap, report, signal }) {
  const [coverage, savedTiles] = await Promise.all([cache.coverage(), cache.savedTiles()]);
  if (!coverage) return trips.forEach(({ id }) => report(id, { state: 'waiting' }));

  const plans = trips.map((trip) => ({ ...trip, tiles: tilesToKeep(trip.points, coverage.boxes) }));
  savedTiles.reserve(plans.flatMap(({ tiles }) => tiles));
  const isOutdated = (tile) => savedTiles.versionOf(tile) !== tileVersion(coverage, tile);
  const saveWorld = (onProgress) =>
    saveWorldMap(onProgress).then(
      () => true,
      () => false,
    );
  if (plans.length === 0) await saveWorld(() => {});

  /** Gives what stopped it, if anything did. */
  async function download({ id, tiles }) {
    const missing = tiles.filter(isOutdated);
    for (let i = 0; i < missing.length && !signal.aborted; i += AT_ONCE) {
      report(id, { state: 'saving', percent: Math.floor(100 * (1 - (missing.length - i) / tiles.length)) });
      await linkIsFree();
      const save = async (tile) => savedTiles.put(tile, tileVersion(coverage, tile), await cache.fetchTile(tile));
      const [saved] = await Promise.all([
        Promise.all(missing.slice(i, i + AT_ONCE).map(save)).catch(() => null),
        pause(),
      ]);
      if (!saved) return 'waiting';
      if (saved.includes(false)) return 'full';
    }
    return undefined;
  }

  let hasWorld;
  for (const plan of plans) {
    const obstacle = coverage.isLive ? await download(plan) : undefined;
    if (signal.aborted) return;
    // The world map is far larger than a trip's streets and matters less, so the nearest trip goes before it.
    hasWorld ??= await saveWorld((share) =>
      report(plan.id, { state: 'savingWorld', percent: Math.floor(100 * share) }),
    );
    if (signal.aborted) return;
    // A tile from before the server's last import still shows the way.
    const isReady = hasWorld && plan.tiles.every((tile) => savedTiles.versionOf(tile));
    report(plan.id, { state: isReady ? streetsOf(plan.points, coverage.boxes) : (obstacle ?? 'waiting') });
  }
}
