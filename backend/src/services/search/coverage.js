import { DEFAULT_SEARCH_RADIUS_KM } from '../../../../domain/places/explore.js';
import { searchPlaces } from '../../models/placeSearch.js';
import { distanceToBoxM } from '../../regions/boxes.js';
import { currentRegions } from '../../regions/catalog.js';

const NEAREST_READ = 20;

/** True inside a region that has venues, or near imported listings. A few travellers' submissions are not a survey. */
export async function hasVenueData(server, near, userId) {
  const regions = await currentRegions(server);
  if (regions.some(({ box, counts }) => counts?.poi > 0 && distanceToBoxM(box, near) === 0)) return true;
  const area = { near, radiusM: DEFAULT_SEARCH_RADIUS_KM * 1000, userId, limit: NEAREST_READ };
  return (await searchPlaces(server.db, area)).some(({ source }) => source !== 'community');
}
