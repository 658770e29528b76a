import { PMTiles } from 'pmtiles';
import { PmtilesSource } from 'protomaps-leaflet';
import { ancestorAt, WORLD_MAX_ZOOM } from '../../domain/geo/tiles.js';
import { ask, bytesOf } from './host.js';

/** From this zoom on, a map without streets looks as if something were missing. */
export const STREET_ZOOM = 11;
/** A tile with no street detail gets its land again under this name, for the style to mark. */
export const NO_STREETS_LAYER = 'no_streets';

const DETAIL_LAYERS = ['roads', 'buildings', 'landuse'];

async function getBytes(offset, length) {
  const data = await ask({ type: 'world', offset, length });
  if (!data) throw new Error('The world map is not available.');
  return { data: bytesOf(data) };
}

// A reader remembers a failed read, so a fresh one takes over after each.
const openWorld = () => new PMTiles({ getKey: () => 'world', getBytes });
let world = openWorld();

async function worldTile(wanted) {
  const tile = ancestorAt(wanted, Math.min(wanted.z, WORLD_MAX_ZOOM));
  try {
    return { tile, data: (await world.getZxy(tile.z, tile.x, tile.y)).data };
  } catch {
    world = openWorld();
    return undefined;
  }
}

/** The tile itself if the app can get it, or else the closest wider one. */
async function bestTile(wanted) {
  const answer = wanted.z > WORLD_MAX_ZOOM && (await ask({ type: 'tile', tile: wanted }));
  return answer ? { tile: answer.tile, data: bytesOf(answer.data) } : worldTile(wanted);
}

export const canGetTile = async (wanted) => (await bestTile(wanted))?.tile.z === wanted.z;

const parse = ({ tile, data }, size) => new PmtilesSource({ getZxy: async () => ({ data }) }, false).get(tile, size);

/** Moves a wider tile's features so that the part under `wanted` is at the origin, and drops the rest. */
function cropTo(wanted, layers, scale, size) {
  const [left, top] = [(wanted.x % scale) * size, (wanted.y % scale) * size];
  const isInside = ({ bbox }) =>
    bbox.maxX >= left && bbox.minX <= left + size && bbox.maxY >= top && bbox.minY <= top + size;
  for (const [name, features] of layers) {
    const visible = features.filter((feature) => isInside(feature) && wanted.z <= (feature.props.max_zoom ?? Infinity));
    for (const { geom, bbox } of visible) {
      for (const point of geom.flat()) Object.assign(point, { x: point.x - left, y: point.y - top });
      Object.assign(bbox, {
        minX: bbox.minX - left,
        maxX: bbox.maxX - left,
        minY: bbox.minY - top,
        maxY: bbox.maxY - top,
      });
    }
    layers.set(name, visible);
  }
}

/** A source for protomaps-leaflet. `onTile` hears whether each tile had streets, and whether it was a stand-in. */
export const tileSource = (onTile) => ({
  async get(wanted, size) {
    const found = await bestTile(wanted);
    const scale = found ? 2 ** (wanted.z - found.tile.z) : 1;
    const layers = found ? await parse(found, size * scale) : new Map();
    if (scale > 1) cropTo(wanted, layers, scale, size);

    const hasStreets = DETAIL_LAYERS.some((name) => layers.get(name)?.length > 0);
    if (!hasStreets) layers.set(NO_STREETS_LAYER, layers.get('earth') ?? []);
    onTile?.(wanted, { hasStreets, isStandIn: !found || scale > 1 });
    return layers;
  },
});
