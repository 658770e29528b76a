import { copyRequest, feedQuery } from '../../../domain/schemas/community.js';
import * as community from '../controllers/community.controller.js';

export default [
  {
    method: 'get',
    path: '/community/trips',
    summary: 'Cards of published trips. Each word of `q` must start a word of the trip’s public text.',
    auth: 'optional',
    query: feedQuery,
    handler: community.list,
  },
  {
    method: 'get',
    path: '/community/trips/:id',
    summary: 'A published trip, with its `days`, `stops` and today’s `places`.',
    auth: 'optional',
    handler: community.show,
  },
  {
    method: 'post',
    path: '/community/trips/:id/copy',
    summary: 'Copy a published trip into a new private one. Gives the new trip.',
    body: copyRequest,
    status: 201,
    handler: community.copy,
  },
  {
    method: 'get',
    path: '/community/:id',
    page: true,
    summary: 'A published trip’s public page, with a title and description for link previews.',
    auth: 'none',
    raw: true,
    handler: community.page,
  },
];
