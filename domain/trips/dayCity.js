import { distanceM, hasLocation } from '../geo/points.js';
import { datePart, localTimeAt } from '../localTime.js';

/** A trip's own destination, in the shape of a day's `city`. Free text has no id, position, zone or country. */
export const destinationOf = (trip) => ({
  id: trip.cityId,
  name: trip.destinationCity,
  lat: trip.lat,
  lng: trip.lng,
  timeZone: trip.timeZone,
  countryCode: trip.countryCode,
  radiusKm: trip.destinationRadiusKm ?? 0,
});

/** Each day's city, in order. A day that names a city holds until the next that does. Earlier days have the destination. */
export function citiesOfDays(trip) {
  let city = destinationOf(trip);
  return trip.days.map((day) => (city = day.city ?? city));
}

/** The city of a day, with its zone and country. An unknown day has the destination. */
export const cityOfDay = (trip, dayId) =>
  citiesOfDays(trip)[trip.days.findIndex(({ id }) => id === dayId)] ?? destinationOf(trip);

export const hasCityDays = (trip) => trip.days.some((day) => day.city);

/** The cities in the order that the trip passes through them, each with its `firstDayIndex` and `dayCount`. */
export function routeOf(trip) {
  const route = [];
  for (const [index, city] of citiesOfDays(trip).entries()) {
    const last = route.at(-1);
    if (last && last.id === city.id) last.dayCount += 1;
    else route.push({ ...city, firstDayIndex: index, dayCount: 1 });
  }
  return route;
}

/** The route's names. A card carries them as `route`, unless it was saved before trips had several cities. */
export const routeNames = (trip) =>
  trip.days ? routeOf(trip).map(({ name }) => name) : (trip.route ?? [trip.destinationCity]);

/**
 * Where the traveller is at a moment, as `{ day, city, localTime }`: on the first day that has not ended on its own
 * city's clock. Before and after the trip there is no `day`, and `city` is its first or last.
 */
export function whereAt(trip, ms) {
  const cities = citiesOfDays(trip);
  const zones = new Set(cities.map(({ timeZone }) => timeZone));
  const clocks = new Map([...zones].map((zone) => [zone, localTimeAt(ms, zone)]));
  const index = trip.days.findIndex(({ date }, i) => date >= datePart(clocks.get(cities[i].timeZone)));
  const city = cities.at(index);
  const localTime = clocks.get(city.timeZone);
  const isAhead = index === 0 && trip.days[0].date > datePart(localTime);
  return { day: isAhead ? undefined : trip.days[index], city, localTime };
}

/** What each day must name to have its city in `cities`. A day names one only where the route turns. */
export const namedCities = (cities, destinationId) =>
  cities.map((city, i) => (city?.id && city.id !== (i === 0 ? destinationId : cities[i - 1]?.id) ? city : null));

/** The edits that give each day its city in `cities`, as `{ dayId, city }`. */
export function cityEdits(trip, cities) {
  const named = namedCities(cities, trip.cityId);
  return trip.days.flatMap((day, i) =>
    named[i]?.id === day.city?.id ? [] : [{ dayId: day.id, city: named[i] ?? null }],
  );
}

/** The city of a route that is nearest to `point`, or its first if none has a position. */
export const nearestCity = (route, point) =>
  route.filter(hasLocation).sort((a, b) => distanceM(a, point) - distanceM(b, point))[0] ?? route[0];
