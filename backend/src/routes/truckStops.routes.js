import { newTruckStopInput, truckStopSearch } from '../../../domain/schemas/truckStops.js';
import * as truckStops from '../controllers/truckStops.controller.js';
import { submissionLimit } from '../middleware/submissionLimit.js';

export default [
  {
    method: 'get',
    path: '/truck-stops',
    summary:
      'Food truck stops that have not ended, soonest first, around `near` if it is given. `from` and `to` are local dates.',
    query: truckStopSearch,
    handler: truckStops.list,
  },
  { method: 'get', path: '/truck-stops/:id', summary: 'One food truck stop.', handler: truckStops.show },
  {
    method: 'post',
    path: '/truck-stops',
    summary: 'Add a food truck stop. A time with no zone (YYYY-MM-DDTHH:mm) is local to the truck.',
    body: newTruckStopInput,
    limits: [submissionLimit],
    status: 201,
    handler: truckStops.create,
  },
];
