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
  await expect(text(page, 'This needs a connection.')).toBeVisible();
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
