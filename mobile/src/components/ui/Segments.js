import { View } from 'react-native';
import { radius, TARGET, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between views of one thing. `options` are `{ value, title, icon? }`. */
export function Segments({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'action' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.title}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon && <Icon glyph={option.icon} size={16} tone={tone} />}
            <Text variant="label" tone={tone} center style={styles.title}>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  segment: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
  },
  title: { flexShrink: 1 },
  selected: { backgroundColor: colors.actionTint },
}));
