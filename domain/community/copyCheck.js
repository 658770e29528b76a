// What a copy of a published trip must point out: what has changed since publication, or does not fit its new dates.
import { GF_LEVELS, hasGlutenClaim } from '../places/places.js';
import { stopState } from '../trips/stopState.js';

const levelOf = (place) => (hasGlutenClaim(place) ? place.gfLevel : 'unknown');

/** The gluten level of each of these places, by id. */
export const levelsOf = (places) => Object.fromEntries(Object.values(places).map((one) => [one.id, levelOf(one)]));

/** A place that is hidden has a warning of its own, and its earlier claim is not repeated. */
function claimChangeOf(place, publishedLevel) {
  if (place.hidden || GF_LEVELS.indexOf(place.gfLevel) <= GF_LEVELS.indexOf(publishedLevel)) return null;
  return place.gfLevel === 'unknown' ? 'withdrawn' : 'lowered';
}

/**
 * `{ stop, state, claimChange }` for each stop at a copied place that has a warning, or whose claim is withdrawn or
 * lowered. It is worked out from the trip as it is, so a stop leaves the list once it is moved, swapped or visited.
 */
export function copyConcerns(trip, hoursByPlace) {
  const { copiedLevels, places } = trip;
  if (!copiedLevels) return [];
  return trip.stops
    .filter(({ visited, placeId }) => !visited && copiedLevels[placeId] && places[placeId])
    .map((stop) => ({
      stop,
      state: stopState(trip, stop, hoursByPlace),
      claimChange: claimChangeOf(places[stop.placeId], copiedLevels[stop.placeId]),
    }))
    .filter(({ state, claimChange }) => state.warning || claimChange);
}
