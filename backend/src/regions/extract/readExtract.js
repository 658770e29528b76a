// Frames an .osm.pbf by hand, because the parser's own stream cannot say what is wrong with a file.
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { OperatorError } from '../../http/errors.js';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

const cutShort = () => new OperatorError('The extract is cut short. Download it again.');
const damaged = (offset) => new OperatorError(`The extract is damaged at byte ${offset}. Download it again.`);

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
  if (raw || zipped) return raw ?? inflateSync(zipped, { maxOutputLength: MAX_BLOCK_BYTES });
  throw new OperatorError('The extract is not compressed with zlib. Rewrite it with `osmium cat`.');
}

function* framesOf(file) {
  const descriptor = openSync(file);
  const { size } = fstatSync(descriptor);
  function bytesAt(offset, length) {
    if (offset + length > size) throw cutShort();
    const bytes = Buffer.allocUnsafe(length);
    readSync(descriptor, bytes, 0, length, offset);
    return bytes;
  }
  try {
    for (let end = 0; end < size;) {
      const offset = end;
      const headerLength = bytesAt(offset, 4).readUInt32BE();
      if (headerLength > MAX_HEADER_BYTES) throw damaged(offset);
      const { type, length } = decodedAt(offset, () =>
        readMessage(bytesAt(offset + 4, headerLength), {
          1: (result, pbf) => (result.type = pbf.readString()),
          3: (result, pbf) => (result.length = pbf.readVarint()),
        }),
      );
      if (!(length <= MAX_BLOCK_BYTES)) throw damaged(offset);
      const start = offset + 4 + headerLength;
      end = start + length;
      if (end > size) throw cutShort();
      yield {
        type,
        share: end / size,
        read: (decode) => decodedAt(offset, () => decode(unpack(bytesAt(start, length)))),
      };
    }
  } finally {
    closeSync(descriptor);
  }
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

/** Nodes, then ways, then relations, each in order of id. */
export function* elementsOf(file, { withInfo = false, onProgress = () => {} } = {}) {
  let previous;
  for (const frame of framesOf(file)) {
    if (frame.type !== 'OSMData') continue;
    for (const element of frame.read((bytes) => parse(bytes, { withInfo }))) {
      if (previous && (TYPE_ORDER[element.type] - TYPE_ORDER[previous.type] || element.id - previous.id) < 0)
        throw new OperatorError('The extract is not sorted by type and id. Sort it with `osmium sort`.');
      previous = element;
      yield element;
    }
    onProgress(frame.share);
  }
}
