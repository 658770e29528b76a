import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { deviceDate, HOUR_MS, MINUTE_MS } from '../../../domain/dates.js';
import { guideCovers, placeFactsIn } from '../../../domain/meals/diningGuide.js';
import { pointText } from '../../../domain/geo/points.js';
import { ownIllMonths } from '../../../domain/places/visits.js';
import { cachedAs, isCachedResult, readCachedResult, useCachedQuery } from '../offline/useCachedQuery';
import { storage } from '../services/storage';
import { accountKey } from '../store/session';
import { useOwnVisits } from '../store/visits';
import { useSync } from '../sync';
import { api } from './client';
import { queryClient } from './queryClient';

const GUIDE_FRESH_MS = 6 * HOUR_MS;
const GUIDE_RETRY_MS = 20_000;
// On a weak signal, the places saved with the trip are better than a long wait.
const SUGGESTION_WAIT_MS = 4000;

const guideName = (tripId) => `dining:${tripId}`;

// Everything that shows a stop reads its hours from here, so they agree and hundreds of rows need no query each.
const useHoursByTrip = create(() => ({}));

const factsOfGuides = new Map();

function shareFacts(tripId) {
  const facts = factsOfGuides.get(tripId);
  const own = ownIllMonths(useOwnVisits.getState().reports, deviceDate(new Date()));
  const hours = replaceEqualDeep(hoursOnPhone(tripId), { ...facts, illMonths: { ...own, ...facts.illMonths } });
  if (hours !== hoursOnPhone(tripId)) useHoursByTrip.setState({ [tripId]: hours });
}

function shareHours(tripId, guide) {
  factsOfGuides.set(tripId, placeFactsIn(guide, deviceDate(new Date())));
  shareFacts(tripId);
}

// The user's own report of an illness marks their stops at once, though no guide has it yet.
useOwnVisits.subscribe(({ reports }, before) => {
  if (reports !== before.reports) for (const tripId of factsOfGuides.keys()) shareFacts(tripId);
});

/** Hours and illnesses by place id, for `stopState`. They are there for current and upcoming trips, and any that has been opened. */
export const useTripHours = (tripId) => useHoursByTrip((byTrip) => byTrip[tripId]);

export const hoursOnPhone = (tripId) => useHoursByTrip.getState()[tripId];

const guideQuery = (tripId) => ({
  queryKey: ['dining', tripId],
  queryFn: () => api.get(`/trips/${tripId}/dining`),
  staleTime: GUIDE_FRESH_MS,
  // A guide that was dropped from memory would be downloaded again at the next check.
  gcTime: Infinity,
});

/** A trip's dining guide, saved on the phone. It is fetched again when the server's copy of the trip outgrows it. */
export function useDiningGuide(tripId) {
  const trip = useSync((state) => state.snapshots[tripId]?.trip);
  const query = useCachedQuery({
    ...guideQuery(tripId),
    cacheAs: guideName(tripId),
    enabled: Boolean(trip),
    refetchInterval: ({ state }) => state.status === 'error' && GUIDE_RETRY_MS,
  });

  const { data: guide, isCached, refetch } = query;
  useEffect(() => {
    if (trip && guide && !isCached && !guideCovers(guide, trip)) refetch();
  }, [trip, guide, isCached, refetch]);
  useEffect(() => {
    if (guide) shareHours(tripId, guide);
  }, [tripId, guide]);
  return query;
}

const visitsCheckedAt = new Map();

/** A visit report revises no trip, so only asking tells that a guide's counts are out of date. */
async function haveVisitsChanged(tripId, guide) {
  const fetchedAt = queryClient.getQueryState(guideQuery(tripId).queryKey).dataUpdatedAt;
  const ageMs = Date.now() - Math.max(fetchedAt, visitsCheckedAt.get(tripId) ?? 0);
  if (ageMs < MINUTE_MS || guide.covers.placeIds.length === 0) return false;
  const visits = await api.get(`/trips/${tripId}/visits`);
  visitsCheckedAt.set(tripId, Date.now());
  return replaceEqualDeep(guide.visits, visits) !== guide.visits;
}

/** Brings the saved guide of a trip up to date, whether or not the trip is open. */
export async function saveDiningGuide(userId, trip) {
  const query = { ...guideQuery(trip.id), ...cachedAs(userId, guideName(trip.id)) };
  const known = await queryClient.ensureQueryData(query);
  const isOutdated = isCachedResult(known) || !guideCovers(known, trip) || (await haveVisitsChanged(trip.id, known));
  shareHours(trip.id, await queryClient.fetchQuery(isOutdated ? { ...query, staleTime: 0 } : query));
}

export async function loadCachedHours(userId, tripId) {
  const guide = !hoursOnPhone(tripId) && (await readCachedResult(userId, guideName(tripId)));
  if (guide && !hoursOnPhone(tripId)) shareHours(tripId, guide);
}

/** A guide tells where a trip's stops are, so none stays on the phone without its trip. */
export async function dropOtherGuides(userId, tripIds) {
  const prefix = accountKey(userId, `cache:${guideName('')}`);
  const isOther = (key) => key.startsWith(prefix) && !tripIds.includes(key.slice(prefix.length));
  await storage.multiRemove((await storage.getAllKeys()).filter(isOther));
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
