import { dayChanges } from '../../../domain/schemas/trips.js';
import * as days from '../controllers/days.controller.js';

export default [
  {
    method: 'patch',
    path: '/days/:id',
    summary: 'Change a day’s note or self-catered meals. A stale write gets 409 with the newer day.',
    trip: { action: 'edit', via: 'tripDays' },
    body: dayChanges,
    handler: days.update,
  },
];
