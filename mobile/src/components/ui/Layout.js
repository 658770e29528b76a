import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** `gap` names a step of `space`. */
export const Stack = ({ gap = 'md', grow, style, ...rest }) => (
  <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />
);

export const Row = ({ gap = 'sm', wrap, style, ...rest }) => (
  <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
);

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])));

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
