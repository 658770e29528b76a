import { caseSearch, decisionInput } from '../../../domain/schemas/reports.js';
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
];
