// All that 0.1.0 stored opens whole, and today's features work on it.
import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { PASSWORD, titlesByDay } from './support/api.js';
import { mediaFiles, NEEDS_FFMPEG } from './support/media.js';
import { readRecord, readTables, startUpgradedApi } from './support/oldServer.js';
import { admin } from './support/regions.js';
import { startDevice } from './support/sync/device.js';

/** The paths of the values in `old` that `now` lacks or has changed. `now` may have more fields. */
function lostFrom(old, now, path = '') {
  if (typeof old !== 'object' || !old || !now) return isDeepStrictEqual(old, now) ? [] : [path];
  if (Array.isArray(old) && old.length !== now.length) return [`${path}.length`];
  return Object.entries(old).flatMap(([key, value]) => lostFrom(value, now[key], `${path}.${key}`));
}

// What the migrations change on purpose: each trip's revision rises, and a listing's own level has a new column.
const COMPARED_AS = {
  trips: ({ revision: _revision, ...trip }) => trip,
  places: ({ gfLevel, ownLevel = gfLevel, ...place }) => ({ ...place, ownLevel }),
  publications: (row) => ({ ...row, snapshot: JSON.parse(row.snapshot) }),
};

// Beside the revision: an invite's link names the server's port, and an unconfirmed claim no longer counts on a card.
const MAY_DIFFER = [/\.revision$/, /\/members\..*\.url$/, /^\/community.*\.dedicatedCount$/];

const stopCalled = (trip, title) => trip.stops.find((stop) => stop.title === title);

test('the migrations keep every value of every row', async (t) => {
  const { api, before } = await startUpgradedApi(t);
  const after = await readTables(api.env);
  for (const [table, rows] of Object.entries(before)) {
    const compared = COMPARED_AS[table] ?? ((row) => row);
    const kept = after[table].map(compared);
    const lost = rows.map(compared).filter((row) => !kept.some((other) => lostFrom(row, other).length === 0));
    assert.deepEqual({ table, lost }, { table, lost: [] });
  }
});

test('an old session is shown what 0.1.0 showed it', async (t) => {
  const { owner } = await startUpgradedApi(t);
  const changed = [];
  for (const [url, old] of Object.entries(readRecord('reads')))
    changed.push(...lostFrom(old, await owner.get(url), url));
  assert.deepEqual(
    changed.filter((path) => !MAY_DIFFER.some((pattern) => pattern.test(path))),
    [],
  );
});

test('files open, waiting jobs finish, and a backup finds nothing missing', NEEDS_FFMPEG, async (t) => {
  const { api, before, owner, ids } = await startUpgradedApi(t);
  for (const size of ['full', 'small'])
    await owner.raw.get(`/photos/${ids.photo}/file`, { size }).expect('Content-Type', 'image/jpeg');
  await owner.raw.get(`/reels/${ids.reel}/video`).expect('Content-Type', 'video/mp4');

  await api.jobs.drain();
  assert.deepEqual(await api.db.selectFrom('jobs').select('kind').where('attempts', '>', 0).execute(), []);
  const reels = (await owner.get(`/trips/${ids.trip}/reels`)).items;
  assert.deepEqual(
    reels.map(({ state }) => state),
    ['ready', 'ready'],
  );
  assert.deepEqual(await mediaFiles(api), ['full.jpg', 'reel.mp4', 'reel.mp4', 'small.jpg']);
  const alerts = await api.db.selectFrom('alerts').selectAll().where('userId', '=', owner.id).execute();
  // An event, a food truck and two new spots were yet to be announced.
  assert.equal(alerts.length, before.alerts.filter(({ userId }) => userId === owner.id).length + 4);

  const { stops } = await owner.get(`/community/trips/${ids.published}`);
  assert.doesNotMatch(JSON.stringify(stops), /XK42|Esempio 9|Ask about the oven/);
  const { failed, output } = await admin(api, 'backup', `${api.env.DATA_DIR}-backup`);
  t.after(() => rm(`${api.env.DATA_DIR}-backup`, { recursive: true, force: true }));
  assert.ok(!failed, output);
});

