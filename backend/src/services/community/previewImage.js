import { LRUCache } from 'lru-cache';
import { fingerprintOf, stopsOfSnapshot } from '../../../../domain/community/publishing.js';
import { evenlyPicked, stopsToDraw } from '../../../../domain/geo/routePins.js';
import { tileCoverage } from '../../regions/index.js';
import { perServer } from '../../runtime.js';
import { mapPicture } from '../media/mapPicture.js';
import { findCity } from '../search/gazetteer.js';
import { inTurn } from '../turns.js';
import { wordingFor } from '../wording.js';

/** The size that chat apps and social sites ask for. */
export const PREVIEW_SIZE = { width: 1200, height: 630 };

// They show it about a third as large, so it is drawn small and scaled up to keep its pins and names legible.
const SCALE = 2.5;
const MOST_POINTS = 60;
const CACHE_BYTES = 8 * 1024 * 1024;

/** All that the picture is made from. A masked stop has no position in a snapshot, so it cannot be drawn. */
function mapOf(snapshot) {
  const stops = evenlyPicked(stopsToDraw(stopsOfSnapshot(snapshot)), MOST_POINTS);
  const city = snapshot.cityId && findCity(snapshot.cityId);
  return {
    points: stops.map(({ lat, lng, type }) => ({ lat, lng, type })),
    centre: city && { lat: city.lat, lng: city.lng },
  };
}

/** The picture's address changes with what it shows, since chat apps keep a picture by its address. */
export const previewImageLink = (link, snapshot) => `${link}/preview.png?v=${fingerprintOf(mapOf(snapshot))}`;

// Kept by what they show and not by trip, so a picture of a stop that was since masked is never found again.
const pictures = perServer(
  () =>
    new LRUCache({
      maxSize: CACHE_BYTES,
      sizeCalculation: (bytes) => bytes.length,
      ignoreFetchAbort: true,
      async fetchMethod(_key, _stale, { context: { server, map, caller } }) {
        const { t } = await wordingFor();
        const size = { width: PREVIEW_SIZE.width / SCALE, height: PREVIEW_SIZE.height / SCALE, scale: SCALE };
        return inTurn(server, caller, () => mapPicture(server, { ...map, ...size, credit: t('map.credit') }));
      },
    }),
);

/** A PNG of a published trip's route. Those that one `caller` asks for are drawn one at a time. */
export async function previewImage(server, snapshot, caller) {
  const map = mapOf(snapshot);
  const { version } = await tileCoverage(server);
  return pictures(server).fetch(`${version} ${JSON.stringify(map)}`, { context: { server, map, caller } });
}
