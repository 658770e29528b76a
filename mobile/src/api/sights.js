import { DEFAULT_SEARCH_RADIUS_KM, MAX_SEARCH_RADIUS_KM } from '../../../domain/places/explore.js';
import { hasLocation, pointText } from '../../../domain/geo/points.js';
import { LIMITS } from '../../../domain/limits.js';
import { api } from './client';
import { useCachedQuery } from '../offline/useCachedQuery';

const STALE_MS = 10 * 60_000;
// Points within a few kilometres of each other share one request and one offline copy.
const CELLS_PER_DEGREE = 20;
const CELL_REACH_KM = 4;

const cellOf = (degrees) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;

/** `data` is the sights and main stations around `near`, best known first. It is saved for offline use. */
export function useSights(near, radiusKm = DEFAULT_SEARCH_RADIUS_KM) {
  const enabled = hasLocation(near);
  const params = enabled && {
    near: pointText({ lat: cellOf(near.lat), lng: cellOf(near.lng) }),
    radiusKm: Math.min(MAX_SEARCH_RADIUS_KM, Math.ceil((radiusKm + CELL_REACH_KM) / 10) * 10),
    limit: LIMITS.pageSize,
  };
  return useCachedQuery({
    cacheAs: `sights:${params.near}:${params.radiusKm}`,
    queryKey: ['sights', params],
    queryFn: async () => (await api.get('/sights', params)).items,
    enabled,
    staleTime: STALE_MS,
  });
}
