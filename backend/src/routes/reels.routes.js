import { HOUR_MS, MINUTE_MS } from '../../../domain/dates.js';
import { newReelInput, reelsQuery } from '../../../domain/schemas/media.js';
import * as reels from '../controllers/reels.controller.js';
import { byUser } from '../middleware/rateLimits.js';

const memberOfItsTrip = { action: 'read', via: 'reels' };

export default [
  {
    method: 'post',
    path: '/reels',
    summary:
      'Start a reel from `tripId` and `photoIds`, as JSON or a multipart form. Send each photo that is not backed up as a file named by its id, with its stop in `stopIds`. The fields come before the files.',
    form: newReelInput,
    limits: [
      { name: 'reels', max: 30, windowMs: HOUR_MS, by: byUser },
      { name: 'reels-burst', max: 3, windowMs: MINUTE_MS, by: byUser },
    ],
    transaction: false,
    status: 201,
    handler: reels.create,
  },
  {
    method: 'get',
    path: '/reels/:id',
    summary: 'A reel’s `state`, `progress` from 0 to 1, and `videoKey` or `error`.',
    trip: memberOfItsTrip,
    handler: reels.show,
  },
  {
    method: 'get',
    path: '/reels/:id/video',
    summary: 'A finished reel as an MP4 file.',
    trip: memberOfItsTrip,
    raw: true,
    handler: reels.sendVideo,
  },
  {
    method: 'get',
    path: '/trips/:id/reels',
    summary: 'Your reels of this trip, newest first, or with `by=anyone` every member’s.',
    trip: { action: 'read' },
    query: reelsQuery,
    handler: reels.list,
  },
];
