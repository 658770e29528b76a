import { i18n } from '../i18n';
import { shareFile } from './share';

export const HAS_PHOTO_LIBRARY = false;

export async function saveImage(file) {
  await shareFile(file);
  return i18n.t('media.photos.downloaded');
}
