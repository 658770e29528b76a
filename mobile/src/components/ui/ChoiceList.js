import { Card, Icon, Labelled, Stack, Text, Touchable } from '..';
import { radius, space, TARGET, themedStyles } from '../../theme';
import { Circle, CircleCheck } from '../../theme/icons';

/** One of a few options that each need a sentence: `{ value, title, detail }`. */
export function ChoiceList({ label, options, value, onChange, error }) {
  const styles = useStyles();
  return (
    <Labelled label={label} error={error}>
      <Card role="radiogroup" aria-label={label} style={styles.card}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <Icon glyph={chosen ? CircleCheck : Circle} tone={chosen ? 'action' : 'muted'} />
              <Stack grow gap="none">
                <Text variant="strong">{option.title}</Text>
                <Text variant="meta">{option.detail}</Text>
              </Stack>
            </Touchable>
          );
        })}
      </Card>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: space.sm, gap: 0 },
  option: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.actionTint },
}));
