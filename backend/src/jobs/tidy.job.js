import { DAY_MS, HOUR_MS, toInstant } from '../../../domain/dates.js';
import { removeAbandonedUploads } from '../middleware/uploads.js';
import { deleteExpiredAttempts } from '../models/attempts.js';
import { deleteRepliesBefore } from '../models/replies.js';
import { endIdleSessions } from '../services/accounts/sessions.js';

// After this, a repeat is still harmless: creates carry their own id, and an old edit is stale.
const REPLIES_KEPT_MS = 7 * DAY_MS;

export default {
  kind: 'tidy',
  everyMs: HOUR_MS / 6,
  async run({ db, now }) {
    await deleteExpiredAttempts(db, now());
    await deleteRepliesBefore(db, toInstant(now() - REPLIES_KEPT_MS));
    await endIdleSessions(db, now());
    await removeAbandonedUploads();
  },
};
