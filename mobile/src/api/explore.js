import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { coarsePosition } from '../../../domain/alerts.js';
import { levelsFrom, NO_FILTERS, wantsEvents, wantsTrucks } from '../../../domain/explore.js';
import { pointText } from '../../../domain/geo.js';
import { LIMITS } from '../../../domain/limits.js';
import { api } from './client';
import { queryClient } from './queryClient';
import { SAVED_PLACES, useSavedPlaces } from './savedPlaces';
import { useKeptQuery } from './useKeptQuery';

const KEEP_AS = 'explore-results';
const NOTHING = { items: [], next: null };

/** The point that the server is told. The user's own position is rounded to about 1 km. */
export const searchPoint = ({ kind, lat, lng }) => (kind === 'here' ? coarsePosition({ lat, lng }) : { lat, lng });

async function search(area, filters, signal) {
  const around = { near: pointText(searchPoint(area)), radiusKm: area.radiusKm, limit: LIMITS.pageSize };
  const list = (path, params) => api.get(path, { ...around, ...params }, { signal });
  const gfLevel = filters.level && levelsFrom(filters.level).join();
  const [places, events, truckStops] = await Promise.all([
    list('/places', { type: filters.type, gfLevel }),
    wantsEvents(filters) ? list('/events', { from: filters.from, to: filters.to }) : NOTHING,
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

const resultsKey = (area, filters) => ['explore', 'results', area, filters];

/** Results carry the area's `unfiltered` ones, so that the copy for offline use is not cut down to the last filter. */
async function searchAndWiden(area, filters, signal) {
  const isFiltered = Boolean(filters.type || filters.level);
  const unfiltered = isFiltered ? queryClient.getQueryData(resultsKey(area, NO_FILTERS)) : undefined;
  return { ...(await search(area, filters, signal)), unfiltered };
}

const widest = (results) => results?.unfiltered ?? results;

/** What is in an area. While a search loads, or if it fails, `data` is the last result, with the `area` that it is for. */
export function useExploreResults(area, filters) {
  const query = useKeptQuery({
    keepAs: KEEP_AS,
    queryKey: resultsKey(area, filters),
    queryFn: ({ signal }) => searchAndWiden(area, filters, signal),
    enabled: Boolean(area),
  });
  const [latest, setLatest] = useState();
  const fresh = query.isKept ? undefined : query.data;
  if (fresh && fresh !== latest) setLatest(fresh);
  return { ...query, data: fresh ?? widest(latest ?? query.data), isCurrent: Boolean(fresh) };
}

export const refreshResults = (only) =>
  queryClient.refetchQueries({ queryKey: ['explore', 'results'], type: 'active', ...only }, { cancelRefetch: false });

export const useLastResults = () =>
  widest(useKeptQuery({ keepAs: KEEP_AS, queryKey: ['explore', 'last'], enabled: false }).data);

/** One record, with a copy from this phone standing in until it loads. A record that is gone shows no old copy. */
function useRecord(path, copy) {
  const { data, error, refetch } = useQuery({ queryKey: ['explore', path], queryFn: () => api.get(path) });
  return { data: error?.status === 404 ? undefined : (data ?? copy), error, refetch };
}

/** `trips` are the cached trips that stop there. */
export function usePlace(placeId, trips) {
  const saved = useSavedPlaces().data ?? [];
  const found = useLastResults()?.places ?? [];
  const copies = [...trips.map((trip) => trip.places[placeId]), ...saved, ...found];
  return useRecord(
    `/places/${encodeURIComponent(placeId)}`,
    copies.find((place) => place?.id === placeId),
  );
}

export function useTruckStop(id) {
  const copy = useLastResults()?.truckStops.find((truckStop) => truckStop.id === id);
  return useRecord(`/truck-stops/${encodeURIComponent(id)}`, copy);
}

/** Listed places within `radiusM` of a point, to warn of a duplicate. */
export const usePlacesAt = (point, radiusM) =>
  useQuery({
    queryKey: ['explore', 'at', point && pointText(point)],
    queryFn: () => api.get('/places', { near: pointText(point), radiusKm: radiusM / 1000 }),
    enabled: Boolean(point),
  }).data?.items ?? [];

async function submit(path, input) {
  const record = await api.post(path, input);
  for (const queryKey of [['explore'], SAVED_PLACES]) queryClient.invalidateQueries({ queryKey });
  return record;
}

export const submitPlace = (input) => submit('/places', input);

export const submitTruckStop = (input) => submit('/truck-stops', input);
