// Lines and rings here are lists of `[x, y]`.

// A ring cut by the extract's edge is closed with a straight line, unless that line would invent most of its shape.
const MAX_GAP_SHARE = 0.5;

const pointKey = ([x, y]) => `${x},${y}`;
const span = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const lengthOf = (line) => line.reduce((sum, point, i) => (i ? sum + span(point, line[i - 1]) : 0), 0);

/** Joins lines that share an end, whichever way each runs unless `oneWay`. A chain runs the way of its first line. */
export function joinLines(lines, { oneWay = false } = {}) {
  const byEnd = new Map();
  for (const line of lines) {
    for (const key of [pointKey(line[0]), pointKey(line.at(-1))]) {
      if (byEnd.has(key)) byEnd.get(key).push(line);
      else byEnd.set(key, [line]);
    }
  }
  const unused = new Set(lines);

  function extend(chain, joiningEnd) {
    const fits = (line, end) => unused.has(line) && (!oneWay || pointKey(line.at(joiningEnd)) === end);
    for (;;) {
      const end = pointKey(chain.at(-1));
      const next = end !== pointKey(chain[0]) && byEnd.get(end).find((line) => fits(line, end));
      if (!next) return chain;
      unused.delete(next);
      for (const point of (pointKey(next[0]) === end ? next : next.toReversed()).slice(1)) chain.push(point);
    }
  }

  const chains = [];
  for (const line of lines) if (unused.delete(line)) chains.push(extend(extend([...line], 0).reverse(), -1).reverse());
  return chains;
}

export function contains(ring, [x, y]) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const [[ax, ay], [bx, by]] = [ring[i - 1], ring[i]];
    if (ay > y !== by > y && x < ((bx - ax) * (y - ay)) / (by - ay) + ax) inside = !inside;
  }
  return inside;
}

export function closeRing(chain) {
  const gap = span(chain[0], chain.at(-1));
  if (gap > lengthOf(chain) * MAX_GAP_SHARE) return undefined;
  const ring = gap > 0 ? [...chain, chain[0]] : chain;
  return ring.length >= 4 ? ring : undefined;
}

/** A multipolygon's member ways as polygons, each an outer ring followed by its holes. */
export function assemblePolygons(outerWays, innerWays) {
  const ringsOf = (ways) => joinLines(ways).map(closeRing).filter(Boolean);
  const polygons = ringsOf(outerWays).map((ring) => [ring]);
  for (const hole of ringsOf(innerWays)) {
    // A hole may touch its outer ring, so more than one of its points is tried.
    const probes = [hole[0], hole[hole.length >> 1]];
    polygons.find(([outer]) => probes.some((point) => contains(outer, point)))?.push(hole);
  }
  return polygons;
}
