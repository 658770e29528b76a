// What to offer someone who is hungry now. It runs on the phone, which alone knows exactly where they stand.
import { distanceM, hasLocation } from '../geo/points.js';
import { clocksAt, timePart } from '../localTime.js';
import { oncePerChain } from '../places/chains.js';
import { openStatus, openUntil } from '../places/openNow.js';
import { hasGlutenClaim, isFoodType } from '../places/places.js';
import { truckAsPlace, truckPhase } from '../places/truckStops.js';
import { headStartM, rankByVisits } from '../places/visits.js';
import { whereAt } from '../trips/dayCity.js';
import { isJourney } from '../trips/journeys.js';
import { arrivalOf, endsOfDay } from '../trips/legs.js';
import { stopsOfDay } from '../trips/ordering.js';
import { isNamedForSnacks } from './guess.js';
import { DINING_REACH_M } from './suggestions.js';

/** A place that opens within this time is worth mentioning. */
export const OPENS_SOON_MIN = 90;

// A hungry traveller walks a few minutes further for a dedicated kitchen, but not across town.
const DEDICATED_HEAD_START_M = 600;

/** The lists in the order that they are offered, and how long each may be. */
export const EAT_NOW_LISTS = { open: 8, unsure: 4, soon: 3, groceries: 3 };

/** Unknown or contradictory hours are never counted as open. */
function listOf({ place, status: { state, opensInMin } }) {
  if (place.type === 'grocery') return state === 'closed' ? null : 'groceries';
  if (!isFoodType(place.type)) return null;
  if (state === 'closed') return opensInMin <= OPENS_SOON_MIN ? 'soon' : null;
  return state === 'open' ? 'open' : 'unsure';
}

const isForSnacks = (place) => isNamedForSnacks(place.name) || place.cuisine?.[0] === 'ice_cream';

function compareFor(traveller) {
  const countedM = ({ place, distanceM: awayM }) =>
    awayM - headStartM(place, traveller) - (place.gfLevel === 'dedicated' ? DEDICATED_HEAD_START_M : 0);
  // Nobody but its author vouches for a truck stop.
  const isUnconfirmed = ({ place, truckStop }) => Boolean(place.unconfirmed || truckStop);
  return (a, b) =>
    isUnconfirmed(a) - isUnconfirmed(b) ||
    (b.status.state === 'open') - (a.status.state === 'open') ||
    Boolean(a.status.closesSoon) - Boolean(b.status.closesSoon) ||
    isForSnacks(a.place) - isForSnacks(b.place) ||
    countedM(a) - countedM(b);
}

/**
 * Each of EAT_NOW_LISTS, as `{ place, distanceM, status, truckStop? }`, best first. `places` have their `hours` and
 * `timeZone`, and `status` is from `openStatus`.
 */
export function eatNow({ places, truckStops = [] }, { from, nowMs, traveller }) {
  const clockIn = clocksAt(nowMs);
  const isOffered = (venue) => hasGlutenClaim(venue) && distanceM(from, venue) <= DINING_REACH_M;
  const options = [
    ...places.filter(isOffered).map((place) => ({ place, status: openStatus(place.hours, clockIn(place.timeZone)) })),
    ...truckStops
      .filter((truckStop) => isOffered(truckStop) && truckPhase(truckStop, nowMs) === 'serving')
      .map((truckStop) => ({
        place: truckAsPlace(truckStop),
        truckStop,
        status: openUntil(truckStop.localEnd, clockIn(truckStop.timeZone)),
      })),
  ].map((option) => ({ ...option, distanceM: distanceM(from, option.place) }));

  const ranked = rankByVisits(options.sort(compareFor(traveller)), traveller);
  const names = Object.keys(EAT_NOW_LISTS);
  // A chain's open branch stands for it, however near a closed one is.
  const offered = oncePerChain(names.flatMap((name) => ranked.filter((option) => listOf(option) === name)));
  return Object.fromEntries(
    names.map((name) => [name, offered.filter((option) => listOf(option) === name).slice(0, EAT_NOW_LISTS[name])]),
  );
}

/**
 * Where the plan puts the traveller at a moment, as `{ lat, lng, name }`: at today's last stop that is visited or
 * past its time, or else where the day starts. Null when the trip is not under way or has no position.
 */
export function plannedPosition(trip, nowMs) {
  const { day, city } = whereAt(trip, nowMs);
  if (!day) return null;
  const clockIn = clocksAt(nowMs);
  const hasCome = ({ date = day.date, time, timeZone }) =>
    Boolean(time) && `${date}T${time}` <= clockIn(timeZone ?? city.timeZone);
  const hasArrived = (stop) => isJourney(stop) && (stop.visited || hasCome(stop.arrival ?? {}));

  const stops = stopsOfDay(trip.stops, day.id);
  const reached = stops
    .filter((stop) => stop.visited || hasCome(stop))
    .map((stop) => (hasArrived(stop) ? arrivalOf(stop) : stop));
  const here = [...reached.reverse(), endsOfDay(trip, day).start, ...stops, city].find(hasLocation);
  return here ? { lat: here.lat, lng: here.lng, name: here.title || here.name || city.name } : null;
}

const MEAL_STARTS = [
  ['16:30', 'dinner'],
  ['11:00', 'lunch'],
  ['04:00', 'breakfast'],
];

/**
 * The meal that eating now would be, as `{ day, time, meal, planned }`, where `planned` is the stop that it would
 * replace, if any. Once that meal has been eaten, it is a snack. Null when the trip is not under way.
 */
export function mealNow(trip, nowMs) {
  const { day, localTime } = whereAt(trip, nowMs);
  if (!day) return null;
  const time = timePart(localTime);
  const meal = MEAL_STARTS.find(([starts]) => time >= starts)?.[1];
  const stops = meal ? stopsOfDay(trip.stops, day.id).filter((stop) => stop.meal === meal) : [];
  if (!meal || stops.some((stop) => stop.visited)) return { day, time, meal: 'snack', planned: null };
  return { day, time, meal, planned: stops[0] ?? null };
}

/** The user's `position` if it is within reach of a stop. Someone who is planning from another town gets null. */
export const positionNear = (stop, position) =>
  position && (!hasLocation(stop) || distanceM(position, stop) <= DINING_REACH_M) ? position : null;
