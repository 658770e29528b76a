import sharp from 'sharp';
import { NEEDS_FFMPEG, addVisitedStop } from '../backend/test/support/media.js';
import { addStop, button, createTrip, expect, test, text } from './support/fixtures.js';
import { attachPhoto } from './support/photos.js';

const PIN_COLORS = {
  grocery: '#0B7A75',
  event: '#B02E7A',
  food_truck: '#BF4B0A',
  lodging: '#5B4BC4',
  other: '#5F676E',
};

test('acceptance 7: a free user’s photo stays local across a restart, and is backed up after upgrading', async ({
  account,
  phone,
}) => {
  const [owner, friend] = [await account('Owner'), await account('Friend')];
  const trip = await createTrip(owner);
  const { inviteCode } = await owner.post(`/trips/${trip.id}/invites`, { role: 'editor' });
  await friend.post(`/invites/${inviteCode}/accept`);
  await addVisitedStop(owner, trip);

  const page = await phone(owner, `/trips/${trip.id}/photos`);
  await attachPhoto(page);
  await expect(button(page, /On this device only/)).toBeVisible();
  await page.reload();
  await expect(button(page, /On this device only/).locator('img')).toHaveJSProperty('naturalWidth', 800);
  expect((await owner.get(`/trips/${trip.id}`)).photos).toEqual([]);
  await page.screenshot({ path: test.info().outputPath('photos.png') });

  await owner.post('/billing/purchase');
  await page.reload();
  await expect(button(page, /Backed up/)).toBeVisible();
  const friendsPage = await phone(friend, `/trips/${trip.id}/photos`, { colorScheme: 'dark' });
  await expect(button(friendsPage, /Backed up/).locator('img')).toHaveJSProperty('naturalWidth', 720);
  await button(friendsPage, /Backed up/).click();
  await button(friendsPage, 'Set as cover').click();
  await expect(button(friendsPage, 'Remove as cover')).toBeVisible();
  await friendsPage.screenshot({ path: test.info().outputPath('photo.png') });
});

test('acceptance 12: Explore shows the banner to a free user and not to a Plus user', async ({ account, phone }) => {
  await expect(button(await phone(await account(), '/explore'), /^Ad:/)).toHaveCount(1);
  const page = await phone(await account('Paid', { plus: true }), '/explore');
  await expect(button(page, /^Post an event/), 'what follows the banner is drawn').toBeVisible();
  await expect(button(page, /^Ad:/)).toHaveCount(0);
});

test('an exported poster holds the map and 3 pins, and leaves out lodging', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner, {
    title: 'Mo’s "100% GF": Città',
    cityId: '658225',
    destinationCity: 'Helsinki',
  });
  await addVisitedStop(owner, trip, { type: 'grocery', lat: 60.172, lng: 24.94 });
  const others = { event: 60.169, food_truck: 60.166, lodging: 60.17 };
  for (const [i, [type, lat]] of Object.entries(others).entries())
    await addStop(owner, trip, 0, { type, lat, lng: 24.953 - i * 0.004 });
  const page = await phone(owner, `/trips/${trip.id}/photos`, { deviceScaleFactor: 2 });
  await attachPhoto(page);
  await expect(button(page, /On this device only/)).toBeVisible();
  await page.goto(`/trips/${trip.id}/poster`);

  const downloading = page.waitForEvent('download');
  await button(page, 'Download poster').click();
  const file = test.info().outputPath('poster.png');
  await (await downloading).saveAs(file);
  expect((await sharp(file).metadata()).width).toBeGreaterThan(1000);
  const pixels = await sharp(file).removeAlpha().raw().toBuffer();
  const has = (color) => pixels.includes(Buffer.from(color.slice(1).repeat(8), 'hex'));
  expect(['grocery', 'event', 'food_truck', 'lodging'].map((type) => has(PIN_COLORS[type]))).toEqual([
    true,
    true,
    true,
    false,
  ]);
  expect(has('#D3E7BC'), 'Helsinki’s parks are drawn').toBe(true);
});

test('a poster shows dropped pins only when asked, and lodging never', async ({ account, phone }) => {
  const owner = await account();
  const trip = await createTrip(owner);
  for (const type of ['restaurant', 'other', 'lodging'])
    await addStop(owner, trip, 0, { type, title: `Our ${type}`, lat: 41.9, lng: 12.5 + type.length / 100 });
  const page = await phone(owner, `/trips/${trip.id}/poster`);

  await expect(text(page, '2 private stops')).toBeVisible();
  await page.getByRole('switch', { name: 'Show dropped pins' }).click();
  await expect(text(page, '1 private stop,')).toBeVisible();
  await expect(page.locator(`[fill="${PIN_COLORS.lodging}"]`)).toHaveCount(0);
  await expect(page.locator(`[fill="${PIN_COLORS.other}"]`).first()).toBeVisible();
});

test('a reel is made from a phone-only photo after consent, and can be shared', async ({ account, phone }) => {
  test.skip(Boolean(NEEDS_FFMPEG.skip), 'ffmpeg is not installed');
  const owner = await account();
  const trip = await createTrip(owner);
  await addVisitedStop(owner, trip);
  const page = await phone(owner, `/trips/${trip.id}/photos`);
  await attachPhoto(page);
  await expect(button(page, /On this device only/)).toBeVisible();
  await page.goto(`/trips/${trip.id}/reel`);
  await button(page, 'Make a reel of 1 photo').click();
  await expect(text(page, /deleted afterwards/)).toBeVisible();
  await button(page, 'Send and make the reel').click();
  await expect(button(page, 'Share reel')).toBeVisible({ timeout: 60_000 });
  const downloading = page.waitForEvent('download');
  await button(page, 'Share reel').click();
  expect((await downloading).suggestedFilename()).toBe('Rome-3-days.mp4');
  await page.screenshot({ path: test.info().outputPath('reel.png') });
  expect((await owner.get(`/trips/${trip.id}`)).photos).toEqual([]);
});

test('a reel leaves out photos of lodging until they are chosen, and then says what it will name', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addVisitedStop(owner, trip, { type: 'lodging', title: 'Hotel Secret' });
  const page = await phone(owner, `/trips/${trip.id}/reel`);
  await button(page, 'Add photos').click();
  await attachPhoto(page);
  await expect(button(page, /On this device only/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Make a reel of 0 photos')).toBeDisabled();
  await page.getByRole('checkbox', { name: /Hotel Secret/ }).click();
  await expect(text(page, /will read: “Hotel Secret”/)).toBeVisible();
});
