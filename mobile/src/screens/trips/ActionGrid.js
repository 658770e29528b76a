import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile, Text, Touchable } from '../../components';
import { space } from '../../theme';

const LEAST_CELL_WIDTH = 70;

/** `actions` are `{ title, icon, tone, onPress }`. Larger text gets fewer columns. */
export function ActionGrid({ actions }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(5, Math.floor((width - 2 * space.md) / (LEAST_CELL_WIDTH * fontScale)));
  return (
    <View style={styles.grid}>
      {actions.map(({ title, icon, tone, onPress }) => (
        <Touchable
          key={title}
          label={title}
          onPress={onPress}
          style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }]}
        >
          <IconTile icon={icon} tone={tone} size={46} />
          <Text variant="label" center style={styles.title}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginVertical: space.sm },
  cell: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  title: { fontSize: 12, lineHeight: 15 },
});
