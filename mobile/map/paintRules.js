import { createPattern, exp, GeomType, LineSymbolizer, PolygonSymbolizer } from 'protomaps-leaflet';
import { NO_STREETS_LAYER, STREET_ZOOM } from './tileSource.js';

const LAND_USES = {
  field: 'farmland meadow orchard vineyard allotments grassland scrub wetland',
  built: 'industrial railway hospital school university college aerodrome bare_rock',
  wood: 'forest wood',
  park: 'park garden playground pitch golf_course recreation_ground village_green cemetery grass zoo',
  sand: 'beach sand',
  ice: 'glacier',
  square: 'pedestrian',
};

// Line widths in pixels, by zoom.
const WIDTHS = {
  minor_road: [
    [12, 0.5],
    [15, 3],
    [19, 22],
  ],
  major_road: [
    [8, 0.6],
    [12, 1.8],
    [15, 5.5],
    [19, 30],
  ],
  highway: [
    [6, 0.6],
    [12, 2.6],
    [15, 6.5],
    [19, 32],
  ],
  service: [
    [14, 0.5],
    [16, 2],
    [19, 10],
  ],
  path: [
    [15, 0.5],
    [19, 2],
  ],
  river: [
    [4, 0.5],
    [11, 1.5],
    [19, 18],
  ],
  stream: [
    [13, 0.5],
    [19, 4],
  ],
};
const widthOf = (name, extra = 0) =>
  exp(
    1.5,
    WIDTHS[name].map(([zoom, width]) => [zoom, width + extra]),
  );

function roadClass({ kind, kind_detail: detail }) {
  if (detail === 'service' || detail === 'pier') return 'service';
  if (detail === 'pedestrian') return 'minor_road';
  return kind === 'aeroway' ? 'major_road' : kind;
}

const area = (dataLayer, options, test = () => true) => ({
  dataLayer,
  symbolizer: new PolygonSymbolizer(options),
  filter: (_zoom, { geomType, props }) => geomType === GeomType.Polygon && test(props),
});

const line = (dataLayer, options, test) => ({
  dataLayer,
  symbolizer: new LineSymbolizer({ lineJoin: 'round', lineCap: options.dash ? 'butt' : 'round', ...options }),
  filter: (_zoom, { geomType, props }) => geomType === GeomType.Line && test(props),
});

const road = (name, options) =>
  line('roads', { width: widthOf(name), ...options }, (props) => roadClass(props) === name && !props.is_tunnel);

const dotGrid = (color) =>
  createPattern(16, 16, (_canvas, context) => {
    context.fillStyle = color;
    context.arc(8, 8, 1.1, 0, 2 * Math.PI);
    context.fill();
  });

export function paintRules(palette) {
  const streets = ['service', 'minor_road', 'major_road', 'highway'];
  const isThroughRoad = ({ kind }) => kind === 'highway' || kind === 'major_road';
  return [
    { ...area(NO_STREETS_LAYER, { pattern: dotGrid(palette.dots) }), minzoom: STREET_ZOOM },
    ...Object.entries(LAND_USES).map(([color, list]) => {
      const kinds = new Set(list.split(' '));
      return area('landuse', { fill: palette[color] }, ({ kind }) => kinds.has(kind));
    }),
    area('water', { fill: palette.water }),
    line('water', { color: palette.water, width: widthOf('river') }, ({ kind }) => kind !== 'stream'),
    line('water', { color: palette.water, width: widthOf('stream') }, ({ kind }) => kind === 'stream'),
    area('landuse', { fill: palette.land }, ({ kind }) => kind === 'pier'),
    line(
      'roads',
      { color: palette.road, width: widthOf('service'), opacity: 0.6, dash: [4, 3] },
      (props) => props.is_tunnel && isThroughRoad(props),
    ),
    area('buildings', { fill: palette.building, stroke: palette.buildingEdge, width: 0.5 }),
    road('path', { color: palette.path, dash: [3, 2] }),
    ...streets.map((name) => ({ ...road(name, { color: palette.roadEdge, width: widthOf(name, 1.4) }), minzoom: 9 })),
    ...streets.map((name) => road(name, { color: name === 'highway' ? palette.highway : palette.road })),
    line(
      'roads',
      { color: palette.rail, width: 0.8, opacity: 0.7 },
      (props) => props.kind === 'rail' && !props.is_tunnel,
    ),
    line('boundaries', { color: palette.border, width: 0.6, dash: [3, 3] }, ({ kind }) => kind === 'region'),
    line('boundaries', { color: palette.border, width: 1 }, ({ kind }) => kind === 'country'),
  ];
}
