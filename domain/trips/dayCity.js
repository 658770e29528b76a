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
