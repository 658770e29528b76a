import { HOUR_MS } from '../../../domain/dates.js';
import { eventChanges, eventSearch, newEventInput } from '../../../domain/schemas/events.js';
import * as events from '../controllers/events.controller.js';
import { byUser } from '../middleware/rateLimits.js';

const eventWrites = { name: 'event-writes', max: 60, windowMs: HOUR_MS, by: byUser };

export default [
  {
    method: 'get',
    path: '/events',
    summary:
      'Events that have not ended, soonest first, around `near` or in a city. `from` and `to` are dates at the venue.',
    query: eventSearch,
    handler: events.list,
  },
  {
    method: 'post',
    path: '/events',
    summary: 'Post an event. A time with no zone is read on the venue’s clock.',
    body: newEventInput,
    limits: [eventWrites],
    status: 201,
    handler: events.create,
  },
  {
    method: 'post',
    path: '/events/duplicates',
    summary: 'Events that are likely the same as this draft. Stores nothing.',
    body: newEventInput,
    transaction: false,
    handler: events.duplicates,
  },
  { method: 'get', path: '/events/:id', summary: 'One event.', handler: events.show },
  {
    method: 'patch',
    path: '/events/:id',
    summary: 'Change an event that you posted. A new time or venue updates its alerts and marks its stops.',
    body: eventChanges,
    limits: [eventWrites],
    handler: events.update,
  },
  { method: 'post', path: '/events/:id/cancel', summary: 'Cancel an event that you posted.', handler: events.cancel },
];
