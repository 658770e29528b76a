import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import Luggage from 'lucide-react-native/icons/luggage';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLegs } from '../../api/legs';
import { Loaded, Page, Placeholder, RoundButton, Segments, Stack } from '../../components';
import { DayPills } from '../../components/DayPills';
import { Lingering } from '../../components/Sheet';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { t } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { leaveScreen } from '../../navigation/actions';
import { useTrip } from '../../sync';
import { radius, space, themedStyles, WIDE_FROM } from '../../theme';
import { Itinerary } from './itinerary/Itinerary';
import { Legs } from './itinerary/Legs';
import { MapSegment } from './MapSegment';
import { SyncNotices } from './slots/SyncNotices';
import { useToday } from './slots/useToday';
import { StopSheet } from './StopSheet';
import { TripMenu } from './TripMenu';

// Changes to a longer trip are drawn in slices, so that they never hold up scrolling.
const MOST_STOPS_AT_ONCE = 150;

export default function TripScreen({ route, navigation }) {
  const { tripId } = route.params;
  const query = useTrip(tripId);
  const latest = useWhileFocused(query.data);
  const deferred = useDeferredValue(latest);
  const trip = deferred?.id === tripId && latest?.stops.length > MOST_STOPS_AT_ONCE ? deferred : latest;
  if (trip) return <OpenTrip key={tripId} trip={trip} navigation={navigation} />;
  return (
    <Page>
      <SyncNotices tripId={tripId} />
      {query.error?.status === 404 ? (
        <Placeholder
          icon={Luggage}
          tone="brown"
          title={t('trips.gone.title')}
          message={t('trips.gone.message')}
          action={{ title: t('trips.gone.back'), kind: 'soft', onPress: () => leaveScreen(navigation) }}
        />
      ) : (
        <Loaded query={{ ...query, data: undefined }} />
      )}
    </Page>
  );
}

const ViewChoice = memo(function ViewChoice(choice) {
  const options = [
    { value: 'itinerary', title: t('trips.detail.itinerary'), icon: List },
    { value: 'map', title: t('trips.detail.map'), icon: MapIcon },
  ];
  return <Segments options={options} style={useStyles().inset} {...choice} />;
});

const OpenTrip = memo(function OpenTrip({ trip, navigation }) {
  const styles = useStyles();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const today = useToday(trip);
  const tripId = trip.id;
  const legs = useLegs(trip.days, trip.stops, { tripId });
  const [segment, setSegment] = useState('itinerary');
  const [chosenDayId, setChosenDayId] = useState(() => trip.days.find((day) => day.date === today)?.id ?? null);
  const [selectedId, setSelectedId] = useState(null);
  const [tappedPinId, setTappedPinId] = useState(null);
  const [sheet, setSheet] = useState(null);
  const [timesOpened, setTimesOpened] = useState(0);

  const dayId = trip.days.some((day) => day.id === chosenDayId) ? chosenDayId : null;
  const sheetStop = sheet === 'stop' && trip.stops.find((stop) => stop.id === selectedId);
  const closeSheet = useCallback(() => setSheet(null), []);
  const openStop = useCallback((stopId) => {
    setSelectedId(stopId);
    setSheet('stop');
    setTimesOpened((count) => count + 1);
  }, []);

  function selectPin(stopId) {
    setSelectedId(stopId);
    setTappedPinId(stopId);
  }

  function showOnMap() {
    closeSheet();
    setChosenDayId(sheetStop.dayId);
    setSegment('map');
  }

  const shared = { trip, dayId, selectedId, onOpenStop: openStop };
  const actions = useMemo(
    () => (
      <>
        <RoundButton
          icon={Users}
          label={t('trips.menu.members')}
          onPress={() => navigation.navigate('Members', { tripId })}
        />
        <RoundButton icon={Ellipsis} label={t('trips.menu.title')} onPress={() => setSheet('menu')} />
      </>
    ),
    [navigation, tripId],
  );
  const map = <MapSegment {...shared} legs={legs} onSelect={selectPin} />;
  const mapShown = !wide && segment === 'map';

  return (
    <Page wide={wide} scroll={false} kicker={dateRangeText(trip)} title={trip.title} actions={actions}>
      <View style={styles.panes}>
        <Stack gap="xs" style={wide ? styles.sidePane : styles.fill}>
          {!wide && <ViewChoice value={segment} onChange={setSegment} />}
          {trip.days.length > 1 && (
            <DayPills withAll days={trip.days} value={dayId} onChange={setChosenDayId} contentStyle={styles.pills} />
          )}
          <View style={styles.inset}>
            <SyncNotices tripId={tripId} />
          </View>
          <View style={styles.fill}>
            {/* Stays laid out under the map, so that it keeps its place and can scroll to the tapped pin's stop. */}
            <View style={[styles.fill, mapShown && styles.covered]} aria-hidden={mapShown}>
              <Legs value={legs}>
                <Itinerary {...shared} revealId={tappedPinId} />
              </Legs>
            </View>
            {mapShown && <View style={styles.cover}>{map}</View>}
          </View>
        </Stack>
        {wide && <View style={styles.mapPane}>{map}</View>}
      </View>
      {sheetStop && (
        <Lingering key={timesOpened} onGone={closeSheet}>
          <StopSheet trip={trip} stop={sheetStop} onShowOnMap={showOnMap} onClose={closeSheet} />
        </Lingering>
      )}
      {sheet === 'menu' && <TripMenu trip={trip} onClose={closeSheet} />}
    </Page>
  );
});

const useStyles = themedStyles(() => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  sidePane: { width: 460 },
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
  mapPane: { flex: 1, marginRight: space.md, marginBottom: space.md, overflow: 'hidden', borderRadius: radius.card },
}));
