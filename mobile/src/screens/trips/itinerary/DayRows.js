import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { formatDate } from '../../../../../domain/dates.js';
import { can } from '../../../../../domain/permissions.js';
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

function DaySummary({ stops }) {
  const parts = [t('trips.stopCount', { count: stops.length }), drivingTotal(stops, useContext(Legs))];
  return <Text variant="meta">{parts.filter(Boolean).join(' · ')}</Text>;
}

// Rows are made anew by every edit, but a day and its stops keep their identity unless it touched them.
const showsSameDay = (a, b) =>
  a.trip.role === b.trip.role &&
  a.row.day === b.row.day &&
  a.row.dayIndex === b.row.dayIndex &&
  shallow(a.row.stops, b.row.stops);

const DayTitle = memo(function DayTitle({ trip, row: { day, dayIndex, stops } }) {
  const navigation = useNavigation();
  const number = dayIndex + 1;
  return (
    <>
      <Row>
        <Stack grow gap="none">
          <Text variant="kicker">{t('trips.day', { number })}</Text>
          <Text variant="heading">{formatDate(day.date, 'dddd, D MMMM')}</Text>
          <DaySummary stops={stops} />
        </Stack>
        {can(trip.role, 'edit') && (
          <RoundButton
            icon={NotebookPen}
            kind="quiet"
            label={t('trips.note.ofDay', { number })}
            onPress={() => navigation.navigate('NoteEditor', { tripId: trip.id, dayId: day.id })}
          />
        )}
      </Row>
      <NoteLine note={day.note} notePrivate={day.notePrivate} />
    </>
  );
}, showsSameDay);

export const DayHead = ({ trip, row }) => (
  <Stack gap="sm" testID="day" style={styles.head}>
    <DayTitle trip={trip} row={row} />
    <MealCheck trip={trip} day={row.day} stops={row.stops} />
  </Stack>
);

export const DayFoot = memo(function DayFoot({ trip, row: { day, dayIndex, stops } }) {
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.foot}>
      {can(trip.role, 'edit') && (
        <>
          <Button
            small
            kind="soft"
            icon={Plus}
            title={t('trips.addStop.title')}
            label={t('trips.addStop.toDay', { number: dayIndex + 1 })}
            onPress={() => navigation.navigate('AddStop', { tripId: trip.id, dayId: day.id })}
            style={styles.add}
          />
          <ShortenDay trip={trip} day={day} stops={stops} />
        </>
      )}
    </Row>
  );
}, showsSameDay);

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingBottom: 12 },
  foot: { paddingTop: space.xs, paddingBottom: space.md },
  add: { flexGrow: 1 },
});
