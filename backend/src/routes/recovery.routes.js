import { passwordCheck, passwordReset, recovery, resetLink } from '../../../domain/schemas/accountAccess.js';
import * as recovering from '../controllers/recovery.controller.js';
import { get, post } from '../http/serveRoute.js';
import { byAddress } from '../middleware/rateLimits.js';
import { passwordGuesses } from './account.routes.js';
import { failedLogins } from './auth.routes.js';

// Codes and links are too long to guess from any number of addresses, so there is no limit for a whole account,
// which a stranger could use up.
const guesses = failedLogins('recover-address', 100, byAddress);

// A route's own transaction stores its reply for repeats, and these replies hold secrets.
const signedOut = { auth: 'none', transaction: false, limits: [guesses] };

export default [
  post('/me/recovery-code', recovering.renewCode, {
    summary: 'Make a recovery `code`, which is shown only this once. The old one stops working.',
    body: passwordCheck,
    limits: [passwordGuesses],
    transaction: false,
  }),
  get('/auth/help', recovering.help, { summary: 'The `operatorContact` for someone who is locked out.', auth: 'none' }),
  post('/auth/recover', recovering.recover, {
    ...signedOut,
    summary: 'Set a new password with the recovery code, ending the code and every session. Gives `token` and `user`.',
    body: recovery,
    limits: [guesses, failedLogins('recover', 10, ({ req, body }) => `${req.ip} ${body.email}`)],
  }),
  post('/auth/reset/preview', recovering.previewReset, {
    ...signedOut,
    summary: 'The `email` of the account that an operator’s reset link is for. It does not use the link up.',
    body: resetLink,
  }),
  post('/auth/reset', recovering.reset, {
    ...signedOut,
    summary: 'Set a new password with the `token` of an operator’s reset link. Gives `token` and `user`.',
    body: passwordReset,
  }),
];
