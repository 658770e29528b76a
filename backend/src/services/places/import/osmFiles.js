// Reads OpenStreetMap objects from Overpass JSON and from GeoJSON, as `{ osmId, tags, point }`.
import { hasLocation } from '../../../../../domain/geo/points.js';
import { addressOf } from '../../../regions/import/extract/addresses.js';
import { gfLevelOfTag } from '../osmPlaces.js';
import { isClosed, listingOfTags } from '../osmTags.js';

export const GLUTEN_TAG = 'diet:gluten_free';

const TYPES = { n: 'node', w: 'way', r: 'relation' };

export const isOnEarth = (point) => hasLocation(point) && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;

function centreOf(points) {
  if (points.length === 0 || !points.every(isOnEarth)) return undefined;
  const middle = (axis) => {
    const values = points.map((point) => point[axis]).sort((a, b) => a - b);
    return (values[0] + values.at(-1)) / 2;
  };
  return { lat: middle('lat'), lng: middle('lng') };
}

/** Numbers become text, as tags are, and anything nested is left out. */
const textFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields ?? {})
      .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
      .map(([key, value]) => [key, String(value).replaceAll('\0', '')]),
  );

/** A way's position depends on the query: `out center`, `out bb`, `out geom`, or its nodes listed apart. */
export function objectsOfOverpass(elements) {
  const nodes = new Map(elements.filter((element) => element?.type === 'node').map((node) => [node.id, node]));
  function outlineOf(element) {
    const { type, center, bounds, geometry } = element;
    if (type === 'node' || center) return [center ?? element];
    if (bounds)
      return [
        { lat: bounds.minlat, lon: bounds.minlon },
        { lat: bounds.maxlat, lon: bounds.maxlon },
      ];
    return [geometry ?? element.nodes?.map?.((id) => nodes.get(id)) ?? []].flat().filter(Boolean);
  }
  return elements
    .filter((element) => element?.tags && Object.values(TYPES).includes(element.type))
    .map((element) => ({
      osmId: /^\d+$/.test(element.id) ? `${element.type}/${element.id}` : undefined,
      tags: textFields(element.tags),
      point: centreOf(outlineOf(element).map(({ lat, lon }) => ({ lat, lng: lon }))),
    }));
}

function pointsIn(coordinates) {
  if (!Array.isArray(coordinates)) return [];
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(pointsIn) : [{ lng: coordinates[0], lat: coordinates[1] }];
}

/** overpass-turbo writes `node/1`, and osmium either `n1` or `@type` and `@id`. */
function osmIdOf({ id, properties }) {
  const spellings = [id, properties?.['@id'], `${properties?.['@type']}/${properties?.['@id']}`, properties?.id];
  const [, type, number] =
    spellings.map((text) => /^(n|w|r|node\/|way\/|relation\/)(\d+)$/.exec(text)).find(Boolean) ?? [];
  return type && `${TYPES[type[0]]}/${number}`;
}

export const objectsOfGeoJson = (features) =>
  features.filter(Boolean).map((feature) => ({
    osmId: osmIdOf(feature),
    tags: textFields(typeof feature.properties?.tags === 'object' ? feature.properties.tags : feature.properties),
    point: centreOf(pointsIn(feature.geometry?.coordinates)),
  }));

function whyUnusable({ osmId, tags, point }) {
  if (!gfLevelOfTag(tags[GLUTEN_TAG])) return `${GLUTEN_TAG}=${tags[GLUTEN_TAG]} is not a known value`;
  if (!tags.name) return 'it has no name';
  if (!osmId) return 'it has no OpenStreetMap id';
  return point ? undefined : 'it has no position (end an Overpass query with "out center")';
}

/** Sorts objects into `listings`, the ids of those that make no claim, and those with a claim that cannot be used. */
export function sortObjects(objects) {
  const [usable, sorted] = [[], { unlisted: [], skipped: [], leftOut: 0 }];
  for (const object of objects) {
    const { osmId, tags } = object;
    const listing = listingOfTags(tags);
    if (!listing && osmId) sorted.unlisted.push(osmId);
    if (!tags[GLUTEN_TAG]) continue;

    const reason = whyUnusable(object);
    if (tags[GLUTEN_TAG] === 'no' || isClosed(tags)) sorted.leftOut += 1;
    else if (reason) sorted.skipped.push({ label: [osmId, tags.name].filter(Boolean).join(' '), reason });
    else usable.push({ ...object, listing });
  }
  // Writing an address looks up its country, which is quick when neighbours follow each other.
  const listings = usable
    .sort((a, b) => a.point.lat - b.point.lat)
    .map(({ listing, osmId, tags, point }) => ({ ...listing, ...point, osmId, address: addressOf(tags, point) }));
  return { ...sorted, listings };
}
