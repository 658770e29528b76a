import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ON_STOP_COLOR, STOP_COLORS, useTheme } from '../../theme';

const PIN_COLORS = [STOP_COLORS.restaurant, STOP_COLORS.food_truck, STOP_COLORS.lodging];
const PIN = 'M0 0C-3-5-10-10-10-17a10 10 0 1 1 20 0C10-10 3-5 0 0z';

/** A landscape for a trip with no cover photo. The same destination always gets the same one. */
export const CoverArt = memo(function CoverArt({ seed }) {
  const { colors } = useTheme();
  const number = [...seed].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) % 9973, 7);
  const vary = (salt, range) => (number * salt) % range;
  const hill = (y, salt) =>
    `M0 ${y}Q${60 + vary(salt, 80)} ${y - 26 - vary(salt, 24)} 220 ${y - 4}T420 ${y - 14}V130H0z`;
  const pins = [95, 195, 295].map((x, i) => ({ x: x + vary(i + 3, 30), y: 84 + vary(i * 5 + 7, 22) }));
  const path = pins.map(({ x, y }) => `S${x - 45} ${y + 14} ${x} ${y}`).join('');

  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 120" preserveAspectRatio="xMidYMax slice" aria-hidden>
      <Rect width={400} height={120} fill={number % 2 ? colors.actionTint : colors.brownTint} />
      <Circle cx={240 + vary(11, 80)} cy={56} r={18} fill={STOP_COLORS.food_truck} opacity={0.3} />
      <Path d={hill(74, 13)} fill={colors.accent} opacity={0.28} />
      <Path d={hill(104, 29)} fill={colors.accent} opacity={0.42} />
      <Path
        d={`M-10 112${path}S390 104 410 84`}
        fill="none"
        stroke={colors.brown}
        strokeWidth={2}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      {pins.map(({ x, y }, i) => (
        <G key={i} transform={`translate(${x} ${y})`}>
          <Path d={PIN} fill={PIN_COLORS[(i + number) % PIN_COLORS.length]} />
          <Circle cy={-17} r={4} fill={ON_STOP_COLOR} />
        </G>
      ))}
    </Svg>
  );
});
