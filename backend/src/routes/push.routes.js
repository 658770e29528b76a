import { alertIds, pushDevice } from '../../../domain/schemas/alerts.js';
import * as push from '../controllers/push.controller.js';

export default [
  {
    method: 'put',
    path: '/push/device',
    summary: 'Start an outbox for this device. It lasts until sign-out.',
    body: pushDevice,
    handler: push.register,
  },
  {
    method: 'get',
    path: '/push/outbox',
    summary: 'Whether this device is `registered`, and the alerts it has yet to show. Empty during quiet hours.',
    handler: push.outbox,
  },
  {
    method: 'post',
    path: '/push/outbox/shown',
    summary: 'Take alerts that this device has shown out of its outbox.',
    body: alertIds,
    handler: push.acknowledge,
  },
];
