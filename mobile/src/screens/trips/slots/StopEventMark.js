import CalendarX from 'lucide-react-native/icons/calendar-x';
import { stopEventMark } from '../../../../../domain/events.js';
import { Meta } from '../../../components';
import { t } from '../../../i18n';
import { timesText } from '../../alerts/alertText';

export function StopEventMark({ stop, date, event }) {
  const mark = event && stopEventMark(stop, date, event);
  if (!mark) return null;
  return (
    <Meta icon={CalendarX} tone={mark === 'cancelled' ? 'danger' : 'warning'}>
      {t(
        `alerts.stopMark.${mark}`,
        mark === 'changed' ? { when: timesText(event), where: event.venueName || event.address } : {},
      )}
    </Meta>
  );
}
