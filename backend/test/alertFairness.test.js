import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALERT_RULES } from '../../domain/events/alerts.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { stopFieldsFromEvent } from '../../domain/events/events.js';
import { createSession } from '../src/models/sessions.js';
import { releaseWaiting } from '../src/services/alerts/release.js';
import { importCalendar } from '../src/services/events/importCalendar.js';
import { withdrawEventsAndAlertsOf } from '../src/services/events/writing.js';
import {
  alertsOf,
  alertTitles,
  followerOf,
  livingAt,
  northOf,
  postEvent,
  postPlace,
  postTruck,
  ROME_CENTRE,
} from './support/alerts.js';
import { addStop, createTrip, PASSWORD, ROME, startApi } from './support/api.js';
import { calendarOf } from './support/eventFeed.js';
import { apiClient } from './support/client.js';

const PUBLIC = { env: { PUBLIC_URL: 'https://trips.example' } };
const { signal } = new AbortController();

async function inRome(t, options) {
  const api = await startApi(t, options);
  const user = await followerOf(api, ROME.cityId, livingAt(ROME_CENTRE, 5));
  async function titlesAfter(ms) {
    await api.jobs.drain();
    api.clock.advance(ms);
    await releaseWaiting(api.server, signal);
    return alertTitles(api, user);
  }
  return { api, user, author: await api.user(), titlesAfter };
}

const times = (count, title) => Array(count).fill(title);

test('five new spots leave room for a truck that is due in an hour', async (t) => {
  const { api, user, author, titlesAfter } = await inRome(t);
  for (let i = 0; i < 5; i += 1) await postPlace(author, { name: 'Spot', ...northOf(ROME_CENTRE, 700 * i) });
  assert.deepEqual(await titlesAfter(MINUTE_MS), times(4, 'Spot'));
  await postTruck(api, author, { truckName: 'Truck', inMs: HOUR_MS });
  assert.deepEqual(await alertTitles(api, user), [...times(4, 'Spot'), 'Truck']);
  assert.deepEqual(await titlesAfter(DAY_MS), [...times(5, 'Spot'), 'Truck']);
});

test('on a public server, one account’s 60 events do not keep out another’s festival and truck', async (t) => {
  const { api, user, author, titlesAfter } = await inRome(t, PUBLIC);
  for (let i = 0; i < 60; i += 1) await postEvent(api, author, { title: 'Junk', inMs: 10 * DAY_MS });
  await api.jobs.drain();
  const other = await api.user();
  await postEvent(api, other, { title: 'Festival' });
  await postTruck(api, other, { truckName: 'Truck' });
  assert.deepEqual(await alertTitles(api, user), ['Festival', 'Junk', 'Junk', 'Truck']);

  assert.deepEqual(await titlesAfter(DAY_MS), ['Festival', ...times(4, 'Junk'), 'Truck']);
  await postEvent(api, other, { title: 'Market' });
  assert.ok((await alertTitles(api, user)).includes('Market'), 'what waits for its author’s share holds up nobody');

  await author.delete('/me', { password: PASSWORD });
  assert.equal((await titlesAfter(DAY_MS)).filter((title) => title === 'Junk').length, 6);
});

test('the share covers all that an author posts, and not the operator’s calendars', async (t) => {
  const { api, user, author } = await inRome(t, PUBLIC);
  await postEvent(api, author);
  await postPlace(author);
  await postTruck(api, author);
  assert.equal((await alertsOf(api, user)).length, 2);
  const markets = [1, 2, 3].map((n) => [`UID:${n}`, 'SUMMARY:Market', `DTSTART:2030060${n}T100000`, 'GEO:41.9;12.48']);
  await importCalendar(api.server, calendarOf(...markets), {});
  assert.equal((await alertTitles(api, user)).filter((title) => title === 'Market').length, 3);
});

test('hiding a contributor takes their alerts out of the list, the counts and the outbox', async (t) => {
  const { api, user, author } = await inRome(t);
  await user.put('/push/device', { token: 'phone' });
  await postEvent(api, await api.user(), { title: 'Festival' });
  await api.jobs.drain();
  await postPlace(author);
  await postTruck(api, author);
  await api.jobs.drain();
  const events = [await postEvent(api, author), await postEvent(api, author), await postEvent(api, author)];
  await api.jobs.drain();
  assert.deepEqual(await user.get('/alerts/counts'), { unread: 5, waiting: 1 });

  const hidden = await user.post('/hidden-contributors', { targetType: 'event', targetId: events[0].id });
  assert.deepEqual(await alertTitles(api, user), ['Festival']);
  assert.deepEqual(await user.get('/alerts/counts'), { unread: 1, waiting: 0 });
  assert.equal((await user.get('/push/outbox')).items.length, 1);
  await user.delete(`/hidden-contributors/${hidden.id}`);
  assert.equal((await alertsOf(api, user)).length, 5);
});

test('withdrawing an account’s posts removes its events from lists and trips, and deletes its alerts', async (t) => {
  const { api, user, author } = await inRome(t);
  const event = await postEvent(api, author, { startsAt: '2030-06-02T18:00', endsAt: '2030-06-02T21:00' });
  await postTruck(api, author);
  await postEvent(api, await api.user(), { title: 'Festival' });
  const trip = await createTrip(user);
  await addStop(user, trip, 1, stopFieldsFromEvent(event, '2030-06-02'));
  await user.get(`/trips/${trip.id}`);
  await api.jobs.drain();

  await api.db.transaction().execute((trx) => withdrawEventsAndAlertsOf(trx, author.id));
  assert.deepEqual(await alertTitles(api, user), ['Festival']);
  assert.equal((await user.get('/events')).items.length, 1);
  assert.equal((await user.get(`/trips/${trip.id}`)).events[event.id].hidden, true);
});

test('past the limit on devices, the oldest sign-in stops getting notifications', async (t) => {
  const { api, user } = await inRome(t);
  const devices = [];
  for (let i = 0; i <= ALERT_RULES.pushDevices; i += 1) {
    devices.push(apiClient(api.url, await createSession(api.db, user.id, api.clock.instant(i))));
    await devices[i].put('/push/device', { token: `phone ${i}` });
  }
  const registered = await Promise.all(devices.map(async (device) => (await device.get('/push/outbox')).registered));
  assert.deepEqual(registered, [false, ...times(ALERT_RULES.pushDevices, true)]);
});

test('alerts and locations stamped by a clock that jumped ahead count for nothing once it is back', async (t) => {
  const { api, user, author, titlesAfter } = await inRome(t);
  const visitor = await api.user();
  api.clock.advance(30 * DAY_MS);
  await visitor.put('/me/location', ROME_CENTRE);
  for (let i = 0; i < 6; i += 1) await postEvent(api, author, { title: 'Fair' });
  assert.deepEqual(await titlesAfter(-30 * DAY_MS), times(6, 'Fair'));
  await postTruck(api, author, { truckName: 'Truck' });
  assert.ok((await alertTitles(api, user)).includes('Truck'));
  assert.deepEqual(await alertsOf(api, visitor), []);
});
