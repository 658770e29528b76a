import { routePins } from '../geo/routePins.js';
import { countMeals } from '../meals/meals.js';
import { routeNames } from './dayCity.js';
import { stopState } from './stopState.js';

/** The server's cards are made without hours, which are not part of a trip. A phone that has them counts again. */
export const countWarnings = (trip, hoursByPlace) =>
  trip.stops.filter((stop) => !stop.visited && stopState(trip, stop, hoursByPlace).warning).length;

/** What a trip's card shows. The phone works it out too, for trips with unsent edits. */
export const summarizeTrip = (trip) => ({
  id: trip.id,
  ownerId: trip.ownerId,
  title: trip.title,
  destinationCity: trip.destinationCity,
  route: routeNames(trip),
  cityId: trip.cityId,
  timeZone: trip.timeZone,
  lat: trip.lat,
  lng: trip.lng,
  pins: routePins(trip.stops),
  startDate: trip.startDate,
  endDate: trip.endDate,
  status: trip.status,
  coverPhotoId: trip.coverPhotoId,
  revision: trip.revision,
  updatedAt: trip.updatedAt,
  role: trip.role,
  stopCount: trip.stops.length,
  meals: countMeals(trip),
  warningCount: countWarnings(trip),
  members: trip.members
    .filter((member) => member.state === 'active')
    .map(({ userId, displayName, role }) => ({ userId, displayName, role })),
});
