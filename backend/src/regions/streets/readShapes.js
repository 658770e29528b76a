import { createReadStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { assemblePolygons, closeRing } from '../../tiles/rings.js';
import { NodeIndex, UNITS_PER_DEGREE } from './nodeIndex.js';
import { areaTags, COASTLINE, labelTags, lineTags } from './schema.js';
import { boxOf, toPoints, zoomToShow } from './shapes.js';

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

const pointShape = (lng, lat, tags) => ({
  type: 'Point',
  parts: [[lng, lat].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE))],
  tags,
});

/** Everything that the map draws from an extract, read in one pass. */
export async function readShapes({ pbfFile, box, onProgress }) {
  const nodes = new NodeIndex();
  const wayMaps = Array.from({ length: WAY_MAPS }, () => new Map());
  const waysLike = (id) => wayMaps[Math.abs(id) % WAY_MAPS];
  const shapes = [];

  function addArea(parts, osmTags, { isLabelled = true } = {}) {
    const tags = areaTags(osmTags);
    const label = isLabelled && labelTags(osmTags, { isArea: true });
    const bounds = boxOf(parts[0]);
    const sized = (given, pixels) => (given.min_zoom ? given : { ...given, min_zoom: zoomToShow(bounds, pixels) });
    if (tags) shapes.push({ type: 'Polygon', parts, tags: sized(tags, AREA_FROM_PIXELS) });
    if (!label) return;
    const { west, east, south, north } = bounds;
    shapes.push(pointShape((west + east) / 2, (south + north) / 2, sized(label, LABEL_FROM_PIXELS)));
  }

  const readers = {
    node(node) {
      if (box && !isNear(box, node)) return;
      nodes.add(node.id, node.lon, node.lat);
      const tags = node.tags && labelTags(node.tags);
      if (tags) shapes.push(pointShape(node.lon, node.lat, tags));
    },

    way({ id, refs, tags = {} }) {
      const stretches = nodes.stretchesOf(refs);
      const known = [].concat(...stretches);
      if (known.length < 4) return;
      waysLike(id).set(id, known);

      if (tags.natural === 'coastline')
        for (const part of stretches)
          if (part.length >= 4) shapes.push({ type: 'LineString', parts: [part], tags: COASTLINE });

      const isClosed = refs[0] === refs.at(-1);
      const line = !(isClosed && areaTags(tags)) && lineTags(tags);
      if (line) {
        for (const part of stretches.length === 1 ? [known] : stretches)
          if (part.length >= 4) shapes.push({ type: 'LineString', parts: [part], tags: line });
      } else if (isClosed) {
        const ring = known.length === refs.length * 2 ? known : closeRing(toPoints(known))?.flat();
        if (ring) addArea([ring], tags);
      }
    },

    relation({ members, tags = {} }) {
      if (tags.type !== 'multipolygon' || !(areaTags(tags) || labelTags(tags, { isArea: true }))) return;
      const ways = (isInner) =>
        members
          .filter(({ type, ref, role }) => type === 'way' && (role === 'inner') === isInner && waysLike(ref).has(ref))
          .map(({ ref }) => toPoints(waysLike(ref).get(ref)));
      assemblePolygons(ways(false), ways(true))
        .sort((a, b) => b[0].length - a[0].length)
        .forEach((rings, i) =>
          addArea(
            rings.map((ring) => ring.flat()),
            tags,
            { isLabelled: i === 0 },
          ),
        );
    },
  };

  const file = createReadStream(pbfFile);
  const { size } = statSync(pbfFile);
  await pipeline(file, new OSMTransform({ withTags: true }, { readableHighWaterMark: 1 }), async (blocks) => {
    for await (const block of blocks) {
      for (const element of block) readers[element.type]?.(element);
      onProgress(file.bytesRead / size);
    }
  });
  return shapes;
}
