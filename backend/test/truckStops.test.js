import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '../../domain/dates.js';
import { pointText } from '../../domain/geo/points.js';
import { northOf } from './support/alerts.js';
import { startApi } from './support/api.js';
import { PANTHEON, addTruckStop } from './support/places.js';

const trucksNear = async (user, query) =>
  (await user.get('/truck-stops', { near: pointText(PANTHEON), ...query })).items.map((stop) => stop.truckName);

test('a truck stop is listed at once, soonest first, until it ends', async (t) => {
  const api = await startApi(t);
  const [author, visitor] = [await api.user(), await api.user()];
  await addTruckStop(author, { truckName: 'Later', startsAt: '2030-05-02T22:30:00Z', endsAt: '2030-05-02T23:30:00Z' });
  await addTruckStop(author, { truckName: 'Far', lat: 45 });
  const id = randomUUID();
  await addTruckStop(author, { id });
  const repeat = await addTruckStop(author, { id, truckName: 'A repeat' });

  assert.deepEqual([repeat.createdBy, (await visitor.get(`/truck-stops/${id}`)).createdBy], [author.id, null]);
  assert.equal(
    (await api.db.selectFrom('jobs').select('id').where('kind', '=', 'truck-stop-added').execute()).length,
    3,
  );
  assert.deepEqual(await trucksNear(visitor), ['Arepa Van', 'Later']);
  assert.deepEqual(await trucksNear(visitor, { from: '2030-05-03', to: '2030-05-03' }), ['Later']);
  assert.deepEqual(await trucksNear(visitor, { gfLevel: 'dedicated' }), []);

  api.clock.advance(4 * HOUR_MS);
  assert.deepEqual(await trucksNear(visitor), ['Later']);
  assert.equal((await visitor.get(`/truck-stops/${id}`)).localStart, '2030-05-01T15:00');
});

test('a time with no zone is read where the truck stops, and trucks are found across longitude 180', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const taveuni = { lat: -16.8, lng: 179.99, startsAt: '2030-05-03T11:00', endsAt: '2030-05-03T14:00' };
  const stop = await addTruckStop(user, taveuni);

  assert.deepEqual([stop.timeZone, stop.startsAt], ['Pacific/Fiji', '2030-05-02T23:00:00.000Z']);
  assert.deepEqual(await trucksNear(user, { near: '-16.8,-179.99', radiusKm: 3 }), ['Arepa Van']);
});

test('bad times and positions are refused by field', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const good = { truckName: 'Van', ...PANTHEON, startsAt: '2030-05-02T12:00', endsAt: '2030-05-02T14:00' };
  for (const [changes, field, message] of [
    [{ endsAt: '2030-05-02T11:00' }, 'endsAt', /after the start/],
    [{ endsAt: '2030-05-02T12:00' }, 'endsAt', /after the start/],
    [{ endsAt: '2030-06-02T12:00' }, 'endsAt', /at most 7 days/],
    [{ startsAt: '2030-04-30T10:00', endsAt: '2030-04-30T12:00' }, 'endsAt', /already ended/],
    [{ startsAt: '2030-02-30T12:00' }, 'startsAt', /date and a time/],
    [{ startsAt: '0001-01-01T12:00' }, 'startsAt', /between 1970 and 2199/],
    [{ lng: 181 }, 'lng', /-180 to 180/],
  ]) {
    const { status, body } = await user.raw.post('/truck-stops', { ...good, ...changes });
    assert.equal(status, 400);
    assert.match(body.data.fields[field], message);
  }
});

test('pages hold each stop in the circle once, though an earlier one is added between them', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const at = (hour) => ({ startsAt: `2030-05-02T${hour}:00:00`, endsAt: '2030-05-02T20:00:00' });
  for (const hour of [12, 13, 14]) await addTruckStop(user, { truckName: `At ${hour}`, ...at(hour) });
  await addTruckStop(user, { truckName: 'Edge', ...at(15), ...northOf(PANTHEON, 1999) });
  await addTruckStop(user, { truckName: 'Corner', ...at(15), lat: PANTHEON.lat + 0.016, lng: PANTHEON.lng + 0.02 });

  const search = { near: pointText(PANTHEON), radiusKm: 2, limit: 2 };
  const { next } = await user.get('/truck-stops', search);
  await addTruckStop(user, { truckName: 'Early', ...at(10) });
  assert.deepEqual(await trucksNear(user, { ...search, limit: 9, cursor: next }), ['At 14', 'Edge']);
});
