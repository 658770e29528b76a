import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { DAY_MS } from '../../domain/dates.js';
import { pointText, boxHolds } from '../../domain/geo/points.js';
import { MAP_AREAS_PER_DAY } from '../../domain/geo/tiles.js';
import { findPlace } from '../src/models/places.js';
import { addRegion } from '../src/regions/import/addRegion.js';
import { squareAround } from '../src/regions/boxes.js';
import { currentRegions, regionsFolder } from '../src/regions/catalog.js';
import { writeExtract } from '../src/regions/import/extract/writeExtract.js';
import { chooseExtracts } from '../src/regions/import/onDemand/chooseExtracts.js';
import { trimToCap } from '../src/regions/import/onDemand/diskSpace.js';
import { outlineOfBox } from '../src/regions/outline.js';
import { joinedFolder } from '../src/regions/roads/joinedGraphs.js';
import { folderBytes } from '../src/regions/storage.js';
import { placeIdOf } from '../src/services/places/osmPlaces.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { apiClient } from './support/client.js';
import { catalogueEntry, startMirror } from './support/mirror.js';
import { spawnServer } from './support/process.js';
import { alongHighway, PROVINCE_BOX, provinceExtract, SALZBURG, villageExtract } from './support/regions.js';

const GLUTEN = 'diet:gluten_free';
const NEAR = { id: 301, step: 1, name: 'Zum Eulenspiegel', [GLUTEN]: 'yes' };
const FAR = { id: 302, step: 50, name: 'Seewirt', building: 'yes', [GLUTEN]: 'only' };
const QUIET = { LOG_LEVEL: 'silent' };

function tempFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'extracts-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function mirrorOf(t, date, venues) {
  const mirror = await startMirror(provinceExtract(tempFolder(t), date, venues), PROVINCE_BOX);
  t.after(mirror.close);
  return mirror;
}

const coverage = async (user, trip) => (await user.get(`/trips/${trip.id}/coverage`)).items;
const states = async (user, trip) => (await coverage(user, trip)).map(({ state, reason }) => reason ?? state);
const regionNames = async (api) => (await currentRegions(api.server)).map(({ name }) => name.replace(/-\w{6}$/, ''));

/** Runs the jobs, and then those that they put off. */
async function drainWithWaits(api) {
  for (let round = 0; round < 5; round += 1) {
    await api.jobs.drain();
    api.clock.advance(60_000);
  }
}

test('without MAP_SOURCE nothing is fetched, and only members see the coverage', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const trip = await createTrip(user, SALZBURG);
  await api.jobs.drain();
  const item = { name: 'Salzburg', state: 'unavailable', progress: 0, step: null, reason: 'no_source' };
  assert.deepEqual(await coverage(user, trip), [item]);
  assert.equal((await (await api.user()).raw.get(`/trips/${trip.id}/coverage`)).status, 404);
});

test('a trip gets its streets from a folder, the whole extract’s listings, and drives between its areas', async (t) => {
  const folder = tempFolder(t);
  provinceExtract(folder, '2030-04-01', [NEAR, FAR]);
  writeFileSync(path.join(folder, 'broken.osm.pbf'), 'not an extract');
  const api = await startApi(t, { env: { ...QUIET, MAP_SOURCE: folder } });
  const user = await api.user();

  const trip = await createTrip(user, SALZBURG);
  await api.jobs.drain();
  assert.deepEqual(await regionNames(api), ['salzburg']);
  const { items } = await user.get('/search', { q: 'Getreidegasse', near: pointText(alongHighway(0)) });
  assert.equal(items[0].name, 'Getreidegasse');
  const far = await findPlace(api.db, placeIdOf('way/302'));
  assert.deepEqual([far.gfLevel, far.lat.toFixed(4), far.lng.toFixed(4)], ['dedicated', '47.8015', '13.5405']);

  const laneEnd = (step) => ({ ...alongHighway(step), lat: 47.819 });
  const { version } = await user.get(`/trips/${trip.id}/coverage`);
  for (const point of [laneEnd(0), laneEnd(99), alongHighway(98), { lat: 41.9, lng: 12.5 }])
    await addStop(user, trip, 0, point);
  assert.deepEqual(await states(user, trip), ['ready', 'queued', 'queued']);
  await api.jobs.drain();
  assert.deepEqual(await states(user, trip), ['ready', 'ready', 'not_in_source']);
  assert.notEqual((await user.get(`/trips/${trip.id}/coverage`)).version, version);
  const drive = await user.get('/route', { from: pointText(laneEnd(0)), to: pointText(laneEnd(99)) });
  assert.ok(Math.abs(drive.distanceM - 78_200) < 500, `${drive.distanceM} m`);
});

