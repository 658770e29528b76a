import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tilesToKeep } from '../geo/offlineTiles.js';
import { ancestorAt, tileAt, tileKey } from '../geo/tiles.js';

const SEEDED = { seed: 7, numRuns: 200 };
const EVERYWHERE = [{ south: -90, north: 90, west: -180, east: 180 }];
const point = fc.record({
  lat: fc.integer({ min: -8e6, max: 8e6 }).map((n) => n / 1e5),
  lng: fc.integer({ min: -18e6, max: 18e6 }).map((n) => n / 1e5),
});

test('a point is in the tile that other map software gives for it', () => {
  assert.deepEqual(tileAt({ lat: 35.6590699, lng: 139.7006793 }, 18), { z: 18, x: 232798, y: 103246 });
  assert.deepEqual(tileAt({ lat: -90, lng: 180 }, 2), { z: 2, x: 3, y: 3 });
});

test('a stop’s own tile is kept at every zoom that the world map lacks', () => {
  fc.assert(
    fc.property(point, (stop) => {
      const kept = new Set(tilesToKeep([stop], EVERYWHERE).map(tileKey));
      for (let z = 8; z <= 15; z++) assert.ok(kept.has(tileKey(ancestorAt(tileAt(stop, 15), z))));
      assert.ok(kept.size < 500);
    }),
    SEEDED,
  );
});

test('close tiles are kept only where there are streets, and none for a stop with no location', () => {
  const zooms = tilesToKeep([{ lat: 41.9, lng: 12.5 }], []).map(({ z }) => z);
  assert.equal(Math.max(...zooms), 11);
  assert.deepEqual(tilesToKeep([{ lat: null, lng: null }], EVERYWHERE), []);
});
