import { hasLocation } from '../points.js';
import { STREET_MAX_ZOOM } from '../tiles.js';

const TILE_SIZE = 256;
const PADDING = 28;
// A low picture gives up at most this share of its height to each margin.
const MOST_PADDING_SHARE = 0.17;
// With no point to show, the map is of the country around its centre.
const REGION_ZOOM = 7;

function worldPoint({ lat, lng }) {
  const sine = Math.sin((Math.max(-85, Math.min(85, lat)) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

/** Where a point falls in a frame, on the copy of the world that is nearest. */
export function spotIn({ z, tileSize, left, top, width }, point) {
  const { x, y } = worldPoint(point);
  const size = tileSize * 2 ** z;
  return { x: (x - Math.round(x - (left + width / 2) / size)) * size - left, y: y * size - top };
}

/**
 * The view in which the `points` just fit below `clearTop`, or else the one around `centre`: its zoom `z`, its
 * `tileSize`, and its corner in those pixels. It is null with neither.
 */
export function fitFrame({ points, centre, width, height, clearTop = 0 }) {
  const world = (points.length > 0 ? points : [centre].filter(hasLocation)).map(worldPoint);
  if (world.length === 0) return null;
  // Each point takes the copy of the world nearest the first, so a trip across longitude 180 stays together.
  for (const point of world) point.x -= Math.round(point.x - world[0].x);
  const [xs, ys] = ['x', 'y'].map((axis) => world.map((point) => point[axis]));
  const span = (values) => Math.max(...values) - Math.min(...values);
  const middle = (values) => (Math.max(...values) + Math.min(...values)) / 2;
  const margins = 2 * Math.min(PADDING, MOST_PADDING_SHARE * Math.min(width, height));
  const fit = Math.min((width - margins) / span(xs), (height - clearTop - margins) / span(ys));
  const maxZoom = points.length > 0 ? STREET_MAX_ZOOM : REGION_ZOOM;
  const z = Math.max(0, Math.min(maxZoom, Math.floor(Math.log2(fit / TILE_SIZE))));
  const tileSize = Math.min(2 * TILE_SIZE, fit / 2 ** z);
  const size = tileSize * 2 ** z;
  return {
    z,
    tileSize,
    width,
    height,
    left: middle(xs) * size - width / 2,
    top: middle(ys) * size - (height + clearTop) / 2,
  };
}
