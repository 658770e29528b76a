import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { hasLocation, pointText } from '../../../domain/geo.js';
import { MAX_SEARCH_LENGTH } from '../../../domain/schemas/geography.js';
import { clip } from '../../../domain/text.js';
import { api } from './client';

/** What matches `text`, nearest first. Earlier results stay while the next ones load. Empty text asks nothing. */
export function useSearch(text, near) {
  const params = { q: clip(text, MAX_SEARCH_LENGTH), near: hasLocation(near) ? pointText(near) : undefined, limit: 10 };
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
    queryKey: ['listingCoverage', pointText(near)],
    queryFn: () => api.get('/listing-coverage', { near: pointText(near) }),
  });
