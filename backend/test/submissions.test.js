import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/dates.js';
import { pointText } from '../../domain/geo/points.js';
import { PLACE_LIMITS } from '../../domain/places/places.js';
import { inChunks } from '../src/db/columns.js';
import { findPlace, insertPlaces } from '../src/models/places.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { addModerator, decideFirstCase, reportByStrangers } from './support/moderation.js';
import { addPlace, addTruckStop, assertRefused, namesNear, PANTHEON } from './support/places.js';

test('only its author corrects a place; trips and search follow, and only a new claim gets a new date', async (t) => {
  const api = await startApi(t);
  const [author, planner] = [await api.user(), await api.user()];
  const { id } = await addPlace(author, { gfLevel: 'dedicated', gfNote: 'Own fryer', address: 'Via Uno 1' });
  const trip = await createTrip(planner);
  await addStop(planner, trip, 0, { placeId: id });
  await planner.get(`/trips/${trip.id}`);
  api.clock.advance(DAY_MS);

  await assertRefused(planner.raw.patch(`/places/${id}`, { gfLevel: 'options' }), { status: 403 });
  await assertRefused(planner.raw.delete(`/places/${id}`), { status: 403 });
  await assertRefused(author.raw.patch(`/places/${id}`, { name: ' ' }), { status: 400 });

  const renamed = await author.patch(`/places/${id}`, { name: 'Panificio', source: 'user' });
  assert.deepEqual(
    [renamed.source, renamed.address, renamed.submitted, renamed.sourceDate],
    ['community', 'Via Uno 1', { gfLevel: 'dedicated', gfNote: 'Own fryer' }, '2030-05-01'],
  );
  assert.equal((await author.patch(`/places/${id}`, { gfLevel: 'options' })).sourceDate, '2030-05-02');
  assert.equal((await planner.get(`/trips/${trip.id}`)).places[id].gfLevel, 'options');
  assert.equal((await planner.get('/search', { q: 'panificio', near: pointText(PANTHEON) })).items[0].place.id, id);
});

test('a withdrawn place leaves lists and alerts, stays on stops as removed, and no moderator brings it back', async (t) => {
  const api = await startApi(t);
  const author = await api.user();
  const neighbour = await api.user('Neighbour', { homeLat: PANTHEON.lat, homeLng: PANTHEON.lng });
  const { id } = await addPlace(author, { gfLevel: 'dedicated' });
  const trip = await createTrip(neighbour, { startDate: '2030-05-10', endDate: '2030-05-11' });
  await addStop(neighbour, trip, 0, { placeId: id, ...PANTHEON });
  await api.jobs.drain();
  await reportByStrangers(api, { targetType: 'place', targetId: id }, 1);

  await author.delete(`/places/${id}`);
  await author.delete(`/places/${id}`);
  await decideFirstCase(await addModerator(api), 'restore');

  assert.deepEqual(await namesNear(neighbour), []);
  const { removed, gfLevel } = (await neighbour.get(`/trips/${trip.id}`)).places[id];
  assert.deepEqual([removed, gfLevel], [true, 'unknown']);
  assert.deepEqual(
    (await neighbour.get('/alerts')).items.filter((alert) => alert.title),
    [],
  );
  await assertRefused((await api.user()).raw.get(`/places/${id}`), { status: 404, data: { state: 'removed' } });
});

test('a deleted pin is erased, unless a stop is at it', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const [unused, used] = [await addPlace(user, { source: 'user' }), await addPlace(user, { source: 'user' })];
  const trip = await createTrip(user);
  await addStop(user, trip, 0, { placeId: used.id });
  await assertRefused((await api.user()).raw.delete(`/places/${used.id}`), { status: 404 });

  for (const { id } of [unused, used]) await user.delete(`/places/${id}`);
  assert.equal(await findPlace(api.db, unused.id), undefined);
  assert.equal((await user.get(`/trips/${trip.id}`)).places[used.id].source, 'user');
  assert.deepEqual((await user.get('/saved-places')).items, []);
});

test('its author corrects a truck stop by the rules for a new one, and withdraws it; trips follow', async (t) => {
  const api = await startApi(t);
  const [author, planner] = [await api.user(), await api.user()];
  const { id } = await addTruckStop(author, { gfLevel: 'dedicated' });
  const path = `/truck-stops/${id}`;
  const trip = await createTrip(planner);
  await addStop(planner, trip, 0, { type: 'food_truck', truckStopId: id });
  const inTrip = async () => (await planner.get(`/trips/${trip.id}`)).truckStops[id];
  await inTrip();

  await assertRefused(planner.raw.patch(path, { gfLevel: 'options' }), { status: 403 });
  await assertRefused(author.raw.patch(path, { endsAt: '2030-05-01T14:00' }), {
    status: 400,
    message: /must be after the start/,
  });
  await author.patch(path, { gfLevel: 'options', endsAt: '2030-05-01T20:00' });
  const { gfLevel, localStart, localEnd } = await inTrip();
  assert.deepEqual([gfLevel, localStart, localEnd], ['options', '2030-05-01T15:00', '2030-05-01T20:00']);

  await author.delete(path);
  assert.equal((await inTrip()).removed, true);
  assert.deepEqual((await planner.get('/truck-stops', { near: pointText(PANTHEON) })).items, []);
});

test('private pins do not use up the hour’s submissions', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  const user = await api.user();
  for (let i = 0; i < 61; i += 1) await addPlace(user, { source: 'user' });
  for (let i = 0; i < 60; i += 1) await addPlace(user, { name: `Forno${i}` });
  await assertRefused(addPlace(user.raw), { status: 429 });
  await addPlace(user, { source: 'user' });
});

test('pins and saved places each have a limit that the refusal names', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const createdAt = api.clock.instant();
  const places = Array.from({ length: PLACE_LIMITS.saved }, (_, i) => ({
    ...{ id: randomUUID(), name: 'Pin', type: 'other', ...PANTHEON, source: 'user', sourceDate: '2030-05-01' },
    ...{ createdAt, createdBy: i < PLACE_LIMITS.pins ? user.id : null },
  }));
  await insertPlaces(api.db, places);
  await assertRefused(addPlace(user.raw, { source: 'user' }), { code: 'limit_reached', message: /2000 private pins/ });

  const saves = places.map(({ id }) => ({ id, userId: user.id, placeId: id, createdAt }));
  for (const chunk of inChunks(saves)) await api.db.insertInto('savedPlaces').values(chunk).execute();
  await user.post('/saved-places', { placeId: places[0].id });
  const placeId = (await addPlace(user)).id;
  await assertRefused(user.raw.post('/saved-places', { placeId }), { code: 'limit_reached', message: /5000 places/ });
});
