import { enqueueJob } from '../models/jobs.js';
import { listPublishedTripIds } from '../models/publicationFeed.js';
import { recheckPublication } from '../services/community/privacy.js';

const TRIPS_PER_RUN = 200;

/** Applies today's masking and search rules to trips that were published under older ones. A migration starts it. */
export default {
  kind: 'recheck-publications',
  async run({ db }, { after = '' }, { signal }) {
    const tripIds = await listPublishedTripIds(db, { after, limit: TRIPS_PER_RUN });
    for (const tripId of tripIds) {
      signal.throwIfAborted();
      await db.transaction().execute((trx) => recheckPublication(trx, tripId));
    }
    if (tripIds.length < TRIPS_PER_RUN) return;
    const last = tripIds.at(-1);
    await enqueueJob(db, 'recheck-publications', { after: last }, { id: `recheck-publications:${last}` });
  },
};
