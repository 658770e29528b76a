import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';

/** `glyph` is an icon from theme/icons.js. `tone` names a theme colour. */
export const Icon = memo(function Icon({ glyph: Glyph, size = 20, tone = 'text', color, ...rest }) {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={color ?? colors[tone]}
      strokeWidth={2.2}
      aria-hidden
      style={{ flexShrink: 0 }}
      {...rest}
    />
  );
});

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
