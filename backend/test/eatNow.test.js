import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pointText } from '../../domain/geo/points.js';
import { eatNow } from '../../domain/meals/eatNow.js';
import { openStatus } from '../../domain/places/openNow.js';
import { localTimeAt } from '../../domain/localTime.js';
import { insertPlaces } from '../src/models/places.js';
import { possiblyOpen, withHoursNow } from '../src/services/places/hoursNow.js';
import { withHours } from '../src/services/places/openingHours.js';
import { plainWeek } from '../src/services/places/weeklyHours.js';
import { createTrip, startApi } from './support/api.js';
import { addTruckStop, assertRefused, namesNear, PANTHEON } from './support/places.js';

// The test clock starts on a Wednesday, at 14:00 in Rome.
const NOW = Date.parse('2030-05-01T12:00:00Z');
const near = pointText(PANTHEON);

/** Each listing stands about 110 m further north than the one before. */
const list = (db, listings) =>
  insertPlaces(
    db,
    listings.map((fields, i) => ({
      id: randomUUID(),
      type: 'restaurant',
      gfLevel: 'options',
      lat: PANTHEON.lat + 0.001 * (i + 1),
      lng: PANTHEON.lng,
      hidden: false,
      source: 'osm',
      sourceDate: '2030-01-01',
      createdAt: '2030-01-01T00:00:00.000Z',
      ...fields,
    })),
  );

async function offeredTo(user, nowMs = NOW) {
  const { items, truckStops } = await user.get('/eat-now', { near });
  const lists = eatNow({ places: items, truckStops }, { from: PANTHEON, nowMs });
  return Object.fromEntries(Object.entries(lists).map(([name, all]) => [name, all.map(({ place }) => place.name)]));
}

test('Eat now offers what is open on the local clock, and never calls unknown hours open', async (t) => {
  const api = await startApi(t);
  await list(api.db, [
    { name: 'No hours' },
    { name: 'Misspelt hours', openingHours: 'most days 12:00-ish' },
    { name: 'Shut at one', openingHours: '11:00-13:00' },
    { name: 'Weekends', openingHours: 'Sa,Su 12:00-15:00' },
    { name: 'Afternoons', openingHours: '15:00-19:00' },
    { name: 'Market', type: 'grocery', openingHours: '24/7' },
    { name: 'No claim', gfLevel: 'unknown', openingHours: '24/7' },
    { name: 'Trattoria', openingHours: 'Mo-Su 12:00-15:00' },
  ]);
  const user = await api.user();
  await addTruckStop(user, { gfLevel: 'options', startsAt: '2030-05-01T11:00:00Z' });
  await addTruckStop(user, { gfLevel: 'options', truckName: 'Later Van' });

  assert.deepEqual(await offeredTo(user), {
    open: ['Trattoria', 'Arepa Van'],
    unsure: ['No hours', 'Misspelt hours'],
    soon: ['Afternoons'],
    groceries: ['Market'],
  });
});

test('an open place is found behind sixty nearer ones that are shut, by Eat now and by Explore', async (t) => {
  const api = await startApi(t);
  const shut = Array.from({ length: 60 }, (_, i) => ({ name: `Dinner ${i}`, openingHours: '19:00-23:00' }));
  await list(api.db, [...shut, { name: 'No hours' }, { name: 'Lunch', openingHours: '12:00-15:00' }]);
  const user = await api.user();
  assert.deepEqual((await offeredTo(user)).open, ['Lunch']);
  assert.deepEqual(await namesNear(user, { openNow: true, limit: 5 }), ['Lunch']);
});

test('places that are shut on this weekday do not crowd out one that is open', async (t) => {
  const api = await startApi(t);
  const shut = Array.from({ length: 60 }, (_, i) => ({ name: `Shut ${i}`, openingHours: 'Th-Tu 12:00-15:00' }));
  await list(api.db, [...shut, { name: 'Lunch', openingHours: '12:00-15:00' }]);
  assert.deepEqual((await offeredTo(await api.user())).open, ['Lunch']);
});

test('plain weekly hours are read just as the library reads them', async (t) => {
  const { db, server } = await startApi(t, { starterPlaces: true });
  const stored = await db.selectFrom('places').select('openingHours').distinct().execute();
  const edges = [
    ...[
      'Mo 00:00-00:00',
      'Mo 10:00-10:00',
      'Fr-Mo 18:00-00:00',
      'Mo-Su 08:00-09:00; Mo 10:00-11:00, Tu 12:00-13:00',
      'Mo-Mo 09:00-10:00',
      '22:00-02:00',
    ],
    ...['Mo 14:00-16:00,09:00-15:00,16:00-17:00', 'Mo-We 09:00-12:00, We,Th 11:00-13:00; Tu off; Mo 20:00-01:00'],
  ];
  const texts = [...edges, ...stored.map(({ openingHours }) => openingHours ?? '')].filter(plainWeek);
  assert.ok(texts.length > 900);
  const read = async (ending) => {
    const places = texts.map((text) => ({ openingHours: text + ending }));
    const withWeek = await withHours(server, places, { from: '2030-05-01', dayCount: 7 });
    return withWeek.map(({ hours }, i) => [texts[i], hours]);
  };
  // A rule for a day long past changes nothing, but only the library can read it.
  assert.deepEqual(await read(''), await read('; 2001 Jan 01 off'));
});

