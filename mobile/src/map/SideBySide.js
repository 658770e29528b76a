import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme';

/** A list, with the `map` beside it if there is one. Without a map the list has the whole width. */
export function SideBySide({ map, children }) {
  return (
    <View style={styles.panes}>
      <View style={map ? styles.beside : styles.alone}>{children}</View>
      {map ? <View style={styles.map}>{map}</View> : null}
    </View>
  );
}

/** Holds the card of a tapped pin at the foot of a map, `bottom` above its edge. */
export function MapCard({ bottom = 0, onHeight, children }) {
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.foot, { bottom: bottom + space.md }]}
    >
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1, minWidth: 0 },
  beside: { width: 460 },
  map: { flex: 1, marginRight: space.md, marginBottom: space.md, overflow: 'hidden', borderRadius: radius.card },
  foot: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 460 },
});
