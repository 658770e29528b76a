import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { hoursState, spansAsPosted } from '../../../../domain/places/openingHours.js';
import { Meta } from '..';
import { t } from '../../i18n';

const spanText = ([opens, closes, unsure]) => {
  if (unsure) return t('meals.hours.from', { time: opens });
  return opens === '00:00' && closes === '24:00' ? t('meals.hours.allDay') : `${opens}–${closes}`;
};

function hoursText(hours, date, time) {
  const state = hoursState(hours, date, time);
  if (state === 'unknown' || state === 'unclear') return t(`meals.hours.${state}`);
  const spans = spansAsPosted(hours, date, time).map(spanText).join(', ');
  if (state === 'open') return t('meals.hours.open', { spans });
  if (!spans) return t('meals.hours.closedAllDay');
  return t(time ? 'meals.hours.closedWithSpans' : 'meals.hours.closedAllDay', { time, spans });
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
