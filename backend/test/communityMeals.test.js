import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyConcerns } from '../../domain/community/copyCheck.js';
import { sql } from '../src/db/kysely.js';
import { enqueueJob } from '../src/models/jobs.js';
import { updatePlaces } from '../src/models/places.js';
import { RESCORED_AT_ONCE } from '../src/models/publicationMeals.js';
import { flagVisitReport } from '../src/models/visitReports.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';
import { addPlace, feedTitles, publishTrip } from './support/community.js';

const PAST = { startDate: '2020-05-01', endDate: '2020-05-01' };
const MEALS = ['breakfast', 'lunch', 'dinner'];

async function setUp(t) {
  const api = await startApi(t);
  let count = 0;
  const owner = await api.user('Anna', { plus: true });
  const kitchen = (gfLevel, fields) =>
    addPlace(api, { gfLevel, source: 'osm', lat: 41 + (count += 1) / 100, ...fields });
  const change = ({ id }, fields) => api.db.transaction().execute((trx) => updatePlaces(trx, [{ id, ...fields }]));

  /** A one-day trip with a meal at each of these places, published. */
  async function publishMeals(title, places, choices) {
    const trip = await createTrip(owner, { title, ...PAST });
    const stops = [];
    for (const [i, place] of places.entries())
      stops.push(await addStop(owner, trip, 0, { placeId: place.id, meal: MEALS[i] }));
    const { id } = await owner.post(`/trips/${trip.id}/publish`, choices);
    api.clock.advance(1000);
    return { trip, stops, path: `/community/trips/${id}`, publishPath: `/trips/${trip.id}/publish` };
  }
  return { api, owner, reader: await api.user('Reader'), kitchen, change, publishMeals };
}

const report = (user, place, outcome, fields) =>
  user.put(`/places/${place.id}/visit-report`, { visitedOn: PAST.startDate, outcome, ...fields });

async function setUpReports(t) {
  const world = await setUp(t);
  const place = await world.kitchen('options');
  const own = await report(world.owner, place, 'ill', { separateFryer: false, comment: 'With Ben on 1 May' });
  const published = await world.publishMeals('Rome', [place], { showReports: true });
  const shown = async () => (await world.api.anonymous.get(published.path)).mealReports;
  return { ...world, ...published, place, own, shown };
}

test('the author’s report shows without its date or comment, and follows every change at once', async (t) => {
  const { api, owner, reader, trip, path, place, own, shown, change } = await setUpReports(t);
  const answers = { separateFryer: false, separatePrep: null, staffKnew: null };
  assert.deepEqual(await shown(), { [place.id]: { outcome: 'ill', ...answers } });
  assert.doesNotMatch((await api.anonymous.raw.get(path)).text, /2020-05|With Ben/);

  await report(owner, place, 'fine');
  assert.equal((await shown())[place.id].outcome, 'fine');
  await change(place, { hidden: true });
  assert.deepEqual(await shown(), {}, 'a place under review');
  await change(place, { hidden: false });
  await flagVisitReport(api.db, own.id, { hidden: true, removed: false });
  assert.deepEqual(await shown(), {}, 'a hidden report');
  await owner.delete(`/places/${place.id}/visit-report`);
  await api.addMember(trip, reader, 'editor');
  await report(reader, place, 'ill');
  assert.deepEqual(await shown(), {}, 'a deleted report, and a companion’s');
  await report(owner, place, 'ill', { visitedOn: '2020-05-02' });
  assert.deepEqual(await shown(), {}, 'a visit on another trip');
});

test('reports are switched on only by publishing, and off at once or by unpublishing', async (t) => {
  const { owner, publishPath, shown } = await setUpReports(t);
  const count = async () => Object.keys(await shown()).length;
  await owner.post(publishPath);
  assert.equal(await count(), 1);
  assert.equal((await owner.patch(publishPath, { showReports: false })).showsReports, false);
  assert.equal((await owner.raw.patch(publishPath, { showReports: true })).status, 400);
  await owner.post(publishPath);
  assert.equal(await count(), 0);

  await owner.post(publishPath, { showReports: true });
  assert.equal((await owner.get(publishPath)).showsReports, true);
  await owner.delete(publishPath);
  await owner.post(publishPath);
  assert.equal(await count(), 0);
});

