import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS, toInstant } from '../../domain/dates.js';
import { shownStatus } from '../../domain/events/events.js';
import { LIMITS } from '../../domain/limits.js';
import { stopState } from '../../domain/trips/stopState.js';
import { listFeeds } from '../src/models/eventFeeds.js';
import { followFeed, unfollowFeed } from '../src/services/events/feeds.js';
import { importCalendar } from '../src/services/events/importCalendar.js';
import { alertsOf, followerOf } from './support/alerts.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { calendarOf, startFeed } from './support/eventFeed.js';
import { report } from './support/moderation.js';
import { CLI } from './support/process.js';

const inRome = (title, start, ...lines) => [
  `UID:${title}`,
  `SUMMARY:${title}`,
  `DTSTART:${start}`,
  'DURATION:PT2H',
  'GEO:41.8986;12.4769',
  ...lines,
];
const FAIR = inRome('Fair', '20300602T180000');
const PICNIC = inRome('Picnic', '20300610T120000');
const MARKET = inRome('Market', '20300504T090000', 'RRULE:FREQ=WEEKLY');

async function serve(t, ...events) {
  const feed = await startFeed(...events);
  t.after(feed.close);
  return feed;
}

async function following(t, events, options) {
  const [api, feed] = [await startApi(t, options), await serve(t, ...events)];
  const follower = await followerOf(api);
  await followFeed(api.server, feed.url);
  const nextDay = () => api.passTime(DAY_MS).then(api.jobs.drain);
  const listed = async () => (await follower.get('/events', { limit: 100 })).items;
  return { api, feed, follower, nextDay, listed, titles: async () => (await listed()).map(({ title }) => title) };
}

test('a feed is asked once a day, conditionally, and an event that leaves it is withdrawn until it returns', async (t) => {
  const { api, feed, follower, nextDay, titles } = await following(t, [FAIR, PICNIC]);
  const statuses = async () =>
    Object.fromEntries((await alertsOf(api, follower)).map(({ title, status }) => [title, status]));
  assert.deepEqual(await statuses(), { Fair: 'current', Picnic: 'current' });
  await api.passTime(23 * HOUR_MS).then(api.jobs.drain);
  assert.deepEqual(feed.statuses, [200]);
  await nextDay();
  assert.deepEqual(feed.statuses, [200, 304]);

  feed.publish(inRome('Fair', '20300603T180000'));
  await nextDay();
  assert.deepEqual(await statuses(), { Fair: 'changed', Picnic: 'cancelled' });
  feed.publish(FAIR, PICNIC);
  await nextDay();
  assert.deepEqual(await titles(), ['Fair', 'Picnic']);
  assert.equal((await alertsOf(api, follower)).length, 2);
});

test('an event that leaves its feed is not called cancelled until the feed says so', async (t) => {
  const { api, feed, follower, nextDay, listed } = await following(t, [FAIR, PICNIC]);
  const { id, url } = (await listed())[1];
  await api.jobs.drain();
  const trip = await createTrip(follower);
  await addStop(follower, trip, 0, { type: 'event', eventId: id });
  const address = await follower.post('/me/event-feed');
  async function shown() {
    const planned = await follower.get(`/trips/${trip.id}`);
    return [
      shownStatus(await api.anonymous.get(new URL(url).pathname)),
      shownStatus((await alertsOf(api, follower)).find(({ refId }) => refId === id)),
      stopState(planned, planned.stops[0]).warning,
      /SUMMARY:(.*Picnic)/.exec(await (await fetch(address.url)).text())[1],
    ];
  }
  feed.publish(FAIR);
  await nextDay();
  assert.deepEqual(await shown(), ['unlisted', 'unlisted', 'unlisted', 'No longer listed: Picnic']);
  feed.publish(FAIR, [...PICNIC, 'STATUS:CANCELLED']);
  await nextDay();
  assert.deepEqual(await shown(), ['cancelled', 'cancelled', 'cancelled', 'Cancelled: Picnic']);
});

test('an event stays when it has begun or cannot be read, and goes when it is put off past the year', async (t) => {
  const festival = ['UID:f', 'SUMMARY:Festival', 'DTSTART:20300501T090000', 'DURATION:P9D', 'GEO:41.8986;12.4769'];
  const { feed, nextDay, titles } = await following(t, [festival, FAIR, PICNIC]);
  feed.publish(inRome('Fair', '20300631T180000'), inRome('Picnic', '20320610T120000'));
  await nextDay();
  assert.deepEqual(await titles(), ['Festival', 'Fair']);
});

const HUGE = calendarOf([...FAIR, `DESCRIPTION:${'x'.repeat(LIMITS.calendarBytes)}`]);
const FAULTS = {
  'never answers': [() => {}, /took over/, { timeoutMs: 200 }],
  'stalls halfway': [(res) => res.write('BEGIN:VCALENDAR\r\n'), /took over/, { timeoutMs: 200 }],
  'is huge': [(res) => res.end(HUGE), /over 5 MB/],
  'unpacks to something huge': [(res) => res.setHeader('Content-Encoding', 'gzip').end(gzipSync(HUGE)), /over 5 MB/],
  'is a web page': [(res) => res.end('<!doctype html><title>Sign in</title>'), /not a calendar/],
  'is cut short': [(res) => res.end(calendarOf(FAIR, PICNIC).slice(0, -40)), /damaged/],
  'has no bytes': [(res) => res.end(), /not a calendar/],
  'is suddenly empty': [(res) => res.end(calendarOf()), /suddenly empty/],
  'is gone': [(res) => res.writeHead(404).end(), /answered 404/],
};