test('a phone shows its waiting edits and notices, and each edit lands once', async (t) => {
  const { api, owner, ids } = await startUpgradedApi(t);
  const disk = new Map(Object.entries(readRecord('phone')));
  const phone = await startDevice(api, owner, { disk, online: false, skewMs: 90_000 });
  const planOf = ({ note, days, stops }) => [
    note,
    ...days.map((day) => [
      day.note,
      ...stops
        .filter(({ dayId }) => dayId === day.id)
        .sort((a, b) => a.orderIndex - b.orderIndex)
        .map((stop) => [stop.title, stop.meal, stop.note].filter(Boolean).join(', ')),
    ]),
  ];
  const plan = [
    'Trip note offline',
    ['Day note offline', 'Sample bakery, lunch, Edited offline', 'Hotel Esempio'],
    ['Market day', 'Pantheon, Go at nine', 'Sample festival', 'Reply lost, lunch'],
    ['', 'Village walk', 'Gasthof Hirse, dinner'],
  ];
  const noticed = () =>
    phone
      .state()
      .notices.map(({ kind, edits }) => `${kind}: ${edits[0].changes.note}`)
      .sort();
  const notices = [
    'conflict: Lost to a later edit',
    'lost: Written on a deleted trip',
    'refused: Written on a deleted stop',
  ];
  assert.deepEqual(planOf(phone.engine.viewOf(ids.trip)), plan);
  assert.deepEqual(noticed(), notices);

  await phone.sync();
  assert.deepEqual(phone.state().ops, []);
  assert.deepEqual(noticed(), notices);
  assert.deepEqual(planOf(await owner.get(`/trips/${ids.trip}`)), plan);
  assert.deepEqual(planOf(phone.engine.viewOf(ids.trip)), plan);
  const { id } = (await owner.get('/trips')).items.find(({ title }) => title === 'Made offline');
  assert.deepEqual(planOf(await owner.get(`/trips/${id}`)), ['', ['', 'Dinner offline, dinner']]);

  await phone.actions.insistOn(phone.state().notices.find(({ kind }) => kind === 'conflict'));
  await phone.sync();
  assert.equal(stopCalled(await owner.get(`/trips/${ids.trip}`), 'Pantheon').note, 'Lost to a later edit');
});

test('today’s features work on the old trip, places and accounts', async (t) => {
  const { api, owner, editor, viewer, ids } = await startUpgradedApi(t);
  const path = `/trips/${ids.trip}`;
  const trip = await owner.get(path);
  const pantheon = stopCalled(trip, 'Pantheon');
  await editor.patch(`/stops/${pantheon.id}`, { dayId: null });
  const { ideas } = await viewer.get(path);
  assert.deepEqual(
    ideas.map(({ id, note }) => [id, note]),
    [[pantheon.id, pantheon.note]],
  );
  await owner.patch(`/days/${trip.days[2].id}`, { cityId: '3176959' });

  await viewer.put(`/places/${ids.bakery}/visit-report`, { visitedOn: '2030-04-20', outcome: 'ill' });
  assert.equal((await owner.get(`/places/${ids.bakery}`)).visits.ill, 1);
  const { url } = await owner.post(`${path}/invites`, { role: 'viewer', guest: true });
  const guestPage = await (await fetch(url)).text();
  assert.match(guestPage, /Gasthof Hirse/);
  assert.doesNotMatch(guestPage, /Ask about the oven/);
  assert.equal((await owner.get('/search', { q: '山の家', near: '48.5,10.5' })).items[0].name, 'そば処 山の家');

  const copy = await editor.post(`/community/trips/${ids.published}/copy`, { startDate: '2030-10-01' });
  assert.equal(stopCalled(copy, 'Sample bakery').meal, 'lunch');
  assert.deepEqual((await titlesByDay(editor, copy))[0], ['Sample bakery', 'Lodging']);

  // The stops' link to their day was rebuilt, and must still take them along.
  await owner.delete('/me', { password: PASSWORD });
  assert.deepEqual(await api.db.selectFrom('stops').select('id').where('tripId', '=', ids.trip).execute(), []);
});
