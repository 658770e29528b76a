import { boxesAround, boxHolds, hasLocation } from './points.js';
import { STREET_MAX_ZOOM, tileKey, tilesInBox, WORLD_MAX_ZOOM } from './tiles.js';

// About a ten-minute walk at the closest zoom, and twice as far at each wider one.
const WALK_M = 700;
const FARTHEST_M = 30_000;
// Where there are no streets, closer tiles would show nothing that this zoom lacks.
const COAST_MAX_ZOOM = 11;

export const hasStreetMap = (point, streetBoxes) => streetBoxes.some((box) => boxHolds(box, point));

/** The tiles to keep for using the map around `points` with no connection, the widest first. */
export function tilesToKeep(points, streetBoxes) {
  const located = points.filter(hasLocation);
  const withStreets = located.filter((point) => hasStreetMap(point, streetBoxes));
  const tiles = new Map();
  for (let z = WORLD_MAX_ZOOM + 1; z <= STREET_MAX_ZOOM; z++) {
    const radiusM = Math.min(FARTHEST_M, WALK_M * 2 ** (STREET_MAX_ZOOM - z));
    const boxes = (z > COAST_MAX_ZOOM ? withStreets : located).flatMap((point) => boxesAround(point, radiusM));
    for (const box of boxes) for (const tile of tilesInBox(box, z)) tiles.set(tileKey(tile), tile);
  }
  return [...tiles.values()];
}
