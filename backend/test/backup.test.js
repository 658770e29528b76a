import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { listen } from '../server.js';
import { readSettings } from '../src/config/settings.js';
import { openServer } from '../src/runtime.js';
import { startApi } from './support/api.js';
import { apiClient } from './support/client.js';
import { sharedTrip, uploadPhoto } from './support/media.js';
import { CLI } from './support/process.js';
import { POSTGRES_URL, createSandbox } from './support/sandbox.js';

const run = promisify(execFile);

const backUp = ({ env }, folder) =>
  run(process.execPath, [CLI, 'backup', folder], { env: { ...process.env, DATABASE_URL: '', ...env } });

test('a backup taken during uploads restores whole, with photos and regions', async (t) => {
  const api = await startApi(t);
  const { owner, trip, stop } = await sharedTrip(api);
  const first = await uploadPhoto(owner, stop);
  const regionFile = path.join('regions', 'town', 'tiles.pmtiles');
  await mkdir(path.join(api.env.DATA_DIR, path.dirname(regionFile)), { recursive: true });
  await writeFile(path.join(api.env.DATA_DIR, regionFile), 'tiles');

  const target = await createSandbox();
  const opened = [];
  t.after(async () => {
    for (const server of opened) await server.close();
    await target.remove();
  });

  let finished = false;
  const backingUp = backUp(api, target.env.DATA_DIR).finally(() => (finished = true));
  while (!finished) await uploadPhoto(owner, stop);
  await backingUp;
  await owner.delete(`/trips/${trip.id}`);
  await api.jobs.drain();

  if (POSTGRES_URL)
    await run('pg_restore', [
      '--no-owner',
      '-d',
      target.env.DATABASE_URL,
      path.join(target.env.DATA_DIR, 'database.dump'),
    ]);
  opened.push(await openServer(readSettings(target.env)));
  const restoredOwner = apiClient(await listen(opened[0]), owner.token);
  const { stops, photos } = await restoredOwner.get(`/trips/${trip.id}`);
  assert.equal(stops[0].id, stop.id);
  assert.ok(photos.some((photo) => photo.id === first.id));
  for (const photo of photos) {
    const { body } = await restoredOwner.raw.get(`/photos/${photo.id}/file`).expect(200);
    assert.equal(body.subarray(-2).toString('hex'), 'ffd9', 'the JPEG is complete');
  }
  assert.equal(await readFile(path.join(target.env.DATA_DIR, regionFile), 'utf8'), 'tiles');
});

test('a backup refuses an unused database, and a folder that is in use or inside DATA_DIR', async (t) => {
  const api = await startApi(t);
  const used = await createSandbox();
  t.after(used.remove);
  await writeFile(path.join(used.env.DATA_DIR, 'notes.txt'), 'mine');

  await assert.rejects(backUp(api, path.join(used.env.DATA_DIR, 'copy')), /No server has used/);
  await api.user();
  await assert.rejects(backUp(api, used.env.DATA_DIR), /is not empty/);
  await assert.rejects(backUp(api, path.join(api.env.DATA_DIR, 'copy')), /outside DATA_DIR/);
  assert.deepEqual(await readdir(used.env.DATA_DIR), ['notes.txt']);
});
