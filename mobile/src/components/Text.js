import { Text as NativeText } from 'react-native';
import { TYPE, useTheme } from '../theme';

const DEFAULT_TONES = { meta: 'muted', kicker: 'brown' };

/** `variant` names an entry of TYPE, and `tone` a theme colour. */
export function Text({ variant = 'body', tone = DEFAULT_TONES[variant] ?? 'text', center, style, ...rest }) {
  const { colors } = useTheme();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      aria-level={variant === 'heading' ? 2 : undefined}
      style={[TYPE[variant], { color: colors[tone] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
