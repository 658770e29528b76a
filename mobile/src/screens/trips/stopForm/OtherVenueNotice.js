import { namesVenue } from '../../../../../domain/trips/stops.js';
import { Button, Notice } from '../../../components';
import { useTranslation } from '../../../i18n';

/** Asks when a new name no longer names the venue whose claim or check the stop carries. */
export function OtherVenueNotice({ stop, values, venue, onOtherVenue }) {
  const { t } = useTranslation();
  const hasClaim = Boolean(values.placeId) || (Boolean(stop.checkedAt) && values.lat === stop.lat);
  if (!venue || !hasClaim || !values.title.trim() || namesVenue(values.title, venue.name)) return null;
  return (
    <Notice tone="warning" message={t('trips.stop.stillAt', { name: venue.name })}>
      <Button small kind="card" title={t('trips.stop.otherVenue')} onPress={onOtherVenue} />
    </Notice>
  );
}
