import { removalBasis, stopEdit, swapInput } from '../../../domain/schemas/edits.js';
import { newStopInput } from '../../../domain/schemas/stops.js';
import * as stops from '../controllers/stops.controller.js';

const editStop = { action: 'edit', via: 'stops' };

export default [
  {
    method: 'patch',
    path: '/stops/:id',
    summary: 'Change or move a stop. The last write wins; a stale one gets 409 with the newer stop.',
    trip: editStop,
    body: stopEdit,
    handler: stops.update,
  },
  {
    method: 'post',
    path: '/trips/:id/stops',
    summary: 'Add a stop.',
    trip: { action: 'edit' },
    body: newStopInput,
    status: 201,
    handler: stops.create,
  },
  {
    method: 'delete',
    path: '/stops/:id',
    summary: 'Delete a stop. Gives it with `deletedAt`.',
    trip: editStop,
    body: removalBasis,
    handler: stops.remove,
  },
  {
    method: 'post',
    path: '/stops/:id/restore',
    summary: 'Undo a stop’s deletion.',
    trip: editStop,
    handler: stops.restore,
  },
  {
    method: 'post',
    path: '/stops/:id/swap',
    summary:
      'Move a stop’s meal to the new stop in the body. Gives `original` and `replacement`, or 409 `already_swapped`.',
    trip: editStop,
    body: swapInput,
    status: 201,
    handler: stops.swap,
  },
  {
    method: 'post',
    path: '/stops/:id/unswap',
    summary: 'Undo the swap that made this stop.',
    trip: editStop,
    body: removalBasis,
    handler: stops.unswap,
  },
];
