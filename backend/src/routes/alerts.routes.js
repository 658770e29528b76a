import { z } from 'zod';
import { alertIds, position, pushDevice, quietHours } from '../../../domain/schemas/alerts.js';
import { paging } from '../../../domain/schemas/common.js';
import * as alerts from '../controllers/alerts.controller.js';
import { del, get, post, put } from '../http/serveRoute.js';

export default [
  get('/alerts', alerts.list, {
    summary: 'Your alerts, newest first, each with why it came and its subject as it is now.',
    query: z.object(paging),
  }),
  get('/alerts/counts', alerts.counts, {
    summary: 'How many alerts are `unread`, and how many are `waiting` their turn.',
  }),
  post('/alerts/read', alerts.markRead, {
    summary: 'Mark alerts as read; with no `ids`, all of them. Gives the counts.',
    body: alertIds.partial(),
  }),
  get('/me/quiet-hours', alerts.showQuietHours, { summary: 'Your quiet hours, or null.' }),
  put('/me/quiet-hours', alerts.setQuietHours, {
    summary: 'Hold notifications between two times. Alerts are still listed at once.',
    body: quietHours,
  }),
  del('/me/quiet-hours', alerts.clearQuietHours, { summary: 'Turn quiet hours off.' }),
  put('/me/location', alerts.setLocation, {
    summary: 'Say where you are, for food truck alerts. It is rounded to about 1 km and kept for 2 hours.',
    body: position,
  }),
  del('/me/location', alerts.clearLocation, { summary: 'Forget where you are.' }),
  put('/push/device', alerts.registerDevice, {
    summary: 'Start an outbox for this device. It lasts until sign-out.',
    body: pushDevice,
  }),
  get('/push/outbox', alerts.outbox, {
    summary: 'Whether this device is `registered`, and the alerts it has yet to show. Empty during quiet hours.',
  }),
  post('/push/outbox/shown', alerts.acknowledge, {
    summary: 'Take alerts that this device has shown out of its outbox.',
    body: alertIds,
  }),
];
