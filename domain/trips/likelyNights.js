import { citiesOfDays } from './dayCity.js';
import { isStay } from './stays.js';

/** How long a stay that starts on this day most likely is: until the next city, the next stay or the trip's last day. */
export function likelyNights(trip, dayId) {
  const first = trip.days.findIndex(({ id }) => id === dayId);
  const cities = citiesOfDays(trip);
  const checkIns = new Set(trip.stops.filter(isStay).map((stop) => stop.dayId));
  const next = trip.days.findIndex(
    (day, i) => i > first && (cities[i].id !== cities[first]?.id || checkIns.has(day.id)),
  );
  return Math.max(1, (next < 0 ? trip.days.length - 1 : next) - first);
}
