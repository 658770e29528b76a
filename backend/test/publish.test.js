import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/dates.js';
import { updateTrip } from '../src/models/trips.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { feedTitles, PANTHEON, publishTrip } from './support/community.js';

async function setUp(t, columns) {
  const api = await startApi(t);
  const owner = await api.user('Anna Rossi', { plus: true, ...columns });
  return { api, owner, view: (shared) => api.anonymous.get(`/community/trips/${shared.id}`) };
}

const pathOf = (trip) => `/trips/${trip.id}/publish`;

test('publishing needs Plus, a stop and the owner', async (t) => {
  const { api, owner } = await setUp(t);
  const free = await api.user();
  const freeTrip = await createTrip(free);
  await addStop(free, freeTrip, 0);
  assert.equal((await free.raw.post(pathOf(freeTrip))).status, 402);
  assert.equal((await free.get(pathOf(freeTrip))).blocker, 'needs_plus');

  const trip = await createTrip(owner);
  const empty = await owner.raw.post(pathOf(trip));
  assert.deepEqual([empty.status, empty.body.code], [400, 'no_stops']);

  await addStop(owner, trip, 0);
  const editor = await api.user('Ed', { plus: true });
  await api.addMember(trip, editor, 'editor');
  for (const method of ['get', 'patch', 'post', 'delete']) {
    assert.equal((await editor.raw[method](pathOf(trip))).status, 403);
    assert.equal((await free.raw[method](pathOf(trip))).status, 404);
  }
  assert.deepEqual(await feedTitles(free), []);

  await owner.post(pathOf(trip));
  assert.deepEqual(await feedTitles(free), ['Rome, 3 days']);
  assert.equal((await editor.get(`/trips/${trip.id}`)).status, 'published');
});

test('masked stops show only their type, and the owner can show or mask any', async (t) => {
  const { owner, view } = await setUp(t, { homeLat: 41.8, homeLng: 12.4 });
  const trip = await createTrip(owner);
  const hotel = await addStop(owner, trip, 0, { type: 'lodging', title: 'Hotel Sole', time: '15:00', ...PANTHEON });
  const lunch = await addStop(owner, trip, 0, { title: 'Lunch', ...PANTHEON });
  await addStop(owner, trip, 0, { title: 'Corner bar', lat: 41.801, lng: 12.4 });

  const shared = await owner.post(pathOf(trip));
  assert.deepEqual(shared.stops[0], {
    id: 'day-1-stop-1',
    dayId: 'day-1',
    orderIndex: 0,
    type: 'lodging',
    masked: true,
  });
  const titles = async () => (await view(shared)).stops.map((stop) => stop.title);
  assert.deepEqual(await titles(), [undefined, 'Lunch', undefined]);

  const preview = await owner.patch(pathOf(trip), { masks: { [hotel.id]: false, [lunch.id]: true } });
  assert.deepEqual(await titles(), [undefined, undefined, undefined], 'masking is at once; showing waits');
  assert.equal(preview.hasUnpublishedChanges, true);
  await owner.post(pathOf(trip));
  assert.deepEqual(await titles(), ['Hotel Sole', undefined, undefined]);

  await owner.delete(`/stops/${lunch.id}`);
  await owner.post(pathOf(trip));
  await owner.post(`/stops/${lunch.id}/restore`);
  await owner.post(pathOf(trip));
  assert.deepEqual(await titles(), ['Hotel Sole', undefined, undefined], 'a restored stop keeps its mask');
});

test('edits reach the public only through an update, which keeps the link', async (t) => {
  const { owner, view } = await setUp(t);
  const { trip, stop, shared } = await publishTrip(owner);
  assert.equal((await owner.get(pathOf(trip))).hasUnpublishedChanges, false);
  await owner.patch(`/stops/${stop.id}`, { visited: true, note: 'Private thought' });
  assert.equal((await owner.get(pathOf(trip))).hasUnpublishedChanges, false);

  await owner.patch(`/stops/${stop.id}`, { title: 'Osteria' });
  assert.equal((await view(shared)).stops[0].title, 'Trattoria');
  assert.equal((await owner.get(pathOf(trip))).hasUnpublishedChanges, true);

  assert.equal((await owner.post(pathOf(trip))).id, shared.id);
  assert.equal((await view(shared)).stops[0].title, 'Osteria');
});

