import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { useOwnPhotos } from '../../store/photos';
import { useCachedTripCards } from '../../sync';
import { Button, Notice } from '..';

export const usePhoneOnlyPhotoCount = () =>
  useOwnPhotos(({ photos }) => photos.filter((photo) => photo.backupState !== 'backed_up').length);

/** The user's own photos of trips that were deleted, or that they are no longer on. */
export function useKeptPhotos() {
  const cards = useCachedTripCards();
  const photos = useOwnPhotos((state) => state.photos);
  return cards ? photos.filter((photo) => !cards.some((card) => card.id === photo.tripId)) : [];
}

export function KeptPhotosNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useKeptPhotos().length;
  return (
    <Notice message={count > 0 && t('media.kept.notice', { count })}>
      <Button small kind="card" title={t('media.kept.open')} onPress={() => navigation.navigate('KeptPhotos')} />
    </Notice>
  );
}
