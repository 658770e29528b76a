import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { coarsePosition } from '../../../domain/events/alerts.js';
import { levelsFrom, mergeResults, NO_FILTERS, wantsEvents, wantsTrucks } from '../../../domain/places/explore.js';
import { pointText } from '../../../domain/geo/points.js';
import { LIMITS } from '../../../domain/limits.js';
import { readCachedResult, useCachedQuery } from '../offline/useCachedQuery';
import { useUser } from '../store/session';
import { readTrip, useCachedTripCards } from '../sync';
import { api } from './client';
import { queryClient } from './queryClient';
import { SAVED_PLACES, useSavedPlaces } from './places';

const RESULTS_NAME = 'explore-results';
const PATHS = { places: '/places', truckStops: '/truck-stops' };
const NOTHING = { items: [], next: null };

/** The point that the server is told. The user's own position is rounded to about 1 km. */
export const searchPoint = ({ kind, lat, lng }) => (kind === 'here' ? coarsePosition({ lat, lng }) : { lat, lng });

function useLastSearch() {
  const userId = useUser()?.id;
  const queryFn = async () => (await readCachedResult(userId, RESULTS_NAME)) ?? null;
  return useQuery({ queryKey: ['last-search'], queryFn, staleTime: 0, gcTime: 0 }).data ?? undefined;
}

async function search(area, filters, signal) {
  const around = { near: pointText(searchPoint(area)), radiusKm: area.radiusKm, limit: LIMITS.pageSize };
  const list = (path, params) => api.get(path, { ...around, ...params }, { signal });
  const gfLevel = filters.level && levelsFrom(filters.level).join();
  const [places, events, truckStops] = await Promise.all([
    list('/places', {
      type: filters.type,
      gfLevel,
      q: filters.q || null,
      openNow: filters.openNow || null,
      hours: true,
    }),
    wantsEvents(filters) ? list('/events', { from: filters.from, to: filters.to, dates: 'next' }) : NOTHING,
    wantsTrucks(filters) ? list('/truck-stops', { gfLevel }) : NOTHING,
  ]);
  return {
    area,
    places: places.items,
    hasMore: Boolean(places.next),
    events: events.items,
    truckStops: truckStops.items,
  };
}

const widest = (results) => results?.unfiltered ?? results;

const searchedCircle = (area) => `${pointText(searchPoint(area))} ${area.radiusKm}`;

/** Results carry, as `unfiltered`, all that was seen of their area under any filter. That is what shows offline. */
async function searchAndMerge(userId, area, filters, signal) {
  const fresh = await search(area, filters, signal);
  const earlier = widest(await readCachedResult(userId, RESULTS_NAME));
  const isSameArea = earlier && searchedCircle(earlier.area) === searchedCircle(area);
  // Dates, words and "Open now" are for the moment, so only the other filters come back when the app is opened again.
  const keptFilters = { ...NO_FILTERS, type: filters.type, level: filters.level };
  return { ...fresh, keptFilters, unfiltered: isSameArea ? mergeResults(earlier, fresh, filters) : undefined };
}

/** What is in an area. While a search loads, or if it fails, `data` is the last result, with the `area` that it is for. */
export function useExploreResults(area, filters) {
  const userId = useUser()?.id;
  const lastSearch = useLastSearch();
  const query = useCachedQuery({
    cacheAs: RESULTS_NAME,
    queryKey: ['explore', 'results', area, filters],
    queryFn: ({ signal }) => searchAndMerge(userId, area, filters, signal),
    enabled: Boolean(area),
  });
  const [latest, setLatest] = useState();
  const fresh = query.isCached ? undefined : query.data;
  if (fresh && fresh !== latest) setLatest(fresh);
  return { ...query, data: fresh ?? widest(latest ?? lastSearch), isCurrent: Boolean(fresh) };
}

export const refreshResults = (only) =>
  queryClient.refetchQueries({ queryKey: ['explore', 'results'], type: 'active', ...only }, { cancelRefetch: false });

export const useLastResults = () => widest(useLastSearch());

export const useLastFilters = () => useLastSearch()?.keptFilters;

/** The copy of one of Explore's `places`, `events` or `truckStops` that is saved on this phone. */
export const useSeenInExplore = (list, id) => useLastResults()?.[list].find((item) => item.id === id);

const pathOf = (list, id) => `${PATHS[list]}/${encodeURIComponent(id)}`;

/** One record, with a copy from this phone standing in until it loads. A record that is gone shows no old copy. */
function useRecord(path, copy) {
  const { data, error, refetch } = useQuery({ queryKey: ['explore', path], queryFn: () => api.get(path) });
  return { data: error?.status === 404 ? undefined : (data ?? copy), error, refetch };
}

/** The places that Plan B and Eat now have to hand, so that any which they offer opens with no signal. */
const offeredToEat = () => [
  ...queryClient.getQueriesData({ queryKey: ['dining'] }).flatMap(([, guide]) => guide?.nearby ?? []),
  ...queryClient.getQueriesData({ queryKey: ['explore', 'eat-now'] }).flatMap(([, open]) => open?.places ?? []),
];

/** `trips` are the cached trips that stop there. */
export function usePlace(placeId, trips) {
  const saved = useSavedPlaces().data ?? [];
  const seen = useSeenInExplore('places', placeId);
  const copies = [...trips.map((trip) => trip.places[placeId]), ...saved, seen, ...offeredToEat()];
  return useRecord(
    pathOf('places', placeId),
    copies.find((place) => place?.id === placeId),
  );
}

export function useTruckStop(id) {
  const inTrips = (useCachedTripCards() ?? []).map((card) => readTrip(card.id)?.truckStops?.[id]);
  const copies = [...inTrips, useSeenInExplore('truckStops', id)];
  return useRecord(
    pathOf('truckStops', id),
    copies.find((truckStop) => truckStop?.truckName),
  );
}

/** A place or truck stop as it is on the server now, to fill a form from. */
export const useSubmission = (list, id) =>
  useQuery({ queryKey: ['submission', id], queryFn: () => api.get(pathOf(list, id)), gcTime: 0 });

/** Listed places within `radiusM` of a point, to warn of a duplicate. */
export const usePlacesAt = (point, radiusM) =>
  useQuery({
    queryKey: ['explore', 'at', point && pointText(point)],
    queryFn: () => api.get('/places', { near: pointText(point), radiusKm: radiusM / 1000 }),
    enabled: Boolean(point),
  }).data?.items ?? [];

async function thenRefresh(writing) {
  const record = await writing;
  for (const queryKey of [['explore'], SAVED_PLACES]) queryClient.invalidateQueries({ queryKey });
  return record;
}

// `list` is `places` or `truckStops`.
export const addSubmission = (list, input) => thenRefresh(api.post(PATHS[list], input));

export const correctSubmission = (list, id, changes) => thenRefresh(api.patch(pathOf(list, id), changes));

export const withdrawSubmission = (list, id) => thenRefresh(api.delete(pathOf(list, id)));
