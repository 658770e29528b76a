import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { forgetMediaOfUser } from '../src/services/media/storage.js';
import { drawSlide } from '../src/services/media/reelSlides.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { apiClient } from './support/client.js';
import { NEEDS_FFMPEG, addVisitedStop, jpeg, mediaFiles, sendReel, sharedTrip, uploadPhoto } from './support/media.js';
import { spawnServer } from './support/process.js';

const phoneOnly = async (stop, options) => ({ id: randomUUID(), stopId: stop.id, bytes: await jpeg(options) });

const startReel = async (...args) => (await sendReel(...args).expect(201)).body.data;

async function probeVideo(api, client, reel) {
  const { body } = await client.raw.get(`/reels/${reel.id}/video`).buffer().expect('Content-Type', 'video/mp4');
  const file = path.join(api.env.DATA_DIR, 'download.mp4');
  await writeFile(file, body);
  const report = execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', file]);
  const [{ codec_name: codec, width, height, duration }] = JSON.parse(report).streams;
  return { codec, width, height, seconds: Math.round(duration) };
}

test(
  'a free user’s reel is a 1080×1920 H.264 video for members only, and the lent photos are deleted',
  NEEDS_FFMPEG,
  async (t) => {
    const api = await startApi(t);
    const { owner, trip, stop } = await sharedTrip(api);
    const free = await api.user('Free');
    await api.addMember(trip, free, 'editor');
    const photos = [await uploadPhoto(owner, stop), await phoneOnly(stop, { width: 600, height: 900 })];

    const reel = await startReel(free, trip, photos);
    assert.deepEqual([reel.state, reel.videoKey, reel.photoIds], ['queued', null, photos.map(({ id }) => id)]);
    await free.raw.get(`/reels/${reel.id}/video`).expect(409);
    await api.jobs.drain();

    const { state, progress, videoKey } = await free.get(`/reels/${reel.id}`);
    assert.deepEqual([state, progress, typeof videoKey], ['ready', 1, 'string']);
    assert.deepEqual(await probeVideo(api, owner, reel), { codec: 'h264', width: 1080, height: 1920, seconds: 6 });
    await free.raw.get(`/reels/${reel.id}/video`).set('Range', 'bytes=0-99').expect(206);
    assert.deepEqual(await mediaFiles(api), ['full.jpg', 'reel.mp4', 'small.jpg']);
    assert.equal((await free.get(`/trips/${trip.id}`)).photos.length, 1);

    const listed = async (query) => (await owner.get(`/trips/${trip.id}/reels`, query)).items.map(({ id }) => id);
    assert.deepEqual([await listed(), await listed({ by: 'anyone' })], [[], [reel.id]]);

    const outsider = await api.user();
    await outsider.raw.get(`/reels/${reel.id}`).expect(404);
    await outsider.raw.get(`/reels/${reel.id}/video`).expect(404);
    await api.anonymous.raw.get(`/reels/${reel.id}/video`).expect(401);

    await api.db.transaction().execute((trx) => forgetMediaOfUser(trx, free.id));
    await api.jobs.drain();
    assert.deepEqual(await mediaFiles(api), ['full.jpg', 'small.jpg']);
  },
);

test('a reel is refused for unvisited stops, another trip’s photos, 16 photos and files that are not images', async (t) => {
  const api = await startApi(t);
  const { owner, trip, stop } = await sharedTrip(api);
  const good = await phoneOnly(stop);
  const other = await sharedTrip(api);
  const refusals = [
    [[await phoneOnly(await addStop(owner, trip, 0))], /marked as visited/],
    [[await uploadPhoto(other.owner, other.stop)], /no longer on this trip/],
    [Array.from({ length: 16 }, () => ({ ...good, id: randomUUID() })), /15 photos/],
    [[], /1 to 15/],
    [[good, { ...good, id: randomUUID(), bytes: Buffer.from('text') }], /not a JPEG/],
  ];
  for (const [photos, message] of refusals)
    assert.match((await sendReel(owner, trip, photos).expect(400)).body.message, message);
  await sendReel(other.owner, trip, [good]).expect(404);
  assert.deepEqual(await mediaFiles(api), ['full.jpg', 'small.jpg']);
});

