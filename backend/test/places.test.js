import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM, pointText } from '../../domain/geo/points.js';
import { insertPlaces } from '../src/models/places.js';
import { listingOfTags } from '../src/services/places/osmTags.js';
import { placeFromOsm } from '../src/services/places/osmPlaces.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { PANTHEON, addPlace, namesNear } from './support/places.js';

const jobsOf = (api, kind) => api.db.selectFrom('jobs').select('payload').where('kind', '=', kind).execute();

test('a submitted place is public at once, community-added, dated, and names nobody', async (t) => {
  const api = await startApi(t);
  const [author, visitor] = [await api.user(), await api.user()];
  const id = randomUUID();
  const place = await addPlace(author, { id, website: 'https://example.com' });
  await addPlace(author, { id, name: 'A repeat' });

  assert.deepEqual([place.source, place.sourceDate, place.gfLevel], ['community', '2030-05-01', 'unknown']);
  assert.deepEqual(await namesNear(visitor), ['Forno']);
  assert.ok(!JSON.stringify(await visitor.get(`/places/${id}`)).includes(author.id));
  assert.deepEqual(await jobsOf(api, 'place-added'), [{ payload: JSON.stringify({ placeId: id }) }]);
  assert.equal((await visitor.raw.post('/places', { id, name: 'Mine', type: 'other', ...PANTHEON })).status, 409);
});

test('a private pin is saved for its owner, opens for their companions, and is in no search or alert', async (t) => {
  const api = await startApi(t);
  const [owner, companion] = [await api.user(), await api.user()];
  const pin = await addPlace(owner, { source: 'user', gfLevel: 'dedicated' });

  assert.deepEqual(await namesNear(owner), []);
  assert.deepEqual((await owner.get('/places/suggestions', { near: pointText(PANTHEON) })).items, []);
  assert.deepEqual(await jobsOf(api, 'place-added'), []);
  assert.equal((await owner.get('/saved-places')).items[0].placeId, pin.id);
  assert.equal((await companion.raw.get(`/places/${pin.id}`)).status, 404);
  assert.equal((await companion.raw.post('/saved-places', { placeId: pin.id })).status, 404);

  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { placeId: pin.id });
  await api.addMember(trip, companion, 'viewer');
  assert.equal((await companion.get(`/places/${pin.id}`)).name, 'Forno');
});

test('a bad submission or search names its field', async (t) => {
  const api = await startApi(t);
  const author = await api.user();
  const good = { name: 'Forno', type: 'restaurant', ...PANTHEON };
  const bad = {
    name: ' ',
    lat: 91,
    lng: '12',
    website: 'javascript:alert(1)',
    gfLevel: 'safe',
    source: 'osm',
    phone: 'x',
  };
  for (const [field, value] of Object.entries(bad)) {
    const { status, body } = await author.raw.post('/places', { ...good, [field]: value });
    assert.deepEqual([status, Object.keys(body.data.fields)], [400, [field]]);
  }
  for (const query of [
    { near: '91,0' },
    { near: 'Rome' },
    { radiusKm: 0 },
    { radiusKm: 201 },
    { type: 'pub' },
    { cursor: '!' },
  ])
    assert.equal((await author.raw.get('/places', { near: '0,0', ...query })).status, 400, JSON.stringify(query));
});

test('filters by type and gluten level take several values', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  await addPlace(user, { name: 'A', gfLevel: 'dedicated' });
  await addPlace(user, { name: 'B', gfLevel: 'options', type: 'grocery', lat: 41.9 });
  await addPlace(user, { name: 'C', gfLevel: 'gf_menu', lat: 41.91 });

  assert.deepEqual(await namesNear(user, { type: 'grocery' }), ['B']);
  assert.deepEqual(await namesNear(user, { gfLevel: 'dedicated,gf_menu' }), ['A', 'C']);
  assert.deepEqual(await namesNear(user, { radiusKm: 1 }), ['A', 'B']);
});

