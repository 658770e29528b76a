import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useState } from 'react';
import { formatDate } from '../../../../../domain/dates.js';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { Button, RoundButton, Row, Stack, Text } from '../../../components';
import { NoteLine } from '../../../components/trips/StopSummary';
import { i18n, useTranslation } from '../../../i18n';
import { durationText, kilometresText, shortDay } from '../../../i18n/format';
import { space } from '../../../theme';
import { useShownLegs, useShownTrip } from '../shownTrip';
import { NotebookPen, Plus, Route } from '../../../theme/icons';
import { ShortenSheet } from '../ShortenSheet';
import { MealCheck } from './MealCheck';

function drivingTotal(dayLegs) {
  const routed = dayLegs.filter((leg) => leg.available);
  if (routed.length === 0) return null;
  const sum = (field) => routed.reduce((total, leg) => total + leg[field], 0);
  return i18n.t(routed.length === dayLegs.length ? 'trips.leg.total' : 'trips.leg.partialTotal', {
    time: durationText(sum('durationS')),
    distance: kilometresText(sum('distanceM')),
  });
}

function DaySummary({ dayId, stopCount }) {
  const { t } = useTranslation();
  const legs = [...useShownLegs().values()];
  const dayLegs = legs.filter(({ to }) => to.dayId === dayId);
  const summary = [t('trips.stopCount', { count: stopCount }), drivingTotal(dayLegs)].filter(Boolean).join(' · ');
  // When other drives have times, one without would look like a bug, so the summary says why.
  const leavesMap = dayLegs.some(({ reason }) => reason === 'no_coverage') && legs.some(({ available }) => available);
  return leavesMap ? `${summary}\n${t('trips.leg.beyondMap')}` : summary;
}

export function DayHead({ row: { tripId, day, number, stopCount, mealStates, editable } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm" testID="day" style={styles.head}>
      <Row>
        <Stack grow gap="none">
          <Text variant="kicker">{t('trips.day', { number })}</Text>
          <Text variant="heading">{formatDate(day.date, 'dddd, D MMMM')}</Text>
          <Text variant="meta">
            <DaySummary dayId={day.id} stopCount={stopCount} />
          </Text>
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
      <NoteLine note={day.note} notePrivate={day.notePrivate} />
      <MealCheck day={day} states={mealStates} editable={editable} />
    </Stack>
  );
}

/** Reads the trip only while the sheet is open, so that edits do not render the button again. */
function OpenShortening({ day, onClose }) {
  const trip = useShownTrip();
  return <ShortenSheet tripId={trip.id} day={day} stops={stopsOfDay(trip.stops, day.id)} onClose={onClose} />;
}

function ShortenDay({ day }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        kind="secondary"
        icon={Route}
        title={t('routes.shorten')}
        label={t('routes.shortenDay', { day: shortDay(day.date) })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OpenShortening day={day} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DayFoot({ row: { tripId, day, number, shortenable, editable } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.foot}>
      {editable && (
        <Button
          small
          kind="soft"
          icon={Plus}
          title={t('trips.addStop.title')}
          label={t('trips.addStop.toDay', { number })}
          onPress={() => navigation.navigate('AddStop', { tripId, dayId: day.id })}
          style={styles.add}
        />
      )}
      {editable && shortenable && <ShortenDay day={day} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingBottom: 12 },
  foot: { paddingTop: space.xs, paddingBottom: space.md },
  add: { flexGrow: 1 },
});
