import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';

/** `tone` is action, brown, warning or danger. */
export function IconTile({ icon, size = 40, tone = 'action' }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: colors[`${tone}Tint`],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={icon} size={size / 2} tone={tone} />
    </View>
  );
}
