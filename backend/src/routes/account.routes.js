import { MINUTE_MS } from '../../../domain/dates.js';
import { emailChange } from '../../../domain/schemas/accountAccess.js';
import { passwordChange, profileChanges } from '../../../domain/schemas/auth.js';
import { accountDeletion } from '../../../domain/schemas/community.js';
import * as account from '../controllers/account.controller.js';
import { del, get, patch, post } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

export const passwordGuesses = { name: 'password', max: 10, windowMs: 15 * MINUTE_MS, by: byUser, failuresOnly: true };

export default [
  get('/me', account.show, { summary: 'The signed-in user.' }),
  patch('/me', account.update, {
    summary:
      'Change name, home area or alert toggles. Any `disclaimerAcceptedAt` accepts the disclaimer at the server’s time. Gives the user.',
    body: profileChanges,
  }),
  post('/me/disclaimer', account.acceptDisclaimer, { summary: 'Accept the safety disclaimer. Gives the user.' }),
  post('/me/password', account.changePassword, {
    summary: 'Change the password, ending every session. Gives a new `token` and the `user`.',
    body: passwordChange,
    limits: [passwordGuesses],
    transaction: false,
  }),
  post('/me/email', account.changeEmail, {
    summary: 'Change the email that signs in. Gives the user.',
    body: emailChange,
    limits: [passwordGuesses],
    transaction: false,
  }),
  get('/me/devices', account.listDevices, { summary: 'Where the account is signed in, this device first.' }),
  del('/me/devices/others', account.signOutOthers, {
    summary: 'End every other session, with its push token. Gives the devices that remain.',
  }),
  get('/me/deletion', account.previewDeletion, {
    summary:
      'What deleting the account would remove: `tripCount`, `publishedCount` and the `sharedTrips` others would lose.',
  }),
  del('/me', account.remove, {
    summary: 'Delete the account and everything that it owns. Gives the user as they were.',
    body: accountDeletion,
    limits: [passwordGuesses],
    transaction: false,
  }),
  get('/billing', account.showBilling, {
    summary: 'The `plan` in force, and how Plus is sold here: `mode` is `local` (no money is charged) or `off`.',
  }),
  post('/billing/purchase', account.purchasePlus, {
    summary: 'Turn Plus on for a year, without charge. Gives the user; 403 when billing is off.',
  }),
  // A purchase is recorded on the account itself, so restoring it is reading the account.
  post('/billing/restore', account.show, { summary: 'Gives the user, with any Plus that the account holds.' }),
];
