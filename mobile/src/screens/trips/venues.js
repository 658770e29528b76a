import { hasLocation } from '../../../../domain/geo.js';
import { LIMITS } from '../../../../domain/limits.js';
import { stopsOfDay } from '../../../../domain/ordering.js';
import { clip } from '../../../../domain/text.js';

/** Where to look for a day's next stop: by its last one, else at the destination, else by any stop of the trip. */
export function anchorOf(trip, dayId) {
  const anchor = [...stopsOfDay(trip.stops, dayId).reverse(), trip, ...trip.stops].find(hasLocation);
  return anchor && { lat: anchor.lat, lng: anchor.lng, name: anchor === trip ? trip.destinationCity : anchor.title };
}

/** Each of the trip's lodgings once, as a search result, so that the next day needs no second search or pin. */
export function lodgingsOf({ stops, places }) {
  const lodgings = stops
    .filter(({ type }) => type === 'lodging')
    .map(({ title, type, address, lat, lng, placeId }) => ({
      name: title,
      type,
      address,
      lat,
      lng,
      place: places[placeId],
    }));
  return [...new Map(lodgings.map((lodging) => [`${lodging.name} ${lodging.lat} ${lodging.lng}`, lodging])).values()];
}

/** A search result or dropped pin as a stop's fields. */
export const stopFieldsOf = ({ name, address, lat, lng, type, place }) => ({
  title: clip(name, LIMITS.stopTitle),
  type: type ?? 'other',
  placeId: place?.id ?? null,
  lat,
  lng,
  address: clip(address ?? '', LIMITS.address),
});
