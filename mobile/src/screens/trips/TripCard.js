import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysBetween, tripLength } from '../../../../domain/dates.js';
import { routeNames } from '../../../../domain/trips/dayCity.js';
import { hasEnded, tripPhase } from '../../../../domain/trips/today.js';
import { AvatarStack, Badge, Card, Meta, Row, Stack, Text } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { dateRangeText, routeText } from '../../i18n/format';
import { radius, space } from '../../theme';
import { TripCover } from '../../components/photos/PhotoImage';
import { MealSummary } from '../../components/meals/MealSummary';
import { MapCover } from '../../components/trips/MapCover';
import { CalendarDays, MapPin } from '../../theme/icons';

function countdown(trip, today) {
  const phase = tripPhase(trip, today);
  if (phase === 'past') return i18n.t('trips.card.days', { count: tripLength(trip) });
  if (phase === 'current')
    return i18n.t('trips.card.underWay', { day: daysBetween(trip.startDate, today) + 1, days: tripLength(trip) });
  return i18n.t('trips.card.startsIn', { count: daysBetween(today, trip.startDate) });
}

export const TripCard = memo(function TripCard({ trip, today, newsCount, navigation }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => navigation.navigate('Trip', { tripId: trip.id })} style={styles.card}>
      <View style={styles.cover}>
        <MapCover pins={trip.pins} lat={trip.lat} lng={trip.lng} />
        <TripCover trip={trip} style={StyleSheet.absoluteFill} />
        <Row wrap style={styles.badges}>
          <Badge title={countdown(trip, today)} kind={tripPhase(trip, today) === 'current' ? 'green' : 'brown'} />
          {trip.role !== 'owner' && <Badge kind="brown" title={t(`common.roles.${trip.role}`)} />}
          {trip.status !== 'private' && <Badge kind="brown" title={t(`trips.card.${trip.status}`)} />}
          {newsCount > 0 && <Badge kind="green" title={t('guests.news.badge', { count: newsCount })} />}
        </Row>
      </View>
      <Row style={styles.body}>
        <Stack grow gap="xs">
          <Text variant="heading" role={undefined} aria-level={undefined}>
            {trip.title}
          </Text>
          <Meta icon={CalendarDays}>{dateRangeText(trip)}</Meta>
          <Meta
            icon={MapPin}
          >{`${routeText(routeNames(trip))} · ${t('trips.stopCount', { count: trip.stopCount })}`}</Meta>
          <MealSummary trip={trip} isOver={hasEnded(trip, today)} />
        </Stack>
        <AvatarStack names={trip.members.map((member) => member.displayName)} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: { height: 148, overflow: 'hidden', borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  badges: { position: 'absolute', top: 12, left: 12, right: 12 },
  body: { padding: space.md, alignItems: 'flex-end' },
});
