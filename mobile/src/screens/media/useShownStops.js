import { homeOf, isMasked } from '../../../../domain/masking.js';
import { stopsByDay } from '../../../../domain/ordering.js';
import { api } from '../../api/client';
import { useKeptQuery } from '../../api/useKeptQuery';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';

/** The stops that publishing would show, in order. Only the owner can read their own choices of what to mask. */
export function useShownStops(trip) {
  const home = homeOf(useUser() ?? {});
  const { data: masks = {}, isFetching } = useKeptQuery({
    keepAs: `masks:${trip.id}`,
    queryKey: ['masks', trip.id],
    queryFn: async () => (await api.get(`/trips/${trip.id}/publish`)).choices.masks,
    enabled: trip.role === 'owner',
    staleTime: 0,
  });
  const offline = useOffline();
  return {
    shown: [...stopsByDay(trip.days, trip.stops).values()]
      .flat()
      .filter((stop) => !isMasked(stop, { masks, home, places: trip.places })),
    isChecking: isFetching && !offline,
  };
}
