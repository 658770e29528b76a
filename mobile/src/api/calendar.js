import { addDays } from '../../../domain/dates.js';
import { hasLocation } from '../../../domain/geo/points.js';
import { localTimeAt } from '../../../domain/localTime.js';
import { cityOfDay } from '../../../domain/trips/dayCity.js';
import { api, RequestError } from './client';

const TEXTS_PER_CALL = 50;

const pointOf = (located) => located && { lat: located.lat, lng: located.lng };

const isOnClockOf = (zone, { startsAt, start }) => Boolean(zone) && localTimeAt(Date.parse(startsAt), zone) === start;

const dayIdOn = (trip, date) => trip.days.find((day) => day.date === date)?.id;

const cityOn = (trip, date) => cityOfDay(trip, dayIdOn(trip, date));

/** Where to look for an offer's location, in turn, as `{ near }`. A step gives nothing for an offer that it cannot help. */
const stepsFor = (trip) => [
  ({ geo, date }) => ({ near: pointOf(geo ?? [cityOn(trip, date), ...trip.stops].find(hasLocation)) }),
  // The day that a trip moves on still begins in the city before.
  ({ geo, date }) => {
    const before = cityOn(trip, addDays(date, -1));
    return !geo && before.id !== cityOn(trip, date).id && hasLocation(before) && { near: pointOf(before) };
  },
  // On a road trip, the day's own stops say more than its city does.
  ({ geo, date }) => {
    const dayId = dayIdOn(trip, date);
    const near = pointOf(trip.stops.findLast((stop) => stop.dayId === dayId && hasLocation(stop)));
    return !geo && near && { near };
  },
  // An event on another clock, such as the flight out, can be anywhere that keeps that clock.
  ({ geo, date, occurrence }) =>
    !geo &&
    occurrence.zone &&
    !isOnClockOf(cityOn(trip, date).timeZone, occurrence) && {
      accepts: (match) => isOnClockOf(match.timeZone, occurrence),
    },
];

async function geocode(texts, near) {
  const matches = new Map();
  for (let start = 0; start < texts.length; start += TEXTS_PER_CALL) {
    const batch = texts.slice(start, start + TEXTS_PER_CALL);
    const { items } = await api.send('post', '/geocode', { texts: batch, near });
    batch.forEach((text, i) => matches.set(text, items[i]));
  }
  return matches;
}

/** Whether an import failed while asking the server for locations, so that it can be tried without them. */
export const isLookupFailure = (error) => error instanceof RequestError;

/** The server's match for each offer whose location it finds. Only location texts and positions are sent. */
export async function geocodeOffers(offers, trip) {
  const found = new Map();
  for (const step of stepsFor(trip)) {
    const byArea = new Map();
    for (const offer of offers.filter((each) => each.location && !found.has(each))) {
      const search = step(offer);
      const area = JSON.stringify(search?.near);
      if (search) byArea.set(area, [...(byArea.get(area) ?? []), { offer, ...search }]);
    }
    for (const searches of byArea.values()) {
      const matches = await geocode([...new Set(searches.map(({ offer }) => offer.location))], searches[0].near);
      for (const { offer, accepts = () => true } of searches) {
        const match = matches.get(offer.location);
        if (match && accepts(match)) found.set(offer, match);
      }
    }
  }
  return found;
}
