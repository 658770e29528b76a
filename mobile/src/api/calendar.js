import { hasLocation } from '../../../domain/geo.js';
import { foldText } from '../../../domain/text.js';
import { api } from './client';

const TEXTS_PER_CALL = 50;

// The geocoder gives no pin for a bare town, but the trip's own town is not in doubt.
const destinationNamed = (text, trip) =>
  hasLocation(trip) && foldText(text) === foldText(trip.destinationCity) ? { lat: trip.lat, lng: trip.lng } : null;

/** The server's match, or null, for each location text that has no position of its own. Nothing else is sent. */
export async function geocodeOffers(offers, trip) {
  const texts = [...new Set(offers.filter(({ location, geo }) => location && !geo).map(({ location }) => location))];
  const centre = [trip, ...trip.stops].find(hasLocation);
  const near = centre && { lat: centre.lat, lng: centre.lng };
  const matches = new Map();
  for (let start = 0; start < texts.length; start += TEXTS_PER_CALL) {
    const batch = texts.slice(start, start + TEXTS_PER_CALL);
    const { items } = await api.post('/geocode', { texts: batch, near });
    batch.forEach((text, i) => matches.set(text, items[i] ?? destinationNamed(text, trip)));
  }
  return matches;
}
