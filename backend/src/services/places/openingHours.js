import { LRUCache } from 'lru-cache';
import { inChunks } from '../../db/columns.js';
import { perServer } from '../../runtime.js';

const IDLE_MS = 120_000;
const TASK_LIMIT_MS = 20_000;
// Small tasks let someone's suggestions pass between the parts of a long trip's guide.
const TEXTS_PER_TASK = 25;
// Hours like these cannot depend on public holidays, so they are read once for all countries.
const ONLY_WEEKDAYS = /^(Mo|Tu|We|Th|Fr|Sa|Su|off|[\d\s:;,+/-])*$/;

// The library is large and takes a millisecond a listing, so it lives in a thread that ends when idle.
const reader = perServer(async (server) => {
  const { Piscina } = await import('piscina');
  const pool = new Piscina({
    filename: new URL('openingHoursWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  server.onClose(() => pool.destroy());
  return pool;
});

const known = perServer(() => new LRUCache({ max: 5000 }));

/**
 * The places, each with `hours` for `dayCount` dates from `from`, in the form of domain/places/openingHours.js,
 * or null when they are missing or unreadable. `countryCode` says whose public holidays apply.
 */
export async function withHours(server, places, range) {
  const keyOf = (text) =>
    `${ONLY_WEEKDAYS.test(text) ? '' : range.countryCode} ${range.from} ${range.dayCount} ${text}`;
  const texts = [...new Set(places.map((place) => place.openingHours).filter(Boolean))];
  const found = new Map(texts.map((text) => [text, known(server).get(keyOf(text))]));

  const missing = texts.filter((text) => !found.get(text));
  for (const chunk of inChunks(missing, TEXTS_PER_TASK)) {
    const pool = await reader(server);
    const read = await pool.run({ texts: chunk, ...range }, { signal: AbortSignal.timeout(TASK_LIMIT_MS) });
    chunk.forEach((text, i) => {
      found.set(text, { hours: read[i] });
      known(server).set(keyOf(text), found.get(text));
    });
  }
  return places.map((place) => ({ ...place, hours: found.get(place.openingHours)?.hours ?? null }));
}
