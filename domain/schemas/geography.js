import { z } from 'zod';
import { MAX_LEGS_PER_BATCH, TRAVEL_MODES } from '../geo/routes.js';
import { MAX_STOPS_TO_SHORTEN } from '../trips/shortening.js';
import { flag, latitude, longitude, optionalText, paging, point } from './common.js';
import { searchArea } from './places.js';

/** Room for a pasted map link. */
export const MAX_SEARCH_LENGTH = 2000;
const MAX_TEXTS_PER_BATCH = 100;

const position = z.object({ lat: latitude, lng: longitude }, { error: 'Give a position as { lat, lng }.' });

const listOf = (item, name, max) =>
  z.array(item, { error: `${name} must be a list.` }).max(max, { error: `Send at most ${max} ${name} at a time.` });

export const searchQuery = z.object({
  q: optionalText('The search', MAX_SEARCH_LENGTH),
  near: point.optional(),
  limit: paging.limit.unwrap().default(10),
});

export const sightsQuery = z.object({
  near: point,
  radiusKm: searchArea.radiusKm,
  limit: paging.limit.unwrap().default(50),
});

export const coverageQuery = z.object({ near: point });

export const reverseQuery = z.object({ at: point });

export const geocodeInput = z.object({
  texts: listOf(optionalText('A location', 1000), 'texts', MAX_TEXTS_PER_BATCH),
  near: z.union([position, point], { error: 'Give near as { lat, lng }.' }).nullish(),
});

const mode = z.enum(TRAVEL_MODES, { error: 'The mode is drive or walk.' }).default('drive');

export const routeQuery = z.object({ from: point, to: point, mode });

export const routesInput = z.object({
  pairs: listOf(z.object({ from: position, to: position }), 'pairs', MAX_LEGS_PER_BATCH),
  mode,
});

export const shorterOrderInput = z.object({
  points: listOf(position.extend({ fixed: flag.default(false) }), 'points', MAX_STOPS_TO_SHORTEN).min(2, {
    error: 'Send at least 2 points.',
  }),
  mode,
});
