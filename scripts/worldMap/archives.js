import { writeArchive } from '../../backend/src/regions/tiles/archiveWriter.js';
import {
  EARTH,
  encodeTile,
  EXTENT,
  POINT,
  POLYGON,
  shownAt,
  slicer,
} from '../../backend/src/regions/tiles/vectorTile.js';
import { childrenOf, WORLD_MAX_ZOOM } from '../../domain/geo/tiles.js';
import { worldFeatures } from './sources.js';

// The server's copy is stored on a finer grid (5 m), so that it can be cut down to street zoom.
const FINER = 16;
// The app's copy leaves out small towns, which would not fit.
const BUNDLED_TOWNS_ZOOM = 8;

const WORLD = {
  box: { south: -85, north: 85, west: -180, east: 180 },
  maxZoom: WORLD_MAX_ZOOM,
  metadata: { attribution: '© OpenStreetMap contributors, GeoNames, Natural Earth' },
};

const coarsePoint = ([x, y]) => [Math.round(x / FINER), Math.round(y / FINER)];
const isNewPoint = ([x, y], i, points) => i === 0 || x !== points[i - 1][0] || y !== points[i - 1][1];

function coarsen({ type, geometry, tags }) {
  if (type === POINT) return { type, tags, geometry: geometry.map(coarsePoint) };
  const parts = geometry.map((part) => part.map(coarsePoint).filter(isNewPoint));
  return { type, tags, geometry: parts.filter((part) => part.length >= (type === POLYGON ? 4 : 2)) };
}

export async function writeWorldArchives({ worldFile, coastFile }) {
  const featuresOf = slicer(worldFeatures(), {
    maxZoom: WORLD_MAX_ZOOM,
    extent: EXTENT * FINER,
    buffer: 64 * FINER,
    tolerance: 8 * FINER,
  });

  await writeArchive(coastFile, { ...WORLD, minZoom: WORLD_MAX_ZOOM }, (addToCoast) =>
    writeArchive(worldFile, { ...WORLD, minZoom: 0 }, (addToWorld) => {
      (function visit(tile) {
        const features = featuresOf(tile);
        const isLast = tile.z === WORLD_MAX_ZOOM;
        const shown = features.filter(shownAt(isLast ? BUNDLED_TOWNS_ZOOM : tile.z)).map(coarsen);
        addToWorld(tile, encodeTile([EARTH, ...shown.filter(({ geometry }) => geometry.length > 0)]));
        if (!isLast) childrenOf(tile).forEach(visit);
        else if (features.length > 0) addToCoast(tile, encodeTile(features, EXTENT * FINER));
      })({ z: 0, x: 0, y: 0 });
    }),
  );
}
