import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCachedQuery } from '../offline/useCachedQuery';
import { useUser } from '../store/session';
import { INTERESTS } from './alerts';
import { api } from './client';

const CALENDAR_ADDRESS = ['calendar-address'];

/** The events that the user is interested in, which open offline. */
export const useInterests = () =>
  useCachedQuery({
    cacheAs: 'interests',
    queryKey: [...INTERESTS, 'list'],
    queryFn: async () => (await api.get('/me/interests')).items,
    enabled: Boolean(useUser()),
    staleTime: 0,
  });

/** `mutate(true)` keeps the event in the list, and `mutate(false)` takes it out. The phone's reminders follow. */
export function useSetInterest(eventId, { onError }) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (isInterested) => api[isInterested ? 'put' : 'delete'](`/events/${eventId}/interest`),
    onSuccess: () => client.invalidateQueries({ queryKey: INTERESTS }),
    onError,
  });
}

/** `query.data` is null with no address. Its `url` is known only from `replace`, since the server keeps just a hash. */
export function useCalendarAddress({ onError }) {
  const client = useQueryClient();
  const query = useQuery({ queryKey: CALENDAR_ADDRESS, queryFn: () => api.get('/me/event-feed') });
  const onSettled = () => client.invalidateQueries({ queryKey: CALENDAR_ADDRESS });
  const replace = useMutation({ mutationFn: () => api.send('post', '/me/event-feed'), onSettled, onError });
  const remove = useMutation({ mutationFn: () => api.delete('/me/event-feed'), onSettled, onError });
  return { query, replace, remove };
}
