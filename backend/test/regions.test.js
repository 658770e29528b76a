import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import pino from 'pino';
import { pointText } from '../../domain/geo/points.js';
import { tileAt } from '../../domain/geo/tiles.js';
import { STARTER_DIR } from '../src/config/paths.js';
import { findPlace } from '../src/models/places.js';
import { addRegion } from '../src/regions/import/addRegion.js';
import { currentRegions, regionsFolder } from '../src/regions/catalog.js';
import { joinedFolder } from '../src/regions/roads/joinedGraphs.js';
import { removeRegion } from '../src/regions/storage.js';
import { seedStarterRegion } from '../src/seed/starter.js';
import { placeIdOf } from '../src/services/places/osmPlaces.js';
import { writeArchive } from '../src/regions/tiles/archiveWriter.js';
import { EARTH, encodeTile } from '../src/regions/tiles/vectorTile.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { CLI } from './support/process.js';
import { admin, alongRoad, KAMP, villageExtract } from './support/regions.js';

const HELSINKI = path.join(STARTER_DIR, 'helsinki-centre.osm.pbf');
const GLUTEN = 'diet:gluten_free';
const LINDE = { id: 101, step: 1, name: 'Zur Linde', [GLUTEN]: 'only' };
const KRONE = { id: 102, step: 5, name: 'Krone', [GLUTEN]: 'yes' };
const ADLER = { id: 103, step: 9, name: 'Adler', [GLUTEN]: 'limited' };

const addVillage = (api, date, venues, name = 'village') =>
  addRegion(api.server, { name, source: villageExtract(api, date, venues) });
const placeOf = (api, { id }) => findPlace(api.db, placeIdOf(`node/${id}`));
const found = async (user, q, near = KAMP) =>
  (await user.get('/search', { q, near: pointText(near) })).items.map(({ name }) => name);
const regionNames = async (api) => (await currentRegions(api.server)).map(({ name }) => name);

test('a running server picks up a region that is added, listed and removed', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  assert.deepEqual(await found(user, 'Hotel Kämp'), []);

  assert.match((await admin(api, 'region', 'add', HELSINKI)).output, /Road graph .*100%[^]*Imported helsinki-centre/);
  assert.equal((await found(user, 'Hotel Kämp'))[0], 'Hotel Kämp');
  assert.match((await admin(api, 'region', 'list')).output, /helsinki-centre[^]*2019-04-21[^]*addresses/);

  const elsewhere = await admin(api, 'region', 'add', HELSINKI, '--box=25.1,60.3,25.2,60.4');
  assert.match(elsewhere.output, /covers another area.*--name/);

  await admin(api, 'region', 'remove', 'Helsinki Centre');
  assert.ok(!(await found(user, 'Hotel Kämp')).includes('Hotel Kämp'));
  assert.match((await admin(api, 'region', 'remove', 'helsinki-centre')).output, /no region called/);
});

test('a later import updates places, withdraws dropped claims, announces new ones and keeps stops and saves', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const announced = async () =>
    (await api.db.selectFrom('jobs').select('payload').where('kind', '=', 'place-added').execute()).map(
      ({ payload }) => JSON.parse(payload).placeId,
    );
  const closing = { id: 104, step: 3, name: 'Rose', [GLUTEN]: 'yes' };
  const refusing = { id: 105, step: 7, name: 'Gluten Free Dreams', [GLUTEN]: 'no' };
  await addVillage(api, '2024-01-01', [LINDE, KRONE, closing, refusing]);
  const linde = await placeOf(api, LINDE);
  assert.deepEqual([linde.gfLevel, linde.sourceDate, linde.source], ['dedicated', '2024-01-01', 'osm']);
  assert.equal(await placeOf(api, refusing), undefined);
  assert.deepEqual(await announced(), []);

  const trip = await createTrip(user);
  await addStop(user, trip, 0, { placeId: linde.id, title: linde.name });
  await user.post('/saved-places', { placeId: linde.id });
  assert.equal((await user.get(`/trips/${trip.id}`)).places[linde.id].gfLevel, 'dedicated');

  const later = [{ ...LINDE, [GLUTEN]: 'no' }, { ...KRONE, name: 'Goldene Krone' }, ADLER];
  const { listings } = await addVillage(api, '2025-01-01', later);
  assert.deepEqual(listings, { added: 1, updated: 1, withdrawn: 2, outdated: 0 });
  assert.equal((await user.get(`/trips/${trip.id}`)).places[linde.id].gfLevel, 'unknown');
  assert.equal((await user.get('/saved-places')).items[0].placeId, linde.id);
  assert.equal((await placeOf(api, closing)).gfLevel, 'unknown');
  assert.deepEqual(await announced(), [(await placeOf(api, ADLER)).id]);
  const { items } = await user.get('/search', { q: 'goldene', near: pointText(alongRoad(0)) });
  assert.deepEqual([items[0].kind, items[0].name], ['place', 'Goldene Krone']);
  assert.equal(readdirSync(regionsFolder(api.server)).length, 1);
});

