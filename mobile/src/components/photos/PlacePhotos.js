import { Card, Stack, Text } from '..';
import { useTranslation } from '../../i18n';
import { StopPhotos } from './StopPhotos';

/** The photos of this place from the user's own trips. They are never public. */
export function PlacePhotos({ visits }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading">{t('media.photos.title')}</Text>
      {visits.length === 0 && <Text variant="meta">{t('media.photos.addToTripFirst')}</Text>}
      {visits.map(({ trip, stop }) => (
        <Stack key={stop.id} gap="xs">
          <Text variant="kicker">{trip.title}</Text>
          <StopPhotos trip={trip} stop={stop} />
        </Stack>
      ))}
    </Card>
  );
}
