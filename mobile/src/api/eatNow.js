import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../domain/dates.js';
import { coarsePosition } from '../../../domain/events/alerts.js';
import { pointText } from '../../../domain/geo/points.js';
import { api } from './client';

const FRESH_MS = 5 * MINUTE_MS;
const RETRY_MS = 15_000;
// On a weak signal, the places saved on the phone are better than a long wait.
const WAIT_MS = 5000;

/** The `places` and `truckStops` that may be open around a point, which the server is told only to about 1 km. */
export function useOpenAround(point) {
  const near = point ? pointText(coarsePosition(point)) : null;
  return useQuery({
    // Under 'explore', so that it is asked again after the user adds or corrects a place.
    queryKey: ['explore', 'eat-now', near],
    queryFn: async ({ signal }) => {
      const { items, truckStops } = await api.get('/eat-now', { near }, { signal, timeout: WAIT_MS });
      return { places: items, truckStops };
    },
    enabled: Boolean(near),
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_MS : FRESH_MS),
  });
}

const positionOf = ({ lat, lng }) => ({ lat, lng });

/** The routed walks from a stop, by place id. Never pass the user's own position, which this would send exactly. */
export function useWalksFrom(stop, places) {
  const pairs = stop ? places.map((place) => ({ from: positionOf(stop), to: positionOf(place) })) : [];
  const { data } = useQuery({
    queryKey: ['walks', pairs],
    queryFn: () => api.send('post', '/routes', { pairs, mode: 'walk' }),
    enabled: pairs.length > 0,
    staleTime: Infinity,
  });
  return new Map(data?.items.flatMap((route, i) => (route.available ? [[places[i].id, route]] : [])));
}
