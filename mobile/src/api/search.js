import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { hasLocation, pointText } from '../../../domain/geo/points.js';
import { pointOf } from '../../../domain/geo/coordinates.js';
import { MAX_SEARCH_LENGTH } from '../../../domain/schemas/geography.js';
import { clip } from '../../../domain/text.js';
import { api } from './client';

/** What matches `text`, nearest first. Earlier results stay while the next ones load. Empty text asks nothing. */
export function useSearch(text, near) {
  // A form may hold an impossible position, which a search is the way to put right.
  const isUsable = hasLocation(near) && pointOf(near.lat, near.lng);
  const params = { q: clip(text, MAX_SEARCH_LENGTH), near: isUsable ? pointText(near) : undefined, limit: 10 };
  return useQuery({
    queryKey: ['search', params],
    queryFn: ({ signal }) => api.get('/search', params, { signal }),
    enabled: text.length > 0,
    placeholderData: keepPreviousData,
  });
}

/** `data.hasData` says whether the server knows anything of the venues around a point. */
export const useListingCoverage = (near) =>
  useQuery({
    // Under 'search', so that it is asked again when an area's streets arrive.
    queryKey: ['search', 'coverage', pointText(near)],
    queryFn: () => api.get('/listing-coverage', { near: pointText(near) }),
  });

const CITY_WAIT_MS = 3000;

/** `{ items }` with the town that `text` most likely means, if any. It gives up soon, because a form waits for it. */
export const findCity = (text) => api.get('/cities', { q: text, limit: 1 }, { timeout: CITY_WAIT_MS });

/** Gluten-free places to suggest within `near.reachKm` of a point, with their hours on `date` if it is given. */
export const usePlacesToAdd = (near, date) =>
  useQuery({
    queryKey: ['suggestions', near.lat, near.lng, near.reachKm, date],
    queryFn: () => api.get('/places/suggestions', { near: pointText(near), radiusKm: near.reachKm, date }),
  });
