import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';

/** What a draft works around. When a companion changes any of it, the draft is made again. */
const planOf = ({ days, stops, travelMode }) => [
  travelMode,
  days.map(({ id, date, cityId }) => [id, date, cityId]),
  stops.map(({ id, dayId, orderIndex, time }) => [id, dayId, orderIndex, time]),
];

/** A draft for `request`. `beforeAsking` must give the server whatever edits of the trip it lacks. */
export const useDraft = (trip, request, beforeAsking) =>
  useQuery({
    queryKey: ['draft', trip.id, request, planOf(trip)],
    async queryFn() {
      await beforeAsking();
      return api.send('post', `/trips/${trip.id}/draft`, request);
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
