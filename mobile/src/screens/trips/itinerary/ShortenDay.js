import { useState } from 'react';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { Button } from '../../../components';
import { useTranslation } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { Route } from '../../../theme/icons';
import { ShortenSheet } from '../ShortenSheet';
import { useShownTrip } from '../shownTrip';

export function ShortenDay({ day }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const trip = useShownTrip();
  const stops = stopsOfDay(trip.stops, day.id);
  return (
    <>
      <Button
        small
        kind="secondary"
        icon={Route}
        title={t('routes.shorten')}
        label={t('routes.shortenDay', { day: shortDay(day.date) })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShortenSheet tripId={trip.id} day={day} stops={stops} onClose={() => setOpen(false)} />}
    </>
  );
}
