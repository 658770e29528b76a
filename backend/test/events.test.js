import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { EVENT_LIMITS, stopFieldsFromEvent } from '../../domain/events/events.js';
import { updateFromSource } from '../../domain/trips/stopSource.js';
import { stopState } from '../../domain/trips/stopState.js';
import { inChunks } from '../src/db/columns.js';
import { findEvent, updateEvent } from '../src/models/events.js';
import { alertsOf, followerOf, northOf, postEvent, ROME_CENTRE } from './support/alerts.js';
import { addStop, createTrip, ROME, startApi } from './support/api.js';

const JUNE_2 = { startsAt: '2030-06-02T18:00', endsAt: '2030-06-02T21:00' };
const titlesOf = ({ items }) => items.map((event) => event.title);

test('times are read on the venue’s clock, and the server assigns the city', async (t) => {
  const api = await startApi(t);
  const author = await api.user();
  const event = await postEvent(api, author, { ...JUNE_2, lat: 41.8894, lng: 12.4708, cityId: '5128581' });
  assert.deepEqual(
    [event.startsAt, event.localStart, event.timeZone, event.cityId, event.mine],
    ['2030-06-02T16:00:00.000Z', '2030-06-02T18:00', 'Europe/Rome', ROME.cityId, true],
  );
  const bangkok = await postEvent(api, author, {
    lat: 13.75,
    lng: 100.5,
    startsAt: '2030-06-09T22:00:00-04:00',
    endsAt: '2030-06-10T05:00:00Z',
  });
  assert.deepEqual([bangkok.localStart, bangkok.localEnd], ['2030-06-10T09:00', '2030-06-10T12:00']);

  const seen = await (await api.user()).get(`/events/${event.id}`);
  assert.equal(seen.mine, false);
  assert.ok(!JSON.stringify(seen).includes(author.id));
});

test('a bad submission names its field and stores nothing', async (t) => {
  const api = await startApi(t);
  const author = await api.user();
  for (const [fields, field, message] of [
    [{ endsAt: '2030-06-02T17:59' }, 'endsAt', /before the start/],
    [{ endsAt: '2030-09-02T17:59' }, 'endsAt', /at most 60 days/],
    [{ startsAt: '2030-04-01T10:00', endsAt: '2030-04-01T11:00' }, 'endsAt', /already ended/],
    [{ startsAt: '2030-02-30T10:00' }, 'startsAt', /date and a time/],
    [{ lat: 91 }, 'lat', /-90 to 90/],
    [{ link: 'javascript:alert(1)' }, 'link', /http/],
    [{ link: 'ftp://example.com' }, 'link', /http/],
    [{ title: '  ' }, 'title', /required/],
    [{ placeId: randomUUID() }, 'placeId', /could not find/],
  ]) {
    const reply = await author.raw.post('/events', { title: 'Fair', ...ROME_CENTRE, ...JUNE_2, ...fields });
    assert.equal(reply.status, 400);
    assert.match(reply.body.data.fields[field], message);
  }
  assert.deepEqual((await author.get('/events')).items, []);
});

test('repeating a create makes one event, and only its author changes it', async (t) => {
  const api = await startApi(t);
  const [author, other, id] = [await api.user(), await api.user(), randomUUID()];
  await postEvent(api, author, { id, link: 'https://example.com/fair' });
  await postEvent(api, author, { id });
  assert.equal((await other.get('/events')).items.length, 1);
  assert.equal((await other.raw.post('/events', { id, title: 'Mine', ...ROME_CENTRE, ...JUNE_2 })).status, 409);
  assert.equal((await other.raw.patch(`/events/${id}`, { title: 'Mine' })).status, 403);
  assert.equal((await other.raw.post(`/events/${id}/cancel`)).status, 403);
  assert.equal((await author.patch(`/events/${id}`, { title: 'Fair' })).link, 'https://example.com/fair');
  assert.equal((await author.patch(`/events/${id}`, { link: '' })).link, null);
});

