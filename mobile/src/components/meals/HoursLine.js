import { hoursState } from '../../../../domain/places/openingHours.js';
import { hoursText } from '../../i18n/stopTexts';
import { Clock, ClockAlert } from '../../theme/icons';
import { Meta } from '../ui/Meta';

/** What the listed hours say of a date and time. */
export function HoursLine({ hours, date, time }) {
  const closed = hoursState(hours, date, time) === 'closed';
  return (
    <Meta icon={closed ? ClockAlert : Clock} tone={closed ? 'warning' : 'muted'}>
      {hoursText(hours, date, time)}
    </Meta>
  );
}
