import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../domain/trips/permissions.js';
import { Stack, Text } from '..';
import { useTranslation } from '../../i18n';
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
