import Svg, { Circle, G, Line, Path, Polyline, Rect, Text } from 'react-native-svg';
import { labelsWithRoom } from '../../../../../domain/geo/labels.js';
import { PALETTES } from '../../../../map/palette.js';
import { ON_STOP_COLOR, STOP_COLORS } from '../../../theme';
import { spotIn } from './mapFrame';
import { keepApart, PIN_RADIUS } from './pins';

const INKS = PALETTES.light;
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const LAYERS = {
  earth: { fill: INKS.built },
  parks: { fill: INKS.park },
  water: { fill: INKS.water },
  rivers: { ...LINE, stroke: INKS.water, strokeWidth: 1.5 },
  streets: { ...LINE, stroke: INKS.road, strokeWidth: 1 },
  mainRoads: { ...LINE, stroke: INKS.road, strokeWidth: 2.4 },
};

const LETTERING = { fontFamily: 'sans-serif', fontWeight: 'bold', textAnchor: 'middle' };
const TOWN_LETTER_WIDTH = 6.5;
const SIGHT_LETTER_WIDTH = 4.6;
const MOST_TOWNS = 6;
const MOST_SIGHTS = 10;
// Wider than this, a city's sights would all stand on its own name.
const SIGHTS_FROM_ZOOM = 9;
const DOT_SPACING = 12;

/** Stands in for streets, as on the app's own map. */
const dottedGround = ({ width, height }) =>
  Array.from({ length: height / DOT_SPACING + 1 }, (_, row) => `M6 ${6 + row * DOT_SPACING}H${width}`).join('');

const labelBox = (label, letterWidth) => ({ ...label, width: label.name.length * letterWidth + 8, height: 24 });

/** The largest towns, then the best-known sights, whose names fit in the frame clear of the pins and of each other. */
function namesWithRoom({ towns, sights, pinSpots, frame }) {
  const pins = pinSpots.map((spot) => ({ ...spot, width: 2 * PIN_RADIUS, height: 2 * PIN_RADIUS }));
  const townBoxes = [...towns].sort((a, b) => b.rank - a.rank).map((town) => labelBox(town, TOWN_LETTER_WIDTH));
  const namedTowns = labelsWithRoom(townBoxes, pins, frame).slice(0, MOST_TOWNS);
  const sightBoxes = sights.map((sight) => labelBox({ name: sight.name, ...spotIn(frame, sight) }, SIGHT_LETTER_WIDTH));
  return {
    towns: namedTowns,
    sights: labelsWithRoom(sightBoxes, [...pins, ...namedTowns], frame).slice(0, MOST_SIGHTS),
  };
}

const Dot = ({ x, y, r, type }) => (
  <Circle cx={x} cy={y} r={r} fill={STOP_COLORS[type]} stroke={ON_STOP_COLOR} strokeWidth={1.5} />
);

/** Drawn in SVG, because a WebView captures as black on Android. Without `shapes` the pins stand on plain ground. */
export function PosterMap({ frame, route, pins: { numbered, rest }, shapes, sights }) {
  const { width, height, spots } = frame;
  const heads = keepApart(
    numbered.map(({ index }) => spots[index]),
    frame,
  );
  const names = namesWithRoom({
    towns: shapes?.towns ?? [],
    sights: shapes?.streets || frame.z < SIGHTS_FROM_ZOOM ? [] : sights,
    pinSpots: [...heads, ...rest.map(({ index }) => spots[index])],
    frame,
  });
  const layer = (name) => (shapes?.[name] ? <Path key={name} d={shapes[name]} {...LAYERS[name]} /> : null);
  const [earth, ...overEarth] = Object.keys(LAYERS).map(layer);
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={shapes ? INKS.water : INKS.built} />
      {earth}
      {!shapes?.streets && (
        <Path
          d={dottedGround(frame)}
          {...LINE}
          stroke={INKS.dots}
          strokeWidth={2}
          strokeDasharray={[0.1, DOT_SPACING]}
        />
      )}
      {overEarth}
      {names.towns.map(({ name, x, y }, i) => (
        <Text key={i} x={x} y={y + 3} fill={INKS.label} fontSize={9} {...LETTERING}>
          {name.toUpperCase()}
        </Text>
      ))}
      {names.sights.map(({ name, x, y }, i) => (
        <G key={i}>
          <Circle cx={x} cy={y} r={2.2} fill={INKS.card} stroke={INKS.route} strokeWidth={1.2} />
          <Text x={x} y={y + 11} fill={INKS.label} fontSize={8} {...LETTERING} fontWeight="normal">
            {name}
          </Text>
        </G>
      ))}
      <Polyline
        points={route.map((_stop, i) => `${spots[i].x},${spots[i].y}`).join(' ')}
        {...LINE}
        stroke={INKS.route}
        strokeWidth={1.6}
        strokeDasharray="1 4"
      />
      {rest.map(({ id, index, type }) => (
        <Dot key={id} {...spots[index]} r={4} type={type} />
      ))}
      {numbered.map(({ id, index, type }, i) => (
        <Line
          key={id}
          x1={spots[index].x}
          y1={spots[index].y}
          x2={heads[i].x}
          y2={heads[i].y}
          {...LINE}
          stroke={STOP_COLORS[type]}
          strokeWidth={1.5}
        />
      ))}
      {numbered.map(({ id, type }, i) => (
        <G key={id}>
          <Dot {...heads[i]} r={PIN_RADIUS} type={type} />
          <Text x={heads[i].x} y={heads[i].y + 3.5} fill={ON_STOP_COLOR} fontSize={10} {...LETTERING}>
            {String(i + 1)}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
