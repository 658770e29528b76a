import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertPlaces } from '../src/models/places.js';
import { createTrip, startApi } from './support/api.js';
import { assertRefused } from './support/places.js';

const east = (lng) => ({ lat: 0, lng });

test('a 1,000 km drive lists only public listings in its corridor, and one past the limit is refused', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  const trip = await createTrip(owner);
  const at = '2030-01-01T00:00:00.000Z';
  const listing = { type: 'restaurant', gfLevel: 'options', source: 'osm', sourceDate: at, createdAt: at };
  const places = [
    { name: 'Diner', ...east(1), openingHours: 'Mo-Su 09:00-17:00' },
    { name: 'Grocer', lat: 0.085, lng: 7, type: 'grocery' },
    { name: 'Too far aside', lat: 0.095, lng: 3 },
    { name: 'No claim', ...east(4), gfLevel: 'unknown' },
    { name: 'Under review', ...east(5), hidden: true },
    { name: 'Own pin', ...east(6), source: 'user', createdBy: owner.id },
  ];
  for (const place of places) await insertPlaces(api.db, [{ ...listing, id: randomUUID(), ...place }]);

  const path = `/trips/${trip.id}/drive-food`;
  const { items, longestGap } = await owner.post(path, { line: [east(0), east(9)], date: trip.startDate });
  assert.deepEqual(
    items.map(({ place, detourM }) => [place.name, place.gfLevel, place.source, Math.round(detourM / 1000)]),
    [
      ['Diner', 'options', 'osm', 0],
      ['Grocer', 'options', 'osm', 19],
    ],
  );
  assert.ok(items[0].place.hours);
  assert.deepEqual(longestGap, { fromM: items[0].alongM, toM: items[1].alongM });

  const ask = (line) => owner.raw.post(path, { line, date: trip.startDate });
  await assertRefused(ask([east(0), east(19)]), { status: 400, message: /up to 2000 km/ });
  await assertRefused(ask([]), { status: 400, message: /2 to 1000 points/ });
});
