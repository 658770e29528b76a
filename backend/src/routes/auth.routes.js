import { HOUR_MS, MINUTE_MS } from '../../../domain/dates.js';
import { credentials, registration } from '../../../domain/schemas/auth.js';
import * as auth from '../controllers/auth.controller.js';
import { byAddress } from '../middleware/rateLimits.js';

const failedLogins = (name, max, by) => ({ name, max, by, windowMs: 15 * MINUTE_MS, failuresOnly: true });

export default [
  {
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account. Gives `token` and `user`.',
    auth: 'none',
    body: registration,
    limits: [{ name: 'register', max: 100, windowMs: HOUR_MS, by: byAddress }],
    transaction: false,
    status: 201,
    handler: auth.register,
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in. Gives `token` and `user`.',
    auth: 'none',
    body: credentials,
    // The tight limit includes the address, so that a stranger cannot cheaply lock the owner out.
    limits: [
      failedLogins('login', 10, ({ req, body }) => `${req.ip} ${body.email}`),
      failedLogins('login-address', 100, byAddress),
      failedLogins('login-account', 100, ({ body }) => body.email),
    ],
    transaction: false,
    handler: auth.logIn,
  },
  { method: 'post', path: '/auth/logout', summary: 'End this session.', handler: auth.logOut },
];
