import { driveFoodRequest } from '../../../domain/schemas/drives.js';
import * as drives from '../controllers/drives.controller.js';
import { post } from '../http/serveRoute.js';

export default [
  post('/trips/:id/drive-food', drives.food, {
    summary: 'Places with a gluten-free listing along a `line`, in driving order, and the `longestGap` with none.',
    trip: { action: 'read' },
    body: driveFoodRequest,
    transaction: false,
  }),
];
