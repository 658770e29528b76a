// The sights, stations and airports that ship with the app. They are a read-only file in the format of a region's
// search index, made by scripts/build/sights.step.js.
import path from 'node:path';
import { hasLocation } from '../../../../domain/geo/points.js';
import { DIST_DIR } from '../../config/paths.js';
import { openRegionIndex } from '../../models/regionIndex.js';

const SAME_SPOT_M = 30;

let index;

export const sightIndex = () => (index ??= openRegionIndex(path.join(DIST_DIR, 'sights.sqlite')));

/** An entry's `fame`, which is at most 1, and the `item` that the API shows for it. */
export function readSight({ name, lat, lng, type, category, details }) {
  const { fame, shown } = JSON.parse(details);
  return { fame, item: { kind: 'poi', name, lat, lng, type, category, ...shown } };
}

/** The sights and main stations around a point, best known first. */
export const sightsAround = (near, radiusM) =>
  sightIndex()
    .around(near, radiusM)
    .filter(({ kind }) => kind === 'sight')
    .map((entry) => ({ ...readSight(entry), distanceM: entry.distanceM }))
    .sort((a, b) => b.fame - a.fame || a.distanceM - b.distanceM)
    .map(({ item, distanceM }) => ({ ...item, distanceM }));

/** Whether a stop is one of these sights, with no words of a member's own beside its name. */
export const isKnownSight = (stop) =>
  !stop.placeId &&
  !stop.activity &&
  hasLocation(stop) &&
  sightsAround(stop, SAME_SPOT_M).some(
    ({ name, address }) => name === stop.title && [address, ''].includes(stop.address),
  );