test('a feed that fails changes nothing and is reported', async (t) => {
  const { api, feed } = await following(t, [FAIR, PICNIC]);
  const stored = () => api.db.selectFrom('events').selectAll().orderBy('id').execute();
  const before = await stored();
  for (const [name, [fault, problem, options]] of Object.entries(FAULTS))
    await t.test(`it ${name}`, async () => {
      feed.fault = fault;
      await assert.rejects(followFeed(api.server, feed.url, options), problem);
      assert.match((await listFeeds(api.db))[0].problem, problem);
      assert.deepEqual(await stored(), before);
    });

  feed.fault = null;
  assert.equal((await followFeed(api.server, feed.url)).unchanged, 2);
  assert.deepEqual([feed.statuses, (await listFeeds(api.db))[0].problem], [[200, 304], null]);
});

test('the daily job logs a failure without the address, and goes on to the next feed', async (t) => {
  const warnings = [];
  const log = { warn: (fields) => warnings.push(fields), error: assert.fail, info() {}, debug() {} };
  const { api, feed, nextDay, titles } = await following(t, [FAIR], { log });
  const other = await serve(t);
  await followFeed(api.server, other.url, { sourceName: 'Zeta' });
  feed.fault = FAULTS['is gone'][0];
  other.publish(PICNIC);
  await nextDay();
  assert.deepEqual(await titles(), ['Fair', 'Picnic']);
  assert.deepEqual(warnings, [
    { feed: 'Sample association', problem: 'The download failed: the server answered 404.' },
  ]);
});

test('a weekly event alerts once, gains dates while its feed is unchanged, and is hidden as one', async (t) => {
  const { api, follower, listed } = await following(t, [MARKET]);
  const pass = (days) => api.passTime(days * DAY_MS).then(api.jobs.drain);
  const lastDate = async () => (await listed()).at(-1).localStart;
  assert.equal(await lastDate(), '2031-04-26T09:00');
  await pass(0);
  await pass(70);
  assert.equal(await lastDate(), '2031-07-05T09:00');
  const alerts = await alertsOf(api, follower);
  assert.deepEqual(
    alerts.map(({ status, repeats, localStart }) => [status, repeats, localStart]),
    [['current', 'weekly', '2030-07-13T09:00']],
  );

  for (const { id } of (await listed()).slice(0, 3))
    await report(await api.user(), { targetType: 'event', targetId: id });
  await pass(14);
  assert.deepEqual(await listed(), []);
});

test('a yearly event is news each year', async (t) => {
  const { api, follower } = await following(t, [[...FAIR, 'RRULE:FREQ=YEARLY']]);
  await api.jobs.drain();
  await api.passTime(365 * DAY_MS);
  assert.equal((await alertsOf(api, follower)).length, 2);
});

test('a feed takes over the file import of its calendar, and never the events of another feed', async (t) => {
  const api = await startApi(t);
  const titles = async () => (await (await api.user()).get('/events')).items.map(({ title }) => title);
  await importCalendar(api.server, calendarOf(FAIR), {});
  await followFeed(api.server, (await serve(t, FAIR)).url);
  const other = await serve(t, ['UID:Fair', ...PICNIC.slice(1)]);
  await assert.rejects(followFeed(api.server, other.url), /Another feed is called/);
  await followFeed(api.server, other.url, { sourceName: 'Other' });
  assert.deepEqual(await titles(), ['Fair', 'Picnic']);

  await unfollowFeed(api.server, 'other');
  await followFeed(api.server, other.url, { sourceName: 'Other' });
  assert.deepEqual(await titles(), ['Fair', 'Picnic']);
  await unfollowFeed(api.server, 'Other', { withdraw: true });
  assert.deepEqual(await titles(), ['Fair']);
});

test('the commands follow, list and unfollow', async (t) => {
  const api = await startApi(t, { startsAt: toInstant(Date.now()) });
  const env = { ...process.env, DATABASE_URL: '', ...api.env };
  const run = async (...args) =>
    (await promisify(execFile)(process.execPath, [CLI, 'events', ...args], { env })).stdout;
  const nextWeek = api.clock.instant(7 * DAY_MS).replace(/[-:]|\.\d+/g, '');
  const feed = await serve(t, inRome('Fair', nextWeek));

  await assert.rejects(run('follow', 'calendar.ics'), { code: 1, stderr: /Give an address/ });
  assert.match(await run('follow', feed.url, '--source', 'AIC', '--city', 'Rome'), /1 added.*\nFollowing "AIC"/);
  feed.fault = FAULTS['is a web page'][0];
  await assert.rejects(followFeed(api.server, feed.url));
  assert.match(await run('feeds'), /^AIC: failing\n.*\n {2}1 coming.*\n {2}This is not a calendar file/);
  assert.match(await run('unfollow', 'AIC'), /kept, and no longer updated: 1/);
  assert.deepEqual(await listFeeds(api.db), []);
});
