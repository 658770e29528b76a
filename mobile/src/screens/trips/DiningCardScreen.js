import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DINERS } from '../../../../domain/meals/diners.js';
import { CARD_LANGUAGES, cardLanguageOf, diningCard } from '../../../../domain/meals/diningCard.js';
import { cityOfDay, whereAt } from '../../../../domain/trips/dayCity.js';
import { Button, LoadingPage, Notice, Page, PillChoice, RoundButton, Row } from '../../components';
import { DiningCard } from '../../components/meals/DiningCard';
import { ForExport } from '../../components/ui/ForExport';
import { useImageExport } from '../../hooks/useImageExport';
import { useTranslation } from '../../i18n';
import { HAS_PHOTO_LIBRARY, saveImage } from '../../services/saveImage';
import { shareFile } from '../../services/share';
import { useUser } from '../../store/session';
import { useTrip } from '../../sync';
import { space } from '../../theme';
import { Pencil, Share2 } from '../../theme/icons';

// Saving the profile needs a connection, so until there is a profile the card can speak for anybody.
const ANYBODY = DINERS.map((who) => ({ who, avoids: [] }));

// iOS's usual way to capture a view fails on one that is much taller than the screen.
const TALL_VIEW = { useRenderInContext: true };

function LanguageChoice({ first, ...choice }) {
  const { t } = useTranslation();
  const option = (value) => ({ value, title: t(`diners.languages.${value}`) });
  const others = CARD_LANGUAGES.filter((code) => code !== first).map(option);
  others.sort((a, b) => a.title.localeCompare(b.title));
  return <PillChoice label={t('meals.card.language')} options={[option(first), ...others]} {...choice} />;
}

/** The card is for the city of the day that it was opened from, or else for where the traveller is now. */
function Cards({ trip, dayId, onEditDiners }) {
  const { t } = useTranslation();
  const [city] = useState(() => (dayId ? cityOfDay(trip, dayId) : whereAt(trip, Date.now()).city));
  const local = cardLanguageOf(city);
  const [language, setLanguage] = useState(local ?? 'en');
  const [who, setWho] = useState(null);
  const [width, setWidth] = useState(0);
  const saved = useUser()?.diners;
  const diners = saved?.length > 0 ? saved : ANYBODY;
  const diner = diners.find((one) => one.who === who) ?? diners[0];
  const fileName = t('diners.card.fileName', { language: t(`diners.languages.${language}`) });
  const [image, exporting] = useImageExport(fileName, t('diners.card.failed'), TALL_VIEW);

  return (
    <Page
      title={t('meals.card.title')}
      actions={<RoundButton icon={Pencil} label={t('diners.title')} onPress={onEditDiners} />}
    >
      <View>
        <LanguageChoice first={local ?? 'en'} value={language} onChange={setLanguage} />
        {diners.length > 1 && (
          <PillChoice
            label={t('diners.card.whose')}
            options={diners.map((one) => ({ value: one.who, title: t(`diners.card.for.${one.who}`) }))}
            value={diner.who}
            onChange={setWho}
          />
        )}
      </View>
      {!local && language === 'en' && (
        <Notice message={t(`meals.card.${city.countryCode ? 'noLanguage' : 'noCountry'}`, { city: city.name })} />
      )}
      <View style={styles.image} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ForExport ref={image} width={width}>
          <DiningCard card={diningCard(language, diner)} language={language} />
        </ForExport>
      </View>
      <Row>
        <Button
          kind="soft"
          title={t('diners.card.save')}
          busy={exporting.isPending}
          onPress={() => exporting.mutate(saveImage)}
          style={styles.save}
        />
        {HAS_PHOTO_LIBRARY && (
          <RoundButton icon={Share2} label={t('diners.card.share')} onPress={() => exporting.mutate(shareFile)} />
        )}
      </Row>
    </Page>
  );
}

export default function DiningCardScreen({ route, navigation }) {
  const { t } = useTranslation();
  const trip = useTrip(route.params.tripId);
  // The phone may go to the kitchen with the waiter.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!trip.data) return <LoadingPage title={t('meals.card.title')} query={trip} />;
  return <Cards trip={trip.data} dayId={route.params.dayId} onEditDiners={() => navigation.navigate('Diners')} />;
}

const styles = StyleSheet.create({
  // The card brings the page's margins itself, so that its image has them too.
  image: { margin: -space.md },
  save: { flex: 1 },
});
