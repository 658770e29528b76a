import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, RoundButton, Row, Stack, Text } from '../../../components';
import { DayDirections } from '../../../components/trips/Directions';
import { NoteLine } from '../../../components/trips/StopSummary';
import { useTranslation } from '../../../i18n';
import { dateText, travelTotalText } from '../../../i18n/format';
import { space } from '../../../theme';
import { DayKicker } from '../DayCity';
import { DayMenu } from '../DayMenu';
import { useShownLegs } from '../shownTrip';
import { NotebookPen, Plus } from '../../../theme/icons';
import { DayEnd, DayStart, NoLodging } from './DayEnds';
import { MealCheck } from './MealCheck';
import { ShortenDay } from './ShortenDay';
import { WhatsOn } from './WhatsOn';

function DaySummary({ dayId, stopCount }) {
  const { t } = useTranslation();
  const legs = [...useShownLegs().values()];
  const dayLegs = legs.filter((leg) => leg.dayId === dayId);
  const summary = [t('trips.stopCount', { count: stopCount }), travelTotalText(dayLegs)].filter(Boolean).join(' · ');
  // When other drives have times, one without would look like a bug, so the summary says why.
  const leavesMap = dayLegs.some(({ reason }) => reason === 'no_coverage') && legs.some(({ available }) => available);
  return leavesMap ? `${summary}\n${t('trips.leg.beyondMap')}` : summary;
}

export function DayHead({ row: { tripId, day, number, stopCount, mealStates, start, editable }, onOpenStop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm" testID="day" style={[styles.head, start && styles.withStart]}>
      <Row gap="none">
        <Stack grow gap="none">
          <DayKicker number={number} />
          <Text variant="heading">{dateText(day.date, 'longDay')}</Text>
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
        {editable && <DayMenu day={day} number={number} />}
      </Row>

      <NoteLine note={day.note} notePrivate={day.notePrivate} />
      <MealCheck day={day} states={mealStates} editable={editable} />
      {start && <DayStart day={day} start={start} onOpen={onOpenStop} />}
    </Stack>
  );
}

function Directions({ day }) {
  const legs = [...useShownLegs().values()].filter((leg) => leg.dayId === day.id);
  return <DayDirections day={day} legs={legs} />;
}

export function DayFoot({ row, onOpenStop }) {
  const { tripId, day, number, stay, night, lacksLodging, editable } = row;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {stay && <DayEnd day={day} stay={stay} night={night} onOpen={onOpenStop} />}
      {lacksLodging && <NoLodging tripId={tripId} day={day} editable={editable} />}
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
        {editable && <ShortenDay day={day} />}
        <Directions day={day} />
      </Row>
      <WhatsOn day={day} number={number} editable={editable} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingBottom: 12 },
  withStart: { paddingBottom: 0 },
  foot: { paddingTop: space.xs, paddingBottom: space.md },
  add: { flexGrow: 1 },
});
