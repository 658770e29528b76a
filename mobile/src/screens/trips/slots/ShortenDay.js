import Route from 'lucide-react-native/icons/route';
import { memo, useState } from 'react';
import { canShorten } from '../../../../../domain/shortening.js';
import { Button } from '../../../components';
import { t } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { ShortenSheet } from '../../shorten/ShortenSheet';

const ShortenButton = memo(function ShortenButton({ date, setOpen }) {
  return (
    <Button
      small
      kind="secondary"
      icon={Route}
      title={t('routes.shorten')}
      label={t('routes.shortenDay', { day: shortDay(date) })}
      onPress={() => setOpen(true)}
    />
  );
});

export function ShortenDay({ trip, day, stops }) {
  const [isOpen, setOpen] = useState(false);
  if (!canShorten(stops)) return null;
  return (
    <>
      <ShortenButton date={day.date} setOpen={setOpen} />
      {isOpen && <ShortenSheet tripId={trip.id} day={day} stops={stops} onClose={() => setOpen(false)} />}
    </>
  );
}
