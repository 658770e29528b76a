import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { HOUR_MS } from '../../../domain/dates.js';
import { guideCovers } from '../../../domain/meals/diningGuide.js';
import { pointText } from '../../../domain/geo/points.js';
import { useSync } from '../sync';
import { api } from './client';
import { useKeptQuery } from '../offline/useKeptQuery';

const GUIDE_FRESH_MS = 6 * HOUR_MS;
const GUIDE_RETRY_MS = 20_000;
// On a weak signal, the places kept with the trip are better than a long wait.
const SUGGESTION_WAIT_MS = 4000;

export const guideName = (tripId) => `dining:${tripId}`;

/** The hours of each place in a guide, by its id. */
const hoursInGuide = (guide) => ({
  ...Object.fromEntries(guide.nearby.map((place) => [place.id, place.hours])),
  ...guide.hours,
});

// Everything that shows a stop reads its hours from here, so they agree and hundreds of rows need no query each.
const useHoursByTrip = create(() => ({}));

function shareHours(tripId, guide) {
  const hours = replaceEqualDeep(hoursOnPhone(tripId), hoursInGuide(guide));
  if (hours !== hoursOnPhone(tripId)) useHoursByTrip.setState({ [tripId]: hours });
}

/** Hours by place id, for `stopState`. They are there for current and upcoming trips, and any that has been opened. */
export const useTripHours = (tripId) => useHoursByTrip((byTrip) => byTrip[tripId]);

export const hoursOnPhone = (tripId) => useHoursByTrip.getState()[tripId];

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
  useEffect(() => {
    if (guide) shareHours(tripId, guide);
  }, [tripId, guide]);
  return query;
}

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
