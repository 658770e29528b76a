import { WORLD_VERSION } from '../../generated/worldVersion.js';
import { linkIsFree, userWaitsFor } from '../api/linkTurns';
import { fetchWorldPart } from '../api/tiles';
import { downloadInParts } from '../map/downloadInParts';
import { mapStore } from './mapStore';

const PREFIX = 'world.';
const NAME = PREFIX + WORLD_VERSION;
let saved;
let saving;
let reportProgress;
const downloadWorld = downloadInParts(fetchWorldPart);

/** On the web the page is a chunk of its own, which keeps Leaflet out of the first load. */
export const loadMapPage = async () => (await import('../../generated/mapPage.js')).MAP_PAGE;

// With storage turned off, the map still works from the server.
const readSaved = () => (saved ??= mapStore.read(NAME).catch(() => undefined));

async function download() {
  await linkIsFree();
  await loadMapPage();
  if (await readSaved()) return;
  const bytes = await downloadWorld((share) => reportProgress(share));
  await mapStore.write(NAME, bytes);
  saved = Promise.resolve(bytes);
  for (const name of await mapStore.list()) if (name.startsWith(PREFIX) && name !== NAME) await mapStore.remove(name);
}

/** A browser has no bundle to ship the world map in, so it downloads it once, along with the page that draws it. */
export function saveWorldMap(onProgress) {
  reportProgress = onProgress;
  return (saving ??= download().finally(() => (saving = undefined)));
}

export async function readWorldMap(offset, length) {
  const world = await readSaved();
  return world ? world.subarray(offset, offset + length) : (await userWaitsFor(fetchWorldPart(offset, length))).bytes;
}
