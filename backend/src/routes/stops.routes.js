import { newStopInput, stopChanges } from '../../../domain/schemas/stops.js';
import * as stops from '../controllers/stops.controller.js';

const editStop = { action: 'edit', via: 'stops' };

export default [
  {
    method: 'patch',
    path: '/stops/:id',
    summary: 'Change or move a stop. The last write wins; a stale one gets 409 with the newer stop.',
    trip: editStop,
    body: stopChanges,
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
    handler: stops.remove,
  },
  {
    method: 'post',
    path: '/stops/:id/restore',
    summary: 'Undo a stop’s deletion.',
    trip: editStop,
    handler: stops.restore,
  },
];
