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
  {
    method: 'delete',
    path: '/trips/:id/collisions/:collisionId',
    summary: 'Say that you have looked at one of your `collisions`. Both texts stay in the history.',
    trip: { action: 'read' },
    handler: history.dismissCollision,
  },
];
