// A shape is `{ type, parts, tags }`, with each part a flat list of coordinates in a PartPool, as a city has millions.
import { STREET_MAX_ZOOM } from '../../../../../domain/geo/tiles.js';
import { geoFeature } from '../vectorTile.js';
import { UNITS_PER_DEGREE } from './nodeIndex.js';

export function toPoints(flat, divisor = 1) {
  const points = [];
  for (let i = 0; i < flat.length; i += 2) points.push([flat[i] / divisor, flat[i + 1] / divisor]);
  return points;
}

export function boxOf(flat) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = 0; i < flat.length; i += 2) {
    west = Math.min(west, flat[i]);
    east = Math.max(east, flat[i]);
    south = Math.min(south, flat[i + 1]);
    north = Math.max(north, flat[i + 1]);
  }
  const degrees = (units) => units / UNITS_PER_DEGREE;
  return { west: degrees(west), south: degrees(south), east: degrees(east), north: degrees(north) };
}

/** The first zoom at which a box is about `pixels` across, on 512-pixel tiles. */
export function zoomToShow({ west, south, east, north }, pixels) {
  const height = (north - south) / Math.cos((north * Math.PI) / 180);
  const shareOfWorld = Math.sqrt((east - west) * height) / 360;
  return Math.min(STREET_MAX_ZOOM, Math.max(0, Math.ceil(Math.log2(pixels / 512 / shareOfWorld))));
}

export function toGeoJson({ type, parts, tags }, pool) {
  const lines = parts.map((part) => toPoints(pool.get(part), UNITS_PER_DEGREE));
  return geoFeature(type, { Point: lines[0][0], LineString: lines[0], Polygon: lines }[type], tags);
}