test('events are listed by area and by dates at the venue, a page at a time', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  await postEvent(api, user, { title: 'Late', startsAt: '2030-06-03T00:30', endsAt: '2030-06-03T02:00' });
  await postEvent(api, user, { title: 'Until midnight', startsAt: '2030-06-02T20:00', endsAt: '2030-06-03T00:00' });
  await postEvent(api, user, { title: 'Far', ...JUNE_2, ...northOf(ROME_CENTRE, 25_100) });
  await postEvent(api, user, { title: 'Fiji', ...JUNE_2, lat: -16.8, lng: 179.99 });
  const inRome = { cityId: ROME.cityId };

  assert.deepEqual(titlesOf(await user.get('/events', { ...inRome, from: '2030-06-03' })), ['Late']);
  assert.deepEqual(titlesOf(await user.get('/events', { ...inRome, to: '2030-06-02' })), ['Until midnight']);
  assert.deepEqual(titlesOf(await user.get('/events', { near: '-16.8,-179.99', radiusKm: 5 })), ['Fiji']);
  const first = await user.get('/events', { ...inRome, limit: 1 });
  const second = await user.get('/events', { ...inRome, limit: 1, cursor: first.next });
  assert.deepEqual([titlesOf(first), titlesOf(second), second.next], [['Until midnight'], ['Late'], null]);
});

test('a draft is warned of a likely duplicate', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const { id } = await postEvent(api, user, { title: 'Gluten-Free Pizza Festival', ...JUNE_2 });
  const twins = async (fields) =>
    (
      await user.post('/events/duplicates', {
        title: 'Pizza festival 2030',
        ...northOf(ROME_CENTRE, 900),
        ...JUNE_2,
        ...fields,
      })
    ).items.length;

  assert.equal(await twins(), 1);
  assert.equal(await twins({ title: 'Festa della pizza', ...ROME_CENTRE }), 1);
  assert.equal(await twins({ title: 'Gluten-free baking class' }), 0);
  assert.equal(await twins({ startsAt: '2030-06-03T18:00', endsAt: '2030-06-03T21:00' }), 0);
  assert.equal(await twins({ id }), 0);
});

test('a changed or cancelled event updates its one alert and marks its stop', async (t) => {
  const api = await startApi(t);
  const [author, follower] = [await api.user(), await followerOf(api)];
  const event = await postEvent(api, author, JUNE_2);
  const trip = await createTrip(follower);
  const stop = await addStop(follower, trip, 1, stopFieldsFromEvent(event, '2030-06-02'));
  await api.jobs.drain();
  await follower.post('/alerts/read', {});

  async function after(change) {
    api.clock.advance(MINUTE_MS);
    await change();
    const current = await follower.get(`/trips/${trip.id}`);
    const alerts = (await alertsOf(api, follower)).map(({ title, status, read }) => [title, status, read]);
    return [alerts, stopState(current, current.stops[0]).sourceStatus];
  }
  const edit = (changes) => () => author.patch(`/events/${event.id}`, changes);

  assert.deepEqual(await after(edit({ title: 'Fair' })), [[['Fair', 'current', true]], 'changed']);
  assert.deepEqual(await after(edit({ startsAt: '2030-06-02T19:00' })), [[['Fair', 'changed', false]], 'changed']);
  assert.equal((await after(() => follower.patch(`/stops/${stop.id}`, { note: 'Bring cash' })))[1], 'changed');
  const update = updateFromSource(stop, await follower.get(`/events/${event.id}`), trip.days);
  assert.equal((await after(() => follower.patch(`/stops/${stop.id}`, update)))[1], null);
  assert.deepEqual(await follower.post('/alerts/read', { ids: [event.id] }), { unread: 0, waiting: 0 });
  assert.deepEqual(await after(() => author.post(`/events/${event.id}/cancel`)), [
    [['Fair', 'cancelled', false]],
    'cancelled',
  ]);
  assert.equal((await author.raw.patch(`/events/${event.id}`, { title: 'Back' })).status, 409);
  assert.deepEqual((await follower.get('/events')).items, []);
});

test('a followed city shows its next event and how many are coming', async (t) => {
  const api = await startApi(t);
  const [author, follower] = [await api.user(), await followerOf(api)];
  await follower.post('/wishlist', { cityId: ROME.cityId });
  await postEvent(api, author, { title: 'Over', inMs: HOUR_MS });
  await postEvent(api, author, { title: 'Later', inMs: 90 * DAY_MS });
  await postEvent(api, author, { title: 'Next', inMs: 3 * DAY_MS });
  api.clock.advance(DAY_MS);

  const { items } = await follower.get('/wishlist');
  assert.deepEqual(
    items.map((city) => [city.cityName, city.eventCount, city.nextEvent.title]),
    [['Rome', 2, 'Next']],
  );
  assert.equal((await author.raw.delete(`/wishlist/${items[0].id}`)).status, 404);
  await follower.delete(`/wishlist/${items[0].id}`);
  assert.deepEqual((await follower.get('/wishlist')).items, []);
});

