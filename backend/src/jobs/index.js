import alerts from './alerts.job.js';
import eventFeeds from './eventFeeds.job.js';
import media from './media.job.js';
import recheckPublications from './recheckPublications.job.js';
import rescoreMeals from './rescoreMeals.job.js';
import streets from './streets.job.js';
import tidy from './tidy.job.js';

/**
 * Every kind of job, as `{ kind, run(server, payload, { signal }) }`, with `everyMs` if it recurs and
 * `giveUp(server, payload, error)` if it must record a final failure. A job can run twice after a crash, so it must
 * be harmless to repeat.
 */
export const jobs = [alerts, eventFeeds, media, recheckPublications, rescoreMeals, streets, tidy].flat();
