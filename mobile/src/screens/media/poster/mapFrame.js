import { STREET_MAX_ZOOM } from '../../../../../domain/geo/tiles.js';

const TILE_SIZE = 256;
const PADDING = 28;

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

/** The zoom `z` and the `tileSize` at which the points just fit, the frame's corner in those pixels, and each point's place. */
export function fitFrame(points, width, height, maxZoom = STREET_MAX_ZOOM) {
  const world = points.map(worldPoint);
  // Each point takes the copy of the world nearest the first, so a trip across longitude 180 stays together.
  for (const point of world) point.x -= Math.round(point.x - world[0].x);
  const [xs, ys] = ['x', 'y'].map((axis) => world.map((point) => point[axis]));
  const span = (values) => Math.max(...values) - Math.min(...values);
  const middle = (values) => (Math.max(...values) + Math.min(...values)) / 2;
  const fit = Math.min((width - 2 * PADDING) / span(xs), (height - 2 * PADDING) / span(ys));
  const z = Math.max(0, Math.min(maxZoom, Math.floor(Math.log2(fit / TILE_SIZE))));
  const tileSize = Math.min(2 * TILE_SIZE, fit / 2 ** z);
  const size = tileSize * 2 ** z;
  const [left, top] = [middle(xs) * size - width / 2, middle(ys) * size - height / 2];
  return {
    z,
    tileSize,
    left,
    top,
    width,
    height,
    spots: world.map(({ x, y }) => ({ x: x * size - left, y: y * size - top })),
  };
}
