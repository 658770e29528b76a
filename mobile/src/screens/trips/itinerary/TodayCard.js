import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../../../domain/dates.js';
import { cityOfDay, whereAt } from '../../../../../domain/trips/dayCity.js';
import { dateOfDay } from '../../../../../domain/trips/days.js';
import { isJourney } from '../../../../../domain/trips/journeys.js';
import { nextJourney } from '../../../../../domain/trips/timing.js';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { nextStop } from '../../../../../domain/trips/today.js';
import { stopState } from '../../../../../domain/trips/stopState.js';
import { timePart, localTimeAt } from '../../../../../domain/localTime.js';
import { Button, Card, ListRow, Meta, Row, StopMarker, Text } from '../../../components';
import { EatNowButton } from '../../../components/meals/EatNowButton';
import { JourneyEnds } from '../../../components/trips/JourneyEnds';
import { StopClaim } from '../../../components/trips/StopSummary';
import { StopWarning } from '../../../components/trips/StopWarning';
import { i18n, useTranslation } from '../../../i18n';
import { clockText, durationText } from '../../../i18n/format';
import { space } from '../../../theme';
import { useMinute } from '../../../hooks/useLocalTime';
import { Hourglass, Languages } from '../../../theme/icons';

const HALF = { flexGrow: 1, flexBasis: 120 };

function countdownText(ms) {
  if (ms < MINUTE_MS) return i18n.t('stays.journey.leavesNow');
  const days = Math.floor(ms / DAY_MS);
  const time = days >= 2 ? i18n.t('stays.journey.days', { count: days }) : durationText(ms / SECOND_MS);
  return i18n.t('stays.journey.leavesIn', { time });
}

const NextJourney = ({ trip, stop, leftMs, onPress }) => (
  <ListRow start={<StopMarker type={stop.type} mode={stop.mode} />} title={stop.title} onPress={onPress}>
    <Meta icon={Hourglass} tone="action">
      {countdownText(leftMs)}
    </Meta>
    {leftMs < DAY_MS && <JourneyEnds stop={stop} date={dateOfDay(trip, stop.dayId)} />}
  </ListRow>
);

/** Shows only while the trip is under way. */
export function TodayCard({ trip, hours, onShowStop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minute = useMinute();
  const { day, city, localTime } = useMemo(() => whereAt(trip, minute), [trip, minute]);
  const journey = useMemo(() => day && nextJourney(trip, day.date, minute), [trip, day, minute]);
  if (!day) return null;

  const stops = stopsOfDay(trip.stops, day.id);
  const stop = nextStop(stops, day.date, ({ timeZone }) =>
    timeZone && timeZone !== city.timeZone ? localTimeAt(minute, timeZone) : localTime,
  );
  const state = stop && stopState(trip, stop, hours);
  // A day of travel belongs to the city that it ends in, but until its journey leaves the traveller is in yesterday's.
  const yesterday = trip.days[trip.days.indexOf(day) - 1];
  const here = yesterday && journey && journey.stop === stops.find(isJourney) ? cityOfDay(trip, yesterday.id) : city;
  const clock = {
    time: clockText(timePart(here.timeZone === city.timeZone ? localTime : localTimeAt(minute, here.timeZone))),
    city: here.name,
  };
  return (
    <Card testID="today" style={{ marginBottom: space.sm }}>
      <Text variant="kicker">{t(here.timeZone ? 'meals.today.kicker' : 'meals.today.kickerWithoutZone', clock)}</Text>
      {stop && stop !== journey?.stop && (
        <ListRow
          start={<StopMarker type={stop.type} mode={stop.mode} />}
          title={t('meals.today.next', { title: stop.title })}
          detail={[clockText(stop.time), stop.activity, (state.where ?? stop).address].filter(Boolean).join(' · ')}
          onPress={() => onShowStop(stop.id)}
        >
          <StopClaim state={state} />
          <StopWarning state={state} />
        </ListRow>
      )}
      {!stop && <Text variant="strong">{t(stops.length > 0 ? 'meals.today.nothingLeft' : 'meals.today.nothing')}</Text>}
      {journey && (
        <NextJourney
          trip={trip}
          stop={journey.stop}
          leftMs={journey.departsAtMs - minute}
          onPress={() => onShowStop(journey.stop.id)}
        />
      )}
      <Row wrap>
        <EatNowButton tripId={trip.id} style={HALF} />
        <Button
          small
          kind="soft"
          icon={Languages}
          title={t('meals.card.title')}
          onPress={() => navigation.navigate('DiningCard', { tripId: trip.id })}
          style={HALF}
        />
      </Row>
    </Card>
  );
}
