import { hasLocation } from '../../../domain/geo.js';
import { api } from './client';

const TEXTS_PER_CALL = 50;

/** The server's match, or null, for each location text that has no position of its own. Nothing else is sent. */
export async function geocodeOffers(offers, trip) {
  const texts = [...new Set(offers.filter(({ location, geo }) => location && !geo).map(({ location }) => location))];
  const centre = [trip, ...trip.stops].find(hasLocation);
  const near = centre && { lat: centre.lat, lng: centre.lng };
  const matches = new Map();
  for (let start = 0; start < texts.length; start += TEXTS_PER_CALL) {
    const batch = texts.slice(start, start + TEXTS_PER_CALL);
    const { items } = await api.post('/geocode', { texts: batch, near });
    batch.forEach((text, i) => matches.set(text, items[i]));
  }
  return matches;
}
