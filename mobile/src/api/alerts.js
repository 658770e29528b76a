import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLoadMore } from '../hooks/useLoadMore';
import { api } from './client';
import { useKeptQuery } from '../offline/useKeptQuery';

const ALERTS = ['alerts'];
export const WISHLIST = ['wishlist'];

// New alerts also arrive through the push channel; this catches changes and quiet hours.
const COUNT_EVERY_MS = 30_000;

export const useAlertCounts = () =>
  useQuery({
    queryKey: [...ALERTS, 'counts'],
    queryFn: () => api.get('/alerts/counts'),
    refetchInterval: COUNT_EVERY_MS,
  }).data ?? { unread: 0, waiting: 0 };

export const useUnreadAlertCount = () => useAlertCounts().unread;

/** The newest alerts, which open offline, and `loadMore` for older ones. */
export function useAlertHistory() {
  const newest = useKeptQuery({
    keepAs: 'alerts',
    queryKey: [...ALERTS, 'newest'],
    queryFn: () => api.get('/alerts'),
    staleTime: 0,
  });
  const from = newest.data?.next;
  const older = useInfiniteQuery({
    queryKey: [...ALERTS, 'older', from],
    queryFn: ({ pageParam }) => api.get('/alerts', { cursor: pageParam }),
    initialPageParam: from,
    getNextPageParam: (page) => page.next,
    // Older pages load only when asked for. From then on they are refreshed with the rest.
    enabled: (query) => query.state.data !== undefined,
  });
  const data = newest.data && [newest.data, ...(older.data?.pages ?? [])].flatMap((page) => page.items);
  const loadMore = useLoadMore({
    ...older,
    hasNextPage: older.data ? older.hasNextPage : Boolean(from),
    isFetching: newest.isFetching || older.isFetching,
    // This list has no Retry button, so reaching its end again is the retry.
    isFetchNextPageError: false,
  });
  return { ...newest, data, loadMore };
}

/** A new alert often means a new event in a followed city, so the two are read again together. */
export function refreshAlerts(client) {
  for (const queryKey of [ALERTS, WISHLIST]) client.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** With no `ids`, all of them. */
export async function markAlertsRead(client, ids) {
  await api.post('/alerts/read', { ids }, { repeatable: true });
  await client.invalidateQueries({ queryKey: ALERTS });
}

export const useWishlist = () =>
  useKeptQuery({ keepAs: 'wishlist', queryKey: WISHLIST, queryFn: async () => (await api.get('/wishlist')).items });

export const useCity = (cityId) =>
  useQuery({
    queryKey: ['city', cityId],
    queryFn: () => api.get(`/cities/${cityId}`),
    enabled: Boolean(cityId),
    staleTime: Infinity,
  });

export const useEvent = (eventId) =>
  useQuery({
    queryKey: ['events', eventId],
    queryFn: () => api.get(`/events/${eventId}`),
    enabled: Boolean(eventId),
    staleTime: 0,
  });

export const refreshEventLists = (client) =>
  Promise.all([['events'], ['explore'], WISHLIST, ALERTS].map((queryKey) => client.invalidateQueries({ queryKey })));
