import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Polyline, Rect } from 'react-native-svg';
import { Icon } from '..';
import { STOP_COLORS, useTheme } from '../../theme';
import { Route } from '../../theme/icons';

/** A route's shape on dotted paper, filling its parent. `points` are `[x, y, stop type]` from 0 to 100. */
export function RouteSketch({ points }) {
  const { colors } = useTheme();
  const paper = useId();
  return (
    <>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
        <Defs>
          <Pattern id={paper} width={14} height={14} patternUnits="userSpaceOnUse">
            <Circle cx={7} cy={7} r={1.1} fill={colors.accent} opacity={0.45} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={colors.actionTint} />
        <Rect width="100%" height="100%" fill={`url(#${paper})`} />
      </Svg>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="-18 -18 136 136" aria-hidden>
        <Polyline
          points={points.map(([x, y]) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.brown}
          strokeWidth={2.6}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {points.map(([x, y, type], i) => (
          <Circle key={i} cx={x} cy={y} r={6.5} fill={STOP_COLORS[type]} stroke={colors.card} strokeWidth={2.2} />
        ))}
      </Svg>
      {points.length === 0 && (
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <Icon glyph={Route} size={32} tone="action" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
