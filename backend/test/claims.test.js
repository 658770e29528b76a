import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { pointText } from '../../domain/geo/points.js';
import { GF_LEVELS } from '../../domain/places/places.js';
import { flagPlace } from '../src/services/places/submissions.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { addPlace as storePlace } from './support/community.js';
import { addModerator, decideFirstCase, reportByStrangers } from './support/moderation.js';
import { addPlace, addTruckStop, assertRefused, namesNear, PANTHEON } from './support/places.js';

const near = pointText(PANTHEON);
const LUNCH = { date: '2030-06-01', time: '13:00', meal: 'lunch' };

const north = (metres, from = PANTHEON) => ({ lat: from.lat + metres / 111_195, lng: from.lng });
const addListing = (api, fields) => storePlace(api, { source: 'osm', ...fields });
const levelsOf = (places) => places.map(({ gfLevel }) => gfLevel);

/** Every object anywhere in a reply that is one of these places. */
function placesIn(reply, ids) {
  if (!reply || typeof reply !== 'object') return [];
  if (ids.includes(reply.id) && 'gfLevel' in reply) return [reply];
  return Object.values(reply).flatMap((value) => placesIn(value, ids));
}

test('whatever is listed, hidden and restored, every call gives a venue its most cautious standing claim', async (t) => {
  const api = await startApi(t);
  const user = await api.user('Reader', { plus: true });
  const listing = fc.record({
    name: fc.constantFrom('Forno', 'FORNO', 'Fórno Campo'),
    metres: fc.nat(90),
    gfLevel: fc.constantFrom(...GF_LEVELS),
    source: fc.constantFrom('osm', 'association', 'community'),
    isFinal: fc.boolean(),
    hidings: fc.constantFrom([], [], [true], [true, false]),
  });
  let run = 0;

  const property = fc.asyncProperty(fc.array(listing, { minLength: 1, maxLength: 4 }), async (listings) => {
    const centre = { lat: 10 + run++, lng: 20 };
    const trip = await createTrip(user);
    const ids = [];
    for (const { name, metres, gfLevel, source } of listings) {
      const { id, lat, lng } = await storePlace(api, { name, gfLevel, source, ...north(metres, centre) });
      await addStop(user, trip, 0, { placeId: id, title: name, lat, lng, time: '13:00' });
      await user.post('/saved-places', { placeId: id });
      // Fills the server's cache of rendered trips, which the next listing must outdate.
      await user.get(`/trips/${trip.id}`);
      ids.push(id);
    }
    const shared = await user.post(`/trips/${trip.id}/publish`);
    for (const [i, { hidings, isFinal }] of listings.entries())
      for (const hidden of hidings)
        await api.db.transaction().execute((trx) => flagPlace(trx, ids[i], { hidden, removed: hidden && isFinal }));

    const hiddenIds = ids.filter((_, i) => listings[i].hidings.at(-1));
    const claimed = levelsOf(listings.filter(({ hidings }) => !hidings.at(-1)));
    const standing = levelsOf(listings.filter(({ hidings, isFinal }) => !(hidings.at(-1) && isFinal)));
    const cautious = claimed.some((level) => level !== 'unknown')
      ? ['options', 'gf_menu', 'dedicated'].find((level) => standing.includes(level))
      : 'unknown';
    const [exists, isListed] = [Number(claimed.length > 0), Number(cautious !== 'unknown')];
    const around = { near: pointText(centre) };
    const calls = [
      ['/places', around, exists],
      ['/places', { limit: 100 }, exists],
      ...GF_LEVELS.map((gfLevel) => ['/places', { ...around, gfLevel }, exists * (gfLevel === cautious)]),
      ['/places/suggestions', around, isListed],
      ['/search', { ...around, q: 'forno' }, exists],
      ['/meal-suggestions', { from: around.near, ...LUNCH }, isListed],
      [`/trips/${trip.id}/dining`, {}, isListed],
      [`/trips/${trip.id}`, {}, ids.length],
      [`/community/trips/${shared.id}`, {}, ids.length],
      ['/saved-places', { limit: 100 }, ids.length],
      ...ids.map((id) => [`/places/${id}`, {}, 1]),
    ];
    for (const [call, query, count] of calls) {
      const found = placesIn(await user.get(call, query), ids);
      assert.equal(found.length, count, `${call} ${JSON.stringify(query)}`);
      for (const { id, gfLevel } of found) assert.equal(gfLevel, hiddenIds.includes(id) ? 'unknown' : cautious, call);
    }
  });
  await fc.assert(property, { seed: 14, numRuns: 20, endOnFailure: true });
});

test('a submission at a listed venue lowers its claim and shows as a source, but replaces nothing and alerts nobody', async (t) => {
  const api = await startApi(t);
  const [stranger, reader] = [await api.user(), await api.user()];
  const contacts = { name: 'Forno', phone: '+39 06 1111', website: 'https://forno.example' };
  const listed = await addListing(api, contacts);
  const submitted = await addPlace(stranger, {
    gfLevel: 'options',
    phone: '+1 555 0100',
    website: 'https://other.example',
  });

  const [place, ...others] = (await reader.get('/places', { near })).items;
  assert.deepEqual(others, []);
  assert.deepEqual(place, {
    ...place,
    ...contacts,
    id: listed.id,
    gfLevel: 'options',
    gfDisputed: true,
    unconfirmed: false,
  });
  assert.deepEqual(
    place.gfSources.map(({ source, gfLevel, date }) => [source, gfLevel, date]),
    [
      ['community', 'options', '2030-05-01'],
      ['osm', 'dedicated', '2030-01-01'],
    ],
  );
  assert.equal(submitted.venueId, listed.id);
  assert.deepEqual(await api.db.selectFrom('jobs').selectAll().where('kind', '=', 'place-added').execute(), []);

  await stranger.patch(`/places/${submitted.id}`, north(500));
  assert.deepEqual(levelsOf((await reader.get('/places', { near })).items), ['dedicated', 'options']);
});