test('a private note or a deleted stop leaves the view and search at once', async (t) => {
  const { api, owner, view } = await setUp(t);
  const trip = await createTrip(owner, { note: 'aardvark', notePrivate: false });
  const editor = await api.user();
  await api.addMember(trip, editor, 'editor');
  await owner.patch(`/days/${trip.days[0].id}`, { note: 'badger', notePrivate: false });
  await owner.patch(`/days/${trip.days[2].id}`, { note: 'ermine', notePrivate: false });
  const noted = await addStop(owner, trip, 0, { note: 'capybara', notePrivate: false });
  const doomed = await addStop(owner, trip, 1, { title: 'dingo' });
  const shared = await owner.post(pathOf(trip));

  const withdrawals = {
    aardvark: () => editor.patch(`/trips/${trip.id}`, { notePrivate: true }),
    badger: () => editor.patch(`/days/${trip.days[0].id}`, { notePrivate: true }),
    capybara: () => editor.patch(`/stops/${noted.id}`, { notePrivate: true }),
    dingo: () => editor.delete(`/stops/${doomed.id}`),
    ermine: () => owner.patch(`/trips/${trip.id}`, { endDate: '2030-06-02', confirm: true }),
  };
  const whereFound = async (word) => [
    JSON.stringify(await view(shared)).includes(word),
    (await feedTitles(api.anonymous, { q: word })).length === 1,
  ];
  for (const [word, withdraw] of Object.entries(withdrawals)) {
    assert.deepEqual(await whereFound(word), [true, true], word);
    await withdraw();
    assert.deepEqual(await whereFound(word), [false, false], word);
  }

  await editor.delete(`/stops/${noted.id}`);
  assert.deepEqual(await feedTitles(api.anonymous), [], 'a trip with no stops left is not offered');
});

test('publishing is refused when the trip changed after the preview', async (t) => {
  const { api, owner } = await setUp(t);
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0);
  const { fingerprint } = await owner.get(pathOf(trip));
  await addStop(owner, trip, 0, { title: 'Unseen' });
  const reply = await owner.raw.post(pathOf(trip), { fingerprint });
  assert.deepEqual([reply.status, reply.body.code], [409, 'preview_changed']);
  assert.deepEqual(await feedTitles(api.anonymous), []);
  await owner.post(pathOf(trip), { fingerprint: (await owner.get(pathOf(trip))).fingerprint });
});

test('after Plus lapses the trip stays, updates stop, and masking and unpublishing work', async (t) => {
  const { api, owner, view } = await setUp(t);
  const { trip, stop, shared } = await publishTrip(owner);
  await api.passTime(400 * DAY_MS);
  assert.equal((await owner.raw.post(pathOf(trip))).status, 402);
  await owner.patch(pathOf(trip), { masks: { [stop.id]: true } });
  assert.equal((await view(shared)).stops[0].masked, true);

  await owner.delete(pathOf(trip));
  assert.equal((await api.anonymous.raw.get(`/community/trips/${shared.id}`)).status, 404);
  assert.deepEqual(await feedTitles(api.anonymous), []);
  assert.equal((await owner.get(`/trips/${trip.id}`)).status, 'private');
});

test('publishing again does not bring back a hidden trip', async (t) => {
  const { api, owner } = await setUp(t);
  const { trip, shared } = await publishTrip(owner);
  await updateTrip(api.db, trip.id, { hidden: true });
  await owner.delete(pathOf(trip));
  await owner.post(pathOf(trip));

  const reader = await api.user();
  const path = `/community/trips/${shared.id}`;
  assert.deepEqual(await feedTitles(reader), []);
  assert.equal((await reader.raw.get(path)).status, 404);
  assert.equal((await reader.raw.post(`${path}/copy`, { startDate: '2031-01-01' })).status, 404);
  assert.equal((await fetch(`${api.url}/community/${shared.id}`)).status, 404);
  assert.equal((await owner.get(`/trips/${trip.id}`)).status, 'hidden');
  assert.equal((await (await api.user('Mod', { isModerator: true })).get(path)).title, trip.title);
});

