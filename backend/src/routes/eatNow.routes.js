import { z } from 'zod';
import { point } from '../../../domain/schemas/common.js';
import * as eatNow from '../controllers/eatNow.controller.js';
import { get } from '../http/serveRoute.js';

export default [
  get('/eat-now', eatNow.list, {
    summary:
      'Listed places and groceries around a point that may be open now or soon, nearest first, each with `hours` and `timeZone`, and the `truckStops` that are serving.',
    query: z.object({ near: point }),
  }),
];