test('a download resumes, fails on a second bad checksum, is fetched once after Retry, and is renewed when old', async (t) => {
  const mirror = await mirrorOf(t, '2030-04-01', [NEAR, FAR]);
  mirror.faults.push('drop', 'corrupt', 'corrupt');
  const api = await startApi(t, { env: { ...QUIET, MAP_SOURCE: mirror.url } });
  const user = await api.user();
  const trip = await createTrip(user, SALZBURG);

  await api.jobs.drain();
  assert.deepEqual(mirror.fetches, [0], 'it waits before trying again');
  await drainWithWaits(api);
  assert.deepEqual(mirror.fetches.map(Boolean), [false, true, false]);
  assert.deepEqual(await states(user, trip), ['download_failed']);

  assert.equal((await user.post(`/trips/${trip.id}/coverage/retry`)).items[0].state, 'queued');
  await addStop(user, trip, 0, alongHighway(99));
  await createTrip(user, SALZBURG);
  await api.jobs.drain();
  assert.deepEqual(await states(user, trip), ['ready', 'ready']);
  assert.equal(mirror.fetches.length, 4);
  assert.match([...mirror.userAgents].join(), /^gluten-free-trip-planner\/[\d.]+$/);

  mirror.publish(provinceExtract(tempFolder(t), '2030-07-01', [NEAR, { ...FAR, [GLUTEN]: 'no' }]));
  api.clock.advance(65 * DAY_MS);
  await coverage(user, trip);
  await api.jobs.drain();
  assert.equal(mirror.fetches.length, 4, 'only a new trip renews old data');
  const later = await createTrip(user, SALZBURG);
  await api.jobs.drain();
  assert.deepEqual(await states(user, later), ['ready']);
  assert.deepEqual(
    (await currentRegions(api.server)).map(({ dataDate }) => dataDate),
    ['2030-07-01', '2030-04-01'],
  );
  assert.equal((await findPlace(api.db, placeIdOf('way/302'))).gfLevel, 'unknown');
});

test('a web page in place of the extract, or an extract over the cap, fails at once and is not kept', async (t) => {
  const mirror = await mirrorOf(t, '2030-04-01');
  mirror.hasChecksum = false;
  for (const [fault, cap, reason] of [
    ['page', '1', 'download_failed'],
    [undefined, '0.000001', 'no_space'],
  ]) {
    const api = await startApi(t, { env: { ...QUIET, MAP_SOURCE: mirror.url, MAP_DISK_GB: cap } });
    const user = await api.user();
    mirror.faults.push(fault);
    const trip = await createTrip(user, SALZBURG);
    await api.jobs.drain();
    assert.deepEqual(await states(user, trip), [reason]);
    const kept = readdirSync(path.join(api.env.DATA_DIR, 'downloads'), { recursive: true });
    assert.equal(kept.filter((file) => file.includes('data')).length, 1, 'only the catalogue');
  }
});

test('over the cap the least used go first, and never an operator’s region or one that a coming trip needs', async (t) => {
  const folder = tempFolder(t);
  provinceExtract(folder, '2030-04-01');
  const api = await startApi(t, { env: { MAP_SOURCE: folder } });
  const user = await api.user();
  await addRegion(api.server, { name: 'village', source: villageExtract(api, '2024-01-01') });
  const past = { destinationCity: 'Somewhere', cityId: null, startDate: '2030-01-01', endDate: '2030-01-02' };
  const trips = [await createTrip(user, SALZBURG), await createTrip(user, past), await createTrip(user, past)];
  await addStop(user, trips[1], 0, alongHighway(50));
  await addStop(user, trips[2], 0, alongHighway(99));
  await api.jobs.drain();
  api.clock.advance(DAY_MS);
  await coverage(user, trips[1]);

  const stored = () => currentRegions(api.server);
  const holds = async (step) => (await stored()).some(({ box }) => boxHolds(box, alongHighway(step)));
  const counted = [...(await stored()).filter(({ automatic }) => automatic), { folder: joinedFolder(api.server) }];
  const sizes = await Promise.all(counted.map((one) => folderBytes(one.folder)));
  api.server.settings.mapDiskGb = (sizes.reduce((sum, size) => sum + size) - 1) / 1e9;
  await trimToCap(api.server, []);
  assert.deepEqual(await Promise.all([0, 50, 99].map(holds)), [true, true, false]);

  api.server.settings.mapDiskGb = 1e-9;
  await trimToCap(api.server, []);
  assert.deepEqual(await regionNames(api), ['salzburg', 'village']);
  await coverage(user, trips[1]);
  await api.jobs.drain();
  assert.deepEqual(await states(user, trips[1]), ['no_space']);
});