test('the quick look at hours never drops a starter listing that is open', async (t) => {
  const { db, server } = await startApi(t, { starterPlaces: true });
  const stored = await db.selectFrom('places').select('openingHours').distinct().orderBy('openingHours').execute();
  const places = stored.filter((_, i) => i % 3 === 0).map((place) => ({ ...place, ...PANTHEON }));
  const read = await withHoursNow({ server, now: NOW }, places, PANTHEON);
  for (const hour of [0, 5, 9, 11, 18, 21, 23.5]) {
    const nowMs = NOW + hour * 3_600_000;
    const localTime = localTimeAt(nowMs, 'Europe/Rome');
    const open = read.filter(({ hours }) => openStatus(hours, localTime).state === 'open');
    assert.ok(open.length > 0);
    assert.deepEqual(possiblyOpen(open, nowMs), open, localTime);
  }
});

test('places on either side of a border are open or shut by their own clocks', async (t) => {
  const api = await startApi(t);
  const openingHours = '12:00-13:30';
  await list(api.db, [
    { name: 'Elvas', lat: 38.881, lng: -7.163, openingHours },
    { name: 'Badajoz', lat: 38.879, lng: -6.97, openingHours },
  ]);
  assert.deepEqual(await namesNear(await api.user(), { near: '38.879,-6.97', openNow: true }), ['Elvas']);
});

test('Explore searches an area by name, Latin name and kind of food, nearest first', async (t) => {
  const api = await startApi(t);
  await list(api.db, [
    { name: 'Caffè Greco', category: 'cafe' },
    { name: 'Da Michele', cuisine: 'pizza;italian', gfLevel: 'dedicated' },
    { name: 'Pizzeria Pizzicata' },
    { name: '寿司清', latinName: 'Sushisei' },
    { name: 'Frigidarium', cuisine: 'ice_cream' },
    { name: 'Pizza Naples', lat: 40.85, lng: 14.27 },
    { name: 'Pizza hidden', hidden: true },
  ]);
  const user = await api.user();
  const found = (q, filters) => namesNear(user, { q, ...filters });
  assert.deepEqual(await found('pizz'), ['Da Michele', 'Pizzeria Pizzicata']);
  assert.deepEqual(await found('gluten free pizz', { gfLevel: 'dedicated' }), ['Da Michele']);
  assert.deepEqual(await found('CAFFE greco'), ['Caffè Greco']);
  assert.deepEqual(await found('greco pizza'), []);
  assert.deepEqual(await found('ice_cream'), ['Frigidarium']);
  assert.deepEqual(await found('sushi'), ['寿司清']);
  assert.deepEqual(await found('司'), ['寿司清']);

  const first = await user.get('/places', { near, q: 'pizz', limit: 1, hours: true });
  assert.equal(first.items[0].hours, null);
  assert.deepEqual(await found('pizz', { cursor: first.next }), ['Pizzeria Pizzicata']);
  await assertRefused(user.raw.get('/places', { q: 'pizza' }), { status: 400, message: /near/ });
});

test('a chain appears once among suggestions, by brand or by name', async (t) => {
  const api = await startApi(t);
  await list(api.db, [
    { name: 'Grom Pantheon', brand: 'Grom' },
    { name: 'Alice' },
    { name: 'Osteria' },
    { name: 'Grom' },
    { name: 'ALICE' },
  ]);
  const user = await api.user();
  const expected = ['Grom Pantheon', 'Alice', 'Osteria'];
  const { items } = await user.get('/places/suggestions', { near, date: '2030-06-01' });
  assert.deepEqual(
    items.map(({ name, hours }) => [name, hours]),
    expected.map((name) => [name, null]),
  );
  const meals = await user.get('/meal-suggestions', { from: near, date: '2030-06-01', time: '13:00' });
  assert.deepEqual(
    meals.items.map(({ place }) => place.name),
    expected,
  );
  assert.equal((await namesNear(user)).length, 5);
});

test('a trip’s guide holds an open place within a walk of sights far from any planned meal', async (t) => {
  const owner = await (await startApi(t, { starterPlaces: true })).user();
  const trip = await createTrip(owner);
  const { nearby } = await owner.get(`/trips/${trip.id}/dining`);
  const places = nearby.map((place) => ({ ...place, timeZone: trip.timeZone }));
  const nowMs = Date.parse(`${trip.startDate}T11:00:00Z`);
  const [vatican, termini] = [
    { lat: 41.9022, lng: 12.4573 },
    { lat: 41.901, lng: 12.5018 },
  ];
  for (const from of [vatican, termini])
    assert.ok(eatNow({ places }, { from, nowMs }).open.some(({ distanceM }) => distanceM < 1000));
});
