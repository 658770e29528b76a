import { ALERT_RULES, windowOpensAtMs } from '../../../domain/events/alerts.js';
import { DAY_MS, MINUTE_MS, toInstant } from '../../../domain/dates.js';
import { deleteLocationsOutside } from '../models/alertSettings.js';
import { deleteOutboxBefore } from '../models/push.js';
import { fanOut, findSubject, scheduleAlerts } from '../services/alerts/fanOut.js';
import { releaseWaiting } from '../services/alerts/release.js';

const OUTBOX_KEPT_MS = 7 * DAY_MS;
const DELETED_AT_ONCE = 1000;

export default [
  { kind: 'alert-event', run: (server, { refId }, { signal }) => fanOut(server, 'event', refId, signal) },
  { kind: 'alert-food_truck', run: (server, { refId }, { signal }) => fanOut(server, 'food_truck', refId, signal) },
  {
    kind: 'truck-stop-added',
    async run(server, { truckStopId }, { signal }) {
      const truckStop = await findSubject(server.db, 'food_truck', truckStopId);
      if (truckStop && windowOpensAtMs(truckStop) > server.now()) await scheduleAlerts(server.db, truckStop);
      else await fanOut(server, 'food_truck', truckStopId, signal);
    },
  },
  {
    kind: 'place-added',
    async run(server, { placeId }, { signal }) {
      const place = await findSubject(server.db, 'new_spot', placeId);
      if (place?.source !== 'user') await fanOut(server, 'new_spot', placeId, signal);
    },
  },
  { kind: 'release-alerts', everyMs: MINUTE_MS, run: (server, _payload, { signal }) => releaseWaiting(server, signal) },
  {
    kind: 'tidy-alerts',
    everyMs: MINUTE_MS,
    async run({ db, now }) {
      const { locationKeptMs } = ALERT_RULES;
      await deleteLocationsOutside(db, toInstant(now() - locationKeptMs), toInstant(now() + locationKeptMs));
      while ((await deleteOutboxBefore(db, toInstant(now() - OUTBOX_KEPT_MS), DELETED_AT_ONCE)) > 0);
    },
  },
];
