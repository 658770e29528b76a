import { boxesAround, boxHolds, clamp, distanceM } from '../../../domain/geo/points.js';

export const centreOf = ({ south, north, west, east }) => ({ lat: (south + north) / 2, lng: (west + east) / 2 });

/** They touch or overlap, and neither is mostly part of the other. */
export const areSideBySide = (a, b) => overlapOf(a, b) && !boxHolds(a, centreOf(b)) && !boxHolds(b, centreOf(a));

export const distanceToBoxM = ({ south, north, west, east }, point) =>
  distanceM(point, { lat: clamp(point.lat, south, north), lng: clamp(point.lng, west, east) });

export const emptyBox = () => ({ south: 90, north: -90, west: 180, east: -180 });

export function stretchBox(box, lat, lng) {
  box.south = Math.min(box.south, lat);
  box.north = Math.max(box.north, lat);
  box.west = Math.min(box.west, lng);
  box.east = Math.max(box.east, lng);
}

export const boxAroundAll = (boxes) =>
  boxes.reduce(
    (all, box) => ({
      south: Math.min(all.south, box.south),
      north: Math.max(all.north, box.north),
      west: Math.min(all.west, box.west),
      east: Math.max(all.east, box.east),
    }),
    emptyBox(),
  );

export const widened = ({ south, north, west, east }, degrees) => ({
  south: south - degrees,
  north: north + degrees,
  west: west - degrees,
  east: east + degrees,
});

/** The square around a point. It stops at longitude 180. */
export const squareAround = (point, radiusM) => boxesAround(point, radiusM).find((box) => boxHolds(box, point));

const STRAY_SHARE = 0.01;
const MARGIN = { share: 0.25, degrees: 0.005 };

function spanOfMost(values) {
  const strays = Math.floor(values.sort().length * STRAY_SHARE);
  const [low, high] = [values[strays], values.at(-1 - strays)];
  const margin = (high - low) * MARGIN.share + MARGIN.degrees;
  return [low - margin, high + margin];
}

/** A generous box around points, less the strays: an extract keeps ferry routes whole, far beyond what it covers. */
export function boxOfMost(points) {
  const [south, north] = spanOfMost(Float64Array.from(points, ({ lat }) => lat));
  const [west, east] = spanOfMost(Float64Array.from(points, ({ lng }) => lng));
  return { south, north, west, east };
}

/** What two boxes share, or undefined. */
export function overlapOf(a, b) {
  const [south, west] = [Math.max(a.south, b.south), Math.max(a.west, b.west)];
  const [north, east] = [Math.min(a.north, b.north), Math.min(a.east, b.east)];
  return south <= north && west <= east ? { south, north, west, east } : undefined;
}

export const boxText = ({ south, north, west, east }) =>
  [west, south, east, north].map((degrees) => Number(degrees.toFixed(4))).join(',');
