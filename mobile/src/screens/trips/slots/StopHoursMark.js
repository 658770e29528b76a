import PhoneCall from 'lucide-react-native/icons/phone-call';
import { isClosedFor } from '../../../../../domain/openingHours.js';
import { useHoursByTrip } from '../../../api/meals';
import { Meta } from '../../../components';
import { t } from '../../../i18n';
import { HoursLine } from '../../meals/HoursLine';

/** Speaks up only when the place is listed as closed then, or someone has checked with it. */
export function StopHoursMark({ stop, date }) {
  const hours = useHoursByTrip((byTrip) => byTrip[stop.tripId]?.[stop.placeId]);
  return (
    <>
      {isClosedFor(stop, date, hours) && <HoursLine brief hours={hours} date={date} time={stop.time} />}
      {stop.checkedAt ? <Meta icon={PhoneCall}>{t('meals.venue.checked')}</Meta> : null}
    </>
  );
}
