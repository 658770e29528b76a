import { memberChanges } from '../../../domain/schemas/trips.js';
import * as members from '../controllers/members.controller.js';
import { del, get, patch } from '../http/serveRoute.js';

export default [
  get('/trips/:id/members', members.list, {
    summary: 'Members and pending invites, with `seats` as `{ used, limit }`. Only the owner gets codes and links.',
    trip: { action: 'read' },
  }),
  patch('/members/:id', members.update, {
    summary: 'Change the role of a member or an invite.',
    trip: { action: 'manage', via: 'tripMembers' },
    body: memberChanges,
  }),
  del('/members/:id', members.remove, {
    summary: 'Remove a member or revoke an invite (owner), or leave the trip (anyone else).',
    trip: { action: 'read', via: 'tripMembers' },
  }),
];
