import { eventStatus } from '../../../../domain/events/events.js';
import { useEvent } from '../../api/alerts';
import { serverNow } from '../../api/client';
import { useSeenInExplore } from '../../api/explore';
import { readTrip, useCachedTripCards } from '../../sync';

/** When an event cannot be loaded, `data` is the copy in a cached trip or Explore's last results. One that is gone shows none. */
export function useEventOrCopy(eventId) {
  const { data, error, refetch } = useEvent(eventId);
  const inTrips = (useCachedTripCards() ?? []).map(({ id }) => readTrip(id)?.events?.[eventId]);
  const seen = useSeenInExplore('events', eventId);
  const copy = [...inTrips, seen].find((event) => event?.startsAt);
  const kept = error && copy ? { ...copy, status: eventStatus(copy, serverNow()) } : undefined;
  return { data: error?.status === 404 ? undefined : (data ?? kept), error, refetch };
}
