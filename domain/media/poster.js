import { publicTitle } from '../community/masking.js';
import { hasLocation } from '../geo/points.js';
import { routeNames } from '../trips/dayCity.js';
import { stopState } from '../trips/stopState.js';

/** All that a poster takes from a trip and its `shown` stops, but for the dates. It names each field, as a snapshot does. */
export function posterOf(trip, shown, t) {
  const takesPlace = (stop) => !stopState(trip, stop).isOff;
  return {
    title: trip.title,
    cities: routeNames(trip),
    stopCount: trip.stops.filter(takesPlace).length,
    route: shown
      .filter((stop) => hasLocation(stop) && takesPlace(stop))
      .map((stop) => ({ id: stop.id, type: stop.type, title: publicTitle(stop, t), lat: stop.lat, lng: stop.lng })),
  };
}
