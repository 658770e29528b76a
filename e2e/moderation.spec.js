import { execFileSync } from 'node:child_process';
import { createTrip, PASSWORD } from '../backend/test/support/api.js';
import { publishTrip } from '../backend/test/support/community.js';
import { report } from '../backend/test/support/moderation.js';
import { addPlace } from '../backend/test/support/places.js';
import { spawnServer } from '../backend/test/support/process.js';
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
  await expect(text(page, /^We have no data near/)).toBeVisible();

  await button(page, 'Hidden contributors').click();
  await button(page, 'Show again: Contributor of “Spam One”').click();
  await expect(text(page, 'Nobody is hidden')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Spam Two')).toBeVisible();
});

test('a moderator suspends an author, and lifts the suspension', async ({ account, phone, server }) => {
  const [author, reporter] = [await account(), await account()];
  const place = await addPlace(author, { name: 'Miracle Cure Café', lat: -20.5, lng: -175.2 });
  await addPlace(author, { name: 'Miracle Cure Bar', lat: -20.51, lng: -175.2 });
  const listedCount = async () => (await reporter.get('/places', { near: '-20.5,-175.2' })).items.length;
  await report(reporter, { targetType: 'place', targetId: place.id }, { reason: 'abuse', note: 'It sells pills' });

  const page = await openQueue({ account, phone, server });
  const card = page.getByRole('article', { name: 'Miracle Cure Café' });
  await button(card, 'Suspend the author').click();
  await button(page, 'Suspend account').click();
  await expect(card).toContainText('Its author is suspended.');
  expect(await listedCount()).toBe(0);

  await button(page, 'Suspended accounts').click();
  await button(page, 'Lift: Author of “Miracle Cure Café”').click();
  await expect(text(page, 'Nobody is suspended')).toBeVisible();
  expect(await listedCount()).toBe(2);
});

test('a server that is by invitation asks for a code, and the new account joins that trip', async ({
  account,
  browser,
  server,
}) => {
  const owner = await account();
  const trip = await createTrip(owner, { title: 'Family week', startDate: inDays(9), endDate: inDays(10) });
  const { inviteCode } = await owner.post(`/trips/${trip.id}/invites`, { role: 'editor' });
  const closed = await spawnServer({ ...server.env, PORT: '0', REGISTRATION: 'invite' });
  const page = await browser.newPage();
  try {
    await page.goto(`${closed.url}/register`);
    await field(page, 'Your name').fill('Guest');
    await field(page, 'Email').fill(`${inviteCode}@example.com`);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await expect(text(page, 'This server is by invitation.')).toBeVisible();
    await field(page, 'Invite code').fill(inviteCode.toLowerCase());
    await button(page, 'Create account').click();
    await button(page, 'I will confirm with each venue').click();
    await expect(text(page, 'Family week')).toBeVisible();
  } finally {
    await page.close();
    await closed.stop();
  }
});
