import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { tileAt } from '../../domain/geo/tiles.js';
import { STARTER_DIR } from '../src/config/paths.js';
import { cutTiles } from '../src/regions/tiles/streets/cutTiles.js';
import { NodeIndex } from '../src/regions/tiles/streets/nodeIndex.js';
import { openArchive } from '../src/regions/tiles/archiveReader.js';
import { writeArchive } from '../src/regions/tiles/archiveWriter.js';
import { assemblePolygons, contains, joinLines } from '../src/regions/tiles/rings.js';
import { isPlausible, NO_SEA, seaOf, seaWithin } from '../src/regions/tiles/shore.js';
import { decodeTile } from '../src/regions/tiles/vectorTile.js';

const pbfFile = path.join(STARTER_DIR, 'helsinki-centre.osm.pbf');
const ESPLANADI = { lat: 60.1675, lng: 24.9475 };
const KAISANIEMI = { lat: 60.1755, lng: 24.9455 };

async function tempFile(t) {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'tiles-'));
  t.after(() => rm(folder, { recursive: true }));
  return path.join(folder, 'tiles.pmtiles');
}

async function featuresAt(file, point, zoom) {
  const { z, x, y } = tileAt(point, zoom);
  const tile = await openArchive(file).getZxy(z, x, y);
  return tile ? decodeTile(new Uint8Array(tile.data)).map(({ tags }) => tags) : [];
}

const isWet = (sea, point) => sea.geometry.filter((ring) => contains(ring, point)).length % 2 === 1;

test('an extract whose ways are cut at its edge gives named streets, parks and buildings', async (t) => {
  const outFile = await tempFile(t);
  const progress = [];
  await cutTiles({ pbfFile, outFile, onProgress: (share) => progress.push(share) });

  const close = await featuresAt(outFile, ESPLANADI, 15);
  assert.ok(close.some(({ layer, name }) => layer === 'roads' && name === 'Pohjoisesplanadi'));
  assert.ok(close.some(({ layer, kind }) => layer === 'landuse' && kind === 'park'));
  assert.ok(close.filter(({ layer }) => layer === 'buildings').length > 30);

  const wide = await featuresAt(outFile, ESPLANADI, 11);
  assert.ok(wide.some(({ kind }) => kind === 'major_road'));
  assert.ok(!wide.some(({ layer, kind }) => layer === 'buildings' || kind === 'minor_road'));

  assert.deepEqual(
    progress,
    progress.toSorted((a, b) => a - b),
  );
  assert.equal(progress.at(-1), 1);
});

test('a box leaves out what is far from it', async (t) => {
  const outFile = await tempFile(t);
  await cutTiles({ pbfFile, outFile, box: { south: 60.15, north: 60.159, west: 24.93, east: 24.96 }, onProgress() {} });
  assert.notDeepEqual(await featuresAt(outFile, ESPLANADI, 15), []);
  assert.deepEqual(await featuresAt(outFile, KAISANIEMI, 15), []);
});

test('the reference reader finds every tile of an archive with several directories and repeated tiles', async (t) => {
  const file = await tempFile(t);
  const textOf = (x, y) => (x < 20 ? 'sea' : `${x},${y}`);
  const box = { south: -1.5, north: 2, west: -3, east: 4 };
  await writeArchive(file, { minZoom: 7, maxZoom: 7, box, metadata: { name: 'Grid' } }, (add) => {
    for (let x = 0; x < 100; x++) for (let y = 0; y < 100; y++) add({ z: 7, x, y }, Buffer.from(textOf(x, y)));
  });

  const archive = openArchive(file);
  assert.deepEqual(await archive.getMetadata(), { name: 'Grid' });
  assert.equal((await archive.getHeader()).minLat, -1.5);
  await fc.assert(
    fc.asyncProperty(fc.nat(127), fc.nat(127), async (x, y) => {
      const tile = await archive.getZxy(7, x, y);
      assert.equal(tile && Buffer.from(tile.data).toString(), x < 100 && y < 100 ? textOf(x, y) : undefined);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a way finds its nodes in any order, and a missing one splits it', () => {
  const someIds = fc.array(fc.integer({ min: -20, max: 60 }), { maxLength: 80, size: 'max' });
  const property = fc.property(someIds, someIds, (known, refs) => {
    const nodes = new NodeIndex();
    for (const id of known.toSorted((a, b) => a - b)) nodes.add(id, id / 1e7, 1 / 1e7);
    const stretches = [[]];
    for (const ref of refs)
      if (known.includes(ref)) stretches.at(-1).push(ref, 1);
      else stretches.push([]);
    const expected = stretches.filter((stretch) => stretch.length > 0);
    assert.deepEqual(nodes.stretchesOf(refs), expected);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('a multipolygon is assembled from ways in any order and direction, with its hole', () => {
  const sides = [
    [
      [0, 0],
      [9, 0],
    ],
    [
      [9, 0],
      [9, 9],
    ],
    [
      [9, 9],
      [0, 9],
    ],
    [
      [0, 9],
      [0, 0],
    ],
  ];
  const island = [
    [2, 2],
    [4, 2],
    [4, 4],
    [2, 2],
  ];
  const flips = fc.array(fc.boolean(), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(fc.shuffledSubarray(sides, { minLength: 4 }), flips, (ways, flipped) => {
      const polygons = assemblePolygons(
        ways.map((way, i) => (flipped[i] ? way.toReversed() : way)),
        [island],
      );
      assert.deepEqual(
        polygons.map((rings) => rings.map((ring) => ring.length)),
        [[5, 4]],
      );
    }),
    { seed: 7 },
  );
});

test('a lake with most of its shore missing is left out rather than guessed', () => {
  assert.deepEqual(
    assemblePolygons(
      [
        [
          [0, 0],
          [9, 0],
          [9, 9],
        ],
      ],
      [],
    ),
    [],
  );
});

test('the sea is on the right of the coastline, around its islands', () => {
  const southward = joinLines(
    [
      [
        [2000, 2000],
        [2000, 4160],
      ],
      [
        [2000, -64],
        [2000, 2000],
      ],
    ],
    { oneWay: true },
  );
  const island = [
    [500, 500],
    [500, 900],
    [900, 900],
    [900, 500],
    [500, 500],
  ];
  const sea = seaOf([...southward, island]);
  assert.deepEqual(
    [
      [100, 100],
      [700, 700],
      [3000, 100],
    ].map((point) => isWet(sea, point)),
    [true, false, false],
  );
  assert.equal(isWet(seaWithin(sea, { x: 10, y: 11 }), [9, 9]), true);
  assert.equal(seaWithin(sea, { x: 11, y: 11 }), NO_SEA);
});

test('a cut coastline, or one that knows nothing of a neighbour’s land, floods nothing', () => {
  assert.equal(
    seaOf([
      [
        [2000, -64],
        [2000, 2000],
      ],
    ]),
    undefined,
  );

  const aroundIslet = seaOf([
    [
      [5, 5],
      [5, 9],
      [9, 9],
      [5, 5],
    ],
  ]);
  const halfLand = seaOf([
    [
      [2000, -64],
      [2000, 4160],
    ],
  ]);
  assert.equal(isPlausible(aroundIslet, [halfLand], 13), false);
  assert.equal(isPlausible(halfLand, [halfLand], 13), true);
});
