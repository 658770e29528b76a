// Each version of a region is a folder of read-only files, `DATA_DIR/regions/NAME@VERSION`. It is built under a
// hidden name and renamed into place, so a server sees all of a version or none of it.
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { perServer } from '../runtime.js';
import { DIST_DIR } from '../config/paths.js';
import { checkSearch, checkTiles, readAbout } from './damage.js';

/** The world at wide zooms: the same file that the app bundles. */
export const WORLD_FILE = path.join(DIST_DIR, 'world.pmtiles');
/** The whole coast and every town, at one zoom on a fine grid. */
export const COAST_FILE = path.join(DIST_DIR, 'coast.pmtiles');

export const REGION_FILES = {
  about: 'region.json',
  tiles: 'tiles.pmtiles',
  search: 'search.sqlite',
  listings: 'listings.json',
  roads: 'roads',
  // Kept for joining to other regions: the region's roads, and the main roads of the extract that it was cut from.
  ownRoads: 'roads.osm.pbf',
  mainRoads: 'main-roads.osm.pbf',
};

const VERSION_FOLDER = /^([^.@]+)@(\d+)$/;

export const regionsFolder = (server) => path.join(server.settings.dataDir, 'regions');

export function unlessMissing(read, otherwise) {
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

/** The version with what its region.json says, or with the name of its `damagedFile`. */
function describe(version) {
  let fileName;
  const fileFor = (kind) => path.join(version.folder, (fileName = REGION_FILES[kind]));
  try {
    const about = readAbout(fileFor('about'));
    checkTiles(fileFor('tiles'));
    if (about.hasSearch) checkSearch(fileFor('search'));
    return { ...about, ...version };
  } catch {
    return { ...version, damagedFile: fileName };
  }
}

/** Changes when a file that `describe` reads does, so that damage is noticed by a running server too. */
function stampOf({ folder }) {
  const files = [REGION_FILES.about, REGION_FILES.tiles, REGION_FILES.search];
  const stats = files.map((file) => statSync(`${folder}/${file}`, { throwIfNoEntry: false }));
  return `${folder} ${stats.map((one) => one && `${one.size} ${one.mtimeMs}`)}`;
}

const lastSeen = perServer(() => ({ fingerprint: '', byStamp: new Map(), regions: [], damaged: [] }));

function lookAtDisk(server) {
  const seen = lastSeen(server);
  const latest = [...new Map(listVersions(server).map((version) => [version.name, version])).values()];
  const stamps = latest.map(stampOf);
  const fingerprint = stamps.join();
  if (fingerprint === seen.fingerprint) return seen;

  const all = latest.map((version, i) => seen.byStamp.get(stamps[i]) ?? describe(version));
  // A version that was replaced while it was being read is gone, not damaged.
  const damaged = all.filter(({ damagedFile, folder }) => damagedFile && existsSync(folder));
  for (const { name, damagedFile } of damaged.filter((region) => !seen.damaged.includes(region)))
    server.log.error({ region: name, file: damagedFile }, 'a damaged region is skipped; add it again or remove it');
  const regions = all
    .filter(({ damagedFile }) => !damagedFile)
    .sort((a, b) => (b.dataDate ?? '').localeCompare(a.dataDate ?? ''));
  return Object.assign(seen, {
    fingerprint,
    byStamp: new Map(all.map((one, i) => [stamps[i], one])),
    regions,
    damaged,
  });
}

/**
 * The regions in service, newest data first: `{ name, version, folder, box, dataDate, hasSearch, hasRoads, counts }`.
 * The same array is returned until something changes.
 */
export const currentRegions = async (server) => lookAtDisk(server).regions;

/** The regions that are left out of service, each with its `name` and `damagedFile`. */
export const damagedRegions = (server) => lookAtDisk(server).damaged;
