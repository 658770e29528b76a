import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { i18n } from '../i18n';

export const HAS_PHOTO_LIBRARY = true;

/** Saves to the photo library, and gives the sentence that says so. */
export async function saveImage({ uri }) {
  if (!(await requestPermissionsAsync(true, [])).granted) throw new Error(i18n.t('media.photos.saveDenied'));
  await saveToLibraryAsync(uri);
  return i18n.t('media.photos.saved');
}
