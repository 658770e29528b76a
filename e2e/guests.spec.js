import AxeBuilder from '@axe-core/playwright';
import { addStop, button, createTrip, expect, field, inRomeDays, PASSWORD, test, text } from './support/fixtures.js';
import { invite, sharedTrip } from './support/sharing.js';

const WITHIN_10_S = { timeout: 10_000 };

test('a signed-out guest opens at today, sees an edit within 10 s and loses access on revocation', async ({
  account,
  phone,
}) => {
  const maria = await account('Maria');
  const trip = await createTrip(maria, {
    startDate: inRomeDays(-5),
    endDate: inRomeDays(5),
    note: 'Key under the mat',
  });
  const members = await phone(maria, `/trips/${trip.id}/members`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await text(members, 'Guest', { exact: true }).click();
  await button(members, 'Create guest link').click();
  await button(members, 'Share link').click();
  await expect(button(members, 'Link copied')).toBeVisible();

  const guest = await phone(null, await members.evaluate(() => navigator.clipboard.readText()));
  await expect(guest.locator('section.today h2')).toBeInViewport();
  await expect(guest.locator('#day-1')).not.toBeInViewport();
  await addStop(maria, trip, 5, { title: 'Forno', lat: 41.9, lng: 12.48 });
  await expect(text(guest, 'Forno', { exact: true })).toBeVisible(WITHIN_10_S);
  await expect(guest.getByRole('img', { name: /^Map of/ })).toHaveJSProperty('naturalWidth', 800);
  await expect(text(guest, 'Key under the mat')).toHaveCount(0);
  await members.getByRole('switch', { name: 'Show private notes' }).click();
  await expect(text(guest, 'Key under the mat')).toBeVisible(WITHIN_10_S);

  await guest.context().setOffline(true);
  await expect(text(guest, 'This plan may be out of date')).toBeVisible(WITHIN_10_S);
  await guest.context().setOffline(false);
  await button(members, 'Revoke').click();
  await expect(text(guest, 'This link no longer works')).toBeVisible(WITHIN_10_S);
  expect(await guest.content()).not.toContain('Forno');
});

test('a guest’s page fits 320 wide and passes axe, light and dark', async ({ account, phone }) => {
  const maria = await account('Maria');
  const trip = await createTrip(maria, { title: 'W'.repeat(80), startDate: inRomeDays(0), endDate: inRomeDays(9) });
  await addStop(maria, trip, 0, { title: 'W'.repeat(80), time: '13:00', lat: 41.9, lng: 12.48 });
  const { url } = await invite(maria, trip, { role: 'viewer', guest: true, mayJoin: true });
  for (const colorScheme of ['light', 'dark']) {
    const page = await phone(null, url, { colorScheme, viewport: { width: 320, height: 640 } });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations.map(({ id }) => id)).toEqual([]);
  }
});

test('a guest who may join becomes a viewer from the page', async ({ account, phone }) => {
  const [maria, rosa] = [await account('Maria'), await account('Rosa')];
  const trip = await createTrip(maria);
  const seat = await invite(maria, trip, { role: 'viewer', guest: true, mayJoin: true });
  const page = await phone(rosa, seat.url);
  await page.getByRole('link', { name: 'Join this trip' }).click();
  await button(page, 'Accept invite').click();
  await expect(text(page, 'Itinerary')).toBeVisible();
  const { members } = await maria.get(`/trips/${trip.id}`);
  expect(members.find(({ id }) => id === seat.id).displayName).toBe('Rosa');
});

test('an owner hands a trip over, and every open screen follows', async ({ account, phone }) => {
  const { maria, tom, trip } = await sharedTrip(account);
  const path = `/trips/${trip.id}/members`;
  const [hers, herLaptop, his] = [await phone(maria, path), await phone(maria, path), await phone(tom, path)];
  await expect(button(herLaptop, 'Create invite')).toBeVisible();
  await expect(button(his, 'Leave trip')).toBeVisible();
  await button(hers, /^Tom, /).click();
  await button(hers, 'Hand the trip over').click();
  await button(hers, 'Hand over').click();
  await expect(button(hers, 'Leave trip')).toBeVisible();
  await expect(text(his, /^You now own/)).toBeVisible(WITHIN_10_S);
  await expect(button(his, 'Create invite')).toBeVisible();
  await expect(text(herLaptop, /^You handed/)).toBeVisible(WITHIN_10_S);
});

test('deleting an account offers to hand over each shared trip', async ({ account, phone }) => {
  const { maria, tom, trip } = await sharedTrip(account);
  const page = await phone(maria, '/profile');
  await button(page, /^Delete account/).click();
  await button(page, 'Hand over to Tom').click();
  await button(page, 'Hand over').click();
  await expect(text(page, 'Other people will lose these trips')).toHaveCount(0);
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect.poll(async () => (await tom.get(`/trips/${trip.id}`)).members.length).toBe(1);
});

test('a card shows what is new, and opening the trip says once what others changed', async ({ account, phone }) => {
  const { maria, tom, trip, stop } = await sharedTrip(account);
  const earlier = await phone(maria, 'about:blank');
  await Promise.all([earlier.waitForResponse(/\/seen$/), earlier.goto(`/trips/${trip.id}`)]);
  await earlier.close();
  await addStop(tom, trip, 1, { title: 'Gelato' });
  await tom.delete(`/stops/${stop.id}`);

  const page = await phone(maria);
  await text(page, '2 new changes').click();
  await expect(text(page, '2 changes since your last visit')).toBeVisible();
  await expect(text(page, /Tom removed Forno\s+Tom added Gelato/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, trip.title)).toBeVisible();
  await expect(text(page, /new change/)).toHaveCount(0);
  await expect.poll(async () => (await maria.get('/me/trip-news')).items).toEqual([]);
});
