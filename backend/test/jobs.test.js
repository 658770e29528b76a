import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { DAY_MS, HOUR_MS } from '../../domain/dates.js';
import { createJobRunner } from '../src/jobs/runner.js';
import { enqueueJob } from '../src/models/jobs.js';
import { startApi } from './support/api.js';

/** What becomes of a job that throws `error` on its first 20 tries. */
async function fateAfterFailing(t, error) {
  const api = await startApi(t, { log: pino({ level: 'silent' }) });
  const fate = { tries: 0, gaveUp: false };
  async function run() {
    fate.tries += 1;
    if (fate.tries <= 20) throw error;
  }
  const runner = await createJobRunner(api.server, [{ kind: 'trial', run, giveUp: () => (fate.gaveUp = true) }]);
  await enqueueJob(api.db, 'trial');
  for (let round = 0; round < 30; round += 1) {
    await runner.drain();
    api.clock.advance(HOUR_MS);
  }
  return fate;
}

test('a job that keeps failing is given up after 8 tries', async (t) => {
  assert.deepEqual(await fateAfterFailing(t, new Error('A fault')), { tries: 8, gaveUp: true });
});

test('a job outlasts a full disk, and then runs once', async (t) => {
  const full = Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  assert.deepEqual(await fateAfterFailing(t, full), { tries: 21, gaveUp: false });
});

test('after the clock jumps ahead and back, recurring jobs and retries go on, and a job for later still waits', async (t) => {
  const api = await startApi(t, { log: pino({ level: 'silent' }) });
  const runs = { hourly: 0, failing: 0, later: 0 };
  const runner = await createJobRunner(api.server, [
    { kind: 'hourly', everyMs: HOUR_MS, run: async () => (runs.hourly += 1) },
    { kind: 'failing', run: async () => assert.ok((runs.failing += 1) > 1) },
    { kind: 'later', run: async () => (runs.later += 1) },
  ]);
  await enqueueJob(api.db, 'failing');
  await enqueueJob(api.db, 'later', {}, { runAtMs: api.clock.now() + 40 * DAY_MS });
  for (const jumpMs of [30 * DAY_MS, -30 * DAY_MS, HOUR_MS / 2, HOUR_MS / 2]) {
    api.clock.advance(jumpMs);
    await runner.drain();
  }
  assert.deepEqual(runs, { hourly: 3, failing: 2, later: 0 });
});

test('a location does not outlive its 2 hours because the clock jumped', async (t) => {
  const api = await startApi(t);
  const [during, after] = [await api.user(), await api.user()];
  api.clock.advance(30 * DAY_MS);
  await api.jobs.drain();
  await during.put('/me/location', { lat: 41.9, lng: 12.5 });
  api.clock.advance(-30 * DAY_MS);
  await after.put('/me/location', { lat: 41.9, lng: 12.5 });
  api.clock.advance(2 * HOUR_MS + 1);
  await api.jobs.drain();
  assert.deepEqual(await api.db.selectFrom('userLocations').selectAll().execute(), []);
});
