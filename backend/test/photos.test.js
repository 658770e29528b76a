import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS, HOUR_MS } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { forgetMediaOfUser, withMediaKey } from '../src/services/media/storage.js';
import { mediaPath, writeDurably } from '../src/services/media/files.js';
import { createTrip, startApi } from './support/api.js';
import { addVisitedStop, drawPhoto, jpeg, mediaFiles, sendPhoto, sharedTrip, uploadPhoto } from './support/media.js';

test('a photo with EXIF orientation 6 and GPS reaches another member upright, with no metadata or file name', async (t) => {
  const api = await startApi(t);
  const { owner, editor, trip, stop } = await sharedTrip(api);
  const onItsSide = await sharp(await jpeg({ width: 600, height: 800 }))
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 53/1 0/1' } })
    .toBuffer();
  assert.equal((await sharp(onItsSide).metadata()).orientation, 6);
  await sendPhoto(owner, { stopId: stop.id }, onItsSide, 'IMG_secret.jpg').expect(201);

  const seen = await editor.get(`/trips/${trip.id}`);
  const [photo] = seen.photos;
  assert.deepEqual([photo.backupState, photo.width, photo.height], ['backed_up', 600, 800]);
  for (const size of ['full', 'small']) {
    const reply = await editor.raw.get(`/photos/${photo.id}/file`, { size }).expect('Content-Type', 'image/jpeg');
    const { exif, orientation, width, height } = await sharp(reply.body).metadata();
    assert.deepEqual([exif, orientation, width / height], [undefined, undefined, 0.75]);
    const [, green, blue] = await sharp(reply.body).raw().toBuffer();
    assert.ok(blue > green, 'the sky is at the top');
    assert.doesNotMatch(JSON.stringify([seen, reply.headers, await mediaFiles(api)]), /secret/);
  }
});

test('backup needs Plus, a second active member and the right to edit; a lapse keeps what is stored', async (t) => {
  const api = await startApi(t);
  const { owner, trip, stop } = await sharedTrip(api);
  const [free, viewer] = [await api.user('Free'), await api.user('Viewer', { plus: true })];
  await api.addMember(trip, free, 'editor');
  await api.addMember(trip, viewer, 'viewer');
  const soloStop = await addVisitedStop(owner, await createTrip(owner));
  const bytes = await jpeg();

  await sendPhoto(free, { stopId: stop.id }, bytes).expect(402);
  await sendPhoto(viewer, { stopId: stop.id }, bytes).expect(403);
  await sendPhoto(await api.user('Outsider', { plus: true }), { stopId: stop.id }, bytes).expect(404);
  assert.equal((await sendPhoto(owner, { stopId: soloStop.id }, bytes)).body.code, 'not_shared');
  assert.deepEqual(await mediaFiles(api), []);

  const photo = await uploadPhoto(owner, stop);
  await api.passTime(366 * DAY_MS);
  await sendPhoto(owner, { stopId: stop.id }, bytes).expect(402);
  await viewer.raw.get(`/photos/${photo.id}/file`).expect(200);
});

test('an outsider cannot fetch or delete a photo', async (t) => {
  const api = await startApi(t);
  const { owner, stop } = await sharedTrip(api);
  const { id } = await uploadPhoto(owner, stop);
  const outsider = await api.user();
  await outsider.raw.get(`/photos/${id}`).expect(404);
  await outsider.raw.get(`/photos/${id}/file`).expect(404);
  await outsider.raw.delete(`/photos/${id}`).expect(404);
  await api.anonymous.raw.get(`/photos/${id}/file`).expect(401);
});

test('files that are not images, are too large or have absurd dimensions are refused with a reason', async (t) => {
  const api = await startApi(t);
  const { owner, stop } = await sharedTrip(api);
  const whole = await jpeg();
  const claiming = (width, height) => {
    const bytes = Buffer.from(whole);
    const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11]));
    bytes.writeUInt16BE(height, frameHeader + 5);
    bytes.writeUInt16BE(width, frameHeader + 7);
    return bytes;
  };
  const refusals = [
    [Buffer.from('a shopping list'), 400, /not a JPEG/],
    [Buffer.alloc(0), 400, /not a JPEG/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, /not a JPEG/],
    [whole.subarray(0, whole.length / 2), 400, /damaged/],
    [claiming(60_000, 60_000), 400, /64 megapixels/],
    [claiming(30_000, 2), 400, /20,000 pixels/],
    [Buffer.concat([whole], LIMITS.photoBytes + 1), 413, /15 MB/],
    [Buffer.concat([whole], 2 * LIMITS.photoBytes), 413, /15 MB/],
  ];
  for (const [bytes, status, message] of refusals)
    assert.match((await sendPhoto(owner, { stopId: stop.id }, bytes).expect(status)).body.message, message);

  await sendPhoto(owner, { stopId: 'here' }, whole).expect(400);
  await sendPhoto(owner, { stopId: stop.id }, whole).attach('photo', whole, 'second.jpg').expect(400);
  await owner.raw.post('/photos', { stopId: stop.id }).expect(400);
  await owner.raw.post('/photos').type('multipart/form-data; boundary=x').send('--x\r\nbroken').expect(400);
  assert.deepEqual(await mediaFiles(api), []);

  for (const format of ['png', 'webp'])
    await sendPhoto(owner, { stopId: stop.id }, await drawPhoto().toFormat(format).toBuffer()).expect(201);
});

