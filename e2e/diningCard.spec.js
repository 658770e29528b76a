import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { addStop, createTrip } from '../backend/test/support/api.js';
import { appKeptOffline, button, expect, test, text } from './support/fixtures.js';

const SEOUL = { cityId: '1835848', destinationCity: 'Seoul' };

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('the card speaks for a child and their foods, and is saved as an image with no signal', async ({
  account,
  phone,
}) => {
  const parent = await account();
  const trip = await createTrip(parent, SEOUL);
  const page = await phone(parent, `/trips/${trip.id}/dining-card`);
  await button(page, 'Who is eating').click();
  await page.getByRole('switch', { name: 'My child has celiac disease' }).click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await button(page, 'Save').click();
  await expect(text(page, '제 아이는 셀리악병').first()).toBeVisible();

  await appKeptOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  for (const words of [
    '제 아이는 셀리악병',
    '땅콩과 땅콩기름',
    '전용 튀김기',
    'peanuts and peanut oil',
    'Machine-translated',
  ])
    await expect(text(page, words).first()).toBeVisible();
  const { name, bytes } = await download(page, 'Save as image');
  expect(name).toMatch(/Korean.*\.png$/);
  const [width, height] = [bytes.readUInt32BE(16), bytes.readUInt32BE(20)];
  expect(width).toBeGreaterThan(1000);
  expect(height).toBeGreaterThan(2 * width);
});

test('the printed plan takes its options from the sheet, and says when it needs a connection', async ({
  account,
  phone,
}) => {
  const owner = await account();
  const trip = await createTrip(owner);
  await addStop(owner, trip, 0, { note: 'Window table', notePrivate: true, bookingRef: 'HX48213' });
  const page = await phone(owner, `/trips/${trip.id}`);
  await button(page, 'Trip menu').click();
  await button(page, 'Print or save as PDF').click();
  await page.getByRole('switch', { name: 'Booking details' }).click();

  await page.context().setOffline(true);
  await button(page, 'Make the PDF').click();
  await expect(text(page, 'This needs a connection')).toBeVisible();
  await page.context().setOffline(false);

  const { name, bytes } = await download(page, 'Make the PDF');
  const printed = (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
  expect(name).toMatch(/^Rome.*\.pdf$/);
  expect(printed).toContain('HX48213');
  expect(printed).not.toContain('Window table');
});
