// A route as people say it: "Rome 4 nights, Florence 3, Venice 2". A travel day belongs to the city slept in.
import { citiesOfDays, destinationOf } from './dayCity.js';
import { planDateChange } from './days.js';

export const totalNights = (visits) => visits.reduce((total, { nights }) => total + nights, 0);

/** The `{ city, nights }` of a trip once it has these dates. The first is its destination, even with no night there. */
export function visitsOf(trip, range = trip) {
  const cityById = new Map(citiesOfDays(trip).map((city, i) => [trip.days[i].id, city]));
  const { slots } = planDateChange(trip, range);
  const visits = [{ city: destinationOf(trip), nights: 0 }];
  for (const [i, { day }] of slots.entries()) {
    const city = cityById.get(day?.id) ?? visits.at(-1).city;
    if (city.id !== visits.at(-1).city.id) visits.push({ city, nights: 0 });
    if (i < slots.length - 1) visits.at(-1).nights += 1;
  }
  return visits;
}

/** The city of each day: one for each night, and the last city again for the day of leaving. */
export const citiesOfVisits = (visits) => [
  ...visits.flatMap(({ city, nights }) => Array(nights).fill(city)),
  visits.at(-1).city,
];

const withLastNights = (visits, nights) => [...visits.slice(0, -1), { ...visits.at(-1), nights }];

/** The last city takes the nights that the others leave. If they leave fewer than none, the total is still too high. */
export const fittedTo = (visits, nights) =>
  withLastNights(visits, Math.max(0, nights - totalNights(visits.slice(0, -1))));

/** A new last city takes half the nights of the one before, so that chosen dates stay as they are where they can. */
export function withVisit(visits, added) {
  const { nights } = visits.at(-1);
  const taken = Math.max(1, Math.floor(nights / 2));
  return [...withLastNights(visits, Math.max(1, nights - taken)), { ...added, nights: taken }];
}

/** The city before a removed one takes its nights. */
export const withoutVisit = (visits, index) =>
  visits
    .map((visit, i) => (i === index - 1 ? { ...visit, nights: visit.nights + visits[index].nights } : visit))
    .filter((_visit, i) => i !== index);
