import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs, { existsSync } from 'node:fs';
import { mkdtemp, rm, utimes } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { DAY_MS } from '../../domain/dates.js';
import { PHOTO_LIMITS } from '../../domain/media/photos.js';
import { inChunks } from '../src/db/columns.js';
import { insertReel } from '../src/models/reels.js';
import { createTrip, startApi } from './support/api.js';
import { drawPhoto, jpeg, sendPhoto, sendReel, sharedTrip, uploadPhoto } from './support/media.js';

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

test('an upload that will be refused, or that repeats a stored one, writes no file', async (t) => {
  const api = await startApi(t);
  const { owner, trip, stop } = await sharedTrip(api);
  const [stranger, free] = [await api.user('S', { plus: true }), await api.user()];
  await api.addMember(trip, free, 'editor');
  const opened = t.mock.method(fs, 'createWriteStream');
  const { id } = await uploadPhoto(owner, stop);
  assert.equal(opened.mock.callCount(), 1);

  const bytes = Buffer.alloc(1_000_000);
  const photos = Array.from({ length: 3 }, () => ({ id: randomUUID(), stopId: stop.id, bytes }));
  await sendReel(stranger, { id: randomUUID() }, photos).expect(404);
  await sendReel(stranger, trip, photos).expect(404);
  await stranger.raw.post('/reels').attach(randomUUID(), bytes, 'photo.jpg').expect(400);
  await sendPhoto(stranger, { stopId: stop.id }, bytes).expect(404);
  await sendPhoto(free, { stopId: stop.id }, bytes).expect(402);
  await free.raw.post('/photos').attach('photo', bytes, 'photo.jpg').field({ stopId: stop.id }).expect(402);
  await sendPhoto(owner, { id, stopId: stop.id }, bytes).expect(201);
  assert.equal(opened.mock.callCount(), 1);
});

test('a photo may come before its fields', async (t) => {
  const { owner, stop } = await sharedTrip(await startApi(t));
  await owner.raw
    .post('/photos')
    .attach('photo', await jpeg(), 'photo.jpg')
    .field({ stopId: stop.id })
    .expect(201);
});

test('an account can have only so many files on their way at once, and its room comes back', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  const { owner, editor, stop } = await sharedTrip(api);
  const opened = t.mock.method(fs, 'createWriteStream');
  const headers = { Authorization: `Bearer ${owner.token}`, 'Content-Type': 'multipart/form-data; boundary=b' };
  const unfinished = Array.from({ length: 20 }, () => {
    const request = http.request(`${api.url}/api/photos`, { method: 'POST', headers });
    request.write('--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nThe first bytes');
    return request;
  });
  while (opened.mock.callCount() < unfinished.length) await setTimeout(10);

  await sendPhoto(owner, { stopId: stop.id }, await jpeg()).expect(429);
  await uploadPhoto(editor, stop);
  await Promise.all(unfinished.map((request) => once(request.end('\r\n--b--\r\n'), 'response')));
  await uploadPhoto(owner, stop);
});

test('a photo that would have to be held whole in too much memory is refused from its header', async (t) => {
  const { owner, stop } = await sharedTrip(await startApi(t));
  const small = await drawPhoto().ensureAlpha().toColourspace('rgb16').png({ progressive: true }).toBuffer();
  await sendPhoto(owner, { stopId: stop.id }, small).expect(201);

  // The same interlaced 16-bit PNG, with a header that says 62 megapixels.
  const large = Buffer.from(small);
  for (const offset of [16, 20]) large.writeUInt32BE(7900, offset);
  large.writeUInt32BE(crc32(large.subarray(12, 29)), 29);
  const { body } = await sendPhoto(owner, { stopId: stop.id }, large).expect(400);
  assert.deepEqual([body.code, /memory/.test(body.message)], ['image_too_large', true]);
});

test('an account’s photos and reels are limited over all of its trips', async (t) => {
  const api = await startApi(t);
  const { owner, trip, stop } = await sharedTrip(api);
  const photo = await uploadPhoto(owner, stop);
  const elsewhere = { ownerId: owner.id, tripId: (await createTrip(owner)).id };

  const row = { ...elsewhere, stopId: stop.id, remoteKey: '', width: 1, height: 1, takenAt: photo.takenAt };
  const rows = Array.from({ length: PHOTO_LIMITS.perAccount - 1 }, () => ({ ...row, id: randomUUID() }));
  for (const chunk of inChunks(rows)) await api.db.insertInto('photos').values(chunk).execute();
  assert.equal((await sendPhoto(owner, { stopId: stop.id }, await jpeg())).body.code, 'limit_reached');

  const reelIds = Array.from({ length: PHOTO_LIMITS.reelsPerAccount }, () => randomUUID());
  for (const [i, id] of reelIds.entries())
    await insertReel(api.db, {
      ...elsewhere,
      id,
      mediaKey: id,
      storyboard: '{}',
      createdAt: api.clock.instant(-i - 1),
    });
  const { id } = await owner.post('/reels', { tripId: trip.id, photoIds: [photo.id] });
  const kept = await api.db.selectFrom('reels').select('id').orderBy('createdAt', 'desc').execute();
  assert.deepEqual(
    kept.map((reel) => reel.id),
    [id, ...reelIds.slice(0, -1)],
  );
});
