import { HOUR_MS } from '../../../domain/dates.js';
import { datesToChange, eventChanges, eventSearch, newEventInput } from '../../../domain/schemas/events.js';
import * as events from '../controllers/events.controller.js';
import { get, patch, post } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

const eventWrites = { name: 'event-writes', max: 60, windowMs: HOUR_MS, by: byUser };

export default [
  get('/events', events.list, {
    summary:
      'Events that have not ended, soonest first, around `near` or in a city. `from` and `to` are dates at the venue. `dates=next` lists a series once.',
    query: eventSearch,
  }),
  post('/events', events.create, {
    summary: 'Post an event. A time with no zone is read on the venue’s clock. With `repeats`, gives its first date.',
    body: newEventInput,
    limits: [eventWrites],
    status: 201,
  }),
  post('/events/duplicates', events.duplicates, {
    summary: 'Events that are likely the same as this draft. Stores nothing.',
    body: newEventInput,
    transaction: false,
  }),
  get('/events/:id', events.show, { summary: 'One event, with the `otherDates` of its series.', auth: 'optional' }),
  get('/events/:id', events.page, {
    page: true,
    summary: 'An event’s public page, with a title and description for link previews.',
    auth: 'none',
    raw: true,
  }),
  patch('/events/:id', events.update, {
    summary: 'Change an event that you posted. A new time or venue updates its alerts and marks its stops.',
    query: datesToChange,
    body: eventChanges,
    limits: [eventWrites],
  }),
  post('/events/:id/cancel', events.cancel, { summary: 'Cancel an event that you posted.', query: datesToChange }),
];
