import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { pointText } from '../../../domain/geo/points.js';
import { LIMITS } from '../../../domain/limits.js';
import { MAX_SEARCH_RADIUS_KM } from '../../../domain/places/explore.js';
import { api } from './client';

// Views within about a kilometre of each other share one request.
const rounded = (degrees) => Math.round(degrees * 100) / 100;

/** The listed places nearest the middle of a map's `view`. The last ones stay while the next load. */
export function usePlacesInView(view) {
  const params = view && {
    near: pointText({ lat: rounded(view.lat), lng: rounded(view.lng) }),
    radiusKm: Math.min(MAX_SEARCH_RADIUS_KM, Math.ceil(view.radiusM / 1000) + 1),
    limit: LIMITS.pageSize,
  };
  return useQuery({
    queryKey: ['explore', 'in-view', params],
    queryFn: async ({ signal }) => (await api.get('/places', params, { signal })).items,
    enabled: Boolean(view),
    placeholderData: keepPreviousData,
  });
}
