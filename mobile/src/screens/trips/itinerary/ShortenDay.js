import { useState } from 'react';
import { endsOfDay } from '../../../../../domain/trips/legs.js';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { shorteningPlans } from '../../../../../domain/trips/shortening.js';
import { Button } from '../../../components';
import { useTranslation } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { Route } from '../../../theme/icons';
import { ShortenSheet } from '../ShortenSheet';
import { useShownLegs, useShownTrip } from '../shownTrip';

/** Offered only where the day has routes, and stops that are free to move. */
export function ShortenDay({ day }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const trip = useShownTrip();
  const dayLegs = [...useShownLegs().values()].filter(({ dayId }) => dayId === day.id);
  const plans = shorteningPlans(dayLegs, { travelMode: trip.travelMode, end: endsOfDay(trip, day).end });
  if (plans.length === 0) {
    // A companion's edit can take the choice away. The sheet must not come back by itself when it returns.
    if (isOpen) setOpen(false);
    return null;
  }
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
      {isOpen && (
        <ShortenSheet
          tripId={trip.id}
          day={day}
          stops={stopsOfDay(trip.stops, day.id)}
          plans={plans}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
