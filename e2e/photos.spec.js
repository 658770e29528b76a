import { cp, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { NEEDS_FFMPEG, addVisitedStop, uploadPhoto } from '../backend/test/support/media.js';
import { addStop, button, createTrip, expect, inDays, test, text } from './support/fixtures.js';
import { stopRow } from './support/itinerary.js';
import { attachPhoto } from './support/photos.js';
import { goOffline, sharedTrip } from './support/sharing.js';

const upcoming = () => ({ startDate: inDays(10), endDate: inDays(12) });
const lastButton = (page, name) => button(page, name).last();
const picture = (page, name) => page.screenshot({ path: test.info().outputPath(`${name}.png`) });

async function backedUpTrip(account, role) {
  const { maria, tom, trip } = await sharedTrip(account, role);
  await maria.post('/billing/purchase');
  return { maria, tom, trip, stop: await addVisitedStop(maria, trip, { title: 'Gelateria' }) };
}

test('a photo attached in the stop sheet becomes the cover for a member, until it is deleted', async ({
  account,
  phone,
}) => {
  const { maria, tom, trip } = await backedUpTrip(account);
  const page = await phone(maria, `/trips/${trip.id}`);
  await stopRow(page, 'Gelateria').getByRole('button').first().click();
  await attachPhoto(page);
  await expect(button(page, /Backed up/)).toBeVisible();
  await picture(page, 'sheet');
  await button(page, /Backed up/).click();
  await button(page, 'Set as cover').click();
  await expect(button(page, 'Remove as cover')).toBeVisible();
  await picture(page, 'photo');

  const toms = await phone(tom, '/', { colorScheme: 'dark' });
  const cover = toms.locator('img[src^="blob:"]');
  await expect(cover).toHaveJSProperty('naturalWidth', 720);
  await picture(toms, 'cover');

  await button(page, 'Delete').click();
  await expect(text(page, /removed for everyone/)).toBeVisible();
  await lastButton(page, 'Delete').click();
  await expect(stopRow(page, 'Gelateria')).toBeVisible();
  expect(await maria.get(`/trips/${trip.id}`)).toMatchObject({ photos: [], coverPhotoId: null });
  await toms.reload();
  await expect(text(toms, trip.title)).toBeVisible();
  await expect(cover).toHaveCount(0);
});

test('a backup fails after one try and 3 retries, and the retry button sends it', async ({ account, phone }) => {
  const { maria, trip } = await backedUpTrip(account);
  const page = await phone(maria, `/trips/${trip.id}/photos`, { serviceWorkers: 'block' });
  let tries = 0;
  await page.route('**/api/photos', (route) => {
    tries += 1;
    return route.fulfill({ status: 503, json: { success: false, message: 'The server is busy.' } });
  });
  await attachPhoto(page);
  await expect(button(page, /Backup failed/)).toBeVisible({ timeout: 50_000 });
  expect(tries).toBe(4);
  await picture(page, 'failed');
  await page.unroute('**/api/photos');
  await button(page, 'Retry backup').click();
  await expect(button(page, /Backed up/)).toBeVisible();
});

test('a photo attached on a place is named at sign-out, and kept when its trip is deleted', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner, upcoming());
  const [place] = (await owner.get('/places', { near: '41.8986,12.4769', gfLevel: 'options' })).items;
  await addVisitedStop(owner, trip, { title: place.name, placeId: place.id });
  const page = await phone(owner, `/places/${place.id}`);
  await attachPhoto(page, Buffer.from('not a photo'));
  await expect(text(page, /could not be attached/)).toBeVisible();
  await attachPhoto(page);
  await expect(button(page, /On this device only/)).toBeVisible();
  await picture(page, 'place');

  await page.goto('/profile');
  await button(page, /^Sign out/).click();
  await expect(text(page, /1 photo/)).toBeVisible();

  await owner.delete(`/trips/${trip.id}`);
  await page.goto('/');
  await button(page, 'Save or delete them').click();
  await expect(button(page, /On this device only/).locator('img')).toHaveJSProperty('naturalWidth', 800);
  await picture(page, 'kept');
  const downloading = page.waitForEvent('download');
  await button(page, 'Save all').click();
  expect(await sharp(await (await downloading).path()).metadata()).toMatchObject({ format: 'jpeg', width: 800 });
  await button(page, 'Delete all').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Nothing kept')).toBeVisible();
});

