import { lazy, memo, Suspense, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { deviceDate } from '../../../../domain/dates.js';
import { hasEnded, tripPhase } from '../../../../domain/trips/today.js';
import { useNewsCounts } from '../../api/tripNews';
import { Button, Loaded, Page, Placeholder, RoundButton, Stack, Text, useBottomClearance } from '../../components';
import { EatNowButton } from '../../components/meals/EatNowButton';
import { AdBanner } from '../../components/ui/AdBanner';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { useTranslation } from '../../i18n';
import { NewerVersion } from '../../offline/NewerVersion';
import { useSession } from '../../store/session';
import { useTripCards } from '../../sync';
import { space } from '../../theme';
import { KeptPhotosNotice } from '../../components/photos/phoneOnlyPhotos';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { Luggage, Plus, Ticket } from '../../theme/icons';
import { TripCard } from './TripCard';

// The list must open even when the offer's code cannot be fetched.
const RecoveryOffer = lazy(() => import('./RecoveryOffer').catch(() => ({ default: () => null })));

const lacksRecoveryCode = ({ user }) => user?.recoveryCodeAt === null && !user.recoveryOfferDismissed;

export function TripsScreen({ navigation }) {
  const { data, error, refetch } = useTripCards();
  return (
    <TripList
      cards={useWhileFocused(data)}
      today={deviceDate(new Date())}
      error={error}
      refetch={refetch}
      navigation={navigation}
    />
  );
}

const TripList = memo(function TripList({ cards, today, error, refetch, navigation }) {
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);
  const offersRecovery = useSession(lacksRecoveryCode);
  const paddingBottom = useBottomClearance({ tab: true });
  const newsCounts = useNewsCounts(cards);
  const firstPast = cards?.find((trip) => hasEnded(trip, today));
  const firstCurrent = cards?.find((trip) => tripPhase(trip, today) === 'current');
  const create = () => navigation.navigate('TripEditor');
  // It goes before the past trips, so that years of them do not bury it.
  const join = (
    <Button title={t('trips.list.join')} icon={Ticket} kind="plain" onPress={() => navigation.navigate('Join')} />
  );

  function refresh() {
    setRefreshing(true);
    refetch().finally(() => setRefreshing(false));
  }

  const renderTrip = ({ item }) => (
    <Stack gap="sm">
      {item === firstPast && join}
      {item === firstPast && <Text variant="kicker">{t('trips.list.past')}</Text>}
      <TripCard trip={item} today={today} newsCount={newsCounts?.[item.id]} navigation={navigation} />
      {item === firstCurrent && <EatNowButton tripId={item.id} small={false} />}
    </Stack>
  );

  return (
    <Page
      tab
      scroll={false}
      kicker={t('trips.list.kicker')}
      title={t('trips.list.title')}
      actions={<RoundButton icon={Plus} kind="primary" label={t('trips.list.new')} onPress={create} />}
    >
      <Stack style={styles.notices}>
        <SyncNotices />
        <KeptPhotosNotice />
        <NewerVersion />
      </Stack>
      <FlatList
        data={cards}
        renderItem={renderTrip}
        initialNumToRender={4}
        windowSize={7}
        refreshing={refreshing}
        onRefresh={refresh}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListEmptyComponent={
          <Loaded query={{ data: cards, error, refetch }}>
            {() => (
              <Placeholder
                icon={Luggage}
                title={t('trips.list.emptyTitle')}
                message={t('trips.list.emptyMessage')}
                action={{ title: t('trips.list.emptyAction'), icon: Plus, onPress: create }}
              />
            )}
          </Loaded>
        }
        ListFooterComponent={
          <Stack>
            {!firstPast && join}
            <Suspense>{offersRecovery && cards && <RecoveryOffer />}</Suspense>
            <AdBanner />
          </Stack>
        }
      />
    </Page>
  );
});

const styles = StyleSheet.create({
  notices: { paddingHorizontal: space.md },
  list: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.md },
});
