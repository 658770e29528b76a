import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { shownStatus } from '../../../../domain/events/events.js';
import { repeatsText } from '../../../../domain/events/wording.js';
import { datePart } from '../../../../domain/localTime.js';
import { useTranslation } from '../../i18n';
import { dateText, timesText } from '../../i18n/format';
import { radius, space, themedStyles } from '../../theme';
import { Clock, MapPin, RefreshCw } from '../../theme/icons';
import { Badge, Card, Meta, Row, Stack, Text } from '..';

const STATUS_LOOKS = {
  cancelled: 'danger',
  unlisted: 'danger',
  changed: 'warning',
  hidden: 'warning',
  removed: 'neutral',
  ended: 'neutral',
};

/** `of` is an event, one of its dates or an alert. */
export function StatusBadge({ of }) {
  const { t } = useTranslation();
  const status = shownStatus(of);
  return STATUS_LOOKS[status] ? <Badge kind={STATUS_LOOKS[status]} title={t(`alerts.status.${status}`)} /> : null;
}

export function EventCard({ event }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const date = datePart(event.localStart);
  const where = [event.venueName || event.address, event.cityName].filter(Boolean).join(', ');
  return (
    <Card onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <Row gap="md" style={styles.row}>
        <View aria-hidden style={styles.date}>
          <Text variant="kicker">{dateText(date, 'month')}</Text>
          <Text variant="strong" tone="brown" style={styles.day}>
            {Number(date.slice(8))}
          </Text>
        </View>
        <Stack grow gap="xs">
          <Text variant="strong">{event.title}</Text>
          <Meta icon={Clock}>{timesText(event)}</Meta>
          {event.repeats ? <Meta icon={RefreshCw}>{repeatsText(event, t)}</Meta> : null}
          {where ? <Meta icon={MapPin}>{where}</Meta> : null}
          <StatusBadge of={event} />
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { alignItems: 'flex-start' },
  date: {
    minWidth: 56,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.brownTint,
  },
  day: { fontSize: 22, lineHeight: 26, fontWeight: '900' },
}));
