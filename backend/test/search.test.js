import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM, pointText } from '../../domain/geo/points.js';
import { insertPlaces } from '../src/models/places.js';
import { addRegion } from '../src/regions/import/addRegion.js';
import { seedStarterRegion } from '../src/seed/starter.js';
import { startApi } from './support/api.js';
import { alongRoad, KAMP, villageExtract } from './support/regions.js';

const search = async (user, q, near = KAMP) => (await user.get('/search', { q, near: pointText(near) })).items;

test('search and geocoding in the starter data', async (t) => {
  const api = await startApi(t, { starterPlaces: true });
  await seedStarterRegion(api.server);
  const user = await api.user();
  async function expectFirst(expected, texts) {
    for (const text of texts) {
      const [first = {}] = await search(user, text);
      assert.deepEqual({ ...first, ...expected }, first, text);
    }
  }

  await t.test('a hotel is found in any case, order or spelling, as lodging', () =>
    expectFirst({ kind: 'poi', name: 'Hotel Kämp', type: 'lodging' }, [
      'Hotel Kämp',
      'HOTEL KAMP',
      'kamp hotel',
      'hotel kä',
      'hotle kamp',
      'hotelkamp',
      'Hotel Kämp, Pohjoisesplanadi 29, 00100 Helsinki, Suomi',
    ]),
  );

  await t.test('an address is found number first, pasted in full or mistyped', () =>
    expectFirst({ kind: 'address', name: 'Pohjoisesplanadi 29' }, [
      'Pohjoisesplanadi 29',
      '29 pohjoisespl',
      'Pohjoisesplanadi 29, 00100 Helsinki, Finland',
      'pohjoisesplanadi 29 00100 helsinki finland',
      'Pohjoisesplandi 29',
    ]),
  );

  await t.test('an unknown house number gives its street, and a kind of place gives one', async () => {
    await expectFirst({ name: 'Pohjoisesplanadi' }, ['Pohjoisesplanadi 999']);
    await expectFirst({ type: 'parking' }, ['parking']);
    await expectFirst({ type: 'activity' }, ['museum']);
  });

  await t.test('cities are found without accents and by their own names', async () => {
    for (const [text, name] of Object.entries({ 'sao paulo': 'São Paulo', tromso: 'Tromsø', Munchen: 'Munich' }))
      await expectFirst({ kind: 'city', name }, [text]);
  });

  await t.test('"gluten free" alone gives the listings nearby, whatever their names', async () => {
    const rome = { lat: 41.9, lng: 12.48 };
    for (const text of ['Gluten-free', 'gf']) {
      const items = await search(user, text, rome);
      assert.equal(items.filter((item) => item.place && distanceM(item, rome) < 30_000).length, 10);
    }
  });

  await t.test('listed places come with their listing, near the trip or in the town named', async () => {
    const rome = { lat: 41.9, lng: 12.48 };
    for (const [first] of [await search(user, 'pizza', rome), await search(user, 'pizza rome')]) {
      assert.equal(first.place.source, 'osm');
      assert.ok(distanceM(first, rome) < 10_000);
    }
  });

  await t.test('a pasted or dropped point keeps its position and takes the nearest address', async () => {
    await expectFirst({ name: 'Pohjoisesplanadi 29', lat: 60.168, lng: 24.947 }, ['60.168, 24.947']);
    await expectFirst({ lat: 0, lng: 0 }, ['0,0']);
    assert.equal((await user.get('/reverse', { at: '60.168,24.947' })).name, 'Pohjoisesplanadi 29');
    assert.equal(await user.get('/reverse', { at: '10,10' }), null);
  });

  await t.test('geocoding gives no pin when in doubt', async () => {
    const sure = { 'Hotel Kämp': 'Hotel Kämp', 'Room 3, Acme Ltd, Pohjoisesplanadi 29': 'Pohjoisesplanadi 29' };
    const doubtful = ['Zoom', 'Espoo', 'hotel', 'Parking', '', 'Pohjoisesplanadi 999', 'Hotel Kämp, Stockholm'];
    const { items } = await user.post('/geocode', { texts: [...Object.keys(sure), ...doubtful], near: KAMP });
    assert.deepEqual(
      items.map((item) => item?.name ?? null),
      [...Object.values(sure), ...doubtful.map(() => null)],
    );
    const far = await user.post('/geocode', { texts: ['Hotel Kämp'], near: { lat: 41.9, lng: 12.5 } });
    assert.deepEqual(far.items, [null]);
  });

  await t.test('a bare town is pinned only when it is the one that the trip goes to', async () => {
    const [maine, oregon] = [await user.get('/cities/4975802'), await user.get('/cities/5746545')];
    const texts = ['Portland', 'portland, Maine, USA', 'Portland, Oregon', 'Port', 'Boston', 'Video call'];
    const found = async (near) => (await user.post('/geocode', { texts, near })).items.map((item) => item?.lng ?? null);
    assert.deepEqual(await found(maine), [maine.lng, maine.lng, null, null, null, null]);
    assert.deepEqual(await found({ lat: 45.55, lng: -122.65 }), [oregon.lng, null, oregon.lng, null, null, null]);
    assert.deepEqual(await found(undefined), Array(texts.length).fill(null));
  });

  await t.test('any text is only text', async () => {
    const odd = fc.string({ unit: 'grapheme', maxLength: 40 }).filter((text) => !text.includes('\0'));
    const texts = ['"', 'a" OR "b', 'NEAR(', '%', '*', 'x '.repeat(99), '東京 𠮷野家', 'ab𠮷cd'];
    for (const q of [...texts, ...fc.sample(odd, { seed: 1, numRuns: 60 })])
      assert.equal((await user.raw.get('/search', { q })).status, 200, q);
    assert.equal((await user.raw.get('/search', { q: 'a', near: '91,0' })).status, 400);
    assert.equal((await api.anonymous.raw.get('/search', { q: 'a' })).status, 401);
  });
});

