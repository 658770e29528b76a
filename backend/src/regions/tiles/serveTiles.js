import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { ancestorAt, mayDrawOn, tileKey, tileVersion, WORLD_MAX_ZOOM } from '../../../../domain/geo/tiles.js';
import { perServer } from '../../runtime.js';
import { COAST_FILE, currentRegions, WORLD_FILE } from '../catalog.js';
import { PLACES_MIN_ZOOM } from './streets/schema.js';
import { openArchive } from './archiveReader.js';
import { isPlausible, isSea } from './shore.js';
import { decodeTile, EARTH, encodeTile, layersOf, shownAt, slicer, tileAsGeoJson } from './vectorTile.js';

const CACHE_BYTES = 12 * 1024 * 1024;
const ARCHIVES_KEPT = 16;
const pack = promisify(gzip);

const caches = perServer(() => ({
  archives: new LRUCache({ max: ARCHIVES_KEPT, memoMethod: (_key, _stale, { context }) => openArchive(context) }),
  tiles: new LRUCache({ maxSize: CACHE_BYTES, sizeCalculation: (bytes) => bytes.length + 200 }),
  coastBytes: statSync(COAST_FILE).size,
}));

const archiveAt = (server, file, version) => caches(server).archives.memo(`${file} ${version}`, { context: file });

/** An archive's `bytes` for a tile. Where it stops short of that zoom, they are cut from its tile at zoom `detail`. */
async function readTile(archive, tile) {
  const { maxZoom } = await archive.getHeader();
  const stored = ancestorAt(tile, Math.min(tile.z, maxZoom));
  const found = await archive.getZxy(stored.z, stored.x, stored.y);
  if (!found) return undefined;
  const bytes = new Uint8Array(found.data);
  if (stored.z === tile.z) return { bytes, detail: tile.z };
  return { bytes: encodeTile(slicer(tileAsGeoJson(bytes, stored))(tile)), detail: stored.z };
}

/** The most detailed tiles that the regions have here. */
async function regionTiles(server, regions, tile) {
  const reads = regions
    .filter(({ box }) => mayDrawOn(box, tile))
    .map(({ name, folder, version }) =>
      readTile(archiveAt(server, path.join(folder, 'tiles.pmtiles'), version), tile).catch((error) => {
        // A missing file means that the region was removed or replaced after it was listed.
        if (error.code !== 'ENOENT') server.log.error({ region: name, problem: error.message }, 'a tile is damaged');
      }),
    );
  const found = (await Promise.all(reads)).filter(Boolean);
  const finest = Math.max(...found.map(({ detail }) => detail));
  return found.filter(({ detail }) => detail === finest).map(({ bytes }) => bytes);
}

/** The regions' features on the world's. Where both have a sea or town names, the regions' are better. */
function layOver(world, streets, z) {
  const worldSeas = world.filter(isSea);
  const exactSea = streets.find((feature) => isSea(feature) && isPlausible(feature, worldSeas, z));
  const regionNamesTowns = streets.some((feature) => !isSea(feature)) && z >= PLACES_MIN_ZOOM;
  return [
    EARTH,
    ...(exactSea ? [exactSea] : worldSeas),
    ...world.filter((feature) => !isSea(feature) && !(regionNamesTowns && feature.tags.layer === 'places')),
    ...streets.filter((feature) => !isSea(feature)),
  ];
}

async function drawTile(server, regions, tile) {
  if (tile.z <= WORLD_MAX_ZOOM) return (await readTile(archiveAt(server, WORLD_FILE), tile)).bytes;

  const streets = await regionTiles(server, regions, tile);
  // Only a ready-made archive has land of its own, and it is complete wherever it has a tile.
  const complete = streets.find((bytes) => layersOf(bytes).earth);
  if (complete) return complete;

  const coast = await readTile(archiveAt(server, COAST_FILE), tile);
  return encodeTile(
    layOver(coast ? decodeTile(coast.bytes).filter(shownAt(tile.z)) : [], streets.flatMap(decodeTile), tile.z),
  );
}

const stampOf = (...facts) => parseInt(hash('sha1', JSON.stringify(facts)).slice(0, 8), 16);

const coverages = new WeakMap();

function coverageOf(server, regions) {
  if (!coverages.has(regions)) {
    const worldStamp = stampOf(caches(server).coastBytes);
    const stamps = regions.map(({ name, version }) => stampOf(name, version));
    const version = stampOf(worldStamp, stamps).toString(16);
    coverages.set(regions, { version, boxes: regions.map(({ box }) => box), stamps, worldStamp });
  }
  return coverages.get(regions);
}

/** Where there are streets, a `version` that changes whenever any tile may have, and what `tileVersion` needs. */
export const tileCoverage = async (server) => coverageOf(server, await currentRegions(server));

/** A gzipped vector tile of anywhere on Earth. */
export async function packedTile(server, tile) {
  const regions = await currentRegions(server);
  const key = `${tileVersion(coverageOf(server, regions), tile)} ${tileKey(tile)}`;
  const { tiles } = caches(server);
  const packed = tiles.get(key) ?? (await pack(await drawTile(server, regions, tile)));
  tiles.set(key, packed);
  return packed;
}
