import { homeOf, isMasked, isMaskedInCase } from '../../../../domain/community/masking.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { api } from '../../api/client';
import { useKeptQuery } from '../../offline/useKeptQuery';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';

/**
 * The stops that publishing would show, in order, and `withDoubtful` those too that it masks only in case.
 * Only the owner can read their own choices of what to mask.
 */
export function useShownStops(trip, { withDoubtful } = {}) {
  const home = homeOf(useUser() ?? {});
  const { data: masks = {}, isFetching } = useKeptQuery({
    keepAs: `masks:${trip.id}`,
    queryKey: ['masks', trip.id],
    queryFn: async () => (await api.get(`/trips/${trip.id}/publish`)).choices.masks,
    enabled: trip.role === 'owner',
    staleTime: 0,
  });
  const offline = useOffline();
  const masking = { masks, home, places: trip.places };
  const stops = [...stopsByDay(trip.days, trip.stops).values()].flat();
  return {
    shown: stops.filter((stop) => !isMasked(stop, masking) || (withDoubtful && isMaskedInCase(stop, masking))),
    hasDoubtful: trip.role === 'owner' && stops.some((stop) => isMaskedInCase(stop, masking)),
    isChecking: isFetching && !offline,
  };
}
