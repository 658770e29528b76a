import { pointText } from '../../../../../domain/geo/points.js';

const MOST_NUMBERED = 12;
export const PIN_RADIUS = 10;
const PIN_ROOM = 2 * PIN_RADIUS + 3;

/** One pin for each place on the route, with its `index` there. The first few get a number and a line of the key. */
export function posterPins(route) {
  const places = new Map();
  for (const [index, stop] of route.entries()) {
    const place = `${pointText(stop)} ${stop.title}`;
    if (!places.has(place)) places.set(place, { ...stop, index });
  }
  const pins = [...places.values()];
  return { numbered: pins.slice(0, MOST_NUMBERED), rest: pins.slice(MOST_NUMBERED) };
}

/** Each spot, or the nearest point on a spiral around it that is inside the frame and clear of those before it. */
export function keepApart(spots, { width, height }) {
  const placed = [];
  const isFree = ({ x, y }) =>
    Math.min(x, y, width - x, height - y) >= PIN_RADIUS &&
    placed.every((other) => Math.hypot(other.x - x, other.y - y) >= PIN_ROOM);
  for (const spot of spots) {
    const turned = (turn) => ({ x: spot.x + turn * Math.cos(turn), y: spot.y + turn * Math.sin(turn) });
    let turn = 0;
    while (turn < width && !isFree(turned(turn))) turn += 0.5;
    placed.push(turned(turn));
  }
  return placed;
}
