import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { eventStatus } from '../../../domain/events/events.js';
import { serverNow } from '../store/connection';
import { readTrip, useCachedTripCards } from '../sync';
import { ALERTS, WISHLIST } from './alerts';
import { api } from './client';
import { useSeenInExplore } from './explore';
import { useInterests } from './interests';

export const useEvent = (eventId) =>
  useQuery({
    queryKey: ['events', eventId],
    queryFn: () => api.get(`/events/${eventId}`),
    enabled: Boolean(eventId),
    staleTime: 0,
  });

/** When an event cannot be loaded, `data` is a copy saved on this phone. One that is gone shows none. */
export function useEventOrCopy(eventId) {
  const { data, error, refetch } = useEvent(eventId);
  const inTrips = (useCachedTripCards() ?? []).map(({ id }) => readTrip(id)?.events?.[eventId]);
  const seen = useSeenInExplore('events', eventId);
  const interest = useInterests().data?.find(({ id }) => id === eventId);
  const copy = [interest, ...inTrips, seen].find((event) => event?.startsAt);
  const cached = error && copy ? { ...copy, status: eventStatus(copy, serverNow()) } : undefined;
  return { data: error?.status === 404 ? undefined : (data ?? cached), error, refetch };
}

export const useCityEvents = (cityId) =>
  useQuery({
    queryKey: ['events', 'city', cityId],
    queryFn: () => api.get('/events', { cityId, dates: 'next', limit: 100 }),
    staleTime: 0,
  });

const refreshEventLists = (client) =>
  Promise.all([['events'], ['explore'], WISHLIST, ALERTS].map((queryKey) => client.invalidateQueries({ queryKey })));

/** For one form. `save` edits the event with `eventId`, or else posts a new one, which `findDuplicate` checks first. */
export function useSaveEvent(eventId) {
  const client = useQueryClient();
  const mayBePosted = useRef(false);

  // If a post whose reply was lost did arrive, what the user has changed since becomes an edit of it.
  const post = (input) =>
    api.post('/events', input).catch((error) => {
      if (error.code === 'outcome_unknown') mayBePosted.current = true;
      if (error.code !== 'already_saved') throw error;
      return api.patch(`/events/${error.earlier.id}?dates=following`, input);
    });

  async function findDuplicate(input) {
    // The search would find the user's own event.
    if (eventId || mayBePosted.current) return undefined;
    return (await api.send('post', '/events/duplicates', input)).items[0];
  }

  /** For a series, `dates` is `this` or `following`. */
  async function save(input, dates) {
    const saved = await (eventId ? api.patch(`/events/${eventId}?dates=${dates}`, input) : post(input));
    refreshEventLists(client);
    return saved;
  }
  return { findDuplicate, save };
}

export function useCancelEvent(eventId, { onError }) {
  const client = useQueryClient();
  const mutationFn = (dates) => api.post(`/events/${eventId}/cancel?dates=${dates}`);
  return useMutation({ mutationFn, onSuccess: () => refreshEventLists(client), onError });
}
