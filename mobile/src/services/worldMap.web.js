import { WORLD_VERSION } from '../../generated/worldVersion.js';
import { fetchWorldMap } from '../api/tiles';
import { mapStore } from './mapStore';

const PREFIX = 'world.';
const NAME = PREFIX + WORLD_VERSION;
let saved;
let saving;

/** On the web the page is a chunk of its own, which keeps Leaflet out of the first load. */
export const loadMapPage = async () => (await import('../../generated/mapPage.js')).MAP_PAGE;

// With storage turned off, the map still works from the server.
const readSaved = () => (saved ??= mapStore.read(NAME).catch(() => undefined));

async function download() {
  await loadMapPage();
  if (await readSaved()) return;
  const bytes = await fetchWorldMap();
  await mapStore.write(NAME, bytes);
  saved = Promise.resolve(bytes);
  for (const name of await mapStore.list()) if (name.startsWith(PREFIX) && name !== NAME) await mapStore.remove(name);
}

/** A browser has no bundle to ship the world map in, so it downloads it once, along with the page that draws it. */
export const saveWorldMap = () => (saving ??= download().finally(() => (saving = undefined)));

export async function readWorldMap(offset, length) {
  return (await readSaved())?.subarray(offset, offset + length) ?? fetchWorldMap({ offset, length });
}
