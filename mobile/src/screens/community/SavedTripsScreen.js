import { FlatList, StyleSheet } from 'react-native';
import { useSavedTrips, useTripSaving } from '../../api/community';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  LoadingPage,
  Notice,
  Page,
  Placeholder,
  RoundButton,
  toast,
  toastError,
  toastWithUndo,
  useBottomClearance,
} from '../../components';
import { CommunityCard } from '../../components/community/CommunityCard';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { Bookmark, BookmarkCheck, EyeOff, WifiOff } from '../../theme/icons';

function SavedTrip({ saved: { id, trip }, onOpen }) {
  const { t } = useTranslation();
  const { mutateAsync: setSaved } = useTripSaving(id);
  async function remove() {
    await setSaved(false);
    if (trip) toastWithUndo(t('community.saved.removed'), () => setSaved(true));
    else toast(t('community.saved.removed'));
  }
  const onPress = () => remove().catch(toastError);

  if (!trip)
    return (
      <Card>
        <ListRow
          start={<IconTile icon={EyeOff} tone="brown" />}
          title={t('community.view.goneTitle')}
          detail={t('community.saved.unavailable')}
        />
        <Button small kind="soft" title={t('community.saved.remove')} onPress={onPress} />
      </Card>
    );
  return (
    <>
      <CommunityCard trip={trip} onPress={onOpen} />
      <RoundButton
        icon={BookmarkCheck}
        kind="primary"
        label={t('community.saved.removeNamed', { title: trip.title })}
        onPress={onPress}
        style={styles.bookmark}
      />
    </>
  );
}

export default function SavedTripsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSavedTrips();
  const paddingBottom = useBottomClearance();
  const title = t('community.saved.title');
  if (!query.data) return <LoadingPage title={title} query={query} />;

  const { error } = query;
  const empty = (
    <Placeholder
      icon={Bookmark}
      title={t('community.saved.noneTitle')}
      message={t('community.saved.none')}
      action={{ title: t('community.view.browse'), onPress: () => navigation.popTo('Community') }}
    />
  );
  return (
    <Page title={title} kicker={t('community.title')} scroll={false}>
      <FlatList
        data={query.data}
        renderItem={({ item }) => (
          <SavedTrip saved={item} onOpen={() => navigation.navigate('CommunityTrip', { id: item.id })} />
        )}
        ListHeaderComponent={
          error && <Notice icon={WifiOff} message={error.offline ? t('community.feed.stale') : error.message} />
        }
        ListEmptyComponent={empty}
        refreshing={false}
        onRefresh={query.refetch}
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, gap: 12 },
  bookmark: { position: 'absolute', top: space.sm, right: space.sm },
});