test('the choice to show reports ends with a handover, even if the trip comes back', async (t) => {
  const { api, owner, trip, place, publishPath } = await setUpReports(t);
  const heir = await api.user('Heir', { plus: true });
  await report(heir, place, 'fine');
  const seat = await api.addMember(trip, heir, 'editor');
  await owner.post(`/trips/${trip.id}/owner`, { memberId: seat.id });
  assert.deepEqual((await heir.post(publishPath)).mealReports, {});
  await heir.post(`/trips/${trip.id}/owner`, { memberId: trip.members[0].id });
  assert.deepEqual((await owner.post(publishPath)).mealReports, {});
});

test('a copy carries no report, and publishing it shows none of its new owner’s', async (t) => {
  const { api, path, place } = await setUpReports(t);
  const copier = await api.user('Copier', { plus: true });
  await report(copier, place, 'fine');
  const copy = await copier.post(`${path}/copy`, PAST);
  assert.doesNotMatch(JSON.stringify(copy), /outcome|separateFryer/);
  assert.deepEqual((await copier.post(`/trips/${copy.id}/publish`)).mealReports, {});
});

test('the feed’s meal order and dedicated filter follow claims that are lowered, withdrawn, hidden and restored', async (t) => {
  const { api, reader, kitchen, change, publishMeals } = await setUp(t);
  const [a, b, c] = [await kitchen('dedicated'), await kitchen('dedicated'), await kitchen('dedicated')];
  const [options, unlisted] = [await kitchen('options'), await kitchen('unknown')];
  await publishMeals('Strict', [a, b]);
  await publishMeals('Mixed', [c, options, unlisted]);
  await publishMeals('Light', [options]);

  async function assertFeed(order, dedicated) {
    for (const scope of [{}, { cityId: ROME.cityId }, { q: 'rome' }]) {
      assert.deepEqual(await feedTitles(reader, { ...scope, sort: 'meals' }), order);
      assert.deepEqual(await feedTitles(reader, { ...scope, dedicated: true }), dedicated);
    }
  }
  await assertFeed(['Strict', 'Mixed', 'Light'], ['Strict']);
  const { items, next } = await reader.get('/community/trips', { sort: 'meals', limit: 1 });
  assert.deepEqual([items[0].listedMealCount, items[0].mealCount, items[0].tags], [2, 3, []]);
  assert.deepEqual(await feedTitles(reader, { sort: 'meals', cursor: next }), ['Mixed', 'Light']);

  await change(a, { hidden: true });
  await assertFeed(['Mixed', 'Strict', 'Light'], []);
  await change(a, { hidden: false });
  await assertFeed(['Strict', 'Mixed', 'Light'], ['Strict']);
  // A second, more cautious listing of the same venue lowers it without touching the first.
  await addPlace(api, { lat: a.lat, gfLevel: 'options' });
  await assertFeed(['Mixed', 'Strict', 'Light'], []);
  await change(b, { gfLevel: 'unknown' });
  await assertFeed(['Mixed', 'Light', 'Strict'], []);
});

test('an author’s own submission lifts their trip only once a second account confirms it', async (t) => {
  const { owner, reader, kitchen, publishMeals } = await setUp(t);
  const submission = { name: 'Forno', type: 'restaurant', gfLevel: 'dedicated', lat: 42, lng: 12.5 };
  await publishMeals('Listed', [await kitchen('options')]);
  await publishMeals('Own word', [await owner.post('/places', submission)]);
  async function feed() {
    const [newest] = (await reader.get('/community/trips')).items;
    const [order, dedicated] = [
      await feedTitles(reader, { sort: 'meals' }),
      await feedTitles(reader, { dedicated: true }),
    ];
    return [order, dedicated, newest.dedicatedCount];
  }
  assert.deepEqual(await feed(), [['Listed', 'Own word'], [], 0]);
  await reader.post('/places', submission);
  assert.deepEqual(await feed(), [['Own word', 'Listed'], ['Own word'], 1]);
});

