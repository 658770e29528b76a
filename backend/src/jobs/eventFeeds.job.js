import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';
import { findFeed, listFeeds } from '../models/eventFeeds.js';

export default {
  kind: 'refresh-event-feeds',
  // Each feed is due a day after its own last check, so a restart asks none of them twice.
  everyMs: HOUR_MS / 4,
  async run(server, _payload, { signal }) {
    const { db, log, now } = server;
    for (const { id, name, checkedAt } of await listFeeds(db)) {
      const feed = Math.abs(now() - Date.parse(checkedAt)) >= DAY_MS && (await findFeed(db, id));
      if (!feed) continue;
      // Loaded here, so that a server with no feeds runs without ical.js.
      const { refreshFeed } = await import('../services/events/feeds.js');
      // One feed's failure must not hold up the rest. Its address can hold a secret, so only its name is logged.
      await refreshFeed(server, feed, { signal }).catch((error) => {
        signal.throwIfAborted();
        log.warn({ feed: name, problem: error.message }, 'an event feed could not be refreshed');
      });
    }
  },
};
