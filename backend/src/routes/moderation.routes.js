import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import { caseSearch, decisionInput, suspensionInput } from '../../../domain/schemas/reports.js';
import * as moderation from '../controllers/moderation.controller.js';

export default [
  {
    method: 'get',
    path: '/moderation/cases',
    summary: 'Reported content with its reasons, counts and past decisions. Open cases come longest waiting first.',
    auth: 'moderator',
    query: caseSearch,
    handler: moderation.list,
  },
  {
    method: 'post',
    path: '/moderation/cases/:id/decisions',
    summary: 'Hide or restore a case’s content. Restoring dismisses its reports for good.',
    auth: 'moderator',
    body: decisionInput,
    status: 201,
    handler: moderation.decide,
  },
  {
    method: 'post',
    path: '/moderation/suspensions',
    summary:
      'Suspend the author of a case’s content, or with `reportId` the sender of that report. Gives `id`, and how many `submissions` and `reports` were withdrawn.',
    auth: 'moderator',
    body: suspensionInput,
    status: 201,
    handler: moderation.suspendAccount,
  },
  {
    method: 'get',
    path: '/moderation/suspensions',
    summary: 'The accounts that moderators suspended, each known by the title that led to it.',
    auth: 'moderator',
    query: z.object(paging),
    handler: moderation.listSuspended,
  },
  {
    method: 'delete',
    path: '/moderation/suspensions/:id',
    summary: 'Lift a suspension, and put back its submissions and reports.',
    auth: 'moderator',
    handler: moderation.lift,
  },
];