test('a claim that many trips rest on reaches a few at once, and the rest by a job', async (t) => {
  const { api, reader, kitchen, change, publishMeals } = await setUp(t);
  const place = await kitchen('dedicated');
  for (let i = 0; i < RESCORED_AT_ONCE + 2; i += 1) await publishMeals('Rome', [place]);
  await change(place, { gfLevel: 'options' });
  assert.equal((await feedTitles(reader, { dedicated: true })).length, 2);
  await api.jobs.drain();
  assert.deepEqual(await feedTitles(reader, { dedicated: true }), []);
});

test('a masked food stop is not taken for a dedicated kitchen', async (t) => {
  const { owner, reader, kitchen, publishMeals } = await setUp(t);
  const { stops, publishPath } = await publishMeals('Strict', [await kitchen('dedicated'), await kitchen('dedicated')]);
  await owner.patch(publishPath, { masks: { [stops[0].id]: true } });
  assert.deepEqual(await feedTitles(reader, { dedicated: true }), []);
  assert.equal((await reader.get('/community/trips')).items[0].listedMealCount, 1);
});

test('a trip that was published before meals were scored claims nothing, and then gets its score', async (t) => {
  const { api, reader, kitchen, change, publishMeals } = await setUp(t);
  const place = await kitchen('dedicated');
  const { path } = await publishMeals('Old', [place]);
  const { dining: _dining, ...card } = JSON.parse(
    (await api.db.selectFrom('publications').select('card').executeTakeFirst()).card,
  );
  await api.db
    .updateTable('publications')
    .set({ card: JSON.stringify(card), levels: null })
    .execute();
  await api.db.updateTable('listings').set({ mealScore: 0, tags: '  ' }).execute();
  await sql`delete from "listingPlaces"`.execute(api.db);
  assert.equal((await reader.get('/community/trips')).items[0].listedMealCount, 0);

  await enqueueJob(api.db, 'recheck-publications');
  await api.jobs.drain();
  assert.deepEqual(await feedTitles(reader, { dedicated: true }), ['Old']);
  await change(place, { gfLevel: 'options' });
  assert.deepEqual(await feedTitles(reader, { dedicated: true }), []);
  assert.equal(copyConcerns(await reader.post(`${path}/copy`, PAST))[0].claimChange, 'lowered');
});

test('a copy points out claims that fell and venues under review, and knows nothing of masked stops', async (t) => {
  const { owner, reader, kitchen, change, publishMeals } = await setUp(t);
  const places = [];
  for (const level of ['dedicated', 'options', 'dedicated', 'options', 'dedicated']) places.push(await kitchen(level));
  const { path, publishPath, stops } = await publishMeals('Rome', places);
  const changes = [{ gfLevel: 'gf_menu' }, { gfLevel: 'unknown' }, { hidden: true }, { gfLevel: 'dedicated' }];
  for (const [i, fields] of changes.entries()) await change(places[i], fields);
  await owner.patch(publishPath, { masks: { [stops[4].id]: true } });

  const copy = await reader.post(`${path}/copy`, { startDate: '2031-01-01' });
  assert.ok(!JSON.stringify(copy).includes(places[4].id));
  const concernsNow = async () =>
    copyConcerns(await reader.get(`/trips/${copy.id}`)).map(({ state, claimChange }) => claimChange ?? state.warning);
  assert.deepEqual(await concernsNow(), ['lowered', 'withdrawn', 'hidden']);
  await change(places[0], { gfLevel: 'dedicated' });
  assert.deepEqual(await concernsNow(), ['withdrawn', 'hidden']);
  await reader.delete(`/trips/${copy.id}/copy-check`);
  assert.deepEqual(await concernsNow(), []);
});

test('a published trip and its copy keep how the trip gets around', async (t) => {
  const { owner, reader } = await setUp(t);
  const { shared } = await publishTrip(owner, { travelMode: 'walk' });
  const copy = await reader.post(`/community/trips/${shared.id}/copy`, { startDate: '2031-01-01' });
  assert.deepEqual([shared.travelMode, copy.travelMode], ['walk', 'walk']);
});
