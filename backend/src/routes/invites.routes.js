import { MINUTE_MS } from '../../../domain/dates.js';
import { newInvite } from '../../../domain/schemas/trips.js';
import * as invites from '../controllers/invites.controller.js';
import { get, post } from '../http/serveRoute.js';
import { byAddress } from '../middleware/rateLimits.js';

const wrongCodes = (name, max, by) => ({ name, max, by, windowMs: 15 * MINUTE_MS, failuresOnly: true });

// The second limit keeps one guesser from starting afresh with each new account.
export const codeGuesses = [
  wrongCodes('invite', 15, ({ user, req }) => user?.id ?? req.ip),
  wrongCodes('invite-address', 60, byAddress),
];

export default [
  post('/trips/:id/invites', invites.create, {
    summary:
      'Invite one person. Gives the pending member with `url`, and `inviteCode` or, with `guest`, `guestToken`; 402 when Plus would make room, 409 when the trip is full.',
    trip: { action: 'manage' },
    body: newInvite,
    status: 201,
  }),
  post('/members/:id/resend', invites.resend, {
    summary: 'Make a pending or expired invite good for another 14 days.',
    trip: { action: 'manage', via: 'tripMembers' },
  }),
  get('/invites/:code', invites.preview, {
    summary: 'Who is inviting, to which trip and in what role. `tripId` is given only to someone already on the trip.',
    auth: 'optional',
    limits: codeGuesses,
  }),
  post('/invites/:code/accept', invites.accept, {
    summary: 'Join the trip. Gives the trip. A member who calls this does not use the code up.',
    limits: codeGuesses,
  }),
];
