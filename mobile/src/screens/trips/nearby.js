import { useState } from 'react';
import { distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { hasGlutenClaim } from '../../../../domain/places/places.js';
import { useDiningGuide } from '../../api/meals';
import { usePlacesInView } from '../../api/nearby';

const isDedicated = (place) => place.gfLevel === 'dedicated';

/** One from each list in turn, so that where pins crowd, both kinds keep some of the room. */
const inTurns = (a, b) =>
  Array.from({ length: Math.max(a.length, b.length) }, (_, i) => [a[i], b[i]])
    .flat()
    .filter(Boolean);

/**
 * The listed places and `sights` in a map's view that the `shownStops` do not have, as its `choices`. With no signal
 * the places come from the trip's saved dining guide. The map reports its view to `onViewChange`.
 */
export function useNearby({ isOn, tripId, shownStops, sights }) {
  const [view, onViewChange] = useState(null);
  const query = usePlacesInView(isOn ? view : null);
  const { data: guide } = useDiningGuide(tripId);
  if (!isOn || !view) return { choices: [], onViewChange };

  const isInView = (point) => hasLocation(point) && distanceM(view, point) <= view.radiusM;
  const listed = ((query.isError ? guide?.nearby : query.data) ?? []).filter(hasGlutenClaim).filter(isInView);
  const places = listed
    .filter(({ id }) => !shownStops.some(({ placeId }) => placeId === id))
    .sort((a, b) => isDedicated(b) - isDedicated(a));
  const choices = inTurns(
    places.map((place) => ({ ...place, title: place.name, place })),
    sights.filter(isInView).map((sight) => ({ ...sight, title: sight.name })),
  );
  const isSettled = !query.isPending && !query.isPlaceholderData;
  return {
    choices: choices.map((choice) => ({ ...choice, outlier: true })),
    onViewChange,
    lack: isSettled && listed.length === 0 && (query.isError ? 'unreachable' : 'none'),
  };
}
