import { readWorldMap } from '../services/worldMap';
import { deviceTiles } from './deviceTiles';

const CHUNK = 8192;

// A WebView carries only text.
function toBase64(bytes) {
  let binary = '';
  for (let i = 0; i < bytes.length; i += CHUNK) binary += String.fromCharCode.apply(null, bytes.subarray(i, i + CHUNK));
  return btoa(binary);
}

const ANSWERS = {
  world: async ({ offset, length }) => toBase64(await readWorldMap(offset, length)),
  async tile({ tile }) {
    const found = await deviceTiles.best(tile);
    return found ? { tile: found.tile, data: toBase64(found.bytes) } : null;
  },
};

/** The answer to one of the page's requests for map data. With null, the page draws what it can and asks again later. */
export const answerPage = (request) => ANSWERS[request.type](request).catch(() => null);
