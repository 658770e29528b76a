import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, useCallback, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isIdea } from '../../../../domain/trips/ideas.js';
import { Page, RoundButton, Segments, Stack, toast } from '../../components';
import { DayPills } from '../../components/trips/DayPills';
import { useTranslation } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { SideBySide } from '../../map/SideBySide';
import { radius, space, themedStyles, WIDE_FROM } from '../../theme';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { useChosenDay } from '../../hooks/useLocalTime';
import { Ellipsis, Lightbulb, List, Map as MapIcon, Users } from '../../theme/icons';
import { stopIn } from '../../sync/actions';
import { IdeaSheet } from './ideas/IdeaSheet';
import { IdeasPanel } from './ideas/IdeasPanel';
import { Itinerary } from './itinerary/Itinerary';
import { MapSegment } from './MapSegment';
import { useShownTrip } from './shownTrip';
import { SinceLastVisit } from './SinceLastVisit';
import { StreetsProgress } from './StreetsProgress';
import { StopSheet } from './StopSheet';
import { TripMenu } from './TripMenu';

function OpenStop({ stopId, onShowOnMap, onClose }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const stop = stopIn(trip, stopId);
  const isGone = !stop;
  useEffect(() => {
    if (!isGone) return;
    onClose();
    toast(t('trips.stop.gone'));
  }, [isGone, onClose, t]);
  if (isGone) return null;
  if (isIdea(stop))
    return <IdeaSheet trip={trip} idea={stop} onShowOnMap={() => onShowOnMap(stop)} onClose={onClose} />;
  return <StopSheet trip={trip} stop={stop} onShowOnMap={() => onShowOnMap(stop)} onClose={onClose} />;
}

/** Everything around the itinerary, the map and the ideas. It is not given the stops, so editing a stop does not render it again. */
export const TripFrame = memo(function TripFrame({ tripId, title, days, startDate, endDate, timeZone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const { params } = useRoute();
  const [segment, setSegment] = useState('itinerary');
  // Another screen that sends the user here can name the `view` to show.
  const [obeyed, setObeyed] = useState(null);
  if (params !== obeyed) {
    setObeyed(params);
    if (params.view === 'ideas') setSegment('ideas');
  }
  const [chosenDayId, setChosenDayId] = useChosenDay({ days, timeZone });
  const [selectedId, setSelectedId] = useState(null);
  const [tappedPinId, setTappedPinId] = useState(null);
  const [sheet, setSheet] = useState(null);

  const dayId = days.some((day) => day.id === chosenDayId) ? chosenDayId : null;
  const closeSheet = useCallback(() => setSheet(null), []);
  const openStop = useCallback((stopId) => {
    setSelectedId(stopId);
    setSheet('stop');
  }, []);

  function selectPin(stopId) {
    setSelectedId(stopId);
    setTappedPinId(stopId);
  }

  function showOnMap(stop) {
    closeSheet();
    setChosenDayId(stop.dayId);
    if (!wide) setSegment('map');
  }

  const shared = { dayId, selectedId, onOpenStop: openStop };
  const actions = (
    <>
      <RoundButton
        icon={Users}
        label={t('trips.menu.members')}
        onPress={() => navigation.navigate('Members', { tripId })}
      />
      <RoundButton icon={Ellipsis} label={t('trips.menu.title')} onPress={() => setSheet('menu')} />
    </>
  );
  const views = [
    { value: 'itinerary', title: t('trips.detail.itinerary'), icon: List },
    !wide && { value: 'map', title: t('trips.detail.map'), icon: MapIcon },
    { value: 'ideas', title: t('ideas.title'), icon: Lightbulb },
  ].filter(Boolean);
  const view = wide && segment === 'map' ? 'itinerary' : segment;
  const isCovered = view !== 'itinerary';
  const map = <MapSegment {...shared} fitsIdeas={view === 'ideas' && !dayId} onSelect={selectPin} />;

  return (
    <Page wide={wide} scroll={false} kicker={dateRangeText({ startDate, endDate })} title={title} actions={actions}>
      <SideBySide map={wide && map}>
        <Stack gap="xs" style={styles.fill}>
          <Segments options={views} value={view} onChange={setSegment} style={styles.inset} />
          {days.length > 1 && (wide || view !== 'ideas') && (
            <DayPills withAll days={days} value={dayId} onChange={setChosenDayId} contentStyle={styles.pills} />
          )}
          <View style={styles.inset}>
            <SyncNotices tripId={tripId} />
            <SinceLastVisit tripId={tripId} />
            <StreetsProgress tripId={tripId} />
          </View>
          <View style={styles.fill}>
            {/* Stays laid out under the map, so that it keeps its place and can scroll to the tapped pin's stop. */}
            <View style={[styles.fill, isCovered && styles.covered]} aria-hidden={isCovered}>
              <Itinerary {...shared} revealId={tappedPinId} />
            </View>
            {view === 'map' && <View style={[styles.cover, styles.rounded]}>{map}</View>}
            {view === 'ideas' && (
              <View style={styles.cover}>
                <IdeasPanel onOpen={openStop} />
              </View>
            )}
          </View>
        </Stack>
      </SideBySide>
      {sheet === 'stop' && <OpenStop stopId={selectedId} onShowOnMap={showOnMap} onClose={closeSheet} />}
      {sheet === 'menu' && <TripMenu onClose={closeSheet} />}
    </Page>
  );
});

const useStyles = themedStyles(() => ({
  fill: { flex: 1, minWidth: 0 },
  inset: { marginHorizontal: space.md },
  pills: { paddingHorizontal: space.md },
  covered: { opacity: 0, visibility: 'hidden' },
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
  },
  rounded: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
}));
