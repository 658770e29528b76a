import { coverInput, newPhotoInput, photoFileQuery } from '../../../domain/schemas/media.js';
import * as photos from '../controllers/photos.controller.js';

const memberOfItsTrip = { action: 'read', via: 'photos' };

export default [
  {
    method: 'post',
    path: '/photos',
    summary:
      'Back up a photo: a multipart form with `stopId`, optional `id` and `takenAt`, and the file as `photo`. Needs Plus and a shared trip.',
    form: newPhotoInput,
    transaction: false,
    status: 201,
    handler: photos.create,
  },
  {
    method: 'get',
    path: '/photos/:id',
    summary: 'A backed-up photo’s record.',
    trip: memberOfItsTrip,
    handler: photos.show,
  },
  {
    method: 'get',
    path: '/photos/:id/file',
    summary: 'A backed-up photo as a JPEG.',
    trip: memberOfItsTrip,
    query: photoFileQuery,
    raw: true,
    handler: photos.sendFile,
  },
  {
    method: 'delete',
    path: '/photos/:id',
    summary: 'Delete a photo. For the person who added it and the trip’s owner.',
    trip: memberOfItsTrip,
    handler: photos.remove,
  },
  {
    method: 'put',
    path: '/trips/:id/cover',
    summary: 'Make a backed-up photo the trip’s cover, or clear the cover with null.',
    trip: { action: 'edit' },
    body: coverInput,
    handler: photos.setCover,
  },
];
