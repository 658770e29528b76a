import { pointText } from '../../../../../domain/geo/points.js';

const MOST_NUMBERED = 12;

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

/** The route as a map's points, where each numbered pin has its number. */
export function posterPoints(route, { numbered }) {
  const labels = new Map(numbered.map(({ index }, i) => [index, i + 1]));
  return route.map(({ lat, lng, type }, index) => ({ lat, lng, type, label: labels.get(index) }));
}
