import { homeOf, isMasked, isMaskedInCase } from '../../../../domain/community/masking.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { useMasks } from '../../api/publishing';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';

/** The stops that publishing would show, in order. `withDoubtful` adds those that it masks only as a precaution. */
export function useShownStops(trip, { withDoubtful } = {}) {
  const home = homeOf(useUser() ?? {});
  const { data: masks = {}, isFetching } = useMasks(trip);
  const offline = useOffline();
  const masking = { masks, home, places: trip.places };
  const stops = [...stopsByDay(trip.days, trip.stops).values()].flat();
  return {
    shown: stops.filter((stop) => !isMasked(stop, masking) || (withDoubtful && isMaskedInCase(stop, masking))),
    hasDoubtful: trip.role === 'owner' && stops.some((stop) => isMaskedInCase(stop, masking)),
    isChecking: isFetching && !offline,
  };
}
