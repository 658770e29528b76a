import { listDeletedPhotoIds } from '../../models/deletedPhotos.js';
import { listPhotos } from '../../models/photos.js';
import { presentPhoto } from '../../views/media.view.js';

export default async (db, trip) => ({
  photos: (await listPhotos(db, trip.id)).map(presentPhoto),
  deletedPhotoIds: await listDeletedPhotoIds(db, trip.id),
});