test('paged nearby search equals a full scan across longitude 180, at a pole and at zero', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const offset = fc.integer({ min: -400, max: 400 }).map((step) => step / 1000);
  const wrap = (lng) => ((lng + 540) % 360) - 180;

  for (const centre of [
    { lat: -16.8, lng: 179.99 },
    { lat: 65, lng: -180 },
    { lat: 89.6, lng: 20 },
    { lat: 0, lng: 0 },
  ]) {
    const places = fc.sample(fc.tuple(offset, offset), { numRuns: 150, seed: 180 }).map(([north, east], n) => ({
      id: randomUUID(),
      name: `Spot${n}`,
      type: 'other',
      lat: centre.lat + north,
      lng: wrap(centre.lng + east),
      source: 'osm',
      sourceDate: '2030-01-01',
      createdAt: api.clock.instant(),
    }));
    await insertPlaces(api.db, places);

    const found = [];
    let cursor;
    do {
      const page = await user.get('/places', { near: pointText(centre), radiusKm: 45, limit: 30, cursor });
      found.push(...page.items);
      cursor = page.next;
    } while (cursor);

    const expected = places.filter((place) => distanceM(centre, place) <= 45_000);
    assert.ok(expected.some((place) => place.lng < 0) || centre.lat > 89);
    assert.deepEqual(found.map((place) => place.id).sort(), expected.map((place) => place.id).sort());
    assert.ok(found.every((place, i) => i === 0 || found[i - 1].distanceM <= place.distanceM));
  }
});

test('suggestions put dedicated places first, leave out unlisted ones, and show a venue mapped twice once', async (t) => {
  const api = await startApi(t, { starterPlaces: true });
  const user = await api.user();
  await addPlace(user, { name: 'Unlisted' });

  const { items } = await user.get('/places/suggestions', { near: pointText(PANTHEON) });
  const levels = items.map((place) => place.gfLevel);
  assert.equal(items.length, 20);
  assert.deepEqual([...new Set(levels)], ['dedicated', 'options']);
  assert.equal(levels.lastIndexOf('dedicated') + 1, levels.indexOf('options'));

  const barcelona = await user.get('/places/suggestions', { near: '41.3985,2.1665', limit: 100 });
  assert.equal(barcelona.items.filter((place) => /aruku/i.test(place.name)).length, 1);
});

test('saved places page newest first, ignore repeats, and belong to one account', async (t) => {
  const api = await startApi(t);
  const [user, other] = [await api.user(), await api.user()];
  const places = [];
  for (const name of ['A', 'B', 'C']) {
    places.push(await addPlace(other, { name }));
    await user.post('/saved-places', { placeId: places.at(-1).id });
    api.clock.advance(1000);
  }
  await user.post('/saved-places', { placeId: places[0].id });
  await other.delete(`/saved-places/${places[0].id}`);

  const first = await user.get('/saved-places', { limit: 2 });
  const second = await user.get('/saved-places', { limit: 2, cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map((item) => item.place.name),
    ['C', 'B', 'A'],
  );
  assert.deepEqual((await other.get('/saved-places')).items, []);

  await user.delete(`/saved-places/${places[1].id}`);
  assert.equal((await user.get('/saved-places')).items.length, 2);
});

test('only a check of the gluten tag dates the gluten claim', () => {
  const datesOf = (tags) => {
    const listing = listingOfTags({ name: 'Forno', shop: 'bakery', 'diet:gluten_free': 'yes', ...tags });
    const { checkedOn, gfCheckedOn } = placeFromOsm(listing, '2030-01-01');
    return [checkedOn, gfCheckedOn];
  };
  assert.deepEqual(datesOf({ check_date: '2029-03-09' }), ['2029-03-09', null]);
  assert.deepEqual(datesOf({ 'check_date:diet:gluten_free': '2021-05-01' }), [null, '2021-05-01']);
});
