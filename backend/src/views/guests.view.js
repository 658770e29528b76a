// What the holder of a guest link gets: the days' plan, and nothing of people, ideas, photos or history.
import { claimOf } from '../../../domain/places/claims.js';
import { LISTED_LEVELS } from '../../../domain/places/places.js';
import { citiesOfDays, routeNames } from '../../../domain/trips/dayCity.js';
import { shownNote, shownStop } from '../../../domain/trips/handedOut.js';
import { stopState } from '../../../domain/trips/stopState.js';
import { pick } from '../http/respond.js';

const STOP_FIELDS = [
  ...['id', 'dayId', 'orderIndex', 'type', 'meal', 'title', 'activity', 'time', 'timeZone', 'durationMin'],
  ...['lat', 'lng', 'address', 'checkOutDate', 'hasBreakfast', 'mode', 'visited'],
  ...['phone', 'link', 'bookingRef', 'seat', 'serviceNumber'],
];
const ARRIVAL_FIELDS = ['title', 'date', 'time', 'timeZone', 'lat', 'lng'];

function presentClaim(venue) {
  if (venue.hidden || !LISTED_LEVELS.includes(venue.gfLevel)) return { gfLevel: 'unknown' };
  const { gfSources, gfDisputed } = claimOf(venue);
  return {
    ...pick(venue, ['gfLevel', 'unconfirmed']),
    gfDisputed,
    gfSources: gfSources.map((source) => pick(source, ['gfLevel', 'source', 'sourceName', 'date'])),
  };
}

function presentStop(trip, stop, seat, facts) {
  const { claim, claimIsFor, warning, illMonth } = stopState(trip, stop, facts);
  return {
    ...pick(shownStop(seat, stop), STOP_FIELDS),
    arrival: stop.arrival && pick(stop.arrival, ARRIVAL_FIELDS),
    note: shownNote(seat, stop),
    claim: claim && presentClaim(claim),
    claimIsFor,
    warning,
    illMonth,
  };
}

/** `facts` is from `placeFactsIn`. */
export function presentTripToGuest(trip, seat, facts) {
  const cities = citiesOfDays(trip);
  return {
    ...pick(trip, ['title', 'destinationCity', 'startDate', 'endDate', 'timeZone', 'revision']),
    route: routeNames(trip),
    note: shownNote(seat, trip),
    days: trip.days.map((day, i) => ({
      ...pick(day, ['id', 'date']),
      city: pick(cities[i], ['name', 'timeZone']),
      note: shownNote(seat, day),
    })),
    stops: trip.stops.map((stop) => presentStop(trip, stop, seat, facts)),
  };
}
