import { coverInput, newPhotoInput, photoFileQuery } from '../../../domain/schemas/media.js';
import * as photos from '../controllers/photos.controller.js';
import { del, get, post, put } from '../http/serveRoute.js';

const memberOfItsTrip = { action: 'read', via: 'photos' };

export default [
  post('/photos', photos.create, {
    summary:
      'Back up a photo: a multipart form with `stopId`, optional `id` and `takenAt`, and the file as `photo`. Needs Plus and a shared trip.',
    form: newPhotoInput,
    transaction: false,
    status: 201,
  }),
  get('/photos/:id', photos.show, {
    summary: 'A backed-up photo’s record.',
    trip: memberOfItsTrip,
  }),
  get('/photos/:id/file', photos.sendFile, {
    summary: 'A backed-up photo as a JPEG.',
    trip: memberOfItsTrip,
    query: photoFileQuery,
    raw: true,
  }),
  del('/photos/:id', photos.remove, {
    summary: 'Delete a photo. For the person who added it and the trip’s owner.',
    trip: memberOfItsTrip,
  }),
  put('/trips/:id/cover', photos.setCover, {
    summary: 'Make a backed-up photo the trip’s cover, or clear the cover with null.',
    trip: { action: 'edit' },
    body: coverInput,
  }),
];
