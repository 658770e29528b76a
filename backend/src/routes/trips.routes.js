import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import { newTrip, tripChanges } from '../../../domain/schemas/trips.js';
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
];
