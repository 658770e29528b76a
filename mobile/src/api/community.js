import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { pointText } from '../../../domain/geo/points.js';
import { useUser } from '../store/session';
import { addDays } from '../../../domain/dates.js';
import { api } from './client';
import { listAll } from './listAll';
import { queryClient } from './queryClient';
import { useCachedQuery } from '../offline/useCachedQuery';

const FEED = '/community/trips';
const STRIP_LENGTH = 6;

// Trips are placed by their city, so the server has no use for a finer position.
const roughly = ({ lat, lng }) => pointText({ lat: lat.toFixed(1), lng: lng.toFixed(1) });

export const refreshCommunity = () => queryClient.invalidateQueries({ queryKey: ['community'] });

export function useCommunityFeed({ near, ...filters }) {
  const params = { ...filters, near: near ? roughly(near) : undefined };
  return useInfiniteQuery({
    queryKey: ['community', 'feed', params],
    queryFn: ({ pageParam, signal }) => api.get(FEED, { ...params, cursor: pageParam }, { signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
}

/** A city's most copied trips, or else the nearest, or else the newest. */
export function useCommunityStrip({ cityId, near }) {
  const params = cityId ? { cityId, sort: 'copied' } : near && { sort: 'nearest', near: roughly(near) };
  return useCachedQuery({
    cacheAs: `community:${cityId ?? 'explore'}`,
    queryKey: ['community', 'strip', params ?? null],
    queryFn: ({ signal }) => api.get(FEED, { ...params, limit: STRIP_LENGTH }, { signal }),
  });
}

export function useCommunityTrip(id) {
  const viewerId = useUser()?.id;
  return useQuery({
    queryKey: ['community', 'trip', id, viewerId],
    queryFn: ({ signal }) => api.get(`${FEED}/${encodeURIComponent(id)}`, undefined, { signal }),
    staleTime: 0,
  });
}

/** `{ id, trip }` for each saved trip. `trip` is its card, or null while it is unpublished or hidden. */
export const useSavedTrips = () =>
  useCachedQuery({
    cacheAs: 'saved-trips',
    queryKey: ['community', 'saved'],
    queryFn: () => listAll('/saved-trips'),
    staleTime: 0,
  });

/** A mutation that takes whether the trip should be saved. */
export function useTripSaving(id, options) {
  const path = `/saved-trips/${id}`;
  const refresh = (...key) => queryClient.invalidateQueries({ queryKey: ['community', ...key] });
  return useMutation({
    scope: { id: path },
    mutationFn: (isSaved) => (isSaved ? api.put(path) : api.delete(path)),
    onSuccess: () => Promise.all([refresh('saved'), refresh('trip', id)]),
    ...options,
  });
}

export const endCopyCheck = (tripId) => api.delete(`/trips/${tripId}/copy-check`);

/** If a try with another date turns out to have made the copy already, that copy moves to this date. */
export const copyCommunityTrip = (id, { startDate }) =>
  api.post(`${FEED}/${id}/copy`, { startDate }).catch((error) => {
    const { earlier } = error;
    if (!earlier) throw error;
    const endDate = addDays(startDate, earlier.days.length - 1);
    return api.patch(`/trips/${earlier.id}`, { startDate, endDate, confirm: true });
  });
