// Frames an .osm.pbf by hand, because the parser's own stream cannot say what is wrong with a file.
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { OperatorError } from '../../../http/errors.js';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
export const TYPE_ORDER = { node: 0, way: 1, relation: 2 };
// Tools that strip edit times leave values in 1970.
const OSM_BEGAN_MS = Date.parse('2004-08-09');
const SAMPLED_BLOCKS = 16;

const broken = (how) =>
  Object.assign(new OperatorError(`The extract is ${how}. Download it again.`), { code: 'damaged' });
const cutShort = () => broken('cut short');
export const notSorted = () =>
  new OperatorError('The extract is not sorted by type and id. Sort it with `osmium sort`.');
const damaged = (offset) => broken(`damaged at byte ${offset}`);

/** Reads the protobuf fields that `readers` has a function for, by number. */
const fieldReader = (readers) => (tag, result, pbf) => readers[tag]?.(result, pbf);
const readMessage = (bytes, readers, result = {}) => new PbfReader(bytes).readFields(fieldReader(readers), result);

function decodedAt(offset, decode) {
  try {
    return decode();
  } catch (error) {
    throw error instanceof OperatorError ? error : damaged(offset);
  }
}

function unpack(blob) {
  const { raw, zipped } = readMessage(blob, {
    1: (result, pbf) => (result.raw = Buffer.from(pbf.readBytes())),
    3: (result, pbf) => (result.zipped = pbf.readBytes()),
  });
  if (raw || zipped) return raw ?? inflateSync(zipped, { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 256 * 1024 });
  throw new OperatorError('The extract is not compressed with zlib. Rewrite it with `osmium cat`.');
}

function bytesAt(descriptor, offset, length) {
  const bytes = Buffer.allocUnsafe(length);
  if (readSync(descriptor, bytes, 0, length, offset) < length) throw cutShort();
  return bytes;
}

const readBlock = (descriptor, { offset, start, length }, decode) =>
  decodedAt(offset, () => decode(unpack(bytesAt(descriptor, start, length))));

function* framesOf(file) {
  const descriptor = openSync(file);
  const { size } = fstatSync(descriptor);
  try {
    for (let end = 0; end < size;) {
      const offset = end;
      const headerLength = bytesAt(descriptor, offset, 4).readUInt32BE();
      if (headerLength > MAX_HEADER_BYTES) throw damaged(offset);
      const { type, length } = decodedAt(offset, () =>
        readMessage(bytesAt(descriptor, offset + 4, headerLength), {
          1: (result, pbf) => (result.type = pbf.readString()),
          3: (result, pbf) => (result.length = pbf.readVarint()),
        }),
      );
      if (!(length <= MAX_BLOCK_BYTES)) throw damaged(offset);
      const block = { offset, start: offset + 4 + headerLength, length };
      end = block.start + length;
      if (end > size) throw cutShort();
      yield { type, block, share: end / size, read: (decode) => readBlock(descriptor, block, decode) };
    }
  } finally {
    closeSync(descriptor);
  }
}

/** Where an extract's blocks of elements are, for `readBlocks`. */
export const listBlocks = (file) =>
  [...framesOf(file)].filter(({ type }) => type === 'OSMData').map(({ block }) => block);

/** What `decode` makes of each block's bytes. */
export function readBlocks(file, blocks, decode) {
  const descriptor = openSync(file);
  try {
    return blocks.map((block) => readBlock(descriptor, block, decode));
  } finally {
    closeSync(descriptor);
  }
}

export const newestEditIn = (bytes) =>
  parse(bytes, { withInfo: true }).reduce((newest, { info }) => Math.max(newest, info?.timestamp ?? 0), 0);

/** The day of a timestamp, unless it is one that no map data could have. */
export const dayOf = (ms) => (ms > OSM_BEGAN_MS && ms < 1e14 ? new Date(ms).toISOString().slice(0, 10) : undefined);

/** A few blocks from all over the file, which tell at once what reading all of it would. */
export function sampleBlocks(file, count) {
  const blocks = listBlocks(file);
  return blocks.filter((_, i) => i % Math.ceil(blocks.length / count) === 0);
}

const side = (name) => (box, pbf) => (box[name] = pbf.readSVarint() / 1e9);
const readBox = fieldReader({ 1: side('west'), 2: side('east'), 3: side('north'), 4: side('south') });

const readHeader = (bytes) =>
  readMessage(
    bytes,
    {
      1: (header, pbf) => (header.box = pbf.readMessage(readBox, {})),
      4: (header, pbf) => header.features.push(pbf.readString()),
      32: (header, pbf) => (header.timestampMs = pbf.readVarint() * 1000),
    },
    { features: [] },
  );

/** The header's `box` and `timestampMs`, where it has them. Walks every frame, so a truncated file fails at once. */
export function inspectExtract(file) {
  let header;
  for (const frame of framesOf(file)) header ??= frame.read(readHeader);
  const unknown = header.features.find((feature) => !KNOWN_FEATURES.includes(feature));
  if (unknown) throw new OperatorError(`The extract uses ${unknown}. Use a plain extract of current data.`);
  return header;
}

/** The header, and for an extract whose header has no date, whether its elements have. */
export function describeExtract({ pbfFile }) {
  const header = inspectExtract(pbfFile);
  if (dayOf(header.timestampMs)) return header;
  return {
    ...header,
    hasEditTimes: readBlocks(pbfFile, sampleBlocks(pbfFile, SAMPLED_BLOCKS), newestEditIn).some(dayOf),
  };
}

/** Nodes, then ways, then relations, each in order of id. */
export function* elementsOf(file, { onProgress = () => {} } = {}) {
  let previous;
  for (const frame of framesOf(file)) {
    if (frame.type !== 'OSMData') continue;
    for (const element of frame.read((bytes) => parse(bytes, {}))) {
      if (previous && (TYPE_ORDER[element.type] - TYPE_ORDER[previous.type] || element.id - previous.id) < 0)
        throw notSorted();
      previous = element;
      yield element;
    }
    onProgress(frame.share);
  }
}
