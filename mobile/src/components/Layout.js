import { View } from 'react-native';
import { space } from '../theme';

/** `gap` names a step of `space`. */
export const Stack = ({ gap = 'md', grow, style, ...rest }) => (
  <View style={[{ gap: space[gap] ?? 0 }, grow && { flex: 1, minWidth: 0 }, style]} {...rest} />
);

export const Row = ({ gap = 'sm', wrap, style, ...rest }) => (
  <Stack
    gap={gap}
    style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    {...rest}
  />
);
