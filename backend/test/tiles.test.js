import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { tileAt } from '../../domain/geo/tiles.js';
import { STARTER_DIR } from '../src/config/paths.js';
import { addRegion } from '../src/regions/import/addRegion.js';
import { removeRegion } from '../src/regions/storage.js';
import { writeArchive } from '../src/regions/tiles/archiveWriter.js';
import { contains } from '../src/regions/tiles/rings.js';
import { isSea } from '../src/regions/tiles/shore.js';
import { decodeTile, EARTH, encodeTile, EXTENT, LINE } from '../src/regions/tiles/vectorTile.js';
import { WORLD_FILE } from '../src/regions/catalog.js';
import { startApi } from './support/api.js';

const HELSINKI = path.join(STARTER_DIR, 'helsinki-centre.osm.pbf');
const ESPLANADI = { lat: 60.1675, lng: 24.9475 };
const ROME = { lat: 41.89193, lng: 12.51133 };

async function featuresAt(api, point, zoom) {
  const { z, x, y } = tileAt(point, zoom);
  const reply = await fetch(`${api.url}/api/tiles/${z}/${x}/${y}`);
  assert.equal(reply.status, 200);
  return decodeTile(new Uint8Array(await reply.arrayBuffer()));
}

const namesAt = async (...where) => (await featuresAt(...where)).map(({ tags }) => tags.name);

async function isAtSea(api, point) {
  const { x, y } = tileAt(point, 15 + Math.log2(EXTENT));
  const rings = (await featuresAt(api, point, 15)).filter(isSea).flatMap(({ geometry }) => geometry);
  return rings.filter((ring) => contains(ring, [x % EXTENT, y % EXTENT])).length % 2 === 1;
}

/** A ready-made archive with one road, across the tile that holds `point` at `zoom`. */
async function addArchive(api, point, zoom) {
  const source = path.join(api.env.DATA_DIR, 'ready.pmtiles');
  const box = { south: point.lat - 1, north: point.lat + 1, west: point.lng - 1, east: point.lng + 1 };
  const rows = Array.from({ length: 64 }, (_, i) => [
    [0, i * 64],
    [EXTENT, i * 64],
  ]);
  const road = { type: LINE, geometry: rows, tags: { layer: 'roads', kind: 'major_road', name: 'Archive Road' } };
  await writeArchive(source, { minZoom: zoom, maxZoom: zoom, box, metadata: {} }, (add) =>
    add(tileAt(point, zoom), encodeTile([EARTH, road])),
  );
  await addRegion(api.server, { name: 'ready', source });
}

test('with no region and no sign-in there is a coast and town names at street zoom', async (t) => {
  const api = await startApi(t);
  assert.ok((await namesAt(api, ROME, 15)).includes('Rome'));
  assert.ok((await namesAt(api, ROME, 3)).includes('Rome'));
  assert.equal(await isAtSea(api, { lat: 41.37, lng: 2.21 }), true);
  assert.equal(await isAtSea(api, { lat: 41.381, lng: 2.176 }), false);
  assert.equal(await isAtSea(api, { lat: 30, lng: -40 }), true);
  assert.equal(await isAtSea(api, { lat: 25, lng: 10 }), false);
});

test('a running server shows a region’s streets once it is added, and not once it is removed', async (t) => {
  const api = await startApi(t);
  const before = await api.anonymous.get('/tiles');
  assert.ok(!(await namesAt(api, ESPLANADI, 15)).includes('Pohjoisesplanadi'));

  await addRegion(api.server, { name: 'helsinki', source: HELSINKI });
  const after = await api.anonymous.get('/tiles');
  assert.notEqual(after.version, before.version);
  assert.equal(after.boxes.length, 1);
  assert.ok((await namesAt(api, ESPLANADI, 15)).includes('Pohjoisesplanadi'));
  assert.equal(await isAtSea(api, ESPLANADI), false);

  await removeRegion(api.server, 'helsinki');
  assert.ok(!(await namesAt(api, ESPLANADI, 15)).includes('Pohjoisesplanadi'));
});

test('two regions that share a tile both show in it', async (t) => {
  const api = await startApi(t);
  const halves = { south: [60.164, 60.168], north: [60.176, 60.18] };
  for (const [name, [south, north]] of Object.entries(halves))
    await addRegion(api.server, { name, source: HELSINKI, cutTo: { south, north, west: 24.93, east: 24.96 } });
  const names = await namesAt(api, ESPLANADI, 11);
  assert.ok(names.includes('Eteläesplanadi') && names.includes('Siltasaarenkatu'));
});

test('a ready-made archive is served as it is, is enlarged past its last zoom, and gives way to closer detail', async (t) => {
  const api = await startApi(t);
  await addArchive(api, ESPLANADI, 12);
  assert.deepEqual(await namesAt(api, ESPLANADI, 12), [undefined, 'Archive Road']);
  assert.ok((await namesAt(api, ESPLANADI, 15)).includes('Archive Road'));

  await addRegion(api.server, { name: 'helsinki', source: HELSINKI });
  assert.ok((await namesAt(api, ESPLANADI, 12)).includes('Archive Road'));
  assert.ok((await namesAt(api, ESPLANADI, 15)).includes('Pohjoisesplanadi'));
});

test('the world map is served by range', async (t) => {
  const api = await startApi(t);
  const get = (range) => fetch(`${api.url}/api/tiles/world`, { headers: { Range: `bytes=${range}` } });
  assert.deepEqual(Buffer.from(await (await get('5-104')).arrayBuffer()), readFileSync(WORLD_FILE).subarray(5, 105));
  assert.equal((await get('999999999-')).status, 416);
});

test('a tile that cannot exist is refused with a message', async (t) => {
  const api = await startApi(t);
  for (const address of ['16/0/0', '3/8/0', '3/0/-1', '1.5/0/0', 'a/b/c', '99999/0/0']) {
    const reply = await api.anonymous.raw.get(`/tiles/${address}`);
    assert.equal(reply.status, 400, address);
    assert.match(reply.body.message, /zoom from 0 to 15/);
  }
});
