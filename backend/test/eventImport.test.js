import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { DAY_MS, toInstant } from '../../domain/dates.js';
import { seedStarterRegion } from '../src/seed/starter.js';
import { importCalendar } from '../src/services/events/importCalendar.js';
import { alertsOf, followerOf } from './support/alerts.js';
import { startApi } from './support/api.js';
import { calendarOf } from './support/eventFeed.js';
import { addModerator, decideFirstCase, report as reportTarget } from './support/moderation.js';
import { CLI } from './support/process.js';

const IN_ROME = 'GEO:41.8986;12.4769';
const load = (api, ...events) =>
  importCalendar(api.server, calendarOf(...events), { sourceName: 'Sample association' });
const counts = ({ added, updated, cancelled, unchanged }) => [added, updated, cancelled, unchanged];

test('importing again updates by UID, and the one alert follows', async (t) => {
  const api = await startApi(t);
  const follower = await followerOf(api);
  const fair = (...lines) => [
    'UID:fair',
    'SUMMARY:Fair',
    'DURATION:PT2H',
    'URL:javascript:alert(1)',
    IN_ROME,
    ...lines,
  ];
  const seen = async () => (await alertsOf(api, follower)).map(({ status, localStart }) => [status, localStart]);

  assert.deepEqual(counts(await load(api, fair('DTSTART:20300602T180000'))), [1, 0, 0, 0]);
  assert.deepEqual(await seen(), [['current', '2030-06-02T18:00']]);
  const [event] = (await follower.get('/events')).items;
  assert.deepEqual([event.source, event.sourceName, event.link], ['calendar', 'Sample association', null]);

  assert.deepEqual(counts(await load(api, fair('DTSTART:20300602T160000Z'))), [0, 0, 0, 1]);
  assert.deepEqual(counts(await load(api, fair('DTSTART:20300603T100000'))), [0, 1, 0, 0]);
  assert.deepEqual(await seen(), [['changed', '2030-06-03T10:00']]);
  assert.deepEqual(counts(await load(api, fair('DTSTART:20300603T100000', 'STATUS:CANCELLED'))), [0, 0, 1, 0]);
  assert.deepEqual(await seen(), [['cancelled', '2030-06-03T10:00']]);
});

test('each repeat is an event, and one that is dropped is cancelled', async (t) => {
  const api = await startApi(t);
  const market = ['UID:market', 'SUMMARY:Market', 'DTSTART;VALUE=DATE:20300601', 'RRULE:FREQ=WEEKLY;COUNT=3', IN_ROME];
  assert.deepEqual(counts(await load(api, market)), [3, 0, 0, 0]);
  assert.deepEqual(counts(await load(api, [...market, 'EXDATE;VALUE=DATE:20300608'])), [0, 0, 1, 2]);
  const { items } = await (await api.user()).get('/events');
  assert.deepEqual(
    items.map(({ localStart, allDay }) => [localStart, allDay]),
    [
      ['2030-06-01T00:00', true],
      ['2030-06-15T00:00', true],
    ],
  );
});

test('a series that moves by an hour is changed, not cancelled and announced again', async (t) => {
  const api = await startApi(t);
  const at = (time) => ['UID:club', 'SUMMARY:Club', `DTSTART:20300601T${time}`, 'RRULE:FREQ=WEEKLY;COUNT=3', IN_ROME];
  await load(api, at('180000'));
  assert.deepEqual(counts(await load(api, at('190000'))), [0, 3, 0, 0]);
});

test('an event keeps its pin while its venue reads the same, and is called off when it moves somewhere unknown', async (t) => {
  const api = await startApi(t);
  const fair = (...lines) => ['UID:fair', 'SUMMARY:Fair', 'DTSTART:20300602T180000', ...lines];
  await load(api, fair('LOCATION:Sala Qwrtz', IN_ROME));
  assert.deepEqual(counts(await load(api, fair('LOCATION:Sala Qwrtz', 'GEO:41'))), [0, 0, 0, 1]);
  const moved = await load(api, fair('LOCATION:Sala Zzyxq'));
  assert.deepEqual([counts(moved), moved.skipped.length], [[0, 0, 1, 0], 1]);
});

