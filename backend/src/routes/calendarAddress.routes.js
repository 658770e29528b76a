import { HOUR_MS } from '../../../domain/dates.js';
import * as address from '../controllers/calendarAddress.controller.js';
import { del, get, post } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

export default [
  get('/me/event-feed', address.show, { summary: 'When your calendar address was made, or null if you have none.' }),
  post('/me/event-feed', address.replace, {
    summary: 'Make a secret calendar `url` with your followed cities’ events. The old one stops working.',
    status: 201,
    // A transaction's reply is stored for repeats, and this one holds the secret.
    transaction: false,
    limits: [{ name: 'calendar-addresses', max: 30, windowMs: HOUR_MS, by: byUser }],
  }),
  del('/me/event-feed', address.remove, { summary: 'End your calendar address.' }),
  get('/event-feed/:token/events.ics', address.calendar, {
    summary: 'The calendar behind a secret address.',
    auth: 'none',
    raw: true,
    computes: true,
  }),
];
