import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, TARGET, themedStyles } from '../../theme';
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

/** Keeps the chosen pill of a sideways list in its middle. Gives the list's props, and each pill's `onLayout`. */
function useChosenInView(value) {
  const list = useRef(null);
  const layout = useRef({ width: 0, middles: new Map() });

  function reveal(animated) {
    const { width, middles } = layout.current;
    if (width > 0 && middles.has(value))
      list.current?.scrollTo({ x: Math.max(0, middles.get(value) - width / 2), animated });
  }
  const revealSmoothly = useEffectEvent(() => reveal(true));
  useEffect(() => {
    revealSmoothly();
  }, [value]);

  function onLayout({ nativeEvent }) {
    layout.current.width = nativeEvent.layout.width;
    reveal(false);
  }
  const onPillLayout =
    (pillValue) =>
    ({ nativeEvent: { layout: box } }) => {
      layout.current.middles.set(pillValue, box.x + box.width / 2);
      if (pillValue === value) reveal(false);
    };
  return [{ ref: list, onLayout }, onPillLayout];
}

/**
 * One of `options`, each `{ value, title, icon?, label? }`. Unless `wrap`, they scroll sideways out to the edges of
 * the padded page or card. Where the parent has no padding, `contentStyle` gives it.
 */
export function PillChoice({ label, options, value, onChange, wrap, contentStyle }) {
  const styles = useStyles();
  const [listProps, onPillLayout] = useChosenInView(value);
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap ? styles.wrap : styles.padded, contentStyle]}>
      {options.map(({ value: optionValue, ...option }) => (
        <Pill
          key={String(optionValue)}
          {...option}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={wrap ? undefined : onPillLayout(optionValue)}
        />
      ))}
    </View>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      {...listProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, !contentStyle && styles.bleed]}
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
  padded: { paddingHorizontal: space.md },
  bleed: { marginHorizontal: -space.md },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
