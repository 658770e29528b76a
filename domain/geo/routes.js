export const MAX_LEGS_PER_BATCH = 200;
export const TRAVEL_MODES = ['drive', 'walk'];

const POLYLINE_UNITS_PER_DEGREE = 1e6;

/** A route's `polyline` as `[lat, lng]` pairs. It is an encoded polyline with six decimals, as Valhalla writes it. */
export function decodePolyline(text) {
  const points = [];
  const position = [0, 0];
  let [axis, value, shift] = [0, 0, 0];
  for (const character of text) {
    const chunk = character.charCodeAt(0) - 63;
    value |= (chunk & 31) << shift;
    shift += 5;
    if (chunk >= 32) continue;
    position[axis] += value & 1 ? ~(value >> 1) : value >> 1;
    if (axis === 1) points.push(position.map((units) => units / POLYLINE_UNITS_PER_DEGREE));
    [axis, value, shift] = [1 - axis, 0, 0];
  }
  return points;
}
