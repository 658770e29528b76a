import Svg, { Circle, G, Line, Path, Polyline, Rect, Text } from 'react-native-svg';
import { PALETTES } from '../../../../map/palette.js';
import { ON_STOP_COLOR, STOP_COLORS } from '../../../theme';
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
const LETTER_WIDTH = 6.5;
const MOST_TOWNS = 6;
const DOT_SPACING = 12;

/** Stands in for streets, as on the app's own map. */
const dottedGround = ({ width, height }) =>
  Array.from({ length: height / DOT_SPACING + 1 }, (_, row) => `M6 ${6 + row * DOT_SPACING}H${width}`).join('');

/** The largest towns whose names fit in the frame, clear of the pins and of each other. */
function townsWithRoom(towns, pinSpots, { width, height }) {
  const taken = pinSpots.map((spot) => ({ ...spot, reach: PIN_RADIUS }));
  const named = [];
  for (const town of [...towns].sort((a, b) => b.rank - a.rank)) {
    const { x, y } = town;
    const reach = (town.name.length * LETTER_WIDTH) / 2 + 4;
    const isClear = (other) => Math.abs(other.x - x) > other.reach + reach || Math.abs(other.y - y) > 18;
    if (Math.min(x, width - x) > reach && Math.min(y, height - y) > 12 && [...taken, ...named].every(isClear))
      named.push({ ...town, reach });
  }
  return named.slice(0, MOST_TOWNS);
}

const Dot = ({ x, y, r, type }) => (
  <Circle cx={x} cy={y} r={r} fill={STOP_COLORS[type]} stroke={ON_STOP_COLOR} strokeWidth={1.5} />
);

/** Drawn in SVG, because a WebView captures as black on Android. Without `shapes` the pins stand on plain ground. */
export function PosterMap({ frame, route, pins: { numbered, rest }, shapes }) {
  const { width, height, spots } = frame;
  const heads = keepApart(
    numbered.map(({ index }) => spots[index]),
    frame,
  );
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
      {townsWithRoom(shapes?.towns ?? [], [...heads, ...rest.map(({ index }) => spots[index])], frame).map(
        ({ name, x, y }, i) => (
          <Text key={i} x={x} y={y + 3} fill={INKS.label} fontSize={9} {...LETTERING}>
            {name.toUpperCase()}
          </Text>
        ),
      )}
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
