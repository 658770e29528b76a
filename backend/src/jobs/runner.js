import { isStorageOutage } from '../db/outages.js';
import { claimJob, deleteJob, enqueueJob, listJobsPutOffPast, listKindsDue, rescheduleJob } from '../models/jobs.js';
import { jobs } from './index.js';

const POLL_MS = 250;
const LEASE_MS = 9000;
const MAX_ATTEMPTS = 8;
const REST_IN_OUTAGE_MS = 3000;
const CLOCK_CHECK_MS = 10_000;

const backoffMs = (attempts) => 1000 * 2 ** attempts;
const LONGEST_BACKOFF_MS = backoffMs(MAX_ATTEMPTS);

/** Runs jobs as they come due. Each kind runs one job at a time, apart from the others, so a slow one holds up no other. */
export async function createJobRunner(server, definitions = jobs) {
  const { db, log, now } = server;
  const stopping = new AbortController();
  const running = new Map();
  let poller;
  let polling;
  // These two are on the monotonic clock.
  let restsUntilMs = 0;
  let clockCheckAtMs = 0;

  const report = (kind) => (error) => log.error({ job: kind, code: error.code, stack: error.stack }, 'job failed');

  async function settleFailure(definition, job, error) {
    if (stopping.signal.aborted) return rescheduleJob(db, job, { runAtMs: now(), attempts: job.attempts - 1 });
    report(job.kind)(error);
    if (definition.everyMs) return rescheduleJob(db, job, { runAtMs: now() + definition.everyMs, attempts: 0 });
    // An outage can outlast any number of tries, and is no fault of the job's.
    if (isStorageOutage(error))
      return rescheduleJob(db, job, { runAtMs: now() + REST_IN_OUTAGE_MS, attempts: job.attempts - 1 });
    if (job.attempts < MAX_ATTEMPTS) return rescheduleJob(db, job, { runAtMs: now() + backoffMs(job.attempts) });
    await definition.giveUp?.(server, job.payload, error);
    return deleteJob(db, job);
  }

  async function perform(definition, job) {
    const renewal = setInterval(
      () => rescheduleJob(db, job, { runAtMs: now() + LEASE_MS }).catch(report(job.kind)),
      LEASE_MS / 3,
    );
    try {
      await definition.run(server, job.payload, { signal: stopping.signal });
    } catch (error) {
      return await settleFailure(definition, job, error);
    } finally {
      clearInterval(renewal);
    }
    return definition.everyMs
      ? rescheduleJob(db, job, { runAtMs: now() + definition.everyMs, attempts: 0 })
      : deleteJob(db, job);
  }

  async function runUntilNoneDue(definition) {
    let count = 0;
    while (!stopping.signal.aborted) {
      const job = await claimJob(db, definition.kind, now(), LEASE_MS);
      if (!job) break;
      await perform(definition, job);
      count += 1;
    }
    return count;
  }

  function runKind(definition) {
    const { kind } = definition;
    if (!running.has(kind))
      running.set(
        kind,
        runUntilNoneDue(definition).finally(() => running.delete(kind)),
      );
    return running.get(kind);
  }

  /** When the queue itself is out of reach every kind fails alike, so it is logged once and all of them rest. */
  function rest(error) {
    if (performance.now() < restsUntilMs) return;
    restsUntilMs = performance.now() + REST_IN_OUTAGE_MS;
    log.error({ code: error.code, stack: error.stack }, 'the job queue cannot be reached');
  }

  /** A job that is put off for longer than this runner ever would was put off while the clock was ahead. */
  async function recoverFromClockJump() {
    clockCheckAtMs = performance.now() + CLOCK_CHECK_MS;
    const everyMsOf = new Map(definitions.map(({ kind, everyMs = 0 }) => [kind, everyMs]));
    for (const job of await listJobsPutOffPast(db, [...everyMsOf.keys()], now() + LONGEST_BACKOFF_MS))
      if (job.runAtMs > now() + LONGEST_BACKOFF_MS + everyMsOf.get(job.kind) && !running.has(job.kind))
        await rescheduleJob(db, job, { runAtMs: now() });
  }

  async function startDueKinds() {
    if (performance.now() >= clockCheckAtMs) await recoverFromClockJump();
    const idle = definitions.filter(({ kind }) => !running.has(kind));
    const kinds = idle.map(({ kind }) => kind);
    const due = await listKindsDue(db, kinds, now());
    for (const definition of idle) if (due.includes(definition.kind)) runKind(definition).catch(rest);
  }

  function poll() {
    if (performance.now() < restsUntilMs) return;
    polling ??= startDueKinds()
      .catch(rest)
      .finally(() => (polling = undefined));
  }

  for (const { kind, everyMs } of definitions) if (everyMs) await enqueueJob(db, kind, {}, { id: kind });

  server.onClose(async () => {
    clearInterval(poller);
    stopping.abort();
    await Promise.allSettled([polling, ...running.values()]);
  });

  return {
    start() {
      poller = setInterval(poll, POLL_MS);
    },
    /** Runs everything that is due, and whatever that makes due. */
    async drain() {
      await recoverFromClockJump();
      while ((await Promise.all(definitions.map(runKind))).some((count) => count > 0));
    },
  };
}
