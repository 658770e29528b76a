// An event's public link, the list of events that a user is interested in, and the secret calendar address.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCalendar } from '../../domain/calendar/readCalendar.js';
import { DAY_MS } from '../../domain/dates.js';
import { suspend } from '../src/services/moderation/suspension.js';
import { followerOf, postEvent } from './support/alerts.js';
import { PASSWORD, startApi } from './support/api.js';
import { report } from './support/moderation.js';

async function hide(api, { id }) {
  for (let i = 0; i < 3; i += 1) await report(await api.user(), { targetType: 'event', targetId: id });
}

async function titlesAt(url) {
  const text = await (await fetch(url)).text();
  const { occurrences } = readCalendar(text, { from: '2030-01-01', to: '2031-01-01', timeZone: 'Europe/Rome' });
  return occurrences.map(({ title, start, status }) => `${title} ${start} ${status}`);
}

test('an event’s link has a preview and reads signed out, without its author, until it is hidden', async (t) => {
  const api = await startApi(t);
  const author = await api.user();
  const event = await postEvent(api, author, { title: 'Pizza "<b>" $& night', venueName: 'The hall' });
  const html = await (await fetch(event.url)).text();
  assert.match(html, /og:title" content="Pizza &#34;&#60;b&#62;&#34; \$&#38; night"/);
  assert.match(html, /og:description" content="21 May 2030, 14:00–17:00 · The hall, Rome/);
  const shown = await api.anonymous.get(`/events/${event.id}`);
  assert.deepEqual([shown.title, JSON.stringify(shown).includes(author.id)], [event.title, false]);

  await author.post(`/events/${event.id}/cancel`);
  assert.match(await (await fetch(event.url)).text(), /og:description" content="Cancelled/);
  await hide(api, event);
  const page = await fetch(event.url);
  assert.deepEqual([page.status, (await page.text()).includes('Pizza')], [404, false]);
  await api.anonymous.raw.get(`/events/${event.id}`).expect(404);
});

test('the list of interests has each event’s reminder as it moves, is cancelled, is hidden and ends', async (t) => {
  const api = await startApi(t);
  const [author, user] = [await api.user(), await api.user()];
  const event = await postEvent(api, author);
  const listed = async (who = user) => (await who.get('/me/interests')).items;
  const reminders = async () => (await listed()).map(({ status, remindAt }) => [status, remindAt]);
  await user.put(`/events/${event.id}/interest`);
  await user.put(`/events/${event.id}/interest`);
  assert.deepEqual([await reminders(), await listed(author)], [[['scheduled', '2030-05-20T08:00:00.000Z']], []]);

  await author.patch(`/events/${event.id}`, { startsAt: '2030-05-19T18:00', endsAt: '2030-05-19T20:00' });
  assert.deepEqual(await reminders(), [['scheduled', '2030-05-18T08:00:00.000Z']]);
  await user.put('/me/quiet-hours', { start: '22:00', end: '07:00', timeZone: 'America/New_York' });
  assert.deepEqual(await reminders(), [['scheduled', '2030-05-18T11:00:00.000Z']]);
  await author.post(`/events/${event.id}/cancel`);
  assert.deepEqual(await reminders(), [['cancelled', null]]);
  await author.raw.put(`/events/${event.id}/interest`).expect(409);
  await hide(api, event);
  assert.deepEqual(Object.keys((await listed())[0]), ['id', 'status', 'interestedAt', 'remindAt']);
  await api.passTime(20 * DAY_MS);
  assert.deepEqual(await listed(), []);
});

test('the calendar address has the followed cities’ events as they are now', async (t) => {
  const api = await startApi(t);
  const [author, follower] = [await api.user(), await followerOf(api)];
  const post = (title, days, fields) => postEvent(api, author, { title, inMs: days * DAY_MS, ...fields });
  const fair = await post('Fair, with; crêpes', 2, { description: 'One\r\nEND:VEVENT', forMs: 0 });
  const [picnic, spam] = [await post('Picnic', 3), await post('Spam', 4)];
  await post('In Paris', 5, { lat: 48.86, lng: 2.35 });
  const { url } = await follower.post('/me/event-feed');
  const { headers } = await fetch(url);
  assert.match(headers.get('content-type'), /^text\/calendar/);
  assert.equal(headers.get('x-robots-tag'), 'noindex');
  await api.anonymous.raw.get(url.split('/api')[1]).set('If-None-Match', headers.get('etag')).expect(304);

  await author.patch(`/events/${fair.id}`, { startsAt: '2030-05-03T09:00' });
  await author.post(`/events/${picnic.id}/cancel`);
  await hide(api, spam);
  assert.deepEqual(await titlesAt(url), [
    'Fair, with; crêpes 2030-05-03T09:00 confirmed',
    'Cancelled: Picnic 2030-05-04T14:00 cancelled',
  ]);
});

const ENDINGS = {
  'is replaced': (_api, user) => user.post('/me/event-feed'),
  'is turned off': (_api, user) => user.delete('/me/event-feed'),
  'belongs to a suspended account': ({ db, clock }, user) =>
    db.transaction().execute((trx) => suspend(trx, { userId: user.id, cause: 'operator', createdAt: clock.instant() })),
  'belongs to a deleted account': (_api, user) => user.delete('/me', { password: PASSWORD }),
};

test('a calendar address is in no log and no table, and stops working when it ends', async (t) => {
  const lines = [];
  const keep = (...line) => lines.push(line);
  const api = await startApi(t, { log: { debug: keep, info: keep, warn: keep, error: keep } });
  for (const [name, end] of Object.entries(ENDINGS))
    await t.test(`it ${name}`, async () => {
      const user = await followerOf(api);
      const { url } = (await user.raw.post('/me/event-feed').set('Idempotency-Key', user.id)).body.data;
      assert.equal((await fetch(url)).status, 200);
      const stored = [];
      for (const table of ['calendarAddresses', 'replies'])
        stored.push(await api.db.selectFrom(table).selectAll().execute());
      await end(api, user);
      assert.equal((await fetch(url)).status, 404);
      assert.ok(!JSON.stringify([lines, stored]).includes(url.split('/').at(-2)));
    });
  assert.ok(lines.some(([{ route }]) => route === '/event-feed/:token/events.ics'));
});

test('a calendar that is slow to write cannot be asked for again and again', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  let [busyMs, stepMs] = [0, 0];
  api.server.busyMs = () => (busyMs += stepMs);
  const { url } = await (await followerOf(api)).post('/me/event-feed');
  stepMs = 160;
  const statuses = [];
  for (let i = 0; i < 4; i += 1) statuses.push((await fetch(url)).status);
  assert.deepEqual([statuses[0], statuses.at(-1)], [200, 429]);
});
