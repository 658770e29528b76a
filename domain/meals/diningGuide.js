// A trip's dining guide is what a phone keeps so that hours, Plan B and suggestions work with no signal.
import { hasLocation } from '../geo/points.js';
import { hasRecentIllness } from '../places/visits.js';
import { routeOf } from '../trips/dayCity.js';
import { isJourney } from '../trips/journeys.js';
import { isFoodStop } from '../trips/stopState.js';

/** Names a spot about 100 m across. Stops in the same spot share one search. */
export const spotOf = ({ lat, lng }) => `${lat.toFixed(3)},${lng.toFixed(3)}`;

const spotsOf = (located) => [...new Set(located.filter(hasLocation).map(spotOf))];

/** What a guide must cover for the trip as it stands. Meals are searched around the most useful spots first. */
export function guideNeeds(trip) {
  const lodgings = trip.stops.filter(({ type }) => type === 'lodging');
  return {
    startDate: trip.startDate,
    endDate: trip.endDate,
    mealSpots: spotsOf([...routeOf(trip), ...trip.stops.filter(isFoodStop), ...lodgings]),
    grocerySpots: spotsOf([...lodgings, ...trip.stops.filter(isJourney)]),
    placeIds: [...new Set([...trip.stops, ...trip.ideas].map(({ placeId }) => placeId).filter(Boolean))],
  };
}

/** Whether a guide still serves: most edits, such as notes, times and order, need no new one. */
export function guideCovers({ covers }, trip) {
  const needs = guideNeeds(trip);
  const hasAll = (key) => {
    const covered = new Set(covers[key]);
    return needs[key].every((item) => covered.has(item));
  };
  return (
    covers.startDate === needs.startDate &&
    covers.endDate === needs.endDate &&
    ['mealSpots', 'grocerySpots', 'placeIds'].every(hasAll)
  );
}

/**
 * What `stopState` takes from a guide: each place's hours by its id, and in `illMonths`, by place id too, the month of
 * an illness that is still recent on the date `today`.
 */
export function placeFactsIn(guide, today) {
  const nearby = (field) => Object.fromEntries(guide.nearby.map((place) => [place.id, place[field]]));
  const illMonths = Object.entries({ ...nearby('visits'), ...guide.visits })
    .filter(([, visits]) => hasRecentIllness({ visits }, today))
    .map(([placeId, visits]) => [placeId, visits.illMonth]);
  return { ...nearby('hours'), ...guide.hours, illMonths: Object.fromEntries(illMonths) };
}