test('a description in HTML is stored as text', async (t) => {
  const api = await startApi(t);
  const description = 'DESCRIPTION:<b>Bread</b> &amp\\; cake<br>Free';
  await load(api, ['UID:fair', 'SUMMARY:Fair', 'DTSTART:20300602T180000', IN_ROME, description]);
  assert.equal((await (await api.user()).get('/events')).items[0].description, 'Bread & cake\nFree');
});

test('the command finds venues by address, lists what it could not place, and refuses other files', async (t) => {
  const api = await startApi(t, { startsAt: toInstant(Date.now()) });
  await seedStarterRegion(api.server);
  const file = path.join(api.env.DATA_DIR, 'events.ics');
  const run = (...args) =>
    promisify(execFile)(process.execPath, [CLI, 'events', 'import', ...args], {
      env: { ...process.env, DATABASE_URL: '', ...api.env },
    });
  const start = `DTSTART;VALUE=DATE:${api.clock
    .instant(9 * DAY_MS)
    .slice(0, 10)
    .replaceAll('-', '')}`;
  await writeFile(
    file,
    calendarOf(
      ['UID:a', 'SUMMARY:Baking class', start, 'LOCATION:Aleksanterinkatu 52\\, Helsinki'],
      ['UID:b', 'SUMMARY:Webinar', start, 'LOCATION:Video call'],
      ['UID:c', 'SUMMARY:Picnic', start, 'RRULE:FREQ=WEEKLY;COUNT=3'],
    ),
  );

  const { stdout } = await run(file, '--city', 'Helsinki');
  assert.match(
    stdout,
    /1 added.*\n4 could not be placed:\n {2}Webinar .*"Video call" was not found.*\n {2}Picnic .*and 2 more.*no location/,
  );
  assert.match((await run(file)).stdout, /0 added, 0 updated, 0 cancelled, 1 unchanged/);
  const [event] = (await (await api.user()).get('/events')).items;
  assert.deepEqual([event.cityName, event.sourceName], ['Helsinki', 'Sample association']);

  const fair = calendarOf(
    ['UID:d', 'SUMMARY:Päivä', start, 'LOCATION:Hotel Kämp', 'GEO:60,1699;24,9384'],
    ['UID:e', 'SUMMARY:Board', start, 'CLASS:PRIVATE'],
  );
  await writeFile(file, fair);
  assert.match((await run(file)).stdout, /1 added.*\n1 left out as private:\n {2}Board/);
  for (const saved of [Buffer.from(fair, 'latin1'), Buffer.from(`\uFEFF${fair}`, 'utf16le')]) {
    await writeFile(file, saved);
    assert.match((await run(file)).stdout, /0 added, 0 updated, 0 cancelled, 1 unchanged/);
  }

  await writeFile(file, 'name,date');
  await assert.rejects(run(file), { code: 1, stderr: /^This is not a calendar file/m });
  await assert.rejects(run(`${file}.missing`), { code: 1, stderr: /^There is no file/m });
});

test('a private event is left out and named, and one that becomes private is removed', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const board = ['UID:board', 'SUMMARY:Board', 'DESCRIPTION:Door code 4711', IN_ROME];
  const series = (kind) => [...board, 'DTSTART:20300602T180000', 'RRULE:FREQ=DAILY;COUNT=2', `CLASS:${kind}`];
  const moved = [...board, 'RECURRENCE-ID:20300603T180000', 'DTSTART:20300603T190000'];
  for (const kind of ['PRIVATE', 'confidential']) {
    const report = await load(api, series(kind), moved);
    assert.deepEqual([report.added, report.notPublic.map(({ title }) => title)], [0, ['Board', 'Board']]);
  }

  await load(api, series('PUBLIC'), moved);
  const [{ id }] = (await user.get('/events')).items;
  await load(api, series('PRIVATE'), moved);
  assert.deepEqual((await user.get('/events')).items, []);
  assert.equal((await user.raw.get(`/events/${id}`)).status, 404);

  await reportTarget(user, { targetType: 'event', targetId: id });
  assert.deepEqual((await user.get('/events')).items, []);
  await decideFirstCase(await addModerator(api), 'restore');
  assert.deepEqual((await user.get('/events')).items, []);

  assert.equal((await load(api, series('PUBLIC'), moved)).added, 2);
});
