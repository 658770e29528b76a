import { HOUR_MS } from '../../../domain/dates.js';
import { routeQuery, routesInput, shorterOrderInput } from '../../../domain/schemas/geography.js';
import * as maps from '../controllers/maps.controller.js';
import { get, post } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

const RETRIES_PER_HOUR = 6;

export default [
  // Tiles need no sign-in, as published trips show a map to anyone.
  get('/tiles', maps.showTileCoverage, {
    auth: 'none',
    summary: 'The `boxes` that have street maps, a `version` that changes when any does, and a stamp for each.',
  }),
  get('/tiles/world', maps.sendWorld, {
    auth: 'none',
    raw: true,
    summary: 'The world map as one PMTiles archive. Takes a Range header.',
  }),
  get('/tiles/:z/:x/:y', maps.sendTile, {
    auth: 'none',
    raw: true,
    summary: 'A vector tile in the Protomaps basemap schema: streets inside a region, coast and towns everywhere.',
  }),
  get('/route', maps.showRoute, {
    summary: 'The route between two points, by car or on foot. Its `polyline` is encoded with six decimals.',
    query: routeQuery,
  }),
  post('/routes', maps.listRoutes, {
    summary: 'The route for each pair of points, in order. Open to all, for published trips.',
    auth: 'optional',
    transaction: false,
    body: routesInput,
  }),
  post('/routes/shorter-order', maps.shorterOrder, {
    summary: 'A quicker order in which to drive or walk to some points, as indexes. `fixed` points keep their place.',
    transaction: false,
    body: shorterOrderInput,
  }),
  get('/trips/:id/coverage', maps.showTripCoverage, {
    summary: 'Whether the destination and each further area of the trip has streets, or how far their import is.',
    trip: { action: 'read' },
  }),
  post('/trips/:id/coverage/retry', maps.retryTripCoverage, {
    summary: 'Tries again to fetch the streets that the trip lacks.',
    trip: { action: 'read' },
    limits: [{ name: 'coverage-retry', max: RETRIES_PER_HOUR, windowMs: HOUR_MS, by: byUser }],
    transaction: false,
  }),
];
