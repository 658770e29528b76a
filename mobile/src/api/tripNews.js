import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';

export const NEWS_COUNTS = 'trip-news-counts';

const countsById = ({ items }) => Object.fromEntries(items.map(({ tripId, count }) => [tripId, count]));

/** How many changes the user has yet to see, by trip id. It is asked again only when a shared trip has changed. */
export function useNewsCounts(cards = []) {
  const revisions = cards.filter(({ members }) => members.length > 1).map(({ id, revision }) => [id, revision]);
  return useQuery({
    queryKey: [NEWS_COUNTS, revisions],
    queryFn: () => api.get('/me/trip-news').then(countsById),
    enabled: revisions.length > 0,
    placeholderData: keepPreviousData,
  }).data;
}
