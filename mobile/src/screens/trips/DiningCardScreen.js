import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_LANGUAGES, cardLanguageOf, diningCard } from '../../../../domain/meals/diningCard.js';
import { cityOfDay, whereAt } from '../../../../domain/trips/dayCity.js';
import { Card, Loaded, Meta, Notice, Page, PillChoice, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { useTrip } from '../../sync';
import { space } from '../../theme';
import { Languages } from '../../theme/icons';

/** The card is for the city of the day that it was opened from, or else for where the traveller is now. */
function Cards({ trip, dayId }) {
  const { t } = useTranslation();
  const [city] = useState(() => (dayId ? cityOfDay(trip, dayId) : whereAt(trip, Date.now()).city));
  const local = cardLanguageOf(city);
  const [language, setLanguage] = useState(local ?? 'en');
  const { headline, paragraphs, rightToLeft, english } = diningCard(language);
  const options = CARD_LANGUAGES.map(({ code, name }) => ({ value: code, title: name }));
  const first = options.find(({ value }) => value === (local ?? 'en'));
  // The language picks the right glyphs for Japanese, and the right voice for a screen reader.
  const script = { lang: language, accessibilityLanguage: language };
  const direction = rightToLeft && styles.rightToLeft;

  return (
    <>
      <PillChoice
        label={t('meals.card.language')}
        options={[first, ...options.filter((option) => option !== first)]}
        value={language}
        onChange={setLanguage}
      />
      {!local && language === 'en' && (
        <Notice message={t(`meals.card.${city.countryCode ? 'noLanguage' : 'noCountry'}`, { city: city.name })} />
      )}
      {english && <Meta icon={Languages}>{t('meals.card.machineTranslated')}</Meta>}
      <Card style={styles.card}>
        <Text variant="title" tone="action" style={[styles.headline, direction]} {...script}>
          {headline}
        </Text>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} style={[styles.paragraph, direction]} {...script}>
            {paragraph}
          </Text>
        ))}
      </Card>
      {english && (
        <Stack gap="sm" style={styles.english}>
          <Text variant="kicker">{t('meals.card.english')}</Text>
          <Text variant="strong">{english.headline}</Text>
          {english.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Stack>
      )}
    </>
  );
}

export default function DiningCardScreen({ route }) {
  const { t } = useTranslation();
  // The phone may go to the kitchen with the waiter.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Page title={t('meals.card.title')}>
      <Loaded query={useTrip(route.params.tripId)}>{(trip) => <Cards trip={trip} dayId={route.params.dayId} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: space.md },
  headline: { lineHeight: 38, letterSpacing: 0 },
  paragraph: { fontSize: 21, lineHeight: 30, fontWeight: '500' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  english: { paddingHorizontal: space.xs },
});
