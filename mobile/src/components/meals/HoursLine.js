import { hoursState, spansAsPosted } from '../../../../domain/places/openingHours.js';
import { i18n } from '../../i18n';
import { clockText } from '../../i18n/format';
import { Clock, ClockAlert } from '../../theme/icons';
import { Meta } from '../ui/Meta';

const spanText = ([opens, closes, unsure]) => {
  if (unsure) return i18n.t('meals.hours.from', { time: clockText(opens) });
  return opens === '00:00' && closes === '24:00'
    ? i18n.t('meals.hours.allDay')
    : `${clockText(opens)}–${clockText(closes)}`;
};

function hoursText(hours, date, time) {
  const state = hoursState(hours, date, time);
  if (state === 'unknown' || state === 'unclear') return i18n.t(`meals.hours.${state}`);
  const spans = spansAsPosted(hours, date, time).map(spanText).join(', ');
  if (state === 'open') return i18n.t('meals.hours.open', { spans });
  if (!spans) return i18n.t('meals.hours.closedAllDay');
  return time
    ? i18n.t('meals.hours.closedWithSpans', { time: clockText(time), spans })
    : i18n.t('meals.hours.closedAllDay');
}

/** What the listed hours say of a date and time. */
export function HoursLine({ hours, date, time }) {
  const closed = hoursState(hours, date, time) === 'closed';
  return (
    <Meta icon={closed ? ClockAlert : Clock} tone={closed ? 'warning' : 'muted'}>
      {hoursText(hours, date, time)}
    </Meta>
  );
}
