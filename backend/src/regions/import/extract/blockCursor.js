// Walks one block of an .osm.pbf without making an object for each element. A country has tens of millions, of which
// a scan keeps few, and making them all takes several times as long as the rest of the scan.
// The field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
import { PbfReader } from 'pbf';

export const ELEMENT_TYPES = ['node', 'way', 'relation'];
const DENSE_NODES = 2;
const TYPE_OF_FIELD = { 1: 'node', [DENSE_NODES]: 'node', 3: 'way', 4: 'relation' };

function readDeltas(pbf) {
  const values = pbf.readPackedSVarint();
  for (let i = 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
}

// A block has thousands of nodes, and new lists for each block's would keep the garbage collector busy.
const nodeColumns = { ids: [], lats: [], lons: [] };

/** Reads deltas into a column that is used again for the next block, and gives how many there were. */
function readColumn(pbf, name) {
  const end = pbf.readVarint() + pbf.pos;
  if (nodeColumns[name].length < end - pbf.pos) nodeColumns[name] = new Float64Array(2 * (end - pbf.pos));
  const column = nodeColumns[name];
  let count = 0;
  for (let value = 0; pbf.pos < end; count++) column[count] = value += pbf.readSVarint();
  return count;
}

/** Calls `read(field)` for each field of the message that comes next. A field that it leaves unread is skipped. */
const eachField = (pbf, read) => pbf.readMessage(read);

/** The element that a walk has reached. It changes with each step, so `copy()` what is to be kept. */
class Cursor {
  type = 'node';
  id = 0;
  lat = 0;
  lon = 0;
  refs = [];
  roles = [];
  memberTypes = [];
  keys = [];
  values = [];

  constructor(bytes, stringStarts) {
    this.reader = new PbfReader(bytes);
    this.stringStarts = stringStarts;
    this.strings = new Array(stringStarts.length);
  }

  string(index) {
    if (this.strings[index] === undefined) {
      this.reader.pos = this.stringStarts[index];
      this.strings[index] = this.reader.readString();
    }
    return this.strings[index];
  }

  hasTags() {
    return this.keys.length > 0;
  }

  tag(key) {
    for (let i = 0; i < this.keys.length; i++)
      if (this.string(this.keys[i]) === key) return this.string(this.values[i]);
    return undefined;
  }

  /** The element as `elementsOf` gives it. */
  copy() {
    const { type, id, lat, lon, refs } = this;
    let tags;
    this.keys.forEach((key, i) => ((tags ??= {})[this.string(key)] = this.string(this.values[i])));
    if (type === 'node') return { type, id, lat, lon, tags };
    if (type === 'way') return { type, id, refs, tags };
    const member = (ref, i) => ({ type: ELEMENT_TYPES[this.memberTypes[i]], ref, role: this.string(this.roles[i]) });
    return { type, id, members: refs.map(member), tags };
  }
}

function readLayout(pbf) {
  const layout = { stringStarts: [], groupStarts: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  pbf.readFields((field) => {
    if (field === 1) eachField(pbf, () => layout.stringStarts.push(pbf.pos));
    else if (field === 2) layout.groupStarts.push(pbf.pos);
    else if (field === 17) layout.granularity = pbf.readVarint();
    else if (field === 19) layout.latOffset = pbf.readVarint(true);
    else if (field === 20) layout.lonOffset = pbf.readVarint(true);
  });
  return layout;
}

/** Calls `visitors.node`, `.way` and `.relation` with a cursor at each element. Gives the types that the block holds. */
export function walkBlock(bytes, visitors) {
  const pbf = new PbfReader(bytes);
  const { stringStarts, groupStarts, granularity, latOffset, lonOffset } = readLayout(pbf);
  const cursor = new Cursor(bytes, stringStarts);
  const degrees = (offset, value) => (offset + granularity * value) / 1e9;
  const noTags = [];

  function walkDenseNodes(visit) {
    let [count, tags] = [0, noTags];
    eachField(pbf, (field) => {
      if (field === 1) count = readColumn(pbf, 'ids');
      else if (field === 8) readColumn(pbf, 'lats');
      else if (field === 9) readColumn(pbf, 'lons');
      else if (field === 10) tags = pbf.readPackedVarint();
    });
    const { ids, lats, lons } = nodeColumns;
    for (let i = 0, at = 0; i < count; i++, at++) {
      cursor.id = ids[i];
      cursor.lat = degrees(latOffset, lats[i]);
      cursor.lon = degrees(lonOffset, lons[i]);
      // Each node's keys and values alternate, up to a zero.
      cursor.keys = tags[at] ? [] : noTags;
      cursor.values = tags[at] ? [] : noTags;
      for (; tags[at]; at += 2) {
        cursor.keys.push(tags[at]);
        cursor.values.push(tags[at + 1]);
      }
      visit(cursor);
    }
  }

  const ownFields = {
    node(field) {
      if (field === 1) cursor.id = pbf.readSVarint();
      else if (field === 8) cursor.lat = degrees(latOffset, pbf.readSVarint());
      else if (field === 9) cursor.lon = degrees(lonOffset, pbf.readSVarint());
    },
    way(field) {
      if (field === 1) cursor.id = pbf.readVarint(true);
      else if (field === 8) cursor.refs = readDeltas(pbf);
    },
    relation(field) {
      if (field === 1) cursor.id = pbf.readVarint(true);
      else if (field === 8) cursor.roles = pbf.readPackedVarint();
      else if (field === 9) cursor.refs = readDeltas(pbf);
      else if (field === 10) cursor.memberTypes = pbf.readPackedVarint();
    },
  };

  function readElementField(field) {
    if (field === 2) cursor.keys = pbf.readPackedVarint();
    else if (field === 3) cursor.values = pbf.readPackedVarint();
    else ownFields[cursor.type](field);
  }

  const types = new Set();
  for (const start of groupStarts) {
    pbf.pos = start;
    eachField(pbf, (field) => {
      const type = TYPE_OF_FIELD[field];
      if (type) types.add(type);
      if (!visitors[type]) return;
      cursor.type = type;
      if (field === DENSE_NODES) return walkDenseNodes(visitors.node);
      cursor.keys = cursor.values = noTags;
      cursor.refs = [];
      eachField(pbf, readElementField);
      visitors[type](cursor);
    });
  }
  return [...types];
}
