import { Text as NativeText } from 'react-native';
import { MAX_TEXT_SCALE, themedStyles, TYPE } from '../../theme';

const DEFAULT_TONES = { meta: 'muted', kicker: 'brown' };

/** `variant` names an entry of TYPE, and `tone` a theme colour. */
export function Text({ variant = 'body', tone = DEFAULT_TONES[variant] ?? 'text', center, style, ...rest }) {
  const styles = useStyles();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      aria-level={variant === 'heading' ? 2 : undefined}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles[variant], styles[`${tone}Tone`], center && styles.center, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ...TYPE,
  ...Object.fromEntries(Object.entries(colors).map(([tone, color]) => [`${tone}Tone`, { color }])),
  center: { textAlign: 'center' },
}));
