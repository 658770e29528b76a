import assert from 'node:assert/strict';
import { pointText } from '../../../domain/geo/points.js';

export const PANTHEON = { lat: 41.8986, lng: 12.4769 };

export const addPlace = (author, fields) =>
  author.post('/places', { name: 'Forno', type: 'restaurant', ...PANTHEON, ...fields });

/** A truck that starts an hour after the test clock's default start. */
export const addTruckStop = (author, fields) =>
  author.post('/truck-stops', {
    truckName: 'Arepa Van',
    ...PANTHEON,
    startsAt: '2030-05-01T13:00:00Z',
    endsAt: '2030-05-01T16:00:00Z',
    ...fields,
  });

export const namesNear = async (user, query) =>
  (await user.get('/places', { near: pointText(PANTHEON), ...query })).items.map((place) => place.name);

/** `expected` has any of the reply's `status`, `code` and `data`, and a pattern for its `message`. */
export async function assertRefused(request, { message = /./, ...expected }) {
  const { status, body } = await request;
  const reply = { ...body, status };
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, reply[key]])), expected);
  assert.match(body.message, message);
}