test('a stop on a day that its event is not on is marked', async (t) => {
  const api = await startApi(t);
  const event = await postEvent(api, await api.user(), JUNE_2);
  const user = await api.user();
  const trip = await createTrip(user);
  for (const day of [0, 1]) await addStop(user, trip, day, stopFieldsFromEvent(event, '2030-06-02'));
  const planned = await user.get(`/trips/${trip.id}`);
  assert.deepEqual(
    planned.stops.map((stop) => stopState(planned, stop).sourceStatus),
    ['otherDay', null],
  );
});

test('an alert says which of the title, time, venue and city changed', async (t) => {
  const api = await startApi(t);
  const [author, follower] = [await api.user(), await followerOf(api)];
  async function alertAfter(changes) {
    const { id } = await postEvent(api, author, { ...JUNE_2, venueName: 'Sala Uno', address: 'Via Appia 1' });
    await api.jobs.drain();
    await follower.post('/alerts/read', {});
    api.clock.advance(DAY_MS);
    await author.patch(`/events/${id}`, changes);
    const alert = (await alertsOf(api, follower)).find(({ refId }) => refId === id);
    return [alert.status, alert.read, alert.changes, alert.formerTitle, alert.cityName];
  }
  for (const [changes, expected] of [
    [{ description: 'Free', address: 'via Appia, 1' }, ['current', true, [], null, 'Rome']],
    [{ title: 'Pasta fair' }, ['current', true, ['title'], 'Pizza festival', 'Rome']],
    [{ startsAt: '2030-06-02T19:00' }, ['changed', false, ['time'], null, 'Rome']],
    [{ venueName: 'Sala Due', address: 'Via Cassia 9' }, ['changed', false, ['venue'], null, 'Rome']],
    [{ lat: 45.4642, lng: 9.19 }, ['changed', false, ['venue', 'city'], null, 'Milan']],
  ])
    assert.deepEqual(await alertAfter(changes), expected);
});

test('an event that is hidden or removed says which, to its page and in its alert', async (t) => {
  const api = await startApi(t);
  const follower = await followerOf(api);
  const { id } = await postEvent(api, await api.user());
  await api.jobs.drain();
  for (const [removed, state] of [
    [false, 'hidden'],
    [true, 'removed'],
  ]) {
    await updateEvent(api.db, id, { hidden: true, removed });
    const { status, body } = await follower.raw.get(`/events/${id}`);
    const [alert] = await alertsOf(api, follower);
    assert.deepEqual([status, body.data.state, alert.status, alert.title], [404, state, state, undefined]);
  }
});

test('following an island, or travelling to it, brings the events anywhere on it', async (t) => {
  const api = await startApi(t);
  const [author, traveller] = [await api.user(), await api.user()];
  const [{ id: cityId }] = (await author.get('/cities', { q: 'Sicily' })).items;
  const follower = await followerOf(api, cityId);
  await createTrip(traveller, { cityId, destinationCity: 'Sicily' });
  await postEvent(api, author, { title: 'In Palermo', lat: 38.1157, lng: 13.3615 });
  await postEvent(api, author, { title: 'In Rome' });

  for (const user of [follower, traveller])
    assert.deepEqual(
      (await alertsOf(api, user)).map(({ title, reasonName }) => [title, reasonName]),
      [['In Palermo', 'Sicily']],
    );
  assert.deepEqual(titlesOf(await follower.get('/events', { cityId })), ['In Palermo']);
  assert.equal((await follower.get('/wishlist')).items[0].eventCount, 1);
});

test('an account that has posted its 2,000 events is told the limit', async (t) => {
  const api = await startApi(t);
  const author = await api.user();
  const row = await findEvent(api.db, (await postEvent(api, author)).id);
  const copies = Array.from({ length: EVENT_LIMITS.perAccount - 2 }, () => ({ ...row, id: randomUUID() }));
  for (const chunk of inChunks(copies)) await api.db.insertInto('events').values(chunk).execute();
  await postEvent(api, author);
  const { body } = await author.raw.post('/events', { title: 'Fair', ...ROME_CENTRE, ...JUNE_2 });
  assert.deepEqual([body.code, body.message], ['limit_reached', 'An account can post at most 2,000 events.']);
});
