import { CenteredTextSymbolizer, GeomType, LineLabelPlacement, LineLabelSymbolizer, Padding } from 'protomaps-leaflet';

const FONT = 'system-ui, -apple-system, Roboto, sans-serif';
const GREEN_SPACES = new Set(['park', 'garden', 'zoo', 'peak']);
const LANDMARKS = new Set(
  'aerodrome station museum attraction theatre townhall university stadium marketplace'.split(' '),
);

const CITY_RANK = 12;
// Fonts by population rank. Each is a rule of its own, so that a city displaces its suburb from another tile.
const TOWN_FONTS = [
  [14, '700 14px'],
  [13, '700 13px'],
  [12, '600 13px'],
  [10, '500 12px'],
  [0, '500 11px'],
];

/** In order of precedence: an earlier label keeps its place. */
export function labelRules(palette) {
  const halo = { stroke: palette.land, width: 1.5 };
  const pointLabel = (dataLayer, options, test) => ({
    dataLayer,
    symbolizer: new Padding(7, new CenteredTextSymbolizer({ ...halo, lineHeight: 1.25, ...options })),
    filter: (zoom, { geomType, props }) => geomType === GeomType.Point && zoom >= (props.min_zoom ?? 0) && test(props),
    sort: (a, b) => (b.population_rank ?? 0) - (a.population_rank ?? 0) || a.min_zoom - b.min_zoom,
  });
  const lineLabel = (dataLayer, minzoom, options, test) => ({
    dataLayer,
    minzoom,
    symbolizer: new LineLabelSymbolizer({
      ...halo,
      width: 3,
      position: LineLabelPlacement.Center,
      offset: 1,
      ...options,
    }),
    filter: (_zoom, { geomType, props }) => geomType === GeomType.Line && !props.is_tunnel && test(props),
  });
  const street = { fill: palette.label, font: `500 11px ${FONT}` };
  const water = { fill: palette.waterLabel, font: `italic 500 11px ${FONT}` };

  return [
    ...TOWN_FONTS.map(([least, font], i) =>
      pointLabel(
        'places',
        { fill: least >= CITY_RANK ? palette.town : palette.label, font: `${font} ${FONT}` },
        ({ kind, population_rank: rank = 0 }) =>
          kind === 'locality' && rank >= least && rank < (TOWN_FONTS[i - 1]?.[0] ?? Infinity),
      ),
    ),
    pointLabel(
      'places',
      { fill: palette.label, font: `700 10px ${FONT}`, textTransform: 'uppercase' },
      ({ kind }) => kind === 'macrohood' || kind === 'neighbourhood',
    ),
    lineLabel('roads', 14, street, ({ kind }) => kind === 'major_road' || kind === 'highway'),
    lineLabel('roads', 15, street, (props) => props.kind === 'minor_road' || props.kind_detail === 'pedestrian'),
    pointLabel('water', water, () => true),
    lineLabel('water', 13, water, () => true),
    pointLabel('pois', { fill: palette.parkLabel, font: `500 11px ${FONT}` }, ({ kind }) => GREEN_SPACES.has(kind)),
    {
      ...pointLabel('pois', { fill: palette.route, font: `500 11px ${FONT}` }, ({ kind }) => LANDMARKS.has(kind)),
      minzoom: 16,
    },
  ];
}
