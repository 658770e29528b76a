import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const KEY = 'static-map';

/** Whether a static map still waits for its code or its tiles. */
export const useIsMapDrawing = () => useIsFetching({ queryKey: [KEY] }) > 0;

/**
 * A map that does not move, filling its parent. It takes the `points`, `centre` and `clearTop` of
 * domain/geo/staticMap, and with `light` ignores the theme. The code that reads tiles is large, so it loads on first use.
 */
export function StaticMap(props) {
  const { colors } = useTheme();
  const [size, setSize] = useState(null);
  const { data: Drawing } = useQuery({
    queryKey: [KEY, 'code'],
    queryFn: async () => (await import('./StaticMapDrawing')).StaticMapDrawing,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  // A covered screen has no size, and its maps must not be drawn again when it is back.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) });
  return (
    <View aria-hidden testID="static-map" onLayout={measure} style={[styles.fill, { backgroundColor: colors.line }]}>
      {Drawing && size && <Drawing {...props} {...size} queryKey={KEY} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, overflow: 'hidden' } });
