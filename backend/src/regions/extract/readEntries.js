import { distanceM } from '../../../../domain/geo.js';
import { areaAt } from '../../services/gazetteer.js';
import { emptyBox, stretchBox, boxHolds } from '../boxes.js';
import { joinStretches, NodeIndex, UNITS_PER_DEGREE } from '../streets/nodeIndex.js';
import { elementsOf } from './readExtract.js';
import { isStreet, listingOf, nameOf, otherNamesOf, poiKindOf } from './tags.js';

const NUMBER_FIRST = new Set('US CA GB IE AU NZ FR MC LU ZA IN SG MY PH VI PR'.split(' '));
// Things of one name and kind that are closer than this are one thing, mapped in pieces or twice.
const SAME_WITHIN_M = { street: 1500, address: 150, poi: 40 };
const CELL_DEGREES = 0.1;
const MAX_NUMBERS_PER_BUILDING = 40;

const toPoint = (lng, lat) => ({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });

function centreOf(positions) {
  const box = emptyBox();
  for (let i = 0; i < positions.length; i += 2)
    stretchBox(box, positions[i + 1] / UNITS_PER_DEGREE, positions[i] / UNITS_PER_DEGREE);
  return { lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 };
}

function midpointOf(positions) {
  const middle = (positions.length >> 2) * 2;
  return toPoint(positions[middle], positions[middle + 1]);
}

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

function streetLines(tags, point) {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street || !tags['addr:housenumber']) return [];
  const numberFirst = NUMBER_FIRST.has(areaAt(point).countryCode);
  return tags['addr:housenumber']
    .split(/\s*[;,]\s*/, MAX_NUMBERS_PER_BUILDING)
    .filter(Boolean)
    .map((number) => (numberFirst ? `${number} ${street}` : `${street} ${number}`));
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

/** An extract's named places, streets and addresses, and its gluten listings. `box` leaves out what lies beyond it. */
export function readEntries({ pbfFile, box, withInfo, onProgress }) {
  const [nodes, ways] = [new NodeIndex(), new NodeIndex()];
  const { entries, add } = distinctEntries();
  const listings = [];
  const extent = emptyBox();
  let newestEditMs = 0;
  let hasHighways = false;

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
    if (!kind) return;
    const [osmId, street] = [`${type}/${id}`, lines[0] ?? tags['addr:street']];
    add({ kind: 'poi', osmId, street, ...kind, ...named });
    const listing = listingOf(tags, kind);
    if (listing) listings.push({ ...listing, osmId, address: joined([street, tags['addr:city']], ', '), ...point });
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
      if (tags?.highway) hasHighways = true;
      const point = tags?.highway ? midpointOf(positions) : centreOf(positions);
      ways.add(id, point.lng, point.lat);
      return point;
    },
    relation({ members, tags }) {
      if (tags?.type !== 'multipolygon') return undefined;
      const outline = members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref);
      const positions = joinStretches(ways.stretchesOf(outline));
      return positions.length > 0 && centreOf(positions);
    },
  };

  for (const element of elementsOf(pbfFile, { withInfo, onProgress })) {
    newestEditMs = Math.max(newestEditMs, element.info?.timestamp ?? 0);
    const point = locate[element.type](element);
    if (point && element.tags) collect(element, point);
  }
  return { entries, listings, extent, newestEditMs, hasHighways, wayCount: ways.size };
}
