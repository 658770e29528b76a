import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { withTitlesForReader } from '../../../../domain/community/masking.js';
import { hasLocation } from '../../../../domain/geo/points.js';
import { routeNames } from '../../../../domain/trips/dayCity.js';
import { useCommunityTrip } from '../../api/community';
import { useLegs } from '../../api/legs';
import {
  Button,
  Card,
  Loaded,
  Notice,
  Page,
  Placeholder,
  RoundButton,
  Row,
  SafetyNotice,
  Segments,
  Stack,
  Text,
} from '../../components';
import { CommunityCard } from '../../components/community/CommunityCard';
import { ReportButton } from '../../components/community/ReportButton';
import { DayPills } from '../../components/trips/DayPills';
import { TripMap } from '../../components/trips/TripMap';
import { useTranslation } from '../../i18n';
import { routeText } from '../../i18n/format';
import { useUser } from '../../store/session';
import { radius, space } from '../../theme';
import { CalendarPlus, CopyPlus, EyeOff, List, Map as MapIcon, MapPinOff, Share2 } from '../../theme/icons';
import { CopySheet } from './CopySheet';
import { PublicItinerary, PublicStop, shareTrip } from './PublicItinerary';
import { addToTrip, PublicStopSheet } from './PublicStopSheet';
import { SaveTripButton } from './SaveTripButton';

const ROOM_FOR_CARD = { top: 0, bottom: 160 };

function PublicMap({ trip: { days, stops, places, mealReports }, legs, dayId, onOpenStop }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(null);
  const shown = stops.filter((stop) => hasLocation(stop) && (!dayId || stop.dayId === dayId));
  const selected = shown.find((stop) => stop.id === selectedId);
  if (shown.length === 0)
    return (
      <Placeholder icon={MapPinOff} title={t('community.view.noPins')} message={t('community.view.nothingToMap')} />
    );
  return (
    <View style={styles.map}>
      <TripMap
        {...{ days, stops, legs, dayId }}
        selectedId={selected?.id}
        onPinPress={setSelectedId}
        onMapPress={() => setSelectedId(null)}
        insets={selected && ROOM_FOR_CARD}
        style={StyleSheet.absoluteFill}
      />
      {selected && (
        <Card testID="pin-card" style={styles.pinCard} {...(onOpenStop && { onPress: () => onOpenStop(selected) })}>
          <PublicStop stop={selected} places={places} report={mealReports[selected.placeId]} noteLines={2} />
        </Card>
      )}
    </View>
  );
}

function PublishedTrip({ published }) {
  const { t } = useTranslation();
  const trip = useMemo(() => withTitlesForReader(published, t), [published, t]);
  const navigation = useNavigation();
  const signedIn = Boolean(useUser());
  const [segment, setSegment] = useState('itinerary');
  const [dayId, setDayId] = useState(null);
  const [openStop, setOpenStop] = useState(null);
  const [copying, setCopying] = useState(false);
  const legs = useLegs(trip.days, trip.stops, { travelMode: trip.travelMode });
  const view = { trip, legs, dayId, onOpenStop: signedIn ? setOpenStop : undefined };

  const addDay = ({ day, stops }) =>
    signedIn &&
    stops.length > 0 && (
      <Button
        small
        kind="soft"
        icon={CalendarPlus}
        title={t('community.view.addDay')}
        label={t('community.view.addDayLabel', { number: day.number })}
        onPress={() => addToTrip(navigation, stops, trip.places, day.note)}
      />
    );

  const header = (
    <>
      {trip.isOwn && <Notice tone="action" message={t('community.view.own')} />}
      {!dayId && <CommunityCard trip={trip} />}
      <SafetyNotice />
      {trip.note && !dayId ? <Text>{trip.note}</Text> : null}
    </>
  );
  const report = signedIn && !trip.isOwn ? <ReportButton targetType="trip" targetId={trip.id} /> : null;
  const copy = signedIn
    ? { title: t('community.view.copy'), onPress: () => setCopying(true) }
    : { title: t('community.view.signIn'), onPress: () => navigation.navigate('SignIn') };

  return (
    <Page
      kicker={t('community.view.kicker')}
      title={routeText(routeNames(trip))}
      scroll={false}
      actions={
        <Row>
          {signedIn && !trip.isOwn && <SaveTripButton trip={trip} />}
          <RoundButton icon={Share2} label={t('community.view.share')} onPress={() => shareTrip(trip)} />
        </Row>
      }
      footer={<Button icon={CopyPlus} {...copy} />}
    >
      <Segments
        value={segment}
        onChange={setSegment}
        style={styles.segments}
        options={[
          { value: 'itinerary', title: t('community.view.itinerary'), icon: List },
          { value: 'map', title: t('community.view.map'), icon: MapIcon },
        ]}
      />
      <DayPills withAll days={trip.days} value={dayId} onChange={setDayId} contentStyle={styles.days} />
      {segment === 'map' ? (
        <Stack grow gap="sm" style={styles.mapSegment}>
          <PublicMap {...view} />
          <SafetyNotice />
        </Stack>
      ) : (
        <PublicItinerary key={dayId} {...view} header={header} dayAction={addDay} ListFooterComponent={report} />
      )}
      {openStop && <PublicStopSheet stop={openStop} places={trip.places} onClose={() => setOpenStop(null)} />}
      {copying && <CopySheet trip={trip} onClose={() => setCopying(false)} />}
    </Page>
  );
}

export default function CommunityTripScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useCommunityTrip(route.params.id);
  const signedIn = Boolean(useUser());
  // A trip that was unpublished while it was open goes from the screen too.
  const gone = query.error?.status === 404;
  if (query.data && !gone) return <PublishedTrip published={query.data} />;

  const onward = signedIn
    ? { title: t('community.view.browse'), onPress: () => navigation.popTo('Community') }
    : { title: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') };
  return (
    <Page title={t('community.view.kicker')}>
      {gone && !query.error.data?.state ? (
        <Placeholder
          icon={EyeOff}
          title={t('community.view.goneTitle')}
          message={t('community.view.gone')}
          action={onward}
        />
      ) : (
        <Loaded query={{ error: query.error, refetch: query.refetch }} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.md },
  days: { paddingHorizontal: space.md, paddingVertical: space.xs },
  mapSegment: { paddingHorizontal: space.md },
  map: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  pinCard: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
});
