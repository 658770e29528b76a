import { addPlace, addTruckStop } from '../backend/test/support/places.js';
import { reportByStrangers } from '../backend/test/support/moderation.js';
import { button, expect, field, inDays, test, text } from './support/fixtures.js';

const tab = (page, name) => page.getByRole('tab', { name });

test('a bad place keeps its form; mended, it is public at once, and a second try is warned of it', async ({
  account,
  phone,
}) => {
  const page = await phone(await account(), '/submit?lat=-33.92&lng=18.42');
  await field(page, 'Name').fill('Cape Crumbs');
  await field(page, 'Website (optional)').fill('ftp://example.com');
  await page.getByRole('radio', { name: /^Dedicated GF kitchen/ }).click();
  await button(page, 'Add place').click();
  await expect(text(page, 'A link must start with http:// or https://.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Cape Crumbs');

  await field(page, 'Website (optional)').fill('example.com');
  await page.route('**/api/places', (route) => route.abort(), { times: 1 });
  await button(page, 'Add place').click();
  await expect(page.getByRole('alert')).toContainText(/connection/);
  await button(page, 'Add place').click();
  await expect(text(page, /^Community-added, /)).toBeVisible();

  const { items } = await (await account()).get('/places', { near: '-33.92,18.42', radiusKm: 0.1 });
  expect(items).toMatchObject([{ name: 'Cape Crumbs', gfLevel: 'dedicated', website: 'https://example.com' }]);
  await page.goto('/submit?lat=-33.9201&lng=18.42');
  await field(page, 'Name').fill('cape crumbs');
  await expect(text(page, '“Cape Crumbs” is already listed here.')).toBeVisible();
});

test('impossible coordinates are refused; a searched venue makes a private pin', async ({ account, phone }) => {
  const user = await account();
  const page = await phone(user, '/submit?lat=95&lng=18');
  await field(page, 'Name').fill('Aunt’s flat');
  await tab(page, 'Private pin').click();
  await button(page, 'Save private pin').click();
  await expect(text(page, 'Latitude must be a number from -90 to 90.')).toBeVisible();

  await button(page, 'Change').click();
  await field(page, 'Search places and addresses').fill('Tromso');
  await button(page, /^Tromsø/)
    .first()
    .click();
  await button(page, 'Save private pin').click();
  await expect(text(page, /^A private pin, added on/)).toBeVisible();
  expect((await user.get('/saved-places')).items).toMatchObject([{ place: { name: 'Aunt’s flat', source: 'user' } }]);
});

test('a truck stop that ends before it starts keeps its form, and is stored in the truck’s zone', async ({
  account,
  phone,
}) => {
  const user = await account();
  const page = await phone(user, '/submit?lat=35.68&lng=139.69', { timezoneId: 'America/Chicago' });
  await tab(page, 'Truck stop').click();
  await field(page, 'Truck name').fill('Onigiri Van');
  await field(page, 'Date').fill(inDays(3));
  await field(page, 'Starts').fill('20:00');
  await field(page, 'Ends').fill('01:00');
  await button(page, 'Add truck stop').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();
  await expect(field(page, 'Truck name')).toHaveValue('Onigiri Van');

  await page.getByRole('switch', { name: 'Ends after midnight' }).click();
  await button(page, 'Add truck stop').click();
  await expect(text(page, 'Local time (Asia/Tokyo)')).toBeVisible();
  expect((await user.get('/truck-stops', { near: '35.68,139.69' })).items).toMatchObject([
    { startsAt: `${inDays(3)}T11:00:00.000Z`, endsAt: `${inDays(3)}T16:00:00.000Z` },
  ]);
});

test('a place published with a lost reply, then changed to a private pin, is owned up to and can be withdrawn', async ({
  account,
  phone,
}) => {
  const user = await account();
  const page = await phone(user, '/submit?lat=-1.29&lng=36.82');
  const publicNames = async () =>
    (await user.get('/places', { near: '-1.29,36.82', radiusKm: 0.1 })).items.map(({ name }) => name);
  await field(page, 'Name').fill('Gran’s kitchen');
  await page.route('**/api/requests/**', (route) => route.abort());
  await page.route('**/api/places', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Add place').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();

  await tab(page, 'Private pin').click();
  await button(page, 'Save private pin').click();
  await expect(text(page, '“Gran’s kitchen” was already published')).toBeVisible();
  expect(await publicNames()).toEqual(['Gran’s kitchen']);
  await button(page, 'Withdraw it and save this').click();
  await expect(text(page, /^A private pin, added on/)).toBeVisible();
  expect(await publicNames()).toEqual([]);
});

test('an author corrects a level, a second traveller disagrees, and the author withdraws', async ({
  account,
  phone,
}) => {
  const author = await account();
  const { id } = await addPlace(author, {
    name: 'Lima Oven',
    lat: -12.05,
    lng: -77.04,
    gfLevel: 'dedicated',
    gfNote: 'Own fryer',
  });
  const page = await phone(author, `/places/${id}`);
  await button(page, 'Correct').click();
  await page.getByRole('radio', { name: /^GF menu/ }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Listed with a GF menu')).toBeVisible();
  await expect(text(page, 'Unconfirmed', { exact: true })).toBeVisible();

  const other = await phone(await account(), `/places/${id}`);
  await button(other, 'Been here? Say what they offer').click();
  await other.getByRole('radio', { name: /^GF options/ }).click();
  await button(other, 'Add place').click();
  await expect(text(other, 'Sources disagree', { exact: true })).toBeVisible();

  await page.reload();
  await expect(text(page, 'Listed with GF options')).toBeVisible();
  await button(page, 'Withdraw').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(text(page, '“Lima Oven” has been withdrawn.')).toBeVisible();
  await other.goto(`/places/${id}`);
  await expect(text(other, 'Removed', { exact: true })).toBeVisible();
  await expect(button(other, 'Retry')).toHaveCount(0);
});

test('an author corrects a truck’s time; once reports hide it, others read “Hidden for review”', async ({
  account,
  phone,
}) => {
  const author = await account();
  const times = { startsAt: `${inDays(2)}T11:00`, endsAt: `${inDays(2)}T14:00` };
  const { id } = await addTruckStop(author, { lat: 14.6, lng: 121, ...times });
  const mine = await phone(author, `/truck-stops/${id}`);
  await button(mine, 'Correct').click();
  await field(mine, 'Ends').fill('15:30');
  await button(mine, 'Save').click();
  await expect(text(mine, 'You added this')).toBeVisible();
  expect(await author.get(`/truck-stops/${id}`)).toMatchObject({
    localStart: times.startsAt,
    localEnd: `${inDays(2)}T15:30`,
  });

  await reportByStrangers({ user: account }, { targetType: 'truck_stop', targetId: id }, 3);
  const page = await phone(await account(), `/truck-stops/${id}`);
  await expect(text(page, 'Hidden for review')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
});
