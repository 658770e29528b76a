import { memo, useEffect, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useDiningGuide, useTripHours } from '../../../api/meals';
import { Button, Notice, SafetyNotice, Stack, useBottomClearance } from '../../../components';
import { i18n, useTranslation } from '../../../i18n';
import { space } from '../../../theme';
import { DraftOffer } from '../draft/DraftOffer';
import { useShownTrip } from '../shownTrip';
import { HiddenNotice } from '../../../components/trips/HiddenNotice';
import { useIsPlus } from '../../../store/session';
import { Globe } from '../../../theme/icons';
import { OfflineReadiness } from './OfflineReadiness';
import { TodayCard } from './TodayCard';
import { Cell, Dragging } from './Cell';
import { CommunityOffer } from './CommunityOffer';
import { CopyCheck } from './CopyCheck';
import { DayFoot, DayHead } from './DayRows';
import { DragOverlay } from './DragOverlay';
import { itineraryRows } from './rows';
import { StopRow } from './StopRow';
import { useStopDrag } from './useStopDrag';

// Keeps the scroll position when another member adds a stop above it, except at the top, where new notices must show.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 8 };
const REVEAL_RETRY_MS = 150;

const say = (key) => i18n.t(`community.differs.${key}`);

/** Tells the owner that the public sees an older version of the trip. Only they get `hasUnpublishedChanges`. */
function PublishedNotice({ trip }) {
  const navigation = useNavigation();
  const isPlus = useIsPlus();
  if (!trip.hasUnpublishedChanges) return null;
  return (
    <Notice icon={Globe} title={say('title')} message={say(isPlus ? 'message' : 'needsPlus')}>
      <Button
        small
        kind="card"
        title={say('review')}
        onPress={() => navigation.navigate('Publish', { tripId: trip.id })}
      />
    </Notice>
  );
}

const Footer = memo(function Footer(trip) {
  return (
    <Stack gap="sm">
      <OfflineReadiness trip={trip} />
      <SafetyNotice />
    </Stack>
  );
});

/** Only current and upcoming trips have their hours loaded in the background, so an open trip asks for its own. */
const LoadHours = memo(function LoadHours({ tripId }) {
  useDiningGuide(tripId);
  return null;
});

export const Itinerary = memo(function Itinerary({ dayId, selectedId, revealId, onOpenStop }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const drag = useStopDrag();
  const { attachFrame, attachList } = drag;
  const hours = useTripHours(trip.id);
  const rows = useMemo(() => itineraryRows(trip, { dayId, selectedId, hours }), [trip, dayId, selectedId, hours]);
  const paddingBottom = useBottomClearance();

  useEffect(() => {
    const index = drag.indexOfRow(revealId);
    if (index >= 0) drag.scrollToIndex({ index, viewPosition: 0.4 });
  }, [drag, revealId]);

  // A far row has no known height yet, so the list goes near it and then tries again.
  function approach({ index, averageItemLength }) {
    drag.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => drag.scrollToIndex({ index, viewPosition: 0.4 }), REVEAL_RETRY_MS);
  }

  function renderRow({ item: row }) {
    if (row.kind === 'head') return <DayHead row={row} onOpenStop={onOpenStop} />;
    if (row.kind === 'foot') return <DayFoot row={row} onOpenStop={onOpenStop} />;
    return <StopRow row={row} drag={drag} onOpen={onOpenStop} />;
  }

  return (
    <View ref={attachFrame} collapsable={false} style={styles.fill}>
      <Dragging value={drag}>
        <FlatList
          CellRendererComponent={Cell}
          ref={attachList}
          testID="itinerary"
          data={rows}
          renderItem={renderRow}
          initialNumToRender={4}
          maxToRenderPerBatch={2}
          updateCellsBatchingPeriod={16}
          windowSize={5}
          // Android would detach the dragged row once it scrolls out of view, which cancels the drag.
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          maintainVisibleContentPosition={KEEP_PLACE}
          onScroll={drag.onScroll}
          onContentSizeChange={drag.onContentSizeChange}
          onScrollToIndexFailed={approach}
          contentContainerStyle={[styles.list, { paddingBottom }]}
          ListHeaderComponentStyle={styles.header}
          ListHeaderComponent={
            <>
              <HiddenNotice trip={trip} />
              <PublishedNotice trip={trip} />
              <CopyCheck trip={trip} hours={hours} onShowStop={onOpenStop} />
              <TodayCard trip={trip} hours={hours} onShowStop={onOpenStop} />
              <Notice tone="action" title={t('trips.note.ofTrip')} message={trip.note} />
              <DraftOffer trip={trip} />
              <CommunityOffer trip={trip} />
            </>
          }
          ListFooterComponent={<Footer id={trip.id} startDate={trip.startDate} endDate={trip.endDate} />}
        />
      </Dragging>
      <LoadHours tripId={trip.id} />
      <DragOverlay drag={drag} stops={trip.stops} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.sm },
  list: { paddingHorizontal: space.md },
});
