import { execFileSync } from 'node:child_process';
import { publishTrip } from '../backend/test/support/community.js';
import { report } from '../backend/test/support/moderation.js';
import { addPlace } from '../backend/test/support/places.js';
import { button, expect, field, inDays, test, text } from './support/fixtures.js';

async function openQueue({ account, phone, server }) {
  const moderator = await account('Mira');
  execFileSync(process.execPath, ['backend/cli.js', 'moderator', moderator.email], {
    env: { ...process.env, ...server.env },
  });
  return phone({ ...moderator, user: await moderator.get('/me') }, '/moderation');
}

test('the third report hides a place, and a moderator restores it on the record', async ({
  account,
  phone,
  server,
}) => {
  const [author, reporter] = [await account(), await account()];
  const place = await addPlace(author, { name: 'Doubtful Deli', lat: -8.5, lng: 179.2 });
  const isListed = async () => (await author.get('/places', { near: '-8.5,179.2' })).items.length === 1;
  for (const other of [await account(), await account()])
    await report(other, { targetType: 'place', targetId: place.id });

  const page = await phone(reporter, `/places/${place.id}`);
  await button(page, 'Report this place').click();
  await field(page, 'Anything to add? (optional)').fill('Shut since May');
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose a reason.')).toBeVisible();
  await page.getByRole('radio', { name: /^Closed or gone/ }).click();
  await button(page, 'Send report').click();
  await expect(text(page, 'A moderator will look at it.')).toBeVisible();
  expect(await isListed()).toBe(false);
  await page.goto('/moderation');
  await expect(text(page, 'For moderators')).toBeVisible();

  const queue = await openQueue({ account, phone, server });
  const card = queue.getByRole('article', { name: 'Doubtful Deli' });
  for (const words of ['3 reports', 'Wrong information × 2', 'Closed or gone × 1', 'Shut since May'])
    await expect(card).toContainText(words);
  await card.getByRole('textbox').fill('Phoned them');
  await button(card, 'Restore').click();
  await expect(card).toBeHidden();
  await queue.getByRole('tab', { name: 'Restored' }).click();
  await expect(card).toContainText(/Restored by Mira on .*: Phoned them/);
  expect(await isListed()).toBe(true);
});

test('the owner of a trip that a moderator hides is told why', async ({ account, phone, server }) => {
  const owner = await account('Owner', { plus: true });
  const { trip, shared } = await publishTrip(owner, {
    title: 'Buy my oats',
    startDate: inDays(9),
    endDate: inDays(10),
  });
  await report(await account(), { targetType: 'trip', targetId: shared.id }, { reason: 'abuse' });

  const card = (await openQueue({ account, phone, server })).getByRole('article', { name: 'Buy my oats' });
  await card.getByRole('textbox').fill('The title is an advert.');
  await button(card, 'Hide').click();
  await expect(card).toBeHidden();

  const page = await phone(owner, `/trips/${trip.id}`);
  await expect(text(page, 'Reported for: Spam or abuse. The moderator wrote: “The title is an advert.”')).toBeVisible();
  await expect(text(page, 'Trattoria').first()).toBeVisible();
});

test('hiding a contributor clears their places from Explore, until they are shown again', async ({
  account,
  phone,
}) => {
  const author = await account('Zelda');
  for (const name of ['Spam One', 'Spam Two']) await addPlace(author, { name, lat: 78.22, lng: 15.63 });
  const here = { geolocation: { latitude: 78.22, longitude: 15.63 }, permissions: ['geolocation'] };
  const page = await phone(await account(), '/explore', here);

  await text(page, 'Spam One').click();
  await button(page, 'Report this place').click();
  await button(page, /^Hide this contributor/).click();
  await button(page, 'Hide contributor').click();
  await expect(text(page, 'Nothing listed here yet')).toBeVisible();

  await button(page, 'Hidden contributors').click();
  await button(page, 'Show again: Contributor of “Spam One”').click();
  await expect(text(page, 'Nobody is hidden')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Spam Two')).toBeVisible();
});
