// The one answer to "what is true of this stop?". Rows, sheets, pins, chips, cards, posters and exports only draw it.
import { stopFieldsFromEvent } from '../events/events.js';
import { hoursState } from '../places/openingHours.js';
import { hasGlutenClaim, isFoodType } from '../places/places.js';
import { nightsOf } from './stays.js';
import { namesVenue } from './stops.js';
import { hasPlaceMoved, isOnAt, isOnDate, sourceChanges, sourceOf } from './stopSource.js';

const NO_LISTING = { gfLevel: 'unknown' };
const UNCHANGED = { renamed: false, moved: false, retimed: false };

export const isFoodStop = (stop) => isFoodType(stop.type) || Boolean(stop.meal);

function sourceStatusOf(stop, date, source, changes) {
  if (source.hidden) return source.removed ? 'removed' : 'hidden';
  if (source.cancelledAt) return source.unlisted ? 'unlisted' : 'cancelled';
  if (changes.renamed || changes.moved || changes.retimed) return 'changed';
  return !date || isOnDate(source, date) ? null : 'otherDay';
}

function placeStatusOf(stop, place) {
  if (place.hidden) return place.removed ? 'removed' : 'hidden';
  return hasPlaceMoved(stop, place) ? 'moved' : null;
}

function hoursStateOf(stop, date, { truck, hours }) {
  // Someone who has been there knows better than a listing.
  if (stop.visited) return 'unknown';
  // An idea has no day to be closed on.
  if (!date) return 'unknown';
  if (!truck || truck.hidden) return hoursState(hours, date, stop.time);
  return isOnAt(truck, date, stop.time) ? 'open' : 'closed';
}

function workOutState(trip, stop, hoursByPlace) {
  const date = trip.days?.find(({ id }) => id === stop.dayId)?.date;
  const place = trip.places[stop.placeId];
  const truck = trip.truckStops?.[stop.truckStopId];
  const venue = truck ?? place;
  const venueName = truck ? truck.truckName : place?.name;
  const isListed = hasGlutenClaim(venue);

  const source = sourceOf(stop, trip);
  const changes = source && !source.hidden ? sourceChanges(stop, source) : UNCHANGED;
  const sourceStatus = source ? sourceStatusOf(stop, date, source, changes) : null;
  const placeStatus = place ? placeStatusOf(stop, place) : null;

  const hours = place?.hidden ? undefined : hoursByPlace?.[stop.placeId];
  const openState = hoursStateOf(stop, date, { truck, hours });
  const isElsewhen = Boolean(date && source) && !source.hidden && !isOnDate(source, date);
  const isClosed = openState === 'closed' || isElsewhen;
  const isOff = ['cancelled', 'unlisted', 'removed'].includes(sourceStatus);
  const illMonth = (!stop.visited && hoursByPlace?.illMonths?.[stop.placeId]) || null;
  const concern = isClosed ? 'closed' : illMonth && 'illness';

  return {
    date,
    time: stop.time,
    nights: nightsOf(trip, stop),
    place,
    where: changes.moved ? stopFieldsFromEvent(source) : placeStatus === 'moved' ? place : null,
    claim: isListed || venue?.hidden ? venue : isFoodStop(stop) ? NO_LISTING : null,
    // A stop can be renamed to anything, and the claim must not seem to be about that.
    claimIsFor: isListed && !namesVenue(stop.title, venueName) ? venueName : null,
    hours,
    hoursState: openState,
    source,
    sourceKind: truck ? 'truck' : source ? 'event' : null,
    sourceStatus,
    ...changes,
    illMonth,
    warning: sourceStatus ?? placeStatus ?? concern,
    isOff,
    mealState: isOff ? 'off' : (concern ?? (isListed ? venue.gfLevel : 'unlisted')),
  };
}

// An edit replaces only the stops that it changes, so a long trip keeps the states of all the others.
const known = new WeakMap();

/**
 * `trip` needs `places`, and may have `days`, `events` and `truckStops`. `hoursByPlace` is from `placeFactsIn`.
 *
 * - `nights`: how many a stay lasts, or 0.
 * - `place`: the place that it is at, if any.
 * - `claim`: the place or truck whose gluten claim to show, a claim of `unknown` for food with none, or null.
 * - `claimIsFor`: that venue's name, when the stop's title does not name it.
 * - `hours`: the place's listed hours, and `hoursState`: open, closed, unclear or unknown at the stop's time.
 * - `source`, `sourceKind` (event or truck) and `sourceStatus`: hidden, removed, cancelled, unlisted, changed,
 *   otherDay or null. `renamed`, `moved` and `retimed` say what changed, and `where` has the new `address`,
 *   `lat` and `lng` after a move.
 * - `illMonth`: when a traveller recently reported getting ill there, until the stop is visited.
 * - `warning`: the one thing that most needs saying: a `sourceStatus`, hidden, removed or moved for a place, closed,
 *   illness, or null.
 * - `isOff`: there is nothing to go to, since it was cancelled, withdrawn or removed.
 * - `mealState`: what it does for its meal: a gluten level, closed, illness, unlisted or off.
 */
export function stopState(trip, stop, hoursByPlace) {
  const inputs = [trip.days, trip.places, trip.events, trip.truckStops, hoursByPlace];
  const last = known.get(stop);
  if (last?.inputs.every((input, i) => input === inputs[i])) return last.state;
  const state = workOutState(trip, stop, hoursByPlace);
  // Cards ask without hours, and must not push out what the rows asked for.
  if (hoursByPlace) known.set(stop, { inputs, state });
  return state;
}
