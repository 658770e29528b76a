import { memberChanges, newOwner } from '../../../domain/schemas/trips.js';
import * as members from '../controllers/members.controller.js';
import { del, get, patch, post } from '../http/serveRoute.js';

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
  post('/trips/:id/owner', members.changeOwner, {
    summary: 'Hand the trip over to a member, and become an editor. A published trip is unpublished. Gives the trip.',
    trip: { action: 'manage' },
    body: newOwner,
  }),
  del('/members/:id', members.remove, {
    summary: 'Remove a member or revoke an invite or guest link (owner), or leave the trip (anyone else).',
    trip: { action: 'read', via: 'tripMembers' },
  }),
];
