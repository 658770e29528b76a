import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { CompiledQuery } from '../src/db/kysely.js';
import { readAlertCounts } from '../src/models/alerts.js';
import { fanOut } from '../src/services/alerts/fanOut.js';
import { releaseWaiting } from '../src/services/alerts/release.js';
import {
  alertsOf,
  alertTitles,
  followerOf,
  insertFollowers,
  livingAt,
  northOf,
  postEvent,
  postPlace,
  postTruck,
  ROME_CENTRE,
} from './support/alerts.js';
import { ROME, startApi } from './support/api.js';
import { POSTGRES_URL } from './support/sandbox.js';

const { signal } = new AbortController();

/** A follower who lives in Rome and has just had the day's five alerts. `later(ms)` gives the titles of any others. */
async function atTheCap(t) {
  const api = await startApi(t);
  const [author, user] = [await api.user(), await followerOf(api, ROME.cityId, livingAt(ROME_CENTRE, 5))];
  for (let i = 0; i < 5; i += 1) await postEvent(api, author, { title: 'Filler' });
  assert.equal((await alertsOf(api, user)).length, 5);
  async function later(ms) {
    await api.jobs.drain();
    api.clock.advance(ms);
    await releaseWaiting(api.server, signal);
    return (await alertTitles(api, user)).filter((title) => title !== 'Filler');
  }
  return { api, author, user, later };
}

async function alertCounts({ db }) {
  const rows = await db
    .selectFrom('alerts')
    .select((eb) => [eb.fn.count('sentAt').as('sent'), eb.fn.countAll().as('stored')])
    .groupBy('userId')
    .execute();
  return { users: rows.length, each: [...new Set(rows.map(({ sent, stored }) => `${sent} of ${stored}`))] };
}

test('past five, alerts wait 24 hours, go soonest first, and leave a slot for a truck', async (t) => {
  const { api, author, user, later } = await atTheCap(t);
  await postPlace(author, { name: 'Spot' });
  for (const days of [9, 5, 8, 6, 7]) await postEvent(api, author, { title: `Day ${days}`, inMs: days * DAY_MS });
  assert.deepEqual(await later(DAY_MS - 1), []);
  assert.deepEqual(await user.get('/alerts/counts'), { unread: 5, waiting: 6 });
  assert.deepEqual(await later(1), ['Day 5', 'Day 6', 'Day 7', 'Day 8']);

  await postEvent(api, author, { title: 'Not urgent' });
  await api.jobs.drain();
  await postTruck(api, author, { truckName: 'Truck', inMs: HOUR_MS });
  await postTruck(api, author, { truckName: 'Sixth', inMs: HOUR_MS + 1, ...northOf(ROME_CENTRE, 900) });
  assert.equal((await later(0)).filter((title) => !title.startsWith('Day')).length, 1);
  api.clock.advance(DAY_MS);
  assert.equal((await alertsOf(api, user)).length, 13);
  assert.deepEqual(await user.get('/alerts/counts'), { unread: 13, waiting: 0 });
});

test('a waiting alert is dropped when its subject ends, is cancelled or no longer matches', async (t) => {
  const { api, author, user, later } = await atTheCap(t);
  await postEvent(api, author, { title: 'Ends', inMs: HOUR_MS });
  await postEvent(api, author, { title: 'Stays' });
  const [cancelled, moved] = [await postEvent(api, author), await postEvent(api, author)];
  await postPlace(author, { name: 'Turned off' });
  await api.jobs.drain();
  await author.post(`/events/${cancelled.id}/cancel`);
  await author.patch(`/events/${moved.id}`, northOf(ROME_CENTRE, 200_000));
  await user.patch('/me', { alertNewSpots: false });
  assert.deepEqual(await later(DAY_MS), ['Stays']);
  assert.equal((await user.get('/alerts/counts')).waiting, 0);
});

test('a waiting new spot lasts 7 days', async (t) => {
  const { api, author, later } = await atTheCap(t);
  await postPlace(author, { name: 'Older' });
  api.clock.advance(1);
  await postPlace(author, { name: 'Seven days old' });
  assert.deepEqual(await later(7 * DAY_MS), ['Seven days old']);
});

