import { useEffect } from 'react';
import { FlatList } from 'react-native';
import { useHistory } from '../../api/members';
import { Loaded, LoadFailure, Loading, Page, Placeholder, useBottomClearance } from '../../components';
import { useLoadMore } from '../../hooks/useLoadMore';
import { useTranslation } from '../../i18n';
import { useTrip } from '../../sync';
import { space } from '../../theme';
import { RotateCcwClock as History } from '../../theme/icons';
import { ChangeCard } from './ChangeCard';

function Changes({ trip }) {
  const { t } = useTranslation();
  const history = useHistory(trip);
  const paddingBottom = useBottomClearance();
  const { refetch, fetchNextPage, isFetchingNextPage, isFetchNextPageError } = history;
  const loadMore = useLoadMore(history);

  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, trip.revision]);

  return (
    <FlatList
      tabIndex={0}
      data={history.data}
      extraData={trip}
      keyExtractor={({ revision, kind, targetId }) => `${revision} ${kind} ${targetId}`}
      renderItem={({ item }) => <ChangeCard change={item} trip={trip} />}
      onEndReached={loadMore}
      contentContainerStyle={{ padding: space.md, paddingTop: space.sm, paddingBottom, gap: space.sm }}
      ListEmptyComponent={
        <Loaded query={history}>
          {() => (
            <Placeholder
              icon={History}
              title={t('members.history.emptyTitle')}
              message={t('members.history.emptyMessage')}
            />
          )}
        </Loaded>
      }
      ListFooterComponent={
        <>
          {isFetchingNextPage && <Loading />}
          {isFetchNextPageError && <LoadFailure error={history.error} onRetry={fetchNextPage} />}
        </>
      }
    />
  );
}

export default function HistoryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useTrip(params.tripId);
  return (
    <Page scroll={false} kicker={query.data?.title} title={t('members.history.title')}>
      <Loaded query={query}>{(trip) => <Changes trip={trip} />}</Loaded>
    </Page>
  );
}
