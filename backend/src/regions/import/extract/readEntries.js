import { boxHolds, distanceM } from '../../../../../domain/geo/points.js';
import { isClosed } from '../../../services/places/osmTags.js';
import { centreOf, emptyBox, stretchBox } from '../../boxes.js';
import { joinStretches, NodeIndex, UNITS_PER_DEGREE } from '../../tiles/streets/nodeIndex.js';
import { boxOf } from '../../tiles/streets/shapes.js';
import { joined, streetLines } from './addresses.js';
import { elementsOf } from './readExtract.js';
import { isStreet, nameOf, otherNamesOf, poiKindOf } from './tags.js';

// Things of one name and kind that are closer than this are one thing, mapped in pieces or twice.
const SAME_WITHIN_M = { street: 1500, address: 150, poi: 40 };
const CELL_DEGREES = 0.1;

const toPoint = (lng, lat) => ({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });

function midpointOf(positions) {
  const middle = (positions.length >> 2) * 2;
  return toPoint(positions[middle], positions[middle + 1]);
}

/** Keeps the first of each group of entries that are the same thing. */
function distinctEntries() {
  const entries = [];
  const cells = new Map();
  function add(entry) {
    const cell = `${entry.kind} ${Math.floor(entry.lat / CELL_DEGREES)} ${Math.floor(entry.lng / CELL_DEGREES)}`;
    const byName = cells.get(cell) ?? cells.set(cell, new Map()).get(cell);
    const namesakes = byName.get(entry.name);
    if (namesakes?.some((other) => distanceM(other, entry) < SAME_WITHIN_M[entry.kind])) return;
    if (namesakes) namesakes.push(entry);
    else byName.set(entry.name, [entry]);
    entries.push(entry);
  }
  return { entries, add };
}

/** An extract's named places, streets and addresses. `box` leaves out what lies beyond it. */
export function readEntries({ pbfFile, box, onProgress }) {
  const [nodes, ways] = [new NodeIndex(), new NodeIndex()];
  const { entries, add } = distinctEntries();
  const extent = emptyBox();

  function collect({ type, id, tags }, point) {
    if (box && !boxHolds(box, point)) return;
    const lines = streetLines(tags, point);
    const town = joined([tags['addr:postcode'], tags['addr:city']], ' ');
    for (const name of lines) add({ kind: 'address', name, town, ...point });

    const name = nameOf(tags);
    if (!name) return;
    const named = { name, otherNames: otherNamesOf(tags), town, ...point };
    if (type === 'way' && isStreet(tags)) add({ kind: 'street', ...named });
    const kind = poiKindOf(tags);
    if (!kind || isClosed(tags)) return;
    const [osmId, street] = [`${type}/${id}`, lines[0] ?? tags['addr:street']];
    add({ kind: 'poi', osmId, street, ...kind, ...named });
  }

  const locate = {
    node({ id, lat, lon, tags }) {
      nodes.add(id, lon, lat);
      stretchBox(extent, lat, lon);
      return tags && { lat, lng: lon };
    },
    way({ id, refs, tags }) {
      const positions = joinStretches(nodes.stretchesOf(refs));
      if (positions.length === 0) return undefined;
      const point = tags?.highway ? midpointOf(positions) : centreOf(boxOf(positions));
      ways.add(id, point.lng, point.lat);
      return point;
    },
    relation({ members, tags }) {
      if (tags?.type !== 'multipolygon') return undefined;
      const outline = members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref);
      const positions = joinStretches(ways.stretchesOf(outline));
      return positions.length > 0 && centreOf(boxOf(positions));
    },
  };

  for (const element of elementsOf(pbfFile, { onProgress })) {
    const point = locate[element.type](element);
    if (point && element.tags) collect(element, point);
  }
  return { entries, extent, wayCount: ways.size };
}
