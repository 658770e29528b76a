import { gathered } from '../map/longitudes';
import { PIN_ROOM, spread } from '../map/spread';
import { saveTripMaps } from '../src/offline/saveTripMaps';
import { createTileCache } from '../src/map/tileCache';
import { tileAt } from '../../domain/geo/tiles.js';

const HELSINKI = { lat: 60.168, lng: 24.947 };
const ROME = { lat: 41.9, lng: 12.5 };
const BOX = { south: 60, north: 61, west: 24, east: 25 };
const TILE_BYTES = 5000;

/** A phone's disk and a server. Each `start()` is a fresh start of the app. */
function world({ maxTiles = 1000 } = {}) {
  const files = new Map();
  const server = { isUp: true, version: 'v1', others: [] };
  const reply = async (value) => (server.isUp ? value : Promise.reject(new Error('No signal')));
  const store = {
    list: async () => [...files.keys()],
    read: async (name) => files.get(name),
    write: async (name, bytes) => files.set(name, bytes),
    remove: async (name) => files.delete(name),
  };
  const start = () =>
    createTileCache({
      store,
      maxBytes: maxTiles * TILE_BYTES,
      fetchCoverage: () =>
        reply({
          version: server.version + server.others.length,
          worldStamp: 7,
          boxes: [BOX, ...server.others],
          stamps: [Number(server.version[1]), ...server.others.map(() => 99)],
        }),
      fetchTile: () => reply(new Uint8Array(TILE_BYTES).fill(Number(server.version[1]))),
    });
  const tileNames = () => [...files.keys()].filter((name) => name.startsWith('tile.'));
  return { files, server, start, tileNames };
}

async function keep(cache, ...points) {
  let last;
  const report = (_id, { state }) => (last = state);
  const { signal } = new AbortController();
  await saveTripMaps({ trips: [{ id: 'trip', points }], cache, saveWorldMap: async () => {}, report, signal });
  return last;
}

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('a trip’s streets are there after a restart with no signal, and other stops’ are not claimed', async () => {
  const { server, start } = world();
  expect(await keep(start(), HELSINKI)).toBe('allStreets');

  server.isUp = false;
  const cache = start();
  expect(await keep(cache, HELSINKI)).toBe('allStreets');
  expect((await cache.best(tileAt(HELSINKI, 15))).tile.z).toBe(15);
  expect((await cache.best(tileAt({ lat: 60.2, lng: 24.947 }, 15))).tile.z).toBeLessThan(15);
  expect(await cache.best(tileAt(ROME, 15))).toBeUndefined();
  expect(await keep(cache, HELSINKI, ROME)).toBe('waiting');
});

test('a region added elsewhere leaves a trip’s saved tiles alone, and one added under it replaces them', async () => {
  const { server, start, tileNames } = world();
  const cache = start();
  await keep(cache, HELSINKI);
  const saved = tileNames();
  expect(await cache.hasChanged()).toBe(false);

  server.others.push({ south: 41, north: 42, west: 12, east: 13 });
  expect(await cache.hasChanged()).toBe(true);
  await keep(cache, HELSINKI);
  expect(tileNames()).toEqual(saved);

  server.others.push(BOX);
  await keep(start(), HELSINKI);
  expect(tileNames().filter((name) => saved.includes(name))).toEqual([]);
}, 20_000);

test('browsing stays under the cap, and never pushes out a trip’s tiles', async () => {
  const { server, start, tileNames } = world({ maxTiles: 40 });
  const cache = start();
  expect(await keep(cache, ROME)).toBe('noStreets');
  for (let x = 0; x < 100; x++) await cache.best({ z: 15, x, y: 0 });
  await settle();
  expect(tileNames()).toHaveLength(40);

  server.isUp = false;
  expect(await keep(start(), ROME)).toBe('noStreets');
});

test('a trip that does not fit says so', async () => {
  const { start, tileNames } = world({ maxTiles: 3 });
  expect(await keep(start(), HELSINKI)).toBe('full');
  expect(tileNames()).toHaveLength(3);
});

test('a tile is replaced when the server’s map changes, or when its file was cut short', async () => {
  const { files, server, start, tileNames } = world();
  const tile = tileAt(HELSINKI, 15);
  await start().best(tile);
  await settle();

  server.version = 'v2';
  expect((await start().best(tile)).bytes[0]).toBe(2);
  await settle();
  expect(tileNames()).toHaveLength(1);

  files.set(tileNames()[0], new Uint8Array(10));
  expect((await start().best(tile)).bytes).toHaveLength(TILE_BYTES);
});

test('thirty pins on nearly one spot each get a thumb’s room', () => {
  const points = Array.from({ length: 30 }, (_, i) => ({ x: i % 7, y: (i * 5) % 11 }));
  const placed = spread(points).map(({ x, y }, i) => ({ x: points[i].x + x, y: points[i].y + y }));
  const gaps = placed.flatMap((a, i) =>
    placed.slice(0, i).map((b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
  );
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(PIN_ROOM);
  expect(placed[0]).toEqual(points[0]);
});

test('stops on both sides of the date line are fitted together', () => {
  expect(
    gathered([
      [-17, 179],
      [-14, -172],
    ]),
  ).toEqual([
    [-17, 179],
    [-14, 188],
  ]);
  expect(
    gathered([
      [41, -74],
      [42, 12],
    ]),
  ).toEqual([
    [41, -74],
    [42, 12],
  ]);
});
