import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import { caseSearch, decisionInput, suspensionInput } from '../../../domain/schemas/reports.js';
import * as moderation from '../controllers/moderation.controller.js';
import { del, get, post } from '../http/serveRoute.js';

export default [
  get('/moderation/cases', moderation.list, {
    summary: 'Reported content with its reasons, counts and past decisions. Open cases come longest waiting first.',
    auth: 'moderator',
    query: caseSearch,
  }),
  post('/moderation/cases/:id/decisions', moderation.decide, {
    summary: 'Hide or restore a case’s content. Restoring dismisses its reports for good.',
    auth: 'moderator',
    body: decisionInput,
    status: 201,
  }),
  post('/moderation/suspensions', moderation.suspendAccount, {
    summary:
      'Suspend the author of a case’s content, or with `reportId` the sender of that report. Gives `id`, and how many `submissions` and `reports` were withdrawn.',
    auth: 'moderator',
    body: suspensionInput,
    status: 201,
  }),
  get('/moderation/suspensions', moderation.listSuspended, {
    summary: 'The accounts that moderators suspended, each known by the title that led to it.',
    auth: 'moderator',
    query: z.object(paging),
  }),
  del('/moderation/suspensions/:id', moderation.lift, {
    summary: 'Lift a suspension, and put back its submissions and reports.',
    auth: 'moderator',
  }),
];
