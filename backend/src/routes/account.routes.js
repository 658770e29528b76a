import { MINUTE_MS } from '../../../domain/dates.js';
import { passwordChange, profileChanges } from '../../../domain/schemas/auth.js';
import { accountDeletion } from '../../../domain/schemas/community.js';
import * as account from '../controllers/account.controller.js';
import { byUser } from '../middleware/rateLimits.js';

const passwordGuesses = { name: 'password', max: 10, windowMs: 15 * MINUTE_MS, by: byUser, failuresOnly: true };

export default [
  { method: 'get', path: '/me', summary: 'The signed-in user.', handler: account.show },
  {
    method: 'patch',
    path: '/me',
    summary:
      'Change name, home area or alert toggles. Any `disclaimerAcceptedAt` accepts the disclaimer at the server’s time. Gives the user.',
    body: profileChanges,
    handler: account.update,
  },
  {
    method: 'post',
    path: '/me/disclaimer',
    summary: 'Accept the safety disclaimer. Gives the user.',
    handler: account.acceptDisclaimer,
  },
  {
    method: 'post',
    path: '/me/password',
    summary: 'Change the password, ending every session. Gives a new `token` and the `user`.',
    body: passwordChange,
    limits: [passwordGuesses],
    transaction: false,
    handler: account.changePassword,
  },
  {
    method: 'get',
    path: '/me/deletion',
    summary:
      'What deleting the account would remove: `tripCount`, `publishedCount` and the `sharedTrips` others would lose.',
    handler: account.previewDeletion,
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and everything that it owns. Gives the user as they were.',
    body: accountDeletion,
    limits: [passwordGuesses],
    transaction: false,
    handler: account.remove,
  },
  {
    method: 'get',
    path: '/billing',
    summary: 'The `plan` in force, and how Plus is sold here: `mode` is `local` (no money is charged) or `off`.',
    handler: account.showBilling,
  },
  {
    method: 'post',
    path: '/billing/purchase',
    summary: 'Turn Plus on for a year, without charge. Gives the user; 403 when billing is off.',
    handler: account.purchasePlus,
  },
  {
    method: 'post',
    path: '/billing/restore',
    summary: 'Gives the user, with any Plus that the account holds.',
    // A purchase is recorded on the account itself, so restoring it is reading the account.
    handler: account.show,
  },
];
