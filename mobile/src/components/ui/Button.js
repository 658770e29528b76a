import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'action', tone: 'onAction' },
  soft: { ground: 'actionTint', tone: 'action' },
  secondary: { ground: 'brownTint', tone: 'brown' },
  danger: { ground: 'dangerTint', tone: 'danger' },
  plain: { tone: 'action' },
  card: { ground: 'card', tone: 'text' },
  quiet: { tone: 'muted' },
};

export function Button({ title, label, icon, kind = 'primary', small, busy, disabled, style, ...rest }) {
  const { colors } = useTheme();
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable
      label={label ?? title}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, small && styles.small, { backgroundColor: colors[ground] }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon glyph={icon} size={18} tone={tone} />
      )}
      <Text variant={small ? 'label' : 'strong'} tone={tone} center style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export function RoundButton({ icon, kind = 'card', style, ...rest }) {
  const { colors, shadow } = useTheme();
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable style={[styles.round, { backgroundColor: colors[ground] }, kind === 'card' && shadow, style]} {...rest}>
      <Icon glyph={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  small: { minHeight: TARGET, borderRadius: radius.pill, gap: 6 },
  title: { flexShrink: 1 },
  round: { width: TARGET, height: TARGET, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
