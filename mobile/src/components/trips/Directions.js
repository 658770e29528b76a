import { useState } from 'react';
import { directionParts } from '../../../../domain/trips/travel.js';
import { useTranslation } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { directionsApps, mostWaypoints, openDirections } from '../../services/otherApps';
import { useDirectionsApp } from '../../store/directions';
import { Car, Footprints, Navigation } from '../../theme/icons';
import { RoundButton } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { PillChoice } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { toastError } from '../ui/Toast';

export const MODE_ICONS = { drive: Car, walk: Footprints };

function PartRow({ app, part }) {
  const { t } = useTranslation();
  const { mode, points } = part;
  const how = t(`travel.directions.${mode}`);
  return (
    <ListRow
      icon={MODE_ICONS[mode]}
      title={t('travel.directions.part', { from: points[0].title, to: points.at(-1).title })}
      detail={points.length > 2 ? t('travel.directions.via', { how, count: points.length - 2 }) : how}
      onPress={() => openDirections(app, part).catch(toastError)}
    />
  );
}

/** Stays open behind the maps app, so that the day's next part is one tap away. */
export function DirectionsSheet({ legs, kicker, onClose }) {
  const { t } = useTranslation();
  const { app } = useDirectionsApp();
  const parts = directionParts(legs, (mode) => mostWaypoints(app, mode));
  return (
    <Sheet title={t('travel.directions.title')} kicker={kicker} onClose={onClose}>
      <PillChoice
        wrap
        label={t('travel.directions.app')}
        options={directionsApps().map((value) => ({ value, title: t(`travel.directions.apps.${value}`) }))}
        value={app}
        onChange={(value) => useDirectionsApp.setState({ app: value })}
      />
      <Stack gap="none">
        {parts.map((part, i) => (
          <PartRow key={i} app={app} part={part} />
        ))}
      </Stack>
      {parts.length > 1 && <Text variant="meta">{t('travel.directions.inParts')}</Text>}
      {app === 'phone' && <Text variant="meta">{t('travel.directions.destinationOnly')}</Text>}
    </Sheet>
  );
}

export function DayDirections({ day, legs }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!legs.some(({ straightLineM }) => straightLineM > 0)) return null;
  return (
    <>
      <RoundButton
        kind="secondary"
        icon={Navigation}
        label={t('travel.directions.ofDay', { day: shortDay(day.date) })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DirectionsSheet legs={legs} kicker={shortDay(day.date)} onClose={() => setOpen(false)} />}
    </>
  );
}
