import { memberChanges } from '../../../domain/schemas/members.js';
import * as members from '../controllers/members.controller.js';

export default [
  {
    method: 'get',
    path: '/trips/:id/members',
    summary: 'Members and pending invites, with `seats` as `{ used, limit }`. Only the owner gets codes and links.',
    trip: { action: 'read' },
    handler: members.list,
  },
  {
    method: 'patch',
    path: '/members/:id',
    summary: 'Change the role of a member or an invite.',
    trip: { action: 'manage', via: 'tripMembers' },
    body: memberChanges,
    handler: members.update,
  },
  {
    method: 'delete',
    path: '/members/:id',
    summary: 'Remove a member or revoke an invite (owner), or leave the trip (anyone else).',
    trip: { action: 'read', via: 'tripMembers' },
    handler: members.remove,
  },
];
