import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from '../i18n';
import { useCachedQuery } from '../offline/useCachedQuery';
import { useIsPlus } from '../store/session';
import { flushQueue, tripActions } from '../sync';
import { api, refreshUser } from './client';
import { refreshCommunity } from './community';
import { queryClient } from './queryClient';

/** The server's side of publishing one trip: `status` (a query) and the calls that change it. */
export function usePublishing(tripId, revision, { onChoiceError }) {
  const { t } = useTranslation();
  const path = `/trips/${tripId}/publish`;
  const queryKey = ['publishing', tripId];
  const status = useQuery({
    queryKey,
    async queryFn() {
      // The trip may have been made offline a moment ago.
      await flushQueue(tripId);
      return api.get(path);
    },
    gcTime: 0,
  });

  // A write to the trip can withdraw something from the published one, and buying Plus allows publishing.
  const isPlus = useIsPlus();
  const { refetch } = status;
  useEffect(() => {
    refetch();
  }, [refetch, revision, isPlus]);

  const choosing = useMutation({
    scope: { id: path },
    mutationFn: (choices) => api.patch(path, choices),
    async onSuccess(fresh) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, fresh);
      refreshCommunity();
    },
    onError: onChoiceError,
  });

  async function catchUp() {
    refreshCommunity();
    await tripActions.refreshTrip(tripId);
    await refetch();
  }

  async function publish(request) {
    if (!(await flushQueue(tripId))) throw new Error(t('publishing.unsent'));
    try {
      await api.post(path, request, { repeatable: true });
    } catch (error) {
      // The preview was drawn from an old copy of the trip or of the user's home area, so read both again.
      if (error.code === 'preview_changed') await Promise.all([refreshUser(), catchUp()]);
      throw error;
    }
    await catchUp();
  }

  async function unpublish() {
    await api.delete(path);
    await catchUp();
  }

  return {
    ...{ status, publish, unpublish },
    setMasks: (masks) => choosing.mutate({ masks }),
    hideReports: (onSuccess) => choosing.mutate({ showReports: false }, { onSuccess }),
    isChoosing: choosing.isPending,
  };
}

/** Which stops the owner chose to mask or show, by stop id. Only the owner can read this. */
export const useMasks = (trip) =>
  useCachedQuery({
    cacheAs: `masks:${trip.id}`,
    queryKey: ['masks', trip.id],
    queryFn: async () => (await api.get(`/trips/${trip.id}/publish`)).choices.masks,
    enabled: trip.role === 'owner',
    staleTime: 0,
  });
