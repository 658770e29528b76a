import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { HOUR_MS } from '../../../domain/dates.js';
import { guideCovers } from '../../../domain/diningGuide.js';
import { pointText } from '../../../domain/geo.js';
import { useSync } from '../sync';
import { api } from './client';
import { useKeptQuery } from './useKeptQuery';

const GUIDE_FRESH_MS = 6 * HOUR_MS;
const GUIDE_RETRY_MS = 20_000;
// On a weak signal, the places kept with the trip are better than a long wait.
const SUGGESTION_WAIT_MS = 4000;

export const guideName = (tripId) => `dining:${tripId}`;

/** A trip's dining guide, kept on the phone. It is fetched again when the server's copy of the trip outgrows it. */
export function useDiningGuide(tripId, { mayFetch = true } = {}) {
  const trip = useSync((state) => state.snapshots[tripId]?.trip);
  const query = useKeptQuery({
    keepAs: guideName(tripId),
    queryKey: ['dining', tripId],
    queryFn: () => api.get(`/trips/${tripId}/dining`),
    enabled: mayFetch && Boolean(trip),
    staleTime: GUIDE_FRESH_MS,
    refetchInterval: ({ state }) => state.status === 'error' && GUIDE_RETRY_MS,
  });

  const { data: guide, isKept, refetch } = query;
  useEffect(() => {
    if (trip && guide && !isKept && !guideCovers(guide, trip)) refetch();
  }, [trip, guide, isKept, refetch]);
  return query;
}

/** The hours of each place in a guide, by its id. */
export const hoursInGuide = (guide) => ({
  ...Object.fromEntries(guide.nearby.map((place) => [place.id, place.hours])),
  ...guide.hours,
});

/** `hoursInGuide` for each current and upcoming trip, so that hundreds of rows need no query each. */
export const useHoursByTrip = create(() => ({}));

export const useTripHours = (tripId) => useHoursByTrip((byTrip) => byTrip[tripId]);

/** The server's candidates for a slot from `mealSlot`. */
export function useMealCandidates({ from, to, date, time, meal }, countryCode) {
  const params = from && { from: pointText(from), to: pointText(to), date, time, meal, countryCode };
  return useQuery({
    queryKey: ['mealSuggestions', params],
    queryFn: () => api.get('/meal-suggestions', params, { timeout: SUGGESTION_WAIT_MS }),
    select: ({ items }) => items.map(({ place }) => place),
    enabled: Boolean(from),
  });
}
