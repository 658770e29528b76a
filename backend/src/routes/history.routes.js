import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import * as history from '../controllers/history.controller.js';

export default [
  {
    method: 'get',
    path: '/trips/:id/history',
    summary: 'Who changed what, newest first. `details.before` holds the text that a change overwrote.',
    trip: { action: 'read' },
    query: z.object(paging),
    handler: history.list,
  },
];
