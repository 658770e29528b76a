import { useMemo } from 'react';
import { readTrip, useSync, useTrip, useTripCards } from '../../sync';

/** The user's trips that stop at a place, as they stand on this phone. With `tripId`, only that one. */
export function useTripsAt(placeId, tripId) {
  useTripCards();
  useTrip(tripId);
  const sync = useSync();
  return useMemo(() => {
    const ids = tripId ? [tripId] : new Set([...Object.keys(sync.snapshots), ...sync.ops.map((op) => op.tripId)]);
    return [...ids].map(readTrip).filter((trip) => trip?.stops.some((stop) => stop.placeId === placeId));
  }, [sync, placeId, tripId]);
}

/** Each stop at the place, as `{ trip, stop, day, dayNumber }`, earliest first. */
export const visitsAt = (placeId, trips) =>
  trips
    .flatMap((trip) =>
      trip.stops
        .filter((stop) => stop.placeId === placeId)
        .map((stop) => {
          const index = trip.days.findIndex((day) => day.id === stop.dayId);
          return { trip, stop, day: trip.days[index], dayNumber: index + 1 };
        }),
    )
    .sort((a, b) => a.day.date.localeCompare(b.day.date));
