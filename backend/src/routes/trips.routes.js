import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import { dayChanges, newTrip, tripChanges } from '../../../domain/schemas/trips.js';
import * as trips from '../controllers/trips.controller.js';

export default [
  {
    method: 'get',
    path: '/trips/:id',
    summary:
      'The trip with its `days`, `stops`, `members` and `places`. Send its ETag as If-None-Match to get 304 while it is unchanged.',
    trip: { action: 'read' },
    handler: trips.show,
  },
  {
    method: 'get',
    path: '/trips',
    summary: 'Own and shared trips, current and upcoming ones first.',
    query: z.object(paging),
    handler: trips.list,
  },
  {
    method: 'post',
    path: '/trips',
    summary: 'Create a trip with one day for each date.',
    body: newTrip,
    status: 201,
    handler: trips.create,
  },
  {
    method: 'patch',
    path: '/trips/:id',
    summary:
      'Change the note (editors) or title, destination and dates (owner). 409 `confirm_dates` when stops or notes would change date without `confirm`.',
    trip: { action: 'edit' },
    body: tripChanges,
    handler: trips.update,
  },
  {
    method: 'post',
    path: '/trips/:id/dates/undo',
    summary: 'Undo the latest change of dates. Stops and notes go back to their days.',
    trip: { action: 'manage' },
    handler: trips.undoDates,
  },
  {
    method: 'delete',
    path: '/trips/:id',
    summary: 'Delete the trip for everyone.',
    trip: { action: 'manage' },
    handler: trips.remove,
  },
  {
    method: 'patch',
    path: '/days/:id',
    summary: 'Change a day’s note or self-catered meals. A stale write gets 409 with the newer day.',
    trip: { action: 'edit', via: 'tripDays' },
    body: dayChanges,
    handler: trips.editDay,
  },
  {
    method: 'get',
    path: '/trips/:id/history',
    summary: 'Who changed what, newest first. `details.before` holds the text that a change overwrote.',
    trip: { action: 'read' },
    query: z.object(paging),
    handler: trips.history,
  },
  {
    method: 'delete',
    path: '/trips/:id/collisions/:collisionId',
    summary: 'Say that you have looked at one of your `collisions`. Both texts stay in the history.',
    trip: { action: 'read' },
    handler: trips.dismissCollision,
  },
];
