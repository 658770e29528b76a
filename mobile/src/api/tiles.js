// Tiles are public bytes with no envelope, and a slow one must not mark the app as offline, so they skip the client.
import axios from 'axios';
import { serverUrl } from './client';

// The map waits for these before it falls back on what the device has.
const COVERAGE_TIMEOUT_MS = 3_000;
// A city's tiles can take longer than this on a slow link, so a download fails only when nothing arrives for so long.
const LONGEST_SILENCE_MS = 8_000;

async function get(path, options) {
  const reply = await axios.get(`${serverUrl}/api/tiles${path}`, options);
  // A hotel's Wi-Fi sign-in page must not be saved as a piece of the map.
  if (!reply.headers['server-time']) throw new Error('The reply did not come from our server.');
  return reply;
}

async function download(path, headers) {
  const request = new AbortController();
  let timer;
  function onDownloadProgress() {
    clearTimeout(timer);
    timer = setTimeout(() => request.abort(), LONGEST_SILENCE_MS);
  }
  onDownloadProgress();
  try {
    return await get(path, { responseType: 'arraybuffer', headers, signal: request.signal, onDownloadProgress });
  } finally {
    clearTimeout(timer);
  }
}

export const fetchCoverage = async () => (await get('', { timeout: COVERAGE_TIMEOUT_MS })).data.data;

export const fetchTile = async ({ z, x, y }) => new Uint8Array((await download(`/${z}/${x}/${y}`)).data);

/** Part of the world map, as `bytes`, with the `size` of all of it. */
export async function fetchWorldPart(offset, length) {
  const { data, headers } = await download('/world', { Range: `bytes=${offset}-${offset + length - 1}` });
  return { bytes: new Uint8Array(data), size: Number(headers['content-range'].split('/')[1]) };
}
