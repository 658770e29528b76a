import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import { distanceM, pointText } from '../../domain/geo/points.js';
import { decodePolyline, MAX_LEGS_PER_BATCH } from '../../domain/geo/routes.js';
import { addRegion } from '../src/regions/import/addRegion.js';
import { currentRegions } from '../src/regions/catalog.js';
import { seedStarterRegion } from '../src/seed/starter.js';
import { routeBetween } from '../src/regions/roads/routing.js';
import { startApi } from './support/api.js';
import { apiClient } from './support/client.js';
import { spawnServer } from './support/process.js';
import { admin, alongRoad, KAMP, KIASMA, villageExtract } from './support/regions.js';

const route = (user, from, to, mode) => user.get('/route', { from: pointText(from), to: pointText(to), mode });
const addVillage = (api) => addRegion(api.server, { name: 'village', source: villageExtract(api, '2024-01-01') });

test('drives in Helsinki', async (t) => {
  const api = await startApi(t);
  await seedStarterRegion(api.server);
  const user = await api.user();

  await t.test('a route has a time, a distance and the roads taken', async () => {
    const found = await route(user, KAMP, KIASMA);
    assert.ok(found.durationS > 60 && found.durationS < 600);
    assert.ok(found.distanceM > found.straightLineM && found.distanceM < 3000);
    const points = decodePolyline(found.polyline).map(([lat, lng]) => ({ lat, lng }));
    assert.ok(distanceM(points[0], KAMP) < 100 && distanceM(points.at(-1), KIASMA) < 100);
    const drawnM = points.slice(1).reduce((sum, point, i) => sum + distanceM(points[i], point), 0);
    assert.ok(Math.abs(drawnM - found.distanceM) < 20);
  });

  await t.test('a stop beside a one-way street out of the extract still gets a route', async () => {
    assert.equal((await route(user, KIASMA, KAMP)).available, true);
  });

  await t.test('a point outside every region never gets a time', async () => {
    const [justOutside, espoo] = [
      { lat: 60.1635, lng: 24.94 },
      { lat: 60.205, lng: 24.655 },
    ];
    for (const [from, to] of [
      [justOutside, espoo],
      [KAMP, justOutside],
      [espoo, espoo],
    ]) {
      const straightLineM = Math.round(distanceM(from, to));
      assert.deepEqual(await route(user, from, to), { available: false, straightLineM, reason: 'no_coverage' });
    }
  });

  await t.test('a batch answers in order without sign-in, up to its limit', async () => {
    const pairs = [
      { from: KAMP, to: { lat: 0, lng: 0 } },
      { from: KAMP, to: KIASMA },
    ];
    const { items } = await api.anonymous.post('/routes', { pairs });
    assert.deepEqual(items, [await route(user, KAMP, pairs[0].to), await route(user, KAMP, KIASMA)]);
    const refused = await user.raw.post('/routes', { pairs: Array(MAX_LEGS_PER_BATCH + 1).fill(pairs[0]) });
    assert.deepEqual([refused.status, refused.body.message], [400, 'Send at most 200 pairs at a time.']);
    assert.equal((await user.raw.get('/route', { from: 'here', to: '1,1' })).status, 400);
  });
});

test('a footway has a walking time and no drive, alone, in a batch and for a shorter order', async (t) => {
  const api = await startApi(t);
  await addRegion(api.server, { name: 'path', source: villageExtract(api, '2024-01-01', [], { highway: 'footway' }) });
  const user = await api.user();
  const [from, to] = [alongRoad(1), alongRoad(8)];
  assert.equal((await route(user, from, to)).reason, 'no_road');
  const walk = await route(user, from, to, 'walk');
  const kmPerHour = (walk.distanceM / walk.durationS) * 3.6;
  assert.ok(kmPerHour > 4 && kmPerHour < 6);
  assert.deepEqual((await user.post('/routes', { pairs: [{ from, to }], mode: 'walk' })).items, [walk]);
  const points = [0, 6, 2].map((step, i) => ({ ...alongRoad(step), fixed: i === 0 }));
  assert.deepEqual((await user.post('/routes/shorter-order', { points, mode: 'walk' })).order, [0, 2, 1]);
  const refused = await user.raw.post('/routes', { pairs: [], mode: 'fly' });
  assert.deepEqual([refused.status, refused.body.message], [400, 'The mode is drive or walk.']);
});

