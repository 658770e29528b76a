import { radius, themedStyles } from '../../theme';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

/** One person's text, under a line that says whose it is. */
export function TextVersion({ whose, text, numberOfLines }) {
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.version}>
      <Text variant="kicker">{whose}</Text>
      <Text selectable numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  version: { paddingVertical: 6, paddingHorizontal: 10, borderRadius: radius.tile, backgroundColor: colors.card },
}));
