import { addPlace, addTruckStop } from '../backend/test/support/places.js';
import { button, createTrip, expect, field, inDays, test, text } from './support/fixtures.js';

const REYKJAVIK = { lat: 64.1466, lng: -21.9426 };
const pill = (page, name) => page.getByRole('radio', { name, exact: true });
const mapOf = (page) => page.locator('iframe:visible').contentFrame();

async function searchCity(page, name) {
  await field(page, 'Search a city, place or food').fill(name);
  await button(page, new RegExp(`^${name}, `))
    .first()
    .click();
  await expect(text(page, `Around ${name}`, { exact: true })).toBeVisible();
}

test('without location, a searched city is listed, filtered, saved from, and still there offline', async ({
  account,
  phone,
}) => {
  const page = await phone(await account(), '/explore');
  await expect(text(page, 'Where are you eating?')).toBeVisible();
  await searchCity(page, 'Rome');
  await expect(text(page, 'Listed with GF options').first()).toBeVisible();

  await pill(page, 'Dedicated only').click();
  await expect(text(page, 'Listed as dedicated GF kitchen').first()).toBeVisible();
  await expect(text(page, 'Listed with GF options')).toHaveCount(0);

  const save = button(page, /^Save /).first();
  const name = (await save.getAttribute('aria-label')).slice('Save '.length);
  await save.click();
  await button(page, 'Saved places').click();
  await expect(text(page, name, { exact: true })).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/explore');
  await expect(text(page, 'These are your last results (Around Rome).')).toBeVisible();
  await expect(text(page, 'You are offline')).toBeVisible();
  await expect(text(page, 'Listed with GF options')).toHaveCount(0);
  await pill(page, 'Any level').click();
  await expect(text(page, 'Listed with GF options').first()).toBeVisible();
  await pill(page, 'Dedicated only').click();
  await text(page, name, { exact: true }).click();
  await expect(text(page, 'This is the copy kept on your phone.')).toBeVisible();
});

test('with location it shows what is near, sends only a rounded position, and filters events by date', async ({
  account,
  phone,
}) => {
  const author = await account();
  const at = (days, time) => `${inDays(days)}T${time}`;
  await addPlace(author, { name: 'Harbour Bakery', ...REYKJAVIK });
  await addTruckStop(author, { ...REYKJAVIK, startsAt: at(2, '11:00'), endsAt: at(2, '14:00') });
  await author.post('/events', {
    title: 'Skyr Fair',
    ...REYKJAVIK,
    startsAt: at(20, '10:00'),
    endsAt: at(20, '16:00'),
  });

  const geolocation = { latitude: 64.14712, longitude: -21.94311 };
  const page = await phone(await account(), '/', { geolocation, permissions: ['geolocation'] });
  const search = page.waitForRequest(/\/api\/places\?/);
  await page.goto('/explore');
  expect(new URL((await search).url()).searchParams.get('near')).toBe('64.15,-21.94');
  for (const words of ['Near you', 'Harbour Bakery', 'Restaurant · 60 m', 'Arepa Van', 'Skyr Fair'])
    await expect(text(page, words).first()).toBeVisible();

  await pill(page, 'Event').click();
  await pill(page, 'Next 7 days').click();
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await pill(page, 'Next 30 days').click();
  await expect(text(page, 'Skyr Fair')).toBeVisible();

  await pill(page, 'Food truck').click();
  await text(page, 'Arepa Van').click();
  await expect(text(page, 'Always confirm gluten safety')).toBeVisible();
  await expect(text(page, 'Local time (Atlantic/Reykjavik)')).toBeVisible();
});

test('the map opens on the next trip, shows a tapped pin, and searches the area that it is moved to', async ({
  account,
  phone,
}) => {
  const user = await account();
  const [city] = (await user.get('/cities', { q: 'Ushuaia' })).items;
  await addPlace(user, { name: 'Last Bakery', lat: city.lat, lng: city.lng });
  await addPlace(user, { name: 'Lake Refuge', lat: city.lat + 0.3, lng: city.lng });
  await createTrip(user, { cityId: city.id, destinationCity: city.name, startDate: inDays(5), endDate: inDays(6) });

  const page = await phone(user, '/explore');
  await expect(text(page, 'Around Ushuaia')).toBeVisible();
  await button(page, 'Map').click();
  await mapOf(page).getByRole('button', { name: 'Last Bakery' }).click();
  await expect(button(page, 'Save Last Bakery')).toBeVisible();

  await expect(async () => {
    await mapOf(page).getByRole('button', { name: 'Zoom out' }).click();
    await button(page, 'Search this area').click({ timeout: 2000 });
    await expect(text(page, 'Map area')).toBeVisible();
    await expect(mapOf(page).getByRole('button', { name: 'Lake Refuge' })).toBeAttached({ timeout: 500 });
  }).toPass({ timeout: 45_000, intervals: [100] });
});

test('a failed search is an error with Retry, never an empty list', async ({ account, phone }) => {
  const page = await phone(await account(), '/explore');
  await page.route('**/api/places?*', (route) =>
    route.fulfill({ status: 500, json: { success: false, message: 'Down.' } }),
  );
  await field(page, 'Search a city, place or food').fill('Rome');
  await button(page, /^Rome, /)
    .first()
    .click();
  await expect(text(page, 'That did not load')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(text(page, 'Around Rome', { exact: true })).toBeVisible();
});

test('places seen only under a filter open offline, also after the app is opened again', async ({ account, phone }) => {
  const page = await phone(await account(), '/explore');
  await searchCity(page, 'London');
  const filtered = page.waitForResponse(/\/api\/places\?.*gfLevel=dedicated/);
  await pill(page, 'Dedicated only').click();
  const names = (await (await filtered).json()).data.items.slice(0, 5).map(({ name }) => name);
  expect(names).toHaveLength(5);
  const expectAll = () =>
    Promise.all(names.map((name) => expect(text(page, name, { exact: true }).first()).toBeVisible()));
  await expectAll();

  await page.route('**/api/**', (route) => route.abort());
  await text(page, names.at(-1), { exact: true }).first().click();
  await expect(text(page, 'This is the copy kept on your phone.')).toBeVisible();

  await page.goto('/explore');
  await expectAll();
  await expect(text(page, 'Listed with GF options')).toHaveCount(0);
  await text(page, names[0], { exact: true }).first().click();
  await expect(text(page, 'Listed as serving only gluten-free food.')).toBeVisible();
});

test('an event posted from “Near you” is looked for there', async ({ account, phone }) => {
  const geolocation = { latitude: REYKJAVIK.lat, longitude: REYKJAVIK.lng };
  const page = await phone(await account(), '/explore', { geolocation, permissions: ['geolocation'] });
  await expect(text(page, 'Near you')).toBeVisible();
  await button(page, /^Post an event/).click();
  const search = page.waitForRequest(/\/api\/search\?/);
  await field(page, 'Search places and addresses').fill('Harpa');
  expect(new URL((await search).url()).searchParams.get('near')).toBe('64.15,-21.94');
});