test('a shorter order keeps fixed points in place and reports the itinerary’s own times', async (t) => {
  const api = await startApi(t);
  await addVillage(api);
  const user = await api.user();
  const points = [0, 6, 2, 7, 9, 8].map((step, i) => ({ ...alongRoad(step), fixed: i === 0 || i === 3 }));
  const { order, beforeS, afterS } = await user.post('/routes/shorter-order', { points });
  assert.deepEqual(order, [0, 2, 1, 3, 5, 4]);
  const pairs = order.slice(1).map((to, i) => ({ from: points[order[i]], to: points[to] }));
  const { items } = await user.post('/routes', { pairs });
  assert.equal(
    afterS,
    items.reduce((sum, leg) => sum + leg.durationS, 0),
  );
  assert.ok(beforeS > afterS);
  assert.deepEqual(await user.post('/routes/shorter-order', { points: [...points, KAMP] }), {
    available: false,
    reason: 'no_coverage',
  });
});

test('signed-in users’ routes go before a crowd of signed-out ones, most of which are refused at once', async (t) => {
  const api = await startApi(t);
  await addVillage(api);
  const answered = [];
  const ask = (name, step, isSignedIn) =>
    routeBetween(api.server, alongRoad(0), alongRoad(step), { isSignedIn }).then(() => answered.push(name));

  const crowd = Array.from({ length: 600 }, (_, i) => ask('visitor', 1 + i / 100, false));
  const outcomes = await Promise.allSettled([...crowd, ask('member', 9, true)]);
  assert.equal(answered.indexOf('member'), 1, 'it waits only for the route that was under way');
  assert.equal(answered.length, 21);
  assert.equal(outcomes.filter(({ reason }) => reason?.status === 429).length, 580);
});

test('every request of a signed-out burst is answered', async (t) => {
  const api = await startApi(t);
  const pairs = [{ from: KAMP, to: KIASMA }];
  const replies = await Promise.all(Array.from({ length: 30 }, () => api.anonymous.post('/routes', { pairs })));
  assert.ok(replies.every(({ items }) => items[0].reason === 'no_coverage'));
});

test('a broken road graph gives the straight line, and the server goes on', async (t) => {
  const api = await startApi(t, { log: pino({ level: 'silent' }) });
  await addVillage(api);
  const graph = path.join((await currentRegions(api.server))[0].folder, 'roads');
  for (const file of readdirSync(graph, { recursive: true }).filter((name) => name.endsWith('.gph')))
    writeFileSync(path.join(graph, file), 'damaged');
  const reply = await route(await api.user(), alongRoad(1), alongRoad(4));
  assert.deepEqual([reply.available, reply.durationS, reply.straightLineM], [false, undefined, 2210]);
});

test('on a platform with no engine a region has search but no times, whichever platform imported it', async (t) => {
  const api = await startApi(t);
  await addVillage(api);
  // Valhalla's package picks its build by os.platform().
  const otherPlatform = path.join(api.env.DATA_DIR, 'otherPlatform.cjs');
  writeFileSync(otherPlatform, "require('node:os').platform = () => 'win32';");
  const env = { ...api.env, NODE_OPTIONS: `--require ${JSON.stringify(otherPlatform)}` };
  const running = await spawnServer(env);
  try {
    const user = apiClient(running.url, (await api.user()).token);
    assert.match((await admin({ env }, 'region', 'list')).output, /helsinki-centre[^]*no routing engine/);
    assert.equal((await user.get('/search', { q: 'Hotel Kämp', near: pointText(KAMP) })).items[0].name, 'Hotel Kämp');
    assert.deepEqual(await route(user, KAMP, KIASMA), { available: false, straightLineM: 716, reason: 'no_coverage' });
    assert.deepEqual(await route(user, alongRoad(1), alongRoad(4)), {
      available: false,
      straightLineM: 2210,
      reason: 'no_coverage',
    });
  } finally {
    await running.stop();
  }
});
