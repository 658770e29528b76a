import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { deviceDate } from '../../../domain/dates.js';
import { hasLocation } from '../../../domain/geo/points.js';
import { keepsMapOn } from '../../../domain/geo/offlineTiles.js';
import { useDebounced } from '../hooks/useDebounced';
import { deviceTiles } from '../map/deviceTiles';
import { keepTripMaps } from './keepTripMaps';
import { keepWorldMap } from '../services/worldMap';
import { useOffline } from '../store/connection';
import { useTileChanges } from '../store/mapVersion';
import { useOfflineMaps } from '../store/offlineMaps';
import { readTrip, useSync } from '../sync';

// Waits for the screen to load, and for a run of edits to end.
const SETTLE_MS = 1_500;
const RETRY_MS = 10_000;
const RECHECK_MS = 120_000;

function pointsOf(trip) {
  const located = trip.stops.filter(hasLocation);
  return (located.length > 0 ? located : [trip].filter(hasLocation))
    .map(({ lat, lng }) => ({ lat, lng }))
    .sort((a, b) => a.lat - b.lat || a.lng - b.lng);
}

/** Current and upcoming trips, the soonest first. It is text, so that an edit which moves no pin restarts nothing. */
function tripsToKeep({ snapshots, ops }) {
  const today = deviceDate(new Date());
  const trips = [...new Set([...Object.keys(snapshots), ...ops.map(({ tripId }) => tripId)])]
    .map(readTrip)
    .filter((trip) => trip && keepsMapOn(today, trip))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  return JSON.stringify(trips.map((trip) => ({ id: trip.id, points: pointsOf(trip) })));
}

const report = (tripId, status) => useOfflineMaps.setState({ [tripId]: status });

export function KeepMapsOffline() {
  // Listing every pin is slow in a long trip, so it waits until an edit has been drawn.
  const stored = useDebounced(useSync(useShallow(({ snapshots, ops }) => ({ snapshots, ops }))));
  const tripsJson = useMemo(() => tripsToKeep(stored), [stored]);
  const offline = useOffline();
  const tileChanges = useTileChanges();

  useEffect(() => {
    const trips = JSON.parse(tripsJson);
    const work = new AbortController();
    const { signal } = work;
    let timer = setTimeout(keep, SETTLE_MS);

    async function keep() {
      await keepTripMaps({ trips, cache: deviceTiles, keepWorldMap, report, signal }).catch(console.warn);
      const isWaiting = trips.some(({ id }) => useOfflineMaps.getState()[id]?.state === 'waiting');
      if (!signal.aborted) timer = setTimeout(keep, isWaiting ? RETRY_MS : RECHECK_MS);
    }

    return () => {
      work.abort();
      clearTimeout(timer);
    };
  }, [tripsJson, offline, tileChanges]);

  return null;
}
