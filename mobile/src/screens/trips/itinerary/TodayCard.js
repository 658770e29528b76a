import { useNavigation } from '@react-navigation/native';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { nextStop } from '../../../../../domain/trips/today.js';
import { stopState } from '../../../../../domain/trips/stopState.js';
import { datePart, timePart, localTimeAt } from '../../../../../domain/localTime.js';
import { Button, Card, ListRow, StopMarker, Text } from '../../../components';
import { StopClaim } from '../../../components/trips/StopSummary';
import { StopWarning } from '../../../components/trips/StopWarning';
import { useTranslation } from '../../../i18n';
import { space } from '../../../theme';
import { useMinute, useLocalTime } from '../../../hooks/useLocalTime';
import { Languages } from '../../../theme/icons';

/** Shows only while the trip is under way. */
export function TodayCard({ trip, hours, onShowStop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minute = useMinute();
  const localTime = useLocalTime(trip.timeZone);
  const day = trip.days.find(({ date }) => date === datePart(localTime));
  if (!day) return null;

  const stops = stopsOfDay(trip.stops, day.id);
  const stop = nextStop(stops, day.date, ({ timeZone }) =>
    timeZone && timeZone !== trip.timeZone ? localTimeAt(minute, timeZone) : localTime,
  );
  const state = stop && stopState(trip, stop, hours);
  const clock = { time: timePart(localTime), city: trip.destinationCity };
  return (
    <Card testID="today" style={{ marginBottom: space.sm }}>
      <Text variant="kicker">{t(trip.timeZone ? 'meals.today.kicker' : 'meals.today.kickerWithoutZone', clock)}</Text>
      {stop ? (
        <ListRow
          start={<StopMarker type={stop.type} />}
          title={t('meals.today.next', { title: stop.title })}
          detail={[stop.time, stop.activity, (state.where ?? stop).address].filter(Boolean).join(' · ')}
          onPress={() => onShowStop(stop.id)}
        >
          <StopClaim state={state} />
          <StopWarning state={state} />
        </ListRow>
      ) : (
        <Text variant="strong">{t(stops.length > 0 ? 'meals.today.nothingLeft' : 'meals.today.nothing')}</Text>
      )}
      <Button
        small
        kind="soft"
        icon={Languages}
        title={t('meals.card.title')}
        onPress={() => navigation.navigate('DiningCard', { tripId: trip.id })}
      />
    </Card>
  );
}
