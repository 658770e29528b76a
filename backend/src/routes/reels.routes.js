import { HOUR_MS, MINUTE_MS } from '../../../domain/dates.js';
import { newReelInput, reelsQuery } from '../../../domain/schemas/media.js';
import * as reels from '../controllers/reels.controller.js';
import { get, post } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

const memberOfItsTrip = { action: 'read', via: 'reels' };

export default [
  post('/reels', reels.create, {
    summary:
      'Start a reel from `tripId` and `photoIds`, as JSON or a multipart form. Send each photo that is not backed up as a file named by its id, with its stop in `stopIds`. The fields come before the files.',
    form: newReelInput,
    limits: [
      { name: 'reels', max: 30, windowMs: HOUR_MS, by: byUser },
      { name: 'reels-burst', max: 3, windowMs: MINUTE_MS, by: byUser },
    ],
    transaction: false,
    status: 201,
  }),
  get('/reels/:id', reels.show, {
    summary: 'A reel’s `state`, `progress` from 0 to 1, and `videoKey` or `error`.',
    trip: memberOfItsTrip,
  }),
  get('/reels/:id/video', reels.sendVideo, {
    summary: 'A finished reel as an MP4 file.',
    trip: memberOfItsTrip,
    raw: true,
  }),
  get('/trips/:id/reels', reels.list, {
    summary: 'Your reels of this trip, newest first, or with `by=anyone` every member’s.',
    trip: { action: 'read' },
    query: reelsQuery,
  }),
];
