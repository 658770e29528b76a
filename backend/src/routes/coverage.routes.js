import { HOUR_MS } from '../../../domain/dates.js';
import * as coverage from '../controllers/coverage.controller.js';
import { byUser } from '../middleware/rateLimits.js';

const RETRIES_PER_HOUR = 6;

export default [
  {
    method: 'get',
    path: '/trips/:id/coverage',
    summary: 'Whether the destination and each further area of the trip has streets, or how far their import is.',
    trip: { action: 'read' },
    handler: coverage.show,
  },
  {
    method: 'post',
    path: '/trips/:id/coverage/retry',
    summary: 'Tries again to fetch the streets that the trip lacks.',
    trip: { action: 'read' },
    limits: [{ name: 'coverage-retry', max: RETRIES_PER_HOUR, windowMs: HOUR_MS, by: byUser }],
    transaction: false,
    handler: coverage.retry,
  },
];
