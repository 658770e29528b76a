// Finds the extracts that hold a point. It is a step of its own, since a catalogue takes a while to read.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../../../http/errors.js';
import { boxOfMost, emptyBox, overlapOf, stretchBox } from '../../boxes.js';
import { walkBlock } from '../extract/blockCursor.js';
import { inspectExtract, readBlocks, sampleBlocks } from '../extract/readExtract.js';
import { outlineArea, outlineHolds, outlineOfBox, partHolds } from '../../outline.js';

// An extract up to this many times the area's size is quick to fetch, so the smallest of those saves little.
const CITY_SIZED = 2;
const SAMPLES_PER_SIDE = 40;
const SAMPLED_BLOCKS = 100;
const ENOUGH_NAMED_NODES = 200;

const ring = z.array(z.array(z.number()));
const catalogueEntry = z.object({
  properties: z.object({ urls: z.object({ pbf: z.string() }) }),
  geometry: z.union([
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ring).min(1)) }),
    z.object({ type: z.literal('Polygon'), coordinates: z.array(ring).min(1) }),
  ]),
});

function readFeatures(file) {
  try {
    return z.object({ features: z.array(z.unknown()) }).parse(JSON.parse(readFileSync(file))).features;
  } catch {
    throw new OperatorError('MAP_SOURCE is not a catalogue of extracts: GeoJSON features that each have `urls.pbf`.');
  }
}

/** `base` is the catalogue's own address, which its entries' addresses may be relative to. */
function catalogueExtracts(file, base) {
  // A catalogue from the web may not name this machine's files.
  const protocols = ['http:', 'https:', new URL(base).protocol];
  return readFeatures(file)
    .map((feature) => catalogueEntry.safeParse(feature).data)
    .filter((entry) => entry && URL.canParse(entry.properties.urls.pbf, base))
    .map(({ properties, geometry: { type, coordinates } }) => ({
      url: new URL(properties.urls.pbf, base).href,
      outline: type === 'Polygon' ? [coordinates] : coordinates,
    }))
    .filter(({ url }) => protocols.includes(new URL(url).protocol));
}

/**
 * For a file whose header has no box. It goes by names and house numbers where there are enough, since a railway or a
 * border that is kept whole brings thousands of bare nodes from far outside.
 */
function boxOfNodes(file) {
  const [all, named] = [[], []];
  const extent = emptyBox();
  function node(cursor) {
    const point = { lat: cursor.lat, lng: cursor.lon };
    all.push(point);
    if (cursor.tag('name') ?? cursor.tag('addr:housenumber')) named.push(point);
    stretchBox(extent, point.lat, point.lng);
  }
  readBlocks(file, sampleBlocks(file, SAMPLED_BLOCKS), (bytes) => walkBlock(bytes, { node }));
  if (all.length === 0) throw new OperatorError('The extract is empty.');
  return overlapOf(boxOfMost(named.length >= ENOUGH_NAMED_NODES ? named : all), extent);
}

function folderExtracts(folder, skipped) {
  const names = readdirSync(folder).filter((name) => name.endsWith('.pbf'));
  return names.sort().flatMap((name) => {
    const file = path.join(folder, name);
    try {
      const box = inspectExtract(file).box ?? boxOfNodes(file);
      return [{ file, box, outline: outlineOfBox(box) }];
    } catch (error) {
      skipped.push(`${name}: ${error.message}`);
      return [];
    }
  });
}

function samplesOf({ south, north, west, east }) {
  const shares = Array.from({ length: SAMPLES_PER_SIDE }, (_, i) => (i + 0.5) / SAMPLES_PER_SIDE);
  return shares.flatMap((y) =>
    shares.map((x) => ({ lat: south + y * (north - south), lng: west + x * (east - west) })),
  );
}

/**
 * The `extracts` of a `folder` or a `catalogueFile` that hold `point`, the best first, and the files `skipped`.
 * The best is the smallest, except that of several city-sized ones it is the one that holds most of `box`.
 */
export function chooseExtracts({ folder, catalogueFile, base, point, box }) {
  const skipped = [];
  const samples = samplesOf(box);
  const smallestFirst = (folder ? folderExtracts(folder, skipped) : catalogueExtracts(catalogueFile, base))
    .filter(({ outline }) => outlineHolds(outline, point))
    .map(({ outline, ...extract }) => ({
      ...extract,
      outline: outline.filter((part) => partHolds(part, point)),
      area: outlineArea(outline),
      held: samples.filter((sample) => outlineHolds(outline, sample)).length,
    }))
    .sort((a, b) => a.area - b.area);
  const isSmall = ({ area }) => area <= outlineArea(outlineOfBox(box)) * CITY_SIZED;
  const small = smallestFirst.filter(isSmall).sort((a, b) => b.held - a.held);
  return { extracts: [...small, ...smallestFirst.slice(small.length)], skipped };
}
