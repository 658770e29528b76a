import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import { copyRequest, feedQuery } from '../../../domain/schemas/community.js';
import * as community from '../controllers/community.controller.js';
import * as savedTrips from '../controllers/savedTrips.controller.js';
import { del, get, post, put } from '../http/serveRoute.js';

export default [
  get('/community/trips', community.list, {
    summary: 'Cards of published trips. Each word of `q` must start a word of the trip’s public text.',
    auth: 'optional',
    query: feedQuery,
  }),
  get('/community/trips/:id', community.show, {
    summary: 'A published trip, with its `days`, `stops` and today’s `places`.',
    auth: 'optional',
  }),
  post('/community/trips/:id/copy', community.copy, {
    summary: 'Copy a published trip into a new private one. Gives the new trip.',
    body: copyRequest,
    status: 201,
  }),
  del('/trips/:id/copy-check', community.endCopyCheck, {
    summary: 'Stop pointing out what has changed in a copy, by dropping its `copiedLevels`.',
    trip: { action: 'edit' },
  }),
  get('/saved-trips', savedTrips.list, {
    summary: 'The community trips that you saved, last saved first. `trip` is null while one is unpublished or hidden.',
    query: z.object(paging),
  }),
  put('/saved-trips/:id', savedTrips.save, { summary: 'Save a community trip for later.' }),
  del('/saved-trips/:id', savedTrips.remove, { summary: 'Remove a community trip from your saved ones.' }),
  get('/community/:id', community.page, {
    page: true,
    summary: 'A published trip’s public page, with a title and description for link previews.',
    auth: 'none',
    raw: true,
  }),
  get('/community/:id/preview.png', community.sendPreviewImage, {
    page: true,
    summary: 'A picture of a published trip’s route on its map, for link previews.',
    auth: 'none',
    raw: true,
  }),
];
