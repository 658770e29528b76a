import { HOUR_MS } from '../../../domain/dates.js';
import * as accountExport from '../controllers/accountExport.controller.js';
import { get, post } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

const limits = [{ name: 'exports', max: 10, windowMs: HOUR_MS, by: byUser }];

export default [
  get('/me/export', accountExport.send, { summary: 'A zip of all the account’s data.', limits, raw: true }),
  post('/me/export-link', accountExport.makeLink, {
    summary: 'A `path` that gives the same zip with no token, once, within 5 minutes.',
    limits,
    // A transaction's reply is stored for repeats, and this one holds the secret.
    transaction: false,
  }),
  get('/exports/:token', accountExport.sendByLink, {
    summary: 'The zip behind an export link.',
    auth: 'none',
    raw: true,
  }),
];
