// Which of a trip's places have streets, and asking for those that have none.
import { DAY_MS, HOUR_MS, toInstant } from '../../../../domain/dates.js';
import { boxHolds, distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { MAP_AREAS_PER_DAY } from '../../../../domain/geo/tiles.js';
import { listDays } from '../../models/days.js';
import { enqueueJob } from '../../models/jobs.js';
import {
  countAreasAskedBy,
  listAreasBetween,
  listStopPoints,
  PENDING,
  queueArea,
  updateArea,
} from '../../models/mapAreas.js';
import { findTrip } from '../../models/trips.js';
import { areaAround, boxOfArea, currentRegions, isOld, regionHolds, roughly } from '../../regions/index.js';
import { findCity, townAt } from '../search/gazetteer.js';

// Wider than an area's box, in degrees of latitude.
const AREA_REACH_DEGREES = 0.2;
// The source was asked only about the area's own point, and may well hold one further off.
const UNAVAILABLE_WITHIN_M = 1000;

/** Call this in the transaction that gives a trip a new city or stop position. Seeds have no `server`, and ask for none. */
export async function askForStreets({ server, db, user }, tripId, { isNew = false } = {}) {
  if (server?.settings.mapSource) await enqueueJob(db, 'cover-trip', { tripId, userId: user.id, isNew });
}

async function pointsOf(db, tripId) {
  const trip = await findTrip(db, tripId);
  if (!trip) return [];
  const destination = { lat: trip.lat, lng: trip.lng, name: trip.destinationCity };
  const cities = (await listDays(db, tripId)).map(({ cityId }) => cityId && findCity(cityId));
  const points = [destination, ...cities, ...(await listStopPoints(db, { tripId }))].filter(hasLocation);
  // An import judges by the area's stored point. Judging by another here could ask for the same area for ever.
  return points.map((point) => ({ ...point, ...roughly(point) }));
}

function answersFor(area, point) {
  if (area.state === 'unavailable') return distanceM(area, point) < UNAVAILABLE_WITHIN_M;
  return area.state !== 'ready' && !area.isRefresh && boxHolds(area.box, point);
}

/** One `{ point, region?, area? }` for each region or area that the trip is in. An area with no `state` is not stored yet. */
async function partsOfTrip(server, tripId) {
  const points = await pointsOf(server.db, tripId);
  if (points.length === 0) return [];
  const lats = points.map(({ lat }) => lat);
  const span = { south: Math.min(...lats) - AREA_REACH_DEGREES, north: Math.max(...lats) + AREA_REACH_DEGREES };
  const withBox = (area) => ({ ...area, box: boxOfArea(area) });
  const areas = (await listAreasBetween(server.db, span)).map(withBox);
  // A tile archive has no search or roads, so it is enough only where there is nothing better to fetch.
  const regions = (await currentRegions(server)).filter(({ hasSearch }) => hasSearch || !server.settings.mapSource);

  const parts = new Map();
  for (const point of points) {
    const region = regions.find((one) => regionHolds(one, point));
    let area = areas.find((one) => (region ? one.id === region.name : answersFor(one, point)));
    if (!region && !area) areas.push((area = withBox(areaAround(point))));
    const key = region?.name ?? area.id;
    if (!parts.has(key)) parts.set(key, { point, region, area });
  }
  return [...parts.values()];
}

function needsImport({ region, area }, { isNew, isRetry }, nowMs) {
  if (PENDING.includes(area?.state)) return false;
  if (region) return Boolean(isNew && area && region.automatic && isOld(Date.parse(region.dataDate), nowMs));
  // The operator may have added to the source since.
  const isWorthAskingAgain = area.state === 'unavailable' && nowMs - Date.parse(area.askedAt) > DAY_MS;
  return !area.state || isNew || isRetry || isWorthAskingAgain;
}

/** Gives false if the account has asked for too many areas today. */
function requestImport(server, { region, area }, { tripId, userId }) {
  const at = toInstant(server.now());
  return server.db.transaction().execute(async (db) => {
    const askedToday = await countAreasAskedBy(db, userId, toInstant(server.now() - DAY_MS));
    const isCounted =
      area.state !== 'unavailable' && area.askedBy === userId && server.now() - Date.parse(area.askedAt) < DAY_MS;
    if (server.settings.rateLimits && !isCounted && askedToday >= MAP_AREAS_PER_DAY) return false;
    const { id, lat, lng } = area;
    if (await queueArea(db, { id, lat, lng, isRefresh: Boolean(region), askedBy: userId, askedAt: at, usedAt: at }))
      await enqueueJob(db, 'import-area', { areaId: id, tripId, userId }, { runAtMs: server.now() });
    return true;
  });
}

function statusOf({ region, area }, hasSource) {
  // A new region is still being worked on until its roads are joined to its neighbours'.
  if (region && !(area?.state === 'working' && !area.isRefresh)) return { state: 'ready', progress: 1 };
  if (!hasSource) return { state: 'unavailable', progress: 0, reason: 'no_source' };
  return { state: area.state, progress: area.progress, step: area.step, reason: area.reason };
}

/**
 * Starts an import for each part of a trip that needs one, at `userId`'s request, and gives every part's status.
 * Areas that failed are tried again for a trip that `isNew` and on `isRetry`.
 */
export async function coverTrip(server, request) {
  const hasSource = Boolean(server.settings.mapSource);
  const items = [];
  for (const part of await partsOfTrip(server, request.tripId)) {
    const { point, region, area } = part;
    if (hasSource && needsImport(part, request, server.now())) {
      const isQueued = await requestImport(server, part, request);
      part.area = {
        progress: 0,
        ...(isQueued ? { state: 'queued' } : { state: 'unavailable', reason: 'daily_limit' }),
      };
    } else if (region && area && server.now() - Date.parse(area.usedAt) > HOUR_MS)
      await updateArea(server.db, area.id, { usedAt: toInstant(server.now()) });

    const { state, progress, step = null, reason = null } = statusOf(part, hasSource);
    const name = point.name ?? townAt(point)?.name ?? `${point.lat.toFixed(1)}, ${point.lng.toFixed(1)}`;
    items.push({ name, state, progress, step, reason });
  }
  return items;
}
