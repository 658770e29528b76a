import { useEffect, useMemo, useState } from 'react';
import { eatNow, plannedPosition } from '../../../../domain/meals/eatNow.js';
import { nearestCity, routeOf, whereAt } from '../../../../domain/trips/dayCity.js';
import { useOpenAround } from '../../api/eatNow';
import { useLastResults } from '../../api/explore';
import { useDiningGuide } from '../../api/meals';
import { useTraveller } from '../../api/visits';
import { useMinute } from '../../hooks/useLocalTime';
import { usePosition } from '../../hooks/usePosition';
import { readTrip, useSync, useTripCards } from '../../sync';

// A fix and a reply mostly come within this. Waiting for them keeps the list from changing under a finger.
const FIRST_WAIT_MS = 1200;

function useHasWaited() {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setWaited, FIRST_WAIT_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return hasWaited;
}

/** The trip with this id, or with none given, the user's trip that is under way. */
function useTripUnderWay(tripId, nowMs) {
  const cards = useTripCards().data;
  const ids = tripId ? [tripId] : (cards ?? []).map(({ id }) => id);
  return useSync(() => ids.map(readTrip).find((trip) => trip && whereAt(trip, nowMs).day));
}

/** All that the phone has saved with hours. Where it has a place twice, the later source is the one to believe. */
function savedVenues({ trip, guide, explored, last }) {
  const route = trip && routeOf(trip);
  const inGuide = (guide?.nearby ?? []).map((place) => ({ ...place, timeZone: nearestCity(route, place).timeZone }));
  const distinct = (...lists) => [...new Map(lists.flat().map((venue) => [venue.id, venue])).values()];
  return {
    places: distinct(explored?.places ?? [], inGuide, last?.places ?? []),
    truckStops: distinct(explored?.truckStops ?? [], Object.values(trip?.truckStops ?? {}), last?.truckStops ?? []),
  };
}

/**
 * What to eat now, as `lists`, measured `from` the user's `position`, or else from where their trip puts them, or else
 * from the city last seen in Explore. Until the server answers, the lists come from what the phone has saved.
 */
export function useEatNow(tripId) {
  const nowMs = useMinute();
  const trip = useTripUnderWay(tripId, nowMs);
  const { position, ask } = usePosition({ asks: true });
  const hasWaited = useHasWaited();
  const explored = useLastResults();
  const planned = useMemo(() => trip && plannedPosition(trip, nowMs), [trip, nowMs]);
  const fallback = planned ?? (explored?.area.kind === 'city' ? explored.area : null);
  const from = position ?? (position === null || hasWaited ? fallback : null);

  const query = useOpenAround(from);
  const { data: last, error } = query;
  const isLive = Boolean(last) && !error;
  const guide = useDiningGuide(trip?.id).data;
  const traveller = useTraveller();
  const lists = useMemo(
    () => from && eatNow(isLive ? last : savedVenues({ trip, guide, explored, last }), { from, nowMs, traveller }),
    [from, isLive, last, trip, guide, explored, nowMs, traveller],
  );

  const isSettled = position !== undefined && (!from || isLive || Boolean(error));
  return { trip, nowMs, from, position, planned, ask, lists, query, isLive, isReady: isSettled || hasWaited };
}
