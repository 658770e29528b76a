import { randomUUID } from 'node:crypto';
import { insertPlaces } from '../../src/models/places.js';
import { addStop, createTrip } from './api.js';

export const PANTHEON = { lat: 41.8986, lng: 12.4769 };

/** A trip with one shown stop, published. Gives the private `trip`, its `stop` and the public `shared` trip. */
export async function publishTrip(owner, { stop: stopFields, choices, ...fields } = {}) {
  const trip = await createTrip(owner, fields);
  const stop = await addStop(owner, trip, 0, { ...PANTHEON, ...stopFields });
  return { trip, stop, shared: await owner.post(`/trips/${trip.id}/publish`, choices) };
}

export async function addPlace(api, fields) {
  const place = {
    id: randomUUID(),
    name: 'Test kitchen',
    type: 'restaurant',
    ...PANTHEON,
    gfLevel: 'dedicated',
    source: 'community',
    sourceDate: '2030-01-01',
    createdAt: api.clock.instant(),
    ...fields,
  };
  await insertPlaces(api.db, [place]);
  return place;
}

export const feedTitles = async (client, query) =>
  (await client.get('/community/trips', query)).items.map((card) => card.title);
