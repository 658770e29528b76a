import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  brown: ['brown', 'onBrown'],
  green: ['action', 'onAction'],
  soft: ['actionTint', 'action'],
  softBrown: ['brownTint', 'brown'],
  warning: ['warningTint', 'warning'],
  danger: ['dangerTint', 'danger'],
  neutral: ['page', 'muted'],
};

export function Badge({ title, icon, kind = 'brown', style }) {
  const { colors } = useTheme();
  const [ground, tone] = KINDS[kind];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }, style]}>
      {icon && <Icon glyph={icon} size={13} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
  title: { fontSize: 12, flexShrink: 1 },
});