test('older data never overwrites newer, under the same name or another', async (t) => {
  const api = await startApi(t);
  await addVillage(api, '2025-01-01', [{ ...LINDE, [GLUTEN]: 'yes' }, ADLER]);
  const sinceDropped = { id: 110, step: 1.5, name: 'Post', [GLUTEN]: 'only' };
  await assert.rejects(addVillage(api, '2020-01-01', [LINDE]), /already has newer data, from 2025-01-01/);

  await addVillage(api, '2020-01-01', [LINDE, sinceDropped], 'old-village');
  assert.equal((await placeOf(api, LINDE)).gfLevel, 'options');
  assert.equal((await placeOf(api, ADLER)).gfLevel, 'options');
  assert.equal(await placeOf(api, sinceDropped), undefined);
});

test('a wrong, damaged or oversized file is refused with its cause, and the region stays', async (t) => {
  const api = await startApi(t);
  await addVillage(api, '2024-01-01');
  const [{ version }] = await currentRegions(api.server);
  const source = path.join(api.env.DATA_DIR, 'given.osm.pbf');
  const good = readFileSync(HELSINKI);
  const refuses = (message, options) =>
    assert.rejects(addRegion(api.server, { name: 'given', source, date: '2025-01-01', ...options }), message);

  await refuses(/no file at/);
  for (const [bytes, message] of [
    ['', /empty/],
    ['<!DOCTYPE html><p>Not found', /web page/],
    ['<?xml version="1.0"?><osm/>', /XML/],
    [gzipSync(good), /compressed archive/],
    ['a shopping list', /unknown format/],
    ['PM\u0002\0', /early PMTiles format/],
    ['PMTiles\u0003', /archive is damaged or cut short/],
    [good.subarray(0, good.length - 100), /cut short/],
    [Buffer.from(good).fill(7, 5000, 6000), /damaged at byte/],
  ]) {
    writeFileSync(source, bytes);
    await refuses(message);
  }
  truncateSync(source, 250e6);
  await refuses(/250 MB.*--around CITY/);
  await refuses(/--date/, { name: 'village', source: villageExtract(api, undefined), date: undefined });
  await refuses(/outside the extract/, { source: HELSINKI, cutTo: { south: 0, north: 1, west: 0, east: 1 } });
  assert.deepEqual(readdirSync(regionsFolder(api.server)), [`village@${version}`]);
});

test('bad options are refused in words', async (t) => {
  const api = await startApi(t);
  for (const [options, message] of [
    [['--box=1,2,3'], /WEST,SOUTH,EAST,NORTH/],
    [['--around', 'Qqqqzz'], /No town is called/],
    [['--around', 'Helsinki', '--radius', 'far'], /number of kilometres/],
    [['--date', '2999-01-01'], /a day that has come/],
  ]) {
    const { failed, output } = await admin(api, 'region', 'add', HELSINKI, ...options);
    assert.ok(failed);
    assert.match(output, message);
  }
});

