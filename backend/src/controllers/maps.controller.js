import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { STREET_MAX_ZOOM } from '../../../domain/geo/tiles.js';
import { ApiError, parseInput } from '../http/errors.js';
import { limitRouteLegs } from '../middleware/rateLimits.js';
import {
  currentRegions,
  joinedGraphs,
  packedTile,
  proposeOrder,
  routeBetween,
  routeEach,
  tileCoverage,
  WORLD_FILE,
} from '../regions/index.js';
import { coverTrip } from '../services/trips/coverage.js';

const NO_SUCH_TILE = `A tile is zoom/x/y, with a zoom from 0 to ${STREET_MAX_ZOOM} and x and y inside the world.`;
const index = z
  .string()
  .regex(/^\d{1,5}$/, NO_SUCH_TILE)
  .transform(Number);
const tileAddress = z
  .object({ z: index, x: index, y: index })
  .refine((tile) => tile.z <= STREET_MAX_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z, NO_SUCH_TILE);

export const showTileCoverage = ({ server }) => tileCoverage(server);

export function sendWorld({ req, res }) {
  const ranges = req.range(statSync(WORLD_FILE).size);
  if (ranges === -1) throw new ApiError(416, 'invalid_input', 'That range is outside the world map.');
  res.sendFile(WORLD_FILE, { dotfiles: 'allow', etag: false, lastModified: false });
}

export async function sendTile({ server, params, req, res }) {
  const tile = parseInput(tileAddress, params);
  const packed = await packedTile(server, tile);
  res.type('application/vnd.mapbox-vector-tile').vary('Accept-Encoding');
  if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').end(packed);
  else res.end(gunzipSync(packed));
}

const countLegs = ({ server, user, req }, count) => limitRouteLegs(server, user?.id ?? req.ip, count);

export const showRoute = ({ server, query }) => routeBetween(server, query.from, query.to, { mode: query.mode });

export async function listRoutes(context) {
  const { pairs, mode } = context.body;
  await countLegs(context, pairs.length);
  return { items: await routeEach(context.server, pairs, { mode, isSignedIn: Boolean(context.user) }) };
}

export async function shorterOrder(context) {
  await countLegs(context, context.body.points.length ** 2);
  return proposeOrder(context.server, context.body.points, context.body.mode);
}

/** Changes whenever a tile, a search result or a route may have. */
async function mapVersion(server) {
  const regions = await currentRegions(server);
  const folders = [...regions, ...joinedGraphs(server, regions)].map(({ folder }) => path.basename(folder));
  return hash('sha1', folders.join()).slice(0, 10);
}

// Reading also asks for what is missing, so a trip from before MAP_SOURCE was set gets its streets when it is opened.
async function coverageOf({ server, trip, user }, options) {
  const items = await coverTrip(server, { tripId: trip.id, userId: user.id, ...options });
  return { items, version: await mapVersion(server) };
}

export const showTripCoverage = (context) => coverageOf(context);

export const retryTripCoverage = (context) => coverageOf(context, { isRetry: true });