test('the preview counts what is held back and warns about public text only', async (t) => {
  const { owner } = await setUp(t);
  const trip = await createTrip(owner, { note: 'Call +39 06 555 0199' });
  await addStop(owner, trip, 0, { note: 'Anna’s favourite', notePrivate: false });
  await addStop(owner, trip, 0, { type: 'lodging', title: 'Hotel Sole', note: 'anna@example.com', notePrivate: false });
  const { warnings, heldBack } = await owner.get(pathOf(trip));
  assert.deepEqual(heldBack, { maskedStops: 1, notes: 2 });
  assert.deepEqual(warnings, [
    { kind: 'name', found: 'Anna Rossi', field: 'note', dayNumber: 1, stopTitle: 'Trattoria' },
  ]);
});

test('bad choices are refused with the field named', async (t) => {
  const { owner } = await setUp(t);
  const { trip } = await publishTrip(owner);
  const other = await publishTrip(owner);
  for (const body of [
    { summary: 'x'.repeat(301) },
    { tags: ['safe'] },
    { tags: 'family' },
    { masks: { nope: true } },
    { masks: { [randomUUID()]: true } },
    { masks: { [other.stop.id]: true } },
  ]) {
    const reply = await owner.raw.post(pathOf(trip), body);
    assert.equal(reply.status, 400);
    assert.ok(Object.keys(reply.body.data.fields)[0].startsWith(Object.keys(body)[0]));
  }
});

test('a stop that was masked and shown again is still masked when it becomes a hotel', async (t) => {
  const { owner, view } = await setUp(t);
  const { trip, stop, shared } = await publishTrip(owner);
  for (const masked of [true, false]) await owner.patch(pathOf(trip), { masks: { [stop.id]: masked } });
  await owner.patch(`/stops/${stop.id}`, { type: 'lodging' });
  await owner.post(pathOf(trip));
  assert.equal((await view(shared)).stops[0].masked, true);
});

test('setting a home masks the published stops near it at once', async (t) => {
  const { owner, view } = await setUp(t);
  const { shared } = await publishTrip(owner, { stop: { title: 'Downstairs' } });
  assert.deepEqual(await feedTitles(owner, { q: 'downstairs' }), [shared.title]);

  await owner.patch('/me', { homeLat: PANTHEON.lat, homeLng: PANTHEON.lng });
  assert.equal((await view(shared)).stops[0].masked, true);
  assert.deepEqual(await feedTitles(owner, { q: 'downstairs' }), []);
});

test('the names of sights and listed places are not taken for a member’s words', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Maria', { plus: true });
  const trip = await createTrip(owner);
  const [sight] = (await owner.get('/search', { q: 'Santa Maria Maggiore', near: '41.9,12.5' })).items;
  const visit = { type: 'activity', title: sight.name, lat: sight.lat, lng: sight.lng, address: sight.address };
  const { id } = await addStop(owner, trip, 0, visit);
  const place = await owner.post('/places', {
    ...PANTHEON,
    name: 'Da Maria',
    type: 'restaurant',
    address: 'Via Maria 1',
  });
  await addStop(owner, trip, 0, { title: place.name, placeId: place.id });
  await addStop(owner, trip, 1, { ...visit, title: 'Maria sings here' });

  const { sightStopIds, warnings } = await owner.get(pathOf(trip));
  assert.deepEqual(sightStopIds, [id]);
  assert.deepEqual(
    warnings.map(({ kind, stopTitle }) => [kind, stopTitle]),
    [['name', 'Maria sings here']],
  );
});
