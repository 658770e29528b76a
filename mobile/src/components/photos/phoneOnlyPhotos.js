import { useOwnPhotos } from '../../store/photos';
import { useCachedTripCards } from '../../sync';

export const usePhoneOnlyPhotoCount = () =>
  useOwnPhotos(({ photos }) => photos.filter((photo) => photo.backupState !== 'backed_up').length);

/** The user's own photos of trips that were deleted, or that they are no longer on. */
export function useKeptPhotos() {
  const cards = useCachedTripCards();
  const photos = useOwnPhotos((state) => state.photos);
  return cards ? photos.filter((photo) => !cards.some((card) => card.id === photo.tripId)) : [];
}
