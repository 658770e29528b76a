import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSync } from '../sync';
import { api } from './client';
import { queryClient } from './queryClient';
import { NEWS_COUNTS } from './tripNews';

async function markSeen(tripId, revision) {
  queryClient.setQueriesData({ queryKey: [NEWS_COUNTS] }, (counts) => counts && { ...counts, [tripId]: 0 });
  // If this fails, the same news is told once more.
  await api.send('put', `/trips/${tripId}/seen`, { revision }).catch(() => null);
}

/**
 * What others changed before this visit, as `{ count, items }`. Whatever reaches the phone from then on counts as
 * seen. Coming back to the app, or to a signal, starts a new visit.
 */
export function useChangesSinceLastVisit(tripId) {
  const revision = useSync(({ snapshots }) => snapshots[tripId]?.trip.revision);
  const isShared = useSync(({ snapshots }) => snapshots[tripId]?.trip.members.length > 1);
  const { data, isSuccess, isFetching } = useQuery({
    queryKey: ['trip-news', tripId],
    queryFn: () => api.get(`/trips/${tripId}/news`),
    enabled: isShared,
    staleTime: 0,
    gcTime: 0,
  });
  const isTold = isSuccess && !isFetching;
  useEffect(() => {
    if (isTold && revision) markSeen(tripId, revision);
  }, [isTold, tripId, revision]);
  return data;
}
