import { childrenOf, STREET_MAX_ZOOM, tileKey, tilesInBox, WORLD_MAX_ZOOM } from '../../../../../domain/geo/tiles.js';
import { writeArchive } from '../archiveWriter.js';
import { joinLines } from '../rings.js';
import { NO_SEA, seaOf, seaWithin } from '../shore.js';
import { encodeTile, LINE, shownAt, slicer } from '../vectorTile.js';
import { readShapes } from './readShapes.js';
import { COASTLINE } from './schema.js';
import { boxOf, toGeoJson } from './shapes.js';

const MIN_ZOOM = WORLD_MAX_ZOOM + 1;
// Each band is cut one top tile at a time, from only the shapes that it shows, so that memory stays flat.
const BANDS = [
  { top: MIN_ZOOM, bottom: 11 },
  { top: 12, bottom: STREET_MAX_ZOOM },
];
const READING_SHARE = 0.4;
const WHOLE_WORLD = { south: -85, north: 85, west: -180, east: 180 };
const METADATA = {
  attribution: '© OpenStreetMap contributors',
  vector_layers: ['water', 'landuse', 'roads', 'buildings', 'places', 'pois'].map((id) => ({ id, fields: {} })),
};

function groupByTopTile({ shapes, pool }, { top, bottom }) {
  const groups = new Map();
  for (const shape of shapes) {
    if (shape.tags.min_zoom > bottom) continue;
    for (const tile of tilesInBox(boxOf(pool.get(shape.parts[0])), top)) {
      const key = tileKey(tile);
      if (!groups.has(key)) groups.set(key, { tile, bottom, shapes: [] });
      groups.get(key).shapes.push(shape);
    }
  }
  return [...groups.values()];
}

// OpenStreetMap splits a street at most junctions, and the pieces are too short to carry its name.
function withJoinedLines(features) {
  const lines = new Map();
  for (const { geometry, tags } of features.filter(({ type }) => type === LINE)) {
    const key = JSON.stringify(tags);
    if (!lines.has(key)) lines.set(key, { tags, parts: [] });
    lines.get(key).parts.push(...geometry);
  }
  return [
    ...features.filter(({ type }) => type !== LINE),
    ...[...lines.values()].map(({ tags, parts }) => ({ type: LINE, tags, geometry: joinLines(parts) })),
  ];
}

const hasLength = (line) => line.some(([x, y]) => x !== line[0][0] || y !== line[0][1]);

function cutGroup({ tile: top, bottom, shapes }, pool, add) {
  const geoJsonWhere = (test) => shapes.filter(({ tags }) => test(tags)).map((shape) => toGeoJson(shape, pool));
  const featuresOf = slicer(geoJsonWhere((tags) => tags !== COASTLINE));
  // Simplifying would drop the shortest pieces, and leave gaps in the coast.
  const coastOf = slicer(
    geoJsonWhere((tags) => tags === COASTLINE),
    { tolerance: 0 },
  );

  (function visit(tile, parentSea) {
    const features = withJoinedLines(featuresOf(tile).filter(shownAt(tile.z)));
    const coast = joinLines(
      coastOf(tile)
        .flatMap(({ geometry }) => geometry)
        .filter(hasLength),
      { oneWay: true },
    );
    const sea = coast.length > 0 ? seaOf(coast) : parentSea && seaWithin(parentSea, tile);
    if (sea && (sea !== NO_SEA || features.length > 0)) features.unshift(sea);
    if (features.length > 0) add(tile, encodeTile(features));
    if (tile.z < bottom) for (const child of childrenOf(tile)) visit(child, sea);
  })(top);
}

function boxAround({ shapes, pool }) {
  const all = { south: 90, north: -90, west: 180, east: -180 };
  for (const shape of shapes) {
    const box = boxOf(pool.get(shape.parts[0]));
    for (const side of ['south', 'west']) all[side] = Math.min(all[side], box[side]);
    for (const side of ['north', 'east']) all[side] = Math.max(all[side], box[side]);
  }
  return shapes.length > 0 ? all : WHOLE_WORLD;
}

export async function cutTiles({ pbfFile, outFile, box, onProgress }) {
  const extract = readShapes({ pbfFile, box, onProgress: (share) => onProgress(share * READING_SHARE) });
  const groups = BANDS.flatMap((band) => groupByTopTile(extract, band));
  const total = groups.reduce((sum, group) => sum + group.shapes.length, 0);
  const about = { minZoom: MIN_ZOOM, maxZoom: STREET_MAX_ZOOM, box: boxAround(extract), metadata: METADATA };

  await writeArchive(outFile, about, (add) => {
    let done = 0;
    for (const group of groups) {
      cutGroup(group, extract.pool, add);
      done += group.shapes.length;
      onProgress(READING_SHARE + ((1 - READING_SHARE) * done) / total);
    }
  });
}
