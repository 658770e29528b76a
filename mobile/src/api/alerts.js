import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { coarsePosition } from '../../../domain/events/alerts.js';
import { useLoadMore } from '../hooks/useLoadMore';
import { useCachedQuery } from '../offline/useCachedQuery';
import { api } from './client';

export const ALERTS = ['alerts'];
export const WISHLIST = ['wishlist'];
export const INTERESTS = ['events', 'interests'];
const QUIET_HOURS = ['quiet-hours'];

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
  const newest = useCachedQuery({
    cacheAs: 'alerts',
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
  useCachedQuery({ cacheAs: 'wishlist', queryKey: WISHLIST, queryFn: async () => (await api.get('/wishlist')).items });

export const followCity = (cityId) => api.post('/wishlist', { cityId }, { repeatable: true });

export const unfollowCity = (entryId) => api.delete(`/wishlist/${entryId}`);

export const saveAlertSettings = (changes) => api.patch('/me', changes);

/** Tells the server roughly where the user is, for food truck alerts. */
export const sharePosition = (position) => api.put('/me/location', coarsePosition(position));

export const forgetPosition = () => api.delete('/me/location');

const readQuietHours = () => api.get('/me/quiet-hours');

const writeQuietHours = (hours, timeZone) => api.put('/me/quiet-hours', { ...hours, timeZone });

/** `save.mutate(null)` turns quiet hours off. */
export function useQuietHours() {
  const client = useQueryClient();
  const query = useQuery({ queryKey: QUIET_HOURS, queryFn: readQuietHours });
  const save = useMutation({
    mutationFn: (hours) =>
      hours ? writeQuietHours(hours, getCalendars()[0].timeZone ?? 'UTC') : api.delete('/me/quiet-hours'),
    onSuccess: (hours) => client.setQueryData(QUIET_HOURS, hours),
    scope: { id: 'quiet-hours' },
  });
  return { query, save };
}

/** Quiet hours are the traveller's night wherever they are, so their zone follows the phone's. */
export async function moveQuietHours() {
  const [hours, [{ timeZone }]] = [await readQuietHours(), getCalendars()];
  if (hours && timeZone && hours.timeZone !== timeZone) await writeQuietHours(hours, timeZone);
  return null;
}
