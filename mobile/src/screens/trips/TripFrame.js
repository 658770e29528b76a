import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Page, RoundButton, Segments, Stack, toast } from '../../components';
import { DayPills } from '../../components/trips/DayPills';
import { useTranslation } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { SideBySide } from '../../map/SideBySide';
import { radius, space, themedStyles, WIDE_FROM } from '../../theme';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { useChosenDay } from '../../hooks/useLocalTime';
import { Ellipsis, List, Map as MapIcon, Users } from '../../theme/icons';
import { Itinerary } from './itinerary/Itinerary';
import { MapSegment } from './MapSegment';
import { useShownTrip } from './shownTrip';
import { StreetsProgress } from './StreetsProgress';
import { StopSheet } from './StopSheet';
import { TripMenu } from './TripMenu';

function OpenStop({ stopId, onShowOnMap, onClose }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const stop = trip.stops.find(({ id }) => id === stopId);
  const isGone = !stop;
  useEffect(() => {
    if (!isGone) return;
    onClose();
    toast(t('trips.stop.gone'));
  }, [isGone, onClose, t]);
  if (isGone) return null;
  return <StopSheet trip={trip} stop={stop} onShowOnMap={() => onShowOnMap(stop)} onClose={onClose} />;
}

/** Everything around the itinerary and the map. It is not given the stops, so editing a stop does not render it again. */
export const TripFrame = memo(function TripFrame({ tripId, title, days, startDate, endDate, timeZone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const [segment, setSegment] = useState('itinerary');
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
    setSegment('map');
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
    { value: 'map', title: t('trips.detail.map'), icon: MapIcon },
  ];
  const map = <MapSegment {...shared} onSelect={selectPin} />;
  const mapShown = !wide && segment === 'map';

  return (
    <Page wide={wide} scroll={false} kicker={dateRangeText({ startDate, endDate })} title={title} actions={actions}>
      <SideBySide map={wide && map}>
        <Stack gap="xs" style={styles.fill}>
          {!wide && <Segments options={views} value={segment} onChange={setSegment} style={styles.inset} />}
          {days.length > 1 && (
            <DayPills withAll days={days} value={dayId} onChange={setChosenDayId} contentStyle={styles.pills} />
          )}
          <View style={styles.inset}>
            <SyncNotices tripId={tripId} />
            <StreetsProgress tripId={tripId} />
          </View>
          <View style={styles.fill}>
            {/* Stays laid out under the map, so that it keeps its place and can scroll to the tapped pin's stop. */}
            <View style={[styles.fill, mapShown && styles.covered]} aria-hidden={mapShown}>
              <Itinerary {...shared} revealId={tappedPinId} />
            </View>
            {mapShown && <View style={styles.cover}>{map}</View>}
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
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
}));
