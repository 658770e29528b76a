import { HOUR_MS, MINUTE_MS } from '../../../domain/dates.js';
import { credentials, registration } from '../../../domain/schemas/auth.js';
import * as auth from '../controllers/auth.controller.js';
import { post } from '../http/serveRoute.js';
import { byAddress } from '../middleware/rateLimits.js';
import { isKnownAddress } from '../models/sessions.js';
import { codeGuesses } from './invites.routes.js';

export const failedLogins = (name, max, by) => ({ name, max, by, windowMs: 15 * MINUTE_MS, failuresOnly: true });

const guessesCode = ({ server, body }) => server.settings.registration === 'invite' && Boolean(body.inviteCode);

const isNewAddress = async ({ db, req, body }) => !(await isKnownAddress(db, body.email, req.ip));

export default [
  post('/auth/register', auth.register, {
    summary:
      'Create an account. Gives `token` and `user`. A server that is by invitation needs `inviteCode`, and joins that trip.',
    auth: 'none',
    body: registration,
    limits: [
      { name: 'register', max: 100, windowMs: HOUR_MS, by: byAddress },
      ...codeGuesses.map((limit) => ({ ...limit, applies: guessesCode })),
    ],
    transaction: false,
    status: 201,
  }),
  post('/auth/login', auth.logIn, {
    summary: 'Sign in. Gives `token` and `user`.',
    auth: 'none',
    body: credentials,
    // Strangers can use up only the last limit, which does not hold where the account has been used before.
    limits: [
      failedLogins('login-address', 100, byAddress),
      failedLogins('login', 10, ({ req, body }) => `${req.ip} ${body.email}`),
      { ...failedLogins('login-account', 100, ({ body }) => body.email), applies: isNewAddress },
    ],
    transaction: false,
  }),
  post('/auth/logout', auth.logOut, { summary: 'End this session.', removes: true }),
];
