import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { PALETTES } from '../../domain/geo/palette.js';
import { STOP_COLORS } from '../../domain/places/stopColors.js';
import { mapShapes } from '../src/services/media/mapPicture.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { PANTHEON, publishTrip } from './support/community.js';
import { reportByStrangers } from './support/moderation.js';

const COLOSSEUM = { lat: 41.8902, lng: 12.4922 };
const NAPLES = { lat: 40.8518, lng: 14.2681 };

const imageLinkOf = async ({ url }) => /property="og:image" content="([^"]+)"/.exec(await (await fetch(url)).text())[1];

const download = async (link, options) => Buffer.from(await (await fetch(link, options)).arrayBuffer());

async function hasColor(picture, hex) {
  const pixels = await sharp(picture).raw().toBuffer();
  return pixels.includes(Buffer.concat(Array(4).fill(Buffer.from(hex.slice(1), 'hex'))));
}

test('a public link has a picture of its route on the map, the same for its members and for strangers', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Owner', { plus: true });
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { ...PANTHEON, type: 'restaurant' });
  await addStop(owner, trip, 1, { ...NAPLES, type: 'restaurant' });
  await addStop(owner, trip, 1, { ...COLOSSEUM, type: 'lodging' });
  const shared = await owner.post(`/trips/${trip.id}/publish`);

  const link = await imageLinkOf(shared);
  const reply = await fetch(link);
  const picture = Buffer.from(await reply.arrayBuffer());
  const { format, width, height } = await sharp(picture).metadata();
  assert.deepEqual({ format, width, height }, { format: 'png', width: 1200, height: 630 });
  assert.equal(reply.headers.get('cache-control'), 'no-store');
  assert.ok(await hasColor(picture, PALETTES.light.water));
  assert.ok(await hasColor(picture, STOP_COLORS.restaurant));
  assert.ok(!(await hasColor(picture, STOP_COLORS.lodging)));
  assert.ok(picture.equals(await download(link, { headers: { Authorization: `Bearer ${owner.token}` } })));

  const [card] = (await api.anonymous.get('/community/trips')).items;
  assert.deepEqual(card.pins, [
    [PANTHEON.lat, PANTHEON.lng, 'restaurant'],
    [NAPLES.lat, NAPLES.lng, 'restaurant'],
  ]);
});

test('masking a stop changes the picture at once, even at its old address, and an unpublished edit does not', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Owner', { plus: true });
  const { trip, shared } = await publishTrip(owner);
  const alone = await download(await imageLinkOf(shared));
  const stop = await addStop(owner, trip, 0, { ...COLOSSEUM, type: 'restaurant' });
  assert.ok(alone.equals(await download(await imageLinkOf(shared))));

  await owner.post(`/trips/${trip.id}/publish`);
  const link = await imageLinkOf(shared);
  assert.ok(!alone.equals(await download(link)));

  await owner.patch(`/trips/${trip.id}/publish`, { masks: { [stop.id]: true } });
  assert.ok(alone.equals(await download(link)));
  assert.notEqual(await imageLinkOf(shared), link);
});

test('the picture goes when its trip is unpublished or hidden', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Owner', { plus: true });
  const endings = [
    ({ trip }) => owner.delete(`/trips/${trip.id}/publish`),
    ({ shared }) => reportByStrangers(api, { targetType: 'trip', targetId: shared.id }, 3),
  ];
  for (const end of endings) {
    const published = await publishTrip(owner);
    const link = await imageLinkOf(published.shared);
    assert.equal((await fetch(link)).status, 200);
    await end(published);
    assert.equal((await fetch(link)).status, 404);
  }
});

test('a map with no streets names its sights, numbers its pins and credits its data', async (t) => {
  const api = await startApi(t);
  const points = [
    { ...PANTHEON, label: 1 },
    { lat: null, lng: null, label: 2 },
    { lat: 41.88, lng: 12.51, label: 3 },
  ];
  const shapes = await mapShapes(api.server, { points, width: 400, height: 300, credit: '© OpenStreetMap' });
  const texts = shapes.flatMap(({ text }) => text ?? []);
  for (const text of ['1', '3', 'Colosseum', '© OpenStreetMap']) assert.ok(texts.includes(text), text);
  assert.ok(!texts.includes('2'));
});

test('a trip’s own card has the pins of its cover, without its journeys', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Owner');
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { type: 'transport', lat: 51.47, lng: -0.45 });
  await addStop(owner, trip, 0, { ...PANTHEON, type: 'activity' });
  const [card] = (await owner.get('/trips')).items;
  assert.deepEqual(card.pins, [[PANTHEON.lat, PANTHEON.lng, 'activity']]);
  assert.deepEqual([card.lat, card.lng], [trip.lat, trip.lng]);
});
