import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasLocation } from '../../../../domain/geo/points.js';
import { reachKmFrom } from '../../../../domain/places/explore.js';
import { cityOfDay } from '../../../../domain/trips/dayCity.js';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { endsOfDay } from '../../../../domain/trips/legs.js';
import { can } from '../../../../domain/trips/members.js';
import { stopState } from '../../../../domain/trips/stopState.js';
import { useTripHours } from '../../api/meals';
import { Button, Card, Text, toast } from '../../components';
import { StopSummary } from '../../components/trips/StopSummary';
import { TripMap } from '../../components/trips/TripMap';
import { useLandmarks } from '../../hooks/useLandmarks';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/session';
import { space } from '../../theme';
import { Plus } from '../../theme/icons';
import { SightRow } from '../../components/places/ResultRow';
import { useShownLegs, useShownTrip } from './shownTrip';
import { AddChoiceButton } from './AddChoiceButton';
import { stopFieldsOf } from './venues';

const BUTTON_ROOM = 48;
// A map that spans a journey stacks each city's pins, and the top one must stay clear of the button.
const STACK_ROOM = 44;

/** Choosing a stop brings it into view. Another member's new stop must not move the map under the reader. */
function useSelectOwnNewStop(stops, onSelect) {
  const userId = useUser()?.id;
  const known = useRef(stops);
  useEffect(() => {
    const knownIds = new Set(known.current.map(({ id }) => id));
    known.current = stops;
    const added = stops.findLast((stop) => !knownIds.has(stop.id) && stop.updatedBy === userId && hasLocation(stop));
    if (added) onSelect(added.id);
  }, [stops, userId, onSelect]);
}

export function MapSegment({ dayId, selectedId, onSelect, onOpenStop }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const legs = useShownLegs();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const hours = useTripHours(trip.id);
  const stateOf = useCallback((stop) => stopState(trip, stop, hours), [trip, hours]);
  const day = trip.days.find(({ id }) => id === dayId);
  const isOnMap = (stop) =>
    !day || stop.dayId === dayId || Object.values(endsOfDay(trip, day)).some((end) => end?.id === stop.id);
  const selected = trip.stops.find((stop) => stop.id === selectedId && isOnMap(stop));
  useSelectOwnNewStop(trip.stops, onSelect);

  const hasJourney = trip.stops.some((stop) => isJourney(stop) && (!day || stop.dayId === dayId));
  const city = cityOfDay(trip, dayId);
  const { landmarks, onViewChange } = useLandmarks(city, trip.stops, reachKmFrom(city, city));
  const [sightId, setSightId] = useState(null);
  const sight = !selected && landmarks.find(({ id }) => id === sightId);
  function choose({ stopId = null, landmark }) {
    onSelect(stopId);
    setSightId(landmark?.id);
  }

  const dayIndex = Math.max(
    0,
    trip.days.findIndex(({ id }) => id === dayId),
  );
  const dayToAddTo = can(trip.role, 'edit') ? { id: trip.days[dayIndex].id, number: dayIndex + 1 } : undefined;
  const addStop = () => navigation.navigate('AddStop', { tripId: trip.id, dayId: dayToAddTo.id });

  return (
    <>
      <TripMap
        days={trip.days}
        stops={trip.stops}
        legs={legs}
        dayId={dayId}
        destination={city}
        stateOf={stateOf}
        landmarks={landmarks}
        selectedId={(selected || sight)?.id}
        onPinPress={(stopId) => choose({ stopId })}
        onLandmarkPress={(landmark) => choose({ landmark })}
        onMapPress={() => choose({})}
        onViewChange={onViewChange}
        insets={{
          top: BUTTON_ROOM + (hasJourney ? STACK_ROOM : 0),
          bottom: bottom + (selected || sight ? cardHeight + space.md : 0),
        }}
        style={StyleSheet.absoluteFill}
      />
      {dayToAddTo && <Button small icon={Plus} title={t('trips.addStop.title')} onPress={addStop} style={styles.add} />}
      {(selected || sight) && (
        <View
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          style={[styles.overlay, { bottom: bottom + space.md }]}
        >
          {sight ? (
            <LandmarkCard sight={sight} tripId={trip.id} day={dayToAddTo} style={styles.card} />
          ) : (
            <Card onPress={() => onOpenStop(selected.id)} testID="pin-card" style={styles.card}>
              <StopSummary stop={selected} state={stateOf(selected)} number={selected.orderIndex + 1} noteLines={1} />
            </Card>
          )}
        </View>
      )}
    </>
  );
}

/** A sight that was tapped on the map. With a `day`, one more tap adds it there. */
function LandmarkCard({ sight, tripId, day, style }) {
  const { t } = useTranslation();
  const fields = { ...stopFieldsOf(sight), dayId: day?.id };
  const onAdded = () => toast(t('trips.addStop.added', { title: fields.title, number: day.number }));
  return (
    <Card testID="landmark-card" style={style}>
      {day && <Text variant="kicker">{t('map.addToDay', { number: day.number })}</Text>}
      <SightRow
        sight={{ ...sight, distanceM: undefined }}
        note={
          sight.listedNearby > 0
            ? t('search.sights.listed', { count: sight.listedNearby })
            : t('search.sights.noneListed')
        }
        end={day && <AddChoiceButton tripId={tripId} fields={fields} onAdded={onAdded} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  add: { position: 'absolute', top: 12, left: 12 },
  card: { width: '100%', maxWidth: 460 },
});
