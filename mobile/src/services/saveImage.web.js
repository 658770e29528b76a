import { t } from '../i18n';
import { shareFile } from './shareFile';

export const HAS_PHOTO_LIBRARY = false;

export async function saveImage(file) {
  await shareFile(file);
  return t('media.photos.downloaded');
}
