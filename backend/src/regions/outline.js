// An outline is the coordinates of a GeoJSON MultiPolygon: parts, each an outer ring and its holes, of `[lng, lat]`.
// Catalogues split an outline at longitude 180, so each part is tested by itself.
import { contains } from './tiles/rings.js';

export const partHolds = ([outer, ...holes], { lat, lng }) =>
  contains(outer, [lng, lat]) && !holes.some((hole) => contains(hole, [lng, lat]));

export const outlineHolds = (outline, point) => outline.some((part) => partHolds(part, point));

export const outlineOfBox = ({ south, north, west, east }) => [
  [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
];

// Latitudes are taken by their sine, which makes equal areas on the globe come out equal.
const heightOf = ([, lat]) => Math.sin((lat * Math.PI) / 180);
const ringArea = (ring) =>
  Math.abs(ring.slice(1).reduce((sum, to, i) => sum + (to[0] - ring[i][0]) * (heightOf(to) + heightOf(ring[i])), 0));

/** In no unit: it serves only to compare outlines. */
export const outlineArea = (outline) => outline.reduce((sum, [outer]) => sum + ringArea(outer), 0);
