import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import { dayChanges, newTrip, tripChanges } from '../../../domain/schemas/trips.js';
import * as trips from '../controllers/trips.controller.js';
import { del, get, patch, post } from '../http/serveRoute.js';

export default [
  get('/trips/:id', trips.show, {
    summary:
      'The trip with its `days`, `stops`, `members` and `places`. Send its ETag as If-None-Match to get 304 while it is unchanged, and its `revision` as `since` to get only what has changed.',
    query: z.object({ since: z.coerce.number().pipe(z.int32().min(0)).optional() }),
    trip: { action: 'read' },
    polled: true,
  }),
  get('/trips', trips.list, {
    summary: 'Own and shared trips, current and upcoming ones first.',
    query: z.object(paging),
  }),
  post('/trips', trips.create, {
    summary: 'Create a trip with one day for each date.',
    body: newTrip,
    status: 201,
  }),
  patch('/trips/:id', trips.update, {
    summary:
      'Change the note (editors) or title, destination and dates (owner). 409 `confirm_dates` when stops or notes would change date without `confirm`.',
    trip: { action: 'edit' },
    body: tripChanges,
  }),
  post('/trips/:id/dates/undo', trips.undoDates, {
    summary: 'Undo the latest change of dates. Stops and notes go back to their days.',
    trip: { action: 'manage' },
  }),
  del('/trips/:id', trips.remove, {
    summary: 'Delete the trip for everyone.',
    trip: { action: 'manage' },
  }),
  patch('/days/:id', trips.editDay, {
    summary: 'Change a day’s note or self-catered meals. A stale write gets 409 with the newer day.',
    trip: { action: 'edit', via: 'tripDays' },
    body: dayChanges,
  }),
  get('/trips/:id/history', trips.history, {
    summary: 'Who changed what, newest first. `details.before` holds the text that a change overwrote.',
    trip: { action: 'read' },
    query: z.object(paging),
  }),
  del('/trips/:id/collisions/:collisionId', trips.dismissCollision, {
    summary: 'Say that you have looked at one of your `collisions`. Both texts stay in the history.',
    trip: { action: 'read' },
  }),
];
