// Reads what maps apps export. KML and GPX become GeoJSON first, which is also what Google Takeout's JSON is.
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { pointOf } from '../../../../domain/geo/coordinates.js';
import { LIMITS } from '../../../../domain/limits.js';
import { plainText } from '../plainText.js';
import { columnNamed, ListProblem, requireFewRows, rowOf } from './rows.js';

const TAKEOUT_FILLER = 'No location information is available for this saved place';
const LONGEST_HTML = 10 * LIMITS.note;
const DEEPEST_PROPERTY = 3;

/** Properties as `[column, text]`, outermost first. Both shapes of Takeout's JSON nest the name and the address. */
function cellsOf(properties, depth = 1) {
  const [own, nested] = [[], []];
  for (const [key, given] of Object.entries(properties ?? {})) {
    const value = given?.['@type'] === 'html' ? given.value : given;
    const column = columnNamed(key);
    if (key === 'links' && typeof value?.[0]?.href === 'string') own.push([column, value[0].href]);
    else if (typeof value === 'number' || (typeof value === 'string' && value !== TAKEOUT_FILLER))
      own.push([column, column === 'note' ? plainText(`${value}`.slice(0, LONGEST_HTML)) : `${value}`]);
    else if (typeof value === 'object' && depth < DEEPEST_PROPERTY) nested.push(...cellsOf(value, depth + 1));
  }
  return [...own, ...nested];
}

const pointIn = (geometry) => [geometry, ...(geometry?.geometries ?? [])].find((one) => one?.type === 'Point');

/** A track or an area is not a place to go to. A feature with no shape at all is one that has only an address. */
const isPlace = (feature) =>
  feature && !feature.properties?.['@geometry-type'] && (!feature.geometry || pointIn(feature.geometry));

function readFeatures(features) {
  const places = features.filter(isPlace);
  requireFewRows(places.length);
  return places.flatMap(({ geometry, properties }) => {
    const [lng, lat] = pointIn(geometry)?.coordinates ?? [];
    return rowOf(cellsOf(properties), pointOf(parseFloat(lat), parseFloat(lng))) ?? [];
  });
}

export function readJson(text) {
  const json = JSON.parse(text);
  const items = Array.isArray(json) ? json : (json.features ?? [json]);
  return readFeatures(items.map((item) => (item?.properties || item?.geometry ? item : { properties: item })));
}

/** It throws only where it cannot go on, so an exporter's small slips, such as a bare "&", are forgiven. */
const parseXml = (text) => new DOMParser({ onError: () => undefined }).parseFromString(text.trimStart(), 'text/xml');

export function readXml(text) {
  // Parsing a large file takes seconds, so its points are counted first.
  requireFewRows(text.match(/<(wpt|Point)[\s>]/g)?.length ?? 0);
  const document = parseXml(text);
  const convert = { gpx, kml }[document.documentElement.localName];
  if (!convert) throw new ListProblem('unreadable');
  const { features } = convert(document);
  const rows = readFeatures(features);
  if (rows.length === 0 && features.some(({ properties }) => properties['@geometry-type'] === 'networklink'))
    throw new ListProblem('onlyLink');
  return rows;
}
