import { spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { addStop, createTrip } from './api.js';

/** Test options that skip when ffmpeg is missing, except in CI. */
export const NEEDS_FFMPEG = {
  skip: spawnSync('ffmpeg', ['-version']).error && process.env.CI !== 'true' ? 'ffmpeg is not installed' : false,
};

/** A drawn landscape: sky above, ground below, so that its way up can be told. `grain` makes it as hard to compress as a photo. */
export function drawPhoto({ width = 800, height = 600, hue = 200, grain = 0 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 80 60" preserveAspectRatio="xMidYMid slice">
    <rect width="80" height="60" fill="hsl(${hue},70%,72%)"/><circle cx="52" cy="17" r="6" fill="#fff3c4"/>
    <path d="M0 42 18 22 34 38 46 29 80 44V60H0Z" fill="hsl(${hue},28%,42%)"/>
    <path d="M0 47Q24 36 46 46T80 43V60H0Z" fill="#4c7a34"/></svg>`;
  const noise = {
    width,
    height,
    channels: 3,
    background: 'grey',
    noise: { type: 'gaussian', mean: 128, sigma: grain },
  };
  return sharp(Buffer.from(svg)).composite(grain ? [{ input: { create: noise }, blend: 'overlay' }] : []);
}

export const jpeg = (options) => drawPhoto(options).jpeg().toBuffer();

export const sendPhoto = (client, fields, bytes, name = 'photo.jpg') =>
  client.raw.post('/photos').field(fields).attach('photo', bytes, name);

export const uploadPhoto = async (client, stop, fields) =>
  (await sendPhoto(client, { stopId: stop.id, ...fields }, await jpeg()).expect(201)).body.data;

/** Asks for a reel of `{ id, stopId, bytes }` photos; those with bytes are sent along. */
export function sendReel(client, trip, photos, fields = {}) {
  const request = client.raw.post('/reels').field({
    tripId: trip.id,
    photoIds: JSON.stringify(photos.map((photo) => photo.id)),
    stopIds: JSON.stringify(Object.fromEntries(photos.map((photo) => [photo.id, photo.stopId]))),
    ...fields,
  });
  for (const { id, bytes } of photos) if (bytes) request.attach(id, bytes, 'photo.jpg');
  return request;
}

export async function addVisitedStop(editor, trip, fields, dayIndex = 0) {
  const stop = await addStop(editor, trip, dayIndex, fields);
  return editor.patch(`/stops/${stop.id}`, { visited: true, updatedAt: stop.updatedAt, baseUpdatedAt: stop.updatedAt });
}

/** A Plus owner's trip with an editor and one visited stop. */
export async function sharedTrip(api) {
  const [owner, editor] = [await api.user('Owner', { plus: true }), await api.user('Editor', { plus: true })];
  const trip = await createTrip(owner);
  await api.addMember(trip, editor, 'editor');
  return { owner, editor, trip, stop: await addVisitedStop(owner, trip) };
}

/** The names of all stored media files. */
export async function mediaFiles({ env }) {
  const entries = await readdir(env.DATA_DIR, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.startsWith(path.join(env.DATA_DIR, 'media')))
    .map((entry) => entry.name)
    .sort();
}
