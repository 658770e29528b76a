import { z } from 'zod';
import { alertIds, position, pushDevice, quietHours } from '../../../domain/schemas/alerts.js';
import { paging } from '../../../domain/schemas/common.js';
import * as alerts from '../controllers/alerts.controller.js';

export default [
  {
    method: 'get',
    path: '/alerts',
    summary: 'Your alerts, newest first, each with why it came and its subject as it is now.',
    query: z.object(paging),
    handler: alerts.list,
  },
  {
    method: 'get',
    path: '/alerts/counts',
    summary: 'How many alerts are `unread`, and how many are `waiting` their turn.',
    handler: alerts.counts,
  },
  {
    method: 'post',
    path: '/alerts/read',
    summary: 'Mark alerts as read; with no `ids`, all of them. Gives the counts.',
    body: alertIds.partial(),
    handler: alerts.markRead,
  },
  { method: 'get', path: '/me/quiet-hours', summary: 'Your quiet hours, or null.', handler: alerts.showQuietHours },
  {
    method: 'put',
    path: '/me/quiet-hours',
    summary: 'Hold notifications between two times. Alerts are still listed at once.',
    body: quietHours,
    handler: alerts.setQuietHours,
  },
  { method: 'delete', path: '/me/quiet-hours', summary: 'Turn quiet hours off.', handler: alerts.clearQuietHours },
  {
    method: 'put',
    path: '/me/location',
    summary: 'Say where you are, for food truck alerts. It is rounded to about 1 km and kept for 2 hours.',
    body: position,
    handler: alerts.setLocation,
  },
  { method: 'delete', path: '/me/location', summary: 'Forget where you are.', handler: alerts.clearLocation },
  {
    method: 'put',
    path: '/push/device',
    summary: 'Start an outbox for this device. It lasts until sign-out.',
    body: pushDevice,
    handler: alerts.registerDevice,
  },
  {
    method: 'get',
    path: '/push/outbox',
    summary: 'Whether this device is `registered`, and the alerts it has yet to show. Empty during quiet hours.',
    handler: alerts.outbox,
  },
  {
    method: 'post',
    path: '/push/outbox/shown',
    summary: 'Take alerts that this device has shown out of its outbox.',
    body: alertIds,
    handler: alerts.acknowledge,
  },
];
