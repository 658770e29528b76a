import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { hasLocation } from '../../../../domain/geo/points.js';
import { homeOf } from '../../../../domain/community/masking.js';
import { FEED_SORTS, TRIP_LENGTHS } from '../../../../domain/community/publishing.js';
import { useCommunityFeed } from '../../api/community';
import {
  LoadFailure,
  Loading,
  Notice,
  Page,
  PillChoice,
  Placeholder,
  RoundButton,
  Row,
  Stack,
  TextField,
  toast,
  toastError,
  useBottomClearance,
} from '../../components';
import { useDebounced } from '../../hooks/useDebounced';
import { useLoadMore } from '../../hooks/useLoadMore';
import { useTranslation } from '../../i18n';
import { currentPosition } from '../../services/location';
import { useUser } from '../../store/session';
import { space } from '../../theme';
import { CommunityCard } from '../../components/community/CommunityCard';
import { Bookmark, Route, Search, SlidersHorizontal, Sparkles, WifiOff } from '../../theme/icons';
import { ActiveFilters, FilterPanel, NO_FILTERS } from './FeedFilters';

const LONGEST_SEARCH = 200;

/** `order` is `{ sort, near? }`. Nearest starts from the phone's position, or else from home. */
function useFeedOrder() {
  const { t } = useTranslation();
  const home = homeOf(useUser());
  const [order, setOrder] = useState({ sort: 'newest' });
  async function sortBy(sort) {
    if (sort !== 'nearest') return setOrder({ sort });
    const near = (await currentPosition({ ask: true })) ?? home;
    return hasLocation(near) ? setOrder({ sort, near }) : toast(t('community.feed.needsPosition'));
  }
  return [order, (sort) => sortBy(sort).catch(toastError)];
}

function NothingListed({ narrowed, onClear, onDraft }) {
  const { t } = useTranslation();
  const [title, message] = narrowed ? ['noMatchTitle', 'noMatch'] : ['noneTitle', 'none'];
  const action = narrowed
    ? { title: t('community.feed.clear'), kind: 'soft', onPress: onClear }
    : { title: t('drafts.title'), icon: Sparkles, onPress: onDraft };
  return (
    <Placeholder
      icon={narrowed ? Search : Route}
      title={t(`community.feed.${title}`)}
      message={t(`community.feed.${message}`)}
      action={action}
    />
  );
}

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const paddingBottom = useBottomClearance();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({ ...NO_FILTERS, cityId: route.params?.cityId });
  const [filtering, setFiltering] = useState(false);
  const [order, sortBy] = useFeedOrder();
  const q = useDebounced(`${filters.destination ?? ''} ${text}`.trim().slice(0, LONGEST_SEARCH));
  const { cityId, tag, dedicated, length } = filters;
  const feed = useCommunityFeed({ q, cityId, tag, dedicated, ...TRIP_LENGTHS[length], ...order });
  const loadMore = useLoadMore(feed);

  // A trip whose copy count rose between two pages can be on both.
  const trips = [...new Map(feed.data?.pages.flatMap((page) => page.items).map((trip) => [trip.id, trip])).values()];
  const filterCount = Object.values(filters).filter(Boolean).length;
  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));

  function toggleFilters() {
    setFiltering(!filtering);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  function clear() {
    setText('');
    setFilters(NO_FILTERS);
  }

  const header = (
    <Stack gap="xs">
      <PillChoice
        label={t('community.feed.sort')}
        options={FEED_SORTS.map((value) => ({ value, title: t(`community.feed.sorts.${value}`) }))}
        value={order.sort}
        onChange={sortBy}
      />
      {filtering ? (
        <FilterPanel filters={filters} onChange={changeFilters} onClose={toggleFilters} />
      ) : (
        <ActiveFilters filters={filters} onChange={changeFilters} />
      )}
      {feed.isRefetchError && (
        <Notice icon={WifiOff} message={feed.error.offline ? t('community.feed.stale') : feed.error.message} />
      )}
    </Stack>
  );

  function footer() {
    if (feed.isLoadingError) return <LoadFailure error={feed.error} onRetry={feed.refetch} />;
    if (feed.isFetchNextPageError) return <LoadFailure error={feed.error} onRetry={feed.fetchNextPage} />;
    if (feed.isPending || feed.hasNextPage || (feed.isPlaceholderData && trips.length === 0)) return <Loading />;
    if (trips.length > 0) return null;
    const draft = () => navigation.navigate('TripEditor', { ...(cityId && { cityId }), next: 'draft' });
    // A city with no trips is an empty feed too, and the draft is for that city.
    const narrowed = Boolean(q) || filterCount > (cityId ? 1 : 0);
    return <NothingListed narrowed={narrowed} onClear={clear} onDraft={draft} />;
  }

  return (
    <Page
      title={t('community.title')}
      kicker={t('community.kicker')}
      scroll={false}
      actions={
        <RoundButton
          icon={Bookmark}
          label={t('community.saved.title')}
          onPress={() => navigation.navigate('SavedTrips')}
        />
      }
    >
      <Row style={styles.search}>
        <Stack grow>
          <TextField
            hideLabel
            icon={Search}
            label={t('community.feed.search')}
            value={text}
            onChange={setText}
            maxLength={LONGEST_SEARCH}
            autoCorrect={false}
            returnKeyType="search"
          />
        </Stack>
        <RoundButton
          icon={SlidersHorizontal}
          kind={filterCount > 0 ? 'primary' : 'card'}
          label={t(filterCount > 0 ? 'community.feed.filtersOn' : 'community.feed.filters', { count: filterCount })}
          aria-expanded={filtering}
          onPress={toggleFilters}
        />
      </Row>
      <FlatList
        ref={list}
        data={trips}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item }) => (
          <CommunityCard trip={item} onPress={() => navigation.navigate('CommunityTrip', { id: item.id })} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer()}
        onEndReached={loadMore}
        refreshing={false}
        onRefresh={feed.refetch}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
  list: { paddingHorizontal: space.md, gap: 12 },
});
