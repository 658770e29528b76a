import { z } from 'zod';
import * as news from '../controllers/tripNews.controller.js';
import { get, put } from '../http/serveRoute.js';

export default [
  get('/me/trip-news', news.list, {
    summary: 'Each trip that others have changed since your last visit, as `tripId` and `count`.',
  }),
  get('/trips/:id/news', news.show, {
    summary: 'The `count` of changes that others made since your last visit, and the latest of them as `items`.',
    trip: { action: 'read' },
  }),
  put('/trips/:id/seen', news.markSeen, {
    summary: 'Record a visit: you have seen the trip up to this `revision`.',
    trip: { action: 'read' },
    body: z.object({ revision: z.int32().min(0) }),
    // A visit changes nothing that the trip shows, so it must not raise the revision.
    transaction: false,
  }),
];
