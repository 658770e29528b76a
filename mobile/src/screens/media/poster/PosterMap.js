import Svg, { Circle, G, Path, Polyline, Rect, Text } from 'react-native-svg';
import { PALETTES } from '../../../../map/palette.js';
import { ON_STOP_COLOR, STOP_COLORS } from '../../../theme';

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

/** Drawn in SVG, because a WebView captures as black on Android. Without `shapes` the pins stand on plain ground. */
export const PosterMap = ({ frame: { width, height, spots }, stops, shapes }) => (
  <Svg width={width} height={height}>
    <Rect width={width} height={height} fill={shapes ? INKS.water : INKS.built} />
    {Object.entries(LAYERS).map(([name, paint]) =>
      shapes?.[name] ? <Path key={name} d={shapes[name]} {...paint} /> : null,
    )}
    <Polyline
      points={spots
        .slice(0, stops.length)
        .map(({ x, y }) => `${x},${y}`)
        .join(' ')}
      {...LINE}
      stroke={INKS.route}
      strokeWidth={2}
      strokeDasharray="1 5"
    />
    {stops.map((stop, i) => (
      <G key={stop.id}>
        <Circle
          cx={spots[i].x}
          cy={spots[i].y}
          r={11}
          fill={STOP_COLORS[stop.type]}
          stroke={ON_STOP_COLOR}
          strokeWidth={2}
        />
        <Text
          x={spots[i].x}
          y={spots[i].y + 4}
          fill={ON_STOP_COLOR}
          fontSize={11}
          fontFamily="sans-serif"
          fontWeight="bold"
          textAnchor="middle"
        >
          {String(i + 1)}
        </Text>
      </G>
    ))}
  </Svg>
);
