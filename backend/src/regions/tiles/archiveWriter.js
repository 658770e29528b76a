// Writes PMTiles version 3: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { hash } from 'node:crypto';
import { appendFileSync, closeSync, openSync, writeSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
// Readers fetch this much first, and expect the header and root directory in it.
const ROOT_BYTES = 16384;
const LEAF_ENTRIES = 4096;
// Only small tiles repeat: open sea and empty land.
const REPEATABLE_BYTES = 256;

function directoryBytes(entries) {
  const pbf = new PbfWriter();
  pbf.writeVarint(entries.length);
  entries.forEach(({ tileId }, i) => pbf.writeVarint(tileId - (entries[i - 1]?.tileId ?? 0)));
  for (const { runLength } of entries) pbf.writeVarint(runLength);
  for (const { length } of entries) pbf.writeVarint(length);
  for (const { offset } of entries) pbf.writeVarint(offset + 1);
  return gzipSync(pbf.finish());
}

function joinRuns(tiles) {
  const entries = [];
  for (const tile of tiles.sort((a, b) => a.tileId - b.tileId)) {
    const last = entries.at(-1);
    if (last?.offset === tile.offset && last.tileId + last.runLength === tile.tileId) last.runLength++;
    else entries.push({ ...tile, runLength: 1 });
  }
  return entries;
}

function directories(entries) {
  const pointers = [];
  const leaves = [];
  for (let i = 0, offset = 0; i < entries.length; i += LEAF_ENTRIES) {
    const leaf = directoryBytes(entries.slice(i, i + LEAF_ENTRIES));
    pointers.push({ tileId: entries[i].tileId, runLength: 0, offset, length: leaf.length });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: directoryBytes(pointers), leaves: Buffer.concat(leaves) };
}

function headerBytes({ sections, counts, minZoom, maxZoom, box: { west, south, east, north } }) {
  const header = Buffer.alloc(HEADER_BYTES);
  const writeDegrees = (values, at) =>
    values.forEach((value, i) => header.writeInt32LE(Math.round(value * 1e7), at + i * 4));
  header.write('PMTiles\x03');
  [...sections.flat(), ...counts].forEach((value, i) => header.writeBigUInt64LE(BigInt(value), 8 + i * 8));
  header.set([0, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom], 96);
  writeDegrees([west, south, east, north], 102);
  header[118] = minZoom;
  writeDegrees([(west + east) / 2, (south + north) / 2], 119);
  return header;
}

/** `fill(add)` calls `add(tile, bytes)` in any order. Tiles go straight to disk, so memory holds only their index. */
export async function writeArchive(file, { minZoom, maxZoom, box, metadata }, fill) {
  const descriptor = openSync(file, 'w');
  const tiles = [];
  const repeated = new Map();
  let dataLength = 0;

  function store(bytes) {
    const packed = gzipSync(bytes);
    appendFileSync(descriptor, packed);
    dataLength += packed.length;
    return { offset: dataLength - packed.length, length: packed.length };
  }

  function storeOnce(bytes) {
    const key = hash('sha1', bytes);
    if (!repeated.has(key)) repeated.set(key, store(bytes));
    return repeated.get(key);
  }

  try {
    appendFileSync(descriptor, Buffer.alloc(ROOT_BYTES));
    await fill(({ z, x, y }, bytes) => {
      tiles.push({ tileId: zxyToTileId(z, x, y), ...(bytes.length < REPEATABLE_BYTES ? storeOnce : store)(bytes) });
    });

    const entries = joinRuns(tiles);
    const { root, leaves } = directories(entries);
    const about = gzipSync(JSON.stringify(metadata));
    appendFileSync(descriptor, Buffer.concat([about, leaves]));
    const sections = [
      [HEADER_BYTES, root.length],
      [ROOT_BYTES + dataLength, about.length],
      [ROOT_BYTES + dataLength + about.length, leaves.length],
      [ROOT_BYTES, dataLength],
    ];
    const counts = [tiles.length, entries.length, new Set(entries.map(({ offset }) => offset)).size];
    const start = Buffer.concat([headerBytes({ sections, counts, minZoom, maxZoom, box }), root]);
    writeSync(descriptor, start, 0, start.length, 0);
  } finally {
    closeSync(descriptor);
  }
}
