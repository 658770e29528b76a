import { FlatList, StyleSheet } from 'react-native';
import { useSavedPlaces } from '../../api/places';
import { Card, Loaded, Notice, Page, Placeholder, useBottomClearance } from '../../components';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { Bookmark, WifiOff } from '../../theme/icons';
import { OpenablePlaceRow } from './ResultRows';

const renderPlace = ({ item }) => (
  <Card style={styles.card}>
    <OpenablePlaceRow place={item} />
  </Card>
);

export default function SavedPlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSavedPlaces();
  const paddingBottom = useBottomClearance();
  const explore = { title: t('explore.saved.find'), onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }) };
  return (
    <Page title={t('explore.saved.title')} scroll={false}>
      <Loaded query={query}>
        {(places) => (
          <FlatList
            data={places}
            renderItem={renderPlace}
            contentContainerStyle={[styles.list, { paddingBottom }]}
            ListHeaderComponent={query.error ? <Notice icon={WifiOff} message={t('explore.cachedCopy')} /> : null}
            ListEmptyComponent={
              <Placeholder
                icon={Bookmark}
                title={t('explore.saved.none')}
                message={t('explore.saved.hint')}
                action={explore}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingTop: space.xs, gap: space.sm },
  card: { paddingVertical: space.sm },
});