test('a killed import leaves the previous data in service, and the next clears up after it', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  await addVillage(api, '2015-01-01', [KRONE]);
  const env = { ...process.env, DATABASE_URL: '', ...api.env };
  const importing = spawn(process.execPath, [CLI, 'region', 'add', HELSINKI, '--name', 'village'], { env });
  await once(importing.stdout, 'data');
  importing.kill('SIGKILL');
  await once(importing, 'close');

  assert.equal((await found(user, 'Hauptstraße', alongRoad(0)))[0], 'Hauptstraße');
  await addVillage(api, '2016-01-01', [KRONE]);
  assert.equal(readdirSync(regionsFolder(api.server)).length, 1);
});

test('an extract from a URL is cut to a box, routes only inside it, and gives the listings of all of it', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const bytes = readFileSync(villageExtract(api, '2024-01-01', [LINDE, ADLER]));
  const host = http.createServer((req, res) =>
    req.url.includes('village') ? res.end(bytes) : res.writeHead(404).end(),
  );
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => host.close());
  const url = `http://127.0.0.1:${host.address().port}`;

  assert.match((await admin(api, 'region', 'add', `${url}/gone.osm.pbf`)).output, /answered 404/);
  await admin(api, 'region', 'add', `${url}/village-latest.osm.pbf`, '--box=10.49,48.49,10.545,48.51');
  assert.deepEqual(await regionNames(api), ['village']);
  assert.ok(await placeOf(api, LINDE));
  assert.ok(await placeOf(api, ADLER));
  const routeTo = (step) => user.get('/route', { from: pointText(alongRoad(1)), to: pointText(alongRoad(step)) });
  assert.ok(Math.abs((await routeTo(4)).distanceM - 2210) < 30);
  assert.equal((await routeTo(9)).reason, 'no_coverage');
});

test('an extract with no roads gets its search and no drive times', async (t) => {
  const api = await startApi(t);
  const source = villageExtract(api, '2024-01-01', [KRONE], { waterway: 'river' });
  assert.match((await admin(api, 'region', 'add', source, '--name', 'village')).output, /Drive times +no/);
  assert.equal((await found(await api.user(), 'Krone', alongRoad(0)))[0], 'Krone');
});

test('a ready tile archive is added as it is', async (t) => {
  const api = await startApi(t);
  await addVillage(api, '2024-01-01');
  const source = path.join((await currentRegions(api.server))[0].folder, 'tiles.pmtiles');
  await assert.rejects(addRegion(api.server, { name: 'village', source }), /its own --name/);
  await addRegion(api.server, { name: 'ready', source });
  const ready = (await currentRegions(api.server)).find(({ name }) => name === 'ready');
  assert.deepEqual(readFileSync(path.join(ready.folder, 'tiles.pmtiles')), readFileSync(source));
  assert.ok(Math.abs(ready.box.west - 10.5) < 0.001);
});

test('an archive that the map could not draw is refused', async (t) => {
  const api = await startApi(t);
  const source = path.join(api.env.DATA_DIR, 'given.pmtiles');
  const box = { south: 0, north: 1, west: 0, east: 1 };
  for (const [layer, message] of [
    [{ id: 'transportation' }, /Its layers are: transportation/],
    [{ id: 'roads', fields: { 'pmap:kind': 'String' } }, /version 4 or later/],
  ]) {
    await writeArchive(source, { minZoom: 0, maxZoom: 0, box, metadata: { vector_layers: [layer] } }, (add) =>
      add({ z: 0, x: 0, y: 0 }, encodeTile([EARTH])),
    );
    await assert.rejects(addRegion(api.server, { name: 'given', source }), message);
  }
});

