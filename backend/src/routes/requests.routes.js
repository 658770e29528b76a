import * as requests from '../controllers/requests.controller.js';

export default [
  {
    method: 'post',
    path: '/requests/:key/settle',
    summary:
      'What became of the write with this Idempotency-Key. Gives `saved` and its `reply`. One that was not saved never will be.',
    // Someone at their storage limit must still be able to learn what became of a deletion.
    removes: true,
    handler: requests.settle,
  },
];