test('towns that bear the typed name come before those that merely have it as a nickname', async (t) => {
  const user = await (await startApi(t)).user();
  const names = async (q) => (await user.get('/cities', { q, limit: 3 })).items.map(({ name }) => name);
  assert.deepEqual(await names('rome'), ['Rome', 'Rome', 'Rome']);
  assert.ok((await names('wie')).includes('Vienna'));
  assert.equal((await names('firenze'))[0], 'Florence');
});

test('a country suggests its largest towns, and a mistyped town is still suggested', async (t) => {
  const user = await (await startApi(t)).user();
  const expected = { Ireland: 'Dublin', italy: 'Rome', UK: 'London', Barcelna: 'Barcelona', Amstredam: 'Amsterdam' };
  for (const [q, name] of Object.entries(expected))
    assert.equal((await user.get('/cities', { q })).items[0]?.name, name, q);
});

test('a community place is found at once, and a private or hidden one never', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const shared = { type: 'restaurant', ...KAMP, sourceDate: '2030-05-01', createdAt: api.clock.instant() };
  const place = (name, fields) => ({ id: randomUUID(), name, createdBy: user.id, hidden: false, ...shared, ...fields });
  await insertPlaces(api.db, [
    place('Buckwheat Bakery', { source: 'community' }),
    place('Buckwheat Home', { source: 'user' }),
    place('Buckwheat Fraud', { source: 'community', hidden: true }),
  ]);
  for (const text of ['buckwh', 'bukwheat']) {
    const items = (await search(user, text)).filter(({ kind }) => kind !== 'city');
    assert.deepEqual(
      items.map(({ name, place: { createdBy } }) => [name, createdBy]),
      [['Buckwheat Bakery', undefined]],
    );
  }
});

test('abbreviations and house letters match, the nearer namesake leads, and a listed venue shows once', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const source = villageExtract(api, '2024-01-01', [
    { id: 101, step: 1, name: 'Krone', 'addr:street': 'Main Street', 'addr:housenumber': '12' },
    { id: 102, step: 2, 'addr:street': 'Main Street', 'addr:housenumber': '120' },
    { id: 103, step: 3, 'addr:street': 'Hauptstraße', 'addr:housenumber': '7a' },
    { id: 104, step: 9, name: 'Krone', 'diet:gluten_free': 'yes' },
    { id: 105, step: 2, 'addr:street': 'Main Street', 'addr:housenumber': '1-2' },
  ]);
  await addRegion(api.server, { name: 'village', source });
  const firstName = async (text) => (await search(user, text, alongRoad(2)))[0].name;
  for (const text of ['12 Main St', 'Main Street 12']) assert.equal(await firstName(text), 'Main Street 12');
  for (const text of ['Hauptstr. 7 A', 'haupt strasse 7a']) assert.equal(await firstName(text), 'Hauptstraße 7a');

  const kindsNear = async (step) =>
    (await search(user, 'Krone', alongRoad(step))).filter(({ name }) => name === 'Krone').map(({ kind }) => kind);
  assert.deepEqual(await kindsNear(1), ['poi', 'place']);
  assert.deepEqual(await kindsNear(9), ['place', 'poi']);
});