test('a drive from one region to another gets a time for as long as both are there', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const source = villageExtract(api, '2024-01-01', [LINDE, ADLER]);
  const add = async (...options) => (await admin(api, 'region', 'add', source, ...options)).output;
  const across = () => user.get('/route', { from: pointText(alongRoad(1)), to: pointText(alongRoad(9)) });

  assert.doesNotMatch(await add('--name=west', '--box=10.49,48.49,10.55,48.51'), /joined/);
  assert.equal((await across()).reason, 'no_coverage');
  assert.match(await add('--name=east', '--box=10.54,48.49,10.61,48.51'), /joined to those of west\./);
  assert.ok(Math.abs((await across()).distanceM - 5900) < 50);

  await admin(api, 'region', 'remove', 'west');
  assert.equal((await across()).reason, 'no_coverage');
  assert.deepEqual(readdirSync(joinedFolder(api.server)), []);
});

test('an extract with no date is asked for one before anything is built', async (t) => {
  const api = await startApi(t);
  const steps = new Set();
  const options = { name: 'village', source: villageExtract(api, undefined), report: (step) => steps.add(step) };
  await assert.rejects(addRegion(api.server, options), /--date YYYY-MM-DD/);
  assert.deepEqual([...steps], ['inspect']);
});

test('a damaged region is skipped and named, and the rest keep working', async (t) => {
  const logged = [];
  const api = await startApi(t, { log: pino({ level: 'warn' }, { write: (line) => logged.push(JSON.parse(line)) }) });
  const user = await api.user();
  await addVillage(api, '2024-01-01', [KRONE]);
  const [{ folder }] = await currentRegions(api.server);
  const copy = path.join(regionsFolder(api.server), 'copy@1');
  const { z, x, y } = tileAt(alongRoad(2), 14);

  for (const file of ['search.sqlite', 'region.json', 'tiles.pmtiles'])
    for (const share of [0, 0.9]) {
      cpSync(folder, copy, { recursive: true });
      assert.equal((await found(user, 'Hauptstraße', alongRoad(0)))[0], 'Hauptstraße');
      assert.equal((await regionNames(api)).length, 2);
      truncateSync(path.join(copy, file), Math.floor(statSync(path.join(copy, file)).size * share));

      assert.equal((await found(user, 'Hauptstraße', alongRoad(0)))[0], 'Hauptstraße');
      assert.equal((await fetch(`${api.url}/api/tiles/${z}/${x}/${y}`)).status, 200);
      assert.ok((await user.get('/route', { from: pointText(alongRoad(1)), to: pointText(alongRoad(4)) })).available);
      assert.deepEqual(await regionNames(api), ['village']);
      assert.deepEqual(
        logged.splice(0).map((line) => [line.region, line.file]),
        [['copy', file]],
      );
    }
  assert.match((await admin(api, 'region', 'list')).output, /copy is damaged.*tiles\.pmtiles[^]*village \(/);
  assert.match((await admin(api, 'region', 'remove', 'copy')).output, /Removed copy/);
});

test('a region that 0.1.0 stored still gives drives, and its new neighbour says to add it again', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const source = villageExtract(api, '2024-01-01');
  await addRegion(api.server, {
    name: 'west',
    source,
    cutTo: { south: 48.49, north: 48.51, west: 10.49, east: 10.55 },
  });
  const [{ folder, box, dataDate, hasSearch, hasRoads, counts }] = await currentRegions(api.server);
  writeFileSync(path.join(folder, 'region.json'), JSON.stringify({ box, dataDate, hasSearch, hasRoads, counts }));
  rmSync(path.join(folder, 'roads.osm.pbf'));

  const { output } = await admin(api, 'region', 'add', source, '--name=east', '--box=10.54,48.49,10.61,48.51');
  assert.match(output, /It borders west, which an earlier version imported/);
  assert.ok((await user.get('/route', { from: pointText(alongRoad(1)), to: pointText(alongRoad(3)) })).available);
});

test('two servers starting at once end with one starter region, which stays removed once it is removed', async (t) => {
  const api = await startApi(t);
  const other = await api.startServer();
  await Promise.all([seedStarterRegion(api.server), seedStarterRegion(other.server)]);
  assert.deepEqual(await regionNames(api), ['helsinki-centre']);
  await removeRegion(api.server, 'helsinki-centre');
  await seedStarterRegion(api.server);
  assert.deepEqual(await regionNames(api), []);
});
