import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, refreshUser } from '../../api/client';
import { refreshCommunity } from '../../api/community';
import { queryClient } from '../../api/queryClient';
import { toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { useIsPlus } from '../../store/session';
import { flushQueue, tripActions } from '../../sync';

/** The server's side of publishing one trip: `standing` (a query) and the calls that change it. */
export function usePublishing(tripId, revision) {
  const { t } = useTranslation();
  const path = `/trips/${tripId}/publish`;
  const queryKey = ['publishing', tripId];
  const standing = useQuery({
    queryKey,
    async queryFn() {
      // The trip may have been made offline a moment ago.
      await flushQueue(tripId);
      return api.get(path);
    },
    gcTime: 0,
  });

  // A write to the trip can withdraw something from the published one, and a purchase lifts the blocker.
  const isPlus = useIsPlus();
  const { refetch } = standing;
  useEffect(() => {
    refetch();
  }, [refetch, revision, isPlus]);

  const masking = useMutation({
    scope: { id: path },
    mutationFn: (masks) => api.patch(path, { masks }),
    async onSuccess(fresh) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, fresh);
      refreshCommunity();
    },
    onError: toastError,
  });

  async function catchUp() {
    refreshCommunity();
    await tripActions.refreshTrip(tripId);
    await refetch();
  }

  async function publish(request) {
    if (!(await flushQueue(tripId))) throw new Error(t('community.publish.unsent'));
    try {
      await api.post(path, request, { repeatable: true });
    } catch (error) {
      // What the preview was drawn from is out of date, and the home area is part of that.
      if (error.code === 'preview_changed') await Promise.all([refreshUser(), catchUp()]);
      throw error;
    }
    await catchUp();
  }

  async function unpublish() {
    await api.delete(path);
    await catchUp();
  }

  return { standing, publish, unpublish, setMasks: masking.mutate, isMasking: masking.isPending };
}
