import { elementsOf } from '../../import/extract/readExtract.js';
import { assemblePolygons, closeRing } from '../rings.js';
import { joinStretches, NodeIndex, UNITS_PER_DEGREE } from './nodeIndex.js';
import { areaTags, COASTLINE, labelTags, lineTags } from './schema.js';
import { boxOf, toPoints, zoomToShow } from './shapes.js';

const PAGE_LENGTH = 2 ** 20;

/** Lists of whole numbers, packed outside the JavaScript heap. Each is known by the number that `add` gave for it. */
class PartPool {
  pages = [];
  used = PAGE_LENGTH;

  add(values) {
    if (this.used + values.length + 1 > PAGE_LENGTH) {
      this.pages.push(new Int32Array(Math.max(PAGE_LENGTH, values.length + 1)));
      this.used = 0;
    }
    const handle = (this.pages.length - 1) * PAGE_LENGTH + this.used;
    const page = this.pages.at(-1);
    page[this.used] = values.length;
    page.set(values, this.used + 1);
    this.used += values.length + 1;
    return handle;
  }

  get(handle) {
    const page = this.pages[Math.floor(handle / PAGE_LENGTH)];
    const start = (handle % PAGE_LENGTH) + 1;
    return page.subarray(start, start + page[start - 1]);
  }
}

// Nodes just outside the box are kept, so that roads and lakes run up to its edge.
const MARGIN_DEGREES = 0.01;
const AREA_FROM_PIXELS = 6;
const LABEL_FROM_PIXELS = 60;
// A Map holds at most 2^24 entries.
const WAY_MAPS = 16;

const isNear = ({ south, north, west, east }, { lat, lon }) =>
  lat >= south - MARGIN_DEGREES &&
  lat <= north + MARGIN_DEGREES &&
  lon >= west - MARGIN_DEGREES &&
  lon <= east + MARGIN_DEGREES;

/** Everything that the map draws from an extract, read in one pass. */
export function readShapes({ pbfFile, box, onProgress }) {
  const nodes = new NodeIndex();
  const pool = new PartPool();
  const wayMaps = Array.from({ length: WAY_MAPS }, () => new Map());
  const waysLike = (id) => wayMaps[Math.abs(id) % WAY_MAPS];
  const shapes = [];

  function addPoint(lng, lat, tags) {
    const part = pool.add([lng, lat].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)));
    shapes.push({ type: 'Point', parts: [part], tags });
  }

  function addLines(stretches, tags) {
    for (const stretch of stretches)
      if (stretch.length >= 4) shapes.push({ type: 'LineString', parts: [pool.add(stretch)], tags });
  }

  function addArea(parts, osmTags, { isLabelled = true } = {}) {
    const bounds = boxOf(pool.get(parts[0]));
    const tags = areaTags(osmTags, zoomToShow(bounds, AREA_FROM_PIXELS));
    if (tags) shapes.push({ type: 'Polygon', parts, tags });

    const label = isLabelled && labelTags(osmTags, { isArea: true });
    if (!label) return;
    const { west, east, south, north } = bounds;
    addPoint((west + east) / 2, (south + north) / 2, { ...label, min_zoom: zoomToShow(bounds, LABEL_FROM_PIXELS) });
  }

  const readers = {
    node(node) {
      if (box && !isNear(box, node)) return;
      nodes.add(node.id, node.lon, node.lat);
      const tags = node.tags && labelTags(node.tags);
      if (tags) addPoint(node.lon, node.lat, tags);
    },

    way({ id, refs, tags = {} }) {
      const stretches = nodes.stretchesOf(refs);
      const known = joinStretches(stretches);
      if (known.length < 4) return;
      const part = pool.add(known);
      waysLike(id).set(id, part);
      if (tags.natural === 'coastline') addLines(stretches, COASTLINE);

      const isClosed = refs[0] === refs.at(-1);
      const line = !(isClosed && areaTags(tags)) && lineTags(tags);
      if (line) addLines(stretches, line);
      else if (isClosed && known.length === refs.length * 2) addArea([part], tags);
      else if (isClosed) {
        const ring = closeRing(toPoints(known));
        if (ring) addArea([pool.add(ring.flat())], tags);
      }
    },

    relation({ members, tags = {} }) {
      if (tags.type !== 'multipolygon' || !(areaTags(tags) || labelTags(tags, { isArea: true }))) return;
      const ways = (isInner) =>
        members
          .filter(({ type, ref, role }) => type === 'way' && (role === 'inner') === isInner && waysLike(ref).has(ref))
          .map(({ ref }) => toPoints(pool.get(waysLike(ref).get(ref))));
      assemblePolygons(ways(false), ways(true))
        .sort((a, b) => b[0].length - a[0].length)
        .map((rings) => rings.map((ring) => pool.add(ring.flat())))
        .forEach((parts, i) => addArea(parts, tags, { isLabelled: i === 0 }));
    },
  };

  for (const element of elementsOf(pbfFile, { onProgress })) readers[element.type](element);
  return { shapes, pool };
}