test('a repeated request makes one reel, and only the newest five are kept', async (t) => {
  const api = await startApi(t);
  const { owner, trip, stop } = await sharedTrip(api);
  const body = { tripId: trip.id, photoIds: [(await uploadPhoto(owner, stop)).id] };
  const ownIds = async () => (await owner.get(`/trips/${trip.id}/reels`)).items.map((reel) => reel.id);
  const ids = Array.from({ length: 6 }, () => randomUUID());
  await Promise.all([1, 2].map(() => owner.post('/reels', { ...body, id: ids[0] })));
  assert.deepEqual(await ownIds(), [ids[0]]);
  for (const id of ids.slice(1)) {
    api.clock.advance(1000);
    await owner.post('/reels', { ...body, id });
  }
  assert.deepEqual(await ownIds(), ids.slice(1).reverse());
});

test('without ffmpeg a reel fails with the reason, and its photos are deleted', async (t) => {
  const api = await startApi(t, { env: { LOG_LEVEL: 'silent' } });
  const { owner, trip, stop } = await sharedTrip(api);
  const reel = await startReel(owner, trip, [await phoneOnly(stop)]);
  const { PATH } = process.env;
  process.env.PATH = api.env.DATA_DIR;
  await api.jobs.drain().finally(() => (process.env.PATH = PATH));

  const { state, error } = await owner.get(`/reels/${reel.id}`);
  assert.equal(state, 'failed');
  assert.match(error, /ffmpeg is not installed/);
  assert.deepEqual(await mediaFiles(api), []);
});

test('titles are drawn as typed, never read as markup or format codes', async (t) => {
  const { env } = await startApi(t);
  const [photo, slide] = [path.join(env.DATA_DIR, 'photo.jpg'), path.join(env.DATA_DIR, 'slide.jpg')];
  await writeFile(photo, await jpeg());
  const titles = ['A', '<span>A</span>', '&#65;', 'Á', '"A"', "'A'", 'A%', 'A:', 'A\\', '\u200b', 'W'.repeat(200)];
  const pictures = new Set();
  for (const title of titles) {
    await drawSlide(photo, { kicker: 'Day 1', title }, slide);
    pictures.add(await readFile(slide, 'base64'));
  }
  assert.equal(pictures.size, titles.length);
});

test('titles in other scripts are drawn as letters on a server that has no fonts', async (t) => {
  const { env } = await startApi(t);
  const [photo, slide, config] = ['photo.jpg', 'slide.jpg', 'fonts.conf'].map((name) => path.join(env.DATA_DIR, name));
  await writeFile(photo, await jpeg());
  await writeFile(config, `<fontconfig><cachedir>${env.DATA_DIR}</cachedir></fontconfig>`);
  // A missing letter is a box, and all boxes have one size. The last two letters are in no font.
  const script = `
    import sharp from 'sharp';
    import { drawSlide } from '${new URL('../src/services/media/reelSlides.js', import.meta.url)}';
    await drawSlide(process.argv[1], { kicker: 'Day 1', title: 'A' }, process.argv[2]);
    for (const text of 'กदの駅这서\\u0378\\u0379') {
      const { info } = await sharp({ text: { text, font: 'DejaVu Sans Bold 56' } }).raw().toBuffer({ resolveWithObject: true });
      console.log(info.width + 'x' + info.height);
    }`;
  const options = { env: { ...process.env, FONTCONFIG_FILE: config }, encoding: 'utf8' };
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', script, photo, slide], options);
  const [box, otherBox, ...letters] = output.trim().split('\n').reverse();
  assert.equal(box, otherBox);
  assert.deepEqual(
    letters.map((size) => size === box),
    Array(6).fill(false),
  );
});

for (const signal of ['SIGTERM', 'SIGKILL']) {
  test(`a server stopped by ${signal} in mid-render finishes the reel after it restarts`, NEEDS_FFMPEG, async (t) => {
    let running;
    t.after(() => running?.stop());
    const api = await startApi(t);
    const owner = await api.user();
    const trip = await createTrip(owner);
    const stop = await addVisitedStop(owner, trip);
    const reel = await startReel(owner, trip, await Promise.all([1, 2, 3, 4].map(() => phoneOnly(stop))));
    async function waitFor(isReached) {
      while (!isReached(await owner.get(`/reels/${reel.id}`))) await wait(20);
    }

    running = await spawnServer(api.env);
    await waitFor(({ progress, state }) => progress >= 0.3 || state === 'failed');
    await running.stop(signal);
    assert.equal((await owner.get(`/reels/${reel.id}`)).state, 'rendering');

    running = await spawnServer(api.env);
    await waitFor(({ state }) => state !== 'rendering');
    assert.equal((await probeVideo(api, apiClient(running.url, owner.token), reel)).seconds, 10);
    await running.stop();
    assert.deepEqual(await mediaFiles(api), ['reel.mp4']);
  });
}
