import CalendarX from 'lucide-react-native/icons/calendar-x';
import { stopEventMark } from '../../../../../domain/events.js';
import { Meta } from '../../../components';
import { t } from '../../../i18n';
import { timesText } from '../../alerts/alertText';

export function StopEventMark({ trip, stop }) {
  const event = trip.events?.[stop.eventId];
  const mark = event && stopEventMark(stop, trip.days.find(({ id }) => id === stop.dayId)?.date, event);
  if (!mark) return null;
  return (
    <Meta icon={CalendarX} tone={mark === 'cancelled' ? 'danger' : 'warning'}>
      {t(`alerts.stopMark.${mark}`, mark === 'changed' ? { when: timesText(event), where: event.venueName || event.address } : {})}
    </Meta>
  );
}
