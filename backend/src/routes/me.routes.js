import { MINUTE_MS } from '../../../domain/dates.js';
import { passwordChange, profileChanges } from '../../../domain/schemas/auth.js';
import * as me from '../controllers/me.controller.js';
import { byUser } from '../middleware/rateLimits.js';

export const passwordGuesses = { name: 'password', max: 10, windowMs: 15 * MINUTE_MS, by: byUser, failuresOnly: true };

export default [
  { method: 'get', path: '/me', summary: 'The signed-in user.', handler: me.show },
  {
    method: 'patch',
    path: '/me',
    summary:
      'Change name, home area or alert toggles. Any `disclaimerAcceptedAt` accepts the disclaimer at the server’s time. Gives the user.',
    body: profileChanges,
    handler: me.update,
  },
  {
    method: 'post',
    path: '/me/disclaimer',
    summary: 'Accept the safety disclaimer. Gives the user.',
    handler: me.acceptDisclaimer,
  },
  {
    method: 'post',
    path: '/me/password',
    summary: 'Change the password, ending every session. Gives a new `token` and the `user`.',
    body: passwordChange,
    limits: [passwordGuesses],
    transaction: false,
    handler: me.changePassword,
  },
];
