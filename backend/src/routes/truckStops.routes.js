import { newTruckStopInput, truckStopChanges, truckStopSearch } from '../../../domain/schemas/truckStops.js';
import * as truckStops from '../controllers/truckStops.controller.js';
import { correctionLimit, submissionLimit } from '../middleware/rateLimits.js';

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
  {
    method: 'patch',
    path: '/truck-stops/:id',
    summary: 'Correct a food truck stop that you added.',
    body: truckStopChanges,
    limits: [correctionLimit],
    handler: truckStops.update,
  },
  {
    method: 'delete',
    path: '/truck-stops/:id',
    summary: 'Withdraw a food truck stop that you added.',
    handler: truckStops.withdraw,
  },
];
