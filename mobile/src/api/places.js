import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { pointText } from '../../../domain/geo/points.js';
import { useCachedQuery } from '../offline/useCachedQuery';
import { useUser } from '../store/session';
import { api } from './client';
import { listAll } from './listAll';

export const SAVED_PLACES = ['savedPlaces'];

export const useCity = (cityId) =>
  useQuery({
    queryKey: ['city', cityId],
    queryFn: () => api.get(`/cities/${cityId}`),
    enabled: Boolean(cityId),
    staleTime: Infinity,
  });

/** Towns whose names match `q`. Earlier matches stay while the next ones load. */
export const useCitySearch = (q, enabled) =>
  useQuery({
    queryKey: ['cities', q],
    queryFn: ({ signal }) => api.get('/cities', { q, limit: 5 }, { signal }),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

export const useCityPlaces = (city) =>
  useQuery({
    queryKey: ['explore', 'city', city?.id],
    queryFn: () => api.get('/places/suggestions', { near: pointText(city), limit: 10 }),
    enabled: Boolean(city),
  });

export const findAddressAt = (point) => api.get('/reverse', { at: pointText(point) });

/** Every saved place, last saved first. They open offline too. */
export const useSavedPlaces = () =>
  useCachedQuery({
    cacheAs: 'saved-places',
    queryKey: SAVED_PLACES,
    queryFn: async () => (await listAll('/saved-places')).map((saved) => saved.place),
    enabled: Boolean(useUser()),
  });

/** `isSaved` changes at once, and goes back if the server refuses. */
export function useSaving(place, { onError }) {
  const client = useQueryClient();
  const { data } = useSavedPlaces();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (save) =>
      save
        ? api.post('/saved-places', { placeId: place.id }, { repeatable: true })
        : api.delete(`/saved-places/${place.id}`),
    onSuccess: () => client.invalidateQueries({ queryKey: SAVED_PLACES }),
    onError,
    scope: { id: `save:${place.id}` },
  });
  return { isSaved: isPending ? variables : Boolean(data?.some(({ id }) => id === place.id)), setSaved: mutate };
}