test('an upload sent three times at once stores one photo', async (t) => {
  const api = await startApi(t);
  const { owner, editor, trip, stop } = await sharedTrip(api);
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => uploadPhoto(owner, stop, { id })));
  assert.equal((await owner.get(`/trips/${trip.id}`)).photos.length, 1);
  await sendPhoto(editor, { id, stopId: stop.id }, await jpeg()).expect(409);

  api.clock.advance(2 * HOUR_MS);
  await api.jobs.drain();
  assert.deepEqual(await mediaFiles(api), ['full.jpg', 'small.jpg']);
});

test('files of an upload that never finished are removed later', async (t) => {
  const api = await startApi(t);
  const tripId = randomUUID();
  await new Promise((written) => {
    withMediaKey(api.server, tripId, async (key) => {
      written(await writeDurably(mediaPath(api.server, tripId, key, 'full.jpg'), 'half'));
      await new Promise(() => {});
    });
  });
  await api.jobs.drain();
  assert.deepEqual(await mediaFiles(api), ['full.jpg']);
  api.clock.advance(HOUR_MS);
  await api.jobs.drain();
  assert.deepEqual(await mediaFiles(api), []);
});

test('deleting the cover photo clears the cover and its files; an editor cannot delete another’s photo', async (t) => {
  const api = await startApi(t);
  const { owner, editor, trip, stop } = await sharedTrip(api);
  const photo = await uploadPhoto(owner, stop);
  await editor.put(`/trips/${trip.id}/cover`, { photoId: photo.id });
  assert.equal((await owner.get('/trips')).items[0].coverPhotoId, photo.id);
  await owner.raw.put(`/trips/${(await createTrip(owner)).id}/cover`, { photoId: photo.id }).expect(400);

  await editor.raw.delete(`/photos/${photo.id}`).expect(403);
  await owner.delete(`/photos/${photo.id}`);
  await api.jobs.drain();
  const { coverPhotoId, photos } = await editor.get(`/trips/${trip.id}`);
  assert.deepEqual([coverPhotoId, photos, await mediaFiles(api)], [null, [], []]);
});

test('deleting a trip removes its files, but not those of a new trip with the same id', async (t) => {
  const api = await startApi(t);
  const { owner, editor, trip, stop } = await sharedTrip(api);
  await uploadPhoto(owner, stop);
  await owner.delete(`/trips/${trip.id}`);
  const again = await createTrip(owner, { id: trip.id });
  await api.addMember(again, editor, 'editor');
  const kept = await uploadPhoto(owner, await addVisitedStop(owner, again));
  await api.jobs.drain();
  assert.equal((await mediaFiles(api)).length, 2);
  await owner.raw.get(`/photos/${kept.id}/file`).expect(200);

  await owner.delete(`/trips/${trip.id}`);
  await api.jobs.drain();
  assert.deepEqual(await mediaFiles(api), []);
});

test('forgetting a user’s media clears their cover and leaves other members’ photos', async (t) => {
  const api = await startApi(t);
  const { owner, editor, trip, stop } = await sharedTrip(api);
  const [kept, gone] = [await uploadPhoto(owner, stop), await uploadPhoto(editor, stop)];
  await owner.put(`/trips/${trip.id}/cover`, { photoId: gone.id });
  await owner.get(`/trips/${trip.id}`);

  await api.db.transaction().execute((trx) => forgetMediaOfUser(trx, editor.id));
  await api.jobs.drain();
  const { coverPhotoId, photos } = await owner.get(`/trips/${trip.id}`);
  assert.deepEqual([coverPhotoId, photos, (await mediaFiles(api)).length], [null, [kept], 2]);
});

test('a photo of a deleted stop is refused until the stop is back', async (t) => {
  const { owner, stop } = await sharedTrip(await startApi(t));
  await owner.delete(`/stops/${stop.id}`);
  const reply = await sendPhoto(owner, { stopId: stop.id }, await jpeg()).expect(409);
  assert.equal(reply.body.code, 'stop_deleted');
  await owner.post(`/stops/${stop.id}/restore`);
  await uploadPhoto(owner, stop);
});

test('a trip lists the photos that their authors deleted, and a late upload does not bring one back', async (t) => {
  const { owner, editor, trip, stop } = await sharedTrip(await startApi(t));
  await editor.post('/billing/purchase');
  const [own, editors] = [await uploadPhoto(owner, stop), await uploadPhoto(editor, stop)];
  for (const { id } of [own, editors]) await owner.delete(`/photos/${id}`);
  assert.deepEqual((await owner.get(`/trips/${trip.id}`)).deletedPhotoIds, [own.id]);
  const reply = await sendPhoto(owner, { id: own.id, stopId: stop.id }, await jpeg()).expect(409);
  assert.equal(reply.body.code, 'photo_deleted');
});