test('reports on a cautious listing do not raise its venue’s level until a moderator removes it', async (t) => {
  const api = await startApi(t);
  const [author, reader] = [await api.user(), await api.user()];
  await addListing(api, { name: 'Forno' });
  const { id } = await addPlace(author, { gfLevel: 'options', gfNote: 'Shared fryer' });
  const found = async () => (await reader.get('/places', { near })).items;

  await reportByStrangers(api, { targetType: 'place', targetId: id }, 3);
  assert.deepEqual(levelsOf(await found()), ['options']);
  assert.doesNotMatch(JSON.stringify(await found()), /Shared fryer/);

  await decideFirstCase(await addModerator(api), 'hide');
  assert.deepEqual(levelsOf(await found()), ['dedicated']);
});

test('a submission with a general name merges no two venues', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  await addListing(api, { name: 'Pizzeria Aldo' });
  await addListing(api, { name: 'Pizzeria Bruno', ...north(20) });
  await addPlace(user, { name: 'Pizzeria', ...north(10) });
  assert.deepEqual(await namesNear(user), ['Pizzeria Aldo', 'Pizzeria Bruno']);
});

test('listings of one venue that arrive at the same moment are still one venue', async (t) => {
  const api = await startApi(t);
  const users = await Promise.all(GF_LEVELS.map(() => api.user()));
  await Promise.all(users.map((user, i) => addPlace(user, { gfLevel: GF_LEVELS[i] })));
  assert.deepEqual(levelsOf((await users[0].get('/places', { near })).items), ['options']);
});

test('a submission ranks last until a second account lists the same venue', async (t) => {
  const api = await startApi(t);
  const [author, other] = [await api.user(), await api.user()];
  await addListing(api, { name: 'Taverna Alta', gfLevel: 'options', ...north(400) });
  const madeUp = { name: 'Taverna Finta', gfLevel: 'dedicated' };
  const firstIds = async () => {
    const replies = [
      await other.get('/places/suggestions', { near }),
      await other.get('/meal-suggestions', { from: near, ...LUNCH }),
      await other.get('/search', { near, q: 'taverna' }),
    ];
    return replies.map(({ items: [first] }) => (first.place ?? first).name);
  };

  await addPlace(author, madeUp);
  await addPlace(author, madeUp);
  await addPlace(other, { ...madeUp, gfLevel: 'unknown' });
  assert.deepEqual(await firstIds(), Array(3).fill('Taverna Alta'));
  await addPlace(other, madeUp);
  assert.deepEqual(await firstIds(), Array(3).fill('Taverna Finta'));
});

test('a hidden place or truck has no claim for anyone, says that it is hidden, and then that it is removed', async (t) => {
  const api = await startApi(t);
  const [author, planner, stranger, moderator] = [
    await api.user(),
    await api.user(),
    await api.user(),
    await addModerator(api),
  ];
  const claim = { gfLevel: 'dedicated', gfNote: 'Own fryer' };
  const trip = await createTrip(planner);

  for (const [targetType, list, field, add] of [
    ['place', 'places', 'placeId', addPlace],
    ['truck_stop', 'truck-stops', 'truckStopId', addTruckStop],
  ]) {
    const { id } = await add(author, claim);
    const address = `/${list}/${id}`;
    await addStop(planner, trip, 0, { [field]: id });
    const inTrip = async () => placesIn(await planner.get(`/trips/${trip.id}`), [id])[0];
    assert.equal((await inTrip()).gfNote, 'Own fryer');

    await reportByStrangers(api, { targetType, targetId: id }, 3);
    for (const reply of [await author.get(address), await inTrip()]) {
      assert.doesNotMatch(JSON.stringify(reply), /dedicated|Own fryer/);
      assert.deepEqual([reply.hidden, reply.removed], [true, false]);
    }
    await assertRefused(stranger.raw.get(address), { status: 404, data: { state: 'hidden' } });
    await assertRefused(author.raw.patch(address, { gfNote: '' }), { status: 404, data: { state: 'hidden' } });

    await decideFirstCase(moderator, 'hide');
    await assertRefused(stranger.raw.get(address), { status: 404, data: { state: 'removed' } });
    assert.equal((await inTrip()).removed, true);
  }
});

test('listings that the first release stored twice become one venue', async (t) => {
  const dataFrom = await mkdtemp(path.join(tmpdir(), 'released-'));
  t.after(() => rm(dataFrom, { recursive: true }));
  await cp(new URL('fixtures/0.1.0/data', import.meta.url), dataFrom, { recursive: true });
  const released = new Database(path.join(dataFrom, 'planner.sqlite'));
  const insert =
    released.prepare(`insert into places (id, name, type, lat, lng, band, gfLevel, source, sourceDate, createdAt)
    values (?, 'Forno', 'restaurant', 10, 20, 5000, ?, 'osm', '2030-01-01', '2030-01-01T00:00:00.000Z')`);
  insert.run('a', 'dedicated');
  insert.run('b', 'options');
  released.close();

  const user = await (await startApi(t, { dataFrom, env: { DATABASE_URL: '' } })).user();
  const { items } = await user.get('/places', { near: '10,20' });
  assert.deepEqual([levelsOf(items), levelsOf(items[0].gfSources)], [['options'], ['options', 'dedicated']]);
});
