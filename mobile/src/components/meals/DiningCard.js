import { View } from 'react-native';
import { Card, Meta, Stack, Text } from '..';
import { useTranslation } from '../../i18n';
import { radius, space, themedStyles } from '../../theme';
import { Languages } from '../../theme/icons';

/** The `large` ones are for the kitchen, and their lists are tinted. */
function Sections({ sections, rightToLeft, large, script }) {
  const styles = useStyles();
  const size = large && styles.large;
  const line = (text, style) => (
    <Text style={[size, rightToLeft && styles.rightToLeft, style]} {...script}>
      {text}
    </Text>
  );
  return sections.map(({ kind, text, items = [] }) => (
    <View key={kind} style={[styles.section, large && styles[kind]]}>
      {text && line(text, items.length > 0 && styles.bold)}
      {items.map((item) => (
        <View key={item} style={[styles.item, rightToLeft && styles.reversed]}>
          <Text style={size}>•</Text>
          {line(item, styles.grow)}
        </View>
      ))}
    </View>
  ));
}

// The language picks the right glyphs for Chinese and Japanese, and the right voice for a screen reader.
const scriptOf = (language) => ({ lang: language, accessibilityLanguage: language });

/** A card from `diningCard`, in type that can be read across a counter, with its English below. */
export function DiningCard({ card, language }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headline, sections, rightToLeft, english } = card;
  const script = scriptOf(language);
  return (
    <View style={styles.page}>
      {english && <Meta icon={Languages}>{t('meals.card.machineTranslated')}</Meta>}
      <Card style={styles.card}>
        <Text variant="title" tone="action" style={[styles.headline, rightToLeft && styles.rightToLeft]} {...script}>
          {headline}
        </Text>
        <Sections large sections={sections} rightToLeft={rightToLeft} script={script} />
      </Card>
      {english && (
        <Stack gap="sm" style={styles.english}>
          <Text variant="kicker">{t('meals.card.english')}</Text>
          <Text variant="strong" {...scriptOf('en')}>
            {english.headline}
          </Text>
          <Sections sections={english.sections} script={scriptOf('en')} />
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page, padding: space.md, gap: space.md },
  card: { padding: 20, gap: space.md },
  headline: { lineHeight: 38, letterSpacing: 0 },
  large: { fontSize: 20, lineHeight: 30, fontWeight: '500' },
  section: { gap: space.xs },
  foods: { backgroundColor: colors.brownTint, borderRadius: radius.field, padding: 12 },
  questions: { backgroundColor: colors.actionTint, borderRadius: radius.field, padding: 12, gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  reversed: { flexDirection: 'row-reverse' },
  grow: { flex: 1 },
  bold: { fontWeight: '700' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  english: { paddingHorizontal: space.xs },
}));
