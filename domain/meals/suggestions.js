import { MEALS } from '../trips/days.js';
import { distanceM, hasLocation } from '../geo/points.js';
import { isCafeOrBakery, isNamedForSnacks } from './guess.js';
import { oncePerChain } from '../places/chains.js';
import { hoursState } from '../places/openingHours.js';
import { hasGlutenClaim, isFoodType } from '../places/places.js';
import { isSameVenue } from '../places/venues.js';
import { headStartM, rankByVisits } from '../places/visits.js';

/** Nothing further away is offered. */
export const DINING_REACH_M = 15_000;

/** A dedicated kitchen comes first only while it adds no more than this to the least detour. */
export const DEDICATED_DETOUR_M = 5000;

/** Likewise a place among the trip's ideas, which comes before any other. */
const IDEA_DETOUR_M = 5000;

const SUGGESTIONS = 8;
const ALTERNATIVES = 3;

const isGroceryOrBakery = (place) => place.type === 'grocery' || place.category === 'bakery';

export const isUnfitFor = (meal, place) =>
  (meal === 'dinner' && isCafeOrBakery(place)) || (MEALS.includes(meal) && isNamedForSnacks(place.name));

const isLightFor = (meal, place) => (meal === 'lunch' || meal === 'dinner') && isCafeOrBakery(place);

/** A stop may be at a venue without pointing at it, or at its twin when it is mapped twice. */
const isAt = (stop, place) =>
  stop.placeId === place.id || (hasLocation(stop) && isSameVenue({ ...stop, name: stop.title }, place));

const sortedBy = (options, keysOf) =>
  options
    .map((option) => ({ option, keys: keysOf(option) }))
    .sort((a, b) => a.keys.reduce((order, key, i) => order || key - b.keys[i], 0))
    .map(({ option }) => option);

const optionsAmong = (places, { date, time }) =>
  places.filter(hasGlutenClaim).map((place) => ({ place, hoursState: hoursState(place.hours, date, time) }));

/**
 * Places for a slot from `mealSlot`, as `{ place, hoursState, distanceM, detourM }`: the trip's ideas first, then
 * dedicated kitchens, then those listed as open, then by least detour. Unconfirmed submissions and those listed as closed come last,
 * a chain appears once, and `planned` stops are left out.
 * Visit reports and the `traveller`'s marks count as in places/visits.js.
 */
export function suggestMeals(places, slot, planned = [], traveller) {
  const { from, to, meal, dedicatedDetourM = DEDICATED_DETOUR_M } = slot;
  const options = optionsAmong(places, slot)
    .filter(({ place }) => isFoodType(place.type) && !planned.some((stop) => isAt(stop, place)))
    .map((option) => {
      const [there, onward] = [distanceM(from, option.place), distanceM(option.place, to)];
      return {
        ...option,
        distanceM: Math.min(there, onward),
        detourM: Math.max(0, there + onward - distanceM(from, to)),
      };
    })
    .filter(({ detourM }) => detourM <= 2 * DINING_REACH_M);

  const leastM = Math.min(...options.map(({ detourM }) => detourM));
  const keysOf = ({ place, hoursState: state, detourM }) => [
    state === 'closed',
    Boolean(place.unconfirmed),
    isUnfitFor(meal, place),
    !(place.isIdea && detourM - leastM <= IDEA_DETOUR_M),
    !(place.gfLevel === 'dedicated' && detourM - leastM <= dedicatedDetourM),
    isLightFor(meal, place),
    state !== 'open',
    // A detour is there and back.
    detourM - 2 * headStartM(place, traveller),
  ];
  return oncePerChain(rankByVisits(sortedBy(options, keysOf), traveller)).slice(0, SUGGESTIONS);
}

function nearestTo(point, places, { meal, ...when }, traveller) {
  const keysOf = ({ place, hoursState: state, distanceM: awayM }) => [
    state === 'closed',
    Boolean(place.unconfirmed),
    isUnfitFor(meal, place),
    !(place.isIdea && 2 * awayM <= IDEA_DETOUR_M),
    state !== 'open',
    isLightFor(meal, place),
    awayM - headStartM(place, traveller),
  ];
  const options = optionsAmong(places, when)
    .map((option) => ({ ...option, distanceM: distanceM(point, option.place) }))
    .filter((option) => option.distanceM <= DINING_REACH_M);
  return oncePerChain(rankByVisits(sortedBy(options, keysOf), traveller)).slice(0, ALTERNATIVES);
}

/**
 * The nearest other places to eat: the trip's ideas first, then those listed as open, and
 * after breakfast restaurants before cafés.
 * They are measured from the stop, unless `from` says where the user is.
 */
export const planB = (stop, places, date, traveller, from = stop) =>
  nearestTo(
    from,
    places.filter((place) => isFoodType(place.type) && !isAt(stop, place)),
    { date, time: stop.time, meal: stop.meal },
    traveller,
  );

export const groceriesNear = (lodging, places, date, traveller) =>
  nearestTo(lodging, places.filter(isGroceryOrBakery), { date }, traveller);
