// Fetches streets for trips, when MAP_SOURCE is set.
import { DAY_MS, toInstant } from '../../../domain/dates.js';
import { enqueueJob } from '../models/jobs.js';
import { deleteArea, deleteUnavailableAreas, findArea, PENDING, startArea, updateArea } from '../models/mapAreas.js';
import { findMembership } from '../models/trips.js';
import { currentRegions, importArea, regionHolds } from '../regions/index.js';
import { coverTrip } from '../services/trips/coverage.js';

const WAIT_FOR_TURN_MS = 2000;
const FIRST_RETRY_MS = 2000;
const MAX_FAILURES = 5;

// What a failure tells the traveller, and how many of an area's tries it uses: mirrors block clients that keep
// fetching one file, so only a dropped connection, which resumes, gets them all.
const FAILURES = {
  dropped: { reason: 'download_failed', cost: 1 },
  corrupt: { reason: 'download_failed', cost: 3 },
  refused: { reason: 'download_failed', cost: MAX_FAILURES },
  ENOSPC: { reason: 'no_space', cost: MAX_FAILURES },
  other: { reason: 'import_failed', cost: 3 },
};

// Each step's stretch of the whole, and what the traveller is told is going on.
const STEPS = {
  download: { from: 0.02, to: 0.35, shownAs: 'download' },
  scan: { from: 0.35, to: 0.5, shownAs: 'build' },
  search: { from: 0.5, to: 0.65, shownAs: 'build' },
  tiles: { from: 0.65, to: 0.92, shownAs: 'build' },
  merge: { from: 0.92, to: 0.95, shownAs: 'join' },
  join: { from: 0.95, to: 0.99, shownAs: 'join' },
};

/** `report(step, share)` saves an area's progress each time it has grown by a percent. `saved()` waits for that. */
function progressSaver({ db, log }, areaId) {
  let percent = -1;
  let saving = Promise.resolve();
  function report(step, share) {
    if (!STEPS[step]) return;
    const { from, to, shownAs } = STEPS[step];
    const reached = Math.floor(100 * (from + (to - from) * share));
    if (reached <= percent) return;
    percent = reached;
    saving = saving
      .then(() => updateArea(db, areaId, { progress: reached / 100, step: shownAs }))
      .catch((error) => log.warn({ code: error.code }, 'map progress not saved'));
  }
  return { report, saved: () => saving };
}

function settleFailure(server, area, payload, error) {
  const { reason, cost } = FAILURES[error.code] ?? FAILURES.other;
  const failures = area.failures + cost;
  server.log.warn({ area: area.id, problem: error.message }, 'streets were not imported');
  return server.db.transaction().execute(async (db) => {
    if (failures >= MAX_FAILURES) return updateArea(db, area.id, { state: 'failed', reason, step: null });
    await updateArea(db, area.id, { state: 'queued', failures });
    return enqueueJob(db, 'import-area', payload, { runAtMs: server.now() + FIRST_RETRY_MS * 2 ** area.failures });
  });
}

/** Returns true when the area needs no further try. */
async function importIfNeeded(server, area, payload, signal) {
  const { db, settings } = server;
  const holdsIt = (region) => region.hasSearch && region.name !== area.id && regionHolds(region, area);
  if (!settings.mapSource || (!area.isRefresh && (await currentRegions(server)).some(holdsIt))) {
    await deleteArea(db, area.id);
    return true;
  }
  const { report, saved } = progressSaver(server, area.id);
  try {
    const hasStreets = await importArea(server, area, { report, signal }).finally(saved);
    const outcome = hasStreets ? { state: 'ready', progress: 1 } : { state: 'unavailable', reason: 'not_in_source' };
    await updateArea(db, area.id, { progress: 0, step: null, ...outcome });
    await deleteUnavailableAreas(db, toInstant(server.now() - DAY_MS));
    return true;
  } catch (error) {
    // A server that is stopping leaves the job for its next start.
    if (signal.aborted) throw error;
    await settleFailure(server, area, payload, error);
    return false;
  }
}

export default [
  {
    kind: 'cover-trip',
    async run(server, request) {
      const { tripId, userId } = request;
      if (await findMembership(server.db, { tripId, userId })) await coverTrip(server, request);
    },
  },
  {
    kind: 'import-area',
    async run(server, payload, { signal }) {
      const { db } = server;
      const { areaId, tripId, userId } = payload;
      const area = await startArea(db, areaId);
      if (area) {
        // The region may have turned out smaller than the area, and left some of the trip's stops outside.
        if (await importIfNeeded(server, area, payload, signal)) await enqueueJob(db, 'cover-trip', { tripId, userId });
      } else if (PENDING.includes((await findArea(db, areaId))?.state))
        await enqueueJob(db, 'import-area', payload, { runAtMs: server.now() + WAIT_FOR_TURN_MS });
    },
    giveUp: ({ db }, { areaId }) => updateArea(db, areaId, { state: 'failed', reason: 'import_failed', step: null }),
  },
];
