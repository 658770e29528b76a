// OpenStreetMap tags to the Protomaps basemap schema (version 4): https://docs.protomaps.com/basemaps/layers

const table = (rows) => new Map(rows.flatMap(([values, ...facts]) => values.split(' ').map((value) => [value, facts])));

const ROADS = table([
  ['motorway', 'highway', 8],
  ['motorway_link', 'highway', 11],
  ['trunk primary', 'major_road', 8],
  ['secondary', 'major_road', 9],
  ['tertiary', 'major_road', 10],
  ['trunk_link primary_link secondary_link tertiary_link', 'major_road', 13],
  ['residential unclassified living_street road', 'minor_road', 12],
  ['service', 'minor_road', 14],
  ['pedestrian', 'path', 13],
  ['track footway path cycleway steps bridleway', 'path', 14],
]);
const RAILS = table([
  ['rail narrow_gauge', 11],
  ['light_rail tram funicular', 14],
]);
const WATERWAYS = table([
  ['river', 9],
  ['canal', 11],
  ['stream', 13],
]);
// The world's list of towns names the wider zooms.
export const PLACES_MIN_ZOOM = 11;
const PLACES = table([
  ['city', 'locality', PLACES_MIN_ZOOM, 12],
  ['town', 'locality', PLACES_MIN_ZOOM, 9],
  ['village', 'locality', PLACES_MIN_ZOOM, 6],
  ['hamlet', 'locality', 13, 3],
  ['suburb borough quarter', 'macrohood', 12, 0],
  ['neighbourhood', 'neighbourhood', 13, 0],
]);
const LAND_KINDS = new Set(
  `park garden playground pitch golf_course recreation_ground village_green cemetery allotments forest wood grass
  grassland meadow scrub farmland orchard vineyard wetland beach sand glacier bare_rock industrial railway hospital
  school university college zoo aerodrome pedestrian pier`.split(/\s+/),
);
const LANDMARKS = new Set(
  'park garden zoo aerodrome station museum attraction theatre townhall university stadium marketplace peak'.split(' '),
);
/** Not a layer of the schema: these lines become each tile's sea. */
export const COASTLINE = { layer: 'coastline', min_zoom: 12 };
const BUILDING = { layer: 'buildings', kind: 'building', min_zoom: 14 };
const CITY_BLOCK = { ...BUILDING, min_zoom: 13 };

const isOn = (value) => value !== undefined && value !== 'no';
const named = (tags) => (tags.name ? { name: tags.name } : {});
const kindAmong = (kinds, tags) =>
  [
    tags.leisure,
    tags.landuse,
    tags.natural,
    tags.amenity,
    tags.railway,
    tags.tourism,
    tags.aeroway,
    tags.man_made,
    tags.highway,
  ].find((value) => kinds.has(value));

export function lineTags(tags) {
  const level = isOn(tags.tunnel) ? { is_tunnel: true } : {};
  if (ROADS.has(tags.highway) && !tags.footway && !isOn(tags.indoor)) {
    const [kind, zoom] = ROADS.get(tags.highway);
    return { layer: 'roads', kind, kind_detail: tags.highway, min_zoom: zoom, ...named(tags), ...level };
  }
  if (RAILS.has(tags.railway)) {
    const zoom = tags.service ? 14 : RAILS.get(tags.railway)[0];
    return { layer: 'roads', kind: 'rail', kind_detail: tags.railway, min_zoom: zoom, ...level };
  }
  if (tags.aeroway === 'runway') return { layer: 'roads', kind: 'aeroway', kind_detail: 'runway', min_zoom: 10 };
  if (tags.man_made === 'pier') return { layer: 'roads', kind: 'path', kind_detail: 'pier', min_zoom: 14 };
  if (WATERWAYS.has(tags.waterway) && !level.is_tunnel)
    return { layer: 'water', kind: tags.waterway, min_zoom: WATERWAYS.get(tags.waterway)[0], ...named(tags) };
  return undefined;
}

/** For a closed way or multipolygon. `zoom` is the first at which it is large enough to see. */
export function areaTags(tags, zoom) {
  if (tags.location === 'underground') return undefined;
  if (isOn(tags.building)) return zoom <= CITY_BLOCK.min_zoom ? CITY_BLOCK : BUILDING;
  if (
    tags.natural === 'water' ||
    tags.waterway === 'riverbank' ||
    tags.waterway === 'dock' ||
    tags.landuse === 'reservoir'
  )
    return { layer: 'water', kind: tags.water === 'lake' ? 'lake' : 'water', min_zoom: zoom };
  const kind = kindAmong(LAND_KINDS, tags);
  const isLoopOfStreet = kind === 'pedestrian' && tags.area !== 'yes' && tags.type !== 'multipolygon';
  return kind && !isLoopOfStreet ? { layer: 'landuse', kind, min_zoom: zoom } : undefined;
}

/** The name to show at a node, or in the middle of an area. */
export function labelTags(tags, { isArea } = {}) {
  if (!tags.name) return undefined;
  const { name } = tags;
  if (!isArea && PLACES.has(tags.place)) {
    const [kind, zoom, rank] = PLACES.get(tags.place);
    return { layer: 'places', kind, kind_detail: tags.place, name, min_zoom: zoom, population_rank: rank };
  }
  if (isArea && tags.natural === 'water' && tags.water !== 'river') return { layer: 'water', kind: 'water', name };
  const kind = kindAmong(LANDMARKS, tags);
  return kind && { layer: 'pois', kind, name, ...(isArea ? {} : { min_zoom: kind === 'station' ? 14 : 15 }) };
}
