import { hash } from 'node:crypto';
import path from 'node:path';
import { currentRegions } from '../regions/catalog.js';
import { joinedGraphs } from '../regions/roads/joinedGraphs.js';
import { coverTrip } from '../services/trips/coverage.js';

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

export const show = (context) => coverageOf(context);

export const retry = (context) => coverageOf(context, { isRetry: true });
