import { newTruckStopInput, truckStopChanges, truckStopSearch } from '../../../domain/schemas/events.js';
import * as truckStops from '../controllers/truckStops.controller.js';
import { del, get, patch, post } from '../http/serveRoute.js';
import { correctionLimit, submissionLimit } from '../middleware/rateLimits.js';

export default [
  get('/truck-stops', truckStops.list, {
    summary:
      'Food truck stops that have not ended, soonest first, around `near` if it is given. `from` and `to` are local dates.',
    query: truckStopSearch,
  }),
  get('/truck-stops/:id', truckStops.show, { summary: 'One food truck stop.' }),
  post('/truck-stops', truckStops.create, {
    summary: 'Add a food truck stop. A time with no zone (YYYY-MM-DDTHH:mm) is local to the truck.',
    body: newTruckStopInput,
    limits: [submissionLimit],
    status: 201,
  }),
  patch('/truck-stops/:id', truckStops.update, {
    summary: 'Correct a food truck stop that you added.',
    body: truckStopChanges,
    limits: [correctionLimit],
  }),
  del('/truck-stops/:id', truckStops.withdraw, { summary: 'Withdraw a food truck stop that you added.' }),
];
