import { z } from 'zod';
import { HOUR_MS } from '../../../domain/dates.js';
import { paging } from '../../../domain/schemas/common.js';
import { reportInput, reportTarget } from '../../../domain/schemas/reports.js';
import * as reports from '../controllers/reports.controller.js';
import { del, get, post } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

export default [
  post('/reports', reports.create, {
    summary: 'Report a place, event, truck stop or community trip. Reports from three accounts hide it.',
    body: reportInput,
    limits: [{ name: 'report', max: 20, windowMs: HOUR_MS, by: byUser }],
    status: 201,
  }),
  get('/reports/mine', reports.showOwn, {
    summary: 'Your report of a target, if any, and whether it has a contributor whom you can hide.',
    query: reportTarget,
  }),
  post('/hidden-contributors', reports.hideContributor, {
    summary: 'Stop seeing anything by whoever added this target, without learning who they are.',
    body: reportTarget,
    status: 201,
  }),
  get('/hidden-contributors', reports.listHiddenContributors, {
    summary: 'The contributors that you hid, each known by the title that you hid them from.',
    query: z.object(paging),
  }),
  del('/hidden-contributors/:id', reports.showContributorAgain, { summary: 'See a contributor’s content again.' }),
];
