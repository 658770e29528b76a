import { draftRequest } from '../../../domain/schemas/drafts.js';
import * as drafts from '../controllers/drafts.controller.js';
import { post } from '../http/serveRoute.js';

export default [
  post('/trips/:id/draft', drafts.propose, {
    summary: 'Propose sights, lunches and dinners for `dayIds`, or else for the empty days. It stores nothing.',
    trip: { action: 'edit' },
    body: draftRequest,
    transaction: false,
  }),
];
