import { useState } from 'react';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { Button } from '../../../components';
import { useTranslation } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { ShortenSheet } from '../ShortenSheet';
import { useShownTrip } from '../shownTrip';
import { Route } from '../../../theme/icons';

function OpenShortening({ day, onClose }) {
  const trip = useShownTrip();
  return <ShortenSheet tripId={trip.id} day={day} stops={stopsOfDay(trip.stops, day.id)} onClose={onClose} />;
}

export function ShortenDay({ day }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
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
      {isOpen && <OpenShortening day={day} onClose={() => setOpen(false)} />}
    </>
  );
}
