import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../../../domain/dates.js';
import { can } from '../../../../../domain/permissions.js';
import { Button, RoundButton, Row, Stack, Text } from '../../../components';
import { NoteLine } from '../../../components/StopSummary';
import { t } from '../../../i18n';
import { durationText, kilometresText } from '../../../i18n/format';
import { space } from '../../../theme';
import { MealCheck } from '../slots/MealCheck';
import { ShortenDay } from '../slots/ShortenDay';

function drivingTotal(stops, legs) {
  const dayLegs = stops.map((stop) => legs.get(stop.id)).filter(Boolean);
  const routed = dayLegs.filter((leg) => leg.available);
  if (routed.length === 0) return null;
  const sum = (field) => routed.reduce((total, leg) => total + leg[field], 0);
  return t(routed.length === dayLegs.length ? 'trips.leg.total' : 'trips.leg.partialTotal', { time: durationText(sum('durationS')), distance: kilometresText(sum('distanceM')) });
}

export function DayHead({ trip, row: { day, dayIndex, stops }, legs }) {
  const navigation = useNavigation();
  const number = dayIndex + 1;
  return (
    <Stack gap="sm" testID="day" style={styles.head}>
      <Row>
        <Stack grow gap="none">
          <Text variant="kicker">{t('trips.day', { number })}</Text>
          <Text variant="heading">{formatDate(day.date, 'dddd, D MMMM')}</Text>
          <Text variant="meta">{[t('trips.stopCount', { count: stops.length }), drivingTotal(stops, legs)].filter(Boolean).join(' · ')}</Text>
        </Stack>
        {can(trip.role, 'edit') && (
          <RoundButton icon={NotebookPen} kind="quiet" label={t('trips.note.ofDay', { number })} onPress={() => navigation.navigate('NoteEditor', { tripId: trip.id, dayId: day.id })} />
        )}
      </Row>
      <NoteLine note={day.note} notePrivate={day.notePrivate} />
      <MealCheck trip={trip} day={day} stops={stops} />
    </Stack>
  );
}

export function DayFoot({ trip, row: { day, dayIndex, stops } }) {
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.foot}>
      {can(trip.role, 'edit') && (
        <>
          <Button small kind="soft" icon={Plus} title={t('trips.addStop.title')} label={t('trips.addStop.toDay', { number: dayIndex + 1 })} onPress={() => navigation.navigate('AddStop', { tripId: trip.id, dayId: day.id })} style={styles.add} />
          <ShortenDay trip={trip} day={day} stops={stops} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingBottom: 12 },
  foot: { paddingTop: space.xs, paddingBottom: space.md },
  add: { flexGrow: 1 },
});
