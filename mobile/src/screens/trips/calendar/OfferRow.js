import { StyleSheet } from 'react-native';
import { isConverted } from '../../../../../domain/calendar/importOffers.js';
import { datePart } from '../../../../../domain/localTime.js';
import { Card, Meta, Stack, Text } from '../../../components';
import { TickBox } from '../../../components/ui/TickBox';
import { i18n } from '../../../i18n';
import { clockText, shortDay } from '../../../i18n/format';
import { Clock, MapPin, RefreshCw } from '../../../theme/icons';
import { titleOf, writtenTime } from './importOffers';

function whenText(offer) {
  const { date, time, occurrence, needsClock } = offer;
  if (needsClock)
    return `${shortDay(occurrence.startsAt.slice(0, 10))} · ${clockText(occurrence.startsAt.slice(11, 16))} UTC`;
  // The stop's own clock is not known until its location has been looked up, so this shows the calendar's.
  if (isConverted(offer)) return `${shortDay(datePart(occurrence.start))} · ${writtenTime(occurrence)}`;
  return `${shortDay(date)} · ${clockText(time) ?? i18n.t(occurrence.allDay ? 'calendar.allDay' : 'calendar.noTime')}`;
}

function plannedText(trip, { title, dayId, time }) {
  const when = [shortDay(trip.days.find(({ id }) => id === dayId).date), clockText(time)].filter(Boolean).join(' · ');
  return i18n.t('calendar.planned', { title, when });
}

export function OfferRow({ trip, offer, selected, onToggle }) {
  return (
    <Card role="checkbox" aria-checked={selected} onPress={onToggle} style={styles.row}>
      <TickBox isTicked={selected} />
      <Stack grow gap="xs">
        <Text variant="strong">{titleOf(offer)}</Text>
        <Meta icon={Clock}>{whenText(offer)}</Meta>
        {offer.location ? (
          <Meta icon={MapPin} lines={2}>
            {offer.location}
          </Meta>
        ) : null}
        {offer.update && (
          <Meta icon={RefreshCw} tone="warning">
            {plannedText(trip, offer.update.stop)}
          </Meta>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 14 } });
