import { WORLD_VERSION } from '../../generated/worldVersion.js';
import { fetchWorldMap } from '../api/tiles';
import { loadMapPage } from '../map/loadMapPage';
import { mapStore } from './mapStore';

const PREFIX = 'world.';
const NAME = PREFIX + WORLD_VERSION;
let kept;
let keeping;

// With storage turned off, the map still works from the server.
const readKept = () => (kept ??= mapStore.read(NAME).catch(() => undefined));

async function download() {
  await loadMapPage();
  if (await readKept()) return;
  const bytes = await fetchWorldMap();
  await mapStore.write(NAME, bytes);
  kept = Promise.resolve(bytes);
  for (const name of await mapStore.list()) if (name.startsWith(PREFIX) && name !== NAME) await mapStore.remove(name);
}

/** A browser has no bundle to ship the world map in, so it downloads it once, along with the page that draws it. */
export const keepWorldMap = () => (keeping ??= download().finally(() => (keeping = undefined)));

export async function readWorldMap(offset, length) {
  return (await readKept())?.subarray(offset, offset + length) ?? fetchWorldMap({ offset, length });
}