test('a poster with no photos is exported offline', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner, upcoming());
  await addStop(owner, trip, 0, { type: 'grocery', lat: 41.9, lng: 12.48 });
  const page = await phone(owner, `/trips/${trip.id}`);
  await expect(page.getByTestId('stop')).toBeVisible();
  await goOffline(page);
  await page.goto(`/trips/${trip.id}/poster`);
  const downloading = page.waitForEvent('download');
  await button(page, 'Download poster').click();
  const pixels = await sharp(await (await downloading).path())
    .removeAlpha()
    .raw()
    .toBuffer();
  await picture(page, 'poster');
  expect(pixels.includes(Buffer.from('0B7A75'.repeat(4), 'hex')), 'the grocery’s pin is drawn').toBe(true);
});

test('a reel whose render failed says so, and is made on the next try', async ({ account, phone, server }) => {
  test.skip(Boolean(NEEDS_FFMPEG.skip), 'ffmpeg is not installed');
  const { maria, trip, stop } = await backedUpTrip(account);
  await uploadPhoto(maria, stop);
  const page = await phone(maria, `/trips/${trip.id}/reel`);
  await expect(page.getByRole('checkbox').locator('img')).toHaveJSProperty('naturalWidth', 720);
  const media = path.join(server.env.DATA_DIR, 'media');
  await cp(media, `${media}-intact`, { recursive: true });
  for (const entry of await readdir(media, { recursive: true, withFileTypes: true }))
    if (entry.isFile()) await writeFile(path.join(entry.parentPath, entry.name), 'damaged');
  await button(page, 'Make a reel of 1 photo').click();
  await expect(text(page, 'The reel could not be made').first()).toBeVisible({ timeout: 40_000 });
  expect((await maria.get(`/trips/${trip.id}/reels`)).items).toMatchObject([{ state: 'failed' }]);
  await picture(page, 'reel');
  await cp(`${media}-intact`, media, { recursive: true });
  await button(page, 'Try again').click();
  await expect(button(page, 'Share reel')).toBeVisible({ timeout: 60_000 });
});

test('a reel whose reply is lost is made once, plays offline, and is there for a viewer', async ({
  account,
  phone,
}) => {
  test.skip(Boolean(NEEDS_FFMPEG.skip), 'ffmpeg is not installed');
  const { maria, tom, trip, stop } = await backedUpTrip(account, 'viewer');
  await uploadPhoto(maria, stop);
  const page = await phone(maria, `/trips/${trip.id}/reel`);
  await page.context().route('**/api/reels', async (route) => {
    const { tripId, photoIds, id } = Object.fromEntries(
      [
        ...route
          .request()
          .postData()
          .matchAll(/name="(\w+)"\r\n\r\n(.*)\r\n/g),
      ].map(([, name, value]) => [name, value]),
    );
    await maria.post('/reels', { tripId, photoIds, id });
    await route.abort();
  });
  await button(page, 'Make a reel of 1 photo').click();
  await expect(button(page, 'Share reel')).toBeVisible({ timeout: 60_000 });
  expect((await maria.get(`/trips/${trip.id}/reels`)).items).toHaveLength(1);

  await page.goto(`/trips/${trip.id}`);
  await goOffline(page);
  await page.goto(`/trips/${trip.id}/reel`);
  await expect(page.locator('video')).toHaveAttribute('src', /^blob:/);

  const toms = await phone(tom, `/trips/${trip.id}`);
  await button(toms, 'Trip menu').click();
  await button(toms, 'Reel').click();
  await button(toms, /^Reel by Maria/).click();
  await expect(toms.locator('video')).toHaveAttribute('src', /^blob:/);
  await picture(toms, 'companion');
});

test('a photo that is deleted on a second phone leaves the first', async ({ account, phone }) => {
  const { maria, trip } = await backedUpTrip(account);
  const page = await phone(maria, `/trips/${trip.id}/photos`);
  await attachPhoto(page);
  await expect(button(page, /Backed up/)).toBeVisible();
  await maria.delete(`/photos/${(await maria.get(`/trips/${trip.id}`)).photos[0].id}`);
  await expect(button(page, /^Photo 1/)).toHaveCount(0, { timeout: 15_000 });
});
