import { MINUTE_MS } from '../../../domain/dates.js';
import { printOptions } from '../../../domain/schemas/printing.js';
import * as printing from '../controllers/printing.controller.js';
import { get } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

export default [
  get('/trips/:id/itinerary.pdf', printing.sendPlan, {
    summary:
      'The printable plan, with your dining cards. Private notes and booking details are left out unless asked for.',
    trip: { action: 'read' },
    query: printOptions,
    limits: [
      { name: 'printing', max: 30, windowMs: 60 * MINUTE_MS, by: byUser },
      { name: 'printing-burst', max: 5, windowMs: MINUTE_MS, by: byUser },
    ],
    raw: true,
  }),
];
