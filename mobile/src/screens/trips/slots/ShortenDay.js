import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { canShorten } from '../../../../../domain/shortening.js';
import { Button } from '../../../components';
import { t } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { ShortenSheet } from '../../shorten/ShortenSheet';

export function ShortenDay({ trip, day, stops }) {
  const [isOpen, setOpen] = useState(false);
  if (!canShorten(stops)) return null;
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
