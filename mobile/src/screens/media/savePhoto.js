import { photoUri } from '../../api/media';
import { saveImage } from '../../services/saveImage';

export const savePhoto = async (photo) =>
  saveImage({ uri: await photoUri(photo, 'full'), name: `photo-${photo.id.slice(0, 8)}.jpg`, mimeType: 'image/jpeg' });
