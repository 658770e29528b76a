import { HOUR_MS } from '../../../domain/dates.js';
import { routeQuery, routesInput, shorterOrderInput } from '../../../domain/schemas/geography.js';
import * as maps from '../controllers/maps.controller.js';
import { byUser } from '../middleware/rateLimits.js';

const RETRIES_PER_HOUR = 6;

export default [
  // Tiles need no sign-in, as published trips show a map to anyone.
  {
    method: 'get',
    path: '/tiles',
    auth: 'none',
    summary: 'The `boxes` that have street maps, a `version` that changes when any does, and a stamp for each.',
    handler: maps.showTileCoverage,
  },
  {
    method: 'get',
    path: '/tiles/world',
    auth: 'none',
    raw: true,
    summary: 'The world map as one PMTiles archive. Takes a Range header.',
    handler: maps.sendWorld,
  },
  {
    method: 'get',
    path: '/tiles/:z/:x/:y',
    auth: 'none',
    raw: true,
    summary: 'A vector tile in the Protomaps basemap schema: streets inside a region, coast and towns everywhere.',
    handler: maps.sendTile,
  },
  {
    method: 'get',
    path: '/route',
    summary: 'The driving route between two points. Its `polyline` is encoded with six decimals.',
    query: routeQuery,
    handler: maps.showRoute,
  },
  {
    method: 'post',
    path: '/routes',
    summary: 'The driving route for each pair of points, in order. Open to all, for published trips.',
    auth: 'optional',
    transaction: false,
    body: routesInput,
    handler: maps.listRoutes,
  },
  {
    method: 'post',
    path: '/routes/shorter-order',
    summary: 'A quicker order in which to drive to some points, as indexes. `fixed` points keep their place.',
    transaction: false,
    body: shorterOrderInput,
    handler: maps.shorterOrder,
  },
  {
    method: 'get',
    path: '/trips/:id/coverage',
    summary: 'Whether the destination and each further area of the trip has streets, or how far their import is.',
    trip: { action: 'read' },
    handler: maps.showTripCoverage,
  },
  {
    method: 'post',
    path: '/trips/:id/coverage/retry',
    summary: 'Tries again to fetch the streets that the trip lacks.',
    trip: { action: 'read' },
    limits: [{ name: 'coverage-retry', max: RETRIES_PER_HOUR, windowMs: HOUR_MS, by: byUser }],
    transaction: false,
    handler: maps.retryTripCoverage,
  },
];