test('two servers keep the cap and send each alert once', async (t) => {
  const api = await startApi(t);
  const servers = [api.server, (await api.startServer()).server];
  const author = await api.user();
  await insertFollowers(api.db, 300);
  const events = [];
  for (let i = 0; i < 12; i += 1) events.push(await postEvent(api, author));

  await Promise.all(events.flatMap(({ id }) => servers.map((server) => fanOut(server, 'event', id, signal))));
  assert.deepEqual(await alertCounts(api), { users: 300, each: ['5 of 12'] });
  api.clock.advance(DAY_MS);
  await Promise.all(servers.map((server) => releaseWaiting(server, signal)));
  assert.deepEqual(await alertCounts(api), { users: 300, each: ['9 of 12'] });
  assert.equal((await api.db.selectFrom('pushOutbox').select('refId').execute()).length, 300 * 9);
});

test('a fan-out that is cut short finishes without loss or doubles', async (t) => {
  const api = await startApi(t);
  await insertFollowers(api.db, 1100);
  const { id } = await postEvent(api, await api.user());
  let pages = 0;
  const dying = { throwIfAborted: () => assert.ok((pages += 1) < 2, 'power cut') };
  await assert.rejects(fanOut(api.server, 'event', id, dying), /power cut/);
  const { users } = await alertCounts(api);
  assert.ok(users > 0 && users < 1100, 'it stopped part of the way');
  await (await api.startServer()).jobs.drain();
  assert.deepEqual(await alertCounts(api), { users: 1100, each: ['1 of 1'] });
});

test('the outbox holds an alert until it is shown, and goes at sign-out', async (t) => {
  const api = await startApi(t);
  const [author, user] = [await api.user(), await api.user('At home', livingAt(ROME_CENTRE, 5))];
  const outbox = async () => (await user.get('/push/outbox')).items.map((alert) => alert.refId);
  assert.equal((await user.get('/push/outbox')).registered, false);
  await user.put('/push/device', { token: randomUUID() });
  const truck = await postTruck(api, author, northOf(ROME_CENTRE, 2000));
  await api.jobs.drain();
  assert.deepEqual([await outbox(), await outbox()], [[truck.id], [truck.id]]);
  await user.post('/push/outbox/shown', { ids: [truck.id] });
  assert.deepEqual(await outbox(), []);

  await postPlace(author);
  await api.jobs.drain();
  await user.post('/auth/logout');
  assert.deepEqual(await api.db.selectFrom('pushOutbox').selectAll().execute(), []);
});

test('quiet hours delay the notification but not the record', async (t) => {
  const api = await startApi(t, { startsAt: '2030-05-01T19:59:00Z' });
  const [author, user] = [await api.user(), await followerOf(api)];
  const pending = async (afterMs) => {
    api.clock.advance(afterMs);
    return (await user.get('/push/outbox')).items.length;
  };
  await user.put('/push/device', { token: randomUUID() });
  assert.equal(
    (await user.raw.put('/me/quiet-hours', { start: '22:00', end: '07:00', timeZone: 'Mars/Olympus' })).status,
    400,
  );
  await user.put('/me/quiet-hours', { start: '22:00', end: '07:00', timeZone: 'Europe/Rome' });
  await postEvent(api, author);
  await api.jobs.drain();
  assert.deepEqual([await pending(MINUTE_MS - 1), await pending(1)], [1, 0]);

  await postEvent(api, author);
  await postEvent(api, author, { title: 'Over by morning', inMs: HOUR_MS });
  assert.equal((await alertsOf(api, user)).length, 3);
  assert.deepEqual([await pending(9 * HOUR_MS - 1), await pending(1)], [0, 2]);
});

// The plan is read in SQLite's words.
if (!POSTGRES_URL)
  test('a fan-out finds each user’s standing without reading their older alerts', async (t) => {
    const { db } = await startApi(t);
    const executeQuery = t.mock.method(db.getExecutor(), 'executeQuery');
    await readAlertCounts(db, ['someone'], { since: '2030-01-01' });
    const [query] = executeQuery.mock.calls[0].arguments;
    const plan = await db.executeQuery(CompiledQuery.raw(`explain query plan ${query.sql}`, query.parameters));
    const reads = plan.rows.map((step) => step.detail).filter((detail) => / alerts /.test(detail));
    assert.ok(reads.length > 0);
    for (const read of reads) assert.match(read, /userId=\? AND (sentAt|refId)/);
  });
