import { hasLocation } from '../../../../domain/geo/points.js';
import { reachKmFrom } from '../../../../domain/places/explore.js';
import { LIMITS } from '../../../../domain/limits.js';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { webLink } from '../../../../domain/schemas/common.js';
import { clip } from '../../../../domain/text.js';

/** Where to look for a day's next stop: by its last one, else at the destination, else by any stop of the trip. */
export function anchorOf(trip, dayId) {
  const anchor = [...stopsOfDay(trip.stops, dayId).reverse(), trip, ...trip.stops].find(hasLocation);
  if (!anchor) return undefined;
  const name = anchor === trip ? trip.destinationCity : anchor.title;
  return { lat: anchor.lat, lng: anchor.lng, name, reachKm: reachKmFrom(anchor, trip) };
}

/** Each of the trip's lodgings once, as a search result, so that the next day needs no second search or pin. */
export function lodgingsOf({ stops, places }) {
  const lodgings = stops
    .filter(({ type }) => type === 'lodging')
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

/** A `geo:` link, or a very long one, has given its position and is not kept. */
export const storableLink = (link) => webLink.safeParse(link).data ?? null;

/** A search result or dropped pin as a stop's fields. */
export const stopFieldsOf = ({ name, address, lat, lng, type, place, link }) => ({
  title: clip(name, LIMITS.stopTitle),
  type: type ?? 'other',
  placeId: place?.id ?? null,
  lat,
  lng,
  address: clip(address ?? '', LIMITS.address),
  ...(link && { link: storableLink(link) }),
});
