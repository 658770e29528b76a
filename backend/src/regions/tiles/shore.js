// Turns the coastline in one tile into sea. Coastlines run with the sea on their right, and y grows downwards.
import { contains } from './rings.js';
import { EXTENT, POLYGON } from './vectorTile.js';

const EQUATOR_M = 40_075_000;
const WORLD_COAST_ERROR_M = 400;

// The slicer cuts lines this far outside the tile.
const [NEAR, FAR] = [-64, EXTENT + 64];
const SIDE = FAR - NEAR;
const CORNERS = [
  [NEAR, NEAR],
  [FAR, NEAR],
  [FAR, FAR],
  [NEAR, FAR],
];

const isClosed = (line) => String(line[0]) === String(line.at(-1));

const area = (ring) => ring.reduce((sum, [x, y], i) => (i ? sum + ring[i - 1][0] * y - x * ring[i - 1][1] : 0), 0);

/** How far clockwise a point is round the tile's edge, from 0 to 4, or undefined if it is not on the edge. */
function edgePosition([x, y]) {
  if (y <= NEAR) return (x - NEAR) / SIDE;
  if (x >= FAR) return 1 + (y - NEAR) / SIDE;
  if (y >= FAR) return 2 + (FAR - x) / SIDE;
  if (x <= NEAR) return 3 + (FAR - y) / SIDE;
  return undefined;
}

/** Follows each line to the edge, then the edge clockwise to the next line. Undefined if they do not pair up. */
function closeAlongEdge(lines) {
  const ends = lines.flatMap((line) => [
    { line, at: edgePosition(line[0]), isStart: true },
    { line, at: edgePosition(line.at(-1)), isStart: false },
  ]);
  if (ends.some(({ at }) => at === undefined)) return undefined;
  ends.sort((a, b) => a.at - b.at || a.isStart - b.isStart);
  const after = (i) => ends[(i + 1) % ends.length];
  if (ends.some(({ isStart }, i) => isStart === after(i).isStart)) return undefined;

  const unused = new Set(lines);
  const rings = [];
  for (let line of lines) {
    let ring = [];
    while (unused.delete(line)) {
      const i = ends.findIndex((end) => end.line === line && !end.isStart);
      const until = after(i).at + (i === ends.length - 1 ? 4 : 0);
      ring = ring.concat(line);
      for (let corner = Math.floor(ends[i].at) + 1; corner <= until; corner++) ring.push(CORNERS[corner % 4]);
      ({ line } = after(i));
    }
    if (ring.length > 0) rings.push([...ring, ring[0]]);
  }
  return rings;
}

const sea = (geometry) => ({ type: POLYGON, geometry, tags: { layer: 'water', kind: 'ocean' } });
const WHOLE_TILE = [...CORNERS, CORNERS[0]];
const OPEN_SEA = sea([WHOLE_TILE]);
// A sea that is all island, which says that the tile is known to be dry.
export const NO_SEA = sea([WHOLE_TILE, WHOLE_TILE.toReversed()]);

export const isSea = ({ tags }) => tags.kind === 'ocean';

/**
 * The sea of a tile, or undefined unless its coastline is whole. A line that stops inside the tile, at the extract's
 * edge, could flood the land, so that tile keeps the world's rougher coast.
 */
export function seaOf(coastlines) {
  const lines = coastlines.filter((line) => !isClosed(line));
  const islands = coastlines.filter((line) => isClosed(line) && area(line) < 0);
  const waters = lines.length > 0 ? closeAlongEdge(lines) : islands.length > 0 && [WHOLE_TILE];
  return waters ? sea([...waters, ...islands]) : undefined;
}

/** A tile that no coastline crosses is wholly what its parent has there. */
export function seaWithin(parentSea, { x, y }) {
  const middle = [x, y].map((index) => (((index % 2) + 0.5) * EXTENT) / 2);
  return parentSea.geometry.filter((ring) => contains(ring, middle)).length % 2 === 1 ? OPEN_SEA : NO_SEA;
}

const shareOfTile = (seas) =>
  Math.abs(seas.flatMap(({ geometry }) => geometry).reduce((sum, ring) => sum + area(ring), 0)) / 2 / SIDE ** 2;

/**
 * An extract says nothing of land beyond its border, such as a neighbouring country's island. Its sea is believed only
 * while it covers little more than the world's coast does.
 */
export const isPlausible = (regionSea, worldSeas, z) =>
  shareOfTile([regionSea]) - shareOfTile(worldSeas) <= WORLD_COAST_ERROR_M / (EQUATOR_M / 2 ** z);
