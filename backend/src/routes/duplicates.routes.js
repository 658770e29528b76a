import { copyRequest } from '../../../domain/schemas/community.js';
import * as duplicates from '../controllers/duplicates.controller.js';
import { post } from '../http/serveRoute.js';

export default [
  post('/trips/:id/duplicate', duplicates.trip, {
    summary: 'Copy the trip’s plan into a new private trip of the caller’s, from `startDate`. Gives the new trip.',
    trip: { action: 'read' },
    body: copyRequest,
    status: 201,
  }),
];
