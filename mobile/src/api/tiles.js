// Tiles are public bytes with no envelope, and a slow one must not mark the app as offline, so they skip the client.
import axios from 'axios';
import { serverUrl } from './client';

// The map waits for these before it falls back on what the device has.
const COVERAGE_TIMEOUT_MS = 3_000;
const TILE_TIMEOUT_MS = 8_000;
const WORLD_TIMEOUT_MS = 300_000;

async function get(path, options) {
  const reply = await axios.get(`${serverUrl}/api/tiles${path}`, options);
  // A hotel's Wi-Fi sign-in page must not be saved as a piece of the map.
  if (!reply.headers['server-time']) throw new Error('The reply did not come from our server.');
  return reply.data;
}

const getBytes = async (path, options) => new Uint8Array(await get(path, { responseType: 'arraybuffer', ...options }));

export const fetchCoverage = async () => (await get('', { timeout: COVERAGE_TIMEOUT_MS })).data;

export const fetchTile = ({ z, x, y }) => getBytes(`/${z}/${x}/${y}`, { timeout: TILE_TIMEOUT_MS });

export const fetchWorldMap = (range) =>
  getBytes(
    '/world',
    range
      ? { timeout: TILE_TIMEOUT_MS, headers: { Range: `bytes=${range.offset}-${range.offset + range.length - 1}` } }
      : { timeout: WORLD_TIMEOUT_MS },
  );
