import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import { ancestorAt, tileKey, WORLD_MAX_ZOOM } from '../../../../../domain/geo/tiles.js';
import { deviceTiles } from '../../../map/tileCache.js';
import { readWorldMap } from '../../../services/worldMap';

const POLYGON = 3;
const GREEN = /^(park|garden|forest|wood|grass|cemetery)$/;

function shapeOf(layer, { type, properties: { kind } }) {
  if (layer === 'roads') return { highway: 'mainRoads', major_road: 'mainRoads', minor_road: 'streets' }[kind];
  if (type !== POLYGON) return layer === 'water' ? 'rivers' : undefined;
  return layer === 'landuse' ? GREEN.test(kind) && 'parks' : layer;
}

async function bestTile(wanted, world) {
  const found = wanted.z > WORLD_MAX_ZOOM && (await deviceTiles.best(wanted));
  if (found) return found;
  const tile = ancestorAt(wanted, Math.min(wanted.z, WORLD_MAX_ZOOM));
  return { tile, bytes: new Uint8Array((await world.getZxy(tile.z, tile.x, tile.y)).data) };
}

function townsIn({ places }, { z, size, left, top }) {
  return Array.from({ length: places?.length ?? 0 }, (_, i) => places.feature(i))
    .filter(({ properties: { name, min_zoom: minZoom = 0 } }) => name && minZoom <= z)
    .map((town) => {
      const [[{ x, y }]] = town.loadGeometry();
      const { name, population_rank: rank = 0 } = town.properties;
      return { name, rank, x: left + (x * size) / town.extent, y: top + (y * size) / town.extent };
    });
}

function addShapes(shapes, layers, { size, left, top }) {
  for (const name of ['earth', 'landuse', 'water', 'roads']) {
    for (let i = 0; i < (layers[name]?.length ?? 0); i += 1) {
      const feature = layers[name].feature(i);
      const shape = shapeOf(name, feature);
      if (!shape) continue;
      const scale = size / feature.extent;
      const place = ({ x, y }) => `${(left + x * scale).toFixed(1)} ${(top + y * scale).toFixed(1)}`;
      shapes[shape] =
        (shapes[shape] ?? '') +
        feature
          .loadGeometry()
          .map((line) => `M${line.map(place).join('L')}`)
          .join('');
    }
  }
}

/** SVG path data for the land, parks, water and roads in a frame, and its `towns`, from the best tiles at hand. */
export async function loadMapShapes({ z, tileSize, left, top, width, height }) {
  const getBytes = async (offset, length) => ({ data: (await readWorldMap(offset, length)).slice().buffer });
  const world = new PMTiles({ getKey: () => 'world', getBytes });
  const [shapes, drawn, count] = [{ towns: [] }, new Set(), 2 ** z];
  for (let column = Math.floor(left / tileSize); column * tileSize < left + width; column += 1) {
    for (let y = Math.max(0, Math.floor(top / tileSize)); y < count && y * tileSize < top + height; y += 1) {
      const lap = Math.floor(column / count);
      const { tile, bytes } = await bestTile({ z, x: column - lap * count, y }, world);
      if (drawn.has(`${lap} ${tileKey(tile)}`)) continue;
      drawn.add(`${lap} ${tileKey(tile)}`);
      const size = tileSize * 2 ** (z - tile.z);
      const placement = { z, size, left: tile.x * size + lap * count * tileSize - left, top: tile.y * size - top };
      const { layers } = new VectorTile(new PbfReader(bytes));
      addShapes(shapes, layers, placement);
      shapes.towns.push(...townsIn(layers, placement));
    }
  }
  return shapes;
}
