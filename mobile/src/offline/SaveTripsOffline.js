import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { deviceDate } from '../../../domain/dates.js';
import { hasLocation } from '../../../domain/geo/points.js';
import { citiesOfDays } from '../../../domain/trips/dayCity.js';
import { isJourney } from '../../../domain/trips/journeys.js';
import { isNeededOffline } from '../../../domain/trips/today.js';
import { saveRoutes } from '../api/legs';
import { dropOtherGuides, loadCachedHours, saveDiningGuide } from '../api/meals';
import { useDebounced } from '../hooks/useDebounced';
import { deviceTiles } from '../map/tileCache';
import { saveWorldMap } from '../services/worldMap';
import { useOffline } from '../store/connection';
import { useOfflineMaps, useTileChanges } from '../store/maps';
import { useUser } from '../store/session';
import { readTrip, useSync } from '../sync';
import { saveTripMaps } from './saveTripMaps';

// Waits for the screen to load, and for a run of edits to end.
const SETTLE_MS = 1_500;
const RETRY_MS = 10_000;
const RECHECK_MS = 120_000;

/** Saves what every current and upcoming trip needs with no signal, whether or not the trip has been opened. */
export function SaveTripsOffline() {
  const userId = useUser()?.id;
  const snapshots = useSync((state) => state.snapshots);
  const trips = useMemo(() => currentAndUpcoming(Object.values(snapshots).map(({ trip }) => trip)), [snapshots]);

  useSchedule(saveMaps, usePinsJson());
  useSchedule(saveDiningGuides, trips);
  useSchedule(saveDriveTimes, trips);

  useEffect(() => {
    for (const { id } of trips) loadCachedHours(userId, id);
  }, [userId, trips]);

  // Null until the trips on this phone have been read.
  const cachedIds = useSync(useShallow((state) => state.cards && Object.keys(state.snapshots)));
  useEffect(() => {
    if (userId && cachedIds) dropOtherGuides(userId, cachedIds).catch(console.warn);
  }, [userId, cachedIds]);

  return null;
}

/**
 * Runs `save` soon after its input, the connection or the server's map changes, and then now and again.
 * `save` resolves to whether it is done. If it is not, the next run comes sooner.
 */
function useSchedule(save, input) {
  const userId = useUser()?.id;
  const offline = useOffline();
  const tileChanges = useTileChanges();

  useEffect(() => {
    const work = new AbortController();
    let timer = setTimeout(run, SETTLE_MS);
    async function run() {
      const isDone = await save(input, { userId, offline, signal: work.signal }).catch(console.warn);
      if (!work.signal.aborted) timer = setTimeout(run, isDone ? RECHECK_MS : RETRY_MS);
    }
    return () => {
      work.abort();
      clearTimeout(timer);
    };
  }, [save, input, userId, offline, tileChanges]);
}

const currentAndUpcoming = (trips) =>
  trips
    .filter((trip) => trip && isNeededOffline(trip, deviceDate(new Date())))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));

/** Trips take turns, so that many of them never hold up the screen's own requests. */
const tripByTrip =
  (saveTrip) =>
  async (trips, { userId, offline, signal }) => {
    let isDone = true;
    for (const trip of trips) {
      if (offline || signal.aborted) break;
      await saveTrip(userId, trip).catch(() => (isDone = false));
    }
    return isDone;
  };

const saveDiningGuides = tripByTrip(saveDiningGuide);
const saveDriveTimes = tripByTrip(saveRoutes);

async function saveMaps(pinsJson, { signal }) {
  const trips = JSON.parse(pinsJson);
  const report = (tripId, status) => useOfflineMaps.setState({ [tripId]: status });
  await saveTripMaps({ trips, cache: deviceTiles, saveWorldMap, report, signal });
  return trips.every(({ id }) => useOfflineMaps.getState()[id]?.state !== 'waiting');
}

/** A trip's pins, and the centre of each of its cities that has none yet. A journey's pin is in the city that it leaves. */
function pointsOf(trip) {
  const cities = citiesOfDays(trip);
  const pinnedDayIds = new Set(
    trip.stops.filter((stop) => hasLocation(stop) && !isJourney(stop)).map(({ dayId }) => dayId),
  );
  const pinned = new Set(cities.filter((_city, i) => pinnedDayIds.has(trip.days[i].id)).map(({ id }) => id));
  const bare = new Set(cities.filter(({ id }) => !pinned.has(id)));
  return [...trip.stops, ...trip.stops.map(({ arrival }) => arrival), ...bare]
    .filter(hasLocation)
    .map(({ lat, lng }) => ({ lat, lng }))
    .sort((a, b) => a.lat - b.lat || a.lng - b.lng);
}

/** Each trip's pins, with unsent edits. It is text, so that an edit which moves no pin restarts no download. */
function usePinsJson() {
  // Listing every pin is slow in a long trip, so it waits until an edit has been drawn.
  const stored = useDebounced(useSync(useShallow(({ snapshots, ops }) => ({ snapshots, ops }))));
  return useMemo(() => {
    const ids = new Set([...Object.keys(stored.snapshots), ...stored.ops.map(({ tripId }) => tripId)]);
    const trips = currentAndUpcoming([...ids].map(readTrip));
    return JSON.stringify(trips.map((trip) => ({ id: trip.id, points: pointsOf(trip) })));
  }, [stored]);
}
