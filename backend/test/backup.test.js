import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { lstat, mkdir, readFile, readdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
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

const backUp = ({ env }, ...words) =>
  run(process.execPath, [CLI, 'backup', ...words], { env: { ...process.env, DATABASE_URL: '', ...env } });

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

test('a backup refuses a folder that is in use or inside DATA_DIR', async (t) => {
  const api = await startApi(t);
  const used = await createSandbox();
  t.after(used.remove);
  await writeFile(path.join(used.env.DATA_DIR, 'notes.txt'), 'mine');

  await assert.rejects(backUp(api, used.env.DATA_DIR), /is not empty/);
  await assert.rejects(backUp(api, path.join(api.env.DATA_DIR, 'copy')), /outside DATA_DIR/);
  assert.deepEqual(await readdir(used.env.DATA_DIR), ['notes.txt']);
});

/** A server with one photo, and an empty folder outside its own. */
async function serverWithPhoto(t) {
  const api = await startApi(t);
  const { owner, stop } = await sharedTrip(api);
  const { tripId, remoteKey } = await uploadPhoto(owner, stop);
  const scratch = await createSandbox();
  t.after(scratch.remove);
  const outside = (name) => path.join(scratch.env.DATA_DIR, name);
  return { api, outside, photo: path.join('media', tripId, remoteKey, 'full.jpg') };
}

test('a backup holds the photos behind a linked media folder, and says what it holds', async (t) => {
  const { api, outside, photo } = await serverWithPhoto(t);
  const media = path.join(api.env.DATA_DIR, 'media');
  await rename(media, outside('disk'));
  await symlink(outside('disk'), media);

  const { stdout } = await backUp(api, outside('copy'));
  assert.match(stdout, /It holds 2 accounts, 1 trip, 1 photo, 0 reels, 0 regions/);
  await assert.rejects(backUp(api, outside('disk/copy')), /is the backup itself/);
  await rm(outside('disk'), { recursive: true });
  assert.ok((await lstat(path.join(outside('copy'), photo))).size > 0);
  await assert.rejects(backUp(api, outside('second')), /media is a link to something that is not there/);
});

test('a backup that lacks a file named by the database fails, and leaves no database to restore', async (t) => {
  const { api, outside, photo } = await serverWithPhoto(t);
  await rm(path.join(api.env.DATA_DIR, photo));
  await assert.rejects(backUp(api, outside('copy')), ({ code, stderr }) => code === 1 && stderr.includes(photo));
  const databases = (await readdir(outside('copy'))).filter((name) => /\.(sqlite|dump)$/.test(name));
  assert.deepEqual(databases, []);
  assert.match((await backUp(api, outside('rest'), '--allow-missing')).stdout, /It is not whole/);
});
