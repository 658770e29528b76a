import { hasLocation } from './points.js';

const MOST_PINS = 16;

// Four decimals are about 10 m, which is less than a pixel of a cover.
const rounded = (degrees) => Number(degrees.toFixed(4));

/** The stops that a picture of a whole trip shows. A journey may start a continent away, so it is left out. */
export const stopsToDraw = (stops) => stops.filter((stop) => hasLocation(stop) && stop.type !== 'transport');

/** At most `most` of the items, evenly spaced from the first to the last. */
export function evenlyPicked(items, most) {
  const count = Math.min(items.length, most);
  const stride = (items.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, i) => items[Math.round(i * stride)]);
}

/** The pins of a card's map, as `[lat, lng, type]` in the route's order. */
export const routePins = (stops) =>
  evenlyPicked(stopsToDraw(stops), MOST_PINS).map(({ lat, lng, type }) => [rounded(lat), rounded(lng), type]);

export const pointsOfPins = (pins = []) => pins.map(([lat, lng, type]) => ({ lat, lng, type }));
