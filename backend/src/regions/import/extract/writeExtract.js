import { closeSync, openSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { ELEMENT_TYPES } from './blockCursor.js';

const ELEMENTS_PER_BLOCK = 8000;
const QUICK_COMPRESSION = 2;

const deltas = (values) => values.map((value, i) => value - (i === 0 ? 0 : values[i - 1]));
const inUnits = (degrees) => Math.round(degrees * 1e7);
const nest = (pbf, tag, write) => pbf.writeMessage(tag, () => write());

function encode(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function writeNodes(pbf, nodes, idOf) {
  pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
  pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => inUnits(lat))));
  pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => inUnits(lon))));
  const tagIds = [];
  for (const { tags } of nodes) {
    for (const key in tags) tagIds.push(idOf(key), idOf(tags[key]));
    tagIds.push(0);
  }
  pbf.writePackedVarint(10, tagIds);
}

function writeWayOrRelation(pbf, { id, tags = {}, refs, members }, idOf) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(idOf));
  pbf.writePackedVarint(3, Object.values(tags).map(idOf));
  if (refs) return pbf.writePackedSVarint(8, deltas(refs));
  const [roles, types] = [
    members.map(({ role }) => idOf(role)),
    members.map(({ type }) => ELEMENT_TYPES.indexOf(type)),
  ];
  pbf.writePackedVarint(8, roles);
  pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
  return pbf.writePackedVarint(10, types);
}

function encodeBlock(elements) {
  // String 0 is reserved: it ends a node's tags.
  const strings = new Map();
  const idOf = (text) => strings.get(text) ?? strings.set(text, strings.size + 1).size;
  const group = encode((pbf) => {
    if (elements[0].type === 'node') nest(pbf, 2, () => writeNodes(pbf, elements, idOf));
    else for (const one of elements) nest(pbf, one.refs ? 3 : 4, () => writeWayOrRelation(pbf, one, idOf));
  });
  return encode((pbf) => {
    nest(pbf, 1, () => ['', ...strings.keys()].forEach((text) => pbf.writeStringField(1, text)));
    pbf.writeBytesField(2, group);
  });
}

const encodeHeader = ({ box, timestampMs }) =>
  encode((pbf) => {
    const sides = ['west', 'east', 'north', 'south'];
    if (box) nest(pbf, 1, () => sides.forEach((side, i) => pbf.writeSVarintField(i + 1, inUnits(box[side]) * 100)));
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) pbf.writeStringField(4, feature);
    if (timestampMs) pbf.writeVarintField(32, Math.floor(timestampMs / 1000));
  });

function frame(type, bytes) {
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, bytes.length);
    pbf.writeBytesField(3, deflateSync(bytes, { level: QUICK_COMPRESSION }));
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** An .osm.pbf is its header's frame followed by frames of data. */
export const headerFrame = (header) => frame('OSMHeader', encodeHeader(header));

/** The frames for sorted elements of one type. */
export function dataFrames(elements) {
  const frames = [];
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK)
    frames.push(frame('OSMData', encodeBlock(elements.slice(start, start + ELEMENTS_PER_BLOCK))));
  return Buffer.concat(frames);
}

/** Writes sorted elements as an .osm.pbf. */
export function writeExtract(file, header, elements) {
  const descriptor = openSync(file, 'w');
  let block = [];
  function flush() {
    writeFileSync(descriptor, dataFrames(block));
    block = [];
  }
  try {
    writeFileSync(descriptor, headerFrame(header));
    for (const element of elements) {
      if (block.length === ELEMENTS_PER_BLOCK || element.type !== block[0]?.type) flush();
      block.push(element);
    }
    flush();
  } finally {
    closeSync(descriptor);
  }
}
