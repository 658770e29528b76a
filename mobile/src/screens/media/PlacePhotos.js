import { Card, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { readTrip, useCachedTripCards, useSync } from '../../sync';
import { StopPhotos } from './StopPhotos';

/** The photos of this place from the user's own trips. They are never public. */
export function PlacePhotos({ place, tripId }) {
  useSync((state) => state.snapshots);
  const cards = useCachedTripCards() ?? [];
  const visits = (tripId ? [tripId] : cards.map((card) => card.id))
    .map(readTrip)
    .flatMap((trip) => trip?.stops.filter((stop) => stop.placeId === place.id).map((stop) => ({ trip, stop })) ?? []);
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
