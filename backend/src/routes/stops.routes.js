import { newStopInput, removalBasis, stopEdit, swapInput } from '../../../domain/schemas/stops.js';
import * as stops from '../controllers/stops.controller.js';
import { del, patch, post } from '../http/serveRoute.js';

const editStop = { action: 'edit', via: 'stops' };

export default [
  patch('/stops/:id', stops.update, {
    summary: 'Change or move a stop. The last write wins; a stale one gets 409 with the newer stop.',
    trip: editStop,
    body: stopEdit,
  }),
  post('/trips/:id/stops', stops.create, {
    summary: 'Add a stop.',
    trip: { action: 'edit' },
    body: newStopInput,
    status: 201,
  }),
  del('/stops/:id', stops.remove, {
    summary: 'Delete a stop. Gives it with `deletedAt`.',
    trip: editStop,
    body: removalBasis,
  }),
  post('/stops/:id/restore', stops.restore, {
    summary: 'Undo a stop’s deletion.',
    trip: editStop,
  }),
  post('/stops/:id/swap', stops.swap, {
    summary:
      'Move a stop’s meal to the new stop in the body. Gives `original` and `replacement`, or 409 `already_swapped`.',
    trip: editStop,
    body: swapInput,
    status: 201,
  }),
  post('/stops/:id/unswap', stops.unswap, {
    summary: 'Undo the swap that made this stop.',
    trip: editStop,
    body: removalBasis,
  }),
];
