import { ScrollView, View } from 'react-native';
import { radius, space, TARGET, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Pill({ title, label, icon, selected = false, role = 'radio', ...rest }) {
  const styles = useStyles();
  const tone = selected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      label={label ?? title}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon glyph={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

/** One of `options`, each `{ value, title, icon?, label? }`. They scroll sideways unless `wrap`. */
export function PillChoice({ label, options, value, onChange, wrap, contentStyle }) {
  const styles = useStyles();
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap, contentStyle]}>
      {options.map(({ value: optionValue, ...option }) => (
        <Pill
          key={String(optionValue)}
          {...option}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
