import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { tileKey } from '../tiles.js';

const POLYGON = 3;
const GREEN = /^(park|garden|forest|wood|grass|cemetery)$/;
// A line this near the frame can still reach into it with its width.
const BLEED = 2;

function shapeOf(layer, { type, properties: { kind } }) {
  if (layer === 'roads') return { highway: 'mainRoads', major_road: 'mainRoads', minor_road: 'streets' }[kind];
  if (type !== POLYGON) return layer === 'water' ? 'rivers' : undefined;
  return layer === 'landuse' ? GREEN.test(kind) && 'parks' : layer;
}

function townsIn({ places }, { size, left, top }) {
  return Array.from({ length: places?.length ?? 0 }, (_, i) => places.feature(i))
    .filter(({ properties }) => properties.name)
    .map((town) => {
      const [[{ x, y }]] = town.loadGeometry();
      const { name, population_rank: rank = 0, min_zoom: minZoom = 0 } = town.properties;
      return { name, rank, minZoom, x: left + (x * size) / town.extent, y: top + (y * size) / town.extent };
    });
}

/** A line's path data, without the points that are less than a pixel from the one before. */
function pathOf(line, scale, { left, top }) {
  let last;
  let path = '';
  for (const [i, point] of line.entries()) {
    const isTooNear = last && (Math.abs(point.x - last.x) + Math.abs(point.y - last.y)) * scale < 1;
    if (isTooNear && i < line.length - 1) continue;
    path += `${last ? 'L' : 'M'}${Math.round((left + point.x * scale) * 10) / 10} ${Math.round((top + point.y * scale) * 10) / 10}`;
    last = point;
  }
  return path;
}

function addShapes(ground, layers, { width, height }, placement) {
  const { size, left, top } = placement;
  for (const name of ['earth', 'landuse', 'water', 'roads']) {
    for (let i = 0; i < (layers[name]?.length ?? 0); i += 1) {
      const feature = layers[name].feature(i);
      const shape = shapeOf(name, feature);
      if (!shape) continue;
      const scale = size / feature.extent;
      const [west, north, east, south] = feature.bbox().map((edge) => edge * scale);
      if (Math.max(left + west - width, top + north - height, -left - east, -top - south) > BLEED) continue;
      ground[shape] ??= '';
      for (const line of feature.loadGeometry()) ground[shape] += pathOf(line, scale, placement);
    }
  }
}

/** The tiles under a frame. `lap` says which copy of the world each is on. */
function* tilesUnder({ z, tileSize, left, top, width, height }) {
  const count = 2 ** z;
  for (let column = Math.floor(left / tileSize); column * tileSize < left + width; column += 1) {
    const lap = Math.floor(column / count);
    for (let y = Math.max(0, Math.floor(top / tileSize)); y < count && y * tileSize < top + height; y += 1)
      yield { lap, wanted: { z, x: column - lap * count, y } };
  }
}

/**
 * SVG path data for the land, parks, water and roads in a frame, and its `towns`. `readTile(tile)` gives
 * `{ tile, bytes }` of that tile or of a wider one that holds it.
 */
export async function loadGround(frame, readTile) {
  const { z, tileSize, left, top } = frame;
  const ground = { towns: [] };
  const drawn = new Set();
  // One at a time, so that other work gets the thread between tiles.
  for (const { lap, wanted } of tilesUnder(frame)) {
    const { tile, bytes } = await readTile(wanted);
    if (drawn.has(`${lap} ${tileKey(tile)}`)) continue;
    drawn.add(`${lap} ${tileKey(tile)}`);
    const size = tileSize * 2 ** (z - tile.z);
    const placement = { size, left: tile.x * size + lap * 2 ** z * tileSize - left, top: tile.y * size - top };
    const { layers } = new VectorTile(new PbfReader(bytes));
    addShapes(ground, layers, frame, placement);
    ground.towns.push(...townsIn(layers, placement));
  }
  return ground;
}
