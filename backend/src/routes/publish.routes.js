import { publishChoices, publishRequest } from '../../../domain/schemas/community.js';
import * as publish from '../controllers/publish.controller.js';

const ownTrip = { path: '/trips/:id/publish', trip: { action: 'manage' } };

export default [
  {
    ...ownTrip,
    method: 'get',
    summary:
      'The preview: what the public would see, with the owner’s `choices`, `warnings`, `heldBack`, `blocker`, `published` and `hasUnpublishedChanges`.',
    handler: publish.preview,
  },
  {
    ...ownTrip,
    method: 'patch',
    summary:
      'Save the summary, tags or masks without publishing. Masking a stop takes effect at once. Gives the preview.',
    body: publishChoices,
    handler: publish.choose,
  },
  {
    ...ownTrip,
    method: 'post',
    summary:
      'Publish, or update the published trip. Needs Plus and a stop. 409 `preview_changed` when `fingerprint` is not the current preview’s. Gives the community trip.',
    body: publishRequest,
    handler: publish.publish,
  },
  { ...ownTrip, method: 'delete', summary: 'Unpublish.', handler: publish.unpublish },
];
