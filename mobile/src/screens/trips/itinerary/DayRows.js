import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../../../domain/dates.js';
import { Button, RoundButton, Row, Stack, Text } from '../../../components';
import { NoteLine } from '../../../components/StopSummary';
import { t } from '../../../i18n';
import { durationText, kilometresText } from '../../../i18n/format';
import { space } from '../../../theme';
import { MealCheck } from '../slots/MealCheck';
import { ShortenDay } from '../slots/ShortenDay';
import { Legs } from './Legs';

function drivingTotal(stops, legs) {
  const dayLegs = stops.map((stop) => legs.get(stop.id)).filter(Boolean);
  const routed = dayLegs.filter((leg) => leg.available);
  if (routed.length === 0) return null;
  const sum = (field) => routed.reduce((total, leg) => total + leg[field], 0);
  return t(routed.length === dayLegs.length ? 'trips.leg.total' : 'trips.leg.partialTotal', {
    time: durationText(sum('durationS')),
    distance: kilometresText(sum('distanceM')),
  });
}

const DayName = memo(function DayName({ tripId, day, number, editable, summary }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Stack grow gap="none">
        <Text variant="kicker">{t('trips.day', { number })}</Text>
        <Text variant="heading">{formatDate(day.date, 'dddd, D MMMM')}</Text>
        <Text variant="meta">{summary}</Text>
      </Stack>
      {editable && (
        <RoundButton
          icon={NotebookPen}
          kind="quiet"
          label={t('trips.note.ofDay', { number })}
          onPress={() => navigation.navigate('NoteEditor', { tripId, dayId: day.id })}
        />
      )}
    </Row>
  );
});

export function DayHead({ row: { trip, day, dayIndex, stops, editable } }) {
  const summary = [t('trips.stopCount', { count: stops.length }), drivingTotal(stops, useContext(Legs))];
  return (
    <Stack gap="sm" testID="day" style={styles.head}>
      <DayName
        tripId={trip.id}
        day={day}
        number={dayIndex + 1}
        editable={editable}
        summary={summary.filter(Boolean).join(' · ')}
      />
      <NoteLine note={day.note} notePrivate={day.notePrivate} />
      <MealCheck trip={trip} day={day} stops={stops} />
    </Stack>
  );
}

const AddStop = memo(function AddStop({ tripId, dayId, number }) {
  const navigation = useNavigation();
  return (
    <Button
      small
      kind="soft"
      icon={Plus}
      title={t('trips.addStop.title')}
      label={t('trips.addStop.toDay', { number })}
      onPress={() => navigation.navigate('AddStop', { tripId, dayId })}
      style={styles.add}
    />
  );
});

export const DayFoot = ({ row: { trip, day, dayIndex, stops, editable } }) => (
  <Row wrap style={styles.foot}>
    {editable && <AddStop tripId={trip.id} dayId={day.id} number={dayIndex + 1} />}
    {editable && <ShortenDay trip={trip} day={day} stops={stops} />}
  </Row>
);

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingBottom: 12 },
  foot: { paddingTop: space.xs, paddingBottom: space.md },
  add: { flexGrow: 1 },
});
