import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../domain/trips/members.js';
import { useTranslation } from '../../i18n';
import { Card, Stack, Text } from '..';
import { AttachPhotos } from './AttachPhotos';
import { PhotoGrid } from './PhotoGrid';
import { photosAt, useTripPhotos } from './tripPhotos';

/** `onDone` closes whatever holds this, before another screen opens. */
export function StopPhotos({ trip, stop, onDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = photosAt([stop], useTripPhotos(trip));
  const editable = can(trip.role, 'edit');
  if (!editable && photos.length === 0) return null;

  function open(photo) {
    onDone?.();
    navigation.navigate('Photo', { tripId: trip.id, photoId: photo.id });
  }
  return (
    <Stack gap="sm">
      {photos.length > 0 && <PhotoGrid photos={photos} onPress={open} />}
      {editable && stop.visited && <AttachPhotos tripId={trip.id} stop={stop} />}
      {editable && !stop.visited && <Text variant="meta">{t('media.photos.visitFirst')}</Text>}
    </Stack>
  );
}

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
