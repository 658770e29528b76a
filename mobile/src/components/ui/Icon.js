import { memo } from 'react';
import { useTheme } from '../../theme';

/** `glyph` is one lucide icon, imported by its own path. `tone` names a theme colour. */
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
