import {
  addStop,
  appKeptOffline,
  button,
  createTrip,
  expect,
  field,
  inDays,
  test,
  titlesByDay,
} from './support/fixtures.js';

const WIDE = { viewport: { width: 1280, height: 800 } };
const PANTHEON = { title: 'Pantheon', type: 'activity', lat: 41.8986, lng: 12.4769 };
const FORUM = { title: 'Forum', type: 'activity', lat: 41.8925, lng: 12.4853 };
const UFFIZI = { title: 'Uffizi', type: 'activity', lat: 43.7678, lng: 11.2553 };
const DUOMO = { title: 'Duomo', type: 'activity', lat: 43.7731, lng: 11.256 };

const map = (page) => page.locator('iframe:visible').contentFrame();
const choices = (page) => map(page).locator('.choice:not([inert])');

async function tripWith(owner, ...days) {
  const trip = await createTrip(owner, { startDate: inDays(10), endDate: inDays(12) });
  for (const [d, stops] of days.entries()) for (const stop of stops) await addStop(owner, trip, d, stop);
  return trip;
}

test('in a wide window, Add stop shows its results as pins, and a pin adds its place', async ({ account, phone }) => {
  const owner = await account();
  const trip = await tripWith(owner, [PANTHEON]);
  const page = await phone(owner, `/trips/${trip.id}/add`, WIDE);
  await expect(choices(page).nth(3)).toBeVisible();

  await field(page, 'Search places and addresses').fill('Colosseum');
  await map(page).getByRole('button', { name: 'Colosseum', exact: true }).click();
  await page.getByTestId('choice-card').getByRole('button', { name: 'Add Colosseum' }).click();
  await expect(map(page).getByRole('button', { name: '2. Colosseum' })).toBeVisible();
  await expect.poll(async () => (await titlesByDay(owner, trip))[0]).toEqual(['Pantheon', 'Colosseum']);
});

test('in a wide window, Explore shows its list and its map together', async ({ account, phone }) => {
  const owner = await account();
  await tripWith(owner);
  const page = await phone(owner, '/', WIDE);
  await expect(page.getByTestId('static-map').locator('svg')).toBeVisible();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(map(page).locator('.pin').first()).toBeVisible();
  await expect(button(page, /^Save /).first()).toBeVisible();
  await expect(button(page, 'Map')).toHaveCount(0);
});

test('on a phone, the map adds a nearby listed place in two taps', async ({ account, phone }) => {
  const owner = await account();
  const trip = await tripWith(owner, [PANTHEON, FORUM]);
  const { items } = await owner.get('/places', { near: '41.8955,12.481', radiusKm: 1 });
  const page = await phone(owner, `/trips/${trip.id}`);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('checkbox', { name: /nearby/ }).click();

  const listed = items.map(({ name }) => map(page).getByLabel(name, { exact: true })).reduce((a, b) => a.or(b));
  const choice = choices(page).and(listed).first();
  const name = await choice.getAttribute('aria-label');
  await choice.click();
  await button(page, `Add ${name}`).click();
  await expect(page.getByTestId('pin-card')).toContainText(name);
  await expect
    .poll(async () => (await owner.get(`/trips/${trip.id}`)).stops.at(-1).placeId)
    .toBe(items.find((place) => place.name === name).id);
});

test('among all days, each city’s pins are one group, which opens in one tap', async ({ account, phone }) => {
  const owner = await account();
  const trip = await tripWith(owner, [PANTHEON, FORUM], [UFFIZI, DUOMO]);
  const page = await phone(owner, `/trips/${trip.id}`, WIDE);
  const groups = map(page).getByRole('button', { name: '2 pins here. Zoom in' });
  await expect(groups).toHaveCount(2);
  await groups.first().click();
  await expect(map(page).locator('.pin:not(.cluster)')).toHaveCount(2);
});

test('a trip’s cover is its map and pins, with no signal too', async ({ account, phone }) => {
  const owner = await account();
  await tripWith(owner, [PANTHEON], [UFFIZI]);
  const page = await phone(owner, '/');
  const cover = page.getByTestId('static-map');
  await expect(cover).toContainText('OpenStreetMap');
  await button(page, /Rome, 3 days/).click();
  await expect(page.getByText(/^Ready offline/)).toBeVisible({ timeout: 60_000 });

  await appKeptOffline(page);
  await page.context().setOffline(true);
  await page.goto('/');
  await expect(cover).toContainText('OpenStreetMap');
  await expect(cover.locator('circle')).toHaveCount(2);
});

test('each of two places at one address can be tapped once the map is zoomed in', async ({ account, phone }) => {
  const owner = await account();
  const trip = await tripWith(owner);
  const titles = ['Upstairs', 'Downstairs'];
  for (const title of titles) await owner.post(`/trips/${trip.id}/ideas`, { ...PANTHEON, title });
  const page = await phone(owner, `/trips/${trip.id}`);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(async () => {
    await map(page).getByRole('button', { name: 'Zoom in' }).click();
    await expect(choices(page)).toHaveCount(2, { timeout: 700 });
  }).toPass();
  for (const title of titles) {
    await map(page)
      .getByRole('button', { name: `Idea: ${title}` })
      .click();
    await expect(page.getByTestId('idea-card')).toContainText(title);
  }
});
