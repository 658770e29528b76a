import { publishChoices, publishRequest } from '../../../domain/schemas/community.js';
import * as publish from '../controllers/publish.controller.js';
import { del, get, patch, post } from '../http/serveRoute.js';

export default [
  get('/trips/:id/publish', publish.preview, {
    summary:
      'The preview: what the public would see, with the owner’s `choices`, `warnings`, `heldBack`, `blocker`, `published` and `hasUnpublishedChanges`.',
    trip: { action: 'manage' },
  }),
  patch('/trips/:id/publish', publish.choose, {
    summary:
      'Save the summary, tags or masks without publishing. Masking a stop and `showReports: false` take effect at once. Gives the preview.',
    trip: { action: 'manage' },
    body: publishChoices,
  }),
  post('/trips/:id/publish', publish.publish, {
    summary:
      'Publish, or update the published trip. Needs Plus and a stop. 409 `preview_changed` when `fingerprint` is not the current preview’s. Gives the community trip.',
    trip: { action: 'manage' },
    body: publishRequest,
  }),
  del('/trips/:id/publish', publish.unpublish, { summary: 'Unpublish.', trip: { action: 'manage' } }),
];
