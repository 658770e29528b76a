import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, utimes } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/dates.js';
import { startApi } from './support/api.js';
import { jpeg, sendPhoto, sharedTrip } from './support/media.js';

test('an Idempotency-Key keeps a photo or a reel that has no id from being doubled', async (t) => {
  const { owner, editor, trip, stop } = await sharedTrip(await startApi(t));
  const bytes = await jpeg();
  const idFrom = async (request) => (await request.set('Idempotency-Key', 'once').expect(201)).body.data.id;
  const upload = (member) => idFrom(sendPhoto(member, { stopId: stop.id }, bytes));
  const photoId = await upload(owner);
  assert.equal(await upload(owner), photoId);
  assert.notEqual(await upload(editor), photoId);

  const askForReel = () => idFrom(owner.raw.post('/reels', { tripId: trip.id, photoIds: [photoId] }));
  assert.equal(await askForReel(), await askForReel());
  assert.equal((await owner.get(`/trips/${trip.id}/reels`)).items.length, 1);
});

test('an upload that a killed server left behind is removed, and one under way is not', async (t) => {
  const api = await startApi(t);
  const uploadFolder = () => mkdtemp(path.join(os.tmpdir(), 'planner-upload-'));
  const [abandoned, underWay] = [await uploadFolder(), await uploadFolder()];
  t.after(() => rm(underWay, { recursive: true }));
  const yesterday = new Date(Date.now() - DAY_MS);
  await utimes(abandoned, yesterday, yesterday);
  await api.jobs.drain();
  assert.deepEqual([existsSync(abandoned), existsSync(underWay)], [false, true]);
});
