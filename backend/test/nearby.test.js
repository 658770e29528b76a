import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from '../../domain/geo/points.js';
import { findGroceriesAndBakeries } from '../src/models/dining.js';
import { bandOf, stripsAround } from '../src/models/nearby.js';
import { insertPlaces } from '../src/models/places.js';
import { searchPlaces } from '../src/models/placeSearch.js';
import { startApi } from './support/api.js';
import { addPlace, PANTHEON } from './support/community.js';

const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);

test('the strips of a circle cover a point on its rim exactly once, anywhere on Earth', () => {
  const anyCentre = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
  const property = fc.property(anyCentre, between(-1, 1), between(-1, 1), fc.boolean(), (centre, north, east, wide) => {
    const stretch = wide && Math.abs(centre.lat) > 89 ? 180 : 1;
    const point = {
      lat: Math.max(-90, Math.min(90, centre.lat + north)),
      lng: ((centre.lng + east * stretch + 540) % 360) - 180,
    };
    const covering = stripsAround(centre, distanceM(centre, point) + 0.01).filter(
      ([band, southEdge, northEdge, westEdge, eastEdge]) =>
        band === bandOf(point.lat) &&
        point.lat >= southEdge &&
        point.lat <= northEdge &&
        point.lng >= westEdge &&
        point.lng <= eastEdge,
    );
    assert.equal(covering.length, 1);
  });
  fc.assert(property, { seed: 180, numRuns: 5000 });
});

test('the nearest places equal a full scan beside a dense city, and with hundreds on one spot', async (t) => {
  const api = await startApi(t);
  const crowd = fc.sample(fc.record({ lat: between(10, 10.02), lng: between(20, 20.02) }), { numRuns: 2000, seed: 7 });
  const places = [...crowd, ...Array(900).fill({ lat: 10.5, lng: 20 })].map((point, n) => ({
    ...point,
    id: String(n).padStart(4, '0'),
    name: `Spot${n}`,
    type: 'other',
    source: 'osm',
    sourceDate: '2030-01-01',
    createdAt: api.clock.instant(),
  }));
  await insertPlaces(api.db, places);

  for (const near of fc.sample(fc.record({ lat: between(9.75, 10.75), lng: between(19.75, 20.25) }), {
    numRuns: 25,
    seed: 7,
  })) {
    const expected = places
      .filter((place) => distanceM(near, place) <= 30_000)
      .sort((a, b) => distanceM(near, a) - distanceM(near, b))
      .slice(0, 10);
    const found = await searchPlaces(api.db, { near, radiusM: 30_000, limit: 10, userId: 'nobody' });
    assert.deepEqual(
      found.map((place) => place.id),
      expected.map((place) => place.id),
    );
  }
});

test('groceries and bakeries come as one list, nearest first, without restaurants or unlisted shops', async (t) => {
  const api = await startApi(t);
  const places = [
    { name: 'Restaurant' },
    { name: 'Unlisted', type: 'grocery', gfLevel: 'unknown' },
    { name: 'Bakery', category: 'bakery' },
    { name: 'Grocery', type: 'grocery' },
    { name: 'Far bakery', category: 'bakery' },
  ];
  for (const [n, fields] of places.entries()) await addPlace(api, { ...fields, lat: PANTHEON.lat + n / 100 });
  const found = await findGroceriesAndBakeries(api.db, { near: PANTHEON, radiusM: 15_000, limit: 2, userId: 'nobody' });
  assert.deepEqual(
    found.map((place) => place.name),
    ['Bakery', 'Grocery'],
  );
});
