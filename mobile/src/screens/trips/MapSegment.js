import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { can } from '../../../../domain/permissions.js';
import { stopState } from '../../../../domain/trips/stopState.js';
import { useTripHours } from '../../api/meals';
import { Button, Card } from '../../components';
import { StopSummary } from '../../components/StopSummary';
import { TripMap } from '../../components/TripMap';
import { t } from '../../i18n';
import { space } from '../../theme';
import { useShownLegs, useShownTrip } from './shownTrip';

const BUTTON_ROOM = 48;

export function MapSegment({ dayId, selectedId, onSelect, onOpenStop }) {
  const trip = useShownTrip();
  const legs = useShownLegs();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const hours = useTripHours(trip.id);
  const stateOf = useCallback((stop) => stopState(trip, stop, hours), [trip, hours]);
  const selected = trip.stops.find((stop) => stop.id === selectedId && (!dayId || stop.dayId === dayId));
  const addStop = () => navigation.navigate('AddStop', { tripId: trip.id, dayId: dayId ?? trip.days[0].id });

  return (
    <>
      <TripMap
        days={trip.days}
        stops={trip.stops}
        legs={legs}
        dayId={dayId}
        destination={trip}
        stateOf={stateOf}
        selectedId={selected?.id}
        onPinPress={onSelect}
        onMapPress={() => onSelect(null)}
        insets={{ top: BUTTON_ROOM, bottom: bottom + (selected ? cardHeight + space.md : 0) }}
        style={StyleSheet.absoluteFill}
      />
      {can(trip.role, 'edit') && (
        <Button small icon={Plus} title={t('trips.addStop.title')} onPress={addStop} style={styles.add} />
      )}
      {selected && (
        <View
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          style={[styles.overlay, { bottom: bottom + space.md }]}
        >
          <Card onPress={() => onOpenStop(selected.id)} testID="pin-card" style={styles.card}>
            <StopSummary stop={selected} state={stateOf(selected)} number={selected.orderIndex + 1} noteLines={1} />
          </Card>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  add: { position: 'absolute', top: 12, left: 12 },
  card: { width: '100%', maxWidth: 460 },
});
