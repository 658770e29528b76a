import { hasLocation } from '../../../../domain/geo/points.js';
import { reachKmFrom } from '../../../../domain/places/explore.js';
import { LIMITS } from '../../../../domain/limits.js';
import { cityOfDay } from '../../../../domain/trips/dayCity.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { isStay, stayOn } from '../../../../domain/trips/stays.js';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { webLink } from '../../../../domain/schemas/common.js';
import { clip } from '../../../../domain/text.js';

/**
 * Where to look for a day's next stop: where its last one ends, else where the night is spent, else in the day's city,
 * else by any stop of the trip.
 */
export function anchorOf(trip, dayId) {
  const city = cityOfDay(trip, dayId);
  const ends = stopsOfDay(trip.stops, dayId).map((stop) => (isJourney(stop) ? stop.arrival : stop));
  const stay = stayOn(trip, dateOfDay(trip, dayId));
  // On a day trip the bed is in another city.
  const bed = stay && cityOfDay(trip, stay.dayId).id === city.id ? stay : null;
  const anchor = [...ends.reverse(), bed, city, ...trip.stops].find(hasLocation);
  if (!anchor) return undefined;
  return { lat: anchor.lat, lng: anchor.lng, name: anchor.title ?? anchor.name, reachKm: reachKmFrom(anchor, city) };
}

/** Each lodging with no nights once, as a search result. A stay is left out, since its days start and end there anyway. */
export function lodgingsOf({ stops, places }) {
  const lodgings = stops
    .filter((stop) => stop.type === 'lodging' && !isStay(stop))
    .map(({ title, type, address, lat, lng, placeId, link }) => ({
      name: title,
      type,
      address,
      lat,
      lng,
      link,
      place: places[placeId],
    }));
  return [...new Map(lodgings.map((lodging) => [`${lodging.name} ${lodging.lat} ${lodging.lng}`, lodging])).values()];
}

/** A search result as a pin. */
export const spotOf = ({ name, lat, lng, type, place }) => ({ title: name, lat, lng, type: type ?? 'other', place });

/** A `geo:` link, or a very long one, has given its position and is not kept. */
export const storableLink = (link) => webLink.safeParse(link).data ?? null;

/** A search result or dropped pin as a stop's fields. */
export const stopFieldsOf = ({ name, address, lat, lng, type, place, link, visitMin }) => ({
  title: clip(name, LIMITS.stopTitle),
  type: type ?? 'other',
  placeId: place?.id ?? null,
  lat,
  lng,
  address: clip(address ?? '', LIMITS.address),
  ...(link && { link: storableLink(link) }),
  ...(visitMin && { durationMin: visitMin }),
});
