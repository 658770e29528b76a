// Each version of a region is a folder of read-only files, `DATA_DIR/regions/NAME@VERSION`. It is built under a
// hidden name and renamed into place, so a server sees all of a version or none of it.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { perServer } from '../runtime.js';

export const REGION_FILES = {
  about: 'region.json',
  tiles: 'tiles.pmtiles',
  search: 'search.sqlite',
  listings: 'listings.json',
  roads: 'roads',
};

const VERSION_FOLDER = /^([^.@]+)@(\d+)$/;

export const regionsFolder = (server) => path.join(server.settings.dataDir, 'regions');

function unlessMissing(read, otherwise) {
  try {
    return read();
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    return otherwise;
  }
}

/** Every version on disk, oldest first. */
export function listVersions(server) {
  const root = regionsFolder(server);
  return unlessMissing(() => readdirSync(root), [])
    .map((entry) => VERSION_FOLDER.exec(entry))
    .filter(Boolean)
    .map(([entry, name, version]) => ({ name, version, folder: path.join(root, entry) }))
    .sort((a, b) => a.version - b.version);
}

const describe = (version) =>
  unlessMissing(() => [{ ...JSON.parse(readFileSync(path.join(version.folder, REGION_FILES.about))), ...version }], []);

const lastSeen = perServer(() => ({ listing: '', regions: [] }));

/**
 * The regions in service, newest data first: `{ name, version, folder, box, dataDate, hasSearch, hasRoads, counts }`.
 * The same array is returned until something changes.
 */
export async function currentRegions(server) {
  const seen = lastSeen(server);
  const latest = [...new Map(listVersions(server).map((version) => [version.name, version])).values()];
  const listing = latest.map(({ folder }) => folder).join();
  if (listing !== seen.listing) {
    seen.regions = latest.flatMap(describe).sort((a, b) => (b.dataDate ?? '').localeCompare(a.dataDate ?? ''));
    seen.listing = listing;
  }
  return seen.regions;
}
