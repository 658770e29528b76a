import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useUser } from '../store/session';
import { listAll } from './listAll';
import { api } from './client';
import { useKeptQuery } from '../offline/useKeptQuery';

export const SAVED_PLACES = ['savedPlaces'];

/** Every saved place, last saved first. They open offline too. */
export const useSavedPlaces = () =>
  useKeptQuery({
    keepAs: 'saved-places',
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