test('an account can ask for a limited number of areas a day', async (t) => {
  const api = await startApi(t, { env: { MAP_SOURCE: tempFolder(t), RATE_LIMITS: 'on' } });
  const user = await api.user();
  const trip = await createTrip(user, SALZBURG);
  for (let i = 0; i < MAP_AREAS_PER_DAY; i += 1) await addStop(user, trip, 0, { lat: 10, lng: i });
  assert.deepEqual(await states(user, trip), [...Array(MAP_AREAS_PER_DAY).fill('queued'), 'daily_limit']);
  api.clock.advance(DAY_MS + 1000);
  assert.equal((await states(user, trip)).at(-1), 'queued');
});

test('a server that is killed while it downloads, and again while it builds, finishes at its next start', async (t) => {
  const mirror = await mirrorOf(t, '2020-01-01');
  mirror.faults.push('stall');
  const api = await startApi(t, { env: { MAP_SOURCE: mirror.url }, startsAt: new Date().toISOString() });
  await addRegion(api.server, { name: 'village', source: villageExtract(api, '2024-01-01') });
  writeFileSync(path.join(regionsFolder(api.server), '.starter-imported'), '');
  const user = await api.user();
  const trip = await createTrip(user, SALZBURG);

  for (const isTime of [
    ({ progress }) => progress > 0.1,
    ({ step }) => step === 'build',
    ({ state }) => state === 'ready',
  ]) {
    const running = await spawnServer(api.env);
    const watcher = apiClient(running.url, user.token);
    try {
      for (;;) {
        await wait(50);
        const [area] = await coverage(watcher, trip);
        assert.notEqual(area.state, 'failed');
        if (isTime(area)) break;
      }
    } finally {
      await running.stop('SIGKILL');
    }
    assert.ok((await regionNames(api)).includes('village'));
    // Saves waiting for the dead server's lease to end.
    await api.db.updateTable('jobs').set({ runAtMs: 0 }).where('kind', '=', 'import-area').execute();
  }
  assert.deepEqual(mirror.fetches.map(Boolean), [false, true]);
  assert.deepEqual(await regionNames(api), ['village', 'salzburg']);
  assert.equal(readdirSync(regionsFolder(api.server)).filter((entry) => entry.startsWith('.work')).length, 0);
});

test('the smallest outline that holds the point is chosen, whatever else the catalogue says', (t) => {
  const square = (west, south, side) => outlineOfBox({ west, south, east: west + side, north: south + side });
  const features = [
    catalogueEntry('continent', square(0, 30, 40)),
    catalogueEntry('country', square(10, 40, 5)),
    catalogueEntry('city', square(12, 42, 0.1)),
    catalogueEntry('west-half', square(20, 50, 0.08)),
    catalogueEntry('both-halves', square(20, 50, 0.12)),
    catalogueEntry('islands', [...square(178, -19, 2), ...square(-180, -19, 2)]),
    { type: 'Feature', properties: { id: 'no-file' }, geometry: null },
    { ...catalogueEntry('local', square(12, 42, 0.06)), properties: { urls: { pbf: 'file:///local.osm.pbf' } } },
  ];
  const catalogueFile = path.join(tempFolder(t), 'index.json');
  writeFileSync(catalogueFile, JSON.stringify({ features }));
  function choice(lat, lng) {
    const [point, base] = [{ lat, lng }, 'https://mirror.example/'];
    const { extracts } = chooseExtracts({ catalogueFile, base, point, box: squareAround(point, 12_000) });
    return extracts[0]?.url.slice(base.length, -'-latest.osm.pbf'.length);
  }
  assert.deepEqual(
    [choice(42.05, 12.05), choice(43, 13), choice(50.05, 20.05), choice(-18, 179), choice(-18, -179), choice(-18, 0)],
    ['city', 'country', 'both-halves', 'islands', 'islands', undefined],
  );
});

test('a file with no box in its header covers where its names are, not where a railway leads', (t) => {
  const folder = tempFolder(t);
  const node = (id, lat, lon, tags) => ({ type: 'node', id, lat, lon, tags });
  writeExtract(path.join(folder, 'town.osm.pbf'), {}, [
    ...Array.from({ length: 300 }, (_, i) => node(1 + i, 47.79 + i / 15_000, 13.03 + i / 15_000, { name: 'Shop' })),
    ...Array.from({ length: 300 }, (_, i) => node(1000 + i, 47.8, 13.05 + i / 300)),
  ]);
  const count = (point) => chooseExtracts({ folder, point, box: squareAround(point, 12_000) }).extracts.length;
  assert.deepEqual([count({ lat: 47.8, lng: 13.04 }), count({ lat: 47.8, lng: 13.2 })], [1, 0]);
});
