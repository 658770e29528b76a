import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/dates.js';
import { liftSuspension, suspend } from '../src/services/moderation/suspension.js';
import { alertsOf, followerOf, postEvent, ROME_CENTRE } from './support/alerts.js';
import { ROME, startApi } from './support/api.js';
import { report } from './support/moderation.js';

const MARKET = {
  title: 'Market',
  ...ROME_CENTRE,
  startsAt: '2030-05-04T09:00',
  endsAt: '2030-05-04T13:00',
  repeats: 'weekly',
  repeatUntil: '2030-05-25',
};

const listed = async (user, query) => (await user.get('/events', { limit: 100, ...query })).items;
const startsOf = async (user, query) => (await listed(user, query)).map(({ localStart }) => localStart.slice(5));

test('a series keeps the venue’s clock when summer time ends, and posting it twice stores it once', async (t) => {
  const author = await (await startApi(t)).user();
  const times = { startsAt: '2030-10-19T09:00', endsAt: '2030-10-19T13:00', repeatUntil: '2030-11-02' };
  const market = { ...MARKET, ...times, id: randomUUID() };
  await author.post('/events', market);
  await author.post('/events', market);
  assert.deepEqual(
    (await listed(author)).map(({ startsAt }) => startsAt.slice(5, 16)),
    ['10-19T07:00', '10-26T07:00', '11-02T08:00'],
  );
});

test('a series that cannot be is refused beside its field', async (t) => {
  const author = await (await startApi(t)).user();
  for (const [field, value] of [
    ['repeatUntil', '2030-05-10'],
    ['repeatUntil', '2031-05-05'],
    ['endsAt', '2030-05-11T10:00'],
    ['repeats', 'daily'],
  ]) {
    const { body } = await author.raw.post('/events', { ...MARKET, [field]: value }).expect(400);
    assert.deepEqual(Object.keys(body.data.fields), [field]);
  }
  assert.deepEqual(await listed(author), []);
});

test('lists can show a series once, at its next date', async (t) => {
  const api = await startApi(t);
  const [author, follower] = [await api.user(), await followerOf(api)];
  const first = await author.post('/events', MARKET);
  await postEvent(api, author, { inMs: 5 * DAY_MS });
  const query = { dates: 'next', cityId: ROME.cityId };
  assert.deepEqual(await startsOf(follower, query), ['05-04T09:00', '05-06T14:00']);
  assert.deepEqual(await startsOf(follower, { ...query, from: '2030-05-12' }), ['05-18T09:00']);
  assert.equal((await follower.get('/wishlist')).items[0].eventCount, 2);
  await author.post(`/events/${first.id}/cancel`);
  assert.deepEqual(await startsOf(follower, query), ['05-06T14:00', '05-11T09:00']);
});

test('a series has one alert, which follows its next date', async (t) => {
  const api = await startApi(t);
  const [author, follower] = [await api.user(), await followerOf(api)];
  await author.post('/events', MARKET);
  const [, second, third, fourth] = await listed(author);
  const seen = async () => (await alertsOf(api, follower)).map(({ eventId, status, read }) => [eventId, status, read]);
  await api.jobs.drain();
  await follower.post('/alerts/read', {});
  await api.passTime(5 * DAY_MS);
  await author.post(`/events/${third.id}/cancel`);
  assert.deepEqual(await seen(), [[second.id, 'current', true]]);

  await author.patch(`/events/${second.id}`, { startsAt: '2030-05-11T10:00' });
  assert.deepEqual(await seen(), [[second.id, 'changed', false]]);
  await author.post(`/events/${second.id}/cancel?dates=following`);
  assert.deepEqual(await seen(), [[second.id, 'cancelled', false]]);
  assert.equal((await follower.get(`/events/${fourth.id}`)).status, 'cancelled');
});

test('a series whose first date is cancelled before its window opens still alerts', async (t) => {
  const api = await startApi(t);
  const [author, follower] = [await api.user(), await followerOf(api)];
  const times = { startsAt: '2030-08-03T09:00', endsAt: '2030-08-03T13:00', repeatUntil: null };
  await author.post(`/events/${(await author.post('/events', { ...MARKET, ...times })).id}/cancel`);
  await api.passTime(36 * DAY_MS);
  assert.deepEqual(await alertsOf(api, follower), []);
  await api.passTime(7 * DAY_MS);
  assert.deepEqual(
    (await alertsOf(api, follower)).map(({ localStart }) => localStart),
    ['2030-08-10T09:00'],
  );
});

test('an edit of the following dates carries on only what it changed', async (t) => {
  const author = await (await startApi(t)).user();
  await author.post('/events', MARKET);
  const [, second, third, fourth] = await listed(author);
  await author.patch(`/events/${fourth.id}`, { venueName: 'The hall', startsAt: '2030-05-25T11:00' });
  await author.post(`/events/${third.id}/cancel`);
  const edit = (changes) => author.patch(`/events/${second.id}?dates=following`, changes);
  const shown = async () => (await listed(author)).map((each) => `${each.title} ${each.localStart} ${each.venueName}`);

  await edit({ title: 'Fair', venueName: '' });
  assert.deepEqual(await shown(), [
    'Market 2030-05-04T09:00 ',
    'Fair 2030-05-11T09:00 ',
    'Fair 2030-05-25T11:00 The hall',
  ]);
  await edit({ startsAt: '2030-05-12T08:00', endsAt: '2030-05-12T12:00' });
  assert.deepEqual(await startsOf(author), ['05-04T09:00', '05-12T08:00', '05-26T08:00']);
});

test('reports on any dates hide the series, and lifting its author’s suspension does not bring it back', async (t) => {
  const api = await startApi(t);
  const [author, reader] = [await api.user(), await api.user()];
  await author.post('/events', MARKET);
  for (const { id } of (await listed(reader)).slice(1))
    await report(await api.user(), { targetType: 'event', targetId: id });
  assert.deepEqual(await listed(reader), []);
  await api.db.transaction().execute(async (db) => {
    await suspend(db, { userId: author.id, cause: 'operator', createdAt: api.clock.instant() });
    await liftSuspension(db, author.id);
  });
  assert.deepEqual(await listed(reader), []);
});
